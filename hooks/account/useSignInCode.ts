import { useMutation, type UseMutationResult } from "@tanstack/react-query"

import { useServices } from "@/hooks/useServices"
import { useLanguage } from "@/i18n/useLanguage"
import type { Session } from "@/services/account/AccountService"
import { ApiError } from "@/services/api/ApiError"
import { getData } from "@/services/api/createApi"

export interface SentCode {
  email: string
  /** Epoch milliseconds from which another code may be requested. */
  resendTime: number
}

export function useRequestCode(): UseMutationResult<SentCode, Error, string> {
  const { api } = useServices()
  const language = useLanguage()

  async function requestCode(email: string): Promise<number> {
    try {
      const body = { email, language }
      return (await getData(api.POST("/auth/request-code", { body }))).resendAfterSeconds
    } catch (error) {
      // The code from a moment ago still works, so the user goes on to enter it.
      if (!(error instanceof ApiError && error.code === "resend_too_soon")) throw error
      return Number(error.body.retryAfterSeconds ?? 0)
    }
  }

  return useMutation({
    async mutationFn(email) {
      const waitSeconds = await requestCode(email)
      return { email, resendTime: Date.now() + waitSeconds * 1000 }
    },
  })
}

export function useVerifyCode(email: string): UseMutationResult<Session, Error, string> {
  const { api } = useServices()
  return useMutation({
    mutationFn: (code) => getData(api.POST("/auth/verify-code", { body: { email, code } })),
  })
}
