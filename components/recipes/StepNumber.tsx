import type { ReactElement } from "react"
import { View } from "react-native"

import { Text } from "@/components/Text"
import { createStyles } from "@/theme/createStyles"
import { radius, spacing } from "@/theme/metrics"

export function StepNumber({ number }: { number: number }): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.circle}>
      <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.number}>
        {number}
      </Text>
    </View>
  )
}

const useStyles = createStyles(({ tones }) => ({
  circle: {
    minWidth: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: tones.rose.fill,
  },
  number: { color: tones.rose.text },
}))
