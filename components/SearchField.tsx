import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Icon } from "./Icon"
import { IconButton } from "./IconButton"
import { TextField } from "./TextField"

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string
  value: string
  autoFocus?: boolean
  trailing?: ReactNode
  onChangeText(text: string): void
}

export function SearchField({ trailing, ...fieldProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  return (
    <TextField
      {...fieldProps}
      isLabelHidden
      role="searchbox"
      placeholder={fieldProps.label}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search" color="secondaryText" />}
      trailing={
        <>
          {fieldProps.value !== "" && (
            <IconButton
              icon="close-circle"
              color="secondaryText"
              label={t("common.clearSearch")}
              onPress={() => fieldProps.onChangeText("")}
            />
          )}
          {trailing}
        </>
      }
    />
  )
}
