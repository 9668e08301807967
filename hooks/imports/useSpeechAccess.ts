import { useIsFocused } from "@react-navigation/native"
import { useEffect, useState } from "react"

import { useDevice } from "@/hooks/useDevice"
import { useIsAppActive } from "@/hooks/useIsAppActive"
import { useLanguage } from "@/i18n/useLanguage"
import type { SpeechPermission, SpeechSupport } from "@/services/device/speechRecognition"

export interface SpeechAccess {
  /** Null until the recognizer has answered. */
  support: SpeechSupport | null
  /** Why dictation cannot start. */
  blocker: "denied" | "unavailable" | null
  /** Prompts if needed, and returns whether the microphone may be used. */
  requestAccess(): Promise<boolean>
}

export function useSpeechAccess(): SpeechAccess {
  const { speechRecognition } = useDevice()
  const language = useLanguage()
  const isFocused = useIsFocused()
  const isVisible = useIsAppActive() && isFocused
  const [permission, setPermission] = useState<SpeechPermission>("undetermined")
  const [support, setSupport] = useState<SpeechSupport | null>(null)

  // The permission may have changed in the settings or on another screen.
  useEffect(() => {
    if (!isVisible) return
    void speechRecognition.getPermission().then(setPermission)
    void speechRecognition.getSupport(language).then(setSupport)
  }, [isVisible, language, speechRecognition])

  function getBlocker(): SpeechAccess["blocker"] {
    if (support?.isAvailable === false) return "unavailable"
    return permission === "denied" ? "denied" : null
  }

  return {
    support,
    blocker: getBlocker(),
    async requestAccess() {
      const result = await speechRecognition.requestPermission()
      setPermission(result)
      return result === "granted"
    },
  }
}
