import { object, string } from "yup"

import type { Language } from "@/domain/text/language"

import { createPersistedStore } from "./createPersistedStore"

export interface Preferences {
  language: Language | "system"
  appearance: "light" | "dark" | "system"
}

export const usePreferences = createPersistedStore<Preferences>({
  name: "preferences",
  scope: "device",
  initialState: { language: "system", appearance: "system" },
  schema: object({
    language: string().oneOf(["en", "ja", "system"]).required(),
    appearance: string().oneOf(["light", "dark", "system"]).required(),
  }),
})
