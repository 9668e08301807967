import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"

import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { createStyles } from "@/theme/createStyles"
import { MIN_TOUCH_SIZE, radius, spacing } from "@/theme/metrics"
import { useTheme } from "@/theme/ThemeProvider"

export const PHOTO_TILE_SIZE = 106

export function PhotoTileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().grid}>{children}</View>
}

interface PhotoTileProps {
  label: string
  /** The position in the grid, from 1. */
  number: number
  children: ReactNode
  onPress(): void
  onRemove(): void
}

export function PhotoTile({
  label,
  number,
  children,
  onPress,
  onRemove,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View>
      <Touchable label={label} onPress={onPress} style={styles.tile}>
        {children}
      </Touchable>
      <Touchable
        label={t("photos.remove", { number })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeCircle}>
          <Icon name="close" size={16} />
        </View>
      </Touchable>
    </View>
  )
}

interface AddPhotoTileProps {
  isBusy: boolean
  onPress(): void
}

export function AddPhotoTile({ isBusy, onPress }: AddPhotoTileProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { colors } = useTheme()
  const label = t(isBusy ? "photos.adding" : "photos.add")
  return (
    <Touchable
      label={label}
      isDisabled={isBusy}
      onPress={onPress}
      style={[styles.tile, styles.addTile]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="camera-outline" size={28} color="accent" />
      )}
      <Text variant="caption" color="accent" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    borderRadius: radius.control,
    overflow: "hidden",
  },
  addTile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.inputBorder,
  },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    padding: 5,
  },
  removeCircle: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}))
