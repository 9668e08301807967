import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Field } from "@/components/Field"
import { IconButton } from "@/components/IconButton"
import { TextField } from "@/components/TextField"
import { useChatComposer } from "@/hooks/groups/useChatComposer"
import { spacing } from "@/theme/metrics"

export function ChatComposer({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation()
  const { text, errorMessage, isOffline, canSend, setText, sendDraft } = useChatComposer(groupId)
  return (
    <Field error={errorMessage}>
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label={t("groups.chat.field")}
            isLabelHidden
            placeholder={t(`groups.chat.${isOffline ? "offlinePlaceholder" : "placeholder"}`)}
            multiline
            minLineCount={1}
            readOnly={isOffline}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
        </View>
        <IconButton
          variant="accent"
          icon="arrow-up"
          size={50}
          label={t("groups.chat.send")}
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  field: { flex: 1 },
  input: { maxHeight: 144 },
})
