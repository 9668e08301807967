import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useId } from "react"

import { useDevice } from "@/hooks/useDevice"

/** Keeps the display on while the calling screen is focused. */
export function useScreenAwake(): void {
  const { keepAwake } = useDevice()
  const tag = useId()
  useFocusEffect(
    useCallback(() => {
      void keepAwake.activate(tag)
      return () => void keepAwake.deactivate(tag)
    }, [keepAwake, tag]),
  )
}
