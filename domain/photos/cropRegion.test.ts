import * as fc from "fast-check"

import {
  FULL_REGION,
  fitSize,
  moveCropEdges,
  moveCropRegion,
  rotateCropRegion,
  toPixelRectangle,
} from "./cropRegion"

const TOP_LEFT_QUARTER = { left: 0, top: 0, right: 0.5, bottom: 0.5 }

test("dragging a corner moves only its two edges", () => {
  const region = moveCropEdges(FULL_REGION, ["left", "top"], 0.25, 0.5)
  expect(region).toEqual({ left: 0.25, top: 0.5, right: 1, bottom: 1 })
})

test("a moved region stops at the image's border and keeps its size", () => {
  const region = moveCropRegion(TOP_LEFT_QUARTER, 2, -2)
  expect(region).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 })
})

test("a clockwise rotation takes the top left quarter to the top right", () => {
  expect(rotateCropRegion(TOP_LEFT_QUARTER)).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.5 })
})

test("a fitted size keeps its aspect ratio", () => {
  const size = fitSize({ width: 400, height: 200 }, { width: 100, height: 100 })
  expect(size).toEqual({ width: 100, height: 50 })
})

test("any sequence of drags gives a non-empty rectangle inside the image", () => {
  const delta = fc.double({ min: -2, max: 2, noNaN: true })
  const drag = fc.tuple(fc.constantFrom("left", "top", "right", "bottom"), delta)
  const side = fc.integer({ min: 1, max: 4000 })
  const property = fc.property(fc.array(drag), side, side, (drags, width, height) => {
    const region = drags.reduce(
      (current, [edge, distance]) => moveCropEdges(current, [edge], distance, distance),
      FULL_REGION,
    )
    const rectangle = toPixelRectangle(region, { width, height })
    expect(Math.min(rectangle.width, rectangle.height)).toBeGreaterThan(0)
    expect(Math.min(rectangle.originX, rectangle.originY)).toBeGreaterThanOrEqual(0)
    expect(rectangle.originX + rectangle.width).toBeLessThanOrEqual(width)
    expect(rectangle.originY + rectangle.height).toBeLessThanOrEqual(height)
  })
  fc.assert(property, { seed: 1 })
})
