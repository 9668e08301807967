import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics"

export interface Haptics {
  play(feedback: "selection" | "success" | "warning"): void
}

const FEEDBACK_PLAYERS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
}

export const expoHaptics: Haptics = {
  play: (feedback) => void FEEDBACK_PLAYERS[feedback](),
}
