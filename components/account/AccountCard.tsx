import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Avatar } from "@/components/Avatar"
import { Card } from "@/components/Card"
import { IconButton } from "@/components/IconButton"
import { Text } from "@/components/Text"
import type { Account } from "@/stores/accountStore"
import { spacing } from "@/theme/metrics"

import { DisplayNameSheet } from "./DisplayNameSheet"

export function AccountCard({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation()
  const [isEditing, setIsEditing] = useState(false)

  return (
    <Card style={styles.card}>
      <Avatar name={account.displayName} size={56} />
      <View style={styles.texts}>
        <Text variant="section">{account.displayName}</Text>
        <Text variant="caption">{account.email}</Text>
      </View>
      <IconButton
        icon="create-outline"
        label={t("account.settings.editName")}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <DisplayNameSheet initialName={account.displayName} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 14,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1 },
})
