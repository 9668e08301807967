import { darkColors, darkTones, lightColors, lightTones } from "./colors"

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

const TEXT_PAIRS = [
  ...["text", "secondaryText", "accent", "success", "error"].flatMap((text) =>
    ["background", "surface", "soft"].map((fill) => [text, fill]),
  ),
  ["onAccent", "accent"],
  ["onAccent", "error"],
  ["onChecked", "checked"],
  ["background", "text"],
  ["accentOnText", "text"],
]

const CONTROL_PAIRS = ["inputBorder", "checked"].flatMap((control) =>
  ["background", "surface"].map((fill) => [control, fill]),
)

describe.each([
  ["light", lightColors, lightTones],
  ["dark", darkColors, darkTones],
])("the %s theme meets WCAG AA", (_scheme, colors, tones) => {
  test.each(TEXT_PAIRS)("for %s text on %s", (text, fill) => {
    expect(getContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5)
  })

  test.each(CONTROL_PAIRS)("for the %s control on %s", (control, fill) => {
    expect(getContrast(colors[control], colors[fill])).toBeGreaterThanOrEqual(3)
  })

  test.each(Object.keys(tones))("for the %s tone", (tone) => {
    expect(getContrast(tones[tone].text, tones[tone].fill)).toBeGreaterThanOrEqual(4.5)
  })
})
