import { useEffect, useRef, useState } from "react"

import { useServices } from "@/hooks/useServices"
import type { Playback, PlaybackStatus } from "@/services/device/audioPlayer"

interface AudioPlaylist extends PlaybackStatus {
  partIndex: number
  togglePlayback(): void
  playNextPart(): void
}

const NOT_STARTED: PlaybackStatus = { state: "paused", positionSeconds: 0, durationSeconds: 0 }

/** Plays `audioUrls` one after another. Nothing is loaded before the first tap. */
export function useAudioPlaylist(audioUrls: string[]): AudioPlaylist {
  const { device, media } = useServices()
  const playbackRef = useRef<Playback>(null)
  const [partIndex, setPartIndex] = useState(0)
  const [status, setStatus] = useState(NOT_STARTED)

  useEffect(() => () => playbackRef.current?.release(), [])

  function releasePlayback(): void {
    playbackRef.current?.release()
    playbackRef.current = null
  }

  /** An `index` past the last part stops, and returns to the first. */
  function playPart(index: number): void {
    const url = audioUrls[index]
    releasePlayback()
    setPartIndex(url ? index : 0)
    setStatus(NOT_STARTED)
    if (!url) return
    playbackRef.current = device.audioPlayer.load(media.getSource(url), (newStatus) => {
      if (newStatus.state === "finished") return playPart(index + 1)
      if (newStatus.state === "failed") releasePlayback()
      setStatus(newStatus)
    })
    void playbackRef.current.play()
  }

  return {
    ...status,
    partIndex,
    playNextPart: () => playPart((partIndex + 1) % audioUrls.length),
    togglePlayback() {
      if (!playbackRef.current) playPart(partIndex)
      else if (status.state === "playing") playbackRef.current.pause()
      else void playbackRef.current.play()
    },
  }
}
