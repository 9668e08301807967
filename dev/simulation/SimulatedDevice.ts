import { randomUUID } from "node:crypto"

import { createErrorResponse, createFakeNetwork } from "@/dev/fakes/network"
import { createHeadlessDevice, type HeadlessDevice } from "@/dev/headless/createHeadlessDevice"
import type { Random } from "@/dev/headless/Random"
import { toHttpRequest, type HttpRequest } from "@/dev/headless/sendHttpRequest"
import type { Session } from "@/services/account/AccountService"
import { createServices, type Services } from "@/services/createServices"
import { FORMAT_VERSION_KEY, parseRecordKey } from "@/services/sync/storageKeys"

import { WriteLedger } from "./WriteLedger"

/** A request that has left the device. The simulation decides what becomes of it. */
export interface Exchange {
  request: HttpRequest
  ledger: WriteLedger
  /** Set when the server has answered and the answer is still on its way. */
  response?: Response
  resolve(response: Response): void
  reject(error: Error): void
}

/** A storage call that has begun. Each of `keyWrites` changes one key. */
interface StorageCall {
  keyWrites: (() => void)[]
  needsSpace: boolean
  resolve(): void
  reject(error: Error): void
}

interface Options {
  apiUrl: string
  random: Random
}

/** The app's real services, on storage and a network that advance only when they are told to. */
export class SimulatedDevice {
  services!: Services<HeadlessDevice>
  ledger = new WriteLedger()
  exchanges: Exchange[] = []
  isStorageFull = false
  /** False until the app has loaded its data. */
  isStarted = false
  /** True while the app removes an account's data, when its screens accept no edit. */
  isSigningOut = false
  readonly keysLeftBySignOut: string[] = []
  private storageCalls: StorageCall[] = []
  private readonly device: HeadlessDevice

  constructor(private readonly options: Options) {
    const network = { ...createFakeNetwork(), fetch: (request: Request) => this.send(request) }
    // The ids are not seeded, so that runs of one seed can share a database.
    this.device = { ...createHeadlessDevice(network), ids: { createUuid: () => randomUUID() } }
    const { recordStorage, secretStorage } = this.device
    const { values } = recordStorage
    recordStorage.setMany = (entries) =>
      this.beginStorageCall(
        entries.map(
          ([key, value]) =>
            () =>
              values.set(key, value),
        ),
        true,
      )
    recordStorage.removeMany = (keys) =>
      this.beginStorageCall(keys.map((key) => () => values.delete(key)))
    secretStorage.setItem = (key, value) =>
      this.beginStorageCall([() => secretStorage.values.set(key, value)])
    secretStorage.removeItem = (key) =>
      this.beginStorageCall([() => secretStorage.values.delete(key)])
  }

  get hasStorageCalls(): boolean {
    return this.storageCalls.length > 0
  }

  get failedRecords(): { collection: string; recordId: string }[] {
    return this.services.records.store.getState().failedKeys.map(parseRecordKey)
  }

  start(): void {
    this.isStarted = false
    this.isSigningOut = false
    this.services = createServices({ device: this.device, apiUrl: this.options.apiUrl })
    void this.services.start().then(() => (this.isStarted = true))
  }

  /** Ends the process. Any subset of the keys being written reaches the disk. */
  crash(): void {
    this.services.stop()
    for (const writeKey of this.storageCalls.splice(0).flatMap(({ keyWrites }) => keyWrites)) {
      if (this.options.random.isChosen(0.5)) writeKey()
    }
    // Its requests may still reach the server.
    this.exchanges.forEach((exchange) => Object.assign(exchange, { resolve() {}, reject() {} }))
    this.start()
  }

  completeStorageCall(): void {
    const call = this.storageCalls.shift()
    if (!call) return
    if (this.isStorageFull && call.needsSpace) return call.reject(new Error("The disk is full"))
    call.keyWrites.forEach((writeKey) => writeKey())
    call.resolve()
  }

  signIn(session: Session): void {
    const { account } = this.services
    if (account.isAnotherAccount(session.account)) this.beginSignOut()
    // The user tries again in a later step.
    void account.signIn(session, () => (this.isSigningOut = false)).catch(() => {})
  }

  signOut(): void {
    this.beginSignOut()
    void this.services.account.signOut().then(() => {
      const keys = [...this.device.recordStorage.values.keys()]
      this.keysLeftBySignOut.push(...keys.filter((key) => key !== FORMAT_VERSION_KEY))
      this.isSigningOut = false
    })
  }

  private beginSignOut(): void {
    const isWarningShown = this.services.records.store.getState().unsyncedCount > 0
    if (!isWarningShown) this.ledger.assertNoLostWrite([])
    this.ledger = new WriteLedger()
    this.isSigningOut = true
  }

  private beginStorageCall(keyWrites: (() => void)[], needsSpace = false): Promise<void> {
    return new Promise((resolve, reject) => {
      this.storageCalls.push({ keyWrites, needsSpace, resolve, reject })
    })
  }

  private async send(fetchRequest: Request): Promise<Response> {
    // These two routes do not affect records, and would only take up steps.
    if (/\/(account|health)$/.test(fetchRequest.url)) return createErrorResponse(404, "not_found")
    const { ledger } = this
    const request = await toHttpRequest(fetchRequest)
    return new Promise((resolve, reject) => {
      this.exchanges.push({ request, ledger, resolve, reject })
    })
  }
}
