/** A fill and the text colour that is readable on it. */
export interface ColorPair {
  fill: string
  text: string
}

export type Tone = "rose" | "sage" | "indigo" | "gold" | "neutral" | "error"

export const lightColors = {
  background: "#FAF6F0",
  surface: "#FFFFFF",
  /** Separators and soft fills. */
  soft: "#EFE6D9",
  inputBorder: "#8C7C6B",
  text: "#2D2925",
  secondaryText: "#6B5E50",
  accent: "#96524B",
  onAccent: "#FFFFFF",
  /** The accent on a fill of the text colour, as in a toast. */
  accentOnText: "#E4B3AD",
  /** Too pale for text or controls. */
  decoration: "#BA7F79",
  checked: "#41476E",
  onChecked: "#FFFFFF",
  success: "#3F5F44",
  error: "#C03403",
  scrim: "rgba(25, 16, 21, 0.55)",
  shadow: "rgba(45, 41, 37, 0.18)",
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  background: "#191015",
  surface: "#281E22",
  soft: "#3C3236",
  inputBorder: "#978F8A",
  text: "#F4F2F1",
  secondaryText: "#B6ACA6",
  accent: "#E4B3AD",
  onAccent: "#191015",
  accentOnText: "#96524B",
  decoration: "#BA7F79",
  checked: "#BCC0D6",
  onChecked: "#191015",
  success: "#A9CDAE",
  error: "#FF9B7A",
  scrim: "rgba(0, 0, 0, 0.65)",
  shadow: "rgba(0, 0, 0, 0.5)",
}

export const lightTones: Record<Tone, ColorPair> = {
  rose: { fill: "#F3E4E2", text: "#7E403A" },
  sage: { fill: "#E3ECE3", text: "#3F5F44" },
  indigo: { fill: "#E4E5F0", text: "#41476E" },
  gold: { fill: "#F3E7C6", text: "#6B5620" },
  neutral: { fill: "#EFE6D9", text: "#5A4F43" },
  error: { fill: "#FBE6DE", text: "#9E2B02" },
}

export const darkTones: Record<Tone, ColorPair> = {
  rose: { fill: "#4A2D2E", text: "#F3D5D1" },
  sage: { fill: "#3F5F44", text: "#E3ECE3" },
  indigo: { fill: "#41476E", text: "#E4E5F0" },
  gold: { fill: "#6B5620", text: "#F3E7C6" },
  neutral: { fill: "#3C3236", text: "#DDD6D2" },
  error: { fill: "#47231B", text: "#FFC4B0" },
}
