import { createAudioPlayer, setAudioModeAsync } from "expo-audio"

import { expoAudioPlayer } from "./audioPlayer"

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }))

function loadAudio() {
  const player = {
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  }
  jest.mocked(createAudioPlayer).mockReturnValue(player as never)
  const onStatus = jest.fn()
  const playback = expoAudioPlayer.load({ uri: "file:///a.wav" }, onStatus)
  return { player, playback, onStatus, emitStatus: player.addListener.mock.calls[0][1] }
}

test.each([
  [{ playing: true }, "playing"],
  [{ playing: false }, "paused"],
  [{ didJustFinish: true }, "finished"],
  [{ error: "Source error" }, "failed"],
])("the status %j is reported as %s", (status, state) => {
  const { emitStatus, onStatus } = loadAudio()
  emitStatus({ currentTime: 3, duration: 9, ...status })
  expect(onStatus).toHaveBeenCalledWith({ state, positionSeconds: 3, durationSeconds: 9 })
})

test("audio plays with the ring switch off", async () => {
  await loadAudio().playback.play()
  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true })
})

test("release frees the native player", () => {
  const { player, playback } = loadAudio()
  playback.release()
  expect(player.release).toHaveBeenCalled()
})

test("a player that is released while starting does not play", async () => {
  const { player, playback } = loadAudio()
  const start = playback.play()
  playback.release()
  await start
  expect(player.play).not.toHaveBeenCalled()
})
