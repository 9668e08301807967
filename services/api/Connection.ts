import { createStore } from "zustand/vanilla"

import type { AccountStore } from "@/stores/accountStore"

import { ApiError, parseApiError } from "./ApiError"

const DEFAULT_TIMEOUT_MS = 10_000
const GATEWAY_STATUSES = [502, 504]

export interface RequestOptions {
  timeoutMs?: number
  signal?: AbortSignal
  /** Replaces the session's token, for requests that precede storing it. */
  token?: string
}

interface RequestContext {
  headers: Record<string, string>
  signal: AbortSignal
}

interface RawResponse {
  status: number
  body: string
}

/** Gives every request its token and timeout, and derives the online state from the outcomes. */
export class Connection {
  readonly store = createStore(() => ({ isOffline: false }))

  constructor(
    private readonly accountStore: AccountStore,
    private readonly onSessionExpired: () => void,
  ) {}

  setOffline(isOffline: boolean): void {
    if (this.store.getState().isOffline !== isOffline) this.store.setState({ isOffline })
  }

  getHeaders(token = this.accountStore.getState().token): Record<string, string> {
    return token ? { Authorization: `Bearer ${token}` } : {}
  }

  /** Resolves with a 2xx response of `send`, and rejects with an ApiError otherwise. */
  async request<Result extends RawResponse>(
    send: (context: RequestContext) => Promise<Result>,
    options: RequestOptions = {},
  ): Promise<Result> {
    if (!options.token && this.accountStore.getState().isChangingSession) {
      await this.waitForSessionChange()
    }
    const token = options.token ?? this.accountStore.getState().token
    const headers = this.getHeaders(token)
    const response = await runWithTimeout((signal) => send({ headers, signal }), options).catch(
      (error: unknown) => {
        if (!options.signal?.aborted) this.setOffline(true)
        throw error instanceof ApiError ? error : new ApiError("network_error", String(error))
      },
    )
    const isSuccess = response.status >= 200 && response.status < 300
    const error = isSuccess ? null : parseApiError(response.status, response.body)
    this.setOffline(error !== null && isGatewayError(error))
    if (!error) return response

    // A late 401 for an earlier session says nothing about the current one.
    const isCurrentToken = token !== null && token === this.accountStore.getState().token
    if (response.status === 401 && isCurrentToken) this.onSessionExpired()
    throw error
  }

  /** Rejects when the change was a sign-out, since the request was made for the former account. */
  private waitForSessionChange(): Promise<void> {
    return new Promise((resolve, reject) => {
      const unsubscribe = this.accountStore.subscribe(({ account, isChangingSession }) => {
        if (isChangingSession) return
        unsubscribe()
        if (account) resolve()
        else reject(new ApiError("cancelled", "The request was cancelled by sign-out"))
      })
    })
  }
}

/** True for a proxy that cannot reach the API. The API's own 502 and 504 carry a code. */
function isGatewayError({ status, body }: ApiError): boolean {
  return GATEWAY_STATUSES.includes(status) && !("code" in body)
}

function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController()
    const timer = setTimeout(
      () => abort(new ApiError("timeout", `No response within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    )
    const cancel = (): void => abort(new ApiError("cancelled", "The request was cancelled"))

    function release(): void {
      clearTimeout(timer)
      signal?.removeEventListener("abort", cancel)
    }

    function abort(error: ApiError): void {
      release()
      reject(error)
      controller.abort()
    }

    if (signal?.aborted) return cancel()
    signal?.addEventListener("abort", cancel)
    operation(controller.signal).then(resolve, reject).finally(release)
  })
}
