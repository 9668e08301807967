import { useMemo } from "react"
import { useStore } from "zustand"

import type { Records } from "@/services/sync/Records"
import type { Account } from "@/stores/accountStore"

import { useServices } from "./useServices"

/** The account that the device's data belongs to, also after its session expires. */
export function useAccount(): Account | null {
  return useStore(useServices().account.store, (state) => state.account)
}

export function useIsSessionExpired(): boolean {
  return useStore(
    useServices().account.store,
    ({ account, token, isChangingSession }) => account !== null && !token && !isChangingSession,
  )
}

/** The predicate is false for a group's records. Its identity changes with the account. */
export function useIsOwnRecord(): (record: Parameters<Records["isOwn"]>[0]) => boolean {
  const { records } = useServices()
  const accountId = useAccount()?.id
  return useMemo(() => (record) => records.isOwn(record, accountId), [records, accountId])
}
