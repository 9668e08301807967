import type { ReactElement } from "react"

import { IconTile } from "@/components/IconTile"
import type { SeasonalCategory } from "@/domain/seasonal/catalog"

const APPEARANCES = {
  vegetable: { icon: "leaf-outline", tone: "sage" },
  fruit: { icon: "nutrition-outline", tone: "rose" },
  fish: { icon: "fish-outline", tone: "indigo" },
  mushroom: { icon: "umbrella-outline", tone: "gold" },
} as const

interface CategoryTileProps {
  category: SeasonalCategory
  size?: number
}

export function CategoryTile({ category, size }: CategoryTileProps): ReactElement {
  return <IconTile {...APPEARANCES[category]} size={size} isRound />
}
