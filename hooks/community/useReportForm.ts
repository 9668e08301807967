import { useMutation } from "@tanstack/react-query"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { countCodePoints } from "@/domain/text/codePoints"
import { useDiscardGuard } from "@/hooks/useDiscardGuard"
import { useServices } from "@/hooks/useServices"
import { getData } from "@/services/api/createApi"
import type { components } from "@/services/api/generated/schema"
import { getErrorMessage } from "@/services/api/getErrorMessage"

type ReportRequest = components["schemas"]["ReportRequest"]

const MAX_COMMENT_LENGTH = 1000

export interface ReportForm {
  reason: ReportRequest["reason"] | null
  comment: string
  errors: { reason?: string; comment?: string; request?: string }
  isSending: boolean
  /** Set once the report is sent. */
  receipt: components["schemas"]["ReportReceipt"] | undefined
  setReason: (reason: ReportRequest["reason"]) => void
  setComment: (comment: string) => void
  sendReport: () => void
}

export function useReportForm(target: Pick<ReportRequest, "targetType" | "targetId">): ReportForm {
  const { t } = useTranslation()
  const { api } = useServices()
  const [reason, setReason] = useState<ReportForm["reason"]>(null)
  const [comment, setComment] = useState("")
  const [isSubmitted, setIsSubmitted] = useState(false)
  const {
    mutate,
    data: receipt,
    error,
    isPending,
  } = useMutation({
    mutationFn: (body: ReportRequest) => getData(api.POST("/reports", { body })),
  })
  useDiscardGuard(comment.trim() !== "" && !receipt)

  const isCommentTooLong = countCodePoints(comment) > MAX_COMMENT_LENGTH
  return {
    reason,
    comment,
    errors: {
      reason: isSubmitted && !reason ? t("community.report.reasonRequired") : undefined,
      comment: isCommentTooLong ? t("common.tooLong", { max: MAX_COMMENT_LENGTH }) : undefined,
      request: error ? getErrorMessage(error, t) : undefined,
    },
    isSending: isPending,
    receipt,
    setReason,
    setComment,
    sendReport() {
      setIsSubmitted(true)
      if (reason && !isCommentTooLong) mutate({ ...target, reason, comment: comment.trim() })
    },
  }
}
