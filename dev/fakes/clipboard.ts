import type { Clipboard } from "@/services/device/clipboard"

export function createFakeClipboard(): Clipboard {
  let content = ""
  return {
    readText: async () => content,
    async writeText(text) {
      content = text
    },
  }
}
