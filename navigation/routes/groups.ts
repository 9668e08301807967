export type GroupRoutes = {
  Group: { groupId: string; section?: "meals" | "requests" | "chat" }
  JoinGroup: { inviteCode?: string } | undefined
}
