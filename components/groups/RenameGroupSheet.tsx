import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Sheet } from "@/components/Sheet"
import { useGroupNameForm } from "@/hooks/groups/useGroupNameForm"
import { useRenameGroup } from "@/hooks/queries/useGroups"
import type { Group } from "@/services/groups/types"
import { showToast } from "@/stores/toast"

import { GroupNameField } from "./GroupNameField"

interface RenameGroupSheetProps {
  group: Group
  onClose(): void
}

export function RenameGroupSheet({ group, onClose }: RenameGroupSheetProps): ReactElement {
  const { t } = useTranslation()
  const { mutateAsync: renameGroup } = useRenameGroup(group.id)
  const form = useGroupNameForm(group.name, async (name) => {
    await renameGroup(name)
    onClose()
    showToast({ message: t("groups.form.renamed") })
  })
  return (
    <Sheet
      title={t("groups.form.renameTitle")}
      footer={
        <Button label={t("groups.form.save")} isLoading={form.isSaving} onPress={form.submit} />
      }
      onClose={onClose}
    >
      <GroupNameField form={form} />
    </Sheet>
  )
}
