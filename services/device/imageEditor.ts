import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator"

import type { PixelRectangle, Size } from "@/domain/photos/cropRegion"

export interface ImageFile extends Size {
  uri: string
}

/** Each operation writes a new, upright JPEG without metadata to the cache directory. */
export interface ImageEditor {
  /** Limits the longer side to `maxDimension` pixels. It never enlarges an image. */
  resize(uri: string, maxDimension: number): Promise<ImageFile>
  rotateClockwise(uri: string): Promise<ImageFile>
  crop(uri: string, rectangle: PixelRectangle): Promise<ImageFile>
}

const JPEG_QUALITY = 0.85

async function saveJpeg(context: ImageManipulatorContext): Promise<ImageFile> {
  const image = await context.renderAsync()
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  } finally {
    // The garbage collector does not see the size of the native bitmaps.
    image.release()
    context.release()
  }
}

export const expoImageEditor: ImageEditor = {
  resize: (uri, maxDimension) =>
    saveJpeg(ImageManipulator.manipulate(uri, { maxWidth: maxDimension, maxHeight: maxDimension })),
  rotateClockwise: (uri) => saveJpeg(ImageManipulator.manipulate(uri).rotate(90)),
  crop: (uri, rectangle) => saveJpeg(ImageManipulator.manipulate(uri).crop(rectangle)),
}
