import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/IconButton"
import { Text } from "@/components/Text"
import { LIMITS } from "@/domain/limits"
import { useDevice } from "@/hooks/useDevice"
import { createStyles } from "@/theme/createStyles"
import { radius } from "@/theme/metrics"

interface ServingsStepperProps {
  servings: number
  onChange(servings: number): void
}

export function ServingsStepper({ servings, onChange }: ServingsStepperProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { haptics, system } = useDevice()

  function changeServings(count: number): void {
    haptics.play("selection")
    system.announce(t("recipes.servings.count", { count }))
    onChange(count)
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t("recipes.servings.decrease")}
        isDisabled={servings <= 1}
        onPress={() => changeServings(servings - 1)}
      />
      <Text variant="label" isCentered style={styles.count}>
        {t("recipes.servings.count", { count: servings })}
      </Text>
      <IconButton
        icon="add"
        label={t("recipes.servings.increase")}
        isDisabled={servings >= LIMITS.servings}
        onPress={() => changeServings(servings + 1)}
      />
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    borderRadius: radius.pill,
    backgroundColor: colors.soft,
  },
  // A fixed minimum keeps the buttons under the finger while the count changes.
  count: { minWidth: 80 },
}))
