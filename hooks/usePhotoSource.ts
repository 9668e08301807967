import { useMemo } from "react"
import { useStore } from "zustand"

import type { MediaSource } from "@/services/media/Media"
import type { MediaSize } from "@/services/media/mediaTypes"

import { useServices } from "./useServices"

/** Returns the expo-image source of a `/media/{id}` URL, or null without one. */
export function usePhotoSource(
  url: string | null | undefined,
  size: MediaSize,
): MediaSource | null {
  const { account, media } = useServices()
  const token = useStore(account.store, (state) => state.token)
  return useMemo(() => (url ? media.getSource(url, size, token) : null), [media, url, size, token])
}
