import assert from "node:assert/strict"
import { mock } from "node:test"
import { setImmediate as waitForNextTurn } from "node:timers/promises"

import { createErrorResponse } from "@/dev/fakes/network"
import { Random } from "@/dev/headless/Random"

import { assertConverged } from "./assertConverged"
import { CheckedServer } from "./CheckedServer"
import { RecordEditor } from "./RecordEditor"
import { SimulatedDevice, type Exchange } from "./SimulatedDevice"

const USER_COUNT = 3
const DEVICE_COUNT = 5
const STEP_COUNT = 600
const MAX_GROUP_COUNT = 2
const MAX_DRAIN_ROUND_COUNT = 500

/** An action that is not possible at the moment has weight 0. */
type Action = [name: string, weight: number, run: () => unknown]

/** One seeded run. Requests reach the server one at a time, so that a seed can be repeated. */
export class Simulation {
  /** How often each action and fault was chosen. */
  readonly eventCounts = new Map<string, number>()
  private readonly random: Random
  private readonly server: CheckedServer
  private readonly editor: RecordEditor
  private readonly devices: SimulatedDevice[]

  constructor(seed: number, apiUrl: string) {
    const random = new Random(seed)
    this.random = random
    this.server = new CheckedServer(apiUrl)
    this.editor = new RecordEditor(random, this.server.model)
    this.devices = Array.from(
      { length: DEVICE_COUNT },
      () => new SimulatedDevice({ apiUrl, random }),
    )
  }

  /** Rejects with the first violated assertion. */
  async run(): Promise<void> {
    mock.timers.enable({ apis: ["setTimeout", "setInterval"] })
    // The app's backoff has jitter.
    mock.method(Math, "random", () => this.random.getFraction())
    try {
      await this.setUpHousehold()
      for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await this.runStep()
      await this.verifyEndState()
    } finally {
      this.devices.forEach(({ services }) => services?.stop())
      mock.reset()
    }
  }

  private async setUpHousehold(): Promise<void> {
    this.devices.forEach((device) => device.start())
    for (let index = 0; index < USER_COUNT; index += 1) await this.server.createUser()
    for (let index = 0; index < USER_COUNT; index += 1) await this.changeMembership()
    await this.drain()
    // The last device begins as a guest.
    for (const device of this.devices.slice(0, -1)) await this.signIn(device)
    await this.drain()
  }

  private async runStep(): Promise<void> {
    const device = this.random.pickItem(this.devices)
    const isUsable = device.isStarted && !device.isSigningOut
    const actions = [
      ...this.listEnvironmentActions(device),
      ...(isUsable ? this.listUserActions(device) : []),
    ]
    await this.runAction(actions)
    await waitForNextTurn()
    for (const otherDevice of this.devices) {
      // A write that stays unfinished here is one that a later crash can interrupt.
      while (otherDevice.hasStorageCalls && this.random.isChosen(0.3)) {
        otherDevice.completeStorageCall()
        await waitForNextTurn()
      }
    }
  }

  private listUserActions(device: SimulatedDevice): Action[] {
    const { editor } = this
    const { token, isChangingSession } = device.services.account.store.getState()
    return [
      ["create", 6, () => editor.createRecord(device)],
      ["edit", 18, () => editor.editRecord(device)],
      ["stale form", 8, () => editor.toggleForm(device)],
      ["photo", 2, () => editor.addPhoto(device)],
      ["delete", 2, () => editor.deleteRecord(device)],
      ["undo", 4, () => editor.restoreRecord(device)],
      [
        "retry or discard",
        device.failedRecords.length > 0 ? 3 : 0,
        () => editor.resolveFailure(device),
      ],
      ["foreground", 5, () => device.services.refresh()],
      ["sign-in", token || isChangingSession ? 0 : 6, () => this.signIn(device)],
      ["sign-out", token ? 0.7 : 0, () => device.signOut()],
      ["session expiry", token ? 0.7 : 0, () => this.server.revokeSession(token!)],
    ]
  }

  private listEnvironmentActions(device: SimulatedDevice): Action[] {
    return [
      ["network", device.exchanges.length > 0 ? 150 : 0, () => this.advanceExchange(device)],
      ["crash", 1, () => device.crash()],
      ["crash during a write", device.hasStorageCalls ? 20 : 0, () => device.crash()],
      ["disk fills", device.isStorageFull ? 0 : 0.5, () => (device.isStorageFull = true)],
      ["disk frees", device.isStorageFull ? 8 : 0, () => (device.isStorageFull = false)],
      ["time passes", 4, () => mock.timers.tick(this.random.getInteger(500, 12_000))],
      ["membership", 2.5, () => this.changeMembership()],
    ]
  }

  private async runAction(actions: Action[]): Promise<void> {
    const totalWeight = actions.reduce((sum, [, weight]) => sum + weight, 0)
    let remainder = this.random.getFraction() * totalWeight
    const [name, , run] = actions.find(([, weight]) => (remainder -= weight) < 0) ?? actions[0]!
    this.eventCounts.set(name, (this.eventCounts.get(name) ?? 0) + 1)
    await run()
  }

  /** Moves one of the device's requests or responses a step further, in any order. */
  private async advanceExchange(device: SimulatedDevice): Promise<void> {
    const exchange = this.random.pickItem(device.exchanges)
    const { response, resolve, reject } = exchange
    const removeExchange = () => device.exchanges.splice(device.exchanges.indexOf(exchange), 1)
    const failExchange = () => reject(new Error("The connection was reset"))
    const handleRequest = async () =>
      (exchange.response = await this.server.handleRequest(exchange))

    const actions: Action[] = response
      ? [
          ["response", 85, () => removeExchange() && resolve(response)],
          ["lost response", 15, () => removeExchange() && failExchange()],
        ]
      : [
          ["request", 75, handleRequest],
          ["lost request", 8, () => removeExchange() && failExchange()],
          ["503", 4, () => (exchange.response = createErrorResponse(503, "service_unavailable"))],
          ["hanging request", 3, removeExchange],
          ["duplicate request", 10, () => device.exchanges.push(duplicateExchange(exchange))],
        ]
    await this.runAction(actions)
  }

  private async signIn(device: SimulatedDevice): Promise<void> {
    const { account, token, isChangingSession } = device.services.account.store.getState()
    if (token || isChangingSession) return
    const keepsAccount = account && this.random.isChosen(0.85)
    const { email } = keepsAccount ? account : this.random.pickItem(this.server.users).account
    device.signIn(await this.server.createSession(email))
  }

  private async changeMembership(): Promise<void> {
    const { groups } = this.server.model
    const userId = this.random.pickItem(this.server.users).account.id
    if (groups.size === 0 || (groups.size < MAX_GROUP_COUNT && this.random.isChosen(0.2))) {
      return this.server.createGroup(userId)
    }
    const [groupId, memberIds] = this.random.pickItem([...groups])
    if (!memberIds.includes(userId)) return this.server.joinGroup(groupId, userId)
    if (this.random.isChosen(0.4)) return
    return this.server.removeMember(groupId, userId, this.random.pickItem([userId, memberIds[0]!]))
  }

  /** Completes every storage call and exchange without faults, until the devices are idle. */
  private async drain(): Promise<void> {
    for (let round = 0; round < MAX_DRAIN_ROUND_COUNT; round += 1) {
      await waitForNextTurn()
      const device = this.devices.find((item) => item.hasStorageCalls || item.exchanges.length > 0)
      if (!device) return
      device.completeStorageCall()
      const exchange = device.exchanges.shift()
      exchange?.resolve(exchange.response ?? (await this.server.handleRequest(exchange)))
    }
    assert.fail(`Queue not drained after ${MAX_DRAIN_ROUND_COUNT} rounds`)
  }

  /** Lets the apps recover by their own timers: timeouts, retries and polling. */
  private async waitForRecovery(minuteCount: number): Promise<void> {
    for (let minute = 0; minute < minuteCount; minute += 1) {
      await this.drain()
      mock.timers.tick(60_000)
    }
    await this.drain()
  }

  private async verifyEndState(): Promise<void> {
    this.devices.forEach((device) => (device.isStorageFull = false))
    // The longest timeout, an upload's, is five minutes.
    await this.waitForRecovery(6)
    for (const device of this.devices) await this.signIn(device)
    await this.waitForRecovery(2)
    for (const { services, ledger, failedRecords } of this.devices) {
      ledger.assertNoLostWrite(failedRecords.map(({ recordId }) => recordId))
      for (const { collection, recordId } of failedRecords) {
        services.records.discardChange(collection, recordId)
      }
    }
    await this.drain()
    for (const device of this.devices) await assertConverged(device, this.server)
  }
}

/** The copy may reach the server long after the original, and its response reaches nobody. */
function duplicateExchange(exchange: Exchange): Exchange {
  return { ...exchange, resolve() {}, reject() {} }
}
