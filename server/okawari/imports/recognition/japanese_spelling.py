"""Repairs Japanese food names and step numbers that the reader misspelled."""

import re

from okawari.imports.vocabulary import JAPANESE, create_alternation

LOOKALIKES = str.maketrans(
    "ゃゅょっャュョッィァ一力二口夕卜工八べパピプペポ",
    "やゆよつヤユヨツイアーカニロタトエハベバビブベボ",
)
MIN_WORD_LENGTH = 3
SPELLINGS = {
    word.translate(LOOKALIKES): word
    for word in sorted(JAPANESE["foods"] | JAPANESE["units"])
    if len(word) >= MIN_WORD_LENGTH
}
# The reader drops the space after a step's number, which then looks like an amount.
STEP_NUMBER = re.compile(
    rf"^(\d{{1,2}}) ?(?!{create_alternation(JAPANESE['units'])}"
    r"|[分秒時日人度回口等倍にをとのがはで])(?=[ぁ-んァ-ヶ一-龠].{5})"
)
KNOWN_WORD = re.compile(create_alternation(SPELLINGS))


def repair_japanese_spelling(text: str) -> str:
    characters = list(text)
    for match in KNOWN_WORD.finditer(text.translate(LOOKALIKES)):
        characters[match.start() : match.end()] = SPELLINGS[match[0]]
    return STEP_NUMBER.sub(r"\1. ", "".join(characters))
