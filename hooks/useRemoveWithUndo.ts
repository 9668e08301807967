import { useTranslation } from "react-i18next"

import type { Collection } from "@/domain/records/types"
import { showToast } from "@/stores/toast"

import { useServices } from "./useServices"

/** Returns a function that deletes records and shows `message` with an Undo button. */
export function useRemoveWithUndo(): (
  collection: Collection,
  recordIds: string[],
  message: string,
) => void {
  const { t } = useTranslation()
  const { records } = useServices()

  return function removeWithUndo(collection, recordIds, message) {
    records.remove(collection, recordIds)
    showToast({
      message,
      actions: [{ label: t("common.undo"), onPress: () => records.restore(collection, recordIds) }],
    })
  }
}
