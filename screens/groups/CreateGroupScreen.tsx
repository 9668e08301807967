import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { FormIllustration } from "@/components/groups/FormIllustration"
import { GroupNameField } from "@/components/groups/GroupNameField"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { useGroupNameForm } from "@/hooks/groups/useGroupNameForm"
import { useCreateGroup } from "@/hooks/queries/useGroups"
import type { StackScreenProps } from "@/navigation/routes"

export function CreateGroupScreen({ navigation }: StackScreenProps<"CreateGroup">): ReactElement {
  const { t } = useTranslation()
  const { mutateAsync: createGroup } = useCreateGroup()
  const form = useGroupNameForm("", async (name) => {
    const group = await createGroup(name)
    if (navigation.isFocused()) navigation.replace("GroupSharing", { groupId: group.id })
  })
  return (
    <Screen
      header={<StackHeader title={t("groups.list.create")} exit="close" />}
      footer={
        <Button label={t("groups.form.create")} isLoading={form.isSaving} onPress={form.submit} />
      }
    >
      <FormIllustration name="together" />
      <GroupNameField form={form} hint={t("groups.form.createHint")} />
    </Screen>
  )
}
