import { useRef } from "react"
import { useTranslation } from "react-i18next"

import { countImport, importKeys } from "@/hooks/queries/useImportQuota"
import { useDiscardGuard } from "@/hooks/useDiscardGuard"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useServices } from "@/hooks/useServices"
import { useToday } from "@/hooks/useToday"
import {
  type ImportPage,
  type PhotoUpload,
  renderPages,
  requestPhotoImport,
} from "@/services/imports/photoImport"
import { showToast } from "@/stores/toast"

import { type ImportRequestState, useImportRequest } from "./useImportRequest"
import { useOpenDraft } from "./useOpenDraft"

interface PhotoImport {
  state: ImportRequestState
  startImport(): void
  /** Returns to the photos, cancelling the request if it is running. */
  resetImport(): void
  /** Opens the editor with the photos alone. It needs no connection and uses no import. */
  saveWithoutImport(): void
}

export function usePhotoImport(pages: ImportPage[]): PhotoImport {
  const { t } = useTranslation()
  const { api, device, media, queryClient } = useServices()
  const navigation = useRootNavigation()
  const today = useToday()
  const request = useImportRequest()
  const openDraft = useOpenDraft()
  const allowExit = useDiscardGuard(pages.length > 0)
  const lastUpload = useRef<{ pages: ImportPage[]; upload: PhotoUpload }>(null)

  async function prepareUpload(): Promise<PhotoUpload> {
    if (lastUpload.current?.pages === pages) return lastUpload.current.upload
    const fileUris = await renderPages(device.imageEditor, pages)
    const upload = { fileUris, idempotencyKey: device.ids.createUuid() }
    lastUpload.current = { pages, upload }
    return upload
  }

  // A full disk must not cost the recipe that was read.
  async function storePhotos({ fileUris }: PhotoUpload): Promise<string[]> {
    try {
      return await Promise.all(fileUris.map((uri) => media.add(uri, "photo")))
    } catch {
      showToast({ message: t("imports.photo.notStored") })
      return []
    }
  }

  async function importPhotos(signal: AbortSignal): Promise<void> {
    const upload = await prepareUpload()
    const { draft, quota } = await requestPhotoImport(api, device.mediaFiles, upload, signal).catch(
      (error: unknown) => {
        // Another device may have used the last import.
        void queryClient.invalidateQueries({ queryKey: importKeys.quota })
        throw error
      },
    )
    countImport(queryClient, quota, today)
    const photoUrls = await storePhotos(upload)
    allowExit()
    await openDraft(draft, { origin: "photo", photoUrls })
  }

  async function openEditorWithPhotos(): Promise<void> {
    const photoUrls = await storePhotos(await prepareUpload())
    allowExit()
    navigation.replace("RecipeEditor", { initialFields: { origin: "photo", photoUrls } })
  }

  return {
    state: request.state,
    startImport: () => request.run(importPhotos),
    resetImport: request.reset,
    saveWithoutImport: () => request.run(openEditorWithPhotos),
  }
}
