import { PhotoViewerScreen } from "@/screens/photos/PhotoViewerScreen"

import { Stack } from "../navigators"

export const mealsTab = null

export const mealScreens = (
  <Stack.Group>
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: "fade" }}
    />
  </Stack.Group>
)
