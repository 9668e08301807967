import type { RecordsByCollection } from "@/domain/records/types"
import type { components } from "@/services/api/generated/schema"

type Schemas = components["schemas"]

export type PushedChange = Required<Schemas["Change"]>
export type PushResult = Schemas["PushResponse"]["results"][number]

interface ServerRecords {
  recipes: Schemas["SyncedRecipe"]
  meal_records: Schemas["SyncedMealRecord"]
  events: Schemas["SyncedMealEvent"]
  plan_entries: Schemas["SyncedPlanEntry"]
  shopping_items: Schemas["SyncedShoppingItem"]
  favorites: Schemas["SyncedFavorite"]
}

type RequireAssignable<Source extends Target, Target> = Source

/**
 * The record types of `domain/` import nothing from the API. This type compiles only while they
 * and the server's schemas are assignable to each other.
 * @public
 */
export type RecordTypeCheck = [
  RequireAssignable<ServerRecords, RecordsByCollection>,
  RequireAssignable<RecordsByCollection, ServerRecords>,
]
