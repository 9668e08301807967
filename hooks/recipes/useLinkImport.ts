import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"

import { parsePageAddress } from "@/domain/importers/pageAddress"
import { hasDecodingErrors, readRecipePage } from "@/domain/importers/recipePage"
import { LIMITS } from "@/domain/limits"
import { useNoteLabels } from "@/hooks/archives/useNoteLabels"
import { useOpenDraft } from "@/hooks/imports/useOpenDraft"
import { useServices } from "@/hooks/useServices"
import { PageError, type PageErrorCode } from "@/services/importers/fetchPageHtml"
import { showToast } from "@/stores/toast"

type LinkImportState =
  | { status: "idle" | "invalidAddress" }
  | { status: "loading"; phase: "page" | "photo" }
  | { status: "failed"; code: PageErrorCode }

interface LinkImport {
  address: string
  state: LinkImportState
  changeAddress(text: string): void
  pasteAddress(): void
  startImport(): void
  cancelImport(): void
}

/** Fetches the page at the entered address, stores its recipe as a draft and opens the editor. */
export function useLinkImport(): LinkImport {
  const { t } = useTranslation()
  const { device, media } = useServices()
  const openDraft = useOpenDraft()
  const noteLabels = useNoteLabels()
  const [address, setAddress] = useState("")
  const [state, setState] = useState<LinkImportState>({ status: "idle" })
  const controller = useRef<AbortController>(null)

  useEffect(() => () => controller.current?.abort(), [])

  async function storePhoto(url: string, signal: AbortSignal): Promise<string> {
    const fileUri = await device.pageFetcher.downloadPhoto(url, signal)
    const image = await device.imageEditor.resize(fileUri, LIMITS.photoDimension)
    return media.add(image.uri, "photo")
  }

  async function importPage(url: string, signal: AbortSignal): Promise<void> {
    const page = await device.pageFetcher.fetchPage(url, signal)
    const recipePage = readRecipePage(page.html, page.url, noteLabels)
    if (!recipePage) throw new PageError("noRecipe", url)
    const { draft, photoUrl } = recipePage
    if (hasDecodingErrors(draft)) throw new PageError("unsupportedEncoding", url)

    if (photoUrl && !signal.aborted) setState({ status: "loading", phase: "photo" })
    const mediaUrl = photoUrl && (await storePhoto(photoUrl, signal).catch(() => undefined))
    if (signal.aborted) return

    void openDraft(draft, { origin: "link", photoUrls: mediaUrl ? [mediaUrl] : [] })
    if (photoUrl && !mediaUrl) showToast({ message: t("recipes.link.photoFailed") })
  }

  function startImport(): void {
    const url = parsePageAddress(address)
    if (url === null) return setState({ status: "invalidAddress" })
    controller.current?.abort()
    controller.current = new AbortController()
    const { signal } = controller.current
    setState({ status: "loading", phase: "page" })
    importPage(url, signal).catch((error: unknown) => {
      if (!signal.aborted)
        setState({ status: "failed", code: error instanceof PageError ? error.code : "noRecipe" })
    })
  }

  function cancelImport(): void {
    controller.current?.abort()
    setState({ status: "idle" })
  }

  function changeAddress(text: string): void {
    cancelImport()
    setAddress(text)
  }

  async function pasteAddress(): Promise<void> {
    const text = await device.clipboard.readText()
    if (text.trim() === "") setState({ status: "invalidAddress" })
    else changeAddress(parsePageAddress(text) ?? text.trim())
  }

  return {
    address,
    state,
    changeAddress,
    pasteAddress: () => void pasteAddress(),
    startImport,
    cancelImport,
  }
}
