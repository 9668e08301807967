import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"

import { Button } from "@/components/Button"
import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { Sheet } from "@/components/Sheet"
import { Text } from "@/components/Text"
import { useDevice } from "@/hooks/useDevice"
import { createStyles } from "@/theme/createStyles"
import { MIN_TOUCH_SIZE, radius, spacing } from "@/theme/metrics"

const ROW_HEIGHT = 48

export interface ReorderableRow {
  id: string
  text: string
  isHeading?: boolean
}

interface ReorderSheetProps {
  title: string
  rows: ReorderableRow[]
  onMove(fromIndex: number, toIndex: number): void
  onClose(): void
}

/** Rows move by dragging their handle, or one position at a time with the arrow buttons. */
export function ReorderSheet({ title, rows, onMove, onClose }: ReorderSheetProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { haptics } = useDevice()
  const rowHeight = ROW_HEIGHT * Math.max(useWindowDimensions().fontScale * 0.75, 1)
  const rowStride = rowHeight + spacing.xs
  const [drag, setDrag] = useState<{ index: number; distance: number } | null>(null)

  function findTargetIndex(index: number, distance: number): number {
    return Math.min(Math.max(index + Math.round(distance / rowStride), 0), rows.length - 1)
  }

  /** The rows between a dragged row's old and new positions move aside by one. */
  function getOffset(index: number): number {
    if (!drag) return 0
    if (index === drag.index) return drag.distance
    const targetIndex = findTargetIndex(drag.index, drag.distance)
    if (index > drag.index && index <= targetIndex) return -rowStride
    return index < drag.index && index >= targetIndex ? rowStride : 0
  }

  function moveRow(fromIndex: number, toIndex: number): void {
    haptics.play("selection")
    onMove(fromIndex, toIndex)
  }

  return (
    <Sheet
      title={title}
      footer={<Button label={t("common.done")} onPress={onClose} />}
      onClose={onClose}
    >
      <View style={styles.list}>
        {rows.map(({ id, text, isHeading }, index) => (
          <View
            key={id}
            style={[
              styles.row,
              index === drag?.index && styles.dragged,
              { height: rowHeight, transform: [{ translateY: getOffset(index) }] },
            ]}
          >
            <DragHandle
              onDrag={(distance) => setDrag({ index, distance })}
              onDrop={(distance) => {
                setDrag(null)
                moveRow(index, findTargetIndex(index, distance))
              }}
            />
            <Text
              variant={isHeading ? "rowTitle" : "body"}
              color={isHeading ? "accent" : "text"}
              numberOfLines={1}
              style={styles.text}
            >
              {text}
            </Text>
            <IconButton
              icon="chevron-up"
              label={t("recipes.editor.moveUp", { name: text })}
              isDisabled={index === 0}
              onPress={() => moveRow(index, index - 1)}
            />
            <IconButton
              icon="chevron-down"
              label={t("recipes.editor.moveDown", { name: text })}
              isDisabled={index === rows.length - 1}
              onPress={() => moveRow(index, index + 1)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  )
}

interface DragHandleProps {
  onDrag(distance: number): void
  onDrop(distance: number): void
}

function DragHandle({ onDrag, onDrop }: DragHandleProps): ReactElement {
  const styles = useStyles()
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onUpdate: ({ translationY }) => onDrag(translationY),
    onDeactivate: ({ translationY, canceled }) => onDrop(canceled ? 0 : translationY),
  })
  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden testID="drag-handle" collapsable={false} style={styles.handle}>
        <Icon name="reorder-three" size={24} color="secondaryText" />
      </View>
    </GestureDetector>
  )
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: spacing.xs },
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.soft,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  dragged: { zIndex: 1, borderColor: colors.accent },
  handle: {
    width: MIN_TOUCH_SIZE + spacing.sm,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { flex: 1 },
}))
