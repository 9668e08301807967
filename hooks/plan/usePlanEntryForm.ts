import { yupResolver } from "@hookform/resolvers/yup"
import { useState } from "react"
import { useForm, type UseFormReturn, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { DEFAULT_SERVINGS } from "@/domain/records/defaults"
import type { Recipe } from "@/domain/records/types"
import { rescaleEntryItems } from "@/domain/shopping/items"
import { useGroups } from "@/hooks/queries/useGroups"
import { useVisibleRecipe } from "@/hooks/queries/useVisibleRecipe"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useDiscardGuard } from "@/hooks/useDiscardGuard"
import { useRecord } from "@/hooks/useRecords"
import { useServices } from "@/hooks/useServices"
import { useToday } from "@/hooks/useToday"
import type { StackScreenProps } from "@/navigation/routes"
import type { Group } from "@/services/groups/types"
import { showToast } from "@/stores/toast"
import { createPlanEntrySchema, type PlanEntryForm, toEntryFields } from "@/validators/planEntry"

import { useOpenPlan } from "./useOpenPlan"
import { usePlanScope } from "./usePlanScope"
import { useRecipeSharing } from "./useRecipeSharing"

interface PlanEntryFormModel {
  form: UseFormReturn<PlanEntryForm>
  values: PlanEntryForm
  recipe: Recipe | undefined
  /** Set when the chosen group could not open the chosen recipe, which the user may share. */
  shareTarget: Group | undefined
  /** Whether another device or member deleted the entry while it was open. */
  isRemoved: boolean
  setValues(changes: Partial<PlanEntryForm>): void
  save(): void
}

export function usePlanEntryForm({
  navigation,
  route,
}: StackScreenProps<"PlanEntryEditor">): PlanEntryFormModel {
  const { t } = useTranslation()
  const { records } = useServices()
  const { formatDay } = useDateFormat()
  const groups = useGroups()
  const openPlan = useOpenPlan()
  const { canShare, share } = useRecipeSharing()
  const entryId = route.params?.entryId
  const entry = useRecord("plan_entries", entryId)
  const initialValues = useInitialValues(route.params)
  const form = useForm({
    defaultValues: initialValues,
    resolver: yupResolver(createPlanEntrySchema(t)),
  })
  const { isSubmitting, isSubmitSuccessful } = form.formState
  const isSaved = isSubmitting || isSubmitSuccessful
  const values = { ...initialValues, ...useWatch({ control: form.control }) }
  const allowExit = useDiscardGuard(values.text !== initialValues.text)
  const { recipe } = useVisibleRecipe(values.recipeId)
  const isShareable = values.type === "recipe" && recipe && canShare(recipe, values.groupId)
  const shareTarget = isShareable ? groups.find(({ id }) => id === values.groupId) : undefined

  function saveEntry(validValues: PlanEntryForm): void {
    const fields = toEntryFields(validValues)
    if (validValues.sharesRecipe && recipe && shareTarget) share(recipe, shareTarget.id)
    if (entry?.groupId === fields.groupId) {
      records.update("plan_entries", entry.id, fields, toEntryFields(initialValues))
      if (fields.recipeId === entry.recipeId) {
        const items = records.list("shopping_items")
        records.updateMany("shopping_items", rescaleEntryItems(entry, fields.servings, items))
      }
    } else {
      // A record's owner never changes, so moving it to another plan is a create and a delete.
      records.create("plan_entries", fields)
      if (entry) records.remove("plan_entries", [entry.id])
    }
    showToast({
      message: t("plan.editor.added", { day: formatDay(fields.date) }),
      actions: [
        {
          label: t("plan.editor.viewPlan"),
          onPress: () => openPlan(fields.groupId, { section: "calendar", date: fields.date }),
        },
      ],
    })
    allowExit()
    navigation.goBack()
  }

  return {
    form,
    values,
    recipe,
    shareTarget,
    isRemoved: entryId !== undefined && !entry && !isSaved,
    setValues(changes) {
      for (const name of Object.keys(changes) as (keyof PlanEntryForm)[]) {
        form.setValue(name, changes[name] as PlanEntryForm[typeof name])
      }
      form.clearErrors()
    },
    save() {
      // The screen stays tappable while it slides away.
      if (!isSaved) void form.handleSubmit(saveEntry)()
    },
  }
}

function useInitialValues(
  params: StackScreenProps<"PlanEntryEditor">["route"]["params"],
): PlanEntryForm {
  const today = useToday()
  const { groupId } = usePlanScope()
  const fields = useRecord("plan_entries", params?.entryId) ?? params?.initialFields ?? {}
  const { recipe } = useVisibleRecipe(fields.recipeId ?? undefined)
  const [values] = useState<PlanEntryForm>(() => {
    const type = fields.type ?? (fields.text && !fields.recipeId ? "text" : "recipe")
    return {
      type,
      date: fields.date ?? today,
      groupId: fields.groupId === undefined ? groupId : fields.groupId,
      recipeId: fields.recipeId ?? null,
      recipeTitle: type === "recipe" ? (recipe?.title ?? fields.text ?? "") : "",
      servings: fields.servings ?? recipe?.baseServings ?? DEFAULT_SERVINGS,
      text: type === "recipe" ? "" : (fields.text ?? ""),
      sharesRecipe: false,
    }
  })
  return values
}
