import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "@/components/Card"
import { Text } from "@/components/Text"
import type { StepChange, StepComparison } from "@/domain/community/compareSteps"
import { createStyles } from "@/theme/createStyles"
import { spacing } from "@/theme/metrics"

export function StepChanges({ changes, unchangedCount }: StepComparison): ReactElement {
  const { t } = useTranslation()
  if (changes.length === 0) {
    return (
      <Card isPadded>
        <Text variant="caption">{t("community.comparison.sameSteps")}</Text>
      </Card>
    )
  }
  return (
    <>
      {changes.map((change) => (
        <StepChangeCard key={`${change.kind} ${change.stepNumber}`} {...change} />
      ))}
      {unchangedCount > 0 && (
        <Text variant="caption" isCentered>
          {t("community.comparison.moreUnchanged", { count: unchangedCount })}
        </Text>
      )}
    </>
  )
}

function StepChangeCard({ kind, stepNumber, segments }: StepChange): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const heading = t(`community.comparison.${kind}Step`, { number: stepNumber })
  // A screen reader cannot convey the highlights, so its label names each change.
  const spokenSegments = segments.map(({ kind: segmentKind, text }) =>
    segmentKind === "same" ? text : t(`community.comparison.${segmentKind}`, { text }),
  )
  return (
    <Card>
      <View
        accessible
        role="group"
        aria-label={[heading, ...spokenSegments].join(", ")}
        style={styles.step}
      >
        <Text variant="overline" color="accent">
          {heading}
        </Text>
        <Text>
          {segments.map((segment, index) => (
            <Text key={index} style={styles[segment.kind]}>
              {segment.text}
            </Text>
          ))}
        </Text>
      </View>
    </Card>
  )
}

const useStyles = createStyles(({ colors, tones }) => ({
  step: { gap: spacing.xs, padding: 14 },
  same: {},
  added: { backgroundColor: tones.sage.fill },
  removed: { color: colors.secondaryText, textDecorationLine: "line-through" },
}))
