import { existsSync } from "node:fs"
import path from "node:path"

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100)
export const API_URL = `http://127.0.0.1:${API_PORT}`
export const PREVIEW_PORT = 8190
/** E2E_PREVIEW_URL reuses a running preview instead of exporting one. */
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`

export function findChromium(): string {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory: string) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(directory, name)),
    )
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync)
  if (!executablePath) throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH")
  return executablePath
}
