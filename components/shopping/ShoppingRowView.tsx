import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { CheckRow } from "@/components/CheckRow"
import { IconButton } from "@/components/IconButton"
import { SyncErrorNotice } from "@/components/sync/SyncErrorNotice"
import { formatAmount } from "@/domain/ingredients/formatAmount"
import type { ShoppingRow } from "@/domain/shopping/rows"
import { useAuthorCaption } from "@/hooks/plan/useAuthorCaption"

interface ShoppingRowViewProps {
  row: ShoppingRow
  onChange(isChecked: boolean): void
  onEdit(): void
}

export function ShoppingRowView({ row, onChange, onEdit }: ShoppingRowViewProps): ReactElement {
  const { t } = useTranslation()
  const authorCaption = useAuthorCaption(row.items)
  const recipeTitles =
    row.recipes.length > 1 && row.recipes.map(({ title }) => title).join(t("common.listSeparator"))
  return (
    <>
      <CheckRow
        title={row.name}
        subtitle={[row.note, recipeTitles, authorCaption].filter(Boolean).join(" · ")}
        amount={formatAmount(row)}
        isChecked={row.checked}
        isStruckWhenChecked
        action={
          <IconButton
            icon="ellipsis-vertical"
            color="secondaryText"
            label={t("shopping.editItem", { name: row.name })}
            onPress={onEdit}
          />
        }
        onChange={onChange}
        onLongPress={onEdit}
      />
      {row.items.map(({ id }) => (
        <SyncErrorNotice key={id} collection="shopping_items" recordId={id} isInset />
      ))}
    </>
  )
}
