import type { Recipe } from "@/domain/records/types"
import { useAuthorName } from "@/hooks/community/useAuthorName"
import { useMemberName } from "@/hooks/groups/useMemberName"
import { useIsOwnRecord } from "@/hooks/useAccount"

/** Returns who wrote `recipe`, or undefined for the user's own. */
export function useRecipeAuthor(
  recipe: Recipe & { authorName?: string | null },
): string | undefined {
  const isOwnRecord = useIsOwnRecord()
  const getAuthorName = useAuthorName()
  const getMemberName = useMemberName()
  const { ownerId, isOfficial, authorName } = recipe
  if (isOwnRecord(recipe)) return undefined
  // A synced group recipe has no author name; a stored community recipe has.
  return authorName === undefined
    ? getMemberName(ownerId)
    : getAuthorName({ isOfficial, authorName })
}
