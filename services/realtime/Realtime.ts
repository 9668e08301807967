import { createStore } from "zustand/vanilla"

import { ApiError } from "@/services/api/ApiError"
import type { Network } from "@/services/device/network"

import type { Socket } from "./openSocket"

type Listener = (payload: unknown) => void

/** The session's socket. Subscriptions outlive reconnections and sessions. */
export class Realtime {
  readonly store = createStore(() => ({ isConnected: false }))
  private readonly listeners = new Map<string, Set<Listener>>()
  private socket: Socket | null = null

  constructor(
    private readonly network: Network,
    private readonly url: string,
  ) {}

  connect(token: string): void {
    this.disconnect()
    this.socket = this.network.openSocket({
      url: this.url,
      token,
      onEvent: (event, payload) => this.dispatchEvent(event, payload),
    })
  }

  disconnect(): void {
    this.socket?.close()
    this.socket = null
    this.store.setState({ isConnected: false })
  }

  /** Listens to a server event, `connect` or `disconnect`. Returns the unsubscribe function. */
  subscribe<Payload = void>(event: string, listener: (payload: Payload) => void): () => void {
    const listeners = this.listeners.get(event) ?? new Set()
    this.listeners.set(event, listeners.add(listener as Listener))
    return () => void listeners.delete(listener as Listener)
  }

  /** Resolves with the acknowledgement. Rejects with an ApiError when none arrives. */
  async emit<Acknowledgement>(event: string, payload: unknown): Promise<Acknowledgement> {
    // socket.io-client would buffer the event and send it after the caller has shown a failure.
    if (!this.socket || !this.store.getState().isConnected) {
      throw new ApiError("network_error", `Cannot emit ${event}: the socket is disconnected`)
    }
    try {
      return (await this.socket.emit(event, payload)) as Acknowledgement
    } catch (error) {
      throw new ApiError("timeout", `No acknowledgement for ${event}: ${String(error)}`)
    }
  }

  private dispatchEvent(event: string, payload: unknown): void {
    if (event === "connect" || event === "disconnect") {
      this.store.setState({ isConnected: event === "connect" })
    }
    this.listeners.get(event)?.forEach((listener) => listener(payload))
  }
}
