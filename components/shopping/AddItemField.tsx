import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { TextField } from "@/components/TextField"
import { LIMITS } from "@/domain/limits"
import { parseItems } from "@/domain/shopping/items"
import { useServices } from "@/hooks/useServices"

const MAX_VISIBLE_LINE_COUNT = 5
const ERROR_VALUES = {
  maxLineCount: LIMITS.ingredientCount,
  maxNameLength: LIMITS.ingredientNameLength,
}

/** It is multiline so that pasted line breaks survive. A line break at the end adds the items. */
export function AddItemField({ groupId }: { groupId: string | null }): ReactElement {
  const { t } = useTranslation()
  const { records, device } = useServices()
  const [text, setText] = useState("")
  const [error, setError] = useState<string>()

  function changeText(value: string): void {
    setError(undefined)
    setText(value)
    if (value.endsWith("\n")) addItems(value)
  }

  function addItems(value: string): void {
    const result = parseItems(value)
    if (result.error) return setError(t(`shopping.validation.${result.error}`, ERROR_VALUES))
    setText("")
    if (result.items.length === 0) return
    records.createMany(
      "shopping_items",
      result.items.map((item) => ({ ...item, groupId })),
    )
    device.haptics.play("selection")
    device.system.announce(t("shopping.added", { count: result.items.length }))
  }

  return (
    <TextField
      label={t("shopping.field.label")}
      isLabelHidden
      placeholder={t("shopping.field.placeholder")}
      value={text}
      error={error}
      multiline
      minLineCount={1}
      numberOfLines={Math.min(text.split("\n").length, MAX_VISIBLE_LINE_COUNT)}
      submitBehavior="submit"
      returnKeyType="done"
      leading={<Icon name="add" color="accent" />}
      trailing={
        text.trim() !== "" && (
          <IconButton
            icon="arrow-up-circle"
            color="accent"
            size={48}
            label={t("shopping.field.submit")}
            onPress={() => addItems(text)}
          />
        )
      }
      onChangeText={changeText}
      onSubmitEditing={() => addItems(text)}
    />
  )
}
