import { useMutation } from "@tanstack/react-query"
import { useEffect, useEffectEvent, useState } from "react"

import { useServices } from "@/hooks/useServices"
import type { Session } from "@/services/account/AccountService"
import type { MigrationProgress } from "@/services/sync/migrateRecords"

interface Migration {
  progress: MigrationProgress
  error: Error | null
  retry(): void
}

/** Starts the sign-in migration on mount. It goes on in the background if the screen closes. */
export function useMigration(session: Session, onComplete: () => void): Migration {
  const { account } = useServices()
  const [progress, setProgress] = useState<MigrationProgress>({ completedCount: 0, totalCount: 0 })
  const { mutate, error } = useMutation({ mutationFn: () => account.signIn(session, setProgress) })
  const runMigration = (): void => mutate(undefined, { onSuccess: onComplete })
  const startMigration = useEffectEvent(runMigration)

  useEffect(() => startMigration(), [])

  return { progress, error, retry: runMigration }
}
