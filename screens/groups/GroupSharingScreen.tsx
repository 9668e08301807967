import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { RowCard } from "@/components/Card"
import { EmptyState } from "@/components/EmptyState"
import { GroupBoundary } from "@/components/groups/GroupBoundary"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import type { StackScreenProps } from "@/navigation/routes"
import { keepDefaultGroup, setDefaultGroupId } from "@/stores/defaultGroup"

const EFFECTS = [
  { key: "meals", icon: "restaurant-outline", tone: "rose" },
  { key: "plan", icon: "calendar-outline", tone: "sage" },
  { key: "shopping", icon: "cart-outline", tone: "indigo" },
] as const

export function GroupSharingScreen({
  navigation,
  route,
}: StackScreenProps<"GroupSharing">): ReactElement {
  const { t } = useTranslation()
  const { groupId } = route.params

  function openGroup(): void {
    keepDefaultGroup()
    navigation.replace("Group", { groupId })
  }

  function shareByDefault(): void {
    setDefaultGroupId(groupId)
    openGroup()
  }

  return (
    <GroupBoundary groupId={groupId}>
      {({ name }) => (
        <Screen
          header={<StackHeader title={name} exit="close" onExit={openGroup} />}
          footer={
            <>
              <Button label={t("groups.sharing.accept")} onPress={shareByDefault} />
              <Button variant="text" label={t("groups.sharing.decline")} onPress={openGroup} />
            </>
          }
        >
          <EmptyState
            illustration="basket"
            title={t("groups.sharing.question", { name })}
            message={t("groups.sharing.message")}
          >
            <RowCard>
              {EFFECTS.map(({ key, icon, tone }) => (
                <ListRow
                  key={key}
                  title={t(`groups.sharing.${key}`)}
                  leading={<IconTile icon={icon} tone={tone} size={40} isRound />}
                />
              ))}
            </RowCard>
          </EmptyState>
        </Screen>
      )}
    </GroupBoundary>
  )
}
