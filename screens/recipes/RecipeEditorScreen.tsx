import { type ReactElement, useState } from "react"
import { Controller, FormProvider } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/Chip"
import { FormTextField } from "@/components/FormTextField"
import { Notice } from "@/components/Notice"
import { PhotoField } from "@/components/photos/PhotoField"
import { DraftReview } from "@/components/recipes/editor/DraftReview"
import { EditorFooter } from "@/components/recipes/editor/EditorFooter"
import { IngredientsEditor } from "@/components/recipes/editor/IngredientsEditor"
import { StepsEditor } from "@/components/recipes/editor/StepsEditor"
import { TagsEditor } from "@/components/recipes/editor/TagsEditor"
import { VisibilityEditor } from "@/components/recipes/editor/VisibilityEditor"
import { Screen } from "@/components/Screen"
import { Section } from "@/components/Section"
import { StackHeader } from "@/components/StackHeader"
import { getEditorMode } from "@/domain/recipes/editorSession"
import { useCommunityRules } from "@/hooks/community/useCommunityRules"
import { useRecipeEditor } from "@/hooks/recipes/useRecipeEditor"
import type { StackScreenProps } from "@/navigation/routes"

export function RecipeEditorScreen({
  navigation,
  route,
}: StackScreenProps<"RecipeEditor">): ReactElement {
  const { t } = useTranslation()
  const { confirmPublishing, rulesSheet } = useCommunityRules()
  const editor = useRecipeEditor(route.params ?? {}, confirmPublishing)
  const { form, session } = editor
  const [isAddingPhoto, setIsAddingPhoto] = useState(false)
  const { isDraft, origin, photoUrls, audioUrls } = session.openedFields
  const hasOriginalPhoto = isDraft && origin === "photo" && photoUrls.length > 0

  const header = (
    <StackHeader
      exit="close"
      title={t(`recipes.editor.titles.${getEditorMode(session)}`)}
      actions={
        hasOriginalPhoto && (
          <Chip
            icon="image-outline"
            label={t("recipes.editor.original")}
            accessibilityLabel={t("recipes.editor.viewOriginal")}
            onPress={() => navigation.navigate("PhotoViewer", { photoUrls, initialIndex: 0 })}
          />
        )
      }
    />
  )

  return (
    <FormProvider {...form}>
      <Screen header={header} footer={<EditorFooter editor={editor} isDisabled={isAddingPhoto} />}>
        {editor.isRestored && (
          <Notice
            icon="time-outline"
            message={t("recipes.autosave.restored")}
            actions={[{ label: t("recipes.autosave.discard"), onPress: editor.discardAutosave }]}
          />
        )}
        {isDraft && <DraftReview audioUrls={audioUrls} />}
        <FormTextField
          control={form.control}
          name="title"
          label={t("recipes.editor.title")}
          placeholder={t("recipes.editor.titlePlaceholder")}
          autoFocus={session.values.title === "" && !editor.isRestored}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("pendingIngredient")}
        />
        <Controller
          control={form.control}
          name="photoUrls"
          render={({ field }) => (
            <PhotoField
              photoUrls={field.value}
              onChange={field.onChange}
              onBusyChange={setIsAddingPhoto}
            />
          )}
        />
        <IngredientsEditor />
        <StepsEditor />
        <Section title={t("recipes.note")}>
          <FormTextField
            control={form.control}
            name="note"
            isLabelHidden
            label={t("recipes.note")}
            placeholder={t("recipes.editor.notePlaceholder")}
            multiline
            scrollEnabled={false}
          />
        </Section>
        <TagsEditor />
        <VisibilityEditor />
        {rulesSheet}
      </Screen>
    </FormProvider>
  )
}
