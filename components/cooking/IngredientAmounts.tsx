import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { RowCard } from "@/components/Card"
import { Text } from "@/components/Text"
import { formatAmount } from "@/domain/ingredients/formatAmount"
import type { Ingredient } from "@/domain/records/types"
import { spacing } from "@/theme/metrics"

/** Ingredients in type that can be read from across the counter. */
export function IngredientAmounts({
  ingredients,
}: {
  ingredients: Ingredient[]
}): ReactElement | null {
  if (ingredients.length === 0) return null
  return (
    <RowCard>
      {ingredients.map((ingredient, index) => {
        const details = [ingredient.section, ingredient.note].filter(Boolean).join(" · ")
        return (
          <View key={index} accessible style={styles.row}>
            <View style={styles.texts}>
              <Text style={styles.name}>{ingredient.name}</Text>
              {details !== "" && <Text variant="caption">{details}</Text>}
            </View>
            <Text variant="section" color="accent" style={styles.amount}>
              {formatAmount(ingredient)}
            </Text>
          </View>
        )
      })}
    </RowCard>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  name: { fontSize: 19, lineHeight: 28 },
  amount: { maxWidth: "45%", textAlign: "right" },
})
