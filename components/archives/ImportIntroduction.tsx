import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { RowCard } from "@/components/Card"
import { EmptyState } from "@/components/EmptyState"
import { ListRow } from "@/components/ListRow"
import { Section } from "@/components/Section"

const FORMATS = [
  ["Paprika", ".paprikarecipes"],
  ["Mela", ".melarecipes"],
  ["Crouton", ".crumb / .zip"],
  ["Mealie", ".zip / .json"],
  ["Nextcloud Cookbook", ".zip"],
  ["schema.org", ".json"],
] as const

export function ImportIntroduction({ isRestore }: { isRestore: boolean }): ReactElement {
  const { t } = useTranslation()
  if (isRestore) {
    return (
      <EmptyState
        illustration="box"
        title={t("archives.import.restoreHeading")}
        message={t("archives.import.restoreMessage")}
      />
    )
  }
  return (
    <EmptyState
      illustration="box"
      title={t("archives.import.heading")}
      message={t("archives.import.message")}
    >
      <Section title={t("archives.import.formats")} level="minor">
        <RowCard>
          {FORMATS.map(([name, extensions]) => (
            <ListRow key={name} title={name} value={extensions} />
          ))}
        </RowCard>
      </Section>
    </EmptyState>
  )
}
