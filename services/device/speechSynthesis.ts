import * as Speech from "expo-speech"

export interface SpeechSynthesis {
  /** Resolves when the utterance finishes or is stopped, and rejects when the engine fails. */
  speak(text: string, locale: string): Promise<void>
  stop(): Promise<void>
}

export const expoSpeechSynthesis: SpeechSynthesis = {
  speak: (text, locale) =>
    new Promise((resolve, reject) => {
      // Android emits no event for text over this length, which would leave the promise pending.
      Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
        language: locale,
        // The app's iOS audio session follows the silent switch; the system's session does not.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      })
    }),
  stop: () => Speech.stop(),
}
