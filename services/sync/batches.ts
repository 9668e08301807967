import { LIMITS } from "@/domain/limits"

/** One UTF-16 unit takes at most three bytes in UTF-8. The rest is room for the envelope. */
const MAX_BATCH_LENGTH = LIMITS.pushBytes / 4

/** Yields `items` in batches within the server's limits on count and size. */
export function* splitIntoBatches<Item>(items: readonly Item[]): Generator<Item[]> {
  let batch: Item[] = []
  let batchLength = 0
  for (const item of items) {
    const itemLength = JSON.stringify(item).length
    const isFull =
      batch.length === LIMITS.pushChangeCount || batchLength + itemLength > MAX_BATCH_LENGTH
    if (isFull && batch.length > 0) {
      yield batch
      batch = []
      batchLength = 0
    }
    batch.push(item)
    batchLength += itemLength
  }
  if (batch.length > 0) yield batch
}
