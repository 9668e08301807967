import { type ReactElement, type ReactNode, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context"
import { useStore } from "zustand"

import { Notice } from "@/components/Notice"
import { useIsSessionExpired } from "@/hooks/useAccount"
import { useServices } from "@/hooks/useServices"
import { useSignInScreenStore } from "@/stores/signInScreen"
import { createStyles } from "@/theme/createStyles"
import { PAGE_MARGIN, spacing } from "@/theme/metrics"

interface SyncBannerProps {
  /** The navigator. It moves down while a banner is shown, so that no header is covered. */
  children: ReactNode
  onSignIn(): void
}

/** Shows, above every screen, that storage is failing or that the session has expired. */
export function SyncBanner({ children, onSignIn }: SyncBannerProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { storageQueue } = useServices()
  const hasStorageFailed = useStore(storageQueue.store, (state) => state.hasFailed)
  const isSessionExpired = useIsSessionExpired()
  const [isExpiryDismissed, setIsExpiryDismissed] = useState(false)
  if (isExpiryDismissed && !isSessionExpired) setIsExpiryDismissed(false)
  const isSignInOpen = useSignInScreenStore((state) => state.isOpen)

  const isShown = hasStorageFailed || (isSessionExpired && !isExpiryDismissed && !isSignInOpen)
  const contentInsets = useMemo(() => (isShown ? { ...insets, top: 0 } : insets), [insets, isShown])

  return (
    <View style={styles.container}>
      {isShown && (
        <View style={[styles.banner, { paddingTop: insets.top + spacing.sm }]}>
          {hasStorageFailed ? (
            <Notice
              tone="error"
              title={t("account.banner.storageTitle")}
              message={t("account.banner.storageMessage")}
              actions={[{ label: t("common.retry"), onPress: () => storageQueue.startWriting() }]}
            />
          ) : (
            <Notice
              tone="gold"
              icon="key-outline"
              title={t("account.banner.expiredTitle")}
              message={t("account.banner.expiredMessage")}
              actions={[
                { label: t("common.signIn"), onPress: onSignIn },
                { label: t("account.banner.later"), onPress: () => setIsExpiryDismissed(true) },
              ]}
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  )
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background },
  banner: { paddingHorizontal: PAGE_MARGIN },
}))
