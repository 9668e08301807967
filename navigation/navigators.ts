import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack"

import type { RootRoutes, TabRoutes } from "./routes"

export const Stack = createNativeStackNavigator<RootRoutes>()
export const Tab = createBottomTabNavigator<TabRoutes>()

/** Options of a form or task that rises from the bottom and has a close button. */
export const TASK_SCREEN_OPTIONS: NativeStackNavigationOptions = { animation: "slide_from_bottom" }
