import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { Notice } from "@/components/Notice"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import type { BackupExport } from "@/hooks/archives/useBackupExport"
import { useJournalContents } from "@/hooks/archives/useJournalContents"
import { useAccount } from "@/hooks/useAccount"
import { useRootNavigation } from "@/hooks/useRootNavigation"

import { ContentCounts } from "./ContentCounts"

export function BackupOverview({
  header,
  backupExport,
}: {
  header: ReactElement
  backupExport: BackupExport
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const isGuest = useAccount() === null
  const contents = useJournalContents()
  const { backup, failure, createBackup, shareBackup } = backupExport
  const isEmpty = contents.length === 0
  const missingCount = backup?.missingMediaCount ?? 0

  const footer = (
    <>
      {!isEmpty && (
        <Button
          icon="share-outline"
          label={t("archives.backup.export")}
          onPress={() => void createBackup()}
        />
      )}
      <Button
        variant={isEmpty ? "primary" : "secondary"}
        label={t("archives.backup.restore")}
        onPress={() => navigation.navigate("ArchiveImport", { isRestore: true })}
      />
    </>
  )
  const shareAction = { label: t("archives.backup.shareAgain"), onPress: () => void shareBackup() }
  const message = isEmpty ? "empty" : isGuest ? "guestMessage" : "memberMessage"
  return (
    <Screen header={header} footer={footer}>
      {failure && (
        <Notice
          tone="error"
          title={t("archives.backup.failed")}
          message={t(`archives.failures.${failure}`)}
        />
      )}
      {backup && missingCount === 0 && (
        <Notice
          tone="sage"
          icon="checkmark-circle"
          title={t("archives.backup.ready")}
          message={t("archives.backup.readyHint")}
          actions={[shareAction]}
        />
      )}
      {missingCount > 0 && (
        <Notice
          tone="gold"
          title={t("archives.backup.incomplete", { count: missingCount })}
          message={t("archives.backup.incompleteHint")}
          actions={[shareAction]}
        />
      )}
      <EmptyState
        illustration="box"
        title={t("archives.backup.heading")}
        message={t(`archives.backup.${message}`)}
      >
        {!isEmpty && (
          <Section title={t("archives.backup.contents")} level="minor">
            <ContentCounts counts={contents} />
          </Section>
        )}
      </EmptyState>
    </Screen>
  )
}
