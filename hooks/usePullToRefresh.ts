import { useState } from "react"

/** Props for a list or RefreshControl. The spinner shows for a pull, not a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean
  onRefresh(): void
} {
  const [refreshing, setRefreshing] = useState(false)
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true)
      void refetch().finally(() => setRefreshing(false))
    },
  }
}
