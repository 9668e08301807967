import { createContext, type ReactElement, type ReactNode, use } from "react"

import type { Language } from "@/domain/text/language"
import { useLanguage } from "@/i18n/useLanguage"

import {
  type ColorPair,
  type Colors,
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Tone,
} from "./colors"
import { createTypography, type Typography } from "./typography"

export type ColorScheme = "light" | "dark"

export interface Theme {
  scheme: ColorScheme
  colors: Colors
  tones: Record<Tone, ColorPair>
  typography: Typography
}

function createThemes(language: Language): Record<ColorScheme, Theme> {
  const typography = createTypography(language)
  return {
    light: { scheme: "light", colors: lightColors, tones: lightTones, typography },
    dark: { scheme: "dark", colors: darkColors, tones: darkTones, typography },
  }
}

const THEMES = { en: createThemes("en"), ja: createThemes("ja") }

const ThemeContext = createContext(THEMES.en.light)

interface ThemeProviderProps {
  scheme: ColorScheme
  children: ReactNode
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  const language = useLanguage()
  return <ThemeContext value={THEMES[language][scheme]}>{children}</ThemeContext>
}

export function useTheme(): Theme {
  return use(ThemeContext)
}
