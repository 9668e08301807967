import type { Element } from "domhandler"
import { findAll, textContent } from "domutils"
import { decodeHTML } from "entities"
import { parseDocument } from "htmlparser2"
import { jsonrepair } from "jsonrepair"

import { isJsonObject, type JsonObject } from "@/domain/json"
import type { RecipeDraft } from "@/domain/recipes/draft"

import { type NoteLabels, readWebUrl } from "./draftParts"
import { readList, readObjects, readSingleLine, readText } from "./jsonValues"
import { readMicrodataRecipes } from "./microdata"
import { restoreAmounts } from "./pageAmounts"
import { findSchemaOrgRecipes, mapSchemaOrgRecipe } from "./schemaOrg"

export interface RecipePage {
  draft: RecipeDraft
  photoUrl: string | undefined
}

const CONTROL_CHARACTERS = /[^\P{Cc}\n]/gu
const SCRIPT_WRAPPER =
  /^\s*(?:<!--|(?:\/\/|\/\*)?\s*<!\[CDATA\[(?:\s*\*\/)?)|(?:-->|(?:\/\/|\/\*) ?\]\]>(?: ?\*\/)?|\]\]>)$/g

function parseJsonLd(script: Element): unknown {
  const text = textContent(script).trim().replace(SCRIPT_WRAPPER, "")
  try {
    return JSON.parse(text)
  } catch {
    return parseMalformedJson(text)
  }
}

function parseMalformedJson(text: string): unknown {
  // Some templates escape the whole script as HTML.
  const unescaped = text.includes('"') ? text : decodeHTML(text)
  try {
    return JSON.parse(
      jsonrepair(unescaped.replace(CONTROL_CHARACTERS, " ").trimEnd().replace(/;$/, "")),
    )
  } catch {
    return null
  }
}

function findMetaContent(elements: Element[], property: string): string | undefined {
  return elements.find(({ name, attribs }) => name === "meta" && attribs.property === property)
    ?.attribs.content
}

/** Reads an image that is a URL, an ImageObject, a reference to a node of `@graph`, or a list. */
function readImageUrl(image: unknown, graphNodes: JsonObject[]): string {
  const [first] = readList(image)
  if (!isJsonObject(first)) return readText(first)
  const node =
    first.url || first.contentUrl ? first : graphNodes.find(({ "@id": id }) => id === first["@id"])
  return readText(readList(node?.url ?? node?.contentUrl)[0])
}

function resolveUrl(url: string, pageUrl: string): string | undefined {
  return url !== "" && URL.canParse(url, pageUrl)
    ? readWebUrl(new URL(url, pageUrl).href)
    : undefined
}

function countFilledLists({ ingredients, steps }: RecipeDraft): number {
  return Number(ingredients.length > 0) + Number(steps.length > 0)
}

/** Reads the schema.org Recipe of a web page from JSON-LD or microdata. Returns null if it has none. */
export function readRecipePage(
  html: string,
  pageUrl: string,
  labels: NoteLabels,
): RecipePage | null {
  const elements = findAll(() => true, parseDocument(html).children)
  const documents = elements
    .filter(({ name, attribs }) => name === "script" && /ld\+json/i.test(attribs.type ?? ""))
    .map(parseJsonLd)

  // Teasers for other recipes are Recipe nodes too, but lack ingredients or steps.
  const candidates = [...findSchemaOrgRecipes(documents), ...readMicrodataRecipes(elements)]
    .map((node) => ({ node, draft: mapSchemaOrgRecipe(node, labels) }))
    .filter(({ draft }) => countFilledLists(draft) > 0)
  const [best] = [...candidates.filter(({ draft }) => countFilledLists(draft) === 2), ...candidates]
  if (!best) return null

  const { node, draft } = best
  const drafts = [
    draft,
    ...candidates.map((other) => other.draft).filter(({ title }) => title === draft.title),
  ]
  const graphNodes = readObjects(documents.flat()).flatMap((document) =>
    readObjects(document["@graph"]),
  )
  const imageUrl = readImageUrl(node.image, graphNodes) || findMetaContent(elements, "og:image")
  return {
    draft: {
      ...draft,
      title: draft.title || readSingleLine(findMetaContent(elements, "og:title")),
      // A page can put the ingredients in one format and the steps in the other.
      ingredients: restoreAmounts(
        drafts.find(({ ingredients }) => ingredients.length > 0)?.ingredients ?? [],
        elements,
      ),
      steps: drafts.find(({ steps }) => steps.length > 0)?.steps ?? [],
      sourceUrl: pageUrl,
    },
    photoUrl: resolveUrl(imageUrl ?? "", pageUrl),
  }
}

/** Whether the page was decoded with the wrong charset. One damaged character is not evidence. */
export function hasDecodingErrors({ title, ingredients, steps }: RecipeDraft): boolean {
  const damagedLines = [title, ...ingredients, ...steps].filter((line) => line.includes("\ufffd"))
  return damagedLines.length > 1
}
