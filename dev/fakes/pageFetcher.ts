import type { PageFetcher } from "@/services/device/pageFetcher"
import { fetchPageHtml } from "@/services/importers/fetchPageHtml"

export interface FakePageFetcher extends PageFetcher {
  /** HTML by address. Any other address is requested, which a browser allows only under CORS. */
  pages: Record<string, string>
}

export function createFakePageFetcher(): FakePageFetcher {
  const pages: Record<string, string> = {}
  return {
    pages,
    async fetchPage(url, signal) {
      const html = pages[url]
      return html === undefined ? fetchPageHtml(url, signal) : { html, url }
    },
    // The preview's image editor reads an address as it reads a file.
    downloadPhoto: async (url) => url,
  }
}
