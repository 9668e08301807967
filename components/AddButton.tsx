import type { ReactElement } from "react"

import { createStyles } from "@/theme/createStyles"
import { radius, spacing } from "@/theme/metrics"

import { Icon } from "./Icon"
import { Touchable } from "./Touchable"

const SIZE = 56

/** Space that a list leaves after its last row, so that the button covers nothing. */
export const ADD_BUTTON_CLEARANCE = SIZE + spacing.xl

export interface AddButtonProps {
  label: string
  onPress(): void
}

export function AddButton({ label, onPress }: AddButtonProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name="add" size={30} color="onAccent" />
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignSelf: "flex-end",
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}))
