import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { DateField } from "@/components/DateField"
import { Sheet } from "@/components/Sheet"
import type { PlanEntry } from "@/domain/records/types"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useServices } from "@/hooks/useServices"
import { showToast } from "@/stores/toast"

interface MoveEntrySheetProps {
  entry: PlanEntry
  title: string
  onClose(): void
}

export function MoveEntrySheet({ entry, title, onClose }: MoveEntrySheetProps): ReactElement {
  const { t } = useTranslation()
  const { records } = useServices()
  const { formatDay } = useDateFormat()
  const [date, setDate] = useState(entry.date)

  function moveEntry(): void {
    onClose()
    records.update("plan_entries", entry.id, { date })
    const moveBack = (): void => records.update("plan_entries", entry.id, { date: entry.date })
    showToast({
      message: t("plan.entry.moved", { day: formatDay(date) }),
      actions: [{ label: t("common.undo"), onPress: moveBack }],
    })
  }

  return (
    <Sheet
      title={t("plan.entry.move")}
      footer={
        <Button
          label={t("plan.entry.moveConfirm")}
          isDisabled={date === entry.date}
          onPress={moveEntry}
        />
      }
      onClose={onClose}
    >
      <DateField
        label={title}
        value={date}
        shortcutOffsets={[0, 1, 2, 3, 4, 5, 6]}
        onChange={setDate}
      />
    </Sheet>
  )
}
