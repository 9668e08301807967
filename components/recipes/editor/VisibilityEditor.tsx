import type { ReactElement } from "react"
import { useController, useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { RowCard } from "@/components/Card"
import { CheckRow } from "@/components/CheckRow"
import { Chip, ChipRow } from "@/components/Chip"
import { Field } from "@/components/Field"
import { Notice } from "@/components/Notice"
import { Section } from "@/components/Section"
import type { RecipeFormValues } from "@/domain/recipes/recipeFormValues"
import type { RecipeVisibility } from "@/domain/records/types"
import { toggleItem } from "@/domain/toggleItem"
import { useGroups } from "@/hooks/queries/useGroups"
import { useAccount } from "@/hooks/useAccount"

const VISIBILITIES = ["private", "group", "community"] as const

export function VisibilityEditor(): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const groups = useGroups()
  const { control } = useFormContext<RecipeFormValues>()
  const { field: visibility } = useController({ control, name: "visibility" })
  const { field: groupIds, fieldState } = useController({ control, name: "groupIds" })

  function selectVisibility(value: RecipeVisibility): void {
    visibility.onChange(value)
    const isOnlyChoice = value === "group" && groups.length === 1
    groupIds.onChange(isOnlyChoice ? groups.map(({ id }) => id) : groupIds.value)
  }

  if (!account) {
    return (
      <Section title={t("recipes.editor.audience")}>
        <Notice icon="lock-closed-outline" message={t("recipes.editor.guestAudience")} />
      </Section>
    )
  }

  return (
    <Section title={t("recipes.editor.audience")}>
      <RowCard>
        {VISIBILITIES.map((value) => {
          const isUnavailable = value === "group" && groups.length === 0
          return (
            <CheckRow
              key={value}
              role="radio"
              title={t(`recipes.editor.visibility.${value}.title`)}
              subtitle={t(
                isUnavailable
                  ? "recipes.editor.noGroups"
                  : `recipes.editor.visibility.${value}.subtitle`,
              )}
              isChecked={value === visibility.value}
              isDisabled={isUnavailable}
              onChange={() => selectVisibility(value)}
            />
          )
        })}
      </RowCard>
      {visibility.value !== "private" && groups.length > 0 && (
        <Field
          label={t(`recipes.editor.groupChoice.${visibility.value}`)}
          error={fieldState.error?.message}
        >
          <ChipRow>
            {groups.map(({ id, name }) => (
              <Chip
                key={id}
                icon="people-outline"
                label={name}
                selectionRole="checkbox"
                isSelected={groupIds.value.includes(id)}
                onPress={() => groupIds.onChange(toggleItem(groupIds.value, id))}
              />
            ))}
          </ChipRow>
        </Field>
      )}
    </Section>
  )
}
