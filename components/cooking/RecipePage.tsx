import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { EmptyState, ErrorState } from "@/components/EmptyState"
import { IconButton } from "@/components/IconButton"
import { ServingsStepper } from "@/components/recipes/ServingsStepper"
import { Sheet } from "@/components/Sheet"
import { SkeletonRows } from "@/components/Skeleton"
import { Text } from "@/components/Text"
import type { Duration } from "@/domain/cooking/durations"
import { findMentionedIngredients } from "@/domain/cooking/mentionedIngredients"
import { type SessionRecipe, updateRecipe } from "@/domain/cooking/session"
import { findTimerAction } from "@/domain/cooking/timers"
import type { Ingredient } from "@/domain/records/types"
import { useCloseRecipe } from "@/hooks/cooking/useCloseRecipe"
import { type RecipeProgress, useRecipeProgress } from "@/hooks/cooking/useRecipeProgress"
import { useStartTimer } from "@/hooks/cooking/useStartTimer"
import type { StepReader } from "@/hooks/cooking/useStepReader"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import { updateSession } from "@/stores/cooking"
import { PAGE_MARGIN, spacing } from "@/theme/metrics"

import { FinishOptions } from "./FinishOptions"
import { IngredientAmounts } from "./IngredientAmounts"
import { COOKING_TOUCH_SIZE } from "./metrics"
import { StepProgress } from "./StepProgress"
import { StepText } from "./StepText"

interface RecipePageProps {
  sessionRecipe: SessionRecipe
  reader: StepReader
}

export function RecipePage(props: RecipePageProps): ReactElement {
  const progress = useRecipeProgress(props.sessionRecipe)
  return (
    <View style={styles.page}>
      <StepProgress stepIndex={progress.stepIndex} stepCount={progress.stepCount} />
      {/* The key starts each step at the top. */}
      <ScrollView key={progress.stepIndex} contentContainerStyle={styles.content}>
        <PageContent {...props} progress={progress} />
      </ScrollView>
    </View>
  )
}

type ContentProps = RecipePageProps & { progress: RecipeProgress }

function PageContent(props: ContentProps): ReactElement {
  const { t } = useTranslation()
  const closeRecipe = useCloseRecipe()
  const { sessionRecipe, progress } = props
  const { source } = progress
  if (source.status === "loading") return <SkeletonRows rowCount={3} />
  if (source.status === "error") {
    return <ErrorState message={getErrorMessage(source.error, t)} onRetry={source.retry} />
  }
  if (source.status === "removed") {
    const action = {
      label: t("cooking.menu.closeRecipe", { title: sessionRecipe.title }),
      onPress: () => closeRecipe(sessionRecipe.recipeId),
    }
    return (
      <EmptyState
        illustration="spill"
        title={t("cooking.removedTitle")}
        message={t("cooking.removedMessage")}
        action={action}
      />
    )
  }
  if (progress.isFinished) return <FinishOptions sessionRecipe={sessionRecipe} />
  if (progress.stepCount > 0) return <Step {...props} />
  if (progress.ingredients.length === 0) {
    return (
      <EmptyState
        illustration="pot"
        title={t("cooking.emptyRecipeTitle")}
        message={t("cooking.emptyRecipeMessage")}
      />
    )
  }
  return (
    <View style={styles.ingredientPage}>
      <Text color="secondaryText">{t("cooking.noSteps")}</Text>
      <AllIngredients sessionRecipe={sessionRecipe} ingredients={progress.ingredients} />
    </View>
  )
}

function Step({ sessionRecipe, reader, progress }: ContentProps): ReactElement {
  const { t } = useTranslation()
  const startTimer = useStartTimer()
  const [isListOpen, setIsListOpen] = useState(false)
  const { stepText, stepCount, ingredients } = progress
  const number = progress.stepIndex + 1

  function startStepTimer(duration: Duration): void {
    const action = findTimerAction(stepText, duration) ?? t("cooking.timer.stepName", { number })
    startTimer(duration.seconds, [sessionRecipe.title, action])
  }

  return (
    <>
      <View style={styles.toolbar}>
        <Text variant="overline" color="accent" role="heading" style={styles.position}>
          {t("cooking.step", { number, total: stepCount })}
        </Text>
        <IconButton
          icon={reader.isSpeaking ? "stop-circle-outline" : "volume-medium-outline"}
          label={t(reader.isSpeaking ? "cooking.stopReading" : "cooking.readAloud")}
          color="accent"
          size={COOKING_TOUCH_SIZE}
          onPress={reader.isSpeaking ? reader.stop : reader.start}
        />
        {ingredients.length > 0 && (
          <Button
            variant="text"
            icon="list"
            label={t("cooking.ingredients")}
            style={styles.listButton}
            onPress={() => setIsListOpen(true)}
          />
        )}
      </View>
      <View style={styles.step}>
        <StepText step={stepText} onPressDuration={startStepTimer} />
        <IngredientAmounts ingredients={findMentionedIngredients(stepText, ingredients)} />
      </View>
      {isListOpen && (
        <Sheet title={t("cooking.ingredients")} onClose={() => setIsListOpen(false)}>
          <AllIngredients sessionRecipe={sessionRecipe} ingredients={ingredients} />
        </Sheet>
      )}
    </>
  )
}

function AllIngredients(props: {
  sessionRecipe: SessionRecipe
  ingredients: Ingredient[]
}): ReactElement {
  const { recipeId, servings } = props.sessionRecipe
  return (
    <>
      <ServingsStepper
        servings={servings}
        onChange={(count) =>
          updateSession((session) => updateRecipe(session, recipeId, { servings: count }))
        }
      />
      <IngredientAmounts ingredients={props.ingredients} />
    </>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { paddingHorizontal: PAGE_MARGIN, paddingBottom: spacing.lg },
  toolbar: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  position: { flexGrow: 1, fontSize: 14, lineHeight: 20 },
  listButton: { minHeight: COOKING_TOUCH_SIZE },
  step: { gap: spacing.xl },
  ingredientPage: { gap: spacing.md },
})
