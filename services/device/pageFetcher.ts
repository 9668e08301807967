import { File, Paths } from "expo-file-system"

import { type FetchedPage, fetchPageHtml } from "@/services/importers/fetchPageHtml"

/** Requests addresses that the user chose. They go from the phone, and never through our server. */
export interface PageFetcher {
  fetchPage(url: string, signal: AbortSignal): Promise<FetchedPage>
  /** Returns the URI of a temporary file, which the next download replaces. */
  downloadPhoto(url: string, signal: AbortSignal): Promise<string>
}

const MAX_PHOTO_BYTES = 15 * 1024 * 1024
const PHOTO_TIMEOUT_MILLISECONDS = 15_000

export const expoPageFetcher: PageFetcher = {
  fetchPage: fetchPageHtml,
  async downloadPhoto(url, signal) {
    const controller = new AbortController()
    const abort = (): void => controller.abort()
    const timer = setTimeout(abort, PHOTO_TIMEOUT_MILLISECONDS)
    signal.addEventListener("abort", abort)
    try {
      const file = await File.downloadFileAsync(url, new File(Paths.cache, "page-photo"), {
        idempotent: true,
        signal: controller.signal,
        onProgress: ({ bytesWritten, totalBytes }) => {
          if (Math.max(bytesWritten, totalBytes) > MAX_PHOTO_BYTES) abort()
        },
      })
      return file.uri
    } finally {
      clearTimeout(timer)
    }
  },
}
