import { type ReactElement, useState } from "react"
import { Keyboard } from "react-native"

import { CommunityRulesSheet } from "@/components/community/CommunityRulesSheet"
import { useRulesAcceptance } from "@/hooks/queries/useRulesAcceptance"

interface CommunityRules {
  /** Resolves to whether the user has accepted the rules, and asks if they have not yet. */
  confirmPublishing: () => Promise<boolean>
  /** The caller renders this. */
  rulesSheet: ReactElement | null
}

export function useCommunityRules(): CommunityRules {
  const { isAccepted, acceptRules } = useRulesAcceptance()
  const [prompt, setPrompt] = useState<{ resolve: (isConfirmed: boolean) => void } | null>(null)

  function closePrompt(isConfirmed: boolean): void {
    if (isConfirmed) acceptRules()
    prompt?.resolve(isConfirmed)
    setPrompt(null)
  }

  return {
    async confirmPublishing() {
      if (isAccepted) return true
      Keyboard.dismiss()
      return new Promise((resolve) => setPrompt({ resolve }))
    },
    rulesSheet: prompt && (
      <CommunityRulesSheet onAccept={() => closePrompt(true)} onClose={() => closePrompt(false)} />
    ),
  }
}
