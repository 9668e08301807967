import { readFile } from "node:fs/promises"
import { basename } from "node:path"

import { createMemoryFile } from "@/dev/fakes/archiveFiles"
import { openArchive } from "@/domain/archives/archiveEntries"
import { scanRecipes } from "@/domain/archives/scanRecipes"
import { parseSectionHeading } from "@/domain/ingredients/parseIngredientLine"
import { archives } from "@/i18n/en/archives"

export async function predict({ path }: { path: string }): Promise<object> {
  const archive = await openArchive(createMemoryFile(basename(path), await readFile(path)))
  const { recipes, skipped } = await scanRecipes(archive, archives.noteLabels)
  return {
    recipes: recipes.map(({ draft, photoReaders }) => ({
      ...draft,
      ingredients: draft.ingredients.filter((line) => parseSectionHeading(line) === null),
      photoCount: photoReaders.length,
    })),
    skipped,
  }
}
