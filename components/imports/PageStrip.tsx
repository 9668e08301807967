import { Image } from "expo-image"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"

import { Icon } from "@/components/Icon"
import { Touchable } from "@/components/Touchable"
import { LIMITS } from "@/domain/limits"
import type { ImportPages } from "@/hooks/imports/useImportPages"
import { createStyles } from "@/theme/createStyles"
import { radius, spacing } from "@/theme/metrics"
import { useTheme } from "@/theme/ThemeProvider"

/** The import's pages in reading order, and the button that adds one. */
export function PageStrip({ importPages }: { importPages: ImportPages }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { colors } = useTheme()
  const { pages, selectedPage, capture, isBusy, selectPage } = importPages
  return (
    <View style={styles.strip}>
      {pages.map((page, index) => (
        <Touchable
          key={page.id}
          role="radio"
          label={t("imports.photo.page", { number: index + 1 })}
          aria-checked={page === selectedPage}
          onPress={() => selectPage(page.id)}
          style={[styles.tile, page === selectedPage && styles.selected]}
        >
          <View aria-hidden>
            <Image source={{ uri: page.image.uri }} style={styles.image} />
          </View>
        </Touchable>
      ))}
      {pages.length < LIMITS.importPhotoCount && (
        <Touchable
          label={t("imports.photo.addPage")}
          isDisabled={isBusy}
          onPress={capture.openSourceMenu}
          style={[styles.tile, styles.addTile]}
        >
          {capture.isBusy ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon name="add" size={26} color="accent" />
          )}
        </Touchable>
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexDirection: "row", justifyContent: "center", gap: spacing.sm },
  tile: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.soft,
  },
  selected: { borderColor: colors.accent },
  image: { width: 52, height: 52, borderRadius: 10 },
  addTile: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.inputBorder },
}))
