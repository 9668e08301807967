import { useEffect, useRef, useState } from "react"

export type ImportRequestState =
  { status: "idle" | "running" } | { status: "failed"; error: unknown }

interface ImportRequest {
  state: ImportRequestState
  /** Does nothing while another operation is running. */
  run(operation: (signal: AbortSignal) => Promise<void>): void
  /** Cancels the running operation, or dismisses the failure. */
  reset(): void
}

/** Runs one cancellable operation at a time. Leaving the screen cancels it. */
export function useImportRequest(): ImportRequest {
  const [state, setState] = useState<ImportRequestState>({ status: "idle" })
  const controllerRef = useRef<AbortController>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  return {
    state,
    run(operation) {
      if (controllerRef.current) return
      const controller = new AbortController()
      controllerRef.current = controller
      setState({ status: "running" })
      // After a success the state stays "running", while the editor replaces the screen.
      operation(controller.signal).catch((error: unknown) => {
        if (controller.signal.aborted) return
        controllerRef.current = null
        setState({ status: "failed", error })
      })
    },
    reset() {
      controllerRef.current?.abort()
      controllerRef.current = null
      setState({ status: "idle" })
    },
  }
}
