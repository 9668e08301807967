export interface Size {
  width: number
  height: number
}

export interface PixelRectangle extends Size {
  originX: number
  originY: number
}

/** Edges of a crop, as fractions of the image's width and height. */
export interface CropRegion {
  left: number
  top: number
  right: number
  bottom: number
}

export type CropEdge = keyof CropRegion

export const FULL_REGION: CropRegion = { left: 0, top: 0, right: 1, bottom: 1 }

const MIN_REGION_SIZE = 0.15

/** Moves `edges` by the given fractions, keeping the region inside the image and non-empty. */
export function moveCropEdges(
  region: CropRegion,
  edges: readonly CropEdge[],
  deltaX: number,
  deltaY: number,
): CropRegion {
  const moved: CropRegion = {
    left: clamp(region.left + deltaX, 0, region.right - MIN_REGION_SIZE),
    top: clamp(region.top + deltaY, 0, region.bottom - MIN_REGION_SIZE),
    right: clamp(region.right + deltaX, region.left + MIN_REGION_SIZE, 1),
    bottom: clamp(region.bottom + deltaY, region.top + MIN_REGION_SIZE, 1),
  }
  return edges.reduce((result, edge) => ({ ...result, [edge]: moved[edge] }), region)
}

export function moveCropRegion(region: CropRegion, deltaX: number, deltaY: number): CropRegion {
  const offsetX = clamp(deltaX, -region.left, 1 - region.right)
  const offsetY = clamp(deltaY, -region.top, 1 - region.bottom)
  return {
    left: region.left + offsetX,
    top: region.top + offsetY,
    right: region.right + offsetX,
    bottom: region.bottom + offsetY,
  }
}

/** Returns the region that covers the same content after a clockwise quarter turn of the image. */
export function rotateCropRegion({ left, top, right, bottom }: CropRegion): CropRegion {
  return { left: 1 - bottom, top: left, right: 1 - top, bottom: right }
}

/** Returns whole pixels inside the image, because the native crop rejects anything outside it. */
export function toPixelRectangle(region: CropRegion, image: Size): PixelRectangle {
  const originX = clamp(Math.floor(region.left * image.width), 0, image.width - 1)
  const originY = clamp(Math.floor(region.top * image.height), 0, image.height - 1)
  return {
    originX,
    originY,
    width: clamp(Math.ceil(region.right * image.width), originX + 1, image.width) - originX,
    height: clamp(Math.ceil(region.bottom * image.height), originY + 1, image.height) - originY,
  }
}

/** Returns the largest size with the aspect ratio of `content` that fits in `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height)
  return { width: content.width * scale, height: content.height * scale }
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max)
}
