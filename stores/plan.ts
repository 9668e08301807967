import { array, boolean, object, string } from "yup"

import { createPersistedStore } from "./createPersistedStore"

interface PlanPreferences {
  /** The plan and list last chosen. It applies until the default group changes. */
  selection: { groupId: string | null; defaultGroupId: string | null } | null
  /** Groups for which the user declined to move their own plan and list. */
  declinedMoveGroupIds: string[]
  isChecklistHidden: boolean
}

const groupIdSchema = string().nullable().defined()

export const usePlanPreferences = createPersistedStore<PlanPreferences>({
  name: "plan",
  scope: "account",
  initialState: { selection: null, declinedMoveGroupIds: [], isChecklistHidden: false },
  schema: object({
    selection: object({ groupId: groupIdSchema, defaultGroupId: groupIdSchema }).nullable(),
    declinedMoveGroupIds: array(string().required()).required(),
    isChecklistHidden: boolean().required(),
  }),
})
