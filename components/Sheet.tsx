import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import Animated, { FadeInDown } from "react-native-reanimated"
import { initialWindowMetrics, useSafeAreaInsets } from "react-native-safe-area-context"

import { createStyles } from "@/theme/createStyles"
import { MOTION_DURATION_MS, PAGE_MARGIN, radius, spacing } from "@/theme/metrics"

import { IconButton } from "./IconButton"
import { Text } from "./Text"

interface SheetProps {
  title: string
  /** "scroll" fits the content. "fixed" fills the screen's height, for a virtualized list. */
  layout?: "scroll" | "fixed"
  footer?: ReactNode
  children?: ReactNode
  onClose(): void
}

/**
 * A bottom sheet that is open while it is mounted. iOS cannot present a picker or the share sheet
 * while this one is closing, so offer those through `useMenu`.
 */
export function Sheet({
  title,
  layout = "scroll",
  footer,
  children,
  onClose,
}: SheetProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  // The sync banner sets `insets.top` to 0, but a modal covers the banner too.
  const topInset = initialWindowMetrics?.insets.top ?? insets.top

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android, gestures in a modal need a root view above its scroll view. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.backdrop, { paddingTop: topInset + spacing.md }]}
        >
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          <Animated.View
            entering={FadeInDown.duration(MOTION_DURATION_MS)}
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              layout === "fixed" && styles.fill,
              { paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            <View style={styles.titleRow}>
              <Text variant="section" role="heading" style={styles.fill}>
                {title}
              </Text>
              <IconButton icon="close" label={t("common.close")} onPress={onClose} />
            </View>
            {layout === "scroll" ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.scrollView}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.fill]}>{children}</View>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  )
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: PAGE_MARGIN,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: PAGE_MARGIN, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.md },
}))
