import { shareAsync } from "expo-sharing"
import { Share } from "react-native"

/** The system share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>
  shareFile(fileUri: string, mimeType: string): Promise<void>
}

export const expoSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text })
  },
  shareFile: (fileUri, mimeType) => shareAsync(fileUri, { mimeType }),
}
