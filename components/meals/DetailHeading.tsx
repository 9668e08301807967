import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { Text } from "@/components/Text"
import { spacing } from "@/theme/metrics"

interface DetailHeadingProps {
  title: string
  note: string
  /** Captions under the title. */
  children: ReactNode
}

export function DetailHeading({ title, note, children }: DetailHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <View style={styles.captions}>{children}</View>
      {note !== "" && (
        <Text selectable style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  captions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.xs },
  note: { marginTop: spacing.sm },
})
