import { useEffect, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/EmptyState"
import { InviteCodeForm } from "@/components/groups/InviteCodeForm"
import { InviteQuestion } from "@/components/groups/InviteQuestion"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { useAccount, useIsSessionExpired } from "@/hooks/useAccount"
import type { StackScreenProps } from "@/navigation/routes"
import { setPendingInviteCode } from "@/stores/pendingInvite"

export function JoinGroupScreen({
  navigation,
  route,
}: StackScreenProps<"JoinGroup">): ReactElement {
  const { t } = useTranslation()
  const isSessionExpired = useIsSessionExpired()
  const needsSignIn = useAccount() === null || isSessionExpired
  const [previousCode, setPreviousCode] = useState("")
  const code = route.params?.inviteCode

  useEffect(
    () => navigation.addListener("beforeRemove", () => setPendingInviteCode(null)),
    [navigation],
  )

  if (code === undefined) {
    return (
      <InviteCodeForm
        initialCode={previousCode}
        onSubmit={(inviteCode) => navigation.setParams({ inviteCode })}
      />
    )
  }

  function editCode(): void {
    setPreviousCode(code ?? "")
    navigation.setParams({ inviteCode: undefined })
  }

  return (
    <Screen header={<StackHeader title={t("groups.join.title")} exit="close" />}>
      {needsSignIn ? (
        <EmptyState
          illustration="envelope"
          title={t("groups.join.guestTitle")}
          message={t("groups.join.guestMessage")}
          action={{ label: t("common.signIn"), onPress: () => navigation.navigate("SignIn") }}
        />
      ) : (
        <InviteQuestion key={code} code={code} onEditCode={editCode} />
      )}
    </Screen>
  )
}
