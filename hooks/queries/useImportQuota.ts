import { type QueryClient, useQuery } from "@tanstack/react-query"

import type { CalendarDate } from "@/domain/dates/calendarDate"
import { addImport, getImportQuota, type ImportQuota } from "@/domain/imports/quota"
import { useAccount, useIsSessionExpired } from "@/hooks/useAccount"
import { useServices } from "@/hooks/useServices"
import { useToday } from "@/hooks/useToday"
import { getData } from "@/services/api/createApi"
import type { components } from "@/services/api/generated/schema"
import { getTimeZone } from "@/services/imports/photoImport"
import { useGuestImportCount } from "@/stores/guestImportCount"

export const importKeys = { quota: ["importQuota"] as const }

/** A member's count comes from the server, and is null until it has answered once. */
export function useImportQuota(): ImportQuota | null {
  const { api } = useServices()
  const today = useToday()
  const guestCount = useGuestImportCount()
  const isSessionExpired = useIsSessionExpired()
  const isMember = useAccount() !== null && !isSessionExpired
  const { data } = useQuery({
    queryKey: importKeys.quota,
    queryFn: ({ signal }) =>
      getData(
        api.GET("/imports/quota", { params: { query: { timeZone: getTimeZone() } }, signal }),
      ),
    enabled: isMember,
  })

  if (!isMember) return getImportQuota(guestCount, today)
  // Derived again, so that a cached answer resets when the month changes offline.
  return data
    ? getImportQuota({ importsMonth: data.month, importsUsedThisMonth: data.usedCount }, today)
    : null
}

/** Counts one successful import. `serverQuota` is null for a request that had no session. */
export function countImport(
  queryClient: QueryClient,
  serverQuota: components["schemas"]["ImportQuota"] | null,
  today: CalendarDate,
): void {
  if (serverQuota) queryClient.setQueryData(importKeys.quota, serverQuota)
  else useGuestImportCount.setState((count) => addImport(count, today))
}
