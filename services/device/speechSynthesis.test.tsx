import { expoSpeechSynthesis } from "./speechSynthesis"

// Only the native module is replaced, so expo-speech's own event routing runs.
const mockListeners = new Map()
const mockSpeak = jest.fn()
jest.mock("expo-speech/build/ExponentSpeech", () => ({
  __esModule: true,
  default: {
    maxSpeechInputLength: 4000,
    speak: (...parameters) => mockSpeak(...parameters),
    listenerCount: (eventName) => Number(mockListeners.has(eventName)),
    addListener: (eventName, listener) => mockListeners.set(eventName, listener),
    removeAllListeners: (eventName) => mockListeners.delete(eventName),
  },
}))

function emitEvents(...eventNames) {
  const [id] = mockSpeak.mock.lastCall
  eventNames.forEach((name) => mockListeners.get(`Exponent.speaking${name}`)({ id }))
}

test.each(["Done", "Stopped"])("speaking resolves after Started and %s", async (lastEvent) => {
  const speech = expoSpeechSynthesis.speak("Stir.", "en")

  emitEvents("Started", lastEvent)

  await expect(speech).resolves.toBeUndefined()
})

test("speaking rejects when the engine fails", async () => {
  const speech = expoSpeechSynthesis.speak("Stir.", "en")

  emitEvents("Error")

  await expect(speech).rejects.toBeInstanceOf(Error)
})

test("text is cut to the engine's maximum length", async () => {
  const speech = expoSpeechSynthesis.speak("a".repeat(5000), "en")
  emitEvents("Done")
  await speech

  expect(mockSpeak.mock.lastCall[1]).toHaveLength(4000)
})
