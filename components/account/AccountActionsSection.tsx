import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { RowCard } from "@/components/Card"
import { ListRow } from "@/components/ListRow"
import { Section } from "@/components/Section"
import { useSignOut } from "@/hooks/account/useSignOut"
import { useRootNavigation } from "@/hooks/useRootNavigation"

export function AccountActionsSection(): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const confirmSignOut = useSignOut()

  return (
    <Section title={t("account.settings.account")} level="minor">
      <RowCard>
        <ListRow
          icon="log-out-outline"
          title={t("account.signOut.action")}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="trash-outline"
          color="error"
          title={t("account.deleteAccount.title")}
          hasChevron
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowCard>
    </Section>
  )
}
