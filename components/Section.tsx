import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { spacing } from "@/theme/metrics"

import { Text } from "./Text"

interface SectionProps {
  title: string
  /** "minor" is the small grey heading of a group of rows. */
  level?: "major" | "minor"
  /** A small text button, a stepper or a caption, at the trailing edge of the heading. */
  action?: ReactNode
  children?: ReactNode
}

/** A heading and its content. Without children it is a heading row for a virtualized list. */
export function Section({ title, level = "major", action, children }: SectionProps): ReactElement {
  const isMajor = level === "major"
  return (
    <View style={styles.section}>
      <View style={[styles.headingRow, isMajor && styles.majorHeadingRow]}>
        <Text
          variant={isMajor ? "section" : "label"}
          color={isMajor ? "text" : "secondaryText"}
          role="heading"
          style={styles.title}
        >
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  headingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    rowGap: spacing.md,
  },
  majorHeadingRow: { marginTop: spacing.xs },
  title: { flexShrink: 1 },
  // A 44-point control overlaps the gaps, so that its heading stays near the content.
  action: { marginVertical: -spacing.xs, justifyContent: "center" },
})
