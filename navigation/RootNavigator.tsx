import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useReducedMotion } from "react-native-reanimated"

import { StoredRecipeRefresher } from "@/components/community/StoredRecipeRefresher"
import { TimerAlarm } from "@/components/cooking/TimerAlarm"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { useGroupEvents } from "@/hooks/groups/useGroupEvents"
import { useInviteLinks } from "@/hooks/groups/useInviteLinks"
import { useTheme } from "@/theme/ThemeProvider"

import { navigationRef } from "./navigationRef"
import { Stack } from "./navigators"
import { accountScreens } from "./screens/account"
import { communityScreens } from "./screens/community"
import { groupScreens } from "./screens/groups"
import { importScreens } from "./screens/imports"
import { mealScreens } from "./screens/meals"
import { planScreens } from "./screens/plan"
import { recipeScreens } from "./screens/recipes"
import { TabNavigator } from "./TabNavigator"

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme()
  const isMotionReduced = useReducedMotion()
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <SyncBanner onSignIn={() => navigationRef.navigate("SignIn")}>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {recipeScreens}
          {importScreens}
          {mealScreens}
          {planScreens}
          {groupScreens}
          {communityScreens}
          {accountScreens}
        </Stack.Navigator>
      </SyncBanner>
      <TimerAlarm />
      <GroupListeners />
      <StoredRecipeRefresher />
    </NavigationContainer>
  )
}

/** Rendered after the navigator, so that an invite link can navigate as soon as this mounts. */
function GroupListeners(): null {
  useGroupEvents()
  useInviteLinks()
  return null
}
