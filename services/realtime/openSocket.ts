import { io } from "socket.io-client"

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000
const REFUSED_RECONNECT_DELAY_MS = 10_000

export interface SocketOptions {
  url: string
  token: string
  /** Receives every server event, and the lifecycle events `connect` and `disconnect`. */
  onEvent(event: string, payload?: unknown): void
}

export interface Socket {
  /** Resolves with the server's acknowledgement. */
  emit(event: string, payload: unknown): Promise<unknown>
  close(): void
}

/** Opens a Socket.IO connection that reconnects until it is closed. */
export function openSocket({ url, token, onEvent }: SocketOptions): Socket {
  // With the websocket transport alone, the API processes need no sticky sessions.
  const socket = io(url, { auth: { token }, transports: ["websocket"], forceNew: true })
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined

  // socket.io-client does not reconnect after the server refuses or ends the connection, which
  // also happens while the server's database is down.
  function reconnectIfInactive(): void {
    if (socket.active) return
    reconnectTimer = setTimeout(() => socket.connect(), REFUSED_RECONNECT_DELAY_MS)
  }

  socket.onAny((event: string, payload: unknown) => onEvent(event, payload))
  socket.on("connect", () => onEvent("connect"))
  socket.on("connect_error", reconnectIfInactive)
  socket.on("disconnect", () => {
    reconnectIfInactive()
    onEvent("disconnect")
  })

  return {
    emit: (event, payload) =>
      socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(event, payload),
    close() {
      clearTimeout(reconnectTimer)
      socket.off().offAny().disconnect()
    },
  }
}
