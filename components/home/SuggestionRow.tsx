import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Cover } from "@/components/Cover"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import type { Suggestion, SuggestionReason } from "@/domain/suggestions/suggestions"
import { useDateFormat } from "@/hooks/useDateFormat"

interface SuggestionRowProps {
  suggestion: Suggestion
  isPlanned: boolean
  onPress(): void
}

export function SuggestionRow({
  suggestion,
  isPlanned,
  onPress,
}: SuggestionRowProps): ReactElement {
  const { t } = useTranslation()
  const { formatDaysAgo } = useDateFormat()
  const { title, recipe } = suggestion

  function describeReason(reason: SuggestionReason): string {
    if (reason.type === "cooked")
      return t("home.suggestions.reasons.cooked", { count: reason.cookCount })
    if (reason.type !== "group") return t(`home.suggestions.reasons.${reason.type}`)
    return t("home.suggestions.reasons.group", {
      name: reason.authorName,
      ago: formatDaysAgo(reason.date),
    })
  }

  const reason = describeReason(suggestion.reason)
  return (
    <ListRow
      title={title}
      subtitle={isPlanned ? t("home.suggestions.planned") : reason}
      accessibilityLabel={
        isPlanned
          ? t("home.suggestions.remove", { title })
          : t("home.suggestions.add", { title, reason })
      }
      leading={<Cover title={title} photoUrl={recipe?.photoUrls[0]} size={58} />}
      trailing={
        <IconTile
          icon={isPlanned ? "checkmark" : "add"}
          tone={isPlanned ? "sage" : "rose"}
          size={36}
          isRound
        />
      }
      onPress={onPress}
    />
  )
}
