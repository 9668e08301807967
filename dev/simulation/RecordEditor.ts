import { SAMPLE_PHOTO_URI } from "@/dev/fakes/samplePhoto"
import type { Random } from "@/dev/headless/Random"
import type { JsonObject } from "@/domain/json"
import type { Collection } from "@/domain/records/types"
import { COLLECTIONS } from "@/domain/sync/collections"
import type { NewRecord } from "@/services/sync/Records"

import { UNIQUE_TEXT_PREFIX } from "./CheckedServer"
import { getList, type ReferenceModel } from "./ReferenceModel"
import type { SimulatedDevice } from "./SimulatedDevice"

const DATE = "2027-01-10"

interface Target {
  collection: Collection
  id: string
  fields: JsonObject
}

/** Makes random edits on a device, as its user would, and enters them in the device's ledger. */
export class RecordEditor {
  private textCount = 0
  /** The record of a form that stays open while the device syncs. */
  private readonly openForms = new Map<SimulatedDevice, Target>()

  constructor(
    private readonly random: Random,
    private readonly model: ReferenceModel,
  ) {}

  createRecord(device: SimulatedDevice): void {
    const { account, records } = device.services
    const isGuest = account.store.getState().account === null
    const groupId = !isGuest && this.random.isChosen(0.7) ? this.pickGroupId() : null
    const groupIds = groupId ? [groupId] : []
    const text = this.createText()
    const recipeId = records.list("recipes")[0]?.id
    const candidates: [Collection, JsonObject][] = [
      ["recipes", { title: text, steps: [text], groupIds, visibility: "group" }],
      ["recipes", { title: text, tags: [text] }],
      ["meal_records", { title: text, date: DATE, groupIds }],
      ["events", { title: text, date: DATE, groupIds }],
      ["plan_entries", { text, date: DATE, type: "text", groupId }],
      ["shopping_items", { name: text, groupId }],
    ]
    if (!isGuest && recipeId) candidates.push(["favorites", { recipeId }])
    const [collection, fields] = this.random.pickItem(candidates)
    const { id } = records.create(collection, fields as NewRecord<Collection>)
    this.addToLedger(device, id, { ...fields, deleted: false }, {})
  }

  editRecord(device: SimulatedDevice): void {
    const target = this.pickTarget(device)
    if (target) this.saveForm(device, target, this.createEdit(target))
  }

  /** Opens a form, or saves the one that an earlier step opened. */
  toggleForm(device: SimulatedDevice): void {
    const openTarget = this.openForms.get(device)
    const target = openTarget ?? this.pickTarget(device)
    if (!target) return
    if (!openTarget) return void this.openForms.set(device, target)
    this.openForms.delete(device)
    this.saveForm(device, target, this.createEdit(target))
  }

  addPhoto(device: SimulatedDevice): void {
    const target = this.pickTarget(device)
    const { services, ledger } = device
    if (!target || !("photoUrls" in target.fields)) return
    const photoUrls = getList(target.fields, "photoUrls")
    services.media.add(SAMPLE_PHOTO_URI, "photo").then(
      (url) => {
        if (device.ledger !== ledger) return
        this.saveForm(device, target, { photoUrls: [...photoUrls, url] })
        ledger.photoUrls.push(url)
      },
      // The disk is full, and the form says so.
      () => {},
    )
  }

  deleteRecord(device: SimulatedDevice): void {
    const target = this.pickTarget(device)
    if (!target) return
    device.services.records.remove(target.collection, [target.id])
    this.addToLedger(device, target.id, { deleted: true }, {})
  }

  restoreRecord(device: SimulatedDevice): void {
    const { records } = device.services
    const collection = this.random.pickItem(COLLECTIONS)
    const [record] = records.listDeleted(collection)
    if (!record) return
    records.restore(collection, [record.id])
    this.addToLedger(device, record.id, { deleted: false }, {})
  }

  resolveFailure(device: SimulatedDevice): void {
    const [failedRecord] = device.failedRecords
    if (!failedRecord) return
    const { collection, recordId } = failedRecord
    if (this.random.isChosen(0.5)) return device.services.records.retryChange(collection, recordId)
    device.services.records.discardChange(collection, recordId)
    device.ledger.discardRecord(recordId)
  }

  private saveForm(device: SimulatedDevice, target: Target, edit: JsonObject): void {
    const { collection, id, fields } = target
    if (!device.services.records.get(collection, id) || Object.keys(edit).length === 0) return
    device.services.records.update(collection, id, edit, fields)
    this.addToLedger(device, id, edit, fields)
  }

  private createEdit({ fields }: Target): JsonObject {
    const text = this.createText()
    const tags = getList(fields, "tags")
    const groupIds = getList(fields, "groupIds")
    const groupId = this.pickGroupId()
    const edits: JsonObject[] = [
      { title: text },
      { note: text },
      { text },
      { steps: [text] },
      { tags: [...tags.slice(-2), text] },
      { tags: [...tags.slice(1), text] },
      { checked: !fields.checked },
      { visibility: fields.visibility === "private" ? "group" : "private" },
    ]
    if (groupIds.length > 0) edits.push({ groupIds: groupIds.slice(1) })
    if (groupId && !groupIds.includes(groupId)) edits.push({ groupIds: [...groupIds, groupId] })
    const applicableEdits = edits.filter((edit) => Object.keys(edit)[0]! in fields)
    return applicableEdits.length > 0 ? this.random.pickItem(applicableEdits) : {}
  }

  /** Returns a record that the app lets the user edit. The model does not track conflict copies. */
  private pickTarget({ services: { records } }: SimulatedDevice): Target | undefined {
    const targets = COLLECTIONS.flatMap((collection) =>
      records
        .list(collection)
        .filter((record) => records.isOwn(record) || "groupId" in record)
        .filter((record) => !("isDraft" in record && record.isDraft))
        .map((record) => ({ collection, id: record.id, fields: { ...record } })),
    )
    return targets.length > 0 ? this.random.pickItem(targets) : undefined
  }

  /** The user may not be a member, as happens when the device's list of groups is stale. */
  private pickGroupId(): string | null {
    const groupIds = [...this.model.groups.keys()]
    return groupIds.length > 0 ? this.random.pickItem(groupIds) : null
  }

  private createText(): string {
    this.textCount += 1
    return `${UNIQUE_TEXT_PREFIX}${this.textCount}`
  }

  private addToLedger(
    device: SimulatedDevice,
    id: string,
    edit: JsonObject,
    base: JsonObject,
  ): void {
    void device.services.records.flush().then(device.ledger.addEdit(id, edit, base))
  }
}
