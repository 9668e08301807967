import type { Links } from "@/services/device/links"

export interface FakeLinks extends Links {
  /** Opens `url` in the running app, or makes it the launch link if the app has not started. */
  open(url: string): void
}

export function createFakeLinks(): FakeLinks {
  const listeners = new Set<(url: string) => void>()
  let initialUrl: string | null = null
  return {
    createUrl: (path) => `okawari://${path}`,
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    open(url) {
      if (listeners.size === 0) initialUrl = url
      listeners.forEach((listener) => listener(url))
    },
  }
}
