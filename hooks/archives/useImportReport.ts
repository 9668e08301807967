import type { TFunction } from "i18next"
import { useMemo } from "react"
import { useTranslation } from "react-i18next"

import type { SkippedItem } from "@/domain/archives/errors"
import type { PlannedRecord } from "@/domain/archives/importPlan"

import type { ImportPreview } from "./useArchiveImport"

export interface ReportRow {
  kind: "heading" | "recipe" | "duplicate" | "problem"
  title: string
  subtitle?: string
}

interface ImportReport {
  headline: string
  caption: string
  isDone: boolean
  rows: ReportRow[]
}

export function useImportReport(preview: ImportPreview): ImportReport {
  const { t } = useTranslation()
  return useMemo(
    () => ({ ...summarizeImport(preview, t), rows: listRows(preview, t) }),
    [preview, t],
  )
}

function summarizeImport(
  { fileName, plan, result }: ImportPreview,
  t: TFunction,
): Omit<ImportReport, "rows"> {
  const count = plan.records.length
  if (result && result.savedRecords.length < count) {
    return {
      headline: t("archives.result.stopped"),
      caption: t("archives.result.stoppedHint"),
      isDone: false,
    }
  }
  if (count === 0) {
    return { headline: t("archives.preview.nothingNew"), caption: fileName, isDone: false }
  }
  const stage = result ? "result" : "preview"
  return {
    headline:
      plan.source === "otherApp"
        ? t(`archives.${stage}.recipes`, { count })
        : t(`archives.${stage}.backup`),
    caption: result ? fileName : `${fileName}\n${t("archives.preview.private")}`,
    isDone: result !== undefined,
  }
}

/** What needs attention comes first: problems, then duplicates, then the recipes themselves. */
function listRows({ plan, result }: ImportPreview, t: TFunction): ReportRow[] {
  const toSkippedRow = ({ name, reason }: SkippedItem): ReportRow => ({
    kind: reason === "duplicate" ? "duplicate" : "problem",
    // A favourite is the only record without a name.
    title: name || t("archives.collections.favorites"),
    subtitle: t(`archives.skipReasons.${reason}`),
  })
  const toRecipeRow = ({ name, fields, media }: PlannedRecord): ReportRow => ({
    kind: "recipe",
    title: name,
    subtitle: [
      t("archives.preview.ingredientCount", {
        count: ("ingredients" in fields && fields.ingredients?.length) || 0,
      }),
      media.length > 0 && t("archives.preview.photoCount", { count: media.length }),
    ]
      .filter(Boolean)
      .join(" · "),
  })
  const skippedRows = plan.skipped.map(toSkippedRow)
  const incompleteRows = (result?.incompleteRecords ?? []).map(({ name }): ReportRow => ({
    kind: "problem",
    title: name,
    subtitle: t("archives.result.photoFailed"),
  }))
  const listsRecipes = !result && plan.source === "otherApp"
  return [
    ...addHeading(
      t("archives.result.withoutPhotos", { count: incompleteRows.length }),
      incompleteRows,
    ),
    ...addHeading(
      t(result ? "archives.result.skipped" : "archives.preview.toSkip", {
        count: skippedRows.length,
      }),
      [
        ...skippedRows.filter(({ kind }) => kind === "problem"),
        ...skippedRows.filter(({ kind }) => kind === "duplicate"),
      ],
    ),
    ...addHeading(
      t("archives.preview.toImport"),
      listsRecipes ? plan.records.map(toRecipeRow) : [],
    ),
  ]
}

function addHeading(title: string, rows: ReportRow[]): ReportRow[] {
  return rows.length === 0 ? [] : [{ kind: "heading", title }, ...rows]
}
