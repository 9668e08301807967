import { useMutation } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { LIMITS } from "@/domain/limits"
import { sanitizeText } from "@/domain/sync/sanitizeFields"
import { countCodePoints } from "@/domain/text/codePoints"
import { receiveMessage } from "@/hooks/queries/useMessages"
import { useIsOffline } from "@/hooks/useIsOffline"
import { useServices } from "@/hooks/useServices"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import { sendChatMessage } from "@/services/groups/chatSocket"
import { getChatDraft, saveChatDraft, useChatDraftStore, type ChatDraft } from "@/stores/chatDrafts"

interface ChatComposer {
  text: string
  errorMessage: string | undefined
  isOffline: boolean
  canSend: boolean
  setText(text: string): void
  sendDraft(): void
}

/** The draft stays in the field, and on the device, until the server has acknowledged it. */
export function useChatComposer(groupId: string): ChatComposer {
  const { t } = useTranslation()
  const { device, queryClient, realtime } = useServices()
  const isOffline = useIsOffline()
  const draft = useChatDraftStore(({ drafts }) => drafts.find((item) => item.groupId === groupId))
  const text = draft?.text ?? ""
  const length = countCodePoints(text.trim())
  const limit = LIMITS.chatMessageLength

  function setText(newText: string): void {
    saveChatDraft({ groupId, text: newText, idempotencyKey: device.ids.createUuid() })
  }

  const sending = useMutation({
    mutationFn: (sentDraft: ChatDraft) =>
      sendChatMessage(realtime, { ...sentDraft, text: sanitizeText(sentDraft.text).trim() }),
    onSuccess(message, sentDraft) {
      receiveMessage(queryClient, message)
      // The user may have typed on during the wait.
      const currentText = getChatDraft(groupId)?.text ?? ""
      if (currentText.startsWith(sentDraft.text)) setText(currentText.slice(sentDraft.text.length))
    },
  })

  function getError(): string | undefined {
    if (length > limit) return t("groups.chat.tooLong", { length, limit })
    if (!sending.error || sending.variables !== draft) return undefined
    return t("groups.chat.sendFailed", { reason: getErrorMessage(sending.error, t) })
  }

  return {
    text,
    errorMessage: getError(),
    isOffline,
    canSend: length > 0 && length <= limit && !isOffline && !sending.isPending,
    setText,
    sendDraft: () => draft && sending.mutate(draft),
  }
}
