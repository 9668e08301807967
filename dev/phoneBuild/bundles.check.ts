/** Exports the iOS and Android bundles and checks what went into them. */
import assert from "node:assert/strict"
import { execFileSync } from "node:child_process"
import { globSync, readFileSync, rmSync } from "node:fs"
import { before, test } from "node:test"

const OUTPUT_DIRECTORY = "dist"

function listSources(platform: string): string[] {
  const [sourceMapPath] = globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.map`)
  assert.ok(sourceMapPath, `The export has no source map for ${platform}`)
  return JSON.parse(readFileSync(sourceMapPath, "utf8")).sources
}

before(() => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
  // Hermes has no compiler for Linux on Arm.
  const bytecodeFlags =
    process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []
  execFileSync(
    "expo",
    ["export", "--platform", "ios", "--platform", "android", "--source-maps", ...bytecodeFlags],
    {
      env: { ...process.env, EXPO_PUBLIC_API_URL: "https://api.example.com" },
    },
  )
})

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle has the real device adapters`, () => {
    assert.ok(listSources(platform).includes("/services/device/expoDevice.ts"))
  })

  test(`the ${platform} bundle has nothing from dev/, tests/ or e2e/`, () => {
    assert.deepEqual(
      listSources(platform).filter((source) => /^\/(dev|tests|e2e)\//.test(source)),
      [],
    )
  })
}
