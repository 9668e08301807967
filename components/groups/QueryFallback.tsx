import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ErrorState } from "@/components/EmptyState"
import { getErrorMessage } from "@/services/api/getErrorMessage"

interface QueryFallbackProps {
  query: { error: Error | null; refetch(): unknown }
  skeleton: ReactElement
}

/** What a query without data shows: its skeleton while it loads, then its error. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation()
  if (!query.error) return skeleton
  return <ErrorState message={getErrorMessage(query.error, t)} onRetry={() => query.refetch()} />
}
