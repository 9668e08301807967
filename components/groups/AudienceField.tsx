import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Chip, ChipRow } from "@/components/Chip"
import { Field } from "@/components/Field"
import { useGroups } from "@/hooks/queries/useGroups"

interface AudienceFieldProps {
  groupIds: string[]
  onChange(groupIds: string[]): void
}

/** Chooses the groups that see a record. It renders nothing for a user without groups. */
export function AudienceField({ groupIds, onChange }: AudienceFieldProps): ReactElement | null {
  const { t } = useTranslation()
  const groups = useGroups()
  if (groups.length === 0) return null

  function toggleGroup(groupId: string): void {
    const otherIds = groupIds.filter((id) => id !== groupId)
    onChange(groupIds.includes(groupId) ? otherIds : [...otherIds, groupId])
  }

  return (
    <Field label={t("groups.audience.label")}>
      <ChipRow>
        <Chip
          icon="lock-closed-outline"
          label={t("groups.audience.onlyMe")}
          selectionRole="checkbox"
          isSelected={!groups.some(({ id }) => groupIds.includes(id))}
          onPress={() => onChange([])}
        />
        {groups.map(({ id, name }) => (
          <Chip
            key={id}
            icon="people-outline"
            label={name}
            selectionRole="checkbox"
            isSelected={groupIds.includes(id)}
            onPress={() => toggleGroup(id)}
          />
        ))}
      </ChipRow>
    </Field>
  )
}
