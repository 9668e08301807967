import type {
  SpeechFailure,
  SpeechRecognition,
  SpeechSession,
  SpeechSupport,
} from "@/services/device/speechRecognition"

export interface Utterance {
  /** The same for every result of one utterance, and never reused by this listener. */
  id: number
  text: string
  isFinal: boolean
}

export interface ListeningOptions {
  /** "commands" ends an utterance at a short pause; "dictation" adds punctuation. */
  mode: "commands" | "dictation"
  support: SpeechSupport
  expectedPhrases?: string[]
  /** Every utterance ends with exactly one final result, whatever ends the session. */
  onUtterance(utterance: Utterance): void
  /** Receives one audio file per session with speech. Omit it to save no audio. */
  onAudio?(fileUri: string): void
  /** Listening has ended, and does not resume until `start` is called again. */
  onFailure(failure: SpeechFailure): void
}

const RESTART_DELAY_MS = 100
const RETRY_DELAY_MS = 500
const MAX_RETRY_COUNT = 3
const COMMAND_PAUSE_MS = 1500
const STOP_TIMEOUT_MS = 2000

type Timer = ReturnType<typeof setTimeout>

/** Listens until it is stopped, by restarting the recognizer whenever that ends by itself. */
export class SpeechListener {
  /** Null while stopped. */
  private options: ListeningOptions | null = null
  private session: SpeechSession | null = null
  private sessionEnd: Promise<void> = Promise.resolve()
  private utteranceId = 0
  private retryCount = 0
  private restartTimer?: Timer
  private pauseTimer?: Timer
  private stopTimer?: Timer

  constructor(private readonly speechRecognition: SpeechRecognition) {}

  /** Starts listening. A session that is still ending finishes first. */
  start(options: ListeningOptions): void {
    clearTimeout(this.restartTimer)
    this.options = options
    this.retryCount = 0
    if (this.session) this.stopSession()
    else this.startSession(options)
  }

  /** Resolves after the last utterance and audio file have been delivered. */
  stop(): Promise<void> {
    clearTimeout(this.restartTimer)
    this.options = null
    this.stopSession()
    return this.sessionEnd
  }

  private startSession(options: ListeningOptions): void {
    let interimText = ""
    let hasHeardSpeech = false

    const deliverResult = (text: string, isFinal: boolean): void => {
      // iOS can end an utterance with an empty final result.
      const utteranceText = text || interimText
      if (utteranceText === "") return
      const id = this.utteranceId
      if (isFinal) this.utteranceId += 1
      hasHeardSpeech = true
      this.retryCount = 0
      interimText = isFinal ? "" : utteranceText
      clearTimeout(this.pauseTimer)
      // iOS 17 joins everything said in a session into one utterance, until the session stops.
      if (!isFinal && options.mode === "commands") {
        this.pauseTimer = setTimeout(() => this.stopSession(), COMMAND_PAUSE_MS)
      }
      options.onUtterance({ id, text: utteranceText, isFinal })
    }

    this.sessionEnd = new Promise((resolve) => {
      this.session = this.speechRecognition.startSession({
        support: options.support,
        expectedPhrases: options.expectedPhrases ?? [],
        addsPunctuation: options.mode === "dictation",
        savesAudio: options.onAudio !== undefined,
        onResult: deliverResult,
        onEnd: ({ failure, audioUri }) => {
          clearTimeout(this.stopTimer)
          this.stopTimer = undefined
          this.session = null
          deliverResult("", true)
          if (audioUri !== null && hasHeardSpeech) options.onAudio?.(audioUri)
          resolve()
          this.restartOrFail(failure)
        },
      })
    })
  }

  private stopSession(): void {
    const { session } = this
    clearTimeout(this.pauseTimer)
    if (!session || this.stopTimer !== undefined) return
    // Android does not answer a stop that arrives before its recognizer is ready.
    this.stopTimer = setTimeout(() => session.abort(), STOP_TIMEOUT_MS)
    session.stop()
  }

  private restartOrFail(failure: SpeechFailure | null): void {
    const { options } = this
    if (!options || this.session) return
    this.retryCount = failure === null ? 0 : this.retryCount + 1
    const isTransient = failure === "network" || failure === "recognizer"
    if (failure !== null && (!isTransient || this.retryCount > MAX_RETRY_COUNT)) {
      this.options = null
      options.onFailure(failure)
      return
    }
    const delayMs = RESTART_DELAY_MS + this.retryCount * RETRY_DELAY_MS
    this.restartTimer = setTimeout(() => this.startSession(options), delayMs)
  }
}
