import { formatIngredientLine } from "@/domain/ingredients/formatAmount"
import type { Recipe } from "@/domain/records/types"

import {
  BACKUP_COLLECTIONS,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getMediaPath,
  type Journal,
  listMedia,
  MANIFEST_PATH,
} from "./backupFormat"
import type { ProgressCallback } from "./scanRecipes"
import type { ZipWriter } from "./zipWriter"

const RECORDS_PER_ENTRY = 100
/** Sharing and ownership belong to an account, and a backup restores without one. */
const OMITTED_FIELDS = new Set([
  "ownerId",
  "addedBy",
  "groupId",
  "groupIds",
  "visibility",
  "isOfficial",
  "deleted",
  "updatedAt",
])

interface BackupOptions {
  hasAccount: boolean
  /** Resolves to null for a file that cannot be had, which the backup then goes without. */
  readMedia: (url: string) => Promise<Uint8Array | null>
  onProgress?: ProgressCallback
}

export async function writeBackup(
  journal: Journal,
  zip: ZipWriter,
  { hasAccount, readMedia, onProgress }: BackupOptions,
): Promise<{ missingMediaCount: number }> {
  const media = [...journal.recipes, ...journal.meal_records, ...journal.events].flatMap(listMedia)
  const urlsByPath = new Map(media.map(({ url, field }) => [getMediaPath(url, field), url]))
  let missingMediaCount = 0

  const tasks = [
    () =>
      zip.addJson(MANIFEST_PATH, { format: BACKUP_FORMAT, version: BACKUP_VERSION, hasAccount }),
    ...BACKUP_COLLECTIONS.flatMap((collection) =>
      splitIntoPages(journal[collection]).map(
        (records, index) => () =>
          zip.addJson(`records/${collection}/${index + 1}.json`, records.map(omitAccountFields)),
      ),
    ),
    ...journal.recipes.map(
      (recipe) => () => zip.addJson(`recipes/${recipe.id}.json`, toSchemaOrgRecipe(recipe)),
    ),
    ...Array.from(urlsByPath, ([path, url]) => async () => {
      const bytes = await readMedia(url)
      if (bytes) await zip.addBytes(path, bytes)
      else missingMediaCount += 1
    }),
  ]
  for (const [index, runTask] of tasks.entries()) {
    await runTask()
    await onProgress?.(index + 1, tasks.length)
  }
  await zip.finish()
  return { missingMediaCount }
}

function splitIntoPages(records: readonly object[]): object[][] {
  return Array.from({ length: Math.ceil(records.length / RECORDS_PER_ENTRY) }, (_, index) =>
    records.slice(index * RECORDS_PER_ENTRY, (index + 1) * RECORDS_PER_ENTRY),
  )
}

function omitAccountFields(record: object): object {
  return Object.fromEntries(Object.entries(record).filter(([key]) => !OMITTED_FIELDS.has(key)))
}

function toSchemaOrgRecipe(recipe: Recipe): object {
  return {
    "@context": "https://schema.org",
    "@type": "Recipe",
    name: recipe.title,
    description: recipe.note,
    dateCreated: recipe.createdAt,
    url: recipe.sourceUrl ?? undefined,
    image: recipe.photoUrls.map((url) => `../${getMediaPath(url, "photoUrls")}`),
    keywords: recipe.tags.join(", "),
    recipeYield: recipe.baseServings,
    recipeIngredient: recipe.ingredients.flatMap((ingredient, index) => {
      const { section } = ingredient
      const startsSection = section !== "" && section !== recipe.ingredients[index - 1]?.section
      return [...(startsSection ? [`${section}:`] : []), formatIngredientLine(ingredient)]
    }),
    recipeInstructions: recipe.steps.map((text) => ({ "@type": "HowToStep", text })),
  }
}
