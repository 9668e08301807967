import { CookingScreen } from "@/screens/cooking/CookingScreen"
import { HomeScreen } from "@/screens/home/HomeScreen"
import { StaleRecipesScreen } from "@/screens/home/StaleRecipesScreen"
import { SuggestionsScreen } from "@/screens/home/SuggestionsScreen"
import { AddToShoppingScreen } from "@/screens/plan/AddToShoppingScreen"
import { PlanEntryEditorScreen } from "@/screens/plan/PlanEntryEditorScreen"
import { PlanScreen } from "@/screens/plan/PlanScreen"

import { Stack, Tab, TASK_SCREEN_OPTIONS } from "../navigators"

export const homeTab = <Tab.Screen name="Home" component={HomeScreen} />
export const planTab = <Tab.Screen name="Plan" component={PlanScreen} />

export const planScreens = (
  <Stack.Group>
    <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
    <Stack.Screen name="StaleRecipes" component={StaleRecipesScreen} />
    <Stack.Screen
      name="PlanEntryEditor"
      component={PlanEntryEditorScreen}
      options={TASK_SCREEN_OPTIONS}
    />
    <Stack.Screen
      name="AddToShopping"
      component={AddToShoppingScreen}
      options={TASK_SCREEN_OPTIONS}
    />
    <Stack.Screen name="Cooking" component={CookingScreen} options={TASK_SCREEN_OPTIONS} />
  </Stack.Group>
)
