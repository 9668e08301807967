export type CommunityRoutes = {
  Arrangements: { recipeId: string }
  Report: { targetType: "recipe" | "meal" | "message" | "user"; targetId: string }
  BlockedUsers: undefined
  ArchiveImport: undefined
  Backup: undefined
}
