import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { RowCard } from "@/components/Card"
import type { IconName } from "@/components/Icon"
import { ListRow } from "@/components/ListRow"
import { Text } from "@/components/Text"
import type { ContentCount } from "@/domain/archives/contentCounts"

const ICONS: Record<ContentCount["kind"], IconName> = {
  recipes: "book-outline",
  meal_records: "restaurant-outline",
  events: "sparkles-outline",
  plan_entries: "calendar-outline",
  shopping_items: "cart-outline",
  favorites: "heart-outline",
  photos: "images-outline",
}

export function ContentCounts({ counts }: { counts: ContentCount[] }): ReactElement {
  const { t } = useTranslation()
  return (
    <RowCard>
      {counts.map(({ kind, count }) => (
        <ListRow
          key={kind}
          icon={ICONS[kind]}
          title={t(`archives.collections.${kind}`)}
          trailing={
            <Text variant="number" color="accent">
              {t("archives.itemCount", { itemCount: count })}
            </Text>
          }
        />
      ))}
    </RowCard>
  )
}
