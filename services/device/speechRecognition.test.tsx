import { ExpoSpeechRecognitionModule } from "expo-speech-recognition"
import { Platform } from "react-native"

import { SpeechListener, type ListeningOptions } from "@/services/speech/SpeechListener"

import { expoSpeechRecognition } from "./speechRecognition"

const mockListeners = new Map<string, (event: unknown) => void>()

jest.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-GB" }] }))
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getSupportedLocales: jest.fn(),
    isRecognitionAvailable: () => true,
    supportsOnDeviceRecognition: () => true,
    supportsRecording: () => true,
    addListener: (name: string, listener: (event: unknown) => void) => {
      mockListeners.set(name, listener)
      return { remove: () => mockListeners.delete(name) }
    },
  },
}))

const nativeModule = jest.mocked(ExpoSpeechRecognitionModule)
const SUPPORT = { isAvailable: true, isOnDevice: true, canSaveAudio: true, locale: "en-GB" }

function emit(name: string, event: unknown = null) {
  mockListeners.get(name)?.(event)
}

function emitResult(transcript: string, isFinal: boolean) {
  emit("result", { isFinal, results: [{ transcript }] })
}

function emitErrorAndEnd(error: string) {
  emit("error", { error })
  emit("end")
}

function startListener(overrides: Partial<ListeningOptions> = {}) {
  const listener = new SpeechListener(expoSpeechRecognition)
  const finalTexts: string[] = []
  const utteranceIds: number[] = []
  const onFailure = jest.fn()
  const options: ListeningOptions = {
    mode: "dictation",
    support: SUPPORT,
    onUtterance: ({ id, text, isFinal }) => {
      utteranceIds.push(id)
      if (isFinal) finalTexts.push(text)
    },
    onFailure,
    ...overrides,
  }
  listener.start(options)
  return { listener, options, finalTexts, utteranceIds, onFailure }
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
})

afterEach(() => {
  jest.clearAllTimers()
  jest.useRealTimers()
})

describe("continuous listening", () => {
  it("restarts after a silence and keeps both parts", () => {
    const { finalTexts } = startListener()

    emitResult("chop two onions", true)
    emitErrorAndEnd("no-speech")
    jest.runOnlyPendingTimers()
    emitResult("fry them", true)

    expect(finalTexts).toEqual(["chop two onions", "fry them"])
  })

  it("gives the results of one utterance the same id", () => {
    const { utteranceIds } = startListener()

    emitResult("timer", false)
    emitResult("timer five minutes", true)
    emitResult(" next", false)

    expect(utteranceIds).toEqual([0, 0, 1])
  })

  it("finalizes the interim text when the session ends without a final result", () => {
    const { finalTexts } = startListener()

    emitResult("add the rice", false)
    emitErrorAndEnd("speech-timeout")

    expect(finalTexts).toEqual(["add the rice"])
  })

  it("ignores the empty final result that iOS 18 sends on stop", () => {
    const { finalTexts } = startListener()

    emitResult("add the rice", true)
    emit("result", { isFinal: true, results: [] })

    expect(finalTexts).toEqual(["add the rice"])
  })

  it("ends a command at a pause when the recognizer sends no final result", () => {
    startListener({ mode: "commands" })

    emitResult("next", false)
    jest.advanceTimersByTime(1500)

    expect(nativeModule.stop).toHaveBeenCalledTimes(1)
  })

  it("reports an interruption and does not restart", () => {
    const { onFailure } = startListener()

    emitErrorAndEnd("interrupted")
    jest.runOnlyPendingTimers()

    expect(onFailure).toHaveBeenCalledWith("interrupted")
    expect(nativeModule.start).toHaveBeenCalledTimes(1)
  })

  it("reports a refused permission, after which iOS may send no end event", () => {
    const { onFailure } = startListener()
    nativeModule.abort.mockImplementationOnce(() => emitErrorAndEnd("aborted"))

    emit("error", { error: "not-allowed" })

    expect(onFailure).toHaveBeenCalledWith("permission")
  })

  it("reports a network failure after three retries", () => {
    const { onFailure } = startListener()

    for (let attempt = 0; attempt < 4; attempt += 1) {
      emitErrorAndEnd("network")
      jest.runOnlyPendingTimers()
    }

    expect(nativeModule.start).toHaveBeenCalledTimes(4)
    expect(onFailure.mock.calls).toEqual([["network"]])
  })

  it("delivers the last result and the audio file before stop resolves", async () => {
    const onAudio = jest.fn()
    const { listener, finalTexts } = startListener({ onAudio })

    const stopped = listener.stop()
    emitResult("serve hot", true)
    emit("audioend", { uri: "file:///cache/recording.wav" })
    emit("end")
    await stopped

    expect(finalTexts).toEqual(["serve hot"])
    expect(onAudio).toHaveBeenCalledWith("file:///cache/recording.wav")
  })

  it("does not restart when stopped between sessions", async () => {
    const { listener } = startListener()
    emitErrorAndEnd("no-speech")

    await listener.stop()
    jest.runOnlyPendingTimers()

    expect(nativeModule.start).toHaveBeenCalledTimes(1)
  })

  it("aborts a session that does not answer a stop", () => {
    const { listener } = startListener()

    void listener.stop()
    jest.runOnlyPendingTimers()

    expect(nativeModule.abort).toHaveBeenCalledTimes(1)
  })

  it("waits for a stopping session to end before it starts another", () => {
    const { listener, options } = startListener()
    void listener.stop()

    listener.start(options)
    expect(nativeModule.start).toHaveBeenCalledTimes(1)
    emit("end")
    jest.runOnlyPendingTimers()

    expect(nativeModule.start).toHaveBeenCalledTimes(2)
  })

  it("saves audio as 16 kHz, 16-bit samples", () => {
    startListener({ onAudio: jest.fn() })

    expect(nativeModule.start.mock.calls[0]?.[0].recordingOptions).toEqual({
      persist: true,
      outputSampleRate: 16_000,
      outputEncoding: "pcmFormatInt16",
    })
  })
})

describe("getSupport", () => {
  it("prefers the device's regional variant, on the device", async () => {
    const locales = ["en-GB", "en-US"]
    nativeModule.getSupportedLocales.mockResolvedValue({ locales, installedLocales: locales })

    expect(await expoSpeechRecognition.getSupport("en")).toEqual(SUPPORT)
  })

  it("claims on-device recognition of another language only where the platform reports it", async () => {
    const locales = ["en-GB", "ja-JP"]
    nativeModule.getSupportedLocales.mockResolvedValue({ locales, installedLocales: locales })

    const support = await expoSpeechRecognition.getSupport("ja")

    expect(support).toMatchObject({ locale: "ja-JP", isOnDevice: Platform.OS === "android" })
  })

  it("uses the network when the service cannot list languages", async () => {
    nativeModule.getSupportedLocales.mockRejectedValue(new Error("error_14"))

    const support = await expoSpeechRecognition.getSupport("en")

    expect(support).toMatchObject({ locale: "en-US", isOnDevice: false })
  })
})

describe("permission", () => {
  it.each([
    [{ granted: true, canAskAgain: true }, "granted"],
    [{ granted: false, canAskAgain: true }, "undetermined"],
    [{ granted: false, canAskAgain: false }, "denied"],
  ])("reads %j as %s", async (response, expected) => {
    nativeModule.getPermissionsAsync.mockResolvedValue(response as never)

    expect(await expoSpeechRecognition.getPermission()).toBe(expected)
  })

  it("treats a declined request as denied, although Android could ask again", async () => {
    const response = { granted: false, canAskAgain: true }
    nativeModule.requestPermissionsAsync.mockResolvedValue(response as never)

    expect(await expoSpeechRecognition.requestPermission()).toBe("denied")
  })
})
