import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { Illustration } from "@/components/illustrations/Illustration"
import { Text } from "@/components/Text"
import { spacing } from "@/theme/metrics"

export function GuestCard({ onSignIn }: { onSignIn(): void }): ReactElement {
  const { t } = useTranslation()
  return (
    <Card isPadded>
      <View style={styles.summary}>
        <Illustration name="box" width={88} />
        <View style={styles.texts}>
          <Text variant="rowTitle">{t("account.settings.guestTitle")}</Text>
          <Text variant="caption">{t("account.settings.guestMessage")}</Text>
        </View>
      </View>
      <Button label={t("common.signIn")} onPress={onSignIn} />
    </Card>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1, gap: 2 },
})
