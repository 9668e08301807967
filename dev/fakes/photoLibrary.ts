import type { PhotoLibrary } from "@/services/device/photoLibrary"

import { SAMPLE_PHOTO_URI } from "./samplePhoto"

export interface FakePhotoLibrary extends PhotoLibrary {
  isAccessible: boolean
  /** What the user chooses. An empty list is a cancelled picker. */
  selectedUris: string[]
}

export function createFakePhotoLibrary(): FakePhotoLibrary {
  const library: FakePhotoLibrary = {
    isAccessible: true,
    selectedUris: [SAMPLE_PHOTO_URI],
    async pickImages(maxCount) {
      if (!library.isAccessible) throw new Error("pickImages failed: isAccessible is false")
      return library.selectedUris.slice(0, maxCount)
    },
  }
  return library
}
