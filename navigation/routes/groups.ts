export type GroupSection = "meals" | "requests" | "chat"

export type GroupRoutes = {
  Group: { groupId: string; section?: GroupSection }
  CreateGroup: undefined
  JoinGroup: { inviteCode?: string } | undefined
  /** Asks whether to share with the group by default, and then opens it. */
  GroupSharing: { groupId: string }
  GroupInvite: { groupId: string }
  GroupMembers: { groupId: string }
}
