import { useIsFocused } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import { type ReactElement, type ReactNode, useState } from "react"
import { type ScrollViewProps, View } from "react-native"
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useBottomInset } from "@/hooks/useBottomInset"
import { createStyles } from "@/theme/createStyles"
import { PAGE_MARGIN, spacing } from "@/theme/metrics"
import { useTheme } from "@/theme/ThemeProvider"

import { ADD_BUTTON_CLEARANCE, AddButton, type AddButtonProps } from "./AddButton"
import { ToastView } from "./ToastView"

interface ScreenProps {
  /** Stays above the content: a `TabHeader` or a `StackHeader`. */
  header?: ReactNode
  /** Stays below the content and above the keyboard: the primary buttons. */
  footer?: ReactNode
  addButton?: AddButtonProps
  /** "scroll" pads and spaces the children. "fixed" leaves that to a child, such as a list. */
  layout?: "scroll" | "fixed"
  /** Lets the content start under the status bar. */
  isEdgeToEdge?: boolean
  refreshControl?: ScrollViewProps["refreshControl"]
  children: ReactNode
}

/** The frame of every screen: safe areas, keyboard avoidance, status bar and toasts. */
export function Screen({
  header,
  footer,
  addButton,
  layout = "scroll",
  isEdgeToEdge = false,
  refreshControl,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles()
  const { scheme } = useTheme()
  const isFocused = useIsFocused()
  const topInset = useSafeAreaInsets().top
  const bottomInset = useBottomInset()
  const [footerHeight, setFooterHeight] = useState(0)
  const contentInset = footer ? 0 : bottomInset

  const bottomBar = footer && (
    <View
      style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  )

  return (
    <View style={[styles.screen, !isEdgeToEdge && { paddingTop: topInset }]}>
      {isFocused && <StatusBar style={scheme === "dark" ? "light" : "dark"} />}
      {header}
      {layout === "scroll" ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight - bottomInset : 0) + spacing.xl}
            extraKeyboardSpace={-bottomInset}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.fill}
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: contentInset + (addButton ? ADD_BUTTON_CLEARANCE : spacing.xl) },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{bottomBar}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.fill}
        >
          <View style={styles.fill}>{children}</View>
          {bottomBar}
        </KeyboardAvoidingView>
      )}
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        pointerEvents="box-none"
        style={[styles.overlay, { bottom: (footer ? footerHeight : bottomInset) + spacing.md }]}
      >
        {addButton && <AddButton {...addButton} />}
        {isFocused && <ToastView />}
      </KeyboardStickyView>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.soft,
    backgroundColor: colors.background,
  },
  overlay: { position: "absolute", left: PAGE_MARGIN, right: PAGE_MARGIN, gap: spacing.md },
}))
