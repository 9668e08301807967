import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { spacing } from "@/theme/metrics"

import { type ReorderableRow, ReorderSheet } from "./ReorderSheet"

interface RowListActionsProps {
  addLabel: string
  reorderLabel: string
  rowCount: number
  getRows(): ReorderableRow[]
  onAdd(): void
  onMove(fromIndex: number, toIndex: number): void
}

/** The Add and Reorder buttons under the ingredients and under the steps. */
export function RowListActions({
  addLabel,
  reorderLabel,
  rowCount,
  getRows,
  onAdd,
  onMove,
}: RowListActionsProps): ReactElement {
  const { t } = useTranslation()
  const [isReordering, setIsReordering] = useState(false)

  function startReordering(): void {
    Keyboard.dismiss()
    setIsReordering(true)
  }

  return (
    <View style={styles.actions}>
      <Button variant="text" size="small" icon="add" label={addLabel} onPress={onAdd} />
      {rowCount > 1 && (
        <Button
          variant="text"
          size="small"
          icon="swap-vertical"
          label={t("recipes.editor.reorder")}
          accessibilityLabel={reorderLabel}
          onPress={startReordering}
        />
      )}
      {isReordering && (
        <ReorderSheet
          title={reorderLabel}
          rows={getRows()}
          onMove={onMove}
          onClose={() => setIsReordering(false)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
})
