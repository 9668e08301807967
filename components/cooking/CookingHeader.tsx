import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { IconButton } from "@/components/IconButton"
import { RecipePicker } from "@/components/recipes/RecipePicker"
import type { CookingSession } from "@/domain/cooking/session"
import { useCookingMenus } from "@/hooks/cooking/useCookingMenus"
import { useRootNavigation } from "@/hooks/useRootNavigation"

import { COOKING_TOUCH_SIZE } from "./metrics"
import { RecipeTabs } from "./RecipeTabs"
import { TimerSheet } from "./TimerSheet"

interface CookingHeaderProps {
  session: CookingSession
  onAddRecipe(recipeId: string, servings?: number): void
}

export function CookingHeader({ session, onAddRecipe }: CookingHeaderProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const [sheet, setSheet] = useState<"recipes" | "timer" | null>(null)
  const { openAddMenu, openMoreMenu } = useCookingMenus({
    session,
    onAddRecipe,
    onOpenSheet: setSheet,
  })

  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        label={t("cooking.leave")}
        size={COOKING_TOUCH_SIZE}
        onPress={() => navigation.goBack()}
      />
      <RecipeTabs session={session} />
      {session.recipes.length < 2 && (
        <IconButton
          icon="add"
          label={t("cooking.menu.addRecipe")}
          size={COOKING_TOUCH_SIZE}
          onPress={openAddMenu}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t("common.more")}
        size={COOKING_TOUCH_SIZE}
        onPress={openMoreMenu}
      />
      {sheet === "timer" && (
        <TimerSheet
          recipeTitle={session.recipes[session.activeIndex]?.title}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === "recipes" && (
        <RecipePicker
          onSelect={(recipe) => onAddRecipe(recipe.id)}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ header: { flexDirection: "row", alignItems: "center" } })
