import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { CommunityList } from "@/components/community/CommunityList"
import { EmptyState } from "@/components/EmptyState"
import { IconButton } from "@/components/IconButton"
import { AutosaveNotice } from "@/components/recipes/AutosaveNotice"
import { CreationOptions } from "@/components/recipes/list/CreationOptions"
import { MyRecipeList } from "@/components/recipes/list/MyRecipeList"
import { Screen } from "@/components/Screen"
import { SegmentedControl } from "@/components/SegmentedControl"
import { Sheet } from "@/components/Sheet"
import { TabHeader } from "@/components/TabHeader"
import { useRecipeList } from "@/hooks/recipes/useRecipeList"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import type { TabScreenProps } from "@/navigation/routes"

const SECTIONS = ["mine", "community"] as const

export function RecipesScreen({ navigation, route }: TabScreenProps<"Recipes">): ReactElement {
  const { t } = useTranslation()
  const rootNavigation = useRootNavigation()
  const list = useRecipeList()
  const [isAdding, setIsAdding] = useState(false)
  const section = route.params?.section ?? "mine"

  const header = (
    <TabHeader
      title={t("common.tabs.Recipes")}
      actions={
        <IconButton
          variant="circle"
          icon="leaf-outline"
          label={t("recipes.seasonal")}
          onPress={() => rootNavigation.navigate("SeasonalList")}
        />
      }
    >
      <SegmentedControl
        segments={SECTIONS.map((value) => ({ value, label: t(`recipes.sections.${value}`) }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
    </TabHeader>
  )

  if (section === "community") {
    return (
      <Screen header={header} layout="fixed">
        <CommunityList />
      </Screen>
    )
  }

  if (list.allEntries.length === 0) {
    return (
      <Screen header={header}>
        <AutosaveNotice />
        <EmptyState
          illustration="bowl"
          title={t("recipes.empty.title")}
          message={t("recipes.empty.message")}
        >
          <CreationOptions />
        </EmptyState>
      </Screen>
    )
  }

  return (
    <Screen
      header={header}
      layout="fixed"
      addButton={{ label: t("recipes.add"), onPress: () => setIsAdding(true) }}
    >
      <MyRecipeList list={list} />
      {isAdding && (
        <Sheet title={t("recipes.add")} onClose={() => setIsAdding(false)}>
          <CreationOptions onSelect={() => setIsAdding(false)} />
        </Sheet>
      )}
    </Screen>
  )
}
