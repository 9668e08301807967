import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { PermissionNotice } from "@/components/Notice"
import { OptionCard } from "@/components/OptionCard"
import { useQuotaText } from "@/hooks/imports/useQuotaText"
import { useSpeechAccess } from "@/hooks/imports/useSpeechAccess"
import { useImportQuota } from "@/hooks/queries/useImportQuota"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useDictationStore, usePastedTextStore } from "@/stores/importInput"
import { spacing } from "@/theme/metrics"

import { QuotaBar } from "./QuotaBar"

interface CreationCardsProps {
  /** Called before the chosen screen opens. */
  onSelect?(): void
  /** Further cards. */
  children?: ReactNode
}

export function CreationCards({ onSelect, children }: CreationCardsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const quota = useImportQuota()
  const quotaText = useQuotaText(quota)
  const { blocker } = useSpeechAccess()
  const hasTranscript = useDictationStore((state) => state.transcript !== "")
  const hasPastedText = usePastedTextStore((state) => state.text !== "")
  // A transcript stays reachable after the microphone is turned off.
  const voiceBlocker = hasTranscript ? null : blocker
  const voiceHint = t(hasTranscript ? "imports.cards.voicePending" : "imports.cards.voiceHint")

  function openScreen(name: "PhotoImport" | "VoiceImport" | "RecipeEditor" | "TextImport"): void {
    onSelect?.()
    navigation.navigate(name)
  }

  return (
    <View style={styles.cards}>
      <OptionCard
        icon="camera-outline"
        title={t("imports.cards.photo")}
        subtitle={quotaText ?? t("imports.cards.photoUnknown")}
        onPress={() => openScreen("PhotoImport")}
      >
        {quota && <QuotaBar remainingCount={quota.remainingCount} />}
      </OptionCard>
      <OptionCard
        icon={voiceBlocker ? "mic-off-outline" : "mic-outline"}
        title={t("imports.cards.voice")}
        subtitle={voiceBlocker ? t(`imports.voice.${voiceBlocker}`) : voiceHint}
        isDisabled={voiceBlocker !== null}
        onPress={() => openScreen("VoiceImport")}
      >
        {voiceBlocker === "denied" && (
          <PermissionNotice message={t("imports.voice.failures.permission")} />
        )}
      </OptionCard>
      <OptionCard
        icon="create-outline"
        title={t("imports.cards.manual")}
        subtitle={t("imports.cards.manualHint")}
        onPress={() => openScreen("RecipeEditor")}
      />
      <OptionCard
        icon="clipboard-outline"
        title={t("imports.cards.text")}
        subtitle={t(hasPastedText ? "imports.cards.textPending" : "imports.cards.textHint")}
        onPress={() => openScreen("TextImport")}
      />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm } })
