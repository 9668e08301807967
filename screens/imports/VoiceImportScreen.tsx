import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { DictationNotice } from "@/components/imports/DictationNotice"
import { DictationStatus } from "@/components/imports/DictationStatus"
import { DraftFooter } from "@/components/imports/DraftFooter"
import { ImportNotice } from "@/components/imports/ImportNotice"
import { LiveTranscript } from "@/components/imports/LiveTranscript"
import { Notice } from "@/components/Notice"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { TextField } from "@/components/TextField"
import { MAX_DICTATION_SECONDS } from "@/domain/imports/importText"
import { useVoiceImport } from "@/hooks/imports/useVoiceImport"
import { useDictationStore } from "@/stores/importInput"
import { getImportLengthError } from "@/validators/importText"

export function VoiceImportScreen(): ReactElement {
  const { t } = useTranslation()
  const voiceImport = useVoiceImport()
  const { status, access, requestState, startListening, pauseListening } = voiceImport
  const { transcript, elapsedSeconds } = useDictationStore()
  const title = t("imports.cards.voice")
  const isListening = status !== "paused"
  const canListen =
    access.support !== null && !access.blocker && elapsedSeconds < MAX_DICTATION_SECONDS
  const lengthError = getImportLengthError(transcript, t)
  const remoteNotice = access.support?.isOnDevice === false && !access.blocker && (
    <Notice message={t("imports.voice.remote")} />
  )

  if (!isListening && transcript === "" && elapsedSeconds === 0) {
    return (
      <Screen
        header={<StackHeader exit="close" title={title} />}
        footer={
          <Button
            size="large"
            icon="mic"
            label={t("imports.voice.start")}
            isDisabled={!canListen}
            onPress={startListening}
          />
        }
      >
        <EmptyState
          illustration="microphone"
          title={t("imports.voice.introTitle")}
          message={t("imports.voice.introMessage")}
        />
        <DictationNotice voiceImport={voiceImport} />
        <ImportNotice state={requestState} />
        {remoteNotice}
      </Screen>
    )
  }

  const startOverButton = !isListening && (
    <Button
      variant="text"
      size="small"
      label={t("imports.voice.startOver")}
      onPress={voiceImport.confirmStartOver}
    />
  )
  const header = (
    <StackHeader exit="close" title={title} actions={startOverButton}>
      {isListening && <DictationStatus isListening />}
    </StackHeader>
  )
  const footer = (
    <DraftFooter
      state={requestState}
      isDisabled={transcript.trim() === "" || lengthError !== undefined}
      onStart={voiceImport.startImport}
      onCancel={voiceImport.cancelImport}
    >
      {isListening ? (
        <Button
          variant="secondary"
          icon="pause"
          label={t("imports.voice.pause")}
          onPress={pauseListening}
        />
      ) : (
        <Button
          variant="secondary"
          icon="mic"
          label={t("imports.voice.resume")}
          isDisabled={!canListen}
          onPress={startListening}
        />
      )}
    </DraftFooter>
  )

  if (isListening) {
    return (
      <Screen layout="fixed" header={header} footer={footer}>
        <LiveTranscript transcript={transcript} />
      </Screen>
    )
  }
  return (
    <Screen header={header} footer={footer}>
      <DictationStatus isListening={false} />
      <DictationNotice voiceImport={voiceImport} />
      <TextField
        multiline
        minLineCount={9}
        label={t("imports.voice.transcript")}
        hint={t("imports.voice.transcriptHint")}
        error={lengthError}
        value={transcript}
        readOnly={requestState.status === "running"}
        style={styles.input}
        onChangeText={(text) => useDictationStore.setState({ transcript: text })}
      />
    </Screen>
  )
}

// A long transcript scrolls inside the field, so that an error under it stays in view.
const styles = StyleSheet.create({ input: { maxHeight: 340 } })
