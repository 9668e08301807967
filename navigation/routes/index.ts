import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import type { CalendarDate } from "@/domain/dates/calendarDate"

import type { AccountRoutes } from "./account"
import type { CommunityRoutes } from "./community"
import type { GroupRoutes } from "./groups"
import type { ImportRoutes } from "./imports"
import type { MealRoutes } from "./meals"
import type { PlanRoutes } from "./plan"
import type { RecipeRoutes } from "./recipes"

export type TabRoutes = {
  Home: undefined
  Recipes: { section?: "mine" | "community" } | undefined
  Meals: { section?: "timeline" | "events" | "places" } | undefined
  Plan: { section?: "calendar" | "shopping"; date?: CalendarDate } | undefined
  Groups: undefined
}

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  CommunityRoutes &
  GroupRoutes &
  ImportRoutes &
  MealRoutes &
  PlanRoutes &
  RecipeRoutes

export type StackScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>
export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>
