import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Badge } from "@/components/Badge"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import type { PlanEntryModel } from "@/hooks/plan/usePlanEntry"
import { MIN_TOUCH_SIZE, spacing } from "@/theme/metrics"

/** Logs the entry as a meal. Afterwards it opens that meal, so a second tap cannot log it twice. */
export function LogButton({ model }: { model: PlanEntryModel }): ReactElement {
  const { t } = useTranslation()
  const { title, isLogged } = model
  return (
    <Touchable
      label={t(isLogged ? "plan.entry.viewMeal" : "plan.entry.log", { title })}
      style={styles.button}
      onPress={model.logOrOpenMeal}
    >
      {isLogged ? (
        <Badge tone="sage" icon="checkmark" label={t("plan.entry.eaten")} />
      ) : (
        <Text variant="label" color="accent" maxFontSizeMultiplier={1.5}>
          {t("plan.entry.ateIt")}
        </Text>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
  },
})
