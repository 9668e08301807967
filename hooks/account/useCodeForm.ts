import { useState } from "react"
import { useTranslation } from "react-i18next"

import { SIGN_IN_CODE_LENGTH } from "@/domain/account/signInInput"
import type { Session } from "@/services/account/AccountService"
import { ApiError } from "@/services/api/ApiError"
import { getErrorMessage } from "@/services/api/getErrorMessage"
import { showToast } from "@/stores/toast"

import { useSecondsUntil } from "./useSecondsUntil"
import { type SentCode, useRequestCode, useVerifyCode } from "./useSignInCode"

interface CodeForm {
  code: string
  error: string | undefined
  isVerifying: boolean
  isResending: boolean
  secondsUntilResend: number
  changeCode(code: string): void
  submit(): void
  resend(): void
}

export function useCodeForm(sentCode: SentCode, onVerified: (session: Session) => void): CodeForm {
  const { t } = useTranslation()
  const [code, setCode] = useState("")
  const [error, setError] = useState<string>()
  const [resendTime, setResendTime] = useState(sentCode.resendTime)
  const verifyCode = useVerifyCode(sentCode.email)
  const requestCode = useRequestCode()

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < SIGN_IN_CODE_LENGTH) {
      return setError(t("account.signIn.codeIncomplete"))
    }
    verifyCode.mutate(submittedCode, {
      onSuccess: onVerified,
      onError(verifyError) {
        setError(getErrorMessage(verifyError, t))
        // After a network error the code may well be right, so it stays for another attempt.
        if (verifyError instanceof ApiError && verifyError.isRefusal) setCode("")
      },
    })
  }

  function changeCode(newCode: string): void {
    if (newCode === code || verifyCode.isPending) return
    setCode(newCode)
    setError(undefined)
    if (newCode.length === SIGN_IN_CODE_LENGTH) submitCode(newCode)
  }

  function resend(): void {
    requestCode.mutate(sentCode.email, {
      onSuccess(resentCode) {
        setResendTime(resentCode.resendTime)
        changeCode("")
        setError(undefined)
        showToast({ message: t("account.signIn.codeResent") })
      },
      onError: (requestError) => setError(getErrorMessage(requestError, t)),
    })
  }

  return {
    code,
    error,
    isVerifying: verifyCode.isPending,
    isResending: requestCode.isPending,
    secondsUntilResend: useSecondsUntil(resendTime),
    changeCode,
    submit: () => submitCode(code),
    resend,
  }
}
