import { useState } from "react"

import {
  SEASONAL_CATEGORIES,
  SEASONAL_INGREDIENTS,
  searchSeasonalIngredients,
  type SeasonalIngredient,
} from "@/domain/seasonal/catalog"
import { listInSeason } from "@/domain/seasonal/seasons"
import { useLanguage } from "@/i18n/useLanguage"

import { useSeason } from "./useSeason"

export const SEASONAL_FILTERS = ["now", ...SEASONAL_CATEGORIES] as const

type SeasonalFilter = (typeof SEASONAL_FILTERS)[number]

interface SeasonalList {
  query: string
  /** A search covers every entry, so that no filter makes a known ingredient look unknown. */
  isSearching: boolean
  filter: SeasonalFilter
  ingredients: SeasonalIngredient[]
  setQuery(query: string): void
  setFilter(filter: SeasonalFilter): void
}

export function useSeasonalList(): SeasonalList {
  const language = useLanguage()
  const { region, month } = useSeason()
  const [query, setQuery] = useState("")
  const [filter, setFilter] = useState<SeasonalFilter>("now")
  const isSearching = query.trim() !== ""

  function listIngredients(): SeasonalIngredient[] {
    if (isSearching) return searchSeasonalIngredients(query)
    if (filter === "now") return listInSeason(region, month)
    return SEASONAL_INGREDIENTS.filter(({ category }) => category === filter).sort(
      (first, second) => first.name[language].localeCompare(second.name[language], language),
    )
  }

  return { query, isSearching, filter, ingredients: listIngredients(), setQuery, setFilter }
}
