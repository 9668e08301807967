import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Card } from "@/components/Card"
import { Illustration } from "@/components/illustrations/Illustration"
import { Text } from "@/components/Text"
import { spacing } from "@/theme/metrics"

export function Welcome(): ReactElement {
  const { t } = useTranslation()
  return (
    <Card isPadded>
      <View style={styles.content}>
        <Illustration name="bowl" width={150} />
        <Text variant="section" role="heading" isCentered>
          {t("home.welcome.title")}
        </Text>
        <Text color="secondaryText" isCentered>
          {t("home.welcome.message")}
        </Text>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({ content: { alignItems: "center", gap: spacing.xs } })
