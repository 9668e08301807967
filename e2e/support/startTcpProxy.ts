import { once } from "node:events"
import { connect, createServer, type AddressInfo, type Socket } from "node:net"

import { API_PORT } from "./environment"

/** Forwards to the shared API, and lets one test take it down for one phone. */
export async function startTcpProxy() {
  const sockets = new Set<Socket>()
  let isAvailable = true
  const server = createServer((client) => {
    if (!isAvailable) return void client.destroy()
    const upstream = connect(API_PORT, "127.0.0.1")
    for (const socket of [client, upstream]) {
      sockets.add(socket.on("error", () => socket.destroy()))
    }
    client.pipe(upstream).pipe(client)
  })
  await once(server.listen(0, "127.0.0.1").unref(), "listening")

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setAvailable(isNowAvailable: boolean) {
      isAvailable = isNowAvailable
      if (!isAvailable) sockets.forEach((socket) => socket.destroy())
    },
  }
}
