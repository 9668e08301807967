import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react"
import { type StyleProp, View, type ViewStyle } from "react-native"

import { createStyles } from "@/theme/createStyles"
import { radius, spacing } from "@/theme/metrics"

interface CardProps {
  /** Pads the content and spaces the children. */
  isPadded?: boolean
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

export function Card({ isPadded = false, style, children }: CardProps): ReactElement {
  const styles = useStyles()
  return <View style={[styles.card, isPadded && styles.padded, style]}>{children}</View>
}

/** A card with a separator between its children. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.separator} />}
          {child}
        </Fragment>
      ))}
    </Card>
  )
}

interface CardSegmentProps {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** One row of a virtualized list that looks like a `RowCard`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {children}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.soft,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: "hidden",
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  separator: { height: 1, backgroundColor: colors.soft },
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.soft,
    borderWidth: 1,
    borderTopWidth: 0,
    // Equal to the first row's top border, so that a recycled row keeps its height.
    paddingTop: 1,
    overflow: "hidden",
  },
  firstSegment: {
    borderTopWidth: 1,
    paddingTop: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSegment: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}))
