import { normalizeName } from "@/domain/text/normalize"

import { findDurations } from "./durations"

export type VoiceCommand =
  { type: "next" | "back" | "repeat" | "stop" } | { type: "timer"; seconds: number }

// The patterns match normalized text, in which katakana has become hiragana.
const PHRASES = [
  [
    "next",
    /^(?:(?:go to )?(?:the )?next(?: step)?|(?:次|つぎ)(?:へ|へ進む|へ進んで|の手順)?|進む|進んで)$/,
  ],
  [
    "back",
    /^(?:(?:go )?back|previous(?: step)?|(?:戻|もど)(?:る|って)|(?:前|まえ)(?:へ|に戻る|に戻って))$/,
  ],
  [
    "repeat",
    /^(?:repeat(?: that| step)?|say (?:that|it) again|もう(?:[一1][回度]|いっかい|いちど)|読んで)$/,
  ],
  ["stop", /^(?:stop(?: the)?(?: timer| alarm)?|(?:たいまーを?)?(?:すとっぷ|止めて|とめて))$/],
] as const

const TIMER_PHRASE =
  /^(?:(?:set|start) )?(?:an? |the )?(?:timer (?:for )?#|# timer)$|^(?:たいまー?を?#|#の?たいまー?を?)(?:で|に)?(?:せっと(?:して)?|かけて|すたーと)?$/
const LEADING_FILLER = /^(?:(?:ok|okay|please|um|uh) |はい|じゃあ)/
const TRAILING_FILLER = /(?: please|お願い(?:します)?|ください)$/
/** Recognizers write the number after "timer" as one of these words. */
const NUMBER_HOMOPHONES: Record<string, string> = { to: "2", too: "2", for: "4", ate: "8" }

/** Returns the command that the whole utterance is. A command word inside a sentence is not one. */
export function parseVoiceCommand(utterance: string): VoiceCommand | null {
  const text = normalizeUtterance(utterance)
  const type = PHRASES.find(([, pattern]) => pattern.test(text))?.[0]
  return type ? { type } : parseTimerCommand(text)
}

function normalizeUtterance(utterance: string): string {
  return normalizeName(utterance.replace(/[,!?、。！？]|\.(?!\d)/g, " "))
    .replace(/ (?=[^ -~])/g, "")
    .replace(/([^ -~]) /g, "$1")
    .replace(LEADING_FILLER, "")
    .replace(TRAILING_FILLER, "")
}

function parseTimerCommand(utterance: string): VoiceCommand | null {
  const text = utterance
    .replace(/\b(to|too|for|ate)(?= (?:minutes|hours))/, (word) => NUMBER_HOMOPHONES[word] ?? word)
    .replace(/^十分/, "10分")
  const [duration] = findDurations(text)
  if (!duration) return null
  const phrase = `${text.slice(0, duration.start)}#${text.slice(duration.end)}`
  return TIMER_PHRASE.test(phrase) ? { type: "timer", seconds: duration.seconds } : null
}
