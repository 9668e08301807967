import { createAudioPlayer, setAudioModeAsync } from "expo-audio"

import { expoAlarm } from "./alarm"

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }))

function createPlayer() {
  const player = { loop: false, play: jest.fn(), pause: jest.fn(), remove: jest.fn() }
  createAudioPlayer.mockReturnValue(player)
  setAudioModeAsync.mockResolvedValue(undefined)
  return player
}

test("the alarm loops once the audio session is configured", async () => {
  const player = createPlayer()

  expoAlarm.start()
  await setAudioModeAsync.mock.results.at(-1).value

  expect([player.loop, player.play.mock.calls.length]).toEqual([true, 1])
})

test("an alarm stopped during configuration never plays", async () => {
  const player = createPlayer()

  expoAlarm.start()()
  await setAudioModeAsync.mock.results.at(-1).value

  expect(player.play).not.toHaveBeenCalled()
})
