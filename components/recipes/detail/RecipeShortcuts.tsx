import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon, type IconName } from "@/components/Icon"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import type { Recipe } from "@/domain/records/types"
import { useArrange } from "@/hooks/community/useArrange"
import { useArrangementCount } from "@/hooks/queries/useArrangements"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { createStyles } from "@/theme/createStyles"
import { MIN_TOUCH_SIZE, radius, spacing } from "@/theme/metrics"

interface RecipeShortcutsProps {
  recipe: Recipe
  servings: number
  isOwn: boolean
}

export function RecipeShortcuts({ recipe, servings, isOwn }: RecipeShortcutsProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useRootNavigation()
  const arrangeRecipe = useArrange()
  const arrangementCount = useArrangementCount(recipe)
  const recipeId = recipe.id

  return (
    <View style={styles.row}>
      <Shortcut
        icon="calendar-outline"
        label={t("recipes.detail.plan")}
        accessibilityLabel={t("recipes.detail.addToPlan")}
        onPress={() =>
          navigation.navigate("PlanEntryEditor", {
            initialFields: { type: "recipe", recipeId, text: recipe.title, servings },
          })
        }
      />
      {recipe.ingredients.length > 0 && (
        <Shortcut
          icon="cart-outline"
          label={t("recipes.detail.shop")}
          accessibilityLabel={t("recipes.detail.addToShopping")}
          onPress={() => navigation.navigate("AddToShopping", { recipeId, servings })}
        />
      )}
      {isOwn && (
        <Shortcut
          icon="create-outline"
          label={t("common.edit")}
          onPress={() => navigation.navigate("RecipeEditor", { recipeId })}
        />
      )}
      <Shortcut
        icon="git-branch-outline"
        label={t("recipes.detail.arrange")}
        onPress={() => arrangeRecipe(recipe)}
      />
      {isOwn && (arrangementCount > 0 || recipe.visibility !== "private") && (
        <Shortcut
          icon="people-outline"
          label={t("recipes.detail.arrangements", { count: arrangementCount })}
          onPress={() => navigation.navigate("Arrangements", { recipeId })}
        />
      )}
    </View>
  )
}

interface ShortcutProps {
  icon: IconName
  label: string
  accessibilityLabel?: string
  onPress(): void
}

function Shortcut({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
}: ShortcutProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable label={accessibilityLabel} onPress={onPress} style={styles.shortcut}>
      <View style={styles.circle}>
        <Icon name={icon} size={21} />
      </View>
      <Text variant="smallLabel" isCentered>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  shortcut: { alignItems: "center", gap: spacing.xs, minWidth: 54 },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.soft,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}))
