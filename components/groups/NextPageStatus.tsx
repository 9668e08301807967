import type { UseInfiniteQueryResult } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Notice } from "@/components/Notice"
import { Skeleton, SkeletonBlock } from "@/components/Skeleton"
import { getErrorMessage } from "@/services/api/getErrorMessage"

/** The end of a paged list: a skeleton while the next page loads, or why it did not. */
export function NextPageStatus({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  const { t } = useTranslation()
  if (query.isFetchingNextPage) {
    return (
      <Skeleton>
        <SkeletonBlock height={56} />
      </Skeleton>
    )
  }
  if (!query.isFetchNextPageError) return null
  return (
    <Notice
      tone="error"
      message={getErrorMessage(query.error, t)}
      actions={[{ label: t("common.retry"), onPress: () => void query.fetchNextPage() }]}
    />
  )
}
