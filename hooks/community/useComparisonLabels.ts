import { useTranslation } from "react-i18next"

import { useArrangements } from "@/hooks/queries/useArrangements"
import { useIsOwnRecord } from "@/hooks/useAccount"
import { useRecord } from "@/hooks/useRecords"

import { useAuthorName } from "./useAuthorName"

/** The comparison's texts that name whoever made the arrangement. */
export function useComparisonLabels(
  recipeId: string,
  arrangementId: string,
): { title: string; version: string; open: string } {
  const { t } = useTranslation()
  const isOwn = useIsOwnRecord()
  const getAuthorName = useAuthorName()
  const record = useRecord("recipes", arrangementId)
  const summary = useArrangements(recipeId).data?.items.find(({ id }) => id === arrangementId)

  if (record && isOwn(record)) {
    return {
      title: t("community.comparison.ownTitle"),
      version: t("community.comparison.ownVersion"),
      open: t("community.comparison.openUnnamed"),
    }
  }
  if (!summary?.authorName) {
    return {
      title: t("community.comparison.unnamedTitle"),
      version: summary ? t("community.byAuthor", { name: getAuthorName(summary) }) : "",
      open: t("community.comparison.openUnnamed"),
    }
  }
  const name = summary.authorName
  return {
    title: t("community.comparison.title", { name }),
    version: t("community.comparison.version", { name }),
    open: t("community.comparison.open", { name }),
  }
}
