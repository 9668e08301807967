import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { Chip, ChipRow } from "@/components/Chip"
import { DateField } from "@/components/DateField"
import { Field } from "@/components/Field"
import { FormTextField } from "@/components/FormTextField"
import { Notice } from "@/components/Notice"
import { ENTRY_TYPE_STYLES } from "@/components/plan/EntryCover"
import { RecipeField } from "@/components/plan/RecipeField"
import { ScopeField } from "@/components/plan/ScopeField"
import { ServingsStepper } from "@/components/recipes/ServingsStepper"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { SwitchRow } from "@/components/SwitchRow"
import { usePlanEntryForm } from "@/hooks/plan/usePlanEntryForm"
import type { StackScreenProps } from "@/navigation/routes"

const ENTRY_TYPES = ["recipe", "text", "eatOut", "special"] as const

export function PlanEntryEditorScreen(props: StackScreenProps<"PlanEntryEditor">): ReactElement {
  const { t } = useTranslation()
  const { form, values, recipe, shareTarget, isRemoved, setValues, save } = usePlanEntryForm(props)
  const isNew = props.route.params?.entryId === undefined

  return (
    <Screen
      header={
        <StackHeader
          exit="close"
          title={t(isNew ? "plan.editor.addTitle" : "plan.editor.editTitle")}
        />
      }
      footer={<Button label={t(isNew ? "plan.editor.addTitle" : "common.save")} onPress={save} />}
    >
      {isRemoved && (
        <Notice
          tone="gold"
          title={t("plan.editor.missingTitle")}
          message={t("plan.editor.missingMessage")}
        />
      )}
      <Field label={t("plan.editor.what")}>
        <ChipRow>
          {ENTRY_TYPES.map((type) => (
            <Chip
              key={type}
              icon={ENTRY_TYPE_STYLES[type].icon}
              label={t(`plan.types.${type}`)}
              isSelected={type === values.type}
              onPress={() => setValues({ type })}
            />
          ))}
        </ChipRow>
      </Field>
      {values.type === "recipe" ? (
        <RecipeField
          title={values.recipeTitle}
          photoUrl={recipe?.photoUrls[0]}
          error={form.formState.errors.recipeId?.message}
          onSelect={({ id, title, baseServings }) =>
            setValues({
              recipeId: id,
              recipeTitle: title,
              servings: baseServings,
              sharesRecipe: false,
            })
          }
        />
      ) : (
        <FormTextField
          control={form.control}
          name="text"
          label={t(`plan.editor.labels.${values.type}`)}
          placeholder={t(`plan.editor.placeholders.${values.type}`)}
          returnKeyType="done"
        />
      )}
      {values.type === "recipe" && values.recipeId !== null && (
        <Field label={t("plan.editor.servings")}>
          <ServingsStepper
            servings={values.servings}
            onChange={(servings) => setValues({ servings })}
          />
        </Field>
      )}
      <DateField
        label={t("plan.editor.when")}
        value={values.date}
        shortcutOffsets={[0, 1]}
        onChange={(date) => setValues({ date })}
      />
      <ScopeField
        label={t("plan.scope.field")}
        groupId={values.groupId}
        onChange={(groupId) => setValues({ groupId, sharesRecipe: false })}
      />
      {shareTarget && (
        <Card>
          <SwitchRow
            title={t("plan.editor.share", { group: shareTarget.name })}
            subtitle={t("plan.editor.shareHint")}
            value={values.sharesRecipe}
            onChange={(sharesRecipe) => setValues({ sharesRecipe })}
          />
        </Card>
      )}
    </Screen>
  )
}
