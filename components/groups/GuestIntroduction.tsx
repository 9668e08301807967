import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { RowCard } from "@/components/Card"
import { EmptyState } from "@/components/EmptyState"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import { useRootNavigation } from "@/hooks/useRootNavigation"

const BENEFITS = [
  { key: "share", icon: "calendar-outline", tone: "rose" },
  { key: "feed", icon: "restaurant-outline", tone: "sage" },
  { key: "requests", icon: "chatbubbles-outline", tone: "indigo" },
] as const

export function GuestIntroduction(): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  return (
    <EmptyState
      illustration="together"
      title={t("groups.guest.title")}
      message={t("groups.guest.message")}
      action={{ label: t("common.signIn"), onPress: () => navigation.navigate("SignIn") }}
    >
      <RowCard>
        {BENEFITS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            title={t(`groups.guest.${key}`)}
            subtitle={t(`groups.guest.${key}Caption`)}
            leading={<IconTile icon={icon} tone={tone} isRound />}
          />
        ))}
      </RowCard>
    </EmptyState>
  )
}
