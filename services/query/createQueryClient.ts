import { QueryClient } from "@tanstack/react-query"

/** A query with `meta: { persist: false }`, such as a search, is not stored on the device. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A failure shows at once, and `Services.refresh` refetches when the connection returns.
      queries: { networkMode: "always", gcTime: Infinity, retry: false },
      mutations: { networkMode: "always", gcTime: Infinity },
    },
  })
}
