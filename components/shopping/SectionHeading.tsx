import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { IconButton } from "@/components/IconButton"
import { Section } from "@/components/Section"
import type { ShoppingSection } from "@/domain/shopping/rows"
import type { ShoppingActions } from "@/hooks/shopping/useShoppingActions"
import { spacing } from "@/theme/metrics"

export function SectionHeading({
  section,
  actions,
}: {
  section: ShoppingSection
  actions: ShoppingActions
}): ReactElement {
  const { t } = useTranslation()
  const { recipe, rows } = section
  const title = actions.getTitle(section)

  return (
    <View style={styles.heading}>
      {section.kind === "checked" ? (
        <Section
          level="minor"
          title={`${title} · ${rows.length}`}
          action={
            <Button
              variant="text"
              size="small"
              label={t("shopping.clear")}
              accessibilityLabel={t("shopping.clearLabel")}
              onPress={actions.clearChecked}
            />
          }
        />
      ) : (
        <Section
          level="minor"
          title={title}
          action={
            recipe && (
              <IconButton
                icon="close"
                color="secondaryText"
                label={t("shopping.removeRecipe", { title })}
                onPress={() => actions.removeRecipe(recipe)}
              />
            )
          }
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.md, paddingBottom: spacing.sm } })
