import { useState } from "react"
import { useTranslation } from "react-i18next"

import { LIMITS } from "@/domain/limits"
import { type CropRegion, FULL_REGION, rotateCropRegion } from "@/domain/photos/cropRegion"
import { type PhotoCapture, usePhotoCapture } from "@/hooks/photos/usePhotoCapture"
import { useDevice } from "@/hooks/useDevice"
import type { ImportPage } from "@/services/imports/photoImport"
import { showToast } from "@/stores/toast"

/** Larger than the upload, so that a tight crop still has readable text. */
const SOURCE_DIMENSION = 3200

export interface ImportPages {
  pages: ImportPage[]
  selectedPage: ImportPage | undefined
  capture: PhotoCapture
  /** True while a photo is being added or rotated. */
  isBusy: boolean
  selectPage(pageId: string): void
  cropPage(page: ImportPage, region: CropRegion): void
  rotatePage(page: ImportPage): Promise<void>
  removePage(page: ImportPage): void
}

/** The photos of one import, each with its crop. */
export function useImportPages(): ImportPages {
  const { t } = useTranslation()
  const { ids, imageEditor } = useDevice()
  const [pages, setPages] = useState<ImportPage[]>([])
  const [selectedId, setSelectedId] = useState<string | null>(null)
  const [isRotating, setIsRotating] = useState(false)

  const capture = usePhotoCapture({
    maxCount: LIMITS.importPhotoCount - pages.length,
    maxDimension: SOURCE_DIMENSION,
    onImage(image) {
      const page = { id: ids.createUuid(), image, region: FULL_REGION }
      setPages((current) => [...current, page])
      setSelectedId(page.id)
    },
  })

  function replacePage(changedPage: ImportPage): void {
    setPages((current) => current.map((page) => (page.id === changedPage.id ? changedPage : page)))
  }

  return {
    pages,
    selectedPage: pages.find(({ id }) => id === selectedId) ?? pages[0],
    capture,
    isBusy: capture.isBusy || isRotating,
    selectPage: setSelectedId,
    cropPage: (page, region) => replacePage({ ...page, region }),
    removePage: (page) => setPages((current) => current.filter(({ id }) => id !== page.id)),
    async rotatePage(page) {
      setIsRotating(true)
      try {
        const image = await imageEditor.rotateClockwise(page.image.uri)
        replacePage({ ...page, image, region: rotateCropRegion(page.region) })
      } catch {
        showToast({ message: t("imports.photo.editFailed") })
      }
      setIsRotating(false)
    },
  }
}
