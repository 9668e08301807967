export type CommunityRoutes = {
  Arrangements: { recipeId: string }
  ArrangementComparison: { recipeId: string; arrangementId: string }
  Report: { targetType: "recipe" | "meal" | "message" | "user"; targetId: string }
  BlockedUsers: undefined
  /** Either screen accepts either kind of file. `isRestore` only changes the introduction. */
  ArchiveImport: { isRestore?: boolean } | undefined
  Backup: undefined
}
