import { useTranslation } from "react-i18next"

/** Returns a function that names a recipe's author, also when the recipe has no owner. */
export function useAuthorName(): (recipe: {
  isOfficial: boolean
  authorName: string | null
}) => string {
  const { t } = useTranslation()
  return ({ isOfficial, authorName }) => {
    if (isOfficial) return t("community.officialAuthor")
    if (authorName === null) return t("community.formerMember")
    return authorName || t("community.unnamedMember")
  }
}
