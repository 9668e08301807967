import { execFile } from "node:child_process"
import { promisify } from "node:util"

import { expect, test } from "@playwright/test"

import { API_URL } from "./support/environment"

test("devices converge and lose nothing under seeded faults", async () => {
  // The simulation replaces the timers of its process, so it gets one of its own.
  const { stdout } = await promisify(execFile)("node_modules/.bin/tsx", [
    "dev/simulation/run.ts",
    "--seed-count=4",
    `--api-url=${API_URL}`,
  ]).catch((error: { stdout: string; stderr: string }) => ({ stdout: error.stdout + error.stderr }))

  expect(stdout).toContain("4 of 4 seeds passed")
})
