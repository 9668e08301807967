import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { useAnnouncement } from "@/hooks/useAnnouncement"
import { useDevice } from "@/hooks/useDevice"
import type { Tone } from "@/theme/colors"
import { MIN_TOUCH_SIZE, radius, spacing } from "@/theme/metrics"
import { useTheme } from "@/theme/ThemeProvider"

import { Icon, type IconName } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface NoticeProps {
  title?: string
  message: string
  /** Screen readers announce a notice of tone "error". */
  tone?: Tone
  icon?: IconName
  actions?: { label: string; onPress(): void }[]
}

/** An inline message: an error, a warning or a piece of information. */
export function Notice({
  title,
  message,
  tone = "neutral",
  icon = tone === "error" ? "alert-circle" : "information-circle-outline",
  actions = [],
}: NoticeProps): ReactElement {
  const { fill, text } = useTheme().tones[tone]
  useAnnouncement(tone === "error" ? message : undefined)

  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: fill }]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.content}>
        {!!title && (
          <Text variant="label" style={{ color: text }}>
            {title}
          </Text>
        )}
        <Text variant="caption" style={[styles.message, { color: text }]}>
          {message}
        </Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} label={label} onPress={onPress} style={styles.action}>
                <Text variant="label" style={[styles.actionLabel, { color: text }]}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  )
}

/** Explains a denied permission, with a shortcut to the system settings. */
export function PermissionNotice(
  props: Pick<NoticeProps, "title" | "message" | "icon">,
): ReactElement {
  const { t } = useTranslation()
  const { system } = useDevice()
  const action = { label: t("common.openSettings"), onPress: () => void system.openSettings() }
  return <Notice tone="gold" icon="lock-closed-outline" actions={[action]} {...props} />
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  content: { flex: 1, gap: 2 },
  message: { fontSize: 14, lineHeight: 20 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xl,
    marginBottom: -spacing.sm,
  },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
})
