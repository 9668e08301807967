import { yupResolver } from "@hookform/resolvers/yup"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { ButtonRow } from "@/components/ButtonRow"
import { FormTextField } from "@/components/FormTextField"
import { Sheet } from "@/components/Sheet"
import { formatQuantity } from "@/domain/ingredients/formatAmount"
import { NO_AMOUNT, parseQuantity } from "@/domain/ingredients/quantity"
import { createEditedItem } from "@/domain/shopping/items"
import type { ShoppingRow } from "@/domain/shopping/rows"
import { useRemoveWithUndo } from "@/hooks/useRemoveWithUndo"
import { useServices } from "@/hooks/useServices"
import { createShoppingItemSchema, type ShoppingItemForm } from "@/validators/shoppingItem"

export function EditItemSheet({
  row,
  onClose,
}: {
  row: ShoppingRow
  onClose(): void
}): ReactElement {
  const { t } = useTranslation()
  const { records } = useServices()
  const removeWithUndo = useRemoveWithUndo()
  const itemIds = row.items.map(({ id }) => id)
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: {
      name: row.name,
      quantity: formatQuantity(row),
      unit: row.unit,
      note: row.note,
    },
    resolver: yupResolver(createShoppingItemSchema(t)),
  })

  function saveItem({ quantity, ...texts }: ShoppingItemForm): void {
    const content = { ...NO_AMOUNT, ...parseQuantity(quantity), ...texts }
    const [item, secondItem] = row.items
    if (item && !secondItem) {
      records.update("shopping_items", item.id, content, item)
    } else {
      records.create("shopping_items", createEditedItem(row, content))
      records.remove("shopping_items", itemIds)
    }
    onClose()
  }

  function removeItem(): void {
    removeWithUndo("shopping_items", itemIds, t("shopping.removed", { name: row.name }))
    onClose()
  }

  const submitForm = (): void => void handleSubmit(saveItem)()
  const getFieldProps = (name: keyof ShoppingItemForm, nextName?: keyof ShoppingItemForm) =>
    ({
      control,
      name,
      label: t(`shopping.labels.${name}`),
      returnKeyType: nextName ? "next" : "done",
      submitBehavior: "submit",
      onSubmitEditing: nextName ? () => setFocus(nextName) : submitForm,
    }) as const

  return (
    <Sheet
      title={t("shopping.editTitle")}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="trash-outline"
            label={t("common.remove")}
            onPress={removeItem}
          />
          <Button label={t("common.save")} onPress={submitForm} />
        </ButtonRow>
      }
      onClose={onClose}
    >
      <FormTextField {...getFieldProps("name", "quantity")} />
      <ButtonRow>
        <FormTextField
          {...getFieldProps("quantity", "unit")}
          keyboardType="numbers-and-punctuation"
        />
        <FormTextField {...getFieldProps("unit", "note")} autoCapitalize="none" />
      </ButtonRow>
      <FormTextField {...getFieldProps("note")} />
    </Sheet>
  )
}
