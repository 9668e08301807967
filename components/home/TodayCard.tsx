import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions, View } from "react-native"

import { Button } from "@/components/Button"
import { Card, RowCard } from "@/components/Card"
import { Cover } from "@/components/Cover"
import { Illustration } from "@/components/illustrations/Illustration"
import { EntryCover } from "@/components/plan/EntryCover"
import { LogButton } from "@/components/plan/LogButton"
import { PlanEntryRow } from "@/components/plan/PlanEntryRow"
import { SyncErrorNotice } from "@/components/sync/SyncErrorNotice"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import type { PlanEntry } from "@/domain/records/types"
import { useTodayEntries } from "@/hooks/home/useTodayEntries"
import { useOpenPlan } from "@/hooks/plan/useOpenPlan"
import { usePlanEntry } from "@/hooks/plan/usePlanEntry"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { spacing } from "@/theme/metrics"

const PHOTO_HEIGHT = 150
const INITIAL_HEIGHT = 104
/** With less room than this, in units of the text size, the buttons move to their own line. */
const TEXT_MIN_WIDTH = 104

export function TodayCard(): ReactElement {
  const [mainEntry, ...otherEntries] = useTodayEntries()
  if (!mainEntry) return <EmptyDay />
  return (
    <RowCard>
      <MainEntry key={mainEntry.id} entry={mainEntry} />
      {otherEntries.map((entry) => (
        <PlanEntryRow key={entry.id} entry={entry} />
      ))}
    </RowCard>
  )
}

function MainEntry({ entry }: { entry: PlanEntry }): ReactElement {
  const { t } = useTranslation()
  const openPlan = useOpenPlan()
  const { fontScale } = useWindowDimensions()
  const model = usePlanEntry(entry)
  const { title, caption, recipe } = model
  const photoUrl = recipe?.photoUrls[0]

  return (
    <View>
      {recipe && (
        <Touchable label={t("home.suggestions.viewRecipe", { title })} onPress={model.open}>
          <Cover
            title={title}
            photoUrl={photoUrl}
            size={photoUrl ? PHOTO_HEIGHT : INITIAL_HEIGHT}
            isFullWidth
          />
        </Touchable>
      )}
      <View style={styles.summary}>
        {!recipe && <EntryCover type={entry.type} title={title} />}
        <Touchable
          label={[t("home.today.title"), title, caption].filter(Boolean).join(", ")}
          style={[styles.texts, { flexBasis: TEXT_MIN_WIDTH * fontScale }]}
          onPress={() => openPlan(entry.groupId, { section: "calendar" })}
        >
          <Text variant="overline" color="accent">
            {t("home.today.title")}
          </Text>
          <Text variant="section" numberOfLines={2}>
            {title}
          </Text>
          {caption !== "" && <Text variant="caption">{caption}</Text>}
        </Touchable>
        <View style={styles.actions}>
          <LogButton model={model} />
          {recipe && !model.isLogged && (
            <Button
              size="small"
              icon="flame"
              label={t("home.today.cook")}
              accessibilityLabel={t("home.today.cookRecipe", { title })}
              style={styles.cook}
              onPress={model.startCooking}
            />
          )}
        </View>
      </View>
      <SyncErrorNotice collection="plan_entries" recordId={entry.id} />
    </View>
  )
}

function EmptyDay(): ReactElement {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  return (
    <Card>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text variant="overline" color="accent">
            {t("home.today.title")}
          </Text>
          <Text variant="section">{t("home.today.emptyTitle")}</Text>
          <Text variant="caption">{t("home.today.emptyMessage")}</Text>
          <Button
            size="small"
            icon="add"
            label={t("home.today.plan")}
            style={styles.plan}
            onPress={() => navigation.navigate("PlanEntryEditor")}
          />
        </View>
        <Illustration name="plate" width={104} />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.md,
    padding: 14,
  },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: TEXT_MIN_WIDTH,
    minHeight: 44,
    justifyContent: "center",
    gap: 1,
  },
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  cook: { paddingHorizontal: spacing.lg },
  plan: { alignSelf: "flex-start", marginTop: spacing.sm },
})
