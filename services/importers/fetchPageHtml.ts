import { LIMITS } from "@/domain/limits"

export type PageErrorCode =
  | "unreachable"
  | "timeout"
  | "notFound"
  | "refused"
  | "tooLarge"
  | "notWebPage"
  | "unsupportedEncoding"
  | "noRecipe"

export class PageError extends Error {
  constructor(
    readonly code: PageErrorCode,
    url: string,
  ) {
    super(`Cannot import the page: code=${code}, url=${url}`)
  }
}

export interface FetchedPage {
  html: string
  /** The address after redirects. */
  url: string
}

const TIMEOUT_MILLISECONDS = 20_000
const TEXT_CONTENT_TYPE = /^$|html|^text\/plain/i

function findResponseError(request: XMLHttpRequest): PageErrorCode | null {
  if (request.status === 404 || request.status === 410) return "notFound"
  if (request.status >= 500) return "unreachable"
  if (request.status >= 400) return "refused"
  return TEXT_CONTENT_TYPE.test(request.getResponseHeader("Content-Type") ?? "")
    ? null
    : "notWebPage"
}

/**
 * Rejects with a `PageError`, or with a plain error when `signal` aborts.
 * Unlike `fetch`, XMLHttpRequest decodes the charset that the response declares, such as Shift_JIS.
 */
export function fetchPageHtml(url: string, signal: AbortSignal): Promise<FetchedPage> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest()
    const abort = (error: Error): void => {
      reject(error)
      request.abort()
    }
    signal.addEventListener("abort", () => abort(new Error(`Request aborted: url=${url}`)))
    request.onprogress = ({ loaded, total }) => {
      const code =
        findResponseError(request) ??
        (Math.max(loaded, total) > LIMITS.pageBytes ? "tooLarge" : null)
      if (code) abort(new PageError(code, url))
    }
    request.onload = () => {
      const code = findResponseError(request)
      if (code) reject(new PageError(code, url))
      else resolve({ html: request.responseText, url: request.responseURL || url })
    }
    request.onerror = () => reject(new PageError("unreachable", url))
    request.ontimeout = () => reject(new PageError("timeout", url))
    request.open("GET", url)
    request.timeout = TIMEOUT_MILLISECONDS
    request.setRequestHeader("Accept", "text/html,application/xhtml+xml")
    request.send()
  })
}
