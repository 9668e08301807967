import * as fc from "fast-check"

import { formatIngredientLine } from "@/domain/ingredients/formatAmount"
import { parseIngredientLines } from "@/domain/ingredients/parseIngredientLine"
import { buildRecord } from "@/tests/buildRecord"

import { createArrangementFields } from "./arrangement"
import { compareIngredients } from "./compareIngredients"
import { compareSteps, type StepChange } from "./compareSteps"

const buildRecipe = (baseServings: number, ...lines: string[]) => ({
  baseServings,
  ingredients: parseIngredientLines(lines),
})

function describeIngredients(...recipes: Parameters<typeof compareIngredients>) {
  return compareIngredients(...recipes).changes.map(
    ({ kind, ingredient }) => `${kind} ${formatIngredientLine(ingredient)}`,
  )
}

function describeSteps(original: string[], arranged: string[]) {
  const markers = { same: "$&", added: "[+$&]", removed: "[-$&]" }
  return compareSteps(original, arranged).changes.map(
    ({ stepNumber, segments }) =>
      `${stepNumber} ${segments.map(({ kind, text }) => text.replace(/.+/, markers[kind])).join("")}`,
  )
}

describe("an arrangement", () => {
  const source = buildRecord("recipes", {
    title: "Stew",
    visibility: "community",
    photoUrls: ["/media/1"],
    groupIds: ["group"],
  })

  it("links to its source and preselects its visibility", () => {
    expect(createArrangementFields(source)).toMatchObject({
      sourceRecipeId: source.id,
      visibility: "community",
      groupIds: [],
    })
  })

  it.each(["id", "photoUrls", "audioUrls", "isOfficial"])("does not copy %s", (field) => {
    expect(createArrangementFields(source)).not.toHaveProperty(field)
  })
})

describe("ingredients", () => {
  it("are listed as added, removed and changed", () => {
    const original = buildRecipe(2, "100 g guanciale", "40 g pecorino", "2 eggs")
    const arranged = buildRecipe(2, "70 g pecorino", "2 eggs", "1 head broccoli")

    expect(describeIngredients(original, arranged)).toEqual([
      "added 1 head broccoli",
      "removed 100 g guanciale",
      "changed 70 g pecorino",
    ])
  })

  it("are unchanged when the whole recipe is scaled and rounded", () => {
    const comparison = compareIngredients(
      buildRecipe(2, "125 g flour", "salt"),
      buildRecipe(3, "190 grams Flour", "salt"),
    )

    expect(comparison).toEqual({ changes: [], unchangedCount: 2 })
  })

  it("show a change at the original's servings", () => {
    expect(describeIngredients(buildRecipe(2, "100 g rice"), buildRecipe(4, "100 g rice"))).toEqual(
      ["changed 50 g rice"],
    )
  })

  it("show a small change at equal servings", () => {
    expect(describeIngredients(buildRecipe(2, "100 g rice"), buildRecipe(2, "102 g rice"))).toEqual(
      ["changed 102 g rice"],
    )
  })

  it("pair a repeated name with its equal row first", () => {
    const original = buildRecipe(2, "100 g sugar", "20 g sugar")

    expect(describeIngredients(original, buildRecipe(2, "20 g sugar"))).toEqual([
      "removed 100 g sugar",
    ])
  })
})

describe("steps", () => {
  it("mark an added phrase", () => {
    expect(
      describeSteps(["Boil.", "Toss with cheese."], ["Boil.", "Toss with cheese, then bake."]),
    ).toEqual(["2 Toss with cheese[+, then bake]."])
  })

  it("mark neighbouring changed words as one phrase", () => {
    expect(describeSteps(["Bake it for 20 minutes now."], ["Bake it for one hour now."])).toEqual([
      "1 Bake it for [-20 minutes][+one hour] now.",
    ])
  })

  it("mark changed words in Japanese", () => {
    expect(describeSteps(["豚肉を3分焼く。"], ["鶏肉を5分焼く。"])).toEqual([
      "1 [-豚肉][+鶏肉]を[-3][+5]分焼く。",
    ])
  })

  it("pair an edited step across an inserted one", () => {
    expect(describeSteps(["Fry the onion."], ["Soak some beans.", "Fry the leek."])).toEqual([
      "1 [+Soak some beans.]",
      "2 Fry the [-onion][+leek].",
    ])
  })

  it("number a removed step as in the original", () => {
    expect(describeSteps(["Chop.", "Rest.", "Fry."], ["Chop.", "Fry."])).toEqual(["2 [-Rest.]"])
  })

  it("account for every step, and reproduce the arranged text", () => {
    const step = fc
      .array(fc.constantFrom("fry", "the", "卵", "を", "2"), { minLength: 1 })
      .map((words) => words.join(" "))
    const getText = ({ segments }: StepChange) =>
      segments.map(({ kind, text }) => (kind === "removed" ? "" : text)).join("")

    fc.assert(
      fc.property(fc.array(step), fc.array(step), (original, arranged) => {
        const { changes, unchangedCount } = compareSteps(original, arranged)
        const present = changes.filter(({ kind }) => kind !== "removed")

        expect(present.map(getText)).toEqual(
          present.map(({ stepNumber }) => arranged[stepNumber - 1]),
        )
        expect(present.length + unchangedCount).toBe(arranged.length)
        expect(changes.filter(({ kind }) => kind !== "added").length + unchangedCount).toBe(
          original.length,
        )
      }),
      { seed: 1 },
    )
  })
})
