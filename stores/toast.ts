import { create } from "zustand"

export interface Toast {
  message: string
  /** Pressing an action also dismisses the toast. */
  actions?: { label: string; onPress(): void }[]
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }))

/** Shows `toast` at the bottom of the focused screen, replacing the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast })
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null })
}
