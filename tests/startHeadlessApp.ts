import { createFakeNetwork } from "@/dev/fakes/network"
import { createHeadlessDevice } from "@/dev/headless/createHeadlessDevice"
import type { LocalRecord } from "@/domain/sync/localRecord"
import { createServices } from "@/services/createServices"
import type { PushedChange } from "@/services/sync/protocol"
import { getRecordKey } from "@/services/sync/storageKeys"

import { createTestServices, signIn, TEST_API_URL } from "./createTestServices"

const stopFunctions: (() => void)[] = []

beforeEach(() => void jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }))
afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()))

/** Starts the services of a guest without rendering anything. Timers are fake. */
export async function startHeadlessApp(storedValues?: Map<string, string>) {
  const device = createHeadlessDevice(createFakeNetwork(), storedValues)
  const { services, server } = createTestServices(device)
  let runningServices = services
  stopFunctions.push(() => runningServices.stop())
  await services.start()

  return {
    ...services,
    services,
    server,
    storage: device.recordStorage,
    /** Ends the process without flushing, and starts another on the same storage and server. */
    async restart() {
      runningServices.stop()
      runningServices = createServices({ device, apiUrl: TEST_API_URL })
      await runningServices.start()
      return runningServices
    },
    readStoredRecord: (collection: string, id: string): LocalRecord | null =>
      JSON.parse(device.recordStorage.values.get(getRecordKey(collection, id)) ?? "null"),
    listRequests: (route: string) => server.requests.filter((request) => request.route === route),
    listPushedChanges: () =>
      server.requests.flatMap(({ body }) => (body.changes ?? []) as PushedChange[]),
  }
}

export async function startSignedInApp() {
  const app = await startHeadlessApp()
  await signIn(app.services)
  await settle()
  app.server.requests.length = 0
  return app
}

/** Lets pending promises finish, and advances the fake clock by `milliseconds`. */
export async function settle(milliseconds = 0) {
  await jest.advanceTimersByTimeAsync(milliseconds)
}
