import type { AudioPlayer, PlaybackStatus } from "@/services/device/audioPlayer"

export interface FakeAudioPlayer extends AudioPlayer {
  loadedUris: string[]
  /** Reports `state` for the audio that was loaded last. */
  emitState(state: PlaybackStatus["state"]): void
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  let listener: ((status: PlaybackStatus) => void) | null = null

  const player: FakeAudioPlayer = {
    loadedUris: [],
    emitState: (state) => listener?.({ state, positionSeconds: 12, durationSeconds: 60 }),
    load(source, onStatus) {
      player.loadedUris.push(source.uri)
      listener = onStatus
      return {
        play: async () => player.emitState("playing"),
        pause: () => player.emitState("paused"),
        release() {
          if (listener === onStatus) listener = null
        },
      }
    },
  }
  return player
}
