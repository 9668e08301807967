import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import type { IconName } from "@/components/Icon"
import { ListRow } from "@/components/ListRow"
import { useMenu } from "@/hooks/useMenu"
import { type Preferences, usePreferences } from "@/stores/preferences"

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name
  icon: IconName
  labels: Record<Preferences[Name], string>
}

function PreferenceRow<Name extends keyof Preferences>({
  name,
  icon,
  labels,
}: PreferenceRowProps<Name>): ReactElement {
  const { t } = useTranslation()
  const openMenu = useMenu()
  const currentValue = usePreferences((preferences) => preferences[name])
  const title = t(`account.settings.${name as keyof Preferences}`)
  const items = Object.entries<string>(labels).map(([value, label]) => ({
    label,
    onSelect: () => usePreferences.setState({ [name]: value }),
  }))

  return (
    <ListRow
      icon={icon}
      title={title}
      value={labels[currentValue]}
      hasChevron
      onPress={() => openMenu({ title, items })}
    />
  )
}

export function LanguageRow(): ReactElement {
  const { t } = useTranslation()
  // Each language is named in itself, so that it can be found from the other.
  const labels = { system: t("account.settings.system"), en: "English", ja: "日本語" }
  return <PreferenceRow name="language" icon="language-outline" labels={labels} />
}

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation()
  const labels = {
    system: t("account.settings.system"),
    light: t("account.settings.light"),
    dark: t("account.settings.dark"),
  }
  return <PreferenceRow name="appearance" icon="contrast-outline" labels={labels} />
}
