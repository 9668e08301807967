import { parseJsonObject } from "@/domain/json"
import { convertToCreate } from "@/domain/sync/localRecord"
import { sanitizeText } from "@/domain/sync/sanitizeFields"
import { getData } from "@/services/api/createApi"
import type { RecordStorage } from "@/services/device/recordStorage"
import type { SecretStorage } from "@/services/device/secretStorage"
import type { Media } from "@/services/media/Media"
import type { QueryCacheStorage } from "@/services/query/QueryCacheStorage"
import type { StoredValues } from "@/services/sync/loadStorage"
import { migrateRecords, type MigrationProgress } from "@/services/sync/migrateRecords"
import type { SyncDependencies } from "@/services/sync/pushChanges"
import { throwIfAborted } from "@/services/sync/RetryingTask"
import { ACCOUNT_KEY, FORMAT_VERSION_KEY, parseRecordKey } from "@/services/sync/storageKeys"
import type { Account, AccountStore } from "@/stores/accountStore"
import { clearAccountStores } from "@/stores/createPersistedStore"
import { useGuestImportCount } from "@/stores/guestImportCount"

const TOKEN_KEY = "sessionToken"

/** What the server answers to a verified code or ID token. */
export interface Session {
  token: string
  account: Account
}

type ProgressListener = (progress: MigrationProgress) => void

interface Dependencies extends SyncDependencies {
  recordStorage: RecordStorage
  secretStorage: SecretStorage
  accountStore: AccountStore
  media: Media
  queryCache: QueryCacheStorage
}

/** Sign-in and sign-out. Their steps are ordered so that a crash after any of them is safe. */
export class AccountService {
  private sessionChange: AbortController | undefined

  constructor(private readonly dependencies: Dependencies) {}

  get store(): AccountStore {
    return this.dependencies.accountStore
  }

  async load(values: StoredValues): Promise<void> {
    const { queryCache, secretStorage } = this.dependencies
    const account = parseAccount(values.get(ACCOUNT_KEY) ?? null)
    // The iOS Keychain survives an uninstall, so a token can outlive its account.
    if (!account) return this.removeToken()
    // An unreadable token is an expired session, not a reason to keep the app from opening.
    const token = await secretStorage.getItem(TOKEN_KEY).catch(() => null)
    await queryCache.open(account.id)
    this.store.setState({ account, token })
  }

  /** True when signing in as `account` first removes the data of another account. */
  isAnotherAccount(account: Account): boolean {
    const currentAccount = this.store.getState().account
    return (
      currentAccount !== null &&
      currentAccount.id !== account.id &&
      currentAccount.email !== account.email
    )
  }

  /** Uploads the device's data under `session`. After a failure, call it again to continue. */
  async signIn(session: Session, onProgress: ProgressListener = () => {}): Promise<void> {
    if (this.isAnotherAccount(session.account)) await this.signOut()
    await this.changeSession((signal) => this.startSession(session, signal, onProgress))
  }

  /** Removes the account's data from the device. It does not wait for the network. */
  async signOut(): Promise<void> {
    const { token } = this.store.getState()
    // Offline, the server's session is left to expire: the device no longer holds its token.
    if (token) this.dependencies.api.POST("/auth/sign-out", { token }).catch(() => {})
    await this.changeSession(() => this.removeLocalData())
  }

  async deleteAccount(deleteCommunityRecipes: boolean): Promise<void> {
    const params = { query: { deleteCommunityRecipes } }
    await this.dependencies.api.DELETE("/account", { params, timeoutMs: 60_000 })
    await this.changeSession(() => this.removeLocalData())
  }

  /** `token` is needed only before sign-in has finished. */
  async saveDisplayName(displayName: string, token?: string): Promise<Account> {
    const body = { displayName: sanitizeText(displayName) }
    const account = await getData(this.dependencies.api.PATCH("/account", { body, token }))
    this.updateAccount(account)
    return account
  }

  /** Picks up a display name that was changed on another device. */
  async refresh(): Promise<void> {
    this.updateAccount(await getData(this.dependencies.api.GET("/account")))
  }

  /** Stops syncing and forgets the token. The account and its queued changes stay. */
  async expireSession(): Promise<void> {
    this.store.setState({ token: null })
    await this.removeToken()
  }

  /** Stops syncing, cancels a sign-in that is still running, and runs `operation`. */
  private async changeSession(operation: (signal: AbortSignal) => Promise<void>): Promise<void> {
    this.sessionChange?.abort()
    this.sessionChange = new AbortController()
    const { signal } = this.sessionChange
    this.store.setState({ token: null, isChangingSession: true })
    try {
      await operation(signal)
    } finally {
      if (!signal.aborted) this.store.setState({ isChangingSession: false })
    }
  }

  private async startSession(
    { token, account }: Session,
    signal: AbortSignal,
    onProgress: ProgressListener,
  ): Promise<void> {
    const { database, media, queryCache, queue, secretStorage } = this.dependencies
    await this.removeToken()
    await this.convertRecordsOfReplacedAccount(account)
    throwIfAborted(signal)

    const storedAccount = toStoredAccount(account)
    queue.set(ACCOUNT_KEY, storedAccount)
    database.removeCursor()
    media.markUploadsUnverified()
    await queue.flush()
    throwIfAborted(signal)
    // Not before it is stored: a crash would leave a guest with records made for this account.
    this.store.setState({ account: storedAccount })
    const { importsMonth: month, importsUsedThisMonth: count } = useGuestImportCount.getState()
    await migrateRecords(this.dependencies, {
      token,
      accountId: account.id,
      importCount: month === null ? null : { month, count },
      signal,
      onProgress,
    })
    await queue.flush()
    throwIfAborted(signal)
    await secretStorage.setItem(TOKEN_KEY, token)
    throwIfAborted(signal)
    await queryCache.open(account.id)
    this.store.setState({ token })
  }

  private async removeLocalData(): Promise<void> {
    const { database, media, queryCache, queue, recordStorage } = this.dependencies
    queue.discardPendingWrites()
    database.removeCursor()
    await queue.flush()

    database.clear()
    for (const key of await recordStorage.getAllKeys()) {
      if (key !== ACCOUNT_KEY && key !== FORMAT_VERSION_KEY) queue.remove(key)
    }
    await queue.flush()
    await media.clear()
    await queryCache.clear()
    clearAccountStores()

    queue.remove(ACCOUNT_KEY)
    await queue.flush()
    this.store.setState({ account: null })
    await this.removeToken()
  }

  // The address has a new account id when the server was restored from a backup that is older
  // than the account. The server accepts no record of the former id, except as a new record.
  private async convertRecordsOfReplacedAccount(account: Account): Promise<void> {
    const { database, queue } = this.dependencies
    const formerId = this.store.getState().account?.id
    if (formerId === undefined || formerId === account.id) return
    const changedAt = new Date().toISOString()
    database.update(
      database
        .listKeys()
        .filter((key) => database.get(key).serverRecord?.ownerId === formerId)
        // A favorite's id is derived from the account id, so it cannot be carried over.
        .filter((key) => parseRecordKey(key).collection !== "favorites")
        .map((key) => [key, (record) => convertToCreate(record, changedAt)]),
    )
    await queue.flush()
  }

  private updateAccount(account: Account): void {
    const currentAccount = this.store.getState().account
    const isRenamed =
      currentAccount?.id === account.id && currentAccount.displayName !== account.displayName
    if (!isRenamed) return
    const storedAccount = toStoredAccount(account)
    this.dependencies.queue.set(ACCOUNT_KEY, storedAccount)
    this.store.setState({ account: storedAccount })
  }

  // A token that stays behind is removed at the next start, or refused by the server.
  private removeToken(): Promise<void> {
    return this.dependencies.secretStorage.removeItem(TOKEN_KEY).catch(() => {})
  }
}

/** The server's account has further fields, which queries read when they need them. */
function toStoredAccount({ id, email, displayName }: Account): Account {
  return { id, email, displayName }
}

function parseAccount(text: string | null): Account | null {
  const { id, email, displayName } = parseJsonObject(text) ?? {}
  const isValid =
    typeof id === "string" && typeof email === "string" && typeof displayName === "string"
  return isValid ? { id, email, displayName } : null
}
