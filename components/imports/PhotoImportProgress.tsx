import { Image } from "expo-image"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/Button"
import { ProgressBar } from "@/components/ProgressBar"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { useAnnouncement } from "@/hooks/useAnnouncement"
import type { ImportPage } from "@/services/imports/photoImport"
import { createStyles } from "@/theme/createStyles"
import { radius, spacing } from "@/theme/metrics"

const TICK_INTERVAL_MS = 100
const USUAL_PAGE_DURATION_MS = 4000
const MAX_FRACTION = 0.95
const STACK_ANGLES = ["-3deg", "5deg", "-9deg", "11deg"]

interface PhotoImportProgressProps {
  header: ReactElement
  pages: ImportPage[]
  onCancel(): void
}

export function PhotoImportProgress({
  header,
  pages,
  onCancel,
}: PhotoImportProgressProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const [elapsedMs, setElapsedMs] = useState(0)
  const title = t("imports.photo.reading")
  // The server reports no progress, so this is an estimate that slows down and never completes.
  const fraction =
    MAX_FRACTION * (1 - Math.exp(-elapsedMs / (USUAL_PAGE_DURATION_MS * pages.length)))

  useAnnouncement(title)
  useEffect(() => {
    const interval = setInterval(
      () => setElapsedMs((current) => current + TICK_INTERVAL_MS),
      TICK_INTERVAL_MS,
    )
    return () => clearInterval(interval)
  }, [])

  return (
    <Screen
      header={header}
      footer={<Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />}
    >
      <View style={styles.content}>
        <View aria-hidden style={styles.stack}>
          {pages.map(({ id, image }, index) => (
            <View
              key={id}
              style={[
                styles.page,
                { zIndex: pages.length - index, transform: [{ rotate: STACK_ANGLES[index]! }] },
              ]}
            >
              <Image
                source={{ uri: image.uri }}
                alt=""
                contentPosition="top left"
                style={styles.image}
              />
            </View>
          ))}
        </View>
        <Text variant="section" role="heading" isCentered>
          {title}
        </Text>
        <ProgressBar label={title} fraction={fraction} />
        <Text variant="caption" isCentered>
          {t("imports.photo.readingHint")}
        </Text>
      </View>
    </Screen>
  )
}

const useStyles = createStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  stack: { height: 280, alignItems: "center", justifyContent: "center" },
  page: {
    position: "absolute",
    padding: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.soft,
    backgroundColor: colors.surface,
  },
  image: { width: 170, height: 220, borderRadius: 11 },
}))
