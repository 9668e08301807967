import type { ReactElement } from "react"
import { View } from "react-native"
import Animated, { FadeInDown } from "react-native-reanimated"

import { dismissToast, useToastStore } from "@/stores/toast"
import { createStyles } from "@/theme/createStyles"
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, radius, spacing } from "@/theme/metrics"

import { Text } from "./Text"
import { Touchable } from "./Touchable"

export function ToastView(): ReactElement | null {
  const styles = useStyles()
  const toast = useToastStore((state) => state.toast)
  if (!toast) return null

  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      style={styles.toast}
    >
      <Text variant="label" color="background" style={styles.message}>
        {toast.message}
      </Text>
      {toast.actions && (
        <View style={styles.actions}>
          {toast.actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              label={label}
              style={styles.action}
              onPress={() => {
                dismissToast()
                onPress()
              }}
            >
              <Text variant="label" style={styles.actionLabel}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </Animated.View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: spacing.md },
  actions: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: spacing.lg },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  actionLabel: { color: colors.accentOnText },
}))
