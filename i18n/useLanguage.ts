import { useTranslation } from "react-i18next"

import { type Language, selectLanguage } from "@/domain/text/language"

/** Returns the language that the app is shown in. */
export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language])
}
