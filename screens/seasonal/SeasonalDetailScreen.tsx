import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Card } from "@/components/Card"
import { Screen } from "@/components/Screen"
import { IngredientTile } from "@/components/seasonal/IngredientTile"
import { IngredientRecipes } from "@/components/seasonal/IngredientRecipes"
import { MonthBar } from "@/components/seasonal/MonthBar"
import { RegionButton } from "@/components/seasonal/RegionButton"
import { SeasonBadge } from "@/components/seasonal/SeasonBadge"
import { Section } from "@/components/Section"
import { StackHeader } from "@/components/StackHeader"
import { Text } from "@/components/Text"
import { getSeasonalIngredient } from "@/domain/seasonal/catalog"
import { useSeason } from "@/hooks/seasonal/useSeason"
import { useLanguage } from "@/i18n/useLanguage"
import type { StackScreenProps } from "@/navigation/routes"
import { spacing } from "@/theme/metrics"

export function SeasonalDetailScreen({ route }: StackScreenProps<"SeasonalDetail">): ReactElement {
  const { t } = useTranslation()
  const language = useLanguage()
  const ingredient = getSeasonalIngredient(route.params.ingredientId)
  const { name, months, monthsText, status } = useSeason().summarize(ingredient)

  return (
    <Screen header={<StackHeader title={t("seasonal.title")} />}>
      <View style={styles.summary}>
        <IngredientTile ingredient={ingredient} size={72} />
        <View style={styles.names}>
          <Text variant="heading" role="heading">
            {name}
          </Text>
          <SeasonBadge status={status} />
        </View>
      </View>
      <Section title={t("seasonal.season")} action={<RegionButton />}>
        <Card isPadded>
          <Text variant="rowTitle">{monthsText}</Text>
          {status !== "noData" && <MonthBar seasonMonths={months} />}
        </Card>
      </Section>
      <Section title={t("seasonal.preparation")}>
        <Card isPadded>
          <Text>{ingredient.prepTips[language]}</Text>
        </Card>
      </Section>
      <Section title={t("seasonal.storage")}>
        <Card isPadded>
          <Text>{ingredient.storageTips[language]}</Text>
        </Card>
      </Section>
      <IngredientRecipes ingredientId={ingredient.id} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  names: { flex: 1, gap: spacing.xs },
})
