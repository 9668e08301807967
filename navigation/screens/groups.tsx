import { CreateGroupScreen } from "@/screens/groups/CreateGroupScreen"
import { GroupInviteScreen } from "@/screens/groups/GroupInviteScreen"
import { GroupMembersScreen } from "@/screens/groups/GroupMembersScreen"
import { GroupScreen } from "@/screens/groups/GroupScreen"
import { GroupSharingScreen } from "@/screens/groups/GroupSharingScreen"
import { GroupsScreen } from "@/screens/groups/GroupsScreen"
import { JoinGroupScreen } from "@/screens/groups/JoinGroupScreen"

import { Stack, Tab, TASK_SCREEN_OPTIONS } from "../navigators"

export const groupsTab = <Tab.Screen name="Groups" component={GroupsScreen} />

export const groupScreens = (
  <Stack.Group>
    <Stack.Screen name="Group" component={GroupScreen} />
    <Stack.Screen name="CreateGroup" component={CreateGroupScreen} options={TASK_SCREEN_OPTIONS} />
    <Stack.Screen name="JoinGroup" component={JoinGroupScreen} options={TASK_SCREEN_OPTIONS} />
    <Stack.Screen name="GroupSharing" component={GroupSharingScreen} />
    <Stack.Screen name="GroupInvite" component={GroupInviteScreen} />
    <Stack.Screen name="GroupMembers" component={GroupMembersScreen} />
  </Stack.Group>
)
