import { array, number, object, string } from "yup"

import { createPersistedStore } from "./createPersistedStore"

interface Dictation {
  /** Includes the utterance in progress, which iOS may not finalize for a minute. */
  transcript: string
  audioUrls: string[]
  elapsedSeconds: number
}

export const EMPTY_DICTATION: Dictation = { transcript: "", audioUrls: [], elapsedSeconds: 0 }

/** The voice import's input. It outlives the screen and the process, until it becomes a draft. */
export const useDictationStore = createPersistedStore<Dictation>({
  name: "dictation",
  scope: "account",
  initialState: EMPTY_DICTATION,
  schema: object({
    transcript: string().defined(),
    audioUrls: array(string().required()).required(),
    elapsedSeconds: number().min(0).required(),
  }),
})

/** The text import's input, kept in the same way. */
export const usePastedTextStore = createPersistedStore<{ text: string }>({
  name: "pastedText",
  scope: "account",
  initialState: { text: "" },
  schema: object({ text: string().defined() }),
})
