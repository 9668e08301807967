import { launchImageLibraryAsync } from "expo-image-picker"

export interface PhotoLibrary {
  /** Returns the URIs of up to `maxCount` chosen images, or none when the user cancels. */
  pickImages(maxCount: number): Promise<string[]>
}

// The system picker runs outside the app's process, so it needs no permission request.
export const expoPhotoLibrary: PhotoLibrary = {
  async pickImages(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    })
    // Android's fallback picker ignores selectionLimit.
    return (assets ?? []).slice(0, maxCount).map((asset) => asset.uri)
  },
}
