import type { RecipeDraft } from "@/domain/recipes/draft"

import { readPositiveNumber, readSingleLine, readText } from "./jsonValues"

/** A recipe as one format's mapper reads it. */
export interface MappedRecipe {
  draft: RecipeDraft
  base64Photos: string[]
}

/** The words, in the user's language, under which details without a field go into the note. */
export interface NoteLabels {
  yield: string
  prepTime: string
  cookTime: string
  totalTime: string
  source: string
  /** Suffixes of a number, including any leading space. */
  hours: string
  minutes: string
}

type NoteDetails = Partial<Record<Exclude<keyof NoteLabels, "hours" | "minutes">, string>>

const ISO_DURATION =
  /^P(?:0+Y)?(?:0+M)?(?:(\d+)D)?(?:T(?:([\d.]+)H)?(?:([\d.]+)M)?(?:([\d.]+)S)?)?$/i
const STEP_NUMBER = /^(?:\d{1,2}[.)]\s+|(?:step|schritt|stap|étape)\s*\d{1,2}\s*(?:[.:)]\s*|$))/i
const MAX_HEADING_LENGTH = 60

/** Reads the first number of a yield such as "Serves 6 to 8" or "２人分". */
export function parseServings(value: unknown): number | null {
  const [number] = /\d+(?:\.\d+)?/.exec(readText(value).normalize("NFKC")) ?? []
  return readPositiveNumber(Math.round(Number(number)))
}

export function toSectionHeading(title: string): string {
  return title.endsWith(":") ? title : `${title}:`
}

/** Drops the steps' own numbering, and makes each heading line the prefix of the next step. */
export function createSteps(lines: string[]): string[] {
  const steps: string[] = []
  let heading = ""
  for (const line of lines) {
    const text = line.replace(STEP_NUMBER, "")
    if (!text) continue
    if (!heading && text.endsWith(":") && text.length <= MAX_HEADING_LENGTH) {
      heading = text
    } else {
      steps.push(heading ? `${heading} ${text}` : text)
      heading = ""
    }
  }
  return heading ? [...steps, heading] : steps
}

export function formatMinutes(value: unknown, labels: NoteLabels): string {
  const totalMinutes = Math.round(readPositiveNumber(value) ?? 0)
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  return [hours && `${hours}${labels.hours}`, minutes && `${minutes}${labels.minutes}`]
    .filter(Boolean)
    .join(" ")
}

/** Formats an ISO 8601 duration, and returns free text such as "overnight" as it is. */
export function formatDuration(value: unknown, labels: NoteLabels): string {
  const text = readSingleLine(value)
  const match = ISO_DURATION.exec(text)
  if (!match) return text
  const [, days = 0, hours = 0, minutes = 0, seconds = 0] = match
  return formatMinutes(+days * 1440 + +hours * 60 + +minutes + +seconds / 60, labels)
}

export function createNote(paragraphs: string[], details: NoteDetails, labels: NoteLabels): string {
  // A yield that is only a number says nothing beyond the recipe's servings.
  const detailLines = (["yield", "prepTime", "cookTime", "totalTime", "source"] as const)
    .filter((key) => details[key] && !(key === "yield" && /^\d+$/.test(details.yield ?? "")))
    .map((key) => `${labels[key]}: ${details[key]}`)
  return [...paragraphs, detailLines.join("\n")].filter(Boolean).join("\n\n")
}

/** Returns only http(s) addresses, since the app opens a source link when it is tapped. */
export function readWebUrl(value: unknown): string | undefined {
  const text = readText(value)
  return /^https?:\/\/\S+$/i.test(text) ? text : undefined
}

export function readBase64Photos(values: unknown[]): string[] {
  return values.filter((value): value is string => typeof value === "string" && value !== "")
}
