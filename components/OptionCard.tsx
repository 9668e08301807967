import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { spacing } from "@/theme/metrics"

import { Card } from "./Card"
import type { IconName } from "./Icon"
import { IconTile } from "./IconTile"
import { ListRow } from "./ListRow"

interface OptionCardProps {
  icon: IconName
  title: string
  subtitle: string
  isDisabled?: boolean
  /** Shown under the row, such as a quota bar. */
  children?: ReactNode
  onPress(): void
}

/** One way to proceed, among several that are offered. */
export function OptionCard({ icon, children, ...rowProps }: OptionCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRow {...rowProps} leading={<IconTile icon={icon} size={50} isRound />} hasChevron />
      {children && <View style={styles.extra}>{children}</View>}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  extra: { paddingHorizontal: 14, paddingBottom: spacing.md },
})
