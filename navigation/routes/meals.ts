import type { RecordFields } from "@/domain/records/types"

export type MealRoutes = {
  MealDetail: { mealId: string }
  /** Edits `mealId`, or starts a meal from `initialFields`. `addsPhoto` opens the photo menu. */
  MealEditor:
    | {
        mealId?: string
        addsPhoto?: boolean
        initialFields?: Partial<RecordFields<"meal_records">>
      }
    | undefined
  PlaceDetail: { placeKey: string }
  EventDetail: { eventId: string }
  EventEditor: { eventId?: string; initialFields?: Partial<RecordFields<"events">> } | undefined
  PhotoViewer: { photoUrls: string[]; initialIndex: number }
  SeasonalList: undefined
  SeasonalDetail: { ingredientId: string }
}
