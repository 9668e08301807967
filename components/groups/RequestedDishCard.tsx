import type { TFunction } from "i18next"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/Button"
import { ButtonRow } from "@/components/ButtonRow"
import { Card } from "@/components/Card"
import { Cover } from "@/components/Cover"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { useDishActions } from "@/hooks/groups/useDishActions"
import { useMemberName } from "@/hooks/groups/useMemberName"
import type { DishWithRecipe } from "@/hooks/groups/useRequestedDishes"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useIsNarrow } from "@/hooks/useIsNarrow"
import { useIsOffline } from "@/hooks/useIsOffline"
import { createStyles } from "@/theme/createStyles"
import { spacing } from "@/theme/metrics"

import { AvatarStack } from "./AvatarStack"

interface RequestedDishCardProps {
  groupId: string
  dish: DishWithRecipe
}

function describeOverlap(names: string[], isOwn: boolean, t: TFunction): string {
  const [first, second] = names
  const count = names.length
  const listKey = count === 2 ? "twoNames" : "manyNames"
  const list = t(`groups.requests.${listKey}`, { first, second, otherCount: count - 1 })
  const values = { names: count === 1 ? first : list, count }
  return isOwn ? t("groups.requests.alsoWant", values) : t("groups.requests.othersWant", values)
}

export function RequestedDishCard({ groupId, dish }: RequestedDishCardProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const isNarrow = useIsNarrow()
  const { formatTimeAgo } = useDateFormat()
  const isOffline = useIsOffline()
  const actions = useDishActions(groupId, dish)
  const names = dish.otherUserIds.map(useMemberName())
  const isOwn = dish.ownRequestId !== null
  const isCompact = !dish.isOverlap && !isNarrow
  const caption = dish.isOverlap
    ? describeOverlap(names, isOwn, t)
    : `${names[0] ?? t("groups.members.you")} · ${formatTimeAgo(dish.lastRequestedAt)}`
  const toggleLabel = t(isOwn ? "groups.requests.withdraw" : "groups.requests.meToo")

  const toggleButton = (
    <Button
      variant={dish.isOverlap ? "outline" : "secondary"}
      size="small"
      icon={isOwn ? undefined : "hand-left-outline"}
      label={toggleLabel}
      accessibilityLabel={`${toggleLabel}, ${dish.dishName}`}
      isDisabled={isOffline}
      isLoading={actions.isToggling}
      onPress={actions.toggleRequest}
    />
  )

  return (
    <Card style={[styles.card, dish.isOverlap && styles.overlap]}>
      <View style={styles.row}>
        <Touchable
          label={`${dish.dishName}, ${caption}`}
          onPress={actions.openOptions}
          style={[styles.row, styles.fill]}
        >
          <Cover title={dish.dishName} photoUrl={dish.recipe?.photoUrls[0]} size={56} />
          <View style={styles.fill}>
            <Text variant="section" numberOfLines={3}>
              {dish.dishName}
            </Text>
            <View style={styles.captionRow}>
              {dish.isOverlap && <AvatarStack names={names} size={20} />}
              <Text
                variant="caption"
                color={dish.isOverlap ? "text" : "secondaryText"}
                style={styles.fill}
              >
                {caption}
              </Text>
            </View>
          </View>
        </Touchable>
        {isCompact && toggleButton}
      </View>
      {!isCompact && (
        <ButtonRow>
          <Button
            size="small"
            icon="calendar-outline"
            label={t("groups.requests.addToPlan")}
            accessibilityLabel={`${t("groups.requests.addToPlan")}, ${dish.dishName}`}
            onPress={actions.addToPlan}
          />
          {toggleButton}
        </ButtonRow>
      )}
    </Card>
  )
}

const useStyles = createStyles(({ colors, tones }) => ({
  card: { padding: spacing.md, gap: spacing.md },
  overlap: { backgroundColor: tones.rose.fill, borderColor: colors.decoration },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  captionRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  fill: { flex: 1 },
}))
