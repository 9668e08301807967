import { readFileSync } from "node:fs"
import { gunzipSync } from "node:zlib"

import { readRecipePage } from "@/domain/importers/recipePage"
import { archives } from "@/i18n/en/archives"

export function predict({ path }: { path: string }): object {
  const html = gunzipSync(readFileSync(path)).toString()
  return readRecipePage(html, "https://example.com/", archives.noteLabels)?.draft ?? {}
}
