import { useSyncExternalStore } from "react"
import { AppState } from "react-native"

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange)
  return () => subscription.remove()
}

/** False in the background. An iOS permission prompt, which is "inactive", still counts. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background")
}
