import { createFakeSpeechRecognition } from "@/dev/fakes/speechRecognition"
import { EMPTY_DICTATION, useDictationStore } from "@/stores/importInput"

import { Dictation } from "./Dictation"

const SUPPORT = { isAvailable: true, isOnDevice: true, canSaveAudio: true, locale: "en-GB" }

beforeEach(() => {
  jest.useFakeTimers()
  useDictationStore.setState(EMPTY_DICTATION)
})
afterEach(() => jest.useRealTimers())

function startDictation() {
  const recognizer = createFakeSpeechRecognition()
  const media = { add: jest.fn(async (fileUri: string) => `/media/${fileUri}`) }
  const dictation = new Dictation(recognizer, media)
  dictation.start(SUPPORT)
  return { recognizer, media, dictation }
}

test("the recognizer restarts after a silence and both parts are kept", async () => {
  const { recognizer } = startDictation()
  recognizer.say("two onions")
  recognizer.endSession()
  await jest.advanceTimersByTimeAsync(1000)
  recognizer.say("six tomatoes")
  expect(useDictationStore.getState().transcript).toBe("two onions\nsix tomatoes")
})

test("an unfinished utterance is already stored", () => {
  startDictation().recognizer.emitResult("two oni", false)
  expect(useDictationStore.getState().transcript).toBe("two oni")
})

test("speech after a pause follows the edited transcript", async () => {
  const { recognizer, dictation } = startDictation()
  recognizer.say("to onions")
  await dictation.pause()
  useDictationStore.setState({ transcript: "2 onions\n" })
  dictation.start(SUPPORT)
  recognizer.say("salt")
  expect(useDictationStore.getState().transcript).toBe("2 onions\nsalt")
})

test("listening stops after 10 minutes", async () => {
  const { recognizer } = startDictation()
  await jest.advanceTimersByTimeAsync(660_000)
  expect(recognizer.isListening()).toBe(false)
  expect(useDictationStore.getState().elapsedSeconds).toBe(600)
})

test("paused time is not counted", async () => {
  const { dictation } = startDictation()
  await jest.advanceTimersByTimeAsync(3000)
  await dictation.pause()
  await jest.advanceTimersByTimeAsync(60_000)
  expect(useDictationStore.getState().elapsedSeconds).toBe(3)
})

test("pause resolves after the audio is stored", async () => {
  const { recognizer, dictation } = startDictation()
  recognizer.setAudioUri("1.wav")
  recognizer.say("salt")
  await dictation.pause()
  expect(useDictationStore.getState().audioUrls).toEqual(["/media/1.wav"])
})

test("a full disk loses the audio and keeps the transcript", async () => {
  const { recognizer, media, dictation } = startDictation()
  jest.spyOn(console, "warn").mockImplementationOnce(() => {})
  media.add.mockRejectedValue(new Error("ENOSPC"))
  recognizer.setAudioUri("1.wav")
  recognizer.say("salt")
  await dictation.pause()
  expect(useDictationStore.getState()).toMatchObject({ transcript: "salt", audioUrls: [] })
})

test("a phone call pauses and gives the reason", async () => {
  const { recognizer, dictation } = startDictation()
  recognizer.endSession("interrupted")
  await jest.advanceTimersByTimeAsync(0)
  expect(dictation.store.getState()).toEqual({ status: "paused", failure: "interrupted" })
})
