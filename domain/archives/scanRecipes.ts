import { strToU8 } from "fflate"

import type { MappedRecipe, NoteLabels } from "@/domain/importers/draftParts"
import { mapRecipeJson, RECIPE_EXTENSIONS } from "@/domain/importers/mapRecipeJson"
import { LIMITS } from "@/domain/limits"
import type { RecipeDraft } from "@/domain/recipes/draft"

import { type Archive, MAX_RETAINED_CHARACTER_COUNT, readJsonEntry } from "./archiveEntries"
import { ArchiveError, EntryError, type SkippedItem } from "./errors"
import type { ArchiveEntry } from "./zipReader"

export interface ScannedRecipe {
  draft: RecipeDraft
  /** Each reads one photo from the archive, so that a scan keeps no photo in memory. */
  photoReaders: (() => Promise<Uint8Array>)[]
}

export interface RecipeScan {
  recipes: ScannedRecipe[]
  skipped: SkippedItem[]
}

/** Is awaited after each item, so that the caller can yield to the event loop or cancel. */
export type ProgressCallback = (completedCount: number, totalCount: number) => Promise<void>

const NESTED_ARCHIVE_EXTENSIONS = [".zip", ".paprikarecipes", ".melarecipes"]
const PHOTO_EXTENSIONS = [".jpg", ".jpeg", ".png", ".webp", ".heic"]

/** Reads every recipe of another app's export. An unreadable entry is reported and skipped. */
export async function scanRecipes(
  { name: fileName, entries, isZip }: Archive,
  labels: NoteLabels,
  onProgress?: ProgressCallback,
): Promise<RecipeScan> {
  const recipeEntries = isZip ? filterByExtension(entries, RECIPE_EXTENSIONS) : entries
  const entriesByPath = new Map(entries.map((entry) => [entry.path.toLowerCase(), entry]))
  const nestedArchives = isZip ? filterByExtension(entries, NESTED_ARCHIVE_EXTENSIONS) : []
  const scan: RecipeScan = {
    recipes: [],
    skipped: nestedArchives.map(({ path }) => ({ name: path, reason: "nestedArchive" })),
  }
  if (recipeEntries.length + nestedArchives.length === 0) {
    throw new ArchiveError("unsupportedFormat", `File ${fileName} has no recipe entry`)
  }

  const readRecipes = createRecipeReader(labels)
  let byteCount = 0
  let characterCount = 0
  for (const [index, entry] of recipeEntries.entries()) {
    const name = entry.path.normalize("NFC")
    try {
      const content = await readRecipes(entry)
      byteCount += content.byteCount
      if (content.recipes.length === 0) scan.skipped.push({ name, reason: "notRecipe" })
      const photoEntry = content.recipes.length === 1 && findPhotoEntry(entry, entriesByPath)
      content.recipes.forEach(({ draft, base64Photos }, recipeIndex) => {
        if (!draft.title) return scan.skipped.push({ name, reason: "noTitle" })
        characterCount += JSON.stringify(draft).length
        const embeddedReaders = createPhotoReaders(
          readRecipes,
          entry,
          recipeIndex,
          base64Photos.length,
        )
        scan.recipes.push({ draft, photoReaders: photoEntry ? [photoEntry.read] : embeddedReaders })
      })
    } catch (error) {
      if (!(error instanceof EntryError)) throw error
      if (error.reason === "entryTooLarge") byteCount += LIMITS.archiveEntryBytes
      scan.skipped.push({ name, reason: error.reason })
    }
    // The ZIP directory does not declare what gzip entries expand to.
    if (byteCount > LIMITS.archiveBytes || characterCount > MAX_RETAINED_CHARACTER_COUNT) {
      throw new ArchiveError("tooLarge", `File ${fileName} expands past byteCount=${byteCount}`)
    }
    if (scan.recipes.length + scan.skipped.length > LIMITS.archiveEntryCount) {
      throw new ArchiveError("tooManyEntries", `File ${fileName} has too many recipes`)
    }
    await onProgress?.(index + 1, recipeEntries.length)
  }
  return scan
}

type RecipeReader = (entry: ArchiveEntry) => Promise<{ recipes: MappedRecipe[]; byteCount: number }>

/** Caches the latest entry, because the photos of one recipe are read one after another. */
function createRecipeReader(labels: NoteLabels): RecipeReader {
  let latest: { entry: ArchiveEntry; content: ReturnType<RecipeReader> } | undefined
  const mapEntry: RecipeReader = async (entry) => {
    const { json, byteCount } = await readJsonEntry(entry)
    return { recipes: mapRecipeJson(json, entry.path, labels), byteCount }
  }
  return (entry) => {
    if (latest?.entry !== entry) latest = { entry, content: mapEntry(entry) }
    return latest.content
  }
}

function createPhotoReaders(
  readRecipes: RecipeReader,
  entry: ArchiveEntry,
  recipeIndex: number,
  photoCount: number,
): ScannedRecipe["photoReaders"] {
  return Array.from({ length: photoCount }, (_, photoIndex) => async () => {
    const { recipes } = await readRecipes(entry)
    return strToU8(atob(recipes[recipeIndex]?.base64Photos[photoIndex] ?? ""), true)
  })
}

/** Looks beside the recipe's JSON, where Mealie and Nextcloud Cookbook put its photo. */
function findPhotoEntry(
  recipeEntry: ArchiveEntry,
  entriesByPath: Map<string, ArchiveEntry>,
): ArchiveEntry | undefined {
  const path = recipeEntry.path.toLowerCase()
  if (!path.endsWith(".json")) return undefined
  const directory = path.slice(0, path.lastIndexOf("/") + 1)
  const stems = ["images/original", "original", "full", "thumb"].map((stem) => directory + stem)
  return [path.slice(0, -".json".length), ...stems]
    .flatMap((stem) => PHOTO_EXTENSIONS.map((extension) => entriesByPath.get(stem + extension)))
    .find(Boolean)
}

function filterByExtension(entries: ArchiveEntry[], extensions: string[]): ArchiveEntry[] {
  return entries.filter(({ path }) =>
    extensions.some((extension) => path.toLowerCase().endsWith(extension)),
  )
}
