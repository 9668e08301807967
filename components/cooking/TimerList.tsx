import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"

import { Button } from "@/components/Button"
import { RowCard } from "@/components/Card"
import { IconButton } from "@/components/IconButton"
import { Text } from "@/components/Text"
import { addTimerMinute, pauseTimer, resumeTimer, type Timer } from "@/domain/cooking/timers"
import { useDevice } from "@/hooks/useDevice"
import {
  removeTimer,
  setNotificationPermission,
  updateTimer,
  updateTimers,
  useCookingStore,
  useNotificationPermissionStore,
} from "@/stores/cooking"
import { showToast } from "@/stores/toast"

import { Countdown } from "./Countdown"
import { HintButton } from "./HintButton"
import { COOKING_TOUCH_SIZE } from "./metrics"

const MAX_HEIGHT_FRACTION = 0.25

export function TimerList(): ReactElement | null {
  const timers = useCookingStore((state) => state.timers)
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION
  if (timers.length === 0) return null
  return (
    <>
      <ScrollView style={[styles.scrollView, { maxHeight }]}>
        <RowCard>
          {timers.map((timer) => (
            <TimerRow key={timer.id} timer={timer} />
          ))}
        </RowCard>
      </ScrollView>
      <LockedPhoneNotice />
    </>
  )
}

function TimerRow({ timer }: { timer: Timer }): ReactElement {
  const { t } = useTranslation()
  const { id, name } = timer
  const isPaused = timer.status === "paused"

  function cancelTimer(): void {
    removeTimer(id)
    const restoreTimer = (): void => updateTimers((timers) => [...timers, timer])
    showToast({
      message: t("cooking.timer.cancelled"),
      actions: [{ label: t("common.undo"), onPress: restoreTimer }],
    })
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={isPaused ? "play" : "pause"}
        label={t(isPaused ? "cooking.timer.resume" : "cooking.timer.pause", { name })}
        color="accent"
        size={COOKING_TOUCH_SIZE}
        onPress={() => updateTimer(id, isPaused ? resumeTimer : pauseTimer)}
      />
      <View style={styles.texts}>
        <Countdown timer={timer} variant="heading" color={isPaused ? "secondaryText" : "text"} />
        <Text variant="caption" numberOfLines={1}>
          {name}
        </Text>
      </View>
      <Button
        variant="text"
        label={t("cooking.timer.addMinute")}
        accessibilityLabel={t("cooking.timer.addMinuteLabel", { name })}
        style={styles.addMinute}
        onPress={() => updateTimer(id, addTimerMinute)}
      />
      <IconButton
        icon="close-circle-outline"
        label={t("cooking.timer.cancel", { name })}
        color="secondaryText"
        size={COOKING_TOUCH_SIZE}
        onPress={cancelTimer}
      />
    </View>
  )
}

function LockedPhoneNotice(): ReactElement | null {
  const { t } = useTranslation()
  const { notifications, system } = useDevice()
  const { permission } = useNotificationPermissionStore()
  if (permission !== "denied" && permission !== "inexact") return null

  function openSetting(): void {
    if (permission === "denied") void system.openSettings()
    else void notifications.requestExactDelivery().then(setNotificationPermission)
  }

  return (
    <HintButton
      icon="notifications-off-outline"
      iconColor="error"
      text={t(`cooking.timer.${permission}`)}
      onPress={openSetting}
    />
  )
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  row: { flexDirection: "row", alignItems: "center", paddingVertical: 2 },
  texts: { flex: 1 },
  addMinute: { minHeight: COOKING_TOUCH_SIZE, minWidth: COOKING_TOUCH_SIZE, maxWidth: "30%" },
})
