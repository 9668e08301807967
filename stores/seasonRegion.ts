import { object, string } from "yup"

import { SEASON_REGIONS, type SeasonRegion } from "@/domain/seasonal/regions"

import { createPersistedStore } from "./createPersistedStore"

/** `region` is null until the user chooses one, and the device's country decides until then. */
export const useSeasonRegionStore = createPersistedStore<{ region: SeasonRegion | null }>({
  name: "seasonRegion",
  scope: "device",
  initialState: { region: null },
  schema: object({ region: string().oneOf(SEASON_REGIONS).nullable() }),
})
