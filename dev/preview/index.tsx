/** The browser preview: the real app on fake device adapters. */
import "./previewGlobals"

import { registerRootComponent } from "expo"
import type { ReactElement } from "react"

import { AppRoot } from "@/AppRoot"
import { createFakeDevice } from "@/dev/fakes/createFakeDevice"
import { navigationRef } from "@/navigation/navigationRef"
import { createServices } from "@/services/createServices"
import type { Device } from "@/services/device/device"
import { expoImageEditor } from "@/services/device/imageEditor"

import { browserNetwork } from "./browserNetwork"
import { setFontScale } from "./fontScale"
import { addPreviewStyles } from "./previewStyles"
import { createIndexedDbMediaFiles } from "./storage/indexedDbMediaFiles"
import {
  createIndexedDbRecordStorage,
  createIndexedDbSecretStorage,
} from "./storage/indexedDbStorage"
import { localCacheStorage } from "./storage/localCacheStorage"

const apiUrl = window.okawariApiUrl ?? "http://127.0.0.1:8000"

const fakeDevice = createFakeDevice()
fakeDevice.authSession.setLocalIdentity(apiUrl, "google.cook@example.com")

const device: Device = {
  ...fakeDevice,
  cacheStorage: localCacheStorage,
  imageEditor: expoImageEditor,
  mediaFiles: createIndexedDbMediaFiles(),
  network: browserNetwork,
  recordStorage: createIndexedDbRecordStorage(),
  secretStorage: createIndexedDbSecretStorage(),
}

const services = createServices({ device, apiUrl })
window.okawari = { services, device: fakeDevice, navigation: navigationRef, setFontScale }

function PreviewApp(): ReactElement {
  return <AppRoot services={services} />
}

addPreviewStyles()
registerRootComponent(PreviewApp)
