import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Badge } from "@/components/Badge"
import { Card, RowCard } from "@/components/Card"
import { Icon } from "@/components/Icon"
import { ListRow } from "@/components/ListRow"
import { Section } from "@/components/Section"
import { Text } from "@/components/Text"
import { getSiteName } from "@/domain/importers/pageAddress"
import type { Recipe } from "@/domain/records/types"
import { useDevice } from "@/hooks/useDevice"
import { showToast } from "@/stores/toast"
import { spacing } from "@/theme/metrics"

import { StepNumber } from "../StepNumber"

/** The steps, the note, the tags and the link to the page that the recipe came from. */
export function RecipeMethod({
  recipe: { steps, note, tags, sourceUrl },
}: {
  recipe: Recipe
}): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      {steps.length > 0 && (
        <Section title={t("recipes.steps")}>
          <RowCard>
            {steps.map((step, index) => (
              <View key={index} style={styles.step}>
                <StepNumber number={index + 1} />
                <Text selectable style={styles.stepText}>
                  {step}
                </Text>
              </View>
            ))}
          </RowCard>
        </Section>
      )}
      {note !== "" && (
        <Section title={t("recipes.note")}>
          <Card isPadded>
            <Text selectable>{note}</Text>
          </Card>
        </Section>
      )}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Badge key={tag} icon="pricetag-outline" label={tag} />
          ))}
        </View>
      )}
      {sourceUrl !== null && <SourceLink url={sourceUrl} />}
    </>
  )
}

function SourceLink({ url }: { url: string }): ReactElement | null {
  const { t } = useTranslation()
  const { system } = useDevice()
  const siteName = getSiteName(url)
  if (siteName === null) return null
  return (
    <Card>
      <ListRow
        icon="link-outline"
        title={siteName}
        subtitle={t("recipes.detail.openSource")}
        trailing={<Icon name="open-outline" size={18} color="secondaryText" />}
        onPress={() =>
          void system
            .openUrl(url)
            .catch(() => showToast({ message: t("recipes.detail.sourceFailed") }))
        }
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  step: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  stepText: { flex: 1, paddingTop: 2 },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
})
