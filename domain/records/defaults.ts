import type { Collection, RecordFields } from "./types"

export const DEFAULT_SERVINGS = 2

/** The value of each field that a new record may omit. */
export const RECORD_DEFAULTS = {
  recipes: {
    baseServings: DEFAULT_SERVINGS,
    ingredients: [],
    steps: [],
    note: "",
    tags: [],
    photoUrls: [],
    audioUrls: [],
    visibility: "private",
    groupIds: [],
    sourceRecipeId: null,
    sourceUrl: null,
    origin: "manual",
    isDraft: false,
  },
  meal_records: {
    kind: "home",
    recipeId: null,
    title: "",
    photoUrls: [],
    note: "",
    restaurantName: null,
    wantRevisit: false,
    eventId: null,
    groupIds: [],
  },
  events: { yearly: false, scenePhotoUrls: [], note: "", groupIds: [] },
  plan_entries: { recipeId: null, text: "", servings: null, groupId: null },
  shopping_items: {
    quantity: null,
    quantityMax: null,
    unit: "",
    note: "",
    recipeId: null,
    recipeTitle: "",
    planEntryId: null,
    checked: false,
    groupId: null,
  },
  favorites: {},
} satisfies { [C in Collection]: Partial<RecordFields<C>> }

/** The fields of a new record: those without a default are required. */
export type NewRecordFields<C extends Collection> = Partial<RecordFields<C>> &
  Omit<RecordFields<C>, keyof (typeof RECORD_DEFAULTS)[C]>
