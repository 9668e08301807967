import { useMemo } from "react"

import { listPlaces, type Place } from "@/domain/meals/places"

import { useSortedMeals } from "./useSortedMeals"

export function usePlaces(): Place[] {
  const meals = useSortedMeals()
  return useMemo(() => listPlaces(meals), [meals])
}
