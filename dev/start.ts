/** `npm run dev`: the server, Metro for phones and the browser preview. */
import { existsSync } from "node:fs"

const COMMANDS = [
  // A phone reaches the API over the local network, so it listens on every interface.
  {
    name: "server",
    cwd: "server",
    command: ".venv/bin/python -m dev.serve --host 0.0.0.0 --port 8000",
  },
  { name: "metro", command: "expo start --dev-client --port 8081" },
  {
    name: "preview",
    command: "expo start dev/preview --web --port 8082",
    env: { BROWSER: "none" },
  },
]

const ADDRESSES = `
  Preview  http://localhost:8082
  API      http://localhost:8000
  Metro    http://localhost:8081 (for a development build on a phone)

  Sign-in codes are printed below.
`

async function startProcesses(): Promise<void> {
  // A static import would be compiled to CommonJS, which concurrently does not support.
  const { default: concurrently } = await import("concurrently")
  console.log(ADDRESSES)
  const { result } = concurrently(COMMANDS, {
    killOthersOn: ["failure", "success"],
    prefixColors: "auto",
  })
  // Each process has already printed why it stopped.
  await result.catch(() => (process.exitCode = 1))
}

if (existsSync("server/.venv/bin/python")) {
  void startProcesses()
} else {
  console.error("The server's packages are missing. Run: poetry -C server install --compile")
  process.exitCode = 1
}
