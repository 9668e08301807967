import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet } from "react-native"

import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import type { SessionRecipe } from "@/domain/cooking/session"
import { PAGE_MARGIN } from "@/theme/metrics"

interface ReplaceQuestionProps {
  newTitle: string
  openRecipes: SessionRecipe[]
  onReplace(recipeId: string): void
  onCancel(): void
}

export function ReplaceQuestion({
  newTitle,
  openRecipes,
  onReplace,
  onCancel,
}: ReplaceQuestionProps): ReactElement {
  const { t } = useTranslation()
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration="pot"
        title={t("cooking.add.replaceTitle")}
        message={t("cooking.add.replaceMessage", { title: newTitle })}
      >
        {openRecipes.map(({ recipeId, title }) => (
          <Button
            key={recipeId}
            size="large"
            variant="secondary"
            label={t("cooking.add.replace", { title })}
            onPress={() => onReplace(recipeId)}
          />
        ))}
        <Button size="large" variant="text" label={t("common.cancel")} onPress={onCancel} />
      </EmptyState>
    </ScrollView>
  )
}

const styles = StyleSheet.create({ content: { padding: PAGE_MARGIN } })
