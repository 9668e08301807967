import { useTranslation } from "react-i18next"

import type { NoteLabels } from "@/domain/importers/draftParts"

export function useNoteLabels(): NoteLabels {
  return useTranslation().t("archives.noteLabels", { returnObjects: true })
}
