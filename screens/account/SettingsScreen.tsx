import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AccountActionsSection } from "@/components/account/AccountActionsSection"
import { AccountCard } from "@/components/account/AccountCard"
import { GuestCard } from "@/components/account/GuestCard"
import { AppearanceRow, LanguageRow } from "@/components/account/PreferenceRows"
import { RowCard } from "@/components/Card"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { StackHeader } from "@/components/StackHeader"
import { SyncStatusSection } from "@/components/sync/SyncStatusSection"
import { useAccount } from "@/hooks/useAccount"
import type { StackScreenProps } from "@/navigation/routes"

export function SettingsScreen({ navigation }: StackScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()

  return (
    <Screen header={<StackHeader title={t("account.settings.title")} />}>
      {account ? (
        <>
          <AccountCard account={account} />
          <SyncStatusSection />
        </>
      ) : (
        <GuestCard onSignIn={() => navigation.navigate("SignIn")} />
      )}
      <Section title={t("account.settings.preferences")} level="minor">
        <RowCard>
          <LanguageRow />
          <AppearanceRow />
        </RowCard>
      </Section>
      {account && <AccountActionsSection />}
    </Screen>
  )
}
