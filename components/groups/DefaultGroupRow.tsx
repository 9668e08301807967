import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { RowCard } from "@/components/Card"
import { CheckRow } from "@/components/CheckRow"
import { ListRow } from "@/components/ListRow"
import { Sheet } from "@/components/Sheet"
import { Text } from "@/components/Text"
import { useDefaultGroupId } from "@/hooks/groups/useDefaultGroupId"
import { useGroups } from "@/hooks/queries/useGroups"
import { setDefaultGroupId } from "@/stores/defaultGroup"

/** The Settings row that chooses the default group. */
export function DefaultGroupRow(): ReactElement {
  const { t } = useTranslation()
  const defaultGroupId = useDefaultGroupId()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const options = [{ id: null, name: t("groups.audience.onlyMe") }, ...useGroups()]

  function selectGroup(groupId: string | null): void {
    setDefaultGroupId(groupId)
    setIsSheetOpen(false)
  }

  return (
    <>
      <ListRow
        icon="people-outline"
        title={t("groups.sharing.title")}
        value={options.find(({ id }) => id === defaultGroupId)?.name}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t("groups.sharing.title")} onClose={() => setIsSheetOpen(false)}>
          <Text color="secondaryText">{t("groups.sharing.settingHint")}</Text>
          <RowCard>
            {options.map(({ id, name }) => (
              <CheckRow
                key={id ?? "private"}
                role="radio"
                title={name}
                isChecked={id === defaultGroupId}
                onChange={() => selectGroup(id)}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  )
}
