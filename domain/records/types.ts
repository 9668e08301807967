import type { CalendarDate } from "@/domain/dates/calendarDate"

/** Fields that every synced record has. Callers never write them directly. */
export interface RecordMetadata {
  id: string
  /** The owning user. Null before the first push, and for a record that a group owns. */
  ownerId: string | null
  /** ISO timestamp from the creating device. It orders lists and never decides a conflict. */
  createdAt: string
  updatedAt: string
  deleted: boolean
}

export interface Ingredient {
  name: string
  quantity: number | null
  /** Upper bound of a range such as "2-3". */
  quantityMax: number | null
  unit: string
  note: string
  /** Heading that the row appears under, or an empty string. */
  section: string
}

export type RecipeVisibility = "private" | "group" | "community"
export type RecipeOrigin = "manual" | "photo" | "voice" | "meal" | "text" | "link" | "archive"

export interface Recipe extends RecordMetadata {
  title: string
  baseServings: number
  ingredients: Ingredient[]
  steps: string[]
  note: string
  tags: string[]
  photoUrls: string[]
  audioUrls: string[]
  visibility: RecipeVisibility
  groupIds: string[]
  isOfficial: boolean
  sourceRecipeId: string | null
  sourceUrl: string | null
  origin: RecipeOrigin
  isDraft: boolean
}

export type MealKind = "home" | "out"

export interface MealRecord extends RecordMetadata {
  date: CalendarDate
  kind: MealKind
  recipeId: string | null
  /** Free title, or a copy of the linked recipe's title. Empty for a photo-only record. */
  title: string
  photoUrls: string[]
  note: string
  restaurantName: string | null
  wantRevisit: boolean
  eventId: string | null
  groupIds: string[]
}

export interface MealEvent extends RecordMetadata {
  title: string
  date: CalendarDate
  yearly: boolean
  scenePhotoUrls: string[]
  note: string
  groupIds: string[]
}

/** A record that belongs to the group `groupId`, or to its user when `groupId` is null. */
export interface GroupOwnable {
  /** Immutable after creation. */
  groupId: string | null
  /** Set by the server. Null before the first push and after the author deletes their account. */
  addedBy: string | null
}

export type PlanEntryType = "recipe" | "text" | "eatOut" | "special"

export interface PlanEntry extends RecordMetadata, GroupOwnable {
  date: CalendarDate
  type: PlanEntryType
  recipeId: string | null
  /** Free text, or a copy of the linked recipe's title. */
  text: string
  servings: number | null
}

export interface ShoppingItem extends RecordMetadata, GroupOwnable {
  name: string
  quantity: number | null
  quantityMax: number | null
  unit: string
  note: string
  recipeId: string | null
  recipeTitle: string
  planEntryId: string | null
  checked: boolean
}

export interface Favorite extends RecordMetadata {
  recipeId: string
}

export interface RecordsByCollection {
  recipes: Recipe
  meal_records: MealRecord
  events: MealEvent
  plan_entries: PlanEntry
  shopping_items: ShoppingItem
  favorites: Favorite
}

export type Collection = keyof RecordsByCollection

/** The fields of a record that a user writes. */
export type RecordFields<C extends Collection> = Omit<
  RecordsByCollection[C],
  keyof RecordMetadata | "isOfficial" | "addedBy"
>
