import { object, string } from "yup"

import { createPersistedStore } from "./createPersistedStore"

/** The group that new meals, plan entries and shopping items are shared with. */
export const useDefaultGroupStore = createPersistedStore<{ groupId: string | null }>({
  name: "defaultGroup",
  scope: "account",
  initialState: { groupId: null },
  schema: object({ groupId: string().nullable().defined() }),
})

export function setDefaultGroupId(groupId: string | null): void {
  useDefaultGroupStore.setState({ groupId })
}
