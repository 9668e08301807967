import { type ReactElement, useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"

import { EventList } from "@/components/events/EventList"
import { IconButton } from "@/components/IconButton"
import { MealTimeline } from "@/components/meals/MealTimeline"
import { PlaceList } from "@/components/meals/PlaceList"
import { Screen } from "@/components/Screen"
import { SearchField } from "@/components/SearchField"
import { SegmentedControl } from "@/components/SegmentedControl"
import { TabHeader } from "@/components/TabHeader"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import type { TabScreenProps } from "@/navigation/routes"

const SECTIONS = ["timeline", "events", "places"] as const
const SECTION_LISTS = { timeline: MealTimeline, events: EventList, places: PlaceList }

export function MealsScreen({ navigation, route }: TabScreenProps<"Meals">): ReactElement {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const section = route.params?.section ?? "timeline"
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null)
  const listQuery = useDeferredValue(query)
  const SectionList = SECTION_LISTS[section]

  const addButton = {
    timeline: { label: t("meals.log"), onPress: () => navigate("MealEditor") },
    events: { label: t("events.create"), onPress: () => navigate("EventEditor") },
    places: {
      label: t("meals.places.log"),
      onPress: () => navigate("MealEditor", { initialFields: { kind: "out" } }),
    },
  }[section]

  const searchButton = (
    <IconButton
      variant="circle"
      icon={query === null ? "search" : "close"}
      label={t(query === null ? "common.search" : "meals.search.close")}
      onPress={() => setQuery(query === null ? "" : null)}
    />
  )
  const header = (
    <TabHeader title={t("common.tabs.Meals")} actions={searchButton}>
      <SegmentedControl
        segments={SECTIONS.map((value) => ({ value, label: t(`meals.sections.${value}`) }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
      {query !== null && (
        <SearchField
          autoFocus
          label={t(`meals.search.${section}`)}
          value={query}
          onChangeText={setQuery}
        />
      )}
    </TabHeader>
  )

  return (
    <Screen layout="fixed" header={header} addButton={query === null ? addButton : undefined}>
      <SectionList query={listQuery} onAdd={addButton.onPress} />
    </Screen>
  )
}
