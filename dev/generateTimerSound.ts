// Writes assets/sounds/timer.wav. Run from the repository root: npx tsx dev/generateTimerSound.ts
import { writeFileSync } from "node:fs"

const SAMPLE_RATE = 16_000
const PHRASE_SECONDS = 1.5
const PHRASE_COUNT = 6
const NOTE_FREQUENCIES = [1047, 1319, 1568, 2093]
const NOTE_INTERVAL_SECONDS = 0.14

function getNoteAmplitude(frequency: number, seconds: number): number {
  if (seconds < 0) return 0
  const envelope = Math.min(1, seconds / 0.004) * Math.exp(-6 * seconds)
  const phase = 2 * Math.PI * frequency * seconds
  return envelope * (Math.sin(phase) + 0.25 * Math.sin(2 * phase))
}

function createSamples(): Int16Array {
  const amplitudes = Array.from(
    { length: SAMPLE_RATE * PHRASE_SECONDS * PHRASE_COUNT },
    (_, index) => {
      const seconds = (index / SAMPLE_RATE) % PHRASE_SECONDS
      return NOTE_FREQUENCIES.reduce(
        (sum, frequency, noteIndex) =>
          sum + getNoteAmplitude(frequency, seconds - noteIndex * NOTE_INTERVAL_SECONDS),
        0,
      )
    },
  )
  const peak = amplitudes.reduce((max, amplitude) => Math.max(max, Math.abs(amplitude)), 0)
  return Int16Array.from(amplitudes, (amplitude) => (amplitude / peak) * 30_000)
}

/** Returns the RIFF header of 16-bit mono PCM. */
function createWavHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(44)
  header.write("RIFF", 0)
  header.writeUInt32LE(36 + dataByteCount, 4)
  header.write("WAVEfmt ", 8)
  header.writeUInt32LE(16, 16)
  header.writeUInt16LE(1, 20)
  header.writeUInt16LE(1, 22)
  header.writeUInt32LE(SAMPLE_RATE, 24)
  header.writeUInt32LE(SAMPLE_RATE * 2, 28)
  header.writeUInt16LE(2, 32)
  header.writeUInt16LE(16, 34)
  header.write("data", 36)
  header.writeUInt32LE(dataByteCount, 40)
  return header
}

const data = Buffer.from(createSamples().buffer)
writeFileSync("assets/sounds/timer.wav", Buffer.concat([createWavHeader(data.length), data]))
