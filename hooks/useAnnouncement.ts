import { useEffect } from "react"

import { useDevice } from "./useDevice"

/** Has the screen reader speak `message` whenever it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const { system } = useDevice()
  useEffect(() => {
    if (message) system.announce(message)
  }, [message, system])
}
