import type { Group } from "@/services/groups/types"

import { TEST_ACCOUNT } from "./createTestServices"

export const OTHER_MEMBER = {
  id: "22222222-2222-4222-8222-222222222222",
  displayName: "Ken",
  joinedAt: "2026-02-01T12:00:00Z",
}

/** A group that the test account owns, with one other member. */
export function buildGroup(fields: Partial<Group> = {}): Group {
  const { id, displayName } = TEST_ACCOUNT
  return {
    id: "33333333-3333-4333-8333-333333333333",
    name: "Family",
    ownerId: id,
    members: [{ id, displayName, joinedAt: "2026-01-01T12:00:00Z" }, OTHER_MEMBER],
    inviteCode: "ABCD2345",
    inviteExpiresAt: "2999-01-01T12:00:00Z",
    lastReadSequence: 0,
    unreadMessageCount: 0,
    ...fields,
  }
}
