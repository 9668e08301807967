import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Chip, ChipRow } from "@/components/Chip"
import { Field } from "@/components/Field"
import { toggleItem } from "@/domain/toggleItem"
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
            onPress={() => onChange(toggleItem(groupIds, id))}
          />
        ))}
      </ChipRow>
    </Field>
  )
}
