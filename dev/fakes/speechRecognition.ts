import type {
  SpeechFailure,
  SpeechPermission,
  SpeechRecognition,
  SpeechSessionOptions,
  SpeechSupport,
} from "@/services/device/speechRecognition"

export interface FakeSpeechRecognition extends SpeechRecognition {
  /** Sets the stored permission. A request turns "undetermined" into "granted". */
  setPermission(permission: SpeechPermission): void
  setSupport(support: Partial<SpeechSupport>): void
  /** Sets the file that a session reports when it saves audio. */
  setAudioUri(audioUri: string | null): void
  isListening(): boolean
  /** Emits one interim result per word, then the final result. */
  say(text: string): void
  emitResult(text: string, isFinal: boolean): void
  /** Ends the session as a silence does, or with `failure`. */
  endSession(failure?: SpeechFailure): void
}

export function createFakeSpeechRecognition(): FakeSpeechRecognition {
  let permission: SpeechPermission = "undetermined"
  let supportOverrides: Partial<SpeechSupport> = {}
  let audioUri: string | null = null
  let session: SpeechSessionOptions | null = null

  function endSession(failure?: SpeechFailure): void {
    const endedSession = session
    session = null
    endedSession?.onEnd({
      failure: failure ?? null,
      audioUri: endedSession.savesAudio ? audioUri : null,
    })
  }

  function emitResult(text: string, isFinal: boolean): void {
    session?.onResult(text, isFinal)
  }

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") permission = "granted"
      return permission
    },
    getSupport: async (language) => ({
      isAvailable: true,
      isOnDevice: true,
      canSaveAudio: true,
      locale: language === "ja" ? "ja-JP" : "en-US",
      ...supportOverrides,
    }),
    startSession(options) {
      session = options
      return { stop: () => endSession(), abort: () => endSession() }
    },
    setPermission(newPermission) {
      permission = newPermission
    },
    setSupport(support) {
      supportOverrides = support
    },
    setAudioUri(newAudioUri) {
      audioUri = newAudioUri
    },
    isListening: () => session !== null,
    say(text) {
      const words = text.split(" ")
      words.forEach((_, index) => emitResult(words.slice(0, index + 1).join(" "), false))
      emitResult(text, true)
    },
    emitResult,
    endSession,
  }
}
