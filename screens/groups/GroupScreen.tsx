import type { ReactElement } from "react"

import { ChatComposer } from "@/components/groups/ChatComposer"
import { ChatList } from "@/components/groups/ChatList"
import { FeedList } from "@/components/groups/FeedList"
import { GroupBoundary } from "@/components/groups/GroupBoundary"
import { GroupHeader } from "@/components/groups/GroupHeader"
import { RequestList } from "@/components/groups/RequestList"
import { Screen } from "@/components/Screen"
import type { StackScreenProps } from "@/navigation/routes"

export function GroupScreen({ navigation, route }: StackScreenProps<"Group">): ReactElement {
  const { groupId, section = "meals" } = route.params
  return (
    <GroupBoundary groupId={groupId}>
      {(group) => (
        <Screen
          layout="fixed"
          header={
            <GroupHeader
              group={group}
              section={section}
              onSectionChange={(newSection) => navigation.setParams({ section: newSection })}
            />
          }
          footer={section === "chat" && <ChatComposer groupId={groupId} />}
        >
          {section === "meals" && <FeedList group={group} />}
          {section === "requests" && <RequestList groupId={groupId} />}
          {section === "chat" && <ChatList group={group} />}
        </Screen>
      )}
    </GroupBoundary>
  )
}
