import { getDocumentAsync } from "expo-document-picker"

export interface PickedDocument {
  uri: string
  name: string
}

export interface DocumentPicker {
  /** Resolves to a temporary copy of the chosen file, or to null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>
}

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: the systems know no MIME type for .paprikarecipes, .melarecipes or .crumb.
    // The copy is needed because an Android content URI may not support seeking.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true })
    const asset = assets?.[0]
    return asset ? { uri: asset.uri, name: asset.name } : null
  },
}
