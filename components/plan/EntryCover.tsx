import type { ReactElement } from "react"

import { Cover } from "@/components/Cover"
import type { IconName } from "@/components/Icon"
import { IconTile } from "@/components/IconTile"
import type { PlanEntryType } from "@/domain/records/types"
import type { Tone } from "@/theme/colors"

const SIZE = 46

export const ENTRY_TYPE_STYLES: Record<PlanEntryType, { icon: IconName; tone: Tone }> = {
  recipe: { icon: "book-outline", tone: "rose" },
  text: { icon: "create-outline", tone: "neutral" },
  eatOut: { icon: "storefront-outline", tone: "indigo" },
  special: { icon: "gift-outline", tone: "gold" },
}

interface EntryCoverProps {
  type: PlanEntryType
  title: string
  photoUrl?: string
}

export function EntryCover({ type, title, photoUrl }: EntryCoverProps): ReactElement {
  if (type === "recipe") return <Cover title={title} photoUrl={photoUrl} size={SIZE} />
  return <IconTile {...ENTRY_TYPE_STYLES[type]} size={SIZE} />
}
