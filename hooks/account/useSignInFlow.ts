import { useEffect, useState } from "react"

import { useServices } from "@/hooks/useServices"
import type { Session } from "@/services/account/AccountService"
import { useSignInScreenStore } from "@/stores/signInScreen"

import type { SentCode } from "./useSignInCode"

type SignInStep =
  | { name: "email"; email: string }
  | { name: "code"; sentCode: SentCode }
  | { name: "switchAccount" | "displayName" | "migration"; session: Session }

interface SignInFlow {
  step: SignInStep
  showEmailStep(email: string): void
  showCodeStep(sentCode: SentCode): void
  /** Continues after a code or an ID token was verified. */
  acceptSession(session: Session): void
  /** Continues to the display name, or to the migration once the account has one. */
  continueSession(session: Session): void
}

export function useSignInFlow(): SignInFlow {
  const { account } = useServices()
  const [step, setStep] = useState<SignInStep>(() => ({
    name: "email",
    email: account.store.getState().account?.email ?? "",
  }))

  useEffect(() => {
    useSignInScreenStore.setState({ isOpen: true })
    return () => useSignInScreenStore.setState({ isOpen: false })
  }, [])

  function continueSession(session: Session): void {
    setStep({ name: session.account.displayName ? "migration" : "displayName", session })
  }

  return {
    step,
    showEmailStep: (email) => setStep({ name: "email", email }),
    showCodeStep: (sentCode) => setStep({ name: "code", sentCode }),
    acceptSession(session) {
      if (account.isAnotherAccount(session.account)) setStep({ name: "switchAccount", session })
      else continueSession(session)
    },
    continueSession,
  }
}
