import type { ReactElement } from "react"
import { Switch } from "react-native"

import { useTheme } from "@/theme/ThemeProvider"

import type { IconName } from "./Icon"
import { ListRow } from "./ListRow"

interface SwitchRowProps {
  title: string
  subtitle?: string
  icon?: IconName
  value: boolean
  onChange(value: boolean): void
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme()
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          hitSlop={10}
          thumbColor={colors.surface}
          ios_backgroundColor={colors.inputBorder}
          trackColor={{ false: colors.inputBorder, true: colors.checked }}
        />
      }
    />
  )
}
