import { number, object } from "yup"

import { createFakeCacheStorage } from "@/dev/fakes/cacheStorage"

import {
  clearAccountStores,
  createPersistedStore,
  hydratePersistedStores,
} from "./createPersistedStore"

function createCounter(scope = "account") {
  return createPersistedStore({
    name: "counter",
    scope,
    initialState: { count: 0 },
    schema: object({ count: number().required() }),
  })
}

let storage

beforeEach(() => {
  storage = createFakeCacheStorage()
  hydratePersistedStores(storage)
  jest.spyOn(console, "warn").mockImplementation(() => {})
})

test("a change is still there after a restart", () => {
  createCounter().setState({ count: 3 })

  expect(createCounter().getState()).toEqual({ count: 3 })
})

test.each(['{"count":"three"}', "{broken"])(
  "the stored value %s gives the initial state",
  (value) => {
    storage.setItem("store/account/counter", value)

    expect(createCounter().getState()).toEqual({ count: 0 })
  },
)

test("a change that cannot be written stays in memory", () => {
  const counter = createCounter()
  storage.setItem = () => {
    throw new Error("Disk is full")
  }

  counter.setState({ count: 3 })

  expect(counter.getState()).toEqual({ count: 3 })
})

test.each([
  ["account", 0],
  ["device", 3],
])("after sign-out a count of 3 in scope %s is %d", (scope, expected) => {
  const counter = createCounter(scope)
  counter.setState({ count: 3 })

  clearAccountStores()

  expect(counter.getState().count).toBe(expected)
})
