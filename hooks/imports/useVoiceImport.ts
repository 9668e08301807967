import { useIsFocused, useNavigation } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { useIsAppActive } from "@/hooks/useIsAppActive"
import { useMenu } from "@/hooks/useMenu"
import { useServices } from "@/hooks/useServices"
import { getData } from "@/services/api/createApi"
import { Dictation, type DictationState } from "@/services/imports/Dictation"
import { EMPTY_DICTATION, useDictationStore } from "@/stores/importInput"

import { type ImportRequestState, useImportRequest } from "./useImportRequest"
import { useOpenDraft } from "./useOpenDraft"
import { type SpeechAccess, useSpeechAccess } from "./useSpeechAccess"

export interface VoiceImport extends DictationState {
  access: SpeechAccess
  requestState: ImportRequestState
  startListening(): Promise<void>
  pauseListening(): Promise<void>
  confirmStartOver(): void
  startImport(): void
  cancelImport(): void
}

/** The actions of the voice import. Its transcript and time are in `useDictationStore`. */
export function useVoiceImport(): VoiceImport {
  const { t } = useTranslation()
  const { api, device, media } = useServices()
  const access = useSpeechAccess()
  const request = useImportRequest()
  const openDraft = useOpenDraft()
  const openMenu = useMenu()
  const [dictation] = useState(() => new Dictation(device.speechRecognition, media))
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const isVisible = useIsAppActive() && isFocused

  // The microphone is never on behind another screen or app.
  useEffect(() => {
    if (isVisible) return () => void dictation.pause()
  }, [dictation, isVisible])

  async function importTranscript(signal: AbortSignal): Promise<void> {
    await dictation.pause()
    const { transcript, audioUrls } = useDictationStore.getState()
    const draft = await getData(api.POST("/imports/voice", { body: { transcript }, signal }))
    await openDraft(draft, { origin: "voice", audioUrls })
    useDictationStore.setState(EMPTY_DICTATION)
  }

  async function startOver(): Promise<void> {
    request.reset()
    await dictation.pause()
    useDictationStore.setState(EMPTY_DICTATION)
  }

  return {
    ...useStore(dictation.store),
    access,
    requestState: request.state,
    async startListening() {
      request.reset()
      const isGranted = await access.requestAccess()
      // The user may have left while the permission was being read.
      if (isGranted && access.support && navigation.isFocused()) dictation.start(access.support)
    },
    pauseListening: () => dictation.pause(),
    confirmStartOver: () =>
      openMenu({
        title: t("imports.voice.startOverTitle"),
        message: t("imports.voice.startOverMessage"),
        items: [{ label: t("common.delete"), isDestructive: true, onSelect: startOver }],
      }),
    startImport: () => request.run(importTranscript),
    cancelImport: request.reset,
  }
}
