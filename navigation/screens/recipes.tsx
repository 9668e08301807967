import { LinkImportScreen } from "@/screens/recipes/LinkImportScreen"
import { RecipeDetailScreen } from "@/screens/recipes/RecipeDetailScreen"
import { RecipeEditorScreen } from "@/screens/recipes/RecipeEditorScreen"
import { RecipesScreen } from "@/screens/recipes/RecipesScreen"

import { Stack, Tab, TASK_SCREEN_OPTIONS } from "../navigators"

export const recipesTab = <Tab.Screen name="Recipes" component={RecipesScreen} />

export const recipeScreens = (
  <Stack.Group>
    <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
    <Stack.Screen
      name="RecipeEditor"
      component={RecipeEditorScreen}
      options={TASK_SCREEN_OPTIONS}
    />
    <Stack.Screen name="LinkImport" component={LinkImportScreen} options={TASK_SCREEN_OPTIONS} />
  </Stack.Group>
)
