import { createCommandDetector } from "./createCommandDetector"

jest.useFakeTimers()

function createDetector() {
  const commands = []
  const detector = createCommandDetector((command) => commands.push(command.type))
  const emitResult = (text, { id = 0, isFinal = false, pauseMs = 200 } = {}) => {
    detector.handleUtterance({ id, text, isFinal })
    jest.advanceTimersByTime(pauseMs)
  }
  return { commands, detector, emitResult }
}

test("a settled interim result runs once, not again when it becomes final", () => {
  const { commands, emitResult } = createDetector()

  emitResult("next", { pauseMs: 1000 })
  emitResult("Next.", { isFinal: true })

  expect(commands).toEqual(["next"])
})

test("a sentence that starts with a command word runs nothing", () => {
  const { commands, emitResult } = createDetector()

  emitResult("next")
  emitResult("next time")
  emitResult("next time I'll use less salt", { isFinal: true, pauseMs: 1000 })

  expect(commands).toEqual([])
})

test("the same command in a new utterance runs again", () => {
  const { commands, emitResult } = createDetector()

  emitResult("back", { isFinal: true })
  emitResult("back", { id: 1, isFinal: true })

  expect(commands).toEqual(["back", "back"])
})

test("a result that arrives after stop is ignored", () => {
  const { commands, detector, emitResult } = createDetector()
  emitResult("next")

  detector.stop()
  emitResult("next", { isFinal: true, pauseMs: 1000 })

  expect(commands).toEqual([])
})
