import { decodeHTML } from "entities"
import { Parser } from "htmlparser2"

import { readText } from "./jsonValues"

const BLOCK_TAGS = new Set(["br", "div", "h1", "h2", "h3", "h4", "li", "ol", "p", "tr", "ul"])
const MARKUP = /[<&]/

/** Returns the text of a value that may hold HTML, with a line break at each block element. */
export function readHtmlText(value: unknown): string {
  const html = readText(value)
  if (!MARKUP.test(html)) return html

  const parts: string[] = []
  const breakAtBlock = (tagName: string): void => {
    if (BLOCK_TAGS.has(tagName)) parts.push("\n")
  }
  // Sites often escape their HTML once more for JSON-LD, so entities are decoded before parsing too.
  new Parser({
    ontext: (text) => parts.push(text),
    onopentagname: breakAtBlock,
    onclosetag: breakAtBlock,
  }).end(decodeHTML(html))
  return readText(parts.join(""))
}
