import { addCalendarDays, type CalendarDate } from "@/domain/dates/calendarDate"
import type { CookStats } from "@/domain/recipes/cookStats"
import type { MealRecord, PlanEntry, Recipe } from "@/domain/records/types"
import { normalizeName } from "@/domain/text/normalize"

const MAX_SUGGESTION_COUNT = 10
const RECENTLY_EATEN_DAY_COUNT = 2
const GROUP_RECORD_DAY_COUNT = 30
/** One record by another member counts as much as this many of the user's own cooks. */
const GROUP_RECORD_WEIGHT = 3

interface GroupMeal extends Pick<MealRecord, "date" | "kind" | "recipeId" | "title"> {
  authorName: string
}

export type SuggestionReason =
  | { type: "group"; authorName: string; date: CalendarDate }
  | { type: "cooked"; cookCount: number }
  | { type: "untried" }
  | { type: "eatenRecently" }

export interface Suggestion {
  title: string
  /** Undefined for a dish that a member recorded and that the user has no recipe for. */
  recipe?: Recipe
  reason: SuggestionReason
}

interface SuggestionInput {
  today: CalendarDate
  recipes: readonly Recipe[]
  cookStats: ReadonlyMap<string, CookStats>
  meals: readonly MealRecord[]
  planEntries: readonly PlanEntry[]
  /** Other members' recent records. */
  groupMeals: readonly GroupMeal[]
}

interface Candidate {
  title: string
  name: string
  recipe?: Recipe
  cookCount: number
  groupMeals: GroupMeal[]
}

type DishReference = { recipeId: string | null; title: string }

/**
 * Ranks by cook count and the group's recent records, then fills with untried recipes. What the
 * user ate in the past two days comes last, and what is planned today is left out.
 */
export function rankSuggestions(input: SuggestionInput): Suggestion[] {
  const { today, meals, planEntries } = input
  const recentDate = addCalendarDays(today, -RECENTLY_EATEN_DAY_COUNT)
  const isEatenRecently = createDishMatcher(
    meals.filter((meal) => meal.date >= recentDate && meal.date <= today),
  )
  const isPlannedToday = createDishMatcher(
    planEntries
      .filter((entry) => entry.date === today)
      .map((entry) => ({ recipeId: entry.recipeId, title: entry.text })),
  )
  const candidates = listCandidates(input)
    .filter((candidate) => !isPlannedToday(candidate))
    .map((candidate) => ({
      candidate,
      isRecent: isEatenRecently(candidate),
      score: candidate.cookCount + GROUP_RECORD_WEIGHT * candidate.groupMeals.length,
    }))
  return candidates
    .sort((a, b) => Number(a.isRecent) - Number(b.isRecent) || b.score - a.score)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ candidate, isRecent }) => ({
      title: candidate.title,
      recipe: candidate.recipe,
      reason: isRecent ? { type: "eatenRecently" } : getReason(candidate),
    }))
}

function listCandidates({ today, recipes, cookStats, groupMeals }: SuggestionInput): Candidate[] {
  const candidates: Candidate[] = recipes
    .filter((recipe) => !recipe.isDraft)
    .map((recipe) => ({
      title: recipe.title,
      name: normalizeName(recipe.title),
      recipe,
      cookCount: cookStats.get(recipe.id)?.cookCount ?? 0,
      groupMeals: [],
    }))
  const candidatesById = new Map<string | null | undefined, Candidate>()
  const candidatesByName = new Map<string, Candidate>()
  for (const candidate of candidates) {
    candidatesById.set(candidate.recipe?.id, candidate)
    candidatesByName.set(candidate.name, candidate)
  }

  const oldestDate = addCalendarDays(today, -GROUP_RECORD_DAY_COUNT)
  for (const meal of groupMeals) {
    const name = normalizeName(meal.title)
    if (meal.kind === "out" || meal.date < oldestDate || name === "") continue
    const candidate = candidatesById.get(meal.recipeId) ?? candidatesByName.get(name)
    if (candidate) {
      candidate.groupMeals.push(meal)
    } else {
      const dish = { title: meal.title, name, cookCount: 0, groupMeals: [meal] }
      candidates.push(dish)
      candidatesByName.set(name, dish)
    }
  }
  return candidates
}

/** A dish matches by its recipe or by its title, since many records have no recipe link. */
function createDishMatcher(dishes: DishReference[]): (candidate: Candidate) => boolean {
  const recipeIds = new Set<string | null | undefined>(dishes.map((dish) => dish.recipeId))
  const names = new Set(dishes.map((dish) => normalizeName(dish.title)))
  return (candidate) => recipeIds.has(candidate.recipe?.id) || names.has(candidate.name)
}

function getReason({ cookCount, groupMeals }: Candidate): SuggestionReason {
  if (groupMeals.length > 0) {
    const { authorName, date } = groupMeals.reduce((a, b) => (b.date > a.date ? b : a))
    return { type: "group", authorName, date }
  }
  return cookCount > 0 ? { type: "cooked", cookCount } : { type: "untried" }
}
