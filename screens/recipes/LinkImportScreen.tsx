import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { Field } from "@/components/Field"
import { Notice } from "@/components/Notice"
import { ProgressBar } from "@/components/ProgressBar"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { TextField } from "@/components/TextField"
import { useLinkImport } from "@/hooks/recipes/useLinkImport"
import type { StackScreenProps } from "@/navigation/routes"
import { spacing } from "@/theme/metrics"

const PHASE_FRACTIONS = { page: 0.35, photo: 0.8 }

export function LinkImportScreen({ navigation }: StackScreenProps<"LinkImport">): ReactElement {
  const { t } = useTranslation()
  const { address, state, changeAddress, pasteAddress, startImport, cancelImport } = useLinkImport()

  const footer =
    state.status === "loading" ? (
      <Button variant="secondary" label={t("common.cancel")} onPress={cancelImport} />
    ) : (
      <Button label={t("recipes.link.submit")} onPress={startImport} />
    )
  const retryAction = { label: t("common.retry"), onPress: startImport }
  const pasteTextAction = {
    label: t("recipes.link.pasteText"),
    onPress: () => navigation.replace("TextImport"),
  }

  return (
    <Screen header={<StackHeader exit="close" title={t("recipes.link.title")} />} footer={footer}>
      <EmptyState
        illustration="webPage"
        title={t("recipes.link.heading")}
        message={t("recipes.link.message")}
      >
        <TextField
          label={t("recipes.link.address")}
          placeholder="https://"
          value={address}
          error={state.status === "invalidAddress" ? t("recipes.link.invalidAddress") : undefined}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          trailing={
            <Button
              variant="text"
              size="small"
              label={t("recipes.link.paste")}
              style={styles.paste}
              onPress={pasteAddress}
            />
          }
          onChangeText={changeAddress}
          onSubmitEditing={startImport}
        />
      </EmptyState>
      {state.status === "loading" && (
        <Field hint={t(`recipes.link.progress.${state.phase}`)}>
          <ProgressBar
            label={t(`recipes.link.progress.${state.phase}`)}
            fraction={PHASE_FRACTIONS[state.phase]}
          />
        </Field>
      )}
      {state.status === "failed" && (
        <Notice
          tone="error"
          message={t(`recipes.link.failures.${state.code}`)}
          actions={[
            state.code === "unreachable" || state.code === "timeout"
              ? retryAction
              : pasteTextAction,
          ]}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  paste: { marginRight: spacing.lg },
})
