"""Spoken English numbers: their conversion to digits, and a speaker's corrections of them."""

import re

from okawari.imports.structuring.words import FRACTION_CHARACTERS, TIME_AND_HEAT_UNITS, UNITS
from okawari.imports.vocabulary import create_alternation

SMALL_NUMBERS = [
    *("zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"),
    *("eleven", "twelve", "thirteen", "fourteen", "fifteen", "sixteen", "seventeen", "eighteen"),
    "nineteen",
]
TENS = ["twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety"]
NUMBER_VALUES = {word: value for value, word in enumerate(SMALL_NUMBERS)} | {
    word: value * 10 for value, word in enumerate(TENS, start=2)
}
DENOMINATORS = {"half": 2, "third": 3, "quarter": 4, "fourth": 4, "eighth": 8}

ONES = create_alternation(SMALL_NUMBERS[1:10])
ABOVE_NINE = (
    rf"(?:{create_alternation(TENS)}(?:[ -]{ONES})?|{create_alternation(SMALL_NUMBERS[10:])})"
)
BELOW_HUNDRED = rf"(?:{ABOVE_NINE}|{ONES})"
# "Two fifty" is how 250 is often said.
CARDINAL = (
    rf"\b(?:(?:a |{ONES} )?hundred(?: (?:and )?{BELOW_HUNDRED})?"
    rf"|{ONES} {create_alternation(TENS)}\b(?! ounce| gram)|{BELOW_HUNDRED})\b"
)
DENOMINATOR = create_alternation(DENOMINATORS)
UNIT = create_alternation(UNITS)
DIGITS = (
    rf"(?:\d{{1,5}} )?\d{{1,2}}/\d{{1,2}}|\d{{0,5}}[{FRACTION_CHARACTERS}]"
    r"|\d{1,5}(?:\.\d{1,3})?"
)
SPOKEN_NUMBER = (
    rf"(?:\b(?:an?|{ONES}) {DENOMINATOR}s?(?: of)?(?: an?)?\b|\bhalf(?: of)?(?: an?)?\b"
    rf"|(?:{CARDINAL}|(?<![\w/.])(?:{DIGITS}))(?: and a half)?)"
)
MEASURE = rf"(?: ?{create_alternation(UNITS | TIME_AND_HEAT_UNITS)}\b)"
CORRECTION_WORD = (
    r"(?:no|nope|sorry|i mean|actually|or rather|make (?:that|it)|more like|scratch that|let's say)"
)
CORRECTION = re.compile(
    rf"(?P<old>{SPOKEN_NUMBER}|\ban?\b)(?P<old_measure>{MEASURE})?"
    rf"(?P<subject>(?: (?!{SPOKEN_NUMBER}|an?\b)[a-z']+){{0,4}}?)"
    rf"(?:\W{{1,4}}(?:oh|wait|well|hang on))?\W{{1,4}}{CORRECTION_WORD}"
    rf"(?:\W{{1,4}}(?:{CORRECTION_WORD}|wait|it's|maybe|just|about)){{0,3}}\W{{1,4}}"
    rf"(?P<new>{SPOKEN_NUMBER}|\ban?(?={MEASURE}))(?P<new_measure>{MEASURE})?"
    r"(?P<repeated_subject>(?P=subject)s?\b)?",
    re.IGNORECASE,
)


def apply_corrections(text: str) -> str:
    """Rewrite "two onions, no, three" as "three onions"."""
    return CORRECTION.sub(format_correction, text)


def format_correction(match: re.Match[str]) -> str:
    old_measure, new_measure = match["old_measure"] or "", match["new_measure"] or ""
    is_old_time, is_new_time = (
        measure.strip().lower() in TIME_AND_HEAT_UNITS for measure in (old_measure, new_measure)
    )
    if new_measure and is_old_time != is_new_time and (old_measure or match["subject"]):
        return match[0]
    subject = match["repeated_subject"] or match["subject"]
    return match["new"] + (new_measure or old_measure) + subject


def parse_cardinal(match: re.Match[str]) -> str:
    words = [word for word in re.split("[ -]", match[0]) if word not in ("a", "and")]
    total = 0
    for word in words:
        if word == "hundred":
            total = max(total, 1) * 100
        else:
            value = NUMBER_VALUES[word]
            total = total * 100 + value if 0 < total < 10 else total + value
    return str(total)


def format_fraction(match: re.Match[str]) -> str:
    numerator = match[1] if match[1] and match[1].isdigit() else "1"
    return f"{numerator}/{DENOMINATORS[match[2]]}"


def format_unit_and_a_half(match: re.Match[str]) -> str:
    return f"{match[1] or 1} 1/2 {match[2]}"


def convert_numbers(text: str) -> str:
    """Rewrite the numbers of lower-case `text` in digits: "a cup and a half" is "1 1/2 cup"."""
    text = re.sub(CARDINAL, parse_cardinal, text)
    text = re.sub(r"(?<=\d),(?=\d{3}\b)", "", text)
    text = re.sub(r"(?<=\d) point (?=\d)", ".", text)
    text = re.sub(r"\bhalf a dozen\b", "6", text)
    text = re.sub(r"\ba dozen\b", "12", text)
    text = re.sub(r"\b(?:a )?couple(?: of)?\b", "2", text)
    text = re.sub(
        rf"\b(?:(\d+) |an? )?({UNIT}) and a half\b(?! {UNIT}\b)", format_unit_and_a_half, text
    )
    text = re.sub(r"(?<=\d) and (?:a half|half(?! an?\b))\b", " 1/2", text)
    text = re.sub(r"(?<=\d) and a quarter\b", " 1/4", text)
    # "In half" and "into quarters" describe a cut, and "half and half" is a cream.
    text = re.sub(rf"\b(?:in|into) {DENOMINATOR}s?\b(?! of| an?\b)", "in pieces", text)
    text = re.sub(
        rf"(?<!half and )\b(?:(an?|\d)[ -])?({DENOMINATOR})s?\b(?! and half)",
        format_fraction,
        text,
    )
    text = re.sub(rf"(/\d|[{FRACTION_CHARACTERS}])(?: of)?(?: an?\b)?", r"\1", text)
    text = re.sub(r"(?<=\d) and (?=\d/)", " ", text)
    return re.sub(r"(?<=\d) (?:or|to) (?=\d)", "-", text)
