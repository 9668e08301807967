import createClient, { type Client } from "openapi-fetch"

import type { Network } from "@/services/device/network"

import type { Connection, RequestOptions } from "./Connection"
import type { paths } from "./generated/schema"

/**
 * The typed client. A call rejects with an ApiError unless the status is 2xx. Besides `signal`,
 * it accepts the `timeoutMs` and `token` of RequestOptions.
 */
export type Api = Client<paths>

export function createApi(baseUrl: string, network: Network, connection: Connection): Api {
  // openapi-fetch copies the options that it does not know onto the request.
  async function sendRequest(request: Request & RequestOptions): Promise<Response> {
    const { status, body } = await connection.request(
      async ({ headers, signal }) => {
        Object.entries(headers).forEach(([name, value]) => request.headers.set(name, value))
        const response = await network.fetch(request, signal)
        // Reading the body here puts it under the timeout.
        return { status: response.status, body: await response.text() }
      },
      { signal: request.signal, timeoutMs: request.timeoutMs, token: request.token },
    )
    return new Response(body || null, { status })
  }

  return createClient<paths>({ baseUrl, fetch: sendRequest })
}

/** Returns the response body of an Api call: `await getData(api.GET("/groups", { signal }))`. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data
}
