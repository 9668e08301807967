/** Renders the app icon, splash image and notification icon from the bowl illustration. */
import { chromium } from "@playwright/test"

import {
  ILLUSTRATION_PAINTS,
  ILLUSTRATION_SHAPES,
  type Shape,
} from "@/components/illustrations/shapes"
import { findChromium } from "@/e2e/support/environment"

const BACKDROP_COLOR = "#F3E4E2"
const SILHOUETTE_PAINTS = { ink: "#FFF", rose: "#FFF", paper: "#FFF", gold: "#FFF", sage: "#FFF" }

const IMAGES = [
  {
    name: "icon",
    size: 1024,
    canvasSize: 184,
    backdrop: `<rect x="-99" y="-99" width="400" height="400" fill="${BACKDROP_COLOR}"/>`,
  },
  // Android masks all but the central two thirds of an adaptive icon.
  { name: "adaptive-icon", size: 1024, canvasSize: 290, backdrop: "" },
  {
    name: "splash",
    size: 1024,
    canvasSize: 210,
    backdrop: `<circle cx="102" cy="74" r="100" fill="${BACKDROP_COLOR}"/>`,
  },
  { name: "notification-icon", size: 96, canvasSize: 165, backdrop: "", paints: SILHOUETTE_PAINTS },
]

function createSvg({
  canvasSize,
  backdrop,
  paints = ILLUSTRATION_PAINTS,
}: (typeof IMAGES)[number]): string {
  const shapes: Shape[] = ILLUSTRATION_SHAPES.bowl
  const paths = shapes.map(
    ({ path, fill, stroke }) =>
      `<path d="${path}" fill="${fill ? paints[fill] : "none"}" stroke="${paints[stroke ?? "ink"]}"/>`,
  )
  const viewBox = [102 - canvasSize / 2, 74 - canvasSize / 2, canvasSize, canvasSize].join(" ")
  return `<svg style="position:fixed;inset:0" viewBox="${viewBox}">${backdrop}
    <g stroke-width="4" stroke-linecap="round" stroke-linejoin="round">${paths.join("")}</g></svg>`
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() })
  for (const image of IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.size, height: image.size } })
    await page.setContent(createSvg(image))
    await page.screenshot({
      path: `assets/images/${image.name}.png`,
      omitBackground: image.name !== "icon",
    })
  }
  await browser.close()
}

void generateIcons()
