import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { Icon, type IconName } from "@/components/Icon"
import { Text } from "@/components/Text"
import { spacing } from "@/theme/metrics"

export function IconCaption({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} color="secondaryText" />
      <Text variant="caption" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
})
