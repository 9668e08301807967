import { createFakeCacheStorage } from "@/dev/fakes/cacheStorage"
import { createFakeIds } from "@/dev/fakes/ids"
import { createFakeMediaFiles, type FakeMediaFiles } from "@/dev/fakes/mediaFiles"
import { createFakeRecordStorage, type FakeRecordStorage } from "@/dev/fakes/recordStorage"
import { createFakeSecretStorage, type FakeSecretStorage } from "@/dev/fakes/secretStorage"
import type { ServiceDevice } from "@/services/createServices"
import type { Network } from "@/services/device/network"

export interface HeadlessDevice<DeviceNetwork extends Network = Network> extends ServiceDevice {
  network: DeviceNetwork
  mediaFiles: FakeMediaFiles
  recordStorage: FakeRecordStorage
  secretStorage: FakeSecretStorage
}

/** An in-memory device that runs the services in plain Node, without React Native. */
export function createHeadlessDevice<DeviceNetwork extends Network>(
  network: DeviceNetwork,
  storedValues?: Map<string, string>,
): HeadlessDevice<DeviceNetwork> {
  return {
    network,
    cacheStorage: createFakeCacheStorage(),
    ids: createFakeIds(),
    mediaFiles: createFakeMediaFiles(network),
    recordStorage: createFakeRecordStorage(storedValues),
    secretStorage: createFakeSecretStorage(),
  }
}
