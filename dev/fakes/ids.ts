import { v4 as createRandomUuid } from "uuid"

import type { Ids } from "@/services/device/ids"

/** `getRandom` returns a number in [0, 1); a seeded generator gives repeatable ids. */
export function createFakeIds(getRandom: () => number = Math.random): Ids {
  return {
    createUuid: () =>
      createRandomUuid({ random: Uint8Array.from({ length: 16 }, () => getRandom() * 256) }),
  }
}
