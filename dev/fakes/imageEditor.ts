import type { ImageEditor } from "@/services/device/imageEditor"

export interface FakeImageEditor extends ImageEditor {
  /** URIs that fail to decode, as a file that is not an image does. */
  unreadableUris: string[]
}

/** Returns each image unchanged, with the size that the operation would give a 4:3 photo. */
export function createFakeImageEditor(): FakeImageEditor {
  const editor: FakeImageEditor = {
    unreadableUris: [],
    async resize(uri) {
      if (editor.unreadableUris.includes(uri)) throw new Error(`Cannot decode image: uri=${uri}`)
      return { uri, width: 1600, height: 1200 }
    },
    rotateClockwise: async (uri) => ({ uri, width: 1200, height: 1600 }),
    crop: async (uri, { width, height }) => ({ uri, width, height }),
  }
  return editor
}
