import { parseJsonObject, type JsonObject } from "@/domain/json"
import type { Network } from "@/services/device/network"
import type { SocketOptions } from "@/services/realtime/openSocket"

export interface FakeRequest {
  /** Method and path, such as `POST /sync/push`. */
  route: string
  query: URLSearchParams
  headers: Headers
  /** The JSON body, or an empty object. */
  body: JsonObject
}

/** Returns the JSON body of a 200 response, or a Response. Throwing is a network error. */
type RequestHandler = (request: FakeRequest) => unknown

export interface FakeNetwork extends Network {
  requests: FakeRequest[]
  emittedEvents: { event: string; payload: unknown }[]
  /** `route` is like `GET /groups/{groupId}`; braces match any one path segment. */
  setHandler(route: string, handler: RequestHandler): void
  /** Like `setHandler`, for the next matching request only. */
  setHandlerOnce(route: string, handler: RequestHandler): void
  /** The handler returns the acknowledgement of an event that the app emits. */
  setSocketHandler(event: string, handler: (payload: unknown) => unknown): void
  emitServerEvent(event: string, payload?: unknown): void
  /** Airplane mode: requests fail, the socket drops and subscribers are told. */
  setConnected(isConnected: boolean): void
}

export function createErrorResponse(status: number, code: string, message = code): Response {
  return new Response(JSON.stringify({ code, message }), { status })
}

function matchesRoute(pattern: string, route: string): boolean {
  return new RegExp(`^${pattern.replace(/\{[^}]*\}/g, "[^/]+")}$`).test(route)
}

/** A scriptable network with no server behind it. A route without a handler answers 404. */
export function createFakeNetwork(): FakeNetwork {
  const handlers: [string, RequestHandler][] = []
  const socketHandlers = new Map<string, (payload: unknown) => unknown>()
  const linkListeners = new Set<(isConnected: boolean) => void>()
  const sockets = new Set<SocketOptions>()
  let isLinkConnected = true

  const network: FakeNetwork = {
    requests: [],
    emittedEvents: [],
    setHandler: (route, handler) => void handlers.unshift([route, handler]),
    setHandlerOnce(route, handler) {
      const entry: [string, RequestHandler] = [
        route,
        (request) => {
          handlers.splice(handlers.indexOf(entry), 1)
          return handler(request)
        },
      ]
      handlers.unshift(entry)
    },
    setSocketHandler: (event, handler) => void socketHandlers.set(event, handler),
    emitServerEvent: (event, payload) => sockets.forEach(({ onEvent }) => onEvent(event, payload)),
    setConnected(isConnected) {
      isLinkConnected = isConnected
      linkListeners.forEach((listener) => listener(isConnected))
      network.emitServerEvent(isConnected ? "connect" : "disconnect")
    },
    async fetch(request) {
      if (!isLinkConnected) throw new TypeError("Network request failed")
      const { pathname, searchParams: query } = new URL(request.url)
      const isJson = request.headers.get("Content-Type") === "application/json"
      const body = (isJson && parseJsonObject(await request.text())) || {}
      const route = `${request.method} ${pathname}`
      const fakeRequest = { route, query, headers: request.headers, body }
      network.requests.push(fakeRequest)
      const handler = handlers.find(([pattern]) => matchesRoute(pattern, route))?.[1]
      if (!handler) return createErrorResponse(404, "not_found", `No handler for ${route}`)
      const result = await handler(fakeRequest)
      return result instanceof Response ? result : new Response(JSON.stringify(result))
    },
    openSocket(options) {
      sockets.add(options)
      if (isLinkConnected) options.onEvent("connect")
      return {
        async emit(event, payload) {
          network.emittedEvents.push({ event, payload })
          const handler = socketHandlers.get(event)
          return handler ? handler(payload) : { ok: true, data: null }
        },
        close: () => void sockets.delete(options),
      }
    },
    subscribe(listener) {
      linkListeners.add(listener)
      return () => void linkListeners.delete(listener)
    },
  }
  return network
}
