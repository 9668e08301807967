import { parseJsonObject } from "@/domain/json"

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429]

/** A failed request. `status` is 0 when no response arrived (`network_error`, `timeout`). */
export class ApiError extends Error {
  override readonly name = "ApiError"

  constructor(
    readonly code: string,
    message: string,
    readonly status = 0,
    /** The response body, for errors that carry more than a code and a message. */
    readonly body: Record<string, unknown> = {},
  ) {
    super(message)
  }

  /** True when the server refused the request itself, so that repeating it cannot succeed. */
  get isRefusal(): boolean {
    const isClientError = this.status >= 400 && this.status < 500
    return isClientError && !RETRYABLE_CLIENT_STATUSES.includes(this.status)
  }
}

/** `text` may come from a proxy, in which case it has no code. */
export function parseApiError(status: number, text: string): ApiError {
  const body = parseJsonObject(text) ?? {}
  const code = typeof body.code === "string" ? body.code : "server_error"
  const message = typeof body.message === "string" ? body.message : `HTTP status ${status}`
  return new ApiError(code, message, status, body)
}
