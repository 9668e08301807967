import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { IconButton } from "@/components/IconButton"
import { ListRow } from "@/components/ListRow"
import { SyncErrorNotice } from "@/components/sync/SyncErrorNotice"
import type { PlanEntry } from "@/domain/records/types"
import { usePlanEntry } from "@/hooks/plan/usePlanEntry"
import { spacing } from "@/theme/metrics"

import { EntryCover } from "./EntryCover"
import { LogButton } from "./LogButton"
import { MoveEntrySheet } from "./MoveEntrySheet"

export function PlanEntryRow({ entry }: { entry: PlanEntry }): ReactElement {
  const { t } = useTranslation()
  const model = usePlanEntry(entry)
  const [isMoving, setIsMoving] = useState(false)
  const { title, caption, recipe } = model

  return (
    <>
      <ListRow
        title={title}
        subtitle={caption}
        leading={<EntryCover type={entry.type} title={title} photoUrl={recipe?.photoUrls[0]} />}
        onPress={model.open}
        action={
          <View style={styles.actions}>
            {model.isDue && entry.type !== "special" && <LogButton model={model} />}
            <IconButton
              icon="ellipsis-horizontal"
              color="secondaryText"
              label={t("plan.entry.options", { title })}
              onPress={() => model.openOptions(() => setIsMoving(true))}
            />
          </View>
        }
      />
      <SyncErrorNotice collection="plan_entries" recordId={entry.id} isInset />
      {isMoving && (
        <MoveEntrySheet entry={entry} title={title} onClose={() => setIsMoving(false)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    alignItems: "center",
    marginLeft: -spacing.sm,
    marginRight: -spacing.xs,
  },
})
