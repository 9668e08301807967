import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { findNextTimer } from "@/domain/cooking/timers"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useCookingStore } from "@/stores/cooking"
import { createStyles } from "@/theme/createStyles"
import { PAGE_MARGIN, radius, spacing } from "@/theme/metrics"

import { Countdown } from "./Countdown"

/** Sits above the tabs while a session or a timer exists, and leads back to cooking mode. */
export function CookingBar(): ReactElement | null {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useRootNavigation()
  const { session, timers } = useCookingStore()
  if (session.recipes.length === 0 && timers.length === 0) return null
  const titles =
    session.recipes.map(({ title }) => title).join(" · ") || t("cooking.bar.timersOnly")
  const timer = findNextTimer(timers) ?? timers[0]

  return (
    <Touchable
      label={t("cooking.bar.resume", { titles })}
      style={styles.bar}
      onPress={() => navigation.navigate("Cooking")}
    >
      <Icon name="flame" color="accentOnText" />
      <View style={styles.texts}>
        <Text variant="overline" color="accentOnText" maxFontSizeMultiplier={1.3}>
          {t("cooking.bar.title")}
        </Text>
        <Text variant="label" color="background" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {titles}
        </Text>
      </View>
      {timer && <Countdown timer={timer} variant="section" color="background" />}
      <Icon name="chevron-up" color="background" />
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 54,
    marginHorizontal: PAGE_MARGIN,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  texts: { flex: 1 },
}))
