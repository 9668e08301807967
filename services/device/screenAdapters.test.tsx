import { fireEvent, render, screen } from "@testing-library/react-native"
import { randomUUID } from "expo-crypto"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { addEventListener, createURL } from "expo-linking"
import { Text } from "react-native"

import { expoIds } from "./ids"
import { expoKeepAwake } from "./keepAwake"
import { expoLinks } from "./links"
import { NativePager } from "./pager"

const mockSetPage = jest.fn()

jest.mock("react-native-pager-view", () => {
  const { createElement, useImperativeHandle } = jest.requireActual("react")
  return function PagerView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ setPageWithoutAnimation: mockSetPage }))
    return createElement("PagerView", props)
  }
})
jest.mock("expo-crypto", () => ({ randomUUID: jest.fn() }))
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}))
jest.mock("expo-linking", () => ({ addEventListener: jest.fn(), createURL: jest.fn() }))

test("an id comes from the system's random source", () => {
  randomUUID.mockReturnValue("0b9e6f0c-7d0a-4c39-9a55-3f6f3b1d2a11")

  expect(expoIds.createUuid()).toBe("0b9e6f0c-7d0a-4c39-9a55-3f6f3b1d2a11")
})

test("the screen is kept awake and released under the same tag", async () => {
  await expoKeepAwake.activate("cooking")
  await expoKeepAwake.deactivate("cooking")

  expect([activateKeepAwakeAsync.mock.lastCall, deactivateKeepAwake.mock.lastCall]).toEqual([
    ["cooking"],
    ["cooking"],
  ])
})

describe("links", () => {
  test("a link uses the app's scheme and not the one for Google's redirect", () => {
    expoLinks.createUrl("join/ABCD2345")

    expect(createURL).toHaveBeenCalledWith("join/ABCD2345", { scheme: "okawari" })
  })

  test("a link that is opened reaches the listener", () => {
    const listener = jest.fn()
    expoLinks.subscribe(listener)

    addEventListener.mock.lastCall[1]({ url: "okawari://join/ABCD2345" })

    expect(listener).toHaveBeenCalledWith("okawari://join/ABCD2345")
  })
})

describe("pager", () => {
  const pages = ["Curry", "Rice"].map((title) => <Text key={title}>{title}</Text>)

  test("a swipe reports the new page", async () => {
    const onPageChange = jest.fn()
    await render(
      <NativePager pageIndex={0} onPageChange={onPageChange}>
        {pages}
      </NativePager>,
    )

    await fireEvent(screen.getByText("Curry"), "pageSelected", { nativeEvent: { position: 1 } })

    expect(onPageChange).toHaveBeenCalledWith(1)
  })

  test("a new index turns to that page without passing the others", async () => {
    const { rerender } = await render(
      <NativePager pageIndex={0} onPageChange={() => {}}>
        {pages}
      </NativePager>,
    )

    await rerender(
      <NativePager pageIndex={1} onPageChange={() => {}}>
        {pages}
      </NativePager>,
    )

    expect(mockSetPage).toHaveBeenLastCalledWith(1)
  })
})
