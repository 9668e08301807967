import { createAudioPlayer, setAudioModeAsync } from "expo-audio"

export interface Alarm {
  /** Loops the timer sound until the returned function is called. */
  start(): () => void
}

export const expoAlarm: Alarm = {
  start() {
    // Speech recognition shares the iOS audio session: it must stay active and able to record.
    const player = createAudioPlayer(require("@/assets/sounds/timer.wav"), {
      keepAudioSessionActive: true,
    })
    player.loop = true
    let isStopped = false
    const play = () => {
      if (!isStopped) player.play()
    }
    setAudioModeAsync({
      playsInSilentMode: true,
      allowsRecording: true,
      interruptionMode: "mixWithOthers",
    }).then(play, play)
    return () => {
      isStopped = true
      player.pause()
      player.remove()
    }
  },
}
