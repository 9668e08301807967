import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { PhotoCaptureView } from "@/components/photos/PhotoCaptureView"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import type { ImportQuota } from "@/domain/imports/quota"
import { FULL_REGION } from "@/domain/photos/cropRegion"
import type { ImportPages } from "@/hooks/imports/useImportPages"
import { useQuotaText } from "@/hooks/imports/useQuotaText"
import type { ImportPage } from "@/services/imports/photoImport"
import { PAGE_MARGIN, spacing } from "@/theme/metrics"

import { Cropper } from "./Cropper"
import { ImportNotice } from "./ImportNotice"
import { PageStrip } from "./PageStrip"

interface PhotoImportPagesProps {
  header: ReactElement
  quota: ImportQuota | null
  importPages: ImportPages
  /** The selected page. */
  page: ImportPage
  onStart(): void
}

export function PhotoImportPages({
  header,
  quota,
  importPages,
  page,
  onStart,
}: PhotoImportPagesProps): ReactElement {
  const { t } = useTranslation()
  const quotaText = useQuotaText(quota)
  const { capture, isBusy, cropPage, rotatePage, removePage } = importPages
  const tools = [
    { icon: "refresh", label: t("imports.photo.rotate"), onPress: () => rotatePage(page) },
    {
      icon: "scan-outline",
      label: t("imports.photo.reset"),
      onPress: () => cropPage(page, FULL_REGION),
    },
    { icon: "trash-outline", label: t("common.remove"), onPress: () => removePage(page) },
  ] as const

  const footer = (
    <>
      <Button
        label={t("imports.photo.read")}
        isDisabled={isBusy || quota?.remainingCount === 0}
        onPress={onStart}
      />
      {quotaText && (
        <Text variant="caption" isCentered maxFontSizeMultiplier={1.4}>
          {quotaText}
        </Text>
      )}
    </>
  )
  return (
    <Screen layout="fixed" header={header} footer={footer}>
      <View style={styles.content}>
        <PhotoCaptureView capture={capture} />
        <ImportNotice state={{ status: "idle" }} />
        <Text variant="caption" isCentered maxFontSizeMultiplier={1.4}>
          {t("imports.photo.cropHint")}
        </Text>
        <Cropper
          image={page.image}
          region={page.region}
          onChange={(region) => cropPage(page, region)}
        />
        <View style={styles.tools}>
          {tools.map((tool) => (
            <Button key={tool.icon} {...tool} variant="text" size="small" isDisabled={isBusy} />
          ))}
        </View>
        <PageStrip importPages={importPages} />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm, paddingHorizontal: PAGE_MARGIN, paddingBottom: spacing.md },
  tools: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    columnGap: spacing.md,
  },
})
