import type { JsonObject } from "@/domain/json"

import { type AnyNode, type Element, isTag, isText } from "domhandler"

const MAX_DEPTH = 200
const MAX_RECIPE_COUNT = 20
const RECIPE_TYPE = /\/Recipe\/?(?:\s|$)/i
const HIDDEN_TAGS = new Set(["script", "style", "noscript", "template", "svg", "button"])
const BLOCK_TAGS = /^(?:p|div|li|ol|ul|br|tr|dt|dd|h[1-6]|section)$/
/** Names from older versions of the vocabulary, which pages still use. */
const CURRENT_PROPERTY_NAMES = new Map([
  ["ingredients", "recipeIngredient"],
  ["ingredient", "recipeIngredient"],
  ["instructions", "recipeInstructions"],
  ["photo", "image"],
])
const URL_ATTRIBUTES: Record<string, string> = { img: "src", link: "href", source: "src" }

/** Returns the visible text, with a line break at each block element. */
export function readVisibleText(node: AnyNode, depth = 0): string {
  if (isText(node)) return node.data.replace(/\s+/g, " ")
  if (!isTag(node) || HIDDEN_TAGS.has(node.name) || depth > MAX_DEPTH) return ""
  const text = node.children.map((child) => readVisibleText(child, depth + 1)).join("")
  if (BLOCK_TAGS.test(node.name)) return `\n${text}\n`
  return node.name === "td" || node.name === "th" ? `${text} ` : text
}

function listPropertyNames({ attribs }: Element): string[] {
  const names = attribs.itemprop?.split(/\s+/).filter(Boolean) ?? []
  return [...new Set(names.map((name) => CURRENT_PROPERTY_NAMES.get(name) ?? name))]
}

function readTextValue(element: Element, property: string): string[] {
  const { content, datetime, href } = element.attribs
  const url = property === "image" ? href : undefined
  const attribute =
    content ?? datetime ?? url ?? element.attribs[URL_ATTRIBUTES[element.name] ?? ""]
  if (attribute !== undefined) return [attribute]

  const text = readVisibleText(element).trim()
  if (property !== "recipeIngredient") return [text]
  // Some pages mark the whole list with one property. Otherwise the blocks are parts of one line.
  const isList = hasListItems(element)
  return isList ? text.split("\n").filter((line) => line.trim()) : [text.replace(/\s+/g, " ")]
}

function hasListItems(element: Element, depth = 0): boolean {
  const children = element.children.filter(isTag)
  return (
    children.filter((child) => child.name === "li" || child.name === "br").length > 1 ||
    (depth < 2 && children.some((child) => hasListItems(child, depth + 1)))
  )
}

/** Converts an `itemscope` element to the shape that the same item has in JSON-LD. */
function readMicrodataItem(item: Element, depth = 0): JsonObject {
  const properties = new Map<string, unknown[]>()

  const visit = (element: Element, level: number): void => {
    if (level > MAX_DEPTH) return
    const isItem = "itemscope" in element.attribs
    for (const name of listPropertyNames(element)) {
      const values = properties.get(name) ?? []
      values.push(
        ...(isItem && name !== "recipeIngredient"
          ? [readMicrodataItem(element, level + 1)]
          : readTextValue(element, name)),
      )
      properties.set(name, values)
    }
    // A nested item keeps its own properties, such as the name of the author.
    if (isItem) return
    for (const child of element.children.filter(isTag)) visit(child, level + 1)
  }
  for (const child of item.children.filter(isTag)) visit(child, depth + 1)

  const hasText = properties.has("text") || properties.has("itemListElement")
  if (depth > 0 && !hasText) properties.set("text", [readVisibleText(item)])
  return Object.fromEntries(
    [...properties].map(([name, values]) => [name, values.length === 1 ? values[0] : values]),
  )
}

/** Reads the outermost elements that have the property `name`, wherever they are in the page. */
function readStrayProperty(elements: Element[], name: string): string[] {
  const hasProperty = (node: AnyNode | null): boolean =>
    node !== null && isTag(node) && listPropertyNames(node).includes(name)
  return elements
    .filter((element) => hasProperty(element) && !hasProperty(element.parent))
    .flatMap((element) => readTextValue(element, name))
}

/** Returns the Recipe items among `elements`, which are all the elements of a page. */
export function readMicrodataRecipes(elements: Element[]): JsonObject[] {
  const recipes = elements
    .filter(({ attribs }) => RECIPE_TYPE.test(attribs.itemtype ?? ""))
    .slice(0, MAX_RECIPE_COUNT)
    .map((element) => readMicrodataItem(element))
  // An unbalanced tag can close the item before its lists. With one recipe, they can only be its own.
  const strayCandidates = recipes.length === 1 ? elements : []
  return recipes.map((recipe) => ({
    ...recipe,
    recipeIngredient:
      recipe.recipeIngredient ?? readStrayProperty(strayCandidates, "recipeIngredient"),
    recipeInstructions:
      recipe.recipeInstructions ??
      recipe.step ??
      readStrayProperty(strayCandidates, "recipeInstructions"),
  }))
}
