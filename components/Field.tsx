import { type ReactElement, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { useAnnouncement } from "@/hooks/useAnnouncement"
import { spacing } from "@/theme/metrics"

import { Icon } from "./Icon"
import { Text } from "./Text"

interface FieldProps {
  label?: string
  hint?: string
  error?: string
  children?: ReactNode
}

/** A label above a control, and its hint or error below. Screen readers announce the error. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  useAnnouncement(error)
  return (
    <View style={styles.field}>
      {!!label && (
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={17} color="error" />
          <Text variant="caption" color="error" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {!!hint && !error && <Text variant="caption">{hint}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: "row", gap: spacing.xs },
  errorText: { flex: 1 },
})
