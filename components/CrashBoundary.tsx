import { Component, type ReactElement, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { createStyles } from "@/theme/createStyles"
import { PAGE_MARGIN } from "@/theme/metrics"

import { EmptyState } from "./EmptyState"

/** Replaces its children with a way to restart them when one throws while rendering. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false }

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true }
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children
    return <CrashMessage onRestart={() => this.setState({ hasCrashed: false })} />
  }
}

export function CrashMessage({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.page}>
      <EmptyState
        illustration="spill"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        action={{ label: t("common.crash.restart"), icon: "refresh", onPress: onRestart }}
      />
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  page: {
    flex: 1,
    justifyContent: "center",
    padding: PAGE_MARGIN,
    backgroundColor: colors.background,
  },
}))
