import type { RecordFields } from "@/domain/records/types"

export type MealRoutes = {
  MealDetail: { mealId: string }
  MealEditor: { mealId?: string; initialFields?: Partial<RecordFields<"meal_records">> } | undefined
  EventDetail: { eventId: string }
  EventEditor: { eventId?: string; initialFields?: Partial<RecordFields<"events">> } | undefined
  PhotoViewer: { photoUrls: string[]; initialIndex: number }
  SeasonalList: undefined
  SeasonalDetail: { ingredientId: string }
}
