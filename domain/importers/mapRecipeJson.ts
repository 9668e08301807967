import type { JsonObject } from "@/domain/json"

import { mapCroutonRecipe } from "./crouton"
import type { MappedRecipe, NoteLabels } from "./draftParts"
import { readObjects } from "./jsonValues"
import { mapMealieRecipe } from "./mealie"
import { mapMelaRecipe } from "./mela"
import { mapPaprikaRecipe } from "./paprika"
import { findSchemaOrgRecipes, mapSchemaOrgRecipe } from "./schemaOrg"

interface RecipeFormat {
  extension?: string
  /** Keys that no later format in `FORMATS` has. They identify a file that was renamed. */
  distinctiveKeys: string[]
  mapRecipe: (recipe: JsonObject, labels: NoteLabels) => MappedRecipe
}

const mapSchemaOrgNode: RecipeFormat["mapRecipe"] = (recipe, labels) => ({
  draft: mapSchemaOrgRecipe(recipe, labels),
  base64Photos: [],
})

const FORMATS: RecipeFormat[] = [
  {
    distinctiveKeys: ["slug", "recipe_ingredient", "recipeServings", "orgURL"],
    mapRecipe: mapMealieRecipe,
  },
  { distinctiveKeys: ["recipeIngredient", "recipeInstructions"], mapRecipe: mapSchemaOrgNode },
  { extension: ".paprikarecipe", distinctiveKeys: ["directions"], mapRecipe: mapPaprikaRecipe },
  {
    extension: ".melarecipe",
    distinctiveKeys: ["wantToCook", "instructions"],
    mapRecipe: mapMelaRecipe,
  },
  { extension: ".crumb", distinctiveKeys: ["defaultScale"], mapRecipe: mapCroutonRecipe },
]

export const RECIPE_EXTENSIONS = [
  ".json",
  ".jsonld",
  ...FORMATS.flatMap((format) => format.extension ?? []),
]

/** Maps each recipe in one parsed file. Returns an empty list for JSON of an unknown format. */
export function mapRecipeJson(json: unknown, path: string, labels: NoteLabels): MappedRecipe[] {
  const lowerCasePath = path.toLowerCase()
  const pathFormat = FORMATS.find(({ extension }) => extension && lowerCasePath.endsWith(extension))

  return readObjects(json).flatMap((object) => {
    if (pathFormat) return [pathFormat.mapRecipe(object, labels)]
    const nodes = findSchemaOrgRecipes(object)
    if (nodes.length > 0) return nodes.map((node) => mapSchemaOrgNode(node, labels))
    const format = FORMATS.find(({ distinctiveKeys }) =>
      distinctiveKeys.some((key) => key in object),
    )
    return format ? [format.mapRecipe(object, labels)] : []
  })
}
