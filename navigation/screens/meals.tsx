import { EventDetailScreen } from "@/screens/events/EventDetailScreen"
import { EventEditorScreen } from "@/screens/events/EventEditorScreen"
import { MealDetailScreen } from "@/screens/meals/MealDetailScreen"
import { MealEditorScreen } from "@/screens/meals/MealEditorScreen"
import { MealsScreen } from "@/screens/meals/MealsScreen"
import { PlaceDetailScreen } from "@/screens/meals/PlaceDetailScreen"
import { PhotoViewerScreen } from "@/screens/photos/PhotoViewerScreen"
import { SeasonalDetailScreen } from "@/screens/seasonal/SeasonalDetailScreen"
import { SeasonalListScreen } from "@/screens/seasonal/SeasonalListScreen"

import { Stack, Tab, TASK_SCREEN_OPTIONS } from "../navigators"

export const mealsTab = <Tab.Screen name="Meals" component={MealsScreen} />

export const mealScreens = (
  <Stack.Group>
    <Stack.Screen name="MealDetail" component={MealDetailScreen} />
    <Stack.Screen name="MealEditor" component={MealEditorScreen} options={TASK_SCREEN_OPTIONS} />
    <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
    <Stack.Screen name="EventEditor" component={EventEditorScreen} options={TASK_SCREEN_OPTIONS} />
    <Stack.Screen name="SeasonalList" component={SeasonalListScreen} />
    <Stack.Screen name="SeasonalDetail" component={SeasonalDetailScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: "fade" }}
    />
  </Stack.Group>
)
