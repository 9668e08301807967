import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { RowCard } from "@/components/Card"
import { EmptyState } from "@/components/EmptyState"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import { useBottomInset } from "@/hooks/useBottomInset"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { PAGE_MARGIN, spacing } from "@/theme/metrics"

const BENEFITS = [
  { key: "browse", icon: "compass-outline", tone: "sage" },
  { key: "favorite", icon: "heart-outline", tone: "rose" },
  { key: "arrange", icon: "git-branch-outline", tone: "indigo" },
] as const

/** What a guest sees in place of the community. */
export function CommunityInvitation(): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const paddingBottom = useBottomInset() + spacing.xl
  return (
    <ScrollView contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom }}>
      <EmptyState
        illustration="together"
        title={t("community.guest.title")}
        message={t("community.guest.message")}
        action={{ label: t("common.signIn"), onPress: () => navigation.navigate("SignIn") }}
      >
        <RowCard>
          {BENEFITS.map(({ key, icon, tone }) => (
            <ListRow
              key={key}
              title={t(`community.guest.${key}`)}
              subtitle={t(`community.guest.${key}Hint`)}
              leading={<IconTile icon={icon} tone={tone} isRound />}
            />
          ))}
        </RowCard>
      </EmptyState>
    </ScrollView>
  )
}
