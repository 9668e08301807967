import { getLocales } from "expo-localization"
import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from "expo-speech-recognition"
import { Platform } from "react-native"

export type SpeechLanguage = "en" | "ja"
export type SpeechPermission = "granted" | "denied" | "undetermined"
export type SpeechFailure = "permission" | "interrupted" | "network" | "unavailable" | "recognizer"

export interface SpeechSupport {
  isAvailable: boolean
  /** When false, audio may be sent to Apple or Google, which the user must be told. */
  isOnDevice: boolean
  canSaveAudio: boolean
  /** The full tag that the recognizer needs, such as `en-GB`. */
  locale: string
}

export interface SpeechSessionOptions {
  support: SpeechSupport
  /** Phrases that the recognizer should favour. */
  expectedPhrases: string[]
  addsPunctuation: boolean
  savesAudio: boolean
  onResult(text: string, isFinal: boolean): void
  /** Called once. `failure` is null after a silence, a stop or an abort. */
  onEnd(outcome: { failure: SpeechFailure | null; audioUri: string | null }): void
}

/** One run of the platform's recognizer, which may end by itself at any time. */
export interface SpeechSession {
  /** Ends the session after a last result. */
  stop(): void
  /** Ends the session without a last result. */
  abort(): void
}

export interface SpeechRecognition {
  getPermission(): Promise<SpeechPermission>
  requestPermission(): Promise<SpeechPermission>
  getSupport(language: SpeechLanguage): Promise<SpeechSupport>
  startSession(options: SpeechSessionOptions): SpeechSession
}

const DEFAULT_LOCALES: Record<SpeechLanguage, string> = { en: "en-US", ja: "ja-JP" }

const FAILURES: Record<ExpoSpeechRecognitionErrorCode, SpeechFailure | null> = {
  aborted: null,
  "no-speech": null,
  "speech-timeout": null,
  "not-allowed": "permission",
  interrupted: "interrupted",
  network: "network",
  "language-not-supported": "unavailable",
  "service-not-allowed": "unavailable",
  "audio-capture": "recognizer",
  "bad-grammar": "recognizer",
  busy: "recognizer",
  client: "recognizer",
  "too-many-requests": "recognizer",
  unknown: "recognizer",
}

function toPermission(response: { granted: boolean; canAskAgain: boolean }): SpeechPermission {
  if (response.granted) return "granted"
  return response.canAskAgain ? "undetermined" : "denied"
}

async function getSupport(language: SpeechLanguage): Promise<SpeechSupport> {
  // Android rejects this call when its recognition service cannot list languages.
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales(
    {},
  ).catch(() => ({ locales: [] as string[], installedLocales: [] as string[] }))
  const deviceLocale = getLocales()[0].languageTag
  const isDeviceLocaleUsable = deviceLocale.startsWith(language) && locales.includes(deviceLocale)
  const locale = isDeviceLocaleUsable ? deviceLocale : DEFAULT_LOCALES[language]
  // iOS lists every locale as installed, and reports on-device support for the device's only.
  const isInstalled =
    Platform.OS === "ios" ? locale === deviceLocale : installedLocales.includes(locale)
  return {
    isAvailable: ExpoSpeechRecognitionModule.isRecognitionAvailable(),
    isOnDevice: isInstalled && ExpoSpeechRecognitionModule.supportsOnDeviceRecognition(),
    canSaveAudio: ExpoSpeechRecognitionModule.supportsRecording(),
    locale,
  }
}

function toModuleOptions(options: SpeechSessionOptions): ExpoSpeechRecognitionOptions {
  return {
    lang: options.support.locale,
    requiresOnDeviceRecognition: options.support.isOnDevice,
    // Android 12 and earlier have neither recording nor continuous recognition.
    continuous: options.support.canSaveAudio,
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: options.addsPunctuation,
    contextualStrings: options.expectedPhrases,
    // Ten minutes take 19 MB in this format, and 110 MB in the iOS default.
    recordingOptions: {
      persist: options.savesAudio && options.support.canSaveAudio,
      outputSampleRate: 16_000,
      outputEncoding: "pcmFormatInt16",
    },
    // The default mode, "measurement", makes spoken steps and timer alarms very quiet.
    iosCategory: {
      category: "playAndRecord",
      categoryOptions: ["defaultToSpeaker", "allowBluetooth"],
      mode: "default",
    },
  }
}

function startSession(options: SpeechSessionOptions): SpeechSession {
  let failure: SpeechFailure | null = null
  let audioUri: string | null = null
  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener("result", ({ results, isFinal }) => {
      options.onResult(results[0]?.transcript.trim() ?? "", isFinal)
    }),
    ExpoSpeechRecognitionModule.addListener("audioend", ({ uri }) => {
      audioUri = uri
    }),
    ExpoSpeechRecognitionModule.addListener("error", ({ error }) => {
      failure ??= FAILURES[error]
      // iOS sends no `end` when it cannot create a recognizer.
      if (error === "not-allowed") ExpoSpeechRecognitionModule.abort()
    }),
    ExpoSpeechRecognitionModule.addListener("end", () => {
      subscriptions.forEach((subscription) => subscription.remove())
      options.onEnd({ failure, audioUri })
    }),
  ]
  ExpoSpeechRecognitionModule.start(toModuleOptions(options))
  return {
    stop: () => ExpoSpeechRecognitionModule.stop(),
    abort: () => ExpoSpeechRecognitionModule.abort(),
  }
}

export const expoSpeechRecognition: SpeechRecognition = {
  getPermission: async () => toPermission(await ExpoSpeechRecognitionModule.getPermissionsAsync()),
  requestPermission: async () => {
    const { granted } = await ExpoSpeechRecognitionModule.requestPermissionsAsync()
    return granted ? "granted" : "denied"
  },
  getSupport,
  startSession,
}
