import { PlaypenSans_400Regular } from "@expo-google-fonts/playpen-sans/400Regular"
import { PlaypenSans_600SemiBold } from "@expo-google-fonts/playpen-sans/600SemiBold"
import { SpaceGrotesk_500Medium } from "@expo-google-fonts/space-grotesk/500Medium"
import { SpaceGrotesk_600SemiBold } from "@expo-google-fonts/space-grotesk/600SemiBold"
import { SpaceGrotesk_700Bold } from "@expo-google-fonts/space-grotesk/700Bold"
import type { TextStyle } from "react-native"

import type { Language } from "@/domain/text/language"

export const FONT_ASSETS = {
  PlaypenSans_400Regular,
  PlaypenSans_600SemiBold,
  SpaceGrotesk_500Medium,
  SpaceGrotesk_600SemiBold,
  SpaceGrotesk_700Bold,
}

type Face = "body" | "bodyBold" | "medium" | "semiBold" | "bold"

// Ligatures are off because Android drops the "mb" ligature of Playpen Sans.
const LATIN_FACES: Record<Face, TextStyle> = {
  body: { fontFamily: "PlaypenSans_400Regular", fontVariant: ["no-common-ligatures"] },
  bodyBold: { fontFamily: "PlaypenSans_600SemiBold", fontVariant: ["no-common-ligatures"] },
  medium: { fontFamily: "SpaceGrotesk_500Medium" },
  semiBold: { fontFamily: "SpaceGrotesk_600SemiBold" },
  bold: { fontFamily: "SpaceGrotesk_700Bold" },
}

// The bundled fonts have no Japanese glyphs, and fallback glyphs would lose their weight.
const SYSTEM_FACES: Record<Face, TextStyle> = {
  body: { fontWeight: "400" },
  bodyBold: { fontWeight: "700" },
  medium: { fontWeight: "500" },
  semiBold: { fontWeight: "700" },
  bold: { fontWeight: "700" },
}

export type TextVariant =
  | "title"
  | "heading"
  | "section"
  | "rowTitle"
  | "label"
  | "smallLabel"
  | "overline"
  | "number"
  | "body"
  | "bodyBold"
  | "caption"
  | "step"

export type Typography = Record<TextVariant, TextStyle>

export function createTypography(language: Language): Typography {
  const faces = language === "ja" ? SYSTEM_FACES : LATIN_FACES
  return {
    title: { ...faces.bold, fontSize: language === "ja" ? 28 : 32, lineHeight: 40 },
    heading: { ...faces.bold, fontSize: 25, lineHeight: 32 },
    section: { ...faces.semiBold, fontSize: 19, lineHeight: 26 },
    rowTitle: { ...faces.semiBold, fontSize: 16, lineHeight: 22 },
    label: { ...faces.semiBold, fontSize: 14, lineHeight: 20 },
    smallLabel: { ...faces.semiBold, fontSize: 12, lineHeight: 16 },
    overline: {
      ...faces.bold,
      fontSize: 12,
      lineHeight: 16,
      letterSpacing: 0.8,
      textTransform: "uppercase",
    },
    number: { ...faces.bold, fontSize: 16, lineHeight: 22 },
    body: { ...faces.body, fontSize: 16, lineHeight: 24 },
    bodyBold: { ...faces.bodyBold, fontSize: 16, lineHeight: 24 },
    caption: { ...faces.body, fontSize: 13, lineHeight: 19 },
    step: { ...faces.medium, fontSize: 31, lineHeight: 43 },
  }
}
