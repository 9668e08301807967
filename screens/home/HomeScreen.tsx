import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { ButtonRow } from "@/components/ButtonRow"
import { UpcomingEventCard } from "@/components/events/UpcomingEventCard"
import { GroupActivitySection } from "@/components/groups/GroupActivitySection"
import { SharingReminder } from "@/components/groups/SharingReminder"
import { Checklist } from "@/components/home/Checklist"
import { HomeHeader } from "@/components/home/HomeHeader"
import { StaleRecipeStrip } from "@/components/home/StaleRecipeStrip"
import { TodayCard } from "@/components/home/TodayCard"
import { Welcome } from "@/components/home/Welcome"
import { Screen } from "@/components/Screen"
import { InSeasonSection } from "@/components/seasonal/InSeasonSection"
import { useChecklist } from "@/hooks/home/useChecklist"
import { useRootNavigation } from "@/hooks/useRootNavigation"

export function HomeScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const checklist = useChecklist()

  return (
    <Screen header={<HomeHeader />}>
      {checklist.isFirstRun ? <Welcome /> : <TodayCard />}
      <ButtonRow>
        <Button
          variant={checklist.isFirstRun ? "primary" : "secondary"}
          icon="camera-outline"
          label={t("home.logMeal")}
          onPress={() => navigation.navigate("MealEditor")}
        />
        <Button
          variant="secondary"
          icon="dice-outline"
          label={t("home.cantDecide")}
          onPress={() => navigation.navigate("Suggestions")}
        />
      </ButtonRow>
      <SharingReminder />
      {checklist.isVisible && <Checklist tasks={checklist.tasks} />}
      <UpcomingEventCard />
      <StaleRecipeStrip />
      <GroupActivitySection />
      <InSeasonSection />
    </Screen>
  )
}
