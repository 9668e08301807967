import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { RowCard } from "@/components/Card"
import { EmptyState } from "@/components/EmptyState"
import { SuggestionRow } from "@/components/home/SuggestionRow"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { Text } from "@/components/Text"
import { useSuggestions } from "@/hooks/home/useSuggestions"
import { usePlanScope } from "@/hooks/plan/usePlanScope"
import type { StackScreenProps } from "@/navigation/routes"

export function SuggestionsScreen({ navigation }: StackScreenProps<"Suggestions">): ReactElement {
  const { t } = useTranslation()
  const { group } = usePlanScope()
  const { suggestions, isPlanned, togglePlanned } = useSuggestions()
  const openRecipes = (): void =>
    navigation.popTo("Tabs", { screen: "Recipes", params: { section: "mine" } })

  return (
    <Screen header={<StackHeader title={t("home.cantDecide")} />}>
      {suggestions.length === 0 ? (
        <EmptyState
          illustration="pot"
          title={t("home.suggestions.emptyTitle")}
          message={t("home.suggestions.emptyMessage")}
          action={{ label: t("home.suggestions.addRecipe"), icon: "add", onPress: openRecipes }}
        />
      ) : (
        <>
          <Text color="secondaryText">
            {group
              ? t("home.suggestions.groupCaption", { group: group.name })
              : t("home.suggestions.caption")}
          </Text>
          <RowCard>
            {suggestions.map((suggestion) => (
              <SuggestionRow
                key={suggestion.recipe?.id ?? suggestion.title}
                suggestion={suggestion}
                isPlanned={isPlanned(suggestion)}
                onPress={() => togglePlanned(suggestion)}
              />
            ))}
          </RowCard>
        </>
      )}
    </Screen>
  )
}
