import type { Sharing } from "@/services/device/sharing"

interface FakeSharing extends Sharing {
  sharedTexts: string[]
  sharedFiles: { fileUri: string; mimeType: string }[]
}

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedTexts: [],
    sharedFiles: [],
    shareText: async (text) => void sharing.sharedTexts.push(text),
    shareFile: async (fileUri, mimeType) => void sharing.sharedFiles.push({ fileUri, mimeType }),
  }
  return sharing
}
