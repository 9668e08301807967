import type { ReactElement } from "react"
import { View } from "react-native"

import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import type { CookingSession } from "@/domain/cooking/session"
import { selectRecipe } from "@/stores/cooking"
import { createStyles } from "@/theme/createStyles"
import { radius, spacing } from "@/theme/metrics"

import { COOKING_TOUCH_SIZE } from "./metrics"

export function RecipeTabs({ session }: { session: CookingSession }): ReactElement {
  const styles = useStyles()
  return (
    <View role={session.recipes.length > 0 ? "tablist" : undefined} style={styles.tabs}>
      {session.recipes.map(({ recipeId, title }, index) => {
        const isSelected = index === session.activeIndex
        return (
          <Touchable
            key={recipeId}
            role="tab"
            label={title}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => selectRecipe(index)}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant="label"
                color={isSelected ? "background" : "text"}
                isCentered
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  tabs: { flex: 1, flexDirection: "row", gap: 6 },
  tab: {
    flexShrink: 1,
    minWidth: COOKING_TOUCH_SIZE,
    minHeight: COOKING_TOUCH_SIZE,
    justifyContent: "center",
  },
  pill: {
    minHeight: 38,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.soft,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.text, borderColor: colors.text },
}))
