import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Button } from "@/components/Button"
import { ButtonRow } from "@/components/ButtonRow"
import { Card } from "@/components/Card"
import { IconTile } from "@/components/IconTile"
import { Text } from "@/components/Text"
import { addTimerMinute, findNextTimer, isTimerFinished, type Timer } from "@/domain/cooking/timers"
import { useRinging } from "@/hooks/cooking/useRinging"
import { useTimerNotifications } from "@/hooks/cooking/useTimerNotifications"
import { useAnnouncement } from "@/hooks/useAnnouncement"
import { useClockValue } from "@/hooks/useClockValue"
import { removeTimer, updateTimer, useCookingStore } from "@/stores/cooking"
import { darkColors } from "@/theme/colors"
import { PAGE_MARGIN, spacing } from "@/theme/metrics"
import { ThemeProvider } from "@/theme/ThemeProvider"

import { COOKING_TOUCH_SIZE } from "./metrics"

/** Mounted once, above every screen. Finished timers are shown one at a time, oldest first. */
export function TimerAlarm(): ReactElement | null {
  const timers = useCookingStore((state) => state.timers)
  useTimerNotifications(timers)
  const nextTimer = findNextTimer(timers)
  if (!nextTimer) return null
  return (
    <ThemeProvider scheme="dark">
      <AlarmCard timer={nextTimer} timers={timers} />
    </ThemeProvider>
  )
}

function AlarmCard({ timer, timers }: { timer: Timer; timers: Timer[] }): ReactElement | null {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { id, name } = timer
  const isFinished = useClockValue((now) => isTimerFinished(timer, now))
  useRinging(timers)
  useAnnouncement(isFinished ? t("cooking.timer.finishedNamed", { name }) : undefined)
  if (!isFinished) return null

  return (
    <View role="alert" style={[styles.overlay, { top: insets.top + spacing.sm }]}>
      <Card isPadded style={styles.card}>
        <View style={styles.titleRow}>
          <IconTile icon="alarm" size={COOKING_TOUCH_SIZE} isRound />
          <View style={styles.texts}>
            <Text variant="heading">{t("cooking.timer.finished")}</Text>
            <Text color="secondaryText" numberOfLines={2}>
              {name}
            </Text>
          </View>
        </View>
        <ButtonRow>
          <Button
            size="large"
            variant="secondary"
            label={t("cooking.timer.addMinute")}
            accessibilityLabel={t("cooking.timer.addMinuteLabel", { name })}
            onPress={() => updateTimer(id, addTimerMinute)}
          />
          <Button
            size="large"
            label={t("cooking.timer.stop")}
            accessibilityLabel={t("cooking.timer.stopLabel", { name })}
            onPress={() => removeTimer(id)}
          />
        </ButtonRow>
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", left: PAGE_MARGIN, right: PAGE_MARGIN },
  card: { borderColor: darkColors.accent, borderWidth: 2 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
})
