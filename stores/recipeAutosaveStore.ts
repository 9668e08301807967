import { array, object, string } from "yup"

import {
  type EditorSession,
  getAutosaveKey,
  type RecipeEditorInput,
} from "@/domain/recipes/editorSession"

import { createPersistedStore } from "./createPersistedStore"

/** Unsaved editor sessions. They stay on the device and are never synced. */
export const useRecipeAutosaveStore = createPersistedStore<{ sessions: EditorSession[] }>({
  name: "recipeAutosave",
  scope: "account",
  initialState: { sessions: [] },
  schema: object({
    sessions: array(
      object({
        input: object().required(),
        openedFields: object({ ingredients: array().required(), steps: array().required() }),
        values: object({
          title: string().defined(),
          ingredientRows: array().required(),
          stepRows: array().required(),
        }),
      }),
    ).required(),
  }),
})

function isSameRecipe(session: EditorSession, input: RecipeEditorInput): boolean {
  return getAutosaveKey(session.input) === getAutosaveKey(input)
}

export function findAutosave(input: RecipeEditorInput): EditorSession | undefined {
  return useRecipeAutosaveStore.getState().sessions.find((session) => isSameRecipe(session, input))
}

export function writeAutosave(session: EditorSession): void {
  useRecipeAutosaveStore.setState(({ sessions }) => ({
    sessions: [session, ...sessions.filter((other) => !isSameRecipe(other, session.input))],
  }))
}

export function removeAutosave(input: RecipeEditorInput): void {
  useRecipeAutosaveStore.setState(({ sessions }) => ({
    sessions: sessions.filter((session) => !isSameRecipe(session, input)),
  }))
}
