import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { PlanCalendar } from "@/components/plan/PlanCalendar"
import { ScopeSwitch } from "@/components/plan/ScopeSwitch"
import { Screen } from "@/components/Screen"
import { SegmentedControl } from "@/components/SegmentedControl"
import { ShoppingList } from "@/components/shopping/ShoppingList"
import { TabHeader } from "@/components/TabHeader"
import { usePlanScope } from "@/hooks/plan/usePlanScope"
import type { TabScreenProps } from "@/navigation/routes"

const SECTIONS = ["calendar", "shopping"] as const

export function PlanScreen({ navigation, route }: TabScreenProps<"Plan">): ReactElement {
  const { t } = useTranslation()
  const { groupId } = usePlanScope()
  const section = route.params?.section ?? "calendar"
  const header = (
    <TabHeader title={t("common.tabs.Plan")} actions={<ScopeSwitch />}>
      <SegmentedControl
        segments={SECTIONS.map((value) => ({ value, label: t(`plan.sections.${value}`) }))}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
      />
    </TabHeader>
  )

  return (
    <Screen layout="fixed" header={header}>
      {section === "calendar" ? (
        <PlanCalendar
          groupId={groupId}
          date={route.params?.date}
          onSelectDate={(date) => navigation.setParams({ date })}
        />
      ) : (
        <ShoppingList groupId={groupId} />
      )}
    </Screen>
  )
}
