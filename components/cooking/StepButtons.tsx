import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import type { RecipeProgress } from "@/hooks/cooking/useRecipeProgress"
import { spacing } from "@/theme/metrics"

interface StepButtonsProps {
  progress: RecipeProgress
  onMove(offset: number): void
}

export function StepButtons({ progress, onMove }: StepButtonsProps): ReactElement {
  const { t } = useTranslation()
  const { stepIndex, isLastStep, isFinished } = progress
  return (
    <View style={styles.row}>
      <Button
        size="large"
        variant="secondary"
        label={t("cooking.back")}
        isDisabled={stepIndex === 0}
        style={styles.back}
        onPress={() => onMove(-1)}
      />
      {!isFinished && (
        <Button
          size="large"
          label={t(isLastStep ? "cooking.finish" : "cooking.next")}
          trailingIcon={isLastStep ? "checkmark" : "arrow-forward"}
          style={styles.next}
          onPress={() => onMove(1)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  back: { flexGrow: 1, flexBasis: "auto" },
  next: { flexGrow: 2.5, flexShrink: 1 },
})
