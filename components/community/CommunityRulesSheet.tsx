import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { RowCard } from "@/components/Card"
import { IconTile } from "@/components/IconTile"
import { ListRow } from "@/components/ListRow"
import { Sheet } from "@/components/Sheet"
import { Text } from "@/components/Text"

const RULES = [
  { key: "own", icon: "create-outline", tone: "rose" },
  { key: "kind", icon: "heart-outline", tone: "indigo" },
  { key: "safe", icon: "shield-checkmark-outline", tone: "sage" },
] as const

interface CommunityRulesSheetProps {
  /** Without it the sheet only shows the rules. */
  onAccept?(): void
  onClose(): void
}

export function CommunityRulesSheet({ onAccept, onClose }: CommunityRulesSheetProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Sheet
      title={t("community.rules.title")}
      footer={onAccept && <Button label={t("community.rules.accept")} onPress={onAccept} />}
      onClose={onClose}
    >
      <Text>{t("community.rules.intro")}</Text>
      <RowCard>
        {RULES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            title={t(`community.rules.${key}`)}
            subtitle={t(`community.rules.${key}Hint`)}
            leading={<IconTile icon={icon} tone={tone} isRound />}
          />
        ))}
      </RowCard>
      <Text variant="caption">{t("community.rules.consequence")}</Text>
    </Sheet>
  )
}
