import { toCalendarDate, type CalendarDate } from "@/domain/dates/calendarDate"

interface ChatMessage {
  userId: string
  sequence: number
  createdAt: string
}

export interface ChatRow<Message> {
  message: Message
  isOwn: boolean
  /** Set on the first message of each day. */
  dateHeading: CalendarDate | null
  isFirstUnread: boolean
  /** False when the message continues the previous one's author. */
  showsAuthor: boolean
}

/** Lays out `messages`, which are ordered oldest first. */
export function listChatRows<Message extends ChatMessage>(
  messages: readonly Message[],
  viewerId: string,
  firstUnreadSequence: number | null,
): ChatRow<Message>[] {
  const firstUnread = messages.find(
    ({ sequence, userId }) =>
      firstUnreadSequence !== null && sequence >= firstUnreadSequence && userId !== viewerId,
  )
  return messages.map((message, index) => {
    const previous = messages[index - 1]
    const date = toCalendarDate(new Date(message.createdAt))
    const startsDay = !previous || toCalendarDate(new Date(previous.createdAt)) !== date
    const isFirstUnread = message === firstUnread
    return {
      message,
      isOwn: message.userId === viewerId,
      dateHeading: startsDay ? date : null,
      isFirstUnread,
      showsAuthor: startsDay || isFirstUnread || previous.userId !== message.userId,
    }
  })
}
