import type { ReactElement } from "react"

import { AppTabBar } from "./AppTabBar"
import { Tab } from "./navigators"
import { groupsTab } from "./screens/groups"
import { mealsTab } from "./screens/meals"
import { homeTab, planTab } from "./screens/plan"
import { recipesTab } from "./screens/recipes"

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <AppTabBar {...props} />}
    >
      {homeTab}
      {recipesTab}
      {mealsTab}
      {planTab}
      {groupsTab}
    </Tab.Navigator>
  )
}
