import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ImportIntroduction } from "@/components/archives/ImportIntroduction"
import { ImportReport } from "@/components/archives/ImportReport"
import { TaskProgress } from "@/components/archives/TaskProgress"
import { Button } from "@/components/Button"
import { Notice } from "@/components/Notice"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { useArchiveImport } from "@/hooks/archives/useArchiveImport"
import type { StackScreenProps } from "@/navigation/routes"

export function ArchiveImportScreen({
  navigation,
  route,
}: StackScreenProps<"ArchiveImport">): ReactElement {
  const { t } = useTranslation()
  const { preview, progress, failure, chooseFile, importFile, cancelTask } = useArchiveImport()
  const isRestore = preview ? preview.plan.source !== "otherApp" : !!route.params?.isRestore
  const header = (
    <StackHeader title={t(`archives.import.${isRestore ? "restoreTitle" : "title"}`)} />
  )

  if (progress) {
    return (
      <TaskProgress
        header={header}
        task={preview ? "saving" : "reading"}
        progress={progress}
        onCancel={cancelTask}
      />
    )
  }
  if (!preview) {
    const footer = (
      <Button
        icon="folder-open-outline"
        label={t("archives.import.choose")}
        onPress={() => void chooseFile()}
      />
    )
    return (
      <Screen header={header} footer={footer}>
        {failure && (
          <Notice
            tone="error"
            title={t("archives.import.refused")}
            message={t(`archives.failures.${failure}`)}
          />
        )}
        <ImportIntroduction isRestore={isRestore} />
      </Screen>
    )
  }

  const count = preview.plan.records.length
  const openJournal = (): void =>
    navigation.popTo(
      "Tabs",
      isRestore ? { screen: "Home" } : { screen: "Recipes", params: { section: "mine" } },
    )
  const footer = (
    <>
      {preview.result && (
        <Button
          label={t(`archives.result.${isRestore ? "openHome" : "openRecipes"}`)}
          onPress={openJournal}
        />
      )}
      {!preview.result && count > 0 && (
        <Button
          label={
            isRestore
              ? t("archives.preview.restore")
              : t("archives.preview.importRecipes", { count })
          }
          onPress={() => void importFile()}
        />
      )}
      <Button
        variant="secondary"
        label={t("archives.import.chooseAnother")}
        onPress={() => void chooseFile()}
      />
    </>
  )
  return (
    <Screen layout="fixed" header={header} footer={footer}>
      <ImportReport preview={preview} />
    </Screen>
  )
}
