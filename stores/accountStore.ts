import { createStore, type StoreApi } from "zustand/vanilla"

export interface Account {
  id: string
  email: string
  displayName: string
}

export interface AccountState {
  /** The account that the device's data belongs to. It stays when the session expires. */
  account: Account | null
  /** Null for a guest, during sign-in, and after the session expires. */
  token: string | null
  /** True while sign-in or sign-out runs, when a null `token` does not mean expiry. */
  isChangingSession: boolean
}

export type AccountStore = StoreApi<AccountState>

export function createAccountStore(): AccountStore {
  return createStore<AccountState>(() => ({ account: null, token: null, isChangingSession: false }))
}
