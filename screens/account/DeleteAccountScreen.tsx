import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { Card, RowCard } from "@/components/Card"
import { CheckRow } from "@/components/CheckRow"
import { Icon, type IconName } from "@/components/Icon"
import { Notice } from "@/components/Notice"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { StackHeader } from "@/components/StackHeader"
import { OfflineBadge } from "@/components/sync/OfflineBadge"
import { Text } from "@/components/Text"
import { useDeleteAccount } from "@/hooks/account/useDeleteAccount"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import { spacing } from "@/theme/metrics"

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation()
  const [deleteCommunityRecipes, setDeleteCommunityRecipes] = useState(false)
  const { isDeleting, error, confirmDeletion } = useDeleteAccount()

  return (
    <Screen
      header={<StackHeader title={t("account.deleteAccount.title")} actions={<OfflineBadge />} />}
      footer={
        <>
          {error && <Notice tone="error" message={getErrorMessage(error, t)} />}
          <Button
            label={t("account.deleteAccount.title")}
            variant="danger"
            isLoading={isDeleting}
            onPress={() => confirmDeletion(deleteCommunityRecipes)}
          />
        </>
      }
    >
      <Text variant="heading" role="heading">
        {t("account.deleteAccount.heading")}
      </Text>
      <Section title={t("account.deleteAccount.deletedTitle")} level="minor">
        <RowCard>
          <ConsequenceRow icon="book-outline" text={t("account.deleteAccount.journal")} />
          <ConsequenceRow icon="calendar-outline" text={t("account.deleteAccount.lists")} />
          <ConsequenceRow icon="chatbubbles-outline" text={t("account.deleteAccount.messages")} />
        </RowCard>
      </Section>
      <Section title={t("account.deleteAccount.keptTitle")} level="minor">
        <Card>
          <ConsequenceRow icon="people-outline" text={t("account.deleteAccount.groupRecords")} />
        </Card>
      </Section>
      <Section title={t("account.deleteAccount.communityTitle")} level="minor">
        <Card>
          <CheckRow
            title={t("account.deleteAccount.deleteCommunityRecipes")}
            subtitle={t("account.deleteAccount.communityRecipes")}
            isChecked={deleteCommunityRecipes}
            onChange={setDeleteCommunityRecipes}
          />
        </Card>
      </Section>
    </Screen>
  )
}

function ConsequenceRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} color="secondaryText" />
      <Text style={styles.text}>{text}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: 14 },
  text: { flex: 1 },
})
