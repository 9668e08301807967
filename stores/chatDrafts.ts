import { array, object, string } from "yup"

import { createPersistedStore } from "./createPersistedStore"

export interface ChatDraft {
  groupId: string
  text: string
  /** Changes with the text, so that sending the same draft twice stores one message. */
  idempotencyKey: string
}

export const useChatDraftStore = createPersistedStore<{ drafts: ChatDraft[] }>({
  name: "chatDrafts",
  scope: "account",
  initialState: { drafts: [] },
  schema: object({
    drafts: array(
      object({
        groupId: string().required(),
        text: string().defined(),
        idempotencyKey: string().required(),
      }),
    ).required(),
  }),
})

export function getChatDraft(groupId: string): ChatDraft | undefined {
  return useChatDraftStore.getState().drafts.find((draft) => draft.groupId === groupId)
}

export function saveChatDraft(draft: ChatDraft): void {
  useChatDraftStore.setState(({ drafts }) => ({
    drafts: [...drafts.filter(({ groupId }) => groupId !== draft.groupId), draft],
  }))
}

export function retainChatDrafts(groupIds: string[]): void {
  useChatDraftStore.setState(({ drafts }) => ({
    drafts: drafts.filter(({ groupId }) => groupIds.includes(groupId)),
  }))
}
