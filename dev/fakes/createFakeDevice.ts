import type { Device } from "@/services/device/device"

import { createFakeAlarm } from "./alarm"
import { createFakeArchiveFiles } from "./archiveFiles"
import { createFakeAudioPlayer } from "./audioPlayer"
import { createFakeAuthSession } from "./authSession"
import { createFakeCacheStorage } from "./cacheStorage"
import { createFakeCamera } from "./camera"
import { createFakeClipboard } from "./clipboard"
import { FakeDatePicker } from "./datePicker"
import { createFakeDocumentPicker } from "./documentPicker"
import { createFakeHaptics } from "./haptics"
import { createFakeIds } from "./ids"
import { createFakeImageEditor } from "./imageEditor"
import { createFakeKeepAwake } from "./keepAwake"
import { createFakeLinks } from "./links"
import { createFakeMediaFiles } from "./mediaFiles"
import { createFakeNetwork } from "./network"
import { createFakeNotifications } from "./notifications"
import { createFakePageFetcher } from "./pageFetcher"
import { FakePager } from "./pager"
import { createFakePhotoLibrary } from "./photoLibrary"
import { createFakePrinter } from "./printer"
import { createFakeRecordStorage } from "./recordStorage"
import { createFakeSecretStorage } from "./secretStorage"
import { createFakeSharing } from "./sharing"
import { createFakeSpeechRecognition } from "./speechRecognition"
import { createFakeSpeechSynthesis } from "./speechSynthesis"
import { createFakeSystem } from "./system"

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- FakeDevice is inferred from it
export function createFakeDevice() {
  const network = createFakeNetwork()
  return {
    alarm: createFakeAlarm(),
    archiveFiles: createFakeArchiveFiles(),
    audioPlayer: createFakeAudioPlayer(),
    authSession: createFakeAuthSession(),
    cacheStorage: createFakeCacheStorage(),
    camera: createFakeCamera(),
    clipboard: createFakeClipboard(),
    documentPicker: createFakeDocumentPicker(),
    haptics: createFakeHaptics(),
    ids: createFakeIds(),
    imageEditor: createFakeImageEditor(),
    keepAwake: createFakeKeepAwake(),
    links: createFakeLinks(),
    mediaFiles: createFakeMediaFiles(network),
    network,
    notifications: createFakeNotifications(),
    pageFetcher: createFakePageFetcher(),
    photoLibrary: createFakePhotoLibrary(),
    printer: createFakePrinter(),
    recordStorage: createFakeRecordStorage(),
    secretStorage: createFakeSecretStorage(),
    sharing: createFakeSharing(),
    speechRecognition: createFakeSpeechRecognition(),
    speechSynthesis: createFakeSpeechSynthesis(),
    system: createFakeSystem(),
    DatePicker: FakeDatePicker,
    Pager: FakePager,
  } satisfies Device
}

/** A `Device` whose capabilities also have the fields that script and inspect them. */
export type FakeDevice = ReturnType<typeof createFakeDevice>
