import { type CropRegion, toPixelRectangle } from "@/domain/photos/cropRegion"
import { type Api, getData } from "@/services/api/createApi"
import type { components } from "@/services/api/generated/schema"
import type { ImageEditor, ImageFile } from "@/services/device/imageEditor"
import type { MediaFiles } from "@/services/device/mediaFiles"

/** Text recognition gains nothing from more pixels. */
const UPLOAD_DIMENSION = 2000
/** The server gives up after 60 s, and the upload comes before that. */
const REQUEST_TIMEOUT_MS = 90_000

export interface ImportPage {
  id: string
  image: ImageFile
  region: CropRegion
}

/** The server counts a repeated upload once when both the key and the files are the same. */
export interface PhotoUpload {
  fileUris: string[]
  idempotencyKey: string
}

/** Returns the time zone that decides the user's month. */
export function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone
}

/** Returns the URI of each page, cropped and resized. */
export async function renderPages(
  imageEditor: ImageEditor,
  pages: readonly ImportPage[],
): Promise<string[]> {
  const fileUris: string[] = []
  for (const { image, region } of pages) {
    const cropped = await imageEditor.crop(image.uri, toPixelRectangle(region, image))
    fileUris.push((await imageEditor.resize(cropped.uri, UPLOAD_DIMENSION)).uri)
  }
  return fileUris
}

export async function requestPhotoImport(
  api: Api,
  mediaFiles: MediaFiles,
  { fileUris, idempotencyKey }: PhotoUpload,
  signal: AbortSignal,
): Promise<components["schemas"]["PhotoImportResponse"]> {
  const blobs = await Promise.all(fileUris.map((uri) => mediaFiles.readBlob(uri)))
  return getData(
    api.POST("/imports/photo", {
      body: { images: fileUris, timeZone: getTimeZone(), idempotencyKey },
      bodySerializer(body) {
        const formData = new FormData()
        blobs.forEach((blob) => formData.append("images", blob))
        formData.append("timeZone", body.timeZone)
        formData.append("idempotencyKey", body.idempotencyKey)
        return formData
      },
      signal,
      timeoutMs: REQUEST_TIMEOUT_MS,
    }),
  )
}
