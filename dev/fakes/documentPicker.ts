import type { DocumentPicker, PickedDocument } from "@/services/device/documentPicker"

export interface FakeDocumentPicker extends DocumentPicker {
  /** What the user picks, with a data URI. Null stands for cancelling the picker. */
  nextDocument: PickedDocument | null
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    nextDocument: null,
    pickDocument: async () => picker.nextDocument,
  }
  return picker
}
