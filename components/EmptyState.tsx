import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { spacing } from "@/theme/metrics"

import { Button } from "./Button"
import type { IconName } from "./Icon"
import { Illustration, type IllustrationName } from "./illustrations/Illustration"
import { Text } from "./Text"

interface EmptyStateProps {
  illustration: IllustrationName
  title: string
  message?: string
  action?: { label: string; icon?: IconName; onPress(): void }
  /** Further ways to proceed, at full width. */
  children?: ReactNode
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, !children && styles.lowered]}>
      <View style={styles.summary}>
        <Illustration name={illustration} />
        <Text variant="section" role="heading" isCentered style={styles.title}>
          {title}
        </Text>
        {!!message && (
          <Text color="secondaryText" isCentered style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} style={styles.button} />}
      {children && <View style={styles.options}>{children}</View>}
    </View>
  )
}

export function NoResults(props: Partial<Omit<EmptyStateProps, "illustration">>): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      illustration="search"
      title={t("common.noResults.title")}
      message={t("common.noResults.message")}
      {...props}
    />
  )
}

export function ErrorState({
  message,
  onRetry,
}: {
  message: string
  onRetry(): void
}): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      illustration="spill"
      title={t("common.errorTitle")}
      message={message}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingVertical: spacing.sm },
  lowered: { paddingTop: spacing.xxl },
  summary: { alignItems: "center", gap: spacing.xs },
  title: { fontSize: 21, lineHeight: 28, marginTop: spacing.xs },
  message: { fontSize: 15, lineHeight: 22, maxWidth: 310 },
  button: { alignSelf: "center", paddingHorizontal: spacing.xl },
  options: { gap: spacing.sm },
})
