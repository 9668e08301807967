/** Generates the native projects in a temporary directory and checks their settings. */
import assert from "node:assert/strict"
import { execFileSync } from "node:child_process"
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { after, before, test } from "node:test"

import englishTexts from "@/i18n/native/en.json"

const projectDirectory = mkdtempSync(path.join(tmpdir(), "okawari-prebuild-"))
// The development client removes its local network permission from a release.
const PERMISSION_KEY = /NS(?!LocalNetwork)\w+UsageDescription/g

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), "utf8")
}

/** Approximates Gradle's manifest merger: the app's and its packages' permissions, less removals. */
function listAndroidPermissions(): string[] {
  const manifests = [
    readProjectFile("android/app/src/main/AndroidManifest.xml"),
    ...globSync("node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml").map((file) =>
      readFileSync(file, "utf8"),
    ),
  ]
  const tags = manifests.join("").match(/<uses-permission[^>]+>/g) ?? []
  const getName = (tag: string): string => /android:name="[^"]*?(\w+)"/.exec(tag)?.[1] ?? tag
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName)
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name)).sort()
}

before(() => {
  for (const source of ["app.config.ts", "package.json", "assets", "i18n/native", "plugins"]) {
    cpSync(source, path.join(projectDirectory, source), { recursive: true })
  }
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"))
  execFileSync("expo", ["prebuild", "--no-install"], { cwd: projectDirectory })
})

after(() => rmSync(projectDirectory, { recursive: true }))

test("Android asks only for the permissions that the app uses", () => {
  assert.deepEqual(listAndroidPermissions(), [
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "POST_NOTIFICATIONS",
    "RECEIVE_BOOT_COMPLETED",
    "RECORD_AUDIO",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
  ])
})

test("Android's record storage is not limited to 6 MB", () => {
  assert.match(readProjectFile("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=512$/m)
})

test("Android includes the journal in the phone's backup", () => {
  const manifest = readProjectFile("android/app/src/main/AndroidManifest.xml")
  assert.doesNotMatch(manifest, /allowBackup="false"|fullBackupContent|dataExtractionRules/)
})

test("iOS asks only for the permissions that the app uses", () => {
  assert.deepEqual(
    readProjectFile("ios/Okawari/Info.plist").match(PERMISSION_KEY)?.sort(),
    Object.keys(englishTexts.ios).sort(),
  )
})

test("every iOS permission text exists in Japanese", () => {
  assert.deepEqual(
    readProjectFile("ios/Okawari/Supporting/ja.lproj/InfoPlist.strings")
      .match(PERMISSION_KEY)
      ?.sort(),
    Object.keys(englishTexts.ios).sort(),
  )
})

test("iOS includes the journal in the phone's backup", () => {
  assert.match(
    readProjectFile("ios/Okawari/Info.plist"),
    /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
  )
})

test("iOS declares no background mode", () => {
  assert.doesNotMatch(readProjectFile("ios/Okawari/Info.plist"), /UIBackgroundModes/)
})
