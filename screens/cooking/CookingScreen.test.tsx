import { act, fireEvent, screen } from "@testing-library/react-native"

import * as TextModule from "@/components/Text"
import { toCalendarDate } from "@/domain/dates/calendarDate"
import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"
import { pressButton } from "@/tests/controls"
import { getCurrentRoute, navigate, renderApp } from "@/tests/renderApp"

const MINUTE = 60_000
const STEPS = ["Rinse the rice.", "Steam for 8 minutes."]

beforeEach(() => jest.useFakeTimers())
afterEach(() => {
  jest.restoreAllMocks()
  jest.useRealTimers()
})

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds))

/** Moves the clock without running timers, as a locked phone does, then lets the display tick. */
async function suspendFor(milliseconds) {
  jest.setSystemTime(Date.now() + milliseconds - 250)
  await advanceTime(250)
}

async function startRecipe({ services }, fields = {}, servings = undefined) {
  const ingredients = parseIngredientLines(["150 g rice", "200 ml water"])
  const recipe = await act(() =>
    services.records.create("recipes", { title: "Rice", steps: STEPS, ingredients, ...fields }),
  )
  await navigate("Cooking", { recipeId: recipe.id, servings })
  return recipe
}

async function renderCooking(fields = {}, servings = undefined) {
  const app = await renderApp()
  app.device.speechRecognition.setPermission("granted")
  const recipe = await startRecipe(app, fields, servings)
  return { ...app, recipe, say: (text) => act(() => app.device.speechRecognition.say(text)) }
}

async function startStepTimer() {
  await pressButton("Next")
  await fireEvent.press(screen.getByRole("link", { name: "Start a timer for 8 minutes" }))
}

describe("steps", () => {
  test("a step shows only the ingredients that it mentions, at the chosen servings", async () => {
    await renderCooking({}, 4)

    expect(screen.getByText("300 g")).toBeOnTheScreen()
    expect(screen.queryByText("water")).toBeNull()
  })

  test("the full list rescales when the servings change", async () => {
    await renderCooking()

    await pressButton("Ingredients")
    await pressButton("More servings")

    expect(screen.getByText("300 ml")).toBeOnTheScreen()
  })

  test("a recipe deleted while cooking says so", async () => {
    const { services, recipe } = await renderCooking()

    await act(() => services.records.remove("recipes", [recipe.id]))

    expect(screen.getByText("This recipe is no longer available")).toBeOnTheScreen()
  })

  test("a fourth recipe asks which one to replace", async () => {
    const app = await renderCooking()
    for (const title of ["Curry", "Salad", "Soup"]) {
      await pressButton("Leave cooking mode")
      await startRecipe(app, { title })
    }

    await pressButton("Replace Curry")

    const titles = screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel)
    expect(titles).toEqual(["Rice", "Soup", "Salad"])
  })

  test("finishing with a photo logs the meal and opens its editor", async () => {
    const { services } = await renderCooking({ steps: [] })

    await pressButton("Finish")
    await pressButton("Cooked it, with a photo")

    const [meal] = services.records.list("meal_records")
    expect(getCurrentRoute()).toMatchObject({ name: "MealEditor", params: { mealId: meal.id } })
  })

  test("a recipe from today's plan opens in a second tab", async () => {
    const { records } = (await renderCooking()).services
    const soup = await act(() => records.create("recipes", { title: "Soup" }))
    const date = toCalendarDate(new Date())
    await act(() => records.create("plan_entries", { date, type: "recipe", recipeId: soup.id }))

    await pressButton("Cook another recipe")
    await pressButton("Soup")

    expect(await screen.findByRole("tab", { name: "Soup", selected: true })).toBeOnTheScreen()
  })

  test("stopping cooking clears the session and its notifications", async () => {
    const { device } = await renderCooking()
    await startStepTimer()

    await pressButton("More options")
    await pressButton("Stop cooking")
    await pressButton("Stop cooking")
    await advanceTime(100)

    expect(screen.queryByText("Now cooking")).toBeNull()
    expect(device.notifications.listScheduled()).toEqual([])
  })

  test("leaving lets the screen sleep and stops listening", async () => {
    const { device } = await renderCooking()
    const getActivity = () => [device.keepAwake.isActive(), device.speechRecognition.isListening()]
    expect(getActivity()).toEqual([true, true])

    await pressButton("Leave cooking mode")

    expect(getActivity()).toEqual([false, false])
  })
})

describe("voice", () => {
  test("a sentence that contains a command word does not change the step", async () => {
    const { say } = await renderCooking()

    await say("next time I'll use less salt")
    await advanceTime(1000)

    expect(screen.getByText("Step 1 of 2")).toBeOnTheScreen()
  })

  test("listening restarts after a silence", async () => {
    const { device, say } = await renderCooking()
    await act(() => device.speechRecognition.endSession())
    await advanceTime(200)

    await say("next")

    expect(screen.getByText("Step 2 of 2")).toBeOnTheScreen()
  })

  test("repeat reads the step, and the app does not obey its own voice", async () => {
    const { device, say } = await renderCooking()
    device.speechSynthesis.holdsUtterances = true

    await say("repeat")
    await say("next")

    expect(device.speechSynthesis.spokenTexts).toEqual([STEPS[0]])
    expect(screen.getByText("Step 1 of 2")).toBeOnTheScreen()
  })

  test("muting stops listening", async () => {
    const { device } = await renderCooking()

    await pressButton("Mute voice commands")

    expect(device.speechRecognition.isListening()).toBe(false)
  })

  test("listening resumes on a tap after an interruption", async () => {
    const { device } = await renderCooking()
    await act(() => device.speechRecognition.endSession("interrupted"))

    await pressButton("Listening stopped. Tap to resume.")

    expect(device.speechRecognition.isListening()).toBe(true)
  })
})

describe("timers", () => {
  test("an 8-minute timer, locked from 1:00 to 5:00, shows 3:00", async () => {
    await renderCooking()
    await startStepTimer()

    await suspendFor(MINUTE)
    await suspendFor(4 * MINUTE)

    expect(screen.getByRole("timer")).toHaveTextContent("03:00")
  })

  test("a notification is scheduled for the end time, so that a locked phone rings", async () => {
    const { device } = await renderCooking()

    await startStepTimer()

    expect(device.notifications.listScheduled()).toMatchObject([
      { body: "Rice · steam", time: Date.now() + 8 * MINUTE },
    ])
  })

  test("a finished timer rings outside cooking mode until it is stopped", async () => {
    const { device } = await renderCooking()
    await startStepTimer()
    await pressButton("Leave cooking mode")

    await suspendFor(8 * MINUTE)
    expect([device.alarm.isRinging(), device.haptics.played.at(-1)]).toEqual([true, "warning"])
    await pressButton("Stop Rice · steam")

    expect(device.alarm.isRinging()).toBe(false)
  })

  test("a timer starts by taps for a step that names no duration", async () => {
    await renderCooking()

    await pressButton("More options")
    await pressButton("Start a timer")
    await pressButton("5 min")

    expect(screen.getByRole("timer")).toHaveTextContent("05:00")
  })

  test("a paused timer keeps its time", async () => {
    await renderCooking()
    await startStepTimer()

    await pressButton("Pause Rice · steam")
    await suspendFor(10 * MINUTE)

    expect(screen.getByRole("timer")).toHaveTextContent("08:00")
  })

  test("cancelling a timer can be undone", async () => {
    await renderCooking()
    await startStepTimer()

    await pressButton("Cancel Rice · steam")
    await pressButton("Undo")

    expect(screen.getByRole("timer")).toBeOnTheScreen()
  })

  test.each([
    ["denied", /a locked phone won’t ring/],
    ["inexact", /may ring late/],
  ])("a warning is shown when the notification permission is %s", async (permission, message) => {
    const { device } = await renderCooking()
    device.notifications.promptAnswer = permission

    await startStepTimer()

    expect(screen.getByText(message)).toBeOnTheScreen()
  })

  test("a tick re-renders only the countdown", async () => {
    await renderCooking()
    await startStepTimer()
    await advanceTime(1000)
    const renderText = jest.spyOn(TextModule, "Text")

    await advanceTime(1000)

    const renderedTexts = renderText.mock.calls.map(([props]) => props.children)
    expect(new Set(renderedTexts)).toEqual(new Set(["07:58"]))
  })
})
