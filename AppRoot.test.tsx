import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { Text } from "react-native"

import { AppRoot } from "@/AppRoot"
import { CrashBoundary } from "@/components/CrashBoundary"
import { createFakeDevice } from "@/dev/fakes/createFakeDevice"
import { usePreferences } from "@/stores/preferences"
import { showToast } from "@/stores/toast"
import { createTestServices } from "@/tests/createTestServices"
import { getCurrentRoute, renderApp } from "@/tests/renderApp"

afterEach(() => {
  jest.restoreAllMocks()
  jest.useRealTimers()
})

test("a fresh install opens on Home without asking for sign-in", async () => {
  await renderApp()

  expect(getCurrentRoute().name).toBe("Home")
})

test.each(["Recipes", "Meals", "Plan", "Groups"])("the tab bar opens %s", async (name) => {
  await renderApp()

  await fireEvent.press(screen.getByRole("tab", { name }))

  expect(getCurrentRoute().name).toBe(name)
})

test("the language preference translates the app", async () => {
  await renderApp()

  await act(() => usePreferences.setState({ language: "ja" }))

  expect(screen.getByRole("tab", { name: "ホーム" })).toBeOnTheScreen()
})

test("the appearance preference reaches native views", async () => {
  const { device } = await renderApp()

  await act(() => usePreferences.setState({ appearance: "dark" }))

  expect(device.system.appearance).toBe("dark")
})

test("a toast is announced", async () => {
  const { device } = await renderApp()

  await act(() => showToast({ message: "Saved" }))

  expect(device.system.announcements).toContain("Saved")
})

test("a toast disappears by itself", async () => {
  await renderApp()
  jest.useFakeTimers()
  await act(() => showToast({ message: "Saved" }))

  await act(() => jest.advanceTimersByTime(10_000))

  expect(screen.queryByText("Saved")).toBeNull()
})

test("a start that failed can be retried", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {})
  const device = createFakeDevice()
  jest.spyOn(device.mediaFiles, "open").mockRejectedValueOnce(new Error("Storage is busy"))
  await render(<AppRoot services={createTestServices(device).services} />)

  await fireEvent.press(await screen.findByRole("button", { name: "Reopen Okawari" }))

  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen()
})

test("a screen that crashed can be reopened", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {})
  let shouldThrow = true
  function UnstableScreen() {
    if (shouldThrow) throw new Error("Rendering failed")
    return <Text>Recovered</Text>
  }
  await render(
    <CrashBoundary>
      <UnstableScreen />
    </CrashBoundary>,
  )
  shouldThrow = false

  await fireEvent.press(screen.getByRole("button", { name: "Reopen Okawari" }))

  expect(screen.getByText("Recovered")).toBeOnTheScreen()
})
