export const REQUEST_LIFETIME_DAYS = 30
const REQUEST_LIFETIME_MS = REQUEST_LIFETIME_DAYS * 86_400_000

interface DishRequest {
  id: string
  userId: string
  dishName: string
  normalizedName: string
  createdAt: string
}

export interface RequestedDish {
  normalizedName: string
  /** As the first requester wrote it. */
  dishName: string
  /** The viewer's request for this dish, if any. */
  ownRequestId: string | null
  /** In the order that they asked. */
  otherUserIds: string[]
  /** True when two or more members want the dish. */
  isOverlap: boolean
  lastRequestedAt: string
}

/** Merges unexpired requests by normalized name. The most wanted come first, then the newest. */
export function listRequestedDishes(
  requests: readonly DishRequest[],
  viewerId: string,
  nowMs: number,
): RequestedDish[] {
  const oldestFirst = requests
    .filter((request) => nowMs - Date.parse(request.createdAt) < REQUEST_LIFETIME_MS)
    .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt))
  const dishes = new Map<string, RequestedDish>()
  for (const { id, userId, dishName, normalizedName, createdAt } of oldestFirst) {
    const dish: RequestedDish = dishes.get(normalizedName) ?? {
      normalizedName,
      dishName,
      ownRequestId: null,
      otherUserIds: [],
      isOverlap: false,
      lastRequestedAt: createdAt,
    }
    if (userId === viewerId) dish.ownRequestId = id
    else if (!dish.otherUserIds.includes(userId)) dish.otherUserIds.push(userId)
    dish.isOverlap = countRequesters(dish) > 1
    dish.lastRequestedAt = createdAt
    dishes.set(normalizedName, dish)
  }
  return [...dishes.values()].sort(
    (left, right) =>
      countRequesters(right) - countRequesters(left) ||
      Date.parse(right.lastRequestedAt) - Date.parse(left.lastRequestedAt),
  )
}

function countRequesters(dish: RequestedDish): number {
  return dish.otherUserIds.length + (dish.ownRequestId === null ? 0 : 1)
}
