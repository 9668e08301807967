import type { ExpoConfig } from "expo/config"

import englishTexts from "./i18n/native/en.json"

const APPLICATION_ID = "app.okawari"
const permissionTexts = englishTexts.ios
const cameraPermission = permissionTexts.NSCameraUsageDescription
const microphonePermission = permissionTexts.NSMicrophoneUsageDescription

const config: ExpoConfig = {
  name: "Okawari",
  slug: "okawari",
  version: "0.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  // Google's sign-in page redirects to the application id.
  scheme: ["okawari", APPLICATION_ID],
  locales: { en: "./i18n/native/en.json", ja: "./i18n/native/ja.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    // A guest's journal exists only on the phone, so the phone's backup must include it.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      backgroundColor: "#F3E4E2",
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.ACCESS_WIFI_STATE",
    ],
  },
  plugins: [
    ["./plugins/withAsyncStorageSize", { megabytes: 512 }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash.png",
        imageWidth: 180,
        backgroundColor: "#FAF6F0",
        dark: { backgroundColor: "#191015" },
      },
    ],
    ["expo-localization", { supportedLocales: ["en", "ja"] }],
    // The plugin's backup rules include only shared preferences, which would leave out the journal.
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-camera",
      {
        cameraPermission,
        microphonePermission,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission,
        microphonePermission,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
      },
    ],
    ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
    [
      "expo-speech-recognition",
      {
        microphonePermission,
        speechRecognitionPermission: permissionTexts.NSSpeechRecognitionUsageDescription,
        androidSpeechServicePackages: [
          "com.google.android.googlequicksearchbox",
          "com.google.android.as",
          "com.google.android.tts",
        ],
      },
    ],
    [
      "expo-notifications",
      {
        sounds: ["./assets/sounds/timer.wav"],
        icon: "./assets/images/notification-icon.png",
        color: "#96524B",
      },
    ],
    "expo-web-browser",
    "@react-native-community/datetimepicker",
  ],
}

export default config
