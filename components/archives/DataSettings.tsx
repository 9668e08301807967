import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { RowCard } from "@/components/Card"
import { ListRow } from "@/components/ListRow"
import { Section } from "@/components/Section"
import { useRootNavigation } from "@/hooks/useRootNavigation"

export function DataSettings(): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  return (
    <Section title={t("archives.settings.title")} level="minor">
      <RowCard>
        <ListRow
          icon="archive-outline"
          title={t("archives.settings.backup")}
          subtitle={t("archives.settings.backupHint")}
          hasChevron
          onPress={() => navigation.navigate("Backup")}
        />
        <ListRow
          icon="download-outline"
          title={t("archives.settings.import")}
          subtitle={t("archives.settings.importHint")}
          hasChevron
          onPress={() => navigation.navigate("ArchiveImport")}
        />
      </RowCard>
    </Section>
  )
}
