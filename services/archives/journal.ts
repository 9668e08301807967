import type { Journal } from "@/domain/archives/backupFormat"
import type { GroupOwnable } from "@/domain/records/types"
import type { ServiceDevice, Services } from "@/services/createServices"
import type { Device } from "@/services/device/device"

export type ArchiveServices = Services<ServiceDevice & Pick<Device, "archiveFiles" | "imageEditor">>

/** Returns the user's own records, and what they added to a group's plan or shopping list. */
export function getJournal({ records, account }: ArchiveServices): Journal {
  const accountId = account.store.getState().account?.id
  const isOwn = (record: Parameters<typeof records.isOwn>[0]): boolean => records.isOwn(record)
  const isAddedByUser = ({ groupId, addedBy }: GroupOwnable): boolean =>
    groupId === null || addedBy === null || addedBy === accountId
  return {
    recipes: records.list("recipes").filter(isOwn),
    events: records.list("events").filter(isOwn),
    meal_records: records.list("meal_records").filter(isOwn),
    plan_entries: records.list("plan_entries").filter(isAddedByUser),
    shopping_items: records.list("shopping_items").filter(isAddedByUser),
    favorites: records.list("favorites"),
  }
}
