import { yupResolver } from "@hookform/resolvers/yup"
import { useEffect, useMemo, useRef, useState } from "react"
import { useForm, type UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"

import {
  createEditorSession,
  type EditorSession,
  isPublishing,
  type RecipeEditorInput,
} from "@/domain/recipes/editorSession"
import {
  convertFormValuesToFields,
  createRecipeFormValues,
  findRecipeEdit,
  type RecipeFormValues,
} from "@/domain/recipes/recipeFormValues"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useServices } from "@/hooks/useServices"
import type { Records } from "@/services/sync/Records"
import { findAutosave, removeAutosave, writeAutosave } from "@/stores/recipeAutosaveStore"
import { showToast } from "@/stores/toast"
import { createRecipeFormSchema } from "@/validators/recipeForm"

export interface RecipeEditor {
  form: UseFormReturn<RecipeFormValues>
  session: EditorSession
  /** Whether the form started from an autosave. */
  isRestored: boolean
  discardAutosave(): void
  saveRecipe(): void
}

/** Returns the id of the saved recipe. */
function writeRecipe(
  records: Records,
  { input, openedFields }: EditorSession,
  values: RecipeFormValues,
): string {
  // The recording exists to check the draft against, and is deleted with the draft's status.
  const finishedFields = openedFields.isDraft ? { isDraft: false, audioUrls: [] } : {}
  const recipe = input.recipeId ? records.get("recipes", input.recipeId) : undefined
  // A recipe that another device deleted during editing is saved as a new one.
  if (!recipe) {
    return records.create("recipes", {
      ...openedFields,
      ...convertFormValuesToFields(values),
      ...finishedFields,
    }).id
  }
  const { changedFields, baseFields } = findRecipeEdit(openedFields, values)
  records.update("recipes", recipe.id, { ...changedFields, ...finishedFields }, baseFields)
  return recipe.id
}

function hasChanges({ input, openedFields, values }: EditorSession): boolean {
  return (
    JSON.stringify(values) !==
    JSON.stringify(createRecipeFormValues(openedFields, input.doubtfulLines))
  )
}

/** The marks on doubtful lines are in no record, so their session is kept even without changes. */
function updateAutosave(session: EditorSession): void {
  if (hasChanges(session) || session.input.doubtfulLines?.length) writeAutosave(session)
  else removeAutosave(session.input)
}

/** `confirmPublishing` resolves to whether the user has accepted the community rules. */
export function useRecipeEditor(
  input: RecipeEditorInput,
  confirmPublishing: () => Promise<boolean>,
): RecipeEditor {
  const { t } = useTranslation()
  const { records } = useServices()
  const navigation = useRootNavigation()
  const createSession = (from: RecipeEditorInput): EditorSession =>
    createEditorSession(from, from.recipeId ? records.get("recipes", from.recipeId) : undefined)

  const [session, setSession] = useState(() => findAutosave(input) ?? createSession(input))
  const resolver = useMemo(() => yupResolver(createRecipeFormSchema(t)), [t])
  const form = useForm<RecipeFormValues>({ defaultValues: session.values, resolver })
  const isRestored = useMemo(() => hasChanges(session), [session])
  const isSaved = useRef(false)

  useEffect(() => {
    function saveValues(values: RecipeFormValues): void {
      // The form mutates `values` in place, so the store keeps a copy.
      if (!isSaved.current) updateAutosave({ ...session, values: structuredClone(values) })
    }
    saveValues(form.getValues())
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => saveValues(values),
    })
  }, [form, session])

  function openSession(newSession: EditorSession): void {
    form.reset(newSession.values)
    setSession(newSession)
    // Undo can be pressed after the editor has closed, when no effect runs.
    if (!isSaved.current) updateAutosave(newSession)
  }

  function discardAutosave(): void {
    const discardedSession = { ...session, values: structuredClone(form.getValues()) }
    openSession(createSession(session.input))
    showToast({
      message: t("recipes.autosave.discarded"),
      actions: [{ label: t("common.undo"), onPress: () => openSession(discardedSession) }],
    })
  }

  async function submitValues(values: RecipeFormValues): Promise<void> {
    const isFirstPublication = isPublishing(session, values.visibility)
    if (isFirstPublication && !(await confirmPublishing())) return
    if (isSaved.current) return
    isSaved.current = true
    const recipeId = writeRecipe(records, session, values)
    // The autosave is the only durable copy until the record reaches storage.
    const autosave = findAutosave(input)
    void records.flush().then(() => findAutosave(input) === autosave && removeAutosave(input))

    const previousRoute = navigation.getState().routes.at(-2)
    const isOpenedFromDetail = previousRoute?.name === "RecipeDetail" && recipeId === input.recipeId
    if (isOpenedFromDetail) navigation.goBack()
    else navigation.replace("RecipeDetail", { recipeId })
    showToast({
      message: t(isFirstPublication ? "recipes.editor.published" : "recipes.editor.saved"),
    })
  }

  return {
    form,
    session,
    isRestored,
    discardAutosave,
    saveRecipe: () => void form.handleSubmit(submitValues)(),
  }
}
