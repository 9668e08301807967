import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Illustration, type IllustrationName } from "@/components/illustrations/Illustration"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { OfflineBadge } from "@/components/sync/OfflineBadge"
import { Text } from "@/components/Text"
import { useAnnouncement } from "@/hooks/useAnnouncement"
import { spacing } from "@/theme/metrics"

interface SignInStepScreenProps {
  illustration: IllustrationName
  heading: string
  message: string
  footer?: ReactNode
  children?: ReactNode
}

/** The frame that the steps of sign-in share. */
export function SignInStepScreen({
  illustration,
  heading,
  message,
  footer,
  children,
}: SignInStepScreenProps): ReactElement {
  const { t } = useTranslation()
  useAnnouncement(heading)
  return (
    <Screen
      header={
        <StackHeader title={t("account.signIn.title")} exit="close" actions={<OfflineBadge />} />
      }
      footer={footer}
    >
      <View style={styles.introduction}>
        <Illustration name={illustration} width={170} />
        <Text variant="heading" role="heading" isCentered>
          {heading}
        </Text>
        <Text color="secondaryText" isCentered style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  )
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.sm },
  message: { fontSize: 15, lineHeight: 22, maxWidth: "94%" },
})
