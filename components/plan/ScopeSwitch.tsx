import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Chip } from "@/components/Chip"
import { useMoveToGroup } from "@/hooks/plan/useMoveToGroup"
import { usePlanScope } from "@/hooks/plan/usePlanScope"
import { useGroups } from "@/hooks/queries/useGroups"
import { useMenu } from "@/hooks/useMenu"

/** Switches between the user's own plan and list and each group's. Hidden without a group. */
export function ScopeSwitch(): ReactElement | null {
  const { t } = useTranslation()
  const openMenu = useMenu()
  const groups = useGroups()
  const { group, selectGroup } = usePlanScope()
  const { canMove, confirmMove } = useMoveToGroup()
  if (groups.length === 0) return null
  const name = group?.name ?? t("plan.scope.own")

  function openScopeMenu(): void {
    const moveTargets = group ? [group] : groups
    openMenu({
      title: t("plan.scope.title"),
      items: [
        { label: t("plan.scope.own"), onSelect: () => selectGroup(null) },
        ...groups.map((option) => ({ label: option.name, onSelect: () => selectGroup(option.id) })),
        ...moveTargets.map(
          (target) =>
            canMove && {
              label: t("plan.scope.move", { group: target.name }),
              onSelect: () => confirmMove(target),
            },
        ),
      ],
    })
  }

  return (
    <View style={styles.container}>
      <Chip
        label={name}
        accessibilityLabel={t("plan.scope.label", { name })}
        icon={group ? "people-outline" : "person-outline"}
        trailingIcon="chevron-down"
        onPress={openScopeMenu}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", flexShrink: 1, maxWidth: 190 },
})
