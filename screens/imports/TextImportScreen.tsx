import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Button } from "@/components/Button"
import { DraftFooter } from "@/components/imports/DraftFooter"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { TextField } from "@/components/TextField"
import { useTextImport } from "@/hooks/imports/useTextImport"

export function TextImportScreen(): ReactElement {
  const { t } = useTranslation()
  const { text, inputError, state, changeText, pasteText, clearText, startImport, cancelImport } =
    useTextImport()
  const isRunning = state.status === "running"
  const clearButton = text !== "" && !isRunning && (
    <Button variant="text" size="small" label={t("imports.text.clear")} onPress={clearText} />
  )

  return (
    <Screen
      header={<StackHeader exit="close" title={t("imports.cards.text")} actions={clearButton} />}
      footer={
        <DraftFooter state={state} onStart={startImport} onCancel={cancelImport}>
          <Button
            variant="secondary"
            icon="clipboard-outline"
            label={t("imports.text.paste")}
            onPress={pasteText}
          />
        </DraftFooter>
      }
    >
      <TextField
        multiline
        minLineCount={13}
        label={t("imports.text.label")}
        placeholder={t("imports.text.placeholder")}
        hint={t("imports.text.hint")}
        error={inputError}
        value={text}
        readOnly={isRunning}
        style={styles.input}
        onChangeText={changeText}
      />
    </Screen>
  )
}

// Long text scrolls inside the field, so that an error under it stays in view.
const styles = StyleSheet.create({ input: { maxHeight: 340 } })
