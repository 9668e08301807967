import { ApiError } from "@/services/api/ApiError"
import type { components } from "@/services/api/generated/schema"
import type { Realtime } from "@/services/realtime/Realtime"

import type { ChatMessage, MessagePage } from "./types"

type Acknowledgement<Data> =
  { ok: true; data: Data } | { ok: false; error: components["schemas"]["ErrorResponse"] }

async function emitEvent<Data>(realtime: Realtime, event: string, payload: object): Promise<Data> {
  const acknowledgement = await realtime.emit<Acknowledgement<Data>>(event, payload)
  if (acknowledgement.ok) return acknowledgement.data
  throw new ApiError(acknowledgement.error.code, acknowledgement.error.message)
}

export function joinGroupChat(
  realtime: Realtime,
  groupId: string,
): Promise<Pick<MessagePage, "latestSequence">> {
  return emitEvent(realtime, "group:join", { groupId })
}

/** The server stores one message per `idempotencyKey`, so a retry cannot repeat it. */
export function sendChatMessage(
  realtime: Realtime,
  message: { groupId: string; idempotencyKey: string; text: string },
): Promise<ChatMessage> {
  return emitEvent(realtime, "chat:send", message)
}
