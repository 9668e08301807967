import { useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { PAGE_MARGIN, spacing } from "@/theme/metrics"

import { IconButton } from "./IconButton"
import { Text } from "./Text"

interface StackHeaderProps {
  title: string
  /** "close" suits a form or task, "back" everything else. */
  exit?: "back" | "close"
  actions?: ReactNode
  /** Shown under the title, such as a search field. */
  children?: ReactNode
  /** Replaces going back. */
  onExit?(): void
}

export function StackHeader({
  title,
  exit = "back",
  actions,
  children,
  onExit,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View>
      <View style={styles.titleRow}>
        <IconButton
          icon={exit === "back" ? "arrow-back" : "close"}
          label={t(`common.${exit}`)}
          onPress={onExit ?? (() => navigation.goBack())}
        />
        <Text
          variant="section"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children && <View style={styles.controls}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 56,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
  controls: { gap: spacing.md, paddingHorizontal: PAGE_MARGIN, paddingBottom: spacing.sm },
})
