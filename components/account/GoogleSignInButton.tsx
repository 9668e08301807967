import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/Button"
import { Notice } from "@/components/Notice"
import { Text } from "@/components/Text"
import { useGoogleClientId, useRequestGoogleSession } from "@/hooks/queries/useGoogleSession"
import type { Session } from "@/services/account/AccountService"
import { ApiError } from "@/services/api/ApiError"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import { createStyles } from "@/theme/createStyles"
import { spacing } from "@/theme/metrics"

interface GoogleSignInButtonProps {
  onSession(session: Session): void
}

/** Renders nothing unless the server has a Google client id for this platform. */
export function GoogleSignInButton({ onSession }: GoogleSignInButtonProps): ReactElement | null {
  const { t } = useTranslation()
  const styles = useStyles()
  const clientId = useGoogleClientId()
  const { mutate: signIn, isPending, error } = useRequestGoogleSession()
  if (clientId === null) return null
  return (
    <View style={styles.container}>
      <View style={styles.divider}>
        <View style={styles.line} />
        <Text variant="caption">{t("groups.google.or")}</Text>
        <View style={styles.line} />
      </View>
      <Button
        variant="outline"
        icon="logo-google"
        label={t("groups.google.signIn")}
        isLoading={isPending}
        onPress={() => signIn(clientId, { onSuccess: (session) => session && onSession(session) })}
      />
      {error && (
        <Notice
          tone="error"
          message={
            error instanceof ApiError ? getErrorMessage(error, t) : t("groups.google.failed")
          }
        />
      )}
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.lg },
  divider: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.soft },
}))
