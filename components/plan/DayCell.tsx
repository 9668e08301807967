import type { ReactElement } from "react"
import { View } from "react-native"

import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import type { CalendarDate } from "@/domain/dates/calendarDate"
import { createStyles } from "@/theme/createStyles"
import { MIN_TOUCH_SIZE, radius } from "@/theme/metrics"

const MAX_DOT_COUNT = 3

interface DayCellProps {
  date: CalendarDate
  label: string
  entryCount: number
  isToday: boolean
  isSelected: boolean
  isOutsideMonth: boolean
  onPress(): void
}

export function DayCell({
  date,
  label,
  entryCount,
  isToday,
  isSelected,
  isOutsideMonth,
  onPress,
}: DayCellProps): ReactElement {
  const styles = useStyles()
  const restingColor = isOutsideMonth ? "secondaryText" : "text"
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      style={styles.cell}
      onPress={onPress}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isOutsideMonth ? "caption" : "number"}
          color={isSelected ? "onAccent" : restingColor}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(entryCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={styles.dot} />
        ))}
      </View>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  cell: { flex: 1, alignItems: "center", gap: 3, minHeight: MIN_TOUCH_SIZE },
  circle: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  today: { borderWidth: 1.5, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  dots: { flexDirection: "row", gap: 3, height: 7 },
  dot: { width: 5, height: 5, borderRadius: radius.pill, backgroundColor: colors.decoration },
}))
