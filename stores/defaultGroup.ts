import { boolean, object, string } from "yup"

import { createPersistedStore } from "./createPersistedStore"

/** The group that new meals, plan entries and shopping items are shared with. */
export const useDefaultGroupStore = createPersistedStore<{
  groupId: string | null
  isChosen: boolean
}>({
  name: "defaultGroup",
  scope: "account",
  initialState: { groupId: null, isChosen: false },
  schema: object({ groupId: string().nullable().defined(), isChosen: boolean().required() }),
})

export function setDefaultGroupId(groupId: string | null): void {
  useDefaultGroupStore.setState({ groupId, isChosen: true })
}

export function keepDefaultGroup(): void {
  useDefaultGroupStore.setState({ isChosen: true })
}
