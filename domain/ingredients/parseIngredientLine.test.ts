import * as fc from "fast-check"

import { parseIngredientLine, parseIngredientLines } from "./parseIngredientLine"

const PROPERTY_OPTIONS = { seed: 2, numRuns: 500 }

describe("an English line", () => {
  test.each([
    ["2 tbsp olive oil", 2, "tbsp", "olive oil", ""],
    ["1½ cups oat milk", 1.5, "cups", "oat milk", ""],
    ["3 large leeks, washed", 3, "", "leeks", "large, washed"],
    ["salt to taste", null, "", "salt", "to taste"],
    ["a pinch of sumac", null, "pinch", "sumac", ""],
    ["I CAN GREEN BEANS", 1, "CAN", "GREEN BEANS", ""],
    ["an onion", 1, "", "onion", ""],
    ["half a swede", 0.5, "", "swede", ""],
    ["one and a half cups barley", 1.5, "cups", "barley", ""],
    ["2 dozen mussels", 24, "", "mussels", ""],
    ["60g/2oz rye flour", 60, "g", "rye flour", "2oz"],
    ["2 (400 g) cans chopped tomatoes", 2, "cans", "chopped tomatoes", "400 g"],
    ["3 x 150g trout fillets", 3, "", "trout fillets", "150g"],
    ["1 cup plus 2 tbsp kefir", 1, "cup", "kefir", "plus 2 tbsp"],
    ["2 heaped tsp finely grated horseradish", 2, "tsp", "horseradish", "heaped, finely grated"],
    ["500 g minced lamb", 500, "g", "minced lamb", ""],
    ["7 garlic cloves", 7, "cloves", "garlic", ""],
    ["4 cloves", 4, "", "cloves", ""],
    ["Juice of 3 limes", 3, "", "limes", "Juice of"],
    ["2 boneless, skinless duck legs, diced", 2, "", "boneless, skinless duck legs", "diced"],
    ["1 tbsp walnut, hazelnut or olive oil", 1, "tbsp", "walnut, hazelnut or olive oil", ""],
    ["Flour: 200g", 200, "g", "Flour", ""],
    ["onion 2 pieces", 2, "pieces", "onion", ""],
    ["eggs x2", 2, "", "eggs", ""],
    ["butter (50 g)", 50, "g", "butter", ""],
    ["- [ ] 3 pears", 3, "", "pears", ""],
    ["2% milk", null, "", "2% milk", ""],
    ["00 flour", null, "", "00 flour", ""],
    ["five-spice powder", null, "", "five-spice powder", ""],
  ])("%s", (line, quantity, unit, name, note) => {
    expect(parseIngredientLine(line)).toMatchObject({
      quantity,
      quantityMax: null,
      unit,
      name,
      note,
    })
  })
})

describe("a Japanese line", () => {
  test.each([
    ["醤油 大さじ2", 2, "大さじ", "醤油", ""],
    ["みりん……小さじ１と１／２", 1.5, "小さじ", "みりん", ""],
    ["・れんこん１５０ｇ", 150, "g", "れんこん", ""],
    ["かぶ 大1個", 1, "個", "かぶ", "大"],
    ["酢：大2", 2, "大", "酢", ""],
    ["なす1本半", 1.5, "本", "なす", ""],
    ["大根 2分の1本", 0.5, "本", "大根", ""],
    ["もち米 二合", 2, "合", "もち米", ""],
    ["うずらの卵 十二個", 12, "個", "うずらの卵", ""],
    ["粗塩 ふたつまみ", 2, "つまみ", "粗塩", ""],
    ["七味唐辛子 少々", null, "", "七味唐辛子", "少々"],
    ["三つ葉", null, "", "三つ葉", ""],
    ["3倍濃縮めんつゆ 50ml", 50, "ml", "3倍濃縮めんつゆ", ""],
    ["★ごま油(仕上げ用) 小さじ1 ※なくてもよい", 1, "小さじ", "ごま油", "★、仕上げ用、なくてもよい"],
    ["200gの豚肉", 200, "g", "豚肉", ""],
    ["里芋 (6個)", 6, "個", "里芋", ""],
  ])("%s", (line, quantity, unit, name, note) => {
    expect(parseIngredientLine(line)).toMatchObject({
      quantity,
      quantityMax: null,
      unit,
      name,
      note,
    })
  })
})

test.each(["2-3 shallots", "2 tbsp to 3 tbsp tahini", "ピーマン 2〜3個", "みそ 大さじ2〜大さじ3"])(
  "%s has a range",
  (line) => {
    expect(parseIngredientLine(line)).toMatchObject({ quantity: 2, quantityMax: 3 })
  },
)

test("a line that is only an amount stays text", () => {
  expect(parseIngredientLine("200 g")).toMatchObject({ name: "200 g", quantity: null })
})

test("a heading names the section of the lines below it", () => {
  const ingredients = parseIngredientLines([
    "1 egg",
    "",
    "Sauce:",
    "1 tsp miso",
    "【トッピング】",
    "のり",
  ])

  expect(ingredients.map(({ name, section }) => [name, section])).toEqual([
    ["egg", ""],
    ["miso", "Sauce"],
    ["のり", "トッピング"],
  ])
})

test("a heading with nothing below it is kept as a row", () => {
  expect(parseIngredientLines(["Salt:"])).toMatchObject([{ name: "Salt", section: "" }])
})

test("no word is dropped", () => {
  const words = [
    "large",
    "finely",
    "chopped",
    "cups",
    "about",
    "plus",
    "taste",
    "for",
    "leeks",
    "fresh",
    "tin",
    "juice",
    "玉ねぎ",
    "少々",
    "約",
    "大さじ",
  ]
  const token = fc.constantFrom(...words, "2", "1/2", ",", "(", ")", ":", "※")

  fc.assert(
    fc.property(fc.array(token, { maxLength: 9 }), (tokens) => {
      const { name, unit, note } = parseIngredientLine(tokens.join(" "))
      const keptText = `${name} ${unit} ${note}`
      expect(tokens.filter((word) => words.includes(word) && !keptText.includes(word))).toEqual([])
    }),
    PROPERTY_OPTIONS,
  )
})

test("any text gives a positive, finite quantity or none", () => {
  const character = fc.constantFrom(..."0129½/.,- x大さじ個半分のg(")

  fc.assert(
    fc.property(fc.string({ unit: character, maxLength: 14 }), (text) => {
      const quantity = parseIngredientLine(`${text} rice`).quantity ?? 1
      expect(quantity > 0 && Number.isFinite(quantity)).toBe(true)
    }),
    PROPERTY_OPTIONS,
  )
})

test("a line longer than any ingredient is kept unparsed", () => {
  const line = "1 ".repeat(15_000).trim()

  expect(parseIngredientLine(line)).toMatchObject({ name: line, quantity: null })
})
