import { expoAlarm } from "./alarm"
import { expoArchiveFiles } from "./archiveFiles"
import { expoAudioPlayer } from "./audioPlayer"
import { expoAuthSession } from "./authSession"
import { createMmkvCacheStorage } from "./cacheStorage"
import { expoCamera } from "./camera"
import { expoClipboard } from "./clipboard"
import { NativeDatePicker } from "./datePicker"
import type { Device } from "./device"
import { expoDocumentPicker } from "./documentPicker"
import { expoHaptics } from "./haptics"
import { expoIds } from "./ids"
import { expoImageEditor } from "./imageEditor"
import { expoKeepAwake } from "./keepAwake"
import { expoLinks } from "./links"
import { expoMediaFiles } from "./mediaFiles"
import { expoNetwork } from "./network"
import { createExpoNotifications } from "./notifications"
import { expoPageFetcher } from "./pageFetcher"
import { NativePager } from "./pager"
import { expoPhotoLibrary } from "./photoLibrary"
import { expoPrinter } from "./printer"
import { expoRecordStorage } from "./recordStorage"
import { expoSecretStorage } from "./secretStorage"
import { expoSharing } from "./sharing"
import { expoSpeechRecognition } from "./speechRecognition"
import { expoSpeechSynthesis } from "./speechSynthesis"
import { expoSystem } from "./system"

export function createExpoDevice(): Device {
  return {
    alarm: expoAlarm,
    archiveFiles: expoArchiveFiles,
    audioPlayer: expoAudioPlayer,
    authSession: expoAuthSession,
    cacheStorage: createMmkvCacheStorage(),
    camera: expoCamera,
    clipboard: expoClipboard,
    documentPicker: expoDocumentPicker,
    haptics: expoHaptics,
    ids: expoIds,
    imageEditor: expoImageEditor,
    keepAwake: expoKeepAwake,
    links: expoLinks,
    mediaFiles: expoMediaFiles,
    network: expoNetwork,
    notifications: createExpoNotifications(),
    pageFetcher: expoPageFetcher,
    photoLibrary: expoPhotoLibrary,
    printer: expoPrinter,
    recordStorage: expoRecordStorage,
    secretStorage: expoSecretStorage,
    sharing: expoSharing,
    speechRecognition: expoSpeechRecognition,
    speechSynthesis: expoSpeechSynthesis,
    system: expoSystem,
    DatePicker: NativeDatePicker,
    Pager: NativePager,
  }
}
