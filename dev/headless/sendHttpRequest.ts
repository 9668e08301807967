import { request as createRequest } from "node:http"
import { buffer } from "node:stream/consumers"

export interface HttpRequest {
  method: string
  url: string
  headers: Record<string, string>
  body: Buffer
}

export interface HttpResponse {
  status: number
  body: Buffer<ArrayBuffer>
}

/** Node's own fetch needs WebAssembly, which `--jitless` lacks, and timers that are not mocked. */
export function sendHttpRequest({ url, body, ...options }: HttpRequest): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    createRequest(url, { ...options, agent: false }, (response) => {
      buffer(response).then(
        (bytes) => resolve({ status: response.statusCode!, body: bytes }),
        reject,
      )
    })
      .on("error", reject)
      .end(body)
  })
}

export async function toHttpRequest(request: Request): Promise<HttpRequest> {
  const { method, url, headers } = request
  const body = Buffer.from(await request.arrayBuffer())
  return { method, url, headers: Object.fromEntries(headers), body }
}

export function toResponse({ status, body }: HttpResponse): Response {
  return new Response(body.length > 0 ? body : null, { status })
}

/** Returns the parsed body of a 2xx response, and throws for any other status. */
export async function requestJson<Result>(
  method: string,
  url: string,
  { token, body }: { token?: string; body?: object } = {},
): Promise<Result> {
  const response = await sendHttpRequest({
    method,
    url,
    headers: {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: Buffer.from(body ? JSON.stringify(body) : ""),
  })
  const text = response.body.toString()
  if (response.status >= 300)
    throw new Error(`${method} ${url} answered ${response.status}: ${text}`)
  return JSON.parse(text || "null") as Result
}
