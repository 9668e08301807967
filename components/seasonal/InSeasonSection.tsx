import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { ChipRow } from "@/components/Chip"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { pickSeasonHighlights } from "@/domain/seasonal/seasons"
import { useSeason } from "@/hooks/seasonal/useSeason"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { createStyles } from "@/theme/createStyles"
import { radius, spacing } from "@/theme/metrics"

import { IngredientTile } from "./IngredientTile"

const HIGHLIGHT_COUNT = 8

/** Home's strip of ingredients that are in season. */
export function InSeasonSection(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useRootNavigation()
  const { region, month, summarize } = useSeason()

  const seeAllButton = (
    <Button
      variant="text"
      size="small"
      label={t("common.seeAll")}
      accessibilityLabel={t("seasonal.title")}
      onPress={() => navigation.navigate("SeasonalList")}
    />
  )
  return (
    <Section title={t("seasonal.inSeasonNow")} action={seeAllButton}>
      <ChipRow isScrollable>
        {pickSeasonHighlights(region, month, HIGHLIGHT_COUNT).map((ingredient) => {
          const { name } = summarize(ingredient)
          return (
            <Touchable
              key={ingredient.id}
              label={name}
              onPress={() => navigation.navigate("SeasonalDetail", { ingredientId: ingredient.id })}
              style={styles.item}
            >
              <IngredientTile ingredient={ingredient} size={36} />
              <Text variant="label">{name}</Text>
            </Touchable>
          )
        })}
      </ChipRow>
    </Section>
  )
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: 6,
    paddingRight: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.soft,
    backgroundColor: colors.surface,
  },
}))
