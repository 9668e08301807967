import { archives } from "@/i18n/en/archives"

import { hasDecodingErrors, readRecipePage } from "./recipePage"

const PAGE_URL = "https://example.com/recipes/soup"
const RECIPE = {
  "@type": "Recipe",
  name: "Leek soup",
  recipeYield: "4 servings",
  recipeIngredient: ["2 leeks", "1 l stock"],
  recipeInstructions: [{ "@type": "HowToStep", text: "Slice." }, "Simmer."],
}
const RECIPE_JSON = JSON.stringify(RECIPE)
const DRAFT = {
  title: "Leek soup",
  servings: 4,
  ingredients: ["2 leeks", "1 l stock"],
  steps: ["Slice.", "Simmer."],
}

function createScript(json: string | object) {
  return `<script type="application/ld+json">${typeof json === "string" ? json : JSON.stringify(json)}</script>`
}

function readPage(html: string) {
  return readRecipePage(html, PAGE_URL, archives.noteLabels)
}

describe("JSON-LD", () => {
  test.each([
    ["alone", createScript(RECIPE)],
    ["in @graph", createScript({ "@graph": [{ "@type": "WebPage" }, RECIPE] })],
    ["after a teaser", createScript([{ "@type": "Recipe", name: "Other" }, RECIPE])],
    ["after an unreadable script", createScript("}{<") + createScript(RECIPE)],
    ["with a trailing comma", createScript(RECIPE_JSON.replace(/}$/, ",}"))],
    ["with a trailing semicolon", createScript(`${RECIPE_JSON};`)],
    [
      "with a raw line break in a string",
      createScript(RECIPE_JSON.replace("Leek soup", "Leek\r\n\tsoup")),
    ],
    ["in a CDATA section", createScript(`//<![CDATA[\n${RECIPE_JSON}\n//]]>`)],
    ["in a comment", createScript(`<!-- ${RECIPE_JSON} -->`)],
    ["with escaped quotation marks", createScript(RECIPE_JSON.replaceAll('"', "&quot;"))],
    [
      "after a byte-order mark, in upper case",
      `\ufeff<SCRIPT TYPE="Application/LD+JSON">${RECIPE_JSON}</SCRIPT>`,
    ],
  ])("is read %s", (_, html) => {
    expect(readPage(html)?.draft).toMatchObject(DRAFT)
  })

  test("names without amounts are completed from the visible list", () => {
    const list =
      "<ul><li>leeks</li></ul><table><tr><td>2</td><td>leeks</td></tr><tr><td>1 l</td><td>stock</td></tr></table>"

    expect(
      readPage(createScript({ ...RECIPE, recipeIngredient: ["leeks", "stock"] }) + list)?.draft,
    ).toMatchObject(DRAFT)
  })
})

describe("microdata", () => {
  const INGREDIENTS =
    '<li itemprop="recipeIngredient"><div>2</div>\n<div>leeks</div></li><li itemprop="ingredients">1 l stock'

  function createItem(ingredients: string, steps: string) {
    return `<div itemscope itemtype="http://schema.org/Recipe">
      <p itemprop="author" itemscope><span itemprop="name">A cook</span></p>
      <h1 itemprop="name">Leek
        soup</h1>
      <meta itemprop="recipeYield" content="4"><ul>${ingredients}</ul>${steps}</div>`
  }

  test.each([
    [
      "one property for each step",
      '<p itemprop="recipeInstructions">Slice.</p><p itemprop="recipeInstructions">Simmer.</p>',
    ],
    [
      "one list of steps",
      '<ol itemprop="recipeInstructions"><li>Slice.<script>track()</script><li>Simmer.</ol>',
    ],
    [
      "HowToStep items",
      '<p itemprop="recipeInstructions" itemscope><b>1</b><span itemprop="text">Slice.</span></p><p itemprop="recipeInstructions" itemscope>Simmer.</p>',
    ],
    [
      "HowToStep items inside a list",
      '<ol itemprop="recipeInstructions"><li itemprop="itemListElement" itemscope><p itemprop="text">Slice.</p><li itemprop="itemListElement" itemscope><p itemprop="text">Simmer.</p></ol>',
    ],
    ["steps under the name step", '<p itemprop="step">Slice.</p><p itemprop="step">Simmer.</p>'],
  ])("is read with %s", (_, steps) => {
    expect(readPage(createItem(INGREDIENTS, steps))?.draft).toMatchObject(DRAFT)
  })

  test("one property can hold the whole ingredient list", () => {
    const html = createItem(
      '<div itemprop="recipeIngredient"><ul><li>2 leeks<li>1 l stock</ul></div>',
      "",
    )

    expect(readPage(html)?.draft.ingredients).toEqual(DRAFT.ingredients)
  })

  test("properties are found after a tag that closes the item too early", () => {
    const html = `${createItem(INGREDIENTS, "")}<p itemprop="recipeInstructions">Slice.<br>Simmer.</p>`

    expect(readPage(html)?.draft).toMatchObject(DRAFT)
  })

  test("supplies the steps that the JSON-LD lacks", () => {
    const html =
      createScript({ ...RECIPE, recipeInstructions: null }) +
      createItem("", '<p itemprop="recipeInstructions">Slice.<br>Simmer.</p>')

    expect(readPage(html)?.draft).toMatchObject(DRAFT)
  })
})

test.each([
  ["a relative address", createScript({ ...RECIPE, image: ["/soup.jpg"] })],
  ["an ImageObject", createScript({ ...RECIPE, image: { url: "//example.com/soup.jpg" } })],
  [
    "a reference",
    createScript({
      "@graph": [
        { "@id": "#photo", url: "/soup.jpg" },
        { ...RECIPE, image: { "@id": "#photo" } },
      ],
    }),
  ],
  ["og:image", `<meta property="og:image" content="../soup.jpg">${createScript(RECIPE)}`],
])("the photo is read from %s", (_, html) => {
  expect(readPage(html)?.photoUrl).toBe("https://example.com/soup.jpg")
})

test("a photo address that is not on the web is ignored", () => {
  expect(
    readPage(createScript({ ...RECIPE, image: "file:///photo.jpg" }))?.photoUrl,
  ).toBeUndefined()
})

test("the source link is the fetched address, whatever the page claims", () => {
  expect(readPage(createScript({ ...RECIPE, url: "https://other.example" }))?.draft.sourceUrl).toBe(
    PAGE_URL,
  )
})

test.each([
  ["plain text", "<p>2 leeks</p>"],
  ["only a recipe's name", createScript({ "@type": "Recipe", name: "Leek soup" })],
  [
    "deeply nested markup",
    `<div itemscope itemtype="https://schema.org/Recipe">${"<b>".repeat(20_000)}`,
  ],
])("a page with %s has no recipe", (_, html) => {
  expect(readPage(html)).toBeNull()
})

test("replacement characters in several lines are a decoding error", () => {
  expect(hasDecodingErrors({ ...DRAFT, note: "", title: "\ufffd", steps: ["\ufffd"] })).toBe(true)
})
