import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Chip, ChipRow } from "@/components/Chip"
import { Field } from "@/components/Field"
import { useGroups } from "@/hooks/queries/useGroups"

interface ScopeFieldProps {
  label: string
  groupId: string | null
  onChange(groupId: string | null): void
}

/** Chooses the one owner of a plan entry or of shopping items. Hidden without a group. */
export function ScopeField({ label, groupId, onChange }: ScopeFieldProps): ReactElement | null {
  const { t } = useTranslation()
  const groups = useGroups()
  if (groups.length === 0) return null
  return (
    <Field label={label}>
      <ChipRow>
        <Chip
          icon="person-outline"
          label={t("plan.scope.own")}
          isSelected={groupId === null}
          onPress={() => onChange(null)}
        />
        {groups.map(({ id, name }) => (
          <Chip
            key={id}
            icon="people-outline"
            label={name}
            isSelected={id === groupId}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipRow>
    </Field>
  )
}
