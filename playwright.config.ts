import { availableParallelism } from "node:os"

import { defineConfig } from "@playwright/test"

import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
} from "./e2e/support/environment"
import type { PhoneOptions } from "./e2e/support/test"

const apiServer = {
  command: `.venv/bin/python -m dev.serve --port ${API_PORT} --test`,
  cwd: "server",
  url: `${API_URL}/health`,
  gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 } as const,
  timeout: 180_000,
}

const previewServer = {
  command: `expo export --platform web dev/preview && sirv dev/preview/dist --quiet --port ${PREVIEW_PORT}`,
  url: PREVIEW_URL,
  timeout: 600_000,
}

const SCREEN_FILES = "screens/*.screens.ts"

export default defineConfig<PhoneOptions>({
  testDir: "e2e",
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? "test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.E2E_PREVIEW_URL ? 1 : availableParallelism(),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    reducedMotion: "reduce",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "flows", testMatch: "*.spec.ts" },
    { name: "accessibility", testMatch: SCREEN_FILES },
    {
      name: "screenshots-en",
      testMatch: SCREEN_FILES,
      use: { isCapturing: true, deviceScaleFactor: 2 },
    },
    {
      name: "screenshots-ja",
      testMatch: SCREEN_FILES,
      use: { isCapturing: true, deviceScaleFactor: 2, language: "ja" },
    },
  ],
  webServer: process.env.E2E_PREVIEW_URL ? [apiServer] : [apiServer, previewServer],
})
