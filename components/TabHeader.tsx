import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { PAGE_MARGIN, spacing } from "@/theme/metrics"

import { OfflineBadge } from "./sync/OfflineBadge"
import { Text } from "./Text"

interface TabHeaderProps {
  title: string
  /** A line above the title. */
  caption?: string
  actions?: ReactNode
  /** Shown under the title, such as a segmented control. */
  children?: ReactNode
}

/** The large title of a tab. It includes the Offline badge. */
export function TabHeader({ title, caption, actions, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={[styles.titleRow, !!caption && styles.singleRow]}>
        <View style={styles.titles}>
          {!!caption && (
            <View style={styles.captionRow}>
              <Text variant="caption">{caption}</Text>
              <OfflineBadge />
            </View>
          )}
          <Text variant="title" role="heading" style={!!caption && styles.captionedTitle}>
            {title}
          </Text>
        </View>
        <View style={[styles.actions, !!caption && styles.fixedActions]}>
          {!caption && <OfflineBadge />}
          {actions}
        </View>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: PAGE_MARGIN, paddingVertical: spacing.sm },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    minHeight: 44,
  },
  captionRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    minHeight: 24,
  },
  singleRow: { flexWrap: "nowrap" },
  captionedTitle: { fontSize: 29, lineHeight: 36 },
  fixedActions: { flexShrink: 0 },
  titles: { flexShrink: 1 },
  actions: {
    flexDirection: "row",
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
  },
})
