import { LIMITS } from "@/domain/limits"

/** One UTF-16 unit takes at most three bytes in UTF-8. The rest is room for the envelope. */
const MAX_BATCH_LENGTH = LIMITS.pushBytes / 4

/** Splits `items` into batches within the server's limits on count and size. */
export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  const batches: Item[][] = []
  let batchLength = 0
  for (const item of items) {
    const itemLength = JSON.stringify(item).length
    const batch = batches.at(-1)
    batchLength += itemLength
    if (batch && batch.length < LIMITS.pushChangeCount && batchLength <= MAX_BATCH_LENGTH) {
      batch.push(item)
    } else {
      batches.push([item])
      batchLength = itemLength
    }
  }
  return batches
}
