import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Avatar } from "@/components/Avatar"
import { IconButton } from "@/components/IconButton"
import { TabHeader } from "@/components/TabHeader"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { getDayPeriod } from "@/domain/home/home"
import { buildShoppingSections } from "@/domain/shopping/rows"
import { usePlanScope } from "@/hooks/plan/usePlanScope"
import { useScopedRecords } from "@/hooks/plan/useScopedRecords"
import { useAccount } from "@/hooks/useAccount"
import { useClockValue } from "@/hooks/useClockValue"
import { useDateFormat } from "@/hooks/useDateFormat"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useToday } from "@/hooks/useToday"
import { createStyles } from "@/theme/createStyles"
import { MIN_TOUCH_SIZE, radius, spacing } from "@/theme/metrics"

const GREETING_INTERVAL_MS = 30_000

export function HomeHeader(): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useDateFormat()
  const today = useToday()
  const period = useClockValue(
    (now) => getDayPeriod(new Date(now).getHours()),
    GREETING_INTERVAL_MS,
  )
  return (
    <TabHeader
      caption={formatDate(today, "weekdayMonthDay")}
      title={t(`home.greeting.${period}`)}
      actions={
        <>
          <ShoppingShortcut />
          <SettingsShortcut />
        </>
      }
    />
  )
}

function ShoppingShortcut(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useRootNavigation()
  const items = useScopedRecords("shopping_items", usePlanScope().groupId)
  const count = useMemo(
    () =>
      buildShoppingSections(items.filter((item) => !item.checked)).flatMap(({ rows }) => rows)
        .length,
    [items],
  )
  return (
    <View>
      <IconButton
        variant="circle"
        icon="cart-outline"
        label={count > 0 ? t("home.openShoppingWithCount", { count }) : t("home.openShopping")}
        onPress={() =>
          navigation.navigate("Tabs", { screen: "Plan", params: { section: "shopping" } })
        }
      />
      {count > 0 && (
        <View aria-hidden pointerEvents="none" style={styles.count}>
          <Text variant="smallLabel" color="onAccent" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </View>
  )
}

function SettingsShortcut(): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const account = useAccount()
  const props = { label: t("home.openSettings"), onPress: () => navigation.navigate("Settings") }
  if (!account) return <IconButton variant="circle" icon="settings-outline" {...props} />
  return (
    <Touchable {...props}>
      <Avatar name={account.displayName} size={MIN_TOUCH_SIZE} />
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  count: {
    position: "absolute",
    top: -3,
    right: -3,
    minWidth: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}))
