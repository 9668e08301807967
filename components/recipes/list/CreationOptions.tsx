import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { CreationCards } from "@/components/imports/CreationCards"
import { OptionCard } from "@/components/OptionCard"
import { useRootNavigation } from "@/hooks/useRootNavigation"

/** Every way to start a recipe. `onSelect` is called before the chosen screen opens. */
export function CreationOptions({ onSelect }: { onSelect?(): void }): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()

  function openScreen(name: "LinkImport" | "ArchiveImport"): void {
    onSelect?.()
    navigation.navigate(name)
  }

  return (
    <CreationCards onSelect={onSelect}>
      <OptionCard
        icon="link-outline"
        title={t("recipes.creation.link.title")}
        subtitle={t("recipes.creation.link.subtitle")}
        onPress={() => openScreen("LinkImport")}
      />
      <OptionCard
        icon="download-outline"
        title={t("recipes.creation.archive.title")}
        subtitle={t("recipes.creation.archive.subtitle")}
        onPress={() => openScreen("ArchiveImport")}
      />
    </CreationCards>
  )
}
