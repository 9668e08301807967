import { useState } from "react"
import { useTranslation } from "react-i18next"

import { appendLine } from "@/domain/imports/importText"
import { useServices } from "@/hooks/useServices"
import { getData } from "@/services/api/createApi"
import { usePastedTextStore } from "@/stores/importInput"
import { showToast } from "@/stores/toast"
import { getImportLengthError } from "@/validators/importText"

import { type ImportRequestState, useImportRequest } from "./useImportRequest"
import { useOpenDraft } from "./useOpenDraft"

interface TextImport {
  text: string
  inputError: string | undefined
  state: ImportRequestState
  changeText(text: string): void
  pasteText(): Promise<void>
  clearText(): void
  startImport(): void
  cancelImport(): void
}

export function useTextImport(): TextImport {
  const { t } = useTranslation()
  const { api, device } = useServices()
  const request = useImportRequest()
  const openDraft = useOpenDraft()
  const text = usePastedTextStore((state) => state.text)
  const [emptyError, setEmptyError] = useState<string>()
  const lengthError = getImportLengthError(text, t)

  function changeText(newText: string): void {
    setEmptyError(undefined)
    usePastedTextStore.setState({ text: newText })
  }

  async function importText(signal: AbortSignal): Promise<void> {
    const draft = await getData(api.POST("/imports/text", { body: { text }, signal }))
    await openDraft(draft, { origin: "text" })
    usePastedTextStore.setState({ text: "" })
  }

  return {
    text,
    inputError: lengthError ?? emptyError,
    state: request.state,
    changeText,
    cancelImport: request.reset,
    async pasteText() {
      const pastedText = await device.clipboard.readText()
      if (pastedText.trim() === "") setEmptyError(t("imports.text.emptyClipboard"))
      else changeText(appendLine(text, pastedText))
    },
    clearText() {
      changeText("")
      showToast({
        message: t("imports.text.cleared"),
        actions: [{ label: t("common.undo"), onPress: () => changeText(text) }],
      })
    },
    startImport() {
      if (text.trim() === "") setEmptyError(t("imports.text.required"))
      else if (!lengthError) request.run(importText)
    },
  }
}
