import { useNavigation } from "@react-navigation/native"
import type { NativeStackNavigationProp } from "@react-navigation/native-stack"

import type { RootRoutes } from "@/navigation/routes"

/** To open a tab from a stack screen, call `popTo("Tabs", { screen, params })`. */
export function useRootNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>()
}
