import { type ReactElement, useMemo } from "react"
import { useController, useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Chip, ChipRow } from "@/components/Chip"
import { Section } from "@/components/Section"
import { TextField } from "@/components/TextField"
import type { RecipeFormValues } from "@/domain/recipes/recipeFormValues"
import { countTags, deduplicateTags, suggestTags } from "@/domain/recipes/tags"
import { useRecords } from "@/hooks/useRecords"

const TAG_SEPARATOR = /[,、，]/

export function TagsEditor(): ReactElement {
  const { t } = useTranslation()
  const { control } = useFormContext<RecipeFormValues>()
  const { field: tags } = useController({ control, name: "tags" })
  const {
    field: { ref, value: text, onChange: setText },
    fieldState,
  } = useController({ control, name: "pendingTag" })
  const recipes = useRecords("recipes")
  const knownTags = useMemo(() => countTags(recipes).map(({ tag }) => tag), [recipes])
  const suggestions = suggestTags(knownTags, tags.value, text)

  function addTags(newTags: string[]): void {
    tags.onChange(deduplicateTags([...tags.value, ...newTags]))
    setText("")
  }

  return (
    <Section title={t("recipes.tags")}>
      {tags.value.length > 0 && (
        <ChipRow>
          {tags.value.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              accessibilityLabel={t("recipes.editor.removeTag", { tag })}
              trailingIcon="close"
              onPress={() => tags.onChange(tags.value.filter((other) => other !== tag))}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        ref={ref}
        isLabelHidden
        label={t("recipes.editor.addTag")}
        placeholder={t("recipes.editor.tagPlaceholder")}
        error={fieldState.error?.message}
        value={text}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(newText) =>
          TAG_SEPARATOR.test(newText) ? addTags(newText.split(TAG_SEPARATOR)) : setText(newText)
        }
        onSubmitEditing={() => addTags([text])}
      />
      {suggestions.length > 0 && (
        <ChipRow isScrollable>
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              icon="add"
              label={tag}
              accessibilityLabel={t("recipes.editor.addSuggestedTag", { tag })}
              onPress={() => addTags([tag])}
            />
          ))}
        </ChipRow>
      )}
    </Section>
  )
}
