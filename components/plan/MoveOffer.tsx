import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Notice } from "@/components/Notice"
import { useMoveToGroup } from "@/hooks/plan/useMoveToGroup"
import { usePlanScope } from "@/hooks/plan/usePlanScope"
import { usePlanPreferences } from "@/stores/plan"
import { spacing } from "@/theme/metrics"

/** Explains, once per group, where the user's own entries and items are. */
export function MoveOffer(): ReactElement | null {
  const { t } = useTranslation()
  const { group } = usePlanScope()
  const { canMove, confirmMove } = useMoveToGroup()
  const declinedIds = usePlanPreferences((state) => state.declinedMoveGroupIds)
  if (!group || !canMove || declinedIds.includes(group.id)) return null

  const declineMove = (): void =>
    usePlanPreferences.setState({ declinedMoveGroupIds: [...declinedIds, group.id] })
  return (
    <View style={styles.container}>
      <Notice
        tone="indigo"
        icon="people-outline"
        message={t("plan.scope.leftBehind", { group: group.name })}
        actions={[
          { label: t("plan.scope.move", { group: group.name }), onPress: () => confirmMove(group) },
          { label: t("plan.scope.keepSeparate"), onPress: declineMove },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({ container: { marginTop: spacing.sm } })
