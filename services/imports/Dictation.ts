import { createStore } from "zustand/vanilla"

import { appendLine, MAX_DICTATION_SECONDS } from "@/domain/imports/importText"
import { LIMITS } from "@/domain/limits"
import type {
  SpeechFailure,
  SpeechRecognition,
  SpeechSupport,
} from "@/services/device/speechRecognition"
import type { Media } from "@/services/media/Media"
import { SpeechListener, type Utterance } from "@/services/speech/SpeechListener"
import { useDictationStore } from "@/stores/importInput"

const TICK_INTERVAL_MS = 1000

export interface DictationState {
  /** While "stopping", the last utterance may still change the transcript. */
  status: "paused" | "listening" | "stopping"
  /** Why listening ended by itself. */
  failure: SpeechFailure | null
}

/** Writes speech and its audio to the persisted dictation store, up to the time limit. */
export class Dictation {
  readonly store = createStore<DictationState>(() => ({ status: "paused", failure: null }))
  private readonly listener: SpeechListener
  /** The transcript without the utterance in progress. */
  private finalText = ""
  private audioSaved: Promise<void> = Promise.resolve()
  private tickTimer?: ReturnType<typeof setInterval>

  constructor(
    speechRecognition: SpeechRecognition,
    private readonly media: Pick<Media, "add">,
  ) {
    this.listener = new SpeechListener(speechRecognition)
  }

  /** Continues the stored transcript, with any edits that the user made to it. */
  start(support: SpeechSupport): void {
    if (this.store.getState().status !== "paused") return
    this.finalText = useDictationStore.getState().transcript
    this.store.setState({ status: "listening", failure: null })
    this.tickTimer = setInterval(() => this.addSecond(), TICK_INTERVAL_MS)
    this.listener.start({
      mode: "dictation",
      support,
      onUtterance: (utterance) => this.writeUtterance(utterance),
      onAudio: support.canSaveAudio ? (fileUri) => this.saveAudio(fileUri) : undefined,
      onFailure: (failure) => {
        this.store.setState({ failure })
        void this.pause()
      },
    })
  }

  /** Resolves when the store has the last utterance and the last audio file. */
  async pause(): Promise<void> {
    if (this.store.getState().status === "paused") return
    clearInterval(this.tickTimer)
    this.store.setState({ status: "stopping" })
    await this.listener.stop()
    await this.audioSaved
    this.store.setState({ status: "paused" })
  }

  private addSecond(): void {
    const elapsedSeconds = useDictationStore.getState().elapsedSeconds + 1
    useDictationStore.setState({ elapsedSeconds })
    if (elapsedSeconds >= MAX_DICTATION_SECONDS) void this.pause()
  }

  private writeUtterance({ text, isFinal }: Utterance): void {
    const transcript = appendLine(this.finalText, text)
    if (isFinal) this.finalText = transcript
    useDictationStore.setState({ transcript })
  }

  // Chained, so that the parts keep their order.
  private saveAudio(fileUri: string): void {
    this.audioSaved = this.audioSaved.then(async () => {
      if (useDictationStore.getState().audioUrls.length >= LIMITS.audioCount) return
      try {
        const url = await this.media.add(fileUri, "audio")
        useDictationStore.setState(({ audioUrls }) => ({ audioUrls: [...audioUrls, url] }))
      } catch (error) {
        // The transcript is the input; the audio only helps to check it.
        console.warn(`Storing audio failed: fileUri=${fileUri}`, error)
      }
    })
  }
}
