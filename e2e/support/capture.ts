import AxeBuilder from "@axe-core/playwright"
import { expect, type Page } from "@playwright/test"

import { MIN_TOUCH_SIZE } from "@/theme/metrics"

const INAPPLICABLE_RULES = [
  // These two concern keyboard focus in a browser, which a phone does not have.
  "scrollable-region-focusable",
  "aria-hidden-focus",
  // This one expects decorative text, such as a cover's initial, in the label.
  "label-content-name-mismatch",
]
const SETTLE_TIME_MS = 300

export async function saveScreenshots(page: Page, name: string, language: string): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme })
    await page.waitForTimeout(SETTLE_TIME_MS)
    await page.screenshot({ path: `screenshots/${name}.${colorScheme}.${language}.png` })
  }
}

/** Checks labels, roles, states and contrast with axe, and the size of every touch target. */
export async function checkAccessibility(page: Page, name: string): Promise<void> {
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ["violations"] })
      .setLegacyMode()
      .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
      .disableRules(INAPPLICABLE_RULES)
      .analyze()
    const problems = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 160)}`),
    )
    expect([...problems, ...(await listSmallTargets(page))], name).toEqual([])
    // A retry outlasts a transition, during which colours and sizes are not final.
  }).toPass({ timeout: 15_000 })
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate((minSize) => {
    const controls = document.querySelectorAll(
      "button, [role=button], [role=tab], [role=checkbox], [role=radio]",
    )
    return [...controls].flatMap((control) => {
      const { width, height } = control.getBoundingClientRect()
      const isShown = width > 0 && !control.closest("[aria-hidden=true]")
      const isSmall = Math.round(Math.min(width, height)) < minSize
      return isShown && isSmall
        ? [`touch-target: "${control.ariaLabel}" is ${width} by ${height}`]
        : []
    })
  }, MIN_TOUCH_SIZE)
}

/** Approximates the system's 200% text size, which a browser does not pass to React Native. */
export async function withLargeText(page: Page, action: () => Promise<void>): Promise<void> {
  await page.evaluate(() => window.okawari.setFontScale(2))
  await page.waitForTimeout(SETTLE_TIME_MS)
  const styleTag = await page.evaluateHandle(() => {
    const elements = [...document.querySelectorAll<HTMLElement>("[dir=auto], input, textarea")]
    const rules = elements.flatMap((element, index) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element)
      const isIconOrInitial = fontFamily.includes("ionicons") || element.closest("[aria-hidden]")
      if (isIconOrInitial || element.closest("[data-testid=tab-bar]")) return []
      const scale = parseFloat(fontSize) >= 25 || element.closest("[role=tab]") ? 1.5 : 2
      element.dataset.textIndex = String(index)
      return `[data-text-index="${index}"] { font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important }`
    })
    return document.head.appendChild(
      Object.assign(document.createElement("style"), { textContent: rules.join("\n") }),
    )
  })
  await action()
  await styleTag.evaluate((element) => element.remove())
  await page.evaluate(() => window.okawari.setFontScale(1))
}
