import type { FakeNetwork } from "@/dev/fakes/network"
import { attachFakeSyncServer, type FakeSyncServer } from "@/dev/fakes/syncServer"
import { createServices, type ServiceDevice, type Services } from "@/services/createServices"
import type { Account } from "@/stores/accountStore"

export const TEST_ACCOUNT: Account = {
  id: "11111111-1111-4111-8111-111111111111",
  email: "hana@example.com",
  displayName: "Hana",
}

export const TEST_API_URL = "https://api.okawari.test"

const DEFAULT_RESPONSES = {
  "GET /account": { ...TEST_ACCOUNT, rulesAcceptedAt: "2027-01-01T00:00:00.000Z" },
  "GET /blocks": [],
  "GET /groups": [],
  "GET /support-links": { contactEmail: null, privacyPolicyUrl: null },
  "POST /recipes/lookup": [],
}

export type TestServer = FakeNetwork & { sync: FakeSyncServer }

/** Returns services, not yet started, whose server is in memory and accepts every change. */
export function createTestServices<TestDevice extends ServiceDevice & { network: FakeNetwork }>(
  device: TestDevice,
): { services: Services<TestDevice>; server: TestServer } {
  const sync = attachFakeSyncServer(device.network, TEST_ACCOUNT)
  for (const [route, body] of Object.entries(DEFAULT_RESPONSES)) {
    device.network.setHandler(route, () => body)
  }
  const services = createServices({ device, apiUrl: TEST_API_URL })
  return { services, server: { ...device.network, sync } }
}

/** Signs started services in, and resolves after the first sync. */
export async function signIn(
  services: Services<ServiceDevice>,
  account = TEST_ACCOUNT,
): Promise<void> {
  await services.account.signIn({ token: `token-of-${account.id}`, account })
  await services.sync.run()
}
