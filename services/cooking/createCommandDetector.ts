import { parseVoiceCommand, type VoiceCommand } from "@/domain/cooking/voiceCommands"
import type { Utterance } from "@/services/speech/SpeechListener"

/** An interim "next" may be the start of "next time…", so it must stay unchanged for this long. */
const SETTLE_DELAY_MS = 700

interface CommandDetector {
  handleUtterance(utterance: Utterance): void
  /** Drops the pending command and ignores later results. */
  stop(): void
}

/** Calls `onCommand` at most once per utterance, without waiting for a slow final result. */
export function createCommandDetector(onCommand: (command: VoiceCommand) => void): CommandDetector {
  let handledId: number | null = null
  let settleTimeout: ReturnType<typeof setTimeout> | undefined
  let isStopped = false

  return {
    handleUtterance({ id, text, isFinal }) {
      clearTimeout(settleTimeout)
      const command = parseVoiceCommand(text)
      if (isStopped || id === handledId || !command) return
      const runCommand = (): void => {
        handledId = id
        onCommand(command)
      }
      if (isFinal) runCommand()
      else settleTimeout = setTimeout(runCommand, SETTLE_DELAY_MS)
    },
    stop() {
      isStopped = true
      clearTimeout(settleTimeout)
    },
  }
}
