import { useLocales } from "expo-localization"
import { useEffect, useLayoutEffect } from "react"
import { useColorScheme } from "react-native"

import { selectLanguage } from "@/domain/text/language"
import { i18n } from "@/i18n/i18n"
import { usePreferences } from "@/stores/preferences"
import type { ColorScheme } from "@/theme/ThemeProvider"

import { useDevice } from "./useDevice"

/** Applies the language and appearance preferences, and returns the colour scheme to draw in. */
export function useAppliedPreferences(): ColorScheme {
  const { system } = useDevice()
  const { language, appearance } = usePreferences()
  const systemLanguage = selectLanguage(useLocales().map((locale) => locale.languageCode))
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light"

  useLayoutEffect(() => {
    void i18n.changeLanguage(language === "system" ? systemLanguage : language)
  }, [language, systemLanguage])
  useEffect(() => system.setAppearance(appearance), [appearance, system])

  return appearance === "system" ? systemScheme : appearance
}
