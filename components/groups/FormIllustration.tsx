import type { ComponentProps, ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { Illustration } from "@/components/illustrations/Illustration"

export function FormIllustration(props: ComponentProps<typeof Illustration>): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration {...props} />
    </View>
  )
}

const styles = StyleSheet.create({ container: { alignItems: "center" } })
