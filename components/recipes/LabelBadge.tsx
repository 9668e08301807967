import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/Badge"
import type { RecipeLabel } from "@/domain/recipes/cookStats"

export const LABEL_TONES = { tried: "sage", repertoire: "indigo", staple: "gold" } as const

export function LabelBadge({ label }: { label: RecipeLabel }): ReactElement | null {
  const { t } = useTranslation()
  if (label === "none") return null
  return (
    <Badge
      label={t(`recipes.labels.${label}`)}
      tone={LABEL_TONES[label]}
      icon={label === "staple" ? "star" : undefined}
    />
  )
}
