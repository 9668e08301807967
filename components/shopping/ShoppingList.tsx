import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { CardSegment } from "@/components/Card"
import { EmptyState } from "@/components/EmptyState"
import { MoveOffer } from "@/components/plan/MoveOffer"
import { ScreenList } from "@/components/ScreenList"
import type { ShoppingRow, ShoppingSection } from "@/domain/shopping/rows"
import { useShoppingActions } from "@/hooks/shopping/useShoppingActions"
import { useShoppingSections } from "@/hooks/shopping/useShoppingSections"
import { useShopWeek } from "@/hooks/shopping/useShopWeek"
import { PAGE_MARGIN, spacing } from "@/theme/metrics"

import { AddItemField } from "./AddItemField"
import { EditItemSheet } from "./EditItemSheet"
import { SectionHeading } from "./SectionHeading"
import { ShoppingRowView } from "./ShoppingRowView"

/** A section's heading when `row` is undefined. */
interface ListEntry {
  section: ShoppingSection
  row?: ShoppingRow
}

export function ShoppingList({ groupId }: { groupId: string | null }): ReactElement {
  const { t } = useTranslation()
  const { sections, setChecked } = useShoppingSections(groupId)
  const actions = useShoppingActions(sections)
  const shopWeek = useShopWeek(groupId)
  const [editedRow, setEditedRow] = useState<ShoppingRow>()
  const entries = sections.flatMap((section): ListEntry[] => [
    { section },
    ...section.rows.map((row) => ({ section, row })),
  ])

  function renderEntry({ section, row }: ListEntry): ReactElement {
    if (!row) return <SectionHeading section={section} actions={actions} />
    return (
      <CardSegment isFirst={row === section.rows[0]} isLast={row === section.rows.at(-1)}>
        <ShoppingRowView
          row={row}
          onChange={(isChecked) => setChecked(row, isChecked)}
          onEdit={() => setEditedRow(row)}
        />
      </CardSegment>
    )
  }

  return (
    <>
      <View style={styles.field}>
        <AddItemField groupId={groupId} />
      </View>
      <ScreenList
        data={entries}
        keyExtractor={({ section, row }) => row?.key ?? section.key}
        getItemType={({ row }) => (row ? "row" : "heading")}
        renderItem={({ item }) => renderEntry(item)}
        ListHeaderComponent={<MoveOffer />}
        ListEmptyComponent={
          <EmptyState
            illustration="basket"
            title={t("shopping.emptyTitle")}
            message={t("shopping.emptyMessage")}
            action={{
              label: t("shopping.week.action"),
              icon: "cart-outline",
              onPress: () => shopWeek(),
            }}
          />
        }
        ListFooterComponent={
          sections.some(({ kind }) => kind !== "checked") ? (
            <Button
              variant="secondary"
              icon="share-outline"
              label={t("shopping.share")}
              style={styles.share}
              onPress={actions.shareList}
            />
          ) : null
        }
      />
      {editedRow && <EditItemSheet row={editedRow} onClose={() => setEditedRow(undefined)} />}
    </>
  )
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.xs, paddingBottom: 2 },
  share: { marginTop: spacing.lg },
})
