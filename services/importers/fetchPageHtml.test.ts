import { LIMITS } from "@/domain/limits"

import { fetchPageHtml } from "./fetchPageHtml"

const PAGE_URL = "https://example.com/soup"

function startRequest({ status = 200, contentType = "text/html" } = {}) {
  const request = {
    status,
    responseText: "<p>Soup</p>",
    responseURL: `${PAGE_URL}/redirected`,
    getResponseHeader: () => contentType,
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: jest.fn(),
  } as Record<string, unknown> & { abort: jest.Mock }
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => request) })
  const controller = new AbortController()
  const page = fetchPageHtml(PAGE_URL, controller.signal)
  const emit = (name: string, event?: object) =>
    (request[`on${name}`] as (event?: object) => void)(event)
  return { request, controller, page, emit }
}

test("a page comes with its address after redirects", async () => {
  const { page, emit } = startRequest()

  emit("load")

  await expect(page).resolves.toEqual({ html: "<p>Soup</p>", url: `${PAGE_URL}/redirected` })
})

test.each([
  [{ status: 404 }, "notFound"],
  [{ status: 403 }, "refused"],
  [{ status: 503 }, "unreachable"],
  [{ contentType: "application/pdf" }, "notWebPage"],
])("the response %j fails as %s", async (response, code) => {
  const { page, emit } = startRequest(response)

  emit("load")

  await expect(page).rejects.toMatchObject({ code })
})

test.each([
  ["error", "unreachable"],
  ["timeout", "timeout"],
])("the event %s fails as %s", async (name, code) => {
  const { page, emit } = startRequest()

  emit(name)

  await expect(page).rejects.toMatchObject({ code })
})

test("a download of unknown length stops at the size limit", async () => {
  const { page, emit, request } = startRequest()

  emit("progress", { loaded: LIMITS.pageBytes + 1, total: -1 })

  await expect(page).rejects.toMatchObject({ code: "tooLarge" })
  expect(request.abort).toHaveBeenCalled()
})

test("the signal aborts the request", async () => {
  const { page, controller, request } = startRequest()

  controller.abort()

  await expect(page).rejects.toThrow("aborted")
  expect(request.abort).toHaveBeenCalled()
})
