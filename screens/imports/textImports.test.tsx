import { act, screen, waitFor } from "@testing-library/react-native"

import { createFakeDevice } from "@/dev/fakes/createFakeDevice"
import { createErrorResponse } from "@/dev/fakes/network"
import { useDictationStore, usePastedTextStore } from "@/stores/importInput"
import { fillField, pressButton } from "@/tests/controls"
import { navigate, openTab, renderApp } from "@/tests/renderApp"

const DRAFT = { title: "", servings: null, ingredients: ["3 onions"], steps: [], note: "" }

describe("by voice", () => {
  async function renderDictation(text = "three onions") {
    const app = await renderApp()
    const recognizer = app.device.speechRecognition
    app.server.setHandler("POST /imports/voice", () => DRAFT)
    recognizer.setAudioUri("file:///cache/1.wav")
    await navigate("VoiceImport")
    await screen.findByRole("button", { name: "Start talking", disabled: false })
    await pressButton("Start talking")
    await screen.findByText("Listening")
    await act(() => recognizer.say(text))
    return app
  }

  test("the screen stays awake only while listening", async () => {
    const { device } = await renderDictation()
    expect(device.keepAwake.isActive()).toBe(true)
    await pressButton("Pause")
    await screen.findByText("Paused")
    expect(device.keepAwake.isActive()).toBe(false)
  })

  test("closing the screen turns the microphone off", async () => {
    const { device } = await renderDictation()
    await pressButton("Close")
    expect(device.speechRecognition.isListening()).toBe(false)
  })

  test("the edited transcript is what is sent", async () => {
    const { server } = await renderDictation("free onions")
    await pressButton("Pause")
    await fillField("What you said", "three onions")
    await pressButton("Create the draft")
    await screen.findByText("Check your draft")
    const request = server.requests.find(({ route }) => route === "POST /imports/voice")
    expect(request?.body).toEqual({ transcript: "three onions" })
  })

  test("a failed request keeps the transcript", async () => {
    const { server } = await renderDictation()
    server.setHandler("POST /imports/voice", () => createErrorResponse(500, "internal_error"))
    await pressButton("Create the draft")
    await screen.findByText(/having trouble/)
    expect(screen.getByLabelText("What you said")).toHaveDisplayValue("three onions")
  })

  test("the draft plays the recording and stops at its end", async () => {
    const { device } = await renderDictation()
    await pressButton("Create the draft")
    await pressButton("Play the recording")
    await screen.findByRole("button", { name: "Pause the recording" })
    await act(() => device.audioPlayer.emitState("finished"))
    expect(device.audioPlayer.loadedUris).toEqual([expect.stringMatching(/\.wav$/)])
    expect(screen.getByRole("button", { name: "Play the recording" })).toBeOnTheScreen()
  })

  test("starting over deletes the transcript after a confirmation", async () => {
    await renderDictation()
    await pressButton("Pause")
    await pressButton("Start over")
    await pressButton("Delete")
    await screen.findByText("Talk as you cook")
    expect(useDictationStore.getState().transcript).toBe("")
  })

  test("a denied microphone disables the option and says why", async () => {
    const device = createFakeDevice()
    device.speechRecognition.setPermission("denied")
    await renderApp(device)
    await openTab("Recipes")
    expect(await screen.findByRole("button", { name: /microphone is off/ })).toBeDisabled()
    expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen()
  })
})

describe("from pasted text", () => {
  async function renderTextImport() {
    const app = await renderApp()
    app.server.setHandler("POST /imports/text", () => DRAFT)
    await navigate("TextImport")
    return app
  }

  test("the text becomes a draft and is then cleared", async () => {
    const { device, services } = await renderTextImport()
    await device.clipboard.writeText("3 onions")
    await pressButton("Paste")
    await screen.findByDisplayValue("3 onions")
    await pressButton("Create the draft")
    await waitFor(() => expect(usePastedTextStore.getState().text).toBe(""))
    expect(services.records.list("recipes")).toMatchObject([
      { title: "Untitled recipe", origin: "text" },
    ])
  })

  test.each([
    [" \n", "Paste or type the recipe first."],
    [
      "a".repeat(30_001),
      "That’s 30,001 characters, and the limit is 30,000. Try one recipe at a time.",
    ],
  ])("unusable text %# is refused before any request", async (text, expectedMessage) => {
    const { server } = await renderTextImport()
    await fillField("Recipe text", text)
    await pressButton("Create the draft")
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
    expect(server.requests.map(({ route }) => route)).not.toContain("POST /imports/text")
  })

  test("clearing can be undone", async () => {
    await renderTextImport()
    await fillField("Recipe text", "3 onions")
    await pressButton("Clear")
    await pressButton("Undo")
    expect(screen.getByLabelText("Recipe text")).toHaveDisplayValue("3 onions")
  })

  test("the text survives a restart", async () => {
    const { device, unmount } = await renderTextImport()
    await fillField("Recipe text", "3 onions")
    await unmount()
    await renderApp(device)
    await navigate("TextImport")
    expect(screen.getByLabelText("Recipe text")).toHaveDisplayValue("3 onions")
  })
})
