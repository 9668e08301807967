import { useEffect } from "react"

import { dismissToast, useToastStore } from "@/stores/toast"

import { useAnnouncement } from "./useAnnouncement"

const MESSAGE_TIMEOUT_MS = 3500
const ACTION_TIMEOUT_MS = 8000

/** Announces each toast and dismisses it after a while, whichever screen is showing it by then. */
export function useToastTimeout(): void {
  const toast = useToastStore((state) => state.toast)
  useAnnouncement(toast?.message)
  useEffect(() => {
    if (!toast) return
    const timeout = setTimeout(dismissToast, toast.actions ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS)
    return () => clearTimeout(timeout)
  }, [toast])
}
