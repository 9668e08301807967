import { listChatRows } from "./chatRows"

function createMessage(sequence: number, userId: string, day = 10) {
  return { sequence, userId, createdAt: new Date(2027, 2, day, 18, sequence).toISOString() }
}

it("heads the first message of each day with its date", () => {
  const messages = [createMessage(1, "ken", 9), createMessage(2, "ken"), createMessage(3, "ken")]

  const headings = listChatRows(messages, "mio", null).map((row) => row.dateHeading)

  expect(headings).toEqual(["2027-03-09", "2027-03-10", null])
})

it("names the author once for consecutive messages", () => {
  const messages = [createMessage(1, "ken"), createMessage(2, "ken"), createMessage(3, "aya")]

  const rows = listChatRows(messages, "mio", null)

  expect(rows.map((row) => row.showsAuthor)).toEqual([true, false, true])
})

it("marks the first unread message that another member wrote", () => {
  const messages = [createMessage(1, "ken"), createMessage(2, "mio"), createMessage(3, "ken")]

  const rows = listChatRows(messages, "mio", 2)

  expect(rows.map((row) => row.isFirstUnread)).toEqual([false, false, true])
})
