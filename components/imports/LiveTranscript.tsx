import { type ComponentRef, type ReactElement, useRef } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet } from "react-native"

import { Text } from "@/components/Text"
import { useScreenAwake } from "@/hooks/useScreenAwake"
import { PAGE_MARGIN, spacing } from "@/theme/metrics"

/** The transcript while listening. It follows the newest words and keeps the display on. */
export function LiveTranscript({ transcript }: { transcript: string }): ReactElement {
  const { t } = useTranslation()
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null)
  const lines = transcript.split("\n")
  useScreenAwake()

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
    >
      {lines.length > 1 && (
        <Text color="secondaryText" style={styles.text}>
          {lines.slice(0, -1).join("\n")}
        </Text>
      )}
      <Text color={transcript === "" ? "secondaryText" : "text"} style={styles.text}>
        {transcript === "" ? t("imports.voice.waiting") : lines.at(-1)}
      </Text>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN + spacing.xs, paddingVertical: spacing.md },
  text: { fontSize: 20, lineHeight: 32 },
})
