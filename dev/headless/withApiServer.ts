import { spawn } from "node:child_process"
import { once } from "node:events"
import { createServer, type AddressInfo } from "node:net"
import { setTimeout as sleep } from "node:timers/promises"

import { requestJson } from "./sendHttpRequest"

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, "127.0.0.1")
  await once(listener, "listening")
  const { port } = listener.address() as AddressInfo
  await once(listener.close(), "close")
  return port
}

/** Runs `operation` against a new API process. It empties the end-to-end tests' database. */
export async function withApiServer<Result>(
  operation: (apiUrl: string) => Promise<Result>,
): Promise<Result> {
  const port = await findFreePort()
  const apiUrl = `http://127.0.0.1:${port}`
  const server = spawn(".venv/bin/python", ["-m", "dev.serve", "--test", "--port", String(port)], {
    cwd: "server",
    stdio: ["ignore", "ignore", "inherit"],
  })
  const exit = once(server, "exit")
  try {
    while (!(await requestJson("GET", `${apiUrl}/health`).catch(() => false))) {
      if (server.exitCode !== null) throw new Error(`dev.serve exited with code ${server.exitCode}`)
      await sleep(200)
    }
    return await operation(apiUrl)
  } finally {
    server.kill()
    await exit
  }
}
