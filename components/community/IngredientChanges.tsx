import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { RowCard } from "@/components/Card"
import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import type { IngredientChange, IngredientComparison } from "@/domain/community/compareIngredients"
import { formatAmount, formatIngredientLine } from "@/domain/ingredients/formatAmount"
import { spacing } from "@/theme/metrics"

const ICONS = {
  added: { name: "add-circle", color: "success" },
  removed: { name: "remove-circle", color: "error" },
  changed: { name: "swap-horizontal", color: "checked" },
} as const

export function IngredientChanges({ changes, unchangedCount }: IngredientComparison): ReactElement {
  const { t } = useTranslation()
  const summary =
    changes.length === 0
      ? t("community.comparison.sameIngredients")
      : unchangedCount > 0 && t("community.comparison.moreUnchanged", { count: unchangedCount })
  return (
    <RowCard>
      {changes.map((change, index) => (
        <IngredientChangeRow key={index} change={change} />
      ))}
      {summary && (
        <View style={styles.row}>
          <Text variant="caption">{summary}</Text>
        </View>
      )}
    </RowCard>
  )
}

function IngredientChangeRow({ change }: { change: IngredientChange }): ReactElement {
  const { t } = useTranslation()
  const { kind, ingredient } = change
  const previous = change.kind === "changed" ? change.previous : ingredient
  const amount = formatAmount(ingredient)
  const previousAmount = formatAmount(previous)
  const noAmount = t("community.comparison.noAmount")
  const label = t(`community.comparison.${kind}`, {
    text: formatIngredientLine(ingredient),
    previous: formatIngredientLine(previous),
  })
  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <Icon {...ICONS[kind]} size={21} />
      <View style={styles.texts}>
        <Text
          color={kind === "removed" ? "secondaryText" : "text"}
          style={kind === "removed" && styles.struck}
        >
          {ingredient.name}
        </Text>
        {previous.note !== ingredient.note && previous.note !== "" && (
          <Text variant="caption" style={styles.struck}>
            {previous.note}
          </Text>
        )}
        {ingredient.note !== "" && <Text variant="caption">{ingredient.note}</Text>}
      </View>
      {previousAmount === amount ? (
        <Text variant="number" style={styles.amount}>
          {amount}
        </Text>
      ) : (
        <Text variant="number" style={styles.amount}>
          <Text variant="number" color="secondaryText">{`${previousAmount || noAmount} → `}</Text>
          {amount || noAmount}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  struck: { textDecorationLine: "line-through" },
  amount: { maxWidth: "50%", textAlign: "right" },
})
