import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Notice, PermissionNotice } from "@/components/Notice"
import type { PhotoCapture } from "@/hooks/photos/usePhotoCapture"

import { CameraModal } from "./CameraModal"

/** The camera while `capture` has it open, and otherwise the reason that the last attempt failed. */
export function PhotoCaptureView({ capture }: { capture: PhotoCapture }): ReactElement | null {
  const { t } = useTranslation()
  const { problem } = capture
  if (capture.isCameraOpen) {
    return <CameraModal onFinish={capture.finishCamera} onError={capture.failCamera} />
  }
  if (!problem) return null
  const message = t(`photos.problems.${problem}`)
  const isDenied = problem === "cameraDenied" || problem === "libraryDenied"
  return isDenied ? (
    <PermissionNotice message={message} />
  ) : (
    <Notice tone="error" message={message} />
  )
}
