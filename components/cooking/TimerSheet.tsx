import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { Sheet } from "@/components/Sheet"
import { useStartTimer } from "@/hooks/cooking/useStartTimer"
import { spacing } from "@/theme/metrics"

const MINUTE_OPTIONS = [1, 2, 3, 5, 8, 10, 12, 15, 20, 30, 45, 60]

export function TimerSheet({
  recipeTitle,
  onClose,
}: {
  recipeTitle?: string
  onClose(): void
}): ReactElement {
  const { t } = useTranslation()
  const startTimer = useStartTimer()
  return (
    <Sheet title={t("cooking.menu.addTimer")} onClose={onClose}>
      <View style={styles.grid}>
        {MINUTE_OPTIONS.map((count) => (
          <Button
            key={count}
            size="large"
            variant="secondary"
            label={t("cooking.timer.minutes", { count })}
            style={styles.option}
            onPress={() => {
              startTimer(count * 60, [recipeTitle, t("cooking.timer.minutes", { count })])
              onClose()
            }}
          />
        ))}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: { flexBasis: "30%", flexGrow: 1 },
})
