import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { ButtonRow } from "@/components/ButtonRow"
import type { ImportRequestState } from "@/hooks/imports/useImportRequest"

import { ImportNotice } from "./ImportNotice"

interface DraftFooterProps {
  state: ImportRequestState
  isDisabled?: boolean
  /** A button beside "Create the draft". Cancel replaces it while the request is running. */
  children?: ReactNode
  onStart(): void
  onCancel(): void
}

/** The footer of the text and voice imports. */
export function DraftFooter({
  state,
  isDisabled,
  children,
  onStart,
  onCancel,
}: DraftFooterProps): ReactElement {
  const { t } = useTranslation()
  const isRunning = state.status === "running"
  return (
    <>
      <ImportNotice state={state} />
      <ButtonRow>
        {isRunning ? (
          <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />
        ) : (
          children
        )}
        <Button
          label={t(isRunning ? "imports.creatingDraft" : "imports.createDraft")}
          isLoading={isRunning}
          isDisabled={isDisabled}
          onPress={onStart}
        />
      </ButtonRow>
    </>
  )
}
