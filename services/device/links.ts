import { addEventListener, createURL, getInitialURL } from "expo-linking"

/** Links that open the app. */
export interface Links {
  createUrl(path: string): string
  /** Resolves to the link that launched the app, if one did. */
  getInitialUrl(): Promise<string | null>
  /** Reports links that are opened while the app runs. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void
}

export const expoLinks: Links = {
  createUrl: (path) => createURL(path, { scheme: "okawari" }),
  getInitialUrl: () => getInitialURL(),
  subscribe(listener) {
    const subscription = addEventListener("url", ({ url }) => listener(url))
    return () => subscription.remove()
  },
}
