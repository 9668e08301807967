import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { RowCard } from "@/components/Card"
import { ListRow } from "@/components/ListRow"
import { Section } from "@/components/Section"
import { useSupportLinks } from "@/hooks/queries/useSupportLinks"
import { useAccount } from "@/hooks/useAccount"
import { useDevice } from "@/hooks/useDevice"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { showToast } from "@/stores/toast"

import { CommunityRulesSheet } from "./CommunityRulesSheet"

export function SafetySettings(): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { system } = useDevice()
  const account = useAccount()
  const { contactEmail, privacyPolicyUrl } = useSupportLinks() ?? {}
  const [areRulesOpen, setAreRulesOpen] = useState(false)

  function openLink(url: string, address = url): void {
    system
      .openUrl(url)
      .catch(() => showToast({ message: t("community.settings.cannotOpen", { address }) }))
  }

  return (
    <Section title={t("community.settings.title")} level="minor">
      <RowCard>
        {account && (
          <ListRow
            icon="ban-outline"
            title={t("community.block.title")}
            hasChevron
            onPress={() => navigation.navigate("BlockedUsers")}
          />
        )}
        <ListRow
          icon="people-outline"
          title={t("community.rules.title")}
          hasChevron
          onPress={() => setAreRulesOpen(true)}
        />
        {!!contactEmail && (
          <ListRow
            icon="mail-outline"
            title={t("community.settings.contact")}
            subtitle={contactEmail}
            hasChevron
            onPress={() => openLink(`mailto:${contactEmail}`, contactEmail)}
          />
        )}
        {!!privacyPolicyUrl && (
          <ListRow
            icon="shield-outline"
            title={t("community.settings.privacy")}
            hasChevron
            onPress={() => openLink(privacyPolicyUrl)}
          />
        )}
      </RowCard>
      {areRulesOpen && <CommunityRulesSheet onClose={() => setAreRulesOpen(false)} />}
    </Section>
  )
}
