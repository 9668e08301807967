import * as fc from "fast-check"

import { archives } from "@/i18n/en/archives"

import { mapRecipeJson } from "./mapRecipeJson"

const mapRecipes = (json: unknown, path: string) => mapRecipeJson(json, path, archives.noteLabels)
const mapDraft = (json: unknown, path = "recipe.json") => mapRecipes(json, path)[0]!.draft
const mapSchemaOrg = (fields: object) => mapDraft({ "@type": "Recipe", name: "Soup", ...fields })
const mapMealie = (fields: object) => mapDraft({ slug: "soup", name: "Soup", ...fields })

describe("Paprika", () => {
  it("maps every field", () => {
    const recipe = {
      name: "Leek soup\n",
      servings: "4 bowls",
      ingredients: "2 leeks\r\n\r\n1 l stock",
      directions: "1. Slice.\r\n2. Simmer.",
      notes: "Freezes well.",
      cook_time: "20 mins",
      categories: ["Soup"],
      source_url: "https://example.com/soup",
      photo_data: "AAAA",
      photos: [{ data: "BBBB" }],
    }

    expect(mapRecipes(recipe, "Soup.paprikarecipe")).toEqual([
      {
        draft: {
          title: "Leek soup",
          servings: 4,
          ingredients: ["2 leeks", "1 l stock"],
          steps: ["Slice.", "Simmer."],
          note: "Freezes well.\n\nMakes: 4 bowls\nCooking: 20 mins",
          tags: ["Soup"],
          sourceUrl: "https://example.com/soup",
        },
        base64Photos: ["AAAA", "BBBB"],
      },
    ])
  })

  it("keeps a step that starts with a decimal number", () => {
    const { steps } = mapDraft({ name: "Rice", directions: "1.5 cups of water go in first." })

    expect(steps).toEqual(["1.5 cups of water go in first."])
  })

  it("drops a source link that is not a web address", () => {
    expect(
      mapDraft({ directions: "", source_url: "javascript:alert(1)" }).sourceUrl,
    ).toBeUndefined()
  })
})

describe("Mela", () => {
  it("reads Markdown headings as sections", () => {
    const recipe = { ingredients: "# Dough\n200 g flour", instructions: "## Dough\nKnead.\nRest." }

    expect(mapDraft(recipe, "Pie.MELARECIPE")).toMatchObject({
      ingredients: ["Dough:", "200 g flour"],
      steps: ["Dough: Knead.", "Rest."],
    })
  })

  it("keeps a link that is free text in the note", () => {
    expect(mapDraft({ link: "Gran’s notebook" }, "a.melarecipe").note).toBe("From: Gran’s notebook")
  })
})

describe("Crouton", () => {
  const createRow = (order: number, name: string, quantity?: object) => ({
    order,
    ingredient: { name },
    quantity,
  })

  it("writes ingredients in order, with units, ranges and sections", () => {
    const ingredients = [
      createRow(3, "salt"),
      createRow(2, "eggs", { amount: 2, secondaryAmount: 3, quantityType: "ITEM" }),
      createRow(1, "milk", { amount: 250, quantityType: "MILLS" }),
      createRow(0, "Batter", { quantityType: "SECTION" }),
    ]

    expect(mapDraft({ ingredients }, "a.crumb").ingredients).toEqual([
      "Batter:",
      "250 ml milk",
      "2-3 eggs",
      "salt",
    ])
  })

  it("prefixes a step with the heading of its section", () => {
    const steps = [
      { order: 1, step: "Whisk." },
      { order: 0, step: "Batter", isSection: true },
    ]

    expect(mapDraft({ steps }, "a.crumb").steps).toEqual(["Batter: Whisk."])
  })
})

describe("Mealie", () => {
  it("builds a line from a parsed ingredient", () => {
    const row = {
      title: "Base",
      quantity: 0.5,
      unit: { name: "cup" },
      food: { name: "rice" },
      note: "rinsed",
    }

    expect(mapMealie({ recipe_ingredient: [row] }).ingredients).toEqual([
      "Base:",
      "0.5 cup rice, rinsed",
    ])
  })

  it.each([
    [
      "the row disables amounts",
      { recipe_ingredient: [{ quantity: 1, note: "Salt", disable_amount: true }] },
      "Salt",
    ],
    [
      "the recipe disables amounts",
      { recipeIngredient: [{ quantity: 1, note: "Salt" }], settings: { disableAmount: true } },
      "Salt",
    ],
    [
      "the note has its own amount",
      { recipe_ingredient: [{ quantity: 1, note: "2 eggs" }] },
      "2 eggs",
    ],
  ])("ignores the placeholder quantity when %s", (_, fields, expectedLine) => {
    expect(mapMealie(fields).ingredients).toEqual([expectedLine])
  })

  it("reads the camelCase JSON download", () => {
    const recipe = {
      recipeServings: 6,
      recipeInstructions: [{ title: "", text: "Simmer." }],
      tags: [{ name: "Winter" }],
      orgURL: "https://example.com/soup",
      performTimeSeconds: 5400,
      notes: [{ title: "Tip", text: "Salt late." }],
    }

    expect(mapMealie(recipe)).toMatchObject({
      servings: 6,
      steps: ["Simmer."],
      tags: ["Winter"],
      sourceUrl: "https://example.com/soup",
      note: "Tip\nSalt late.\n\nCooking: 1 h 30 min",
    })
  })
})

describe("schema.org", () => {
  it("finds each recipe of a graph", () => {
    const graph = [
      { "@type": "WebSite" },
      { "@type": ["Recipe"], name: "A" },
      { "@type": "Recipe", name: "B" },
    ]

    expect(mapRecipes({ "@graph": graph }, "a.json").map(({ draft }) => draft.title)).toEqual([
      "A",
      "B",
    ])
  })

  it.each([
    ["one string", "Chop.\n\nFry."],
    ["HTML", "<ol><li>Chop.</li><li>Fry.</li></ol>"],
    ["strings", ["Chop.", "Fry."]],
    ["HowToStep items", [{ text: "Chop." }, { name: "Fry." }]],
    ["an ItemList", { itemListElement: [{ text: "Chop." }, { text: "Fry." }] }],
  ])("reads instructions written as %s", (_, recipeInstructions) => {
    expect(mapSchemaOrg({ recipeInstructions }).steps).toEqual(["Chop.", "Fry."])
  })

  it("decodes entities, also when they are escaped twice", () => {
    expect(mapSchemaOrg({ name: "Mac &amp;amp; cheese &#8211; <b>easy</b>" }).title).toBe(
      "Mac & cheese – easy",
    )
  })

  it.each([
    [4, 4],
    ["２人分", 2],
    [["6", "Serves 6 to 8"], 6],
    [0, null],
    ["a few", null],
  ])("reads the yield %p as %p servings", (recipeYield, expectedServings) => {
    expect(mapSchemaOrg({ recipeYield }).servings).toBe(expectedServings)
  })

  it("writes ISO durations into the note, without the empty ones", () => {
    expect(mapSchemaOrg({ prepTime: "PT0S", totalTime: "P0DT1H10M" }).note).toBe(
      "Total time: 1 h 10 min",
    )
  })
})

it("returns no recipe for JSON of an unknown format", () => {
  expect(mapRecipes({ theme: "dark" }, "settings.json")).toEqual([])
})

it("never throws, whatever type each field has", () => {
  const keys =
    "@type slug name title ingredients steps directions instructions recipeIngredient recipeInstructions recipe_ingredient recipeYield tags photos images notes settings".split(
      " ",
    )
  const recipes = fc.dictionary(fc.constantFrom(...keys), fc.jsonValue({ maxDepth: 3 }))
  const paths = fc.constantFrom("a.json", "a.crumb", "a.melarecipe", "a.paprikarecipe")

  fc.assert(
    fc.property(recipes, paths, (recipe, path) =>
      mapRecipes(recipe, path).every(({ draft }) => typeof draft.title === "string"),
    ),
    { seed: 1, numRuns: 300 },
  )
})
