import { escapeUTF8 } from "entities"

import { formatAmount, formatIngredientLine } from "@/domain/ingredients/formatAmount"
import { scaleIngredient } from "@/domain/ingredients/scaleIngredient"
import type { Ingredient, Recipe } from "@/domain/records/types"
import { truncateCodePoints } from "@/domain/text/codePoints"

import { groupIngredientsBySection, type IngredientSection } from "./ingredientSections"

type RecipeContent = Pick<
  Recipe,
  "title" | "baseServings" | "ingredients" | "steps" | "note" | "sourceUrl"
>

export interface RecipeDocumentOptions {
  servings: number
  language: string
  labels: { servings: string; ingredients: string; steps: string; note: string; source: string }
}

/** In UTF-8, 60 characters and the extension stay below the 255 bytes of a file name. */
const MAX_FILE_NAME_LENGTH = 60

const STYLE_SHEET = `
  @page { margin: 48pt; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body { color: #2d2925; font: 11pt/1.5 -apple-system, Roboto, "Helvetica Neue", sans-serif; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; gap: 24pt; padding-bottom: 18pt; border-bottom: 1.5pt solid #96524b; }
  header div { flex: 1; }
  header img { width: 150pt; height: 112pt; object-fit: cover; border-radius: 10pt; }
  h1 { font-size: 26pt; line-height: 1.15; letter-spacing: -0.01em; }
  header p { margin-top: 6pt; color: #6b5e50; font-size: 12pt; }
  h2 { margin: 20pt 0 6pt; color: #96524b; font-size: 10pt; letter-spacing: 0.08em; text-transform: uppercase; }
  h3 { margin: 10pt 0 2pt; font-size: 11pt; }
  h2, h3 { break-after: avoid; }
  li { list-style: none; break-inside: avoid; }
  ul { display: grid; grid-template-columns: 1fr 1fr; column-gap: 28pt; }
  ul li { display: flex; justify-content: space-between; gap: 12pt; padding: 4pt 0; border-bottom: 0.5pt solid #e2d7c7; }
  ul b { flex: none; max-width: 50%; text-align: right; }
  small { color: #6b5e50; font-size: 9.5pt; }
  ol li { display: flex; gap: 10pt; padding: 4pt 0; }
  ol b { flex: none; min-width: 16pt; color: #96524b; }
  ol p, section > p { white-space: pre-wrap; }
  footer { margin-top: 22pt; color: #6b5e50; font-size: 9pt; }
`

function createScaledSections(recipe: RecipeContent, servings: number): IngredientSection[] {
  return groupIngredientsBySection(
    recipe.ingredients.map((ingredient) =>
      scaleIngredient(ingredient, recipe.baseServings, servings),
    ),
  )
}

export function formatRecipeText(
  recipe: RecipeContent,
  { servings, labels }: RecipeDocumentOptions,
): string {
  const ingredientLines = createScaledSections(recipe, servings).flatMap(({ title, rows }) => [
    ...(title ? [`${title}:`] : []),
    ...rows.map(({ ingredient }) => `- ${formatIngredientLine(ingredient)}`),
  ])
  const blocks = [
    [recipe.title, labels.servings],
    [labels.ingredients, ...ingredientLines],
    [labels.steps, ...recipe.steps.map((step, index) => `${index + 1}. ${step}`)],
    [labels.note, recipe.note],
    [labels.source, recipe.sourceUrl],
  ]
  return blocks
    .filter(([, firstLine]) => firstLine)
    .map((lines) => lines.join("\n"))
    .join("\n\n")
}

function formatIngredientHtml(ingredient: Ingredient): string {
  const note = ingredient.note && ` <small>${escapeUTF8(ingredient.note)}</small>`
  return `<li><span>${escapeUTF8(ingredient.name)}${note}</span><b>${escapeUTF8(formatAmount(ingredient))}</b></li>`
}

function formatSectionHtml(heading: string, bodyHtml: string): string {
  return bodyHtml && `<section><h2>${escapeUTF8(heading)}</h2>${bodyHtml}</section>`
}

/** Returns a printable page that loads nothing. `photoDataUrl` is embedded beside the title. */
export function formatRecipeHtml(
  recipe: RecipeContent,
  { servings, language, labels }: RecipeDocumentOptions,
  photoDataUrl?: string,
): string {
  const ingredientsHtml = createScaledSections(recipe, servings)
    .map(({ title, rows }) => {
      const items = rows.map(({ ingredient }) => formatIngredientHtml(ingredient)).join("")
      return `${title && `<h3>${escapeUTF8(title)}</h3>`}<ul>${items}</ul>`
    })
    .join("")
  const stepItems = recipe.steps
    .map((step, index) => `<li><b>${index + 1}</b><p>${escapeUTF8(step)}</p></li>`)
    .join("")
  return `<!doctype html>
<html lang="${escapeUTF8(language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${escapeUTF8(recipe.title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header>
<div><h1>${escapeUTF8(recipe.title)}</h1><p>${escapeUTF8(labels.servings)}</p></div>
${photoDataUrl ? `<img alt="" src="${escapeUTF8(photoDataUrl)}">` : ""}
</header>
${formatSectionHtml(labels.ingredients, ingredientsHtml)}
${formatSectionHtml(labels.steps, stepItems && `<ol>${stepItems}</ol>`)}
${formatSectionHtml(labels.note, recipe.note && `<p>${escapeUTF8(recipe.note)}</p>`)}
${recipe.sourceUrl ? `<footer>${escapeUTF8(`${labels.source}: ${recipe.sourceUrl}`)}</footer>` : ""}
</body>
</html>`
}

/** Keeps only letters and digits of `title`, so that it cannot name another directory. */
export function createPdfFileName(title: string): string {
  const name = title.replace(/[^\p{L}\p{M}\p{N}]+/gu, " ").trim()
  return `${truncateCodePoints(name, MAX_FILE_NAME_LENGTH).trim() || "Okawari"}.pdf`
}
