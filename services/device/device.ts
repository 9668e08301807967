import type { ComponentType } from "react"

import type { Alarm } from "./alarm"
import type { ArchiveFiles } from "./archiveFiles"
import type { AudioPlayer } from "./audioPlayer"
import type { AuthSession } from "./authSession"
import type { CacheStorage } from "./cacheStorage"
import type { Camera } from "./camera"
import type { Clipboard } from "./clipboard"
import type { DatePickerProps } from "./datePicker"
import type { DocumentPicker } from "./documentPicker"
import type { Haptics } from "./haptics"
import type { Ids } from "./ids"
import type { ImageEditor } from "./imageEditor"
import type { KeepAwake } from "./keepAwake"
import type { Links } from "./links"
import type { MediaFiles } from "./mediaFiles"
import type { Network } from "./network"
import type { Notifications } from "./notifications"
import type { PageFetcher } from "./pageFetcher"
import type { Pager } from "./pager"
import type { PhotoLibrary } from "./photoLibrary"
import type { Printer } from "./printer"
import type { RecordStorage } from "./recordStorage"
import type { SecretStorage } from "./secretStorage"
import type { Sharing } from "./sharing"
import type { SpeechRecognition } from "./speechRecognition"
import type { SpeechSynthesis } from "./speechSynthesis"
import type { System } from "./system"

/** Everything that the app needs from the phone. An entry point supplies one implementation. */
export interface Device {
  alarm: Alarm
  archiveFiles: ArchiveFiles
  audioPlayer: AudioPlayer
  authSession: AuthSession
  cacheStorage: CacheStorage
  camera: Camera
  clipboard: Clipboard
  documentPicker: DocumentPicker
  haptics: Haptics
  ids: Ids
  imageEditor: ImageEditor
  keepAwake: KeepAwake
  links: Links
  mediaFiles: MediaFiles
  network: Network
  notifications: Notifications
  pageFetcher: PageFetcher
  photoLibrary: PhotoLibrary
  printer: Printer
  recordStorage: RecordStorage
  secretStorage: SecretStorage
  sharing: Sharing
  speechRecognition: SpeechRecognition
  speechSynthesis: SpeechSynthesis
  system: System
  DatePicker: ComponentType<DatePickerProps>
  Pager: Pager
}
