import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { IconButton } from "@/components/IconButton"
import { useFavorite } from "@/hooks/community/useFavorite"
import { useAccount } from "@/hooks/useAccount"

/** Renders nothing for a guest. */
export function FavoriteButton({
  recipe,
}: {
  recipe: { id: string; title: string }
}): ReactElement | null {
  const { t } = useTranslation()
  const account = useAccount()
  const { isFavorite, toggleFavorite } = useFavorite(recipe.id)
  if (!account) return null
  return (
    <IconButton
      variant="circle"
      icon={isFavorite ? "heart" : "heart-outline"}
      color={isFavorite ? "accent" : "text"}
      label={t(`community.favorite.${isFavorite ? "remove" : "add"}`, { title: recipe.title })}
      onPress={toggleFavorite}
    />
  )
}
