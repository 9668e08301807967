import { parseVoiceCommand } from "./voiceCommands"

test.each([
  ["next", "next"],
  ["Next.", "next"],
  ["OK, next step please", "next"],
  ["次へ", "next"],
  ["はい、次。", "next"],
  ["go back", "back"],
  ["戻る", "back"],
  ["Repeat", "repeat"],
  ["もう一回", "repeat"],
  ["もう 1回", "repeat"],
  ["stop the timer", "stop"],
  ["ストップ", "stop"],
])("%s is the command %s", (utterance, type) => {
  expect(parseVoiceCommand(utterance)).toEqual({ type })
})

test.each([
  ["timer 5 minutes", 300],
  ["Timer, five minutes.", 300],
  ["set a timer for twenty five minutes", 1500],
  ["start a 10-minute timer", 600],
  ["timer for minutes", 240],
  ["timer to minutes", 120],
  ["timer one hour fifteen minutes", 4500],
  ["タイマー5分", 300],
  ["タイマー 十分", 600],
  ["十分タイマー", 600],
  ["３分のタイマーをかけて", 180],
])("%s starts a timer of %d seconds", (utterance, seconds) => {
  expect(parseVoiceCommand(utterance)).toEqual({ type: "timer", seconds })
})

test.each([
  "next time I'll use less salt",
  "I'll be back",
  "the timer has 5 minutes left",
  "5 minutes",
  "timer",
  "timer 0 minutes",
  "次回は塩を減らそう",
  "",
])("%j is not a command", (utterance) => {
  expect(parseVoiceCommand(utterance)).toBeNull()
})
