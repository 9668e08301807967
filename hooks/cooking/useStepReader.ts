import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { JAPANESE_CHARACTER } from "@/domain/ingredients/parseIngredientLine"
import { useDevice } from "@/hooks/useDevice"
import { showToast } from "@/stores/toast"

export interface StepReader {
  isSpeaking: boolean
  start(): void
  stop(): void
}

/** Reads `text` aloud on request, and stops when `text` changes or the screen closes. */
export function useStepReader(text: string): StepReader {
  const { t } = useTranslation()
  const { speechSynthesis } = useDevice()
  const [spokenText, setSpokenText] = useState<string | null>(null)
  if (spokenText !== null && spokenText !== text) setSpokenText(null)

  useEffect(() => {
    if (spokenText === null) return
    let isCurrent = true
    void speechSynthesis
      .speak(spokenText, JAPANESE_CHARACTER.test(spokenText) ? "ja" : "en")
      .catch(() => showToast({ message: t("cooking.readFailed") }))
      .then(() => {
        if (isCurrent) setSpokenText(null)
      })
    return () => {
      isCurrent = false
      void speechSynthesis.stop()
    }
  }, [speechSynthesis, spokenText, t])

  return {
    isSpeaking: spokenText !== null,
    start: () => setSpokenText(text || null),
    stop: () => setSpokenText(null),
  }
}
