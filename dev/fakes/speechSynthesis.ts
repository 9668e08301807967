import type { SpeechSynthesis } from "@/services/device/speechSynthesis"

export interface FakeSpeechSynthesis extends SpeechSynthesis {
  spokenTexts: string[]
  /** While true, an utterance lasts until `stop` is called; otherwise it finishes at once. */
  holdsUtterances: boolean
}

export function createFakeSpeechSynthesis(): FakeSpeechSynthesis {
  let finishUtterance = () => {}
  const synthesis: FakeSpeechSynthesis = {
    spokenTexts: [],
    holdsUtterances: false,
    async speak(text) {
      synthesis.spokenTexts.push(text)
      if (synthesis.holdsUtterances)
        await new Promise<void>((resolve) => (finishUtterance = resolve))
    },
    stop: async () => finishUtterance(),
  }
  return synthesis
}
