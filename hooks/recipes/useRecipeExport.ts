import { strFromU8 } from "fflate"
import { useTranslation } from "react-i18next"

import {
  createPdfFileName,
  formatRecipeHtml,
  formatRecipeText,
  type RecipeDocumentOptions,
} from "@/domain/recipes/recipeDocument"
import type { Recipe } from "@/domain/records/types"
import { useServices } from "@/hooks/useServices"
import { useLanguage } from "@/i18n/useLanguage"
import { showToast } from "@/stores/toast"

/** A photo that is not on the device is left out when it takes longer than this to download. */
const PHOTO_TIMEOUT_MS = 3000

interface RecipeExport {
  printRecipe(): void
  sharePdf(): void
  shareText(): void
}

function createJpegDataUrl(bytes: Uint8Array): string {
  return `data:image/jpeg;base64,${btoa(strFromU8(bytes, true))}`
}

export function useRecipeExport(recipe: Recipe, servings: number): RecipeExport {
  const { t } = useTranslation()
  const { device, media } = useServices()
  const options: RecipeDocumentOptions = {
    servings,
    language: useLanguage(),
    labels: {
      servings: t("recipes.servings.count", { count: servings }),
      ingredients: t("recipes.ingredients"),
      steps: t("recipes.steps"),
      note: t("recipes.note"),
      source: t("recipes.detail.source"),
    },
  }

  function loadPhoto(url: string): Promise<string | undefined> {
    return new Promise((resolve) => {
      const timeout = setTimeout(() => resolve(undefined), PHOTO_TIMEOUT_MS)
      void media
        .readBytes(url)
        .then(createJpegDataUrl, () => undefined)
        .then(resolve)
        .finally(() => clearTimeout(timeout))
    })
  }

  async function createHtml(): Promise<string> {
    const [photoUrl] = recipe.photoUrls
    return formatRecipeHtml(recipe, options, photoUrl && (await loadPhoto(photoUrl)))
  }

  async function sharePdf(): Promise<void> {
    const fileUri = await device.printer.createPdf(
      await createHtml(),
      createPdfFileName(recipe.title),
    )
    await device.sharing.shareFile(fileUri, "application/pdf")
  }

  function reportFailure(): void {
    showToast({ message: t("recipes.detail.exportFailed") })
  }

  return {
    printRecipe: () =>
      void createHtml()
        .then((html) => device.printer.print(html))
        .catch(reportFailure),
    sharePdf: () => void sharePdf().catch(reportFailure),
    shareText: () =>
      void device.sharing.shareText(formatRecipeText(recipe, options)).catch(reportFailure),
  }
}
