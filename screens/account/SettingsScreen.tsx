import Constants from "expo-constants"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AccountActionsSection } from "@/components/account/AccountActionsSection"
import { AccountCard } from "@/components/account/AccountCard"
import { GuestCard } from "@/components/account/GuestCard"
import { AppearanceRow, LanguageRow } from "@/components/account/PreferenceRows"
import { DataSettings } from "@/components/archives/DataSettings"
import { RowCard } from "@/components/Card"
import { SafetySettings } from "@/components/community/SafetySettings"
import { DefaultGroupRow } from "@/components/groups/DefaultGroupRow"
import { Screen } from "@/components/Screen"
import { SeasonRegionRow } from "@/components/seasonal/SeasonRegionRow"
import { Section } from "@/components/Section"
import { StackHeader } from "@/components/StackHeader"
import { SyncStatusSection } from "@/components/sync/SyncStatusSection"
import { Text } from "@/components/Text"
import { useGroups } from "@/hooks/queries/useGroups"
import { useAccount } from "@/hooks/useAccount"
import type { StackScreenProps } from "@/navigation/routes"

export function SettingsScreen({ navigation }: StackScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const groups = useGroups()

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
          <SeasonRegionRow />
          {groups.length > 0 && <DefaultGroupRow />}
        </RowCard>
      </Section>
      <DataSettings />
      <SafetySettings />
      {account && <AccountActionsSection />}
      <Text variant="caption" isCentered>
        {t("account.settings.version", { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  )
}
