import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/Button"
import { Field } from "@/components/Field"
import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { Text } from "@/components/Text"
import { type MenuItem, useMenu } from "@/hooks/useMenu"
import { createStyles } from "@/theme/createStyles"
import { spacing } from "@/theme/metrics"

interface RowFrameProps {
  /** Names the row in the label of its menu button. */
  name: string
  menuItems: (MenuItem | false)[]
  error?: string
  isDoubtful?: boolean
  children: ReactNode
  onConfirm?(): void
}

/** Surrounds the inputs of an ingredient or step with its menu, error and review mark. */
export function RowFrame({
  name,
  menuItems,
  error,
  isDoubtful = false,
  children,
  onConfirm,
}: RowFrameProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const openMenu = useMenu()
  return (
    <View style={[styles.frame, isDoubtful && styles.doubtful]}>
      <View style={styles.row}>
        <View style={styles.inputs}>{children}</View>
        <IconButton
          icon="ellipsis-vertical"
          color="secondaryText"
          label={t("recipes.editor.rowOptions", { name })}
          onPress={() => openMenu({ items: menuItems })}
        />
      </View>
      {!!error && (
        <View style={styles.message}>
          <Field error={error} />
        </View>
      )}
      {isDoubtful && onConfirm && (
        <View style={styles.review}>
          <Icon name="eye-outline" size={17} tone="gold" />
          <Text variant="caption" style={styles.reviewText}>
            {t("recipes.editor.doubtful")}
          </Text>
          <Button
            variant="text"
            size="small"
            label={t("recipes.editor.confirmLine")}
            onPress={onConfirm}
          />
        </View>
      )}
    </View>
  )
}

const useStyles = createStyles(({ tones }) => ({
  frame: { paddingLeft: 6, paddingVertical: spacing.xs },
  doubtful: { paddingLeft: 2, borderLeftWidth: 4, borderColor: tones.gold.text },
  row: { flexDirection: "row", alignItems: "flex-start" },
  inputs: { flex: 1 },
  message: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  review: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginTop: -spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  reviewText: { flex: 1 },
}))
