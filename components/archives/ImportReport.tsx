import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { CardSegment } from "@/components/Card"
import { Cover } from "@/components/Cover"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import { Notice } from "@/components/Notice"
import { ScreenList } from "@/components/ScreenList"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import { countPlannedContents } from "@/domain/archives/contentCounts"
import { useAccount } from "@/hooks/useAccount"
import type { ImportPreview } from "@/hooks/archives/useArchiveImport"
import { type ReportRow, useImportReport } from "@/hooks/archives/useImportReport"
import { useAnnouncement } from "@/hooks/useAnnouncement"
import { spacing } from "@/theme/metrics"

import { ContentCounts } from "./ContentCounts"

const ROW_ICONS = {
  duplicate: { icon: "copy-outline", tone: "neutral" },
  problem: { icon: "alert-circle-outline", tone: "gold" },
} as const

/** What a file will add and skip, or, once `preview` has a result, what it did. */
export function ImportReport({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation()
  const isGuest = useAccount() === null
  const { headline, caption, isDone, rows } = useImportReport(preview)
  const { plan, result } = preview
  const counts = countPlannedContents(result?.savedRecords ?? plan.records)
  useAnnouncement(headline)

  const summary = (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <IconTile
          icon={isDone ? "checkmark" : "document-text-outline"}
          tone={isDone ? "sage" : "rose"}
          size={72}
          isRound
        />
        <Text variant="heading" role="heading" isCentered>
          {headline}
        </Text>
        <Text variant="caption" isCentered>
          {caption}
        </Text>
      </View>
      {!result && isGuest && plan.source === "accountBackup" && plan.records.length > 0 && (
        <Notice tone="gold" message={t("archives.preview.accountBackup")} />
      )}
      {plan.source !== "otherApp" && counts.length > 0 && <ContentCounts counts={counts} />}
    </View>
  )
  return (
    <ScreenList
      data={rows}
      ListHeaderComponent={summary}
      getItemType={(row) => row.kind}
      renderItem={({ item, index }) =>
        item.kind === "heading" ? (
          <View style={styles.sectionHeading}>
            <Section title={item.title} level="minor" />
          </View>
        ) : (
          <CardSegment
            isFirst={rows[index - 1]?.kind === "heading"}
            isLast={(rows[index + 1]?.kind ?? "heading") === "heading"}
          >
            <ListRow
              title={item.title}
              subtitle={item.subtitle}
              leading={renderLeading(item.kind, item.title)}
            />
          </CardSegment>
        )
      }
    />
  )
}

function renderLeading(kind: Exclude<ReportRow["kind"], "heading">, title: string): ReactElement {
  return kind === "recipe" ? <Cover title={title} size={44} /> : <IconTile {...ROW_ICONS[kind]} />
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  headline: { alignItems: "center", gap: spacing.sm, paddingTop: spacing.lg },
  sectionHeading: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
})
