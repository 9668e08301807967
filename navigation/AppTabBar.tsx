import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs"
import { type ReactElement, use } from "react"
import { useTranslation } from "react-i18next"
import { Platform, View } from "react-native"

import { CookingBar } from "@/components/cooking/CookingBar"
import { EdgeFade } from "@/components/EdgeFade"
import { Icon, type IconName } from "@/components/Icon"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { useHasUnreadMessages } from "@/hooks/groups/useHasUnreadMessages"
import { createStyles } from "@/theme/createStyles"
import { PAGE_MARGIN, radius, spacing } from "@/theme/metrics"

import type { TabRoutes } from "./routes"

const TAB_ICONS = {
  Home: "home",
  Recipes: "book",
  Meals: "restaurant",
  Plan: "calendar",
  Groups: "people",
} as const satisfies Record<keyof TabRoutes, IconName>

/** A floating pill on iOS and a docked bar on Android. Screens pad themselves by its height. */
export function AppTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles()
  const reportHeight = use(BottomTabBarHeightCallbackContext)
  const hasUnreadGroups = useHasUnreadMessages()
  const barStyle =
    Platform.OS === "android"
      ? [styles.docked, { paddingBottom: insets.bottom + spacing.xs }]
      : [styles.floating, { marginBottom: Math.max(insets.bottom - spacing.sm, spacing.md) }]

  function openTab({ key, name }: (typeof state.routes)[number]): void {
    const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true })
    if (!event.defaultPrevented) navigation.navigate(name)
  }

  return (
    <View
      style={styles.container}
      pointerEvents="box-none"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {Platform.OS !== "android" && (
        <EdgeFade edge="bottom" height={insets.bottom + 64} opaqueFraction={0.65} />
      )}
      <CookingBar />
      <View role="tablist" testID="tab-bar" style={[styles.bar, barStyle]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabRoutes}
            isSelected={index === state.index}
            hasUnread={route.name === "Groups" && hasUnreadGroups}
            onPress={() => openTab(route)}
          />
        ))}
      </View>
    </View>
  )
}

interface TabButtonProps {
  name: keyof TabRoutes
  isSelected: boolean
  hasUnread: boolean
  onPress(): void
}

function TabButton({ name, isSelected, hasUnread, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const title = t(`common.tabs.${name}`)
  const color = isSelected ? "accent" : "secondaryText"

  return (
    <Touchable
      role="tab"
      label={hasUnread ? t("common.unreadTab", { name: title }) : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={23}
          color={color}
        />
        {hasUnread && <View style={styles.unreadDot} />}
      </View>
      <Text
        variant="smallLabel"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  )
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: "absolute", left: 0, right: 0, bottom: 0, gap: spacing.sm },
  bar: { flexDirection: "row", backgroundColor: colors.surface, padding: spacing.xs },
  docked: { borderTopWidth: 1, borderColor: colors.soft },
  floating: {
    marginHorizontal: PAGE_MARGIN,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.soft,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  tab: { flex: 1, minHeight: 54, alignItems: "center", justifyContent: "center", gap: 2 },
  title: { fontSize: 11 },
  unreadDot: {
    position: "absolute",
    top: -2,
    right: -7,
    width: 9,
    height: 9,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}))
