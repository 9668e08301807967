import { createAudioPlayer, setAudioModeAsync } from "expo-audio"

export interface AudioSource {
  uri: string
  headers?: Record<string, string>
}

export interface PlaybackStatus {
  state: "playing" | "paused" | "finished" | "failed"
  positionSeconds: number
  durationSeconds: number
}

export interface Playback {
  play(): Promise<void>
  pause(): void
  /** Stops the audio and frees the native player. */
  release(): void
}

export interface AudioPlayer {
  load(source: AudioSource, onStatus: (status: PlaybackStatus) => void): Playback
}

export const expoAudioPlayer: AudioPlayer = {
  load(source, onStatus) {
    const player = createAudioPlayer(source)
    const subscription = player.addListener("playbackStatusUpdate", (status) => {
      const progress = { positionSeconds: status.currentTime, durationSeconds: status.duration }
      if (status.error) onStatus({ ...progress, state: "failed" })
      else if (status.didJustFinish) onStatus({ ...progress, state: "finished" })
      else onStatus({ ...progress, state: status.playing ? "playing" : "paused" })
    })
    let isReleased = false
    return {
      async play() {
        // Without this, the iOS ring switch mutes audio that the user asked to hear.
        await setAudioModeAsync({ playsInSilentMode: true })
        if (!isReleased) player.play()
      },
      pause: () => player.pause(),
      release() {
        isReleased = true
        subscription.remove()
        player.pause()
        player.remove()
        player.release()
      },
    }
  },
}
