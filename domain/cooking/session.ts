const MAX_SESSION_RECIPE_COUNT = 3

export interface SessionRecipe {
  recipeId: string
  /** A copy, so that the tab keeps its name if the recipe becomes unreadable. */
  title: string
  servings: number
  stepIndex: number
}

export interface CookingSession {
  recipes: SessionRecipe[]
  activeIndex: number
}

export type NewSessionRecipe = Omit<SessionRecipe, "stepIndex">

export const EMPTY_SESSION: CookingSession = { recipes: [], activeIndex: 0 }

export function hasCapacityFor(session: CookingSession, recipeId: string): boolean {
  return session.recipes.length < MAX_SESSION_RECIPE_COUNT || findIndex(session, recipeId) >= 0
}

/** Shows `recipe`, keeping its step if it is already open. A full session is returned unchanged. */
export function addRecipe(session: CookingSession, recipe: NewSessionRecipe): CookingSession {
  if (!hasCapacityFor(session, recipe.recipeId)) return session
  const activeIndex = findIndex(session, recipe.recipeId)
  if (activeIndex >= 0) return { ...updateRecipe(session, recipe.recipeId, recipe), activeIndex }
  return {
    recipes: [...session.recipes, { ...recipe, stepIndex: 0 }],
    activeIndex: session.recipes.length,
  }
}

export function replaceRecipe(
  session: CookingSession,
  replacedRecipeId: string,
  recipe: NewSessionRecipe,
): CookingSession {
  return {
    ...updateRecipe(session, replacedRecipeId, { ...recipe, stepIndex: 0 }),
    activeIndex: Math.max(0, findIndex(session, replacedRecipeId)),
  }
}

export function removeRecipe(session: CookingSession, recipeId: string): CookingSession {
  const recipes = session.recipes.filter((recipe) => recipe.recipeId !== recipeId)
  const activeIndex = recipes.findIndex((recipe) => recipe === session.recipes[session.activeIndex])
  return { recipes, activeIndex: Math.max(0, activeIndex) }
}

export function updateRecipe(
  session: CookingSession,
  recipeId: string,
  changes: Partial<SessionRecipe>,
): CookingSession {
  const recipes = session.recipes.map((recipe) =>
    recipe.recipeId === recipeId ? { ...recipe, ...changes } : recipe,
  )
  return { ...session, recipes }
}

/** The finish page follows the last step. A recipe without steps has one page of ingredients. */
export function getFinishIndex(stepCount: number): number {
  return Math.max(1, stepCount)
}

/** Also corrects a stored index after the recipe was edited to have fewer steps. */
export function clampStepIndex(stepIndex: number, stepCount: number): number {
  return Math.max(0, Math.min(stepIndex, getFinishIndex(stepCount)))
}

function findIndex(session: CookingSession, recipeId: string): number {
  return session.recipes.findIndex((recipe) => recipe.recipeId === recipeId)
}
