import { useState } from "react"
import { useTranslation } from "react-i18next"

import { useDevice } from "@/hooks/useDevice"
import { useMenu } from "@/hooks/useMenu"
import type { ImageFile } from "@/services/device/imageEditor"

type CaptureProblem =
  "cameraDenied" | "libraryDenied" | "cameraFailed" | "unreadable" | "storageFull"

interface PhotoCaptureOptions {
  /** How many more images the caller accepts. */
  maxCount: number
  /** The longer side of each image, in pixels. */
  maxDimension: number
  /** Receives each resized image in order. A rejection is reported as a full disk. */
  onImage(image: ImageFile): void | Promise<void>
}

export interface PhotoCapture {
  isCameraOpen: boolean
  isBusy: boolean
  problem: CaptureProblem | null
  openSourceMenu(): void
  openCamera(): Promise<void>
  openLibrary(): Promise<void>
  finishCamera(pictureUri: string | null): void
  failCamera(): void
}

/** Gets resized images from the camera or the library. Render `PhotoCaptureView` with the result. */
export function usePhotoCapture({
  maxCount,
  maxDimension,
  onImage,
}: PhotoCaptureOptions): PhotoCapture {
  const { t } = useTranslation()
  const { camera, imageEditor, photoLibrary } = useDevice()
  const openMenu = useMenu()
  const [isCameraOpen, setIsCameraOpen] = useState(false)
  const [isBusy, setIsBusy] = useState(false)
  const [problem, setProblem] = useState<CaptureProblem | null>(null)

  async function addImages(uris: string[]): Promise<void> {
    setIsBusy(true)
    try {
      // One at a time, so that only one decoded bitmap is in memory.
      for (const uri of uris) {
        const image = await imageEditor.resize(uri, maxDimension).catch(() => null)
        if (image) await onImage(image)
        else setProblem("unreadable")
      }
    } catch {
      setProblem("storageFull")
    }
    setIsBusy(false)
  }

  async function openCamera(): Promise<void> {
    const isGranted = await camera.requestPermission()
    setProblem(isGranted ? null : "cameraDenied")
    setIsCameraOpen(isGranted)
  }

  async function openLibrary(): Promise<void> {
    setProblem(null)
    await photoLibrary.pickImages(maxCount).then(addImages, () => setProblem("libraryDenied"))
  }

  return {
    isCameraOpen,
    isBusy,
    problem,
    openCamera,
    openLibrary,
    openSourceMenu() {
      openMenu({
        items: [
          { label: t("photos.take"), onSelect: openCamera },
          { label: t("photos.choose"), onSelect: openLibrary },
        ],
      })
    },
    finishCamera(pictureUri) {
      setIsCameraOpen(false)
      if (pictureUri) void addImages([pictureUri])
    },
    failCamera() {
      setIsCameraOpen(false)
      setProblem("cameraFailed")
    },
  }
}
