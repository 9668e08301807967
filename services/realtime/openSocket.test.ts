import { EventEmitter } from "node:events"

import { io } from "socket.io-client"

import { openSocket } from "./openSocket"

jest.mock("socket.io-client", () => ({ io: jest.fn() }))
jest.useFakeTimers()

/** `active` is false when socket.io-client has given up reconnecting. */
function openTestSocket({ active }: { active: boolean }) {
  const client = Object.assign(new EventEmitter(), {
    active,
    connect: jest.fn(),
    disconnect: jest.fn(),
    onAny: jest.fn(),
    off: jest.fn().mockReturnThis(),
    offAny: jest.fn().mockReturnThis(),
  })
  jest.mocked(io).mockReturnValue(client as never)
  const socket = openSocket({ url: "https://api.okawari.test", token: "secret", onEvent() {} })
  return { client, socket }
}

test("the token goes in the handshake, over the websocket transport", () => {
  openTestSocket({ active: true })
  expect(io).toHaveBeenLastCalledWith(
    "https://api.okawari.test",
    expect.objectContaining({ auth: { token: "secret" }, transports: ["websocket"] }),
  )
})

test.each(["connect_error", "disconnect"])("it reconnects after a final %s", (event) => {
  const { client } = openTestSocket({ active: false })
  client.emit(event)
  jest.runOnlyPendingTimers()
  expect(client.connect).toHaveBeenCalledTimes(1)
})

test("it leaves reconnecting to socket.io-client while that still tries", () => {
  const { client } = openTestSocket({ active: true })
  client.emit("disconnect")
  jest.runOnlyPendingTimers()
  expect(client.connect).not.toHaveBeenCalled()
})

test("a closed socket does not reconnect", () => {
  const { client, socket } = openTestSocket({ active: false })
  client.emit("connect_error")
  socket.close()
  jest.runOnlyPendingTimers()
  expect(client.connect).not.toHaveBeenCalled()
})
