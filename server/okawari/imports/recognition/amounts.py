"""Repairs misread amounts. The reader knows ½, but spells other fraction glyphs in many ways."""

import re
from collections import Counter

from okawari.imports.structuring.line_kinds import UNIT

LEADING_AMOUNT = re.compile(r"(?:[Il](?=/)|[\d'’\"/%¼-¾⅓⅔⅛¹²³∛ ])*")
LOOKALIKES = str.maketrans(dict.fromkeys("'’Il¹", "1") | {'"': "1/", "²": "2", "³": "3", "∛": "3/"})
# The spellings of each fraction, once spaces are removed. A stroke can be lost or read as a 1.
FRACTION_SPELLINGS = {
    "3/4": "3?[%¾]/?4?|3[/½]/?4?|31?4",
    "1/4": "1?[½/]+4|1?¼/?4?|11?4",
    "1/8": "1?[½/]+8|⅛8?|11?8",
    "1/3": "1?[½/]+3|⅓3?|11?3",
    "2/3": "2[½/]+3|⅔3?|21?3",
    "1/2": "1?[½/]+2|1?½[½/]*|11?2",
}
# "1 1/2 cup" is rarer than "1/2 cup" with a stray stroke, and "34 cup" is no amount at all.
SINGULAR_UNIT = re.compile(r"(?:cup|teaspoon|tablespoon|pound|stick|pint|quart)\b", re.IGNORECASE)
SMALL_UNIT = re.compile(r"(?:c|tsp|t)\b", re.IGNORECASE)
PLURAL_UNIT = re.compile(r"(?:cups|teaspoons|tablespoons)\b", re.IGNORECASE)
REPAIRS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (rf"^[l|/(\[!](?= ?(?i:{UNIT})\b| [a-z]{{3}})", "1"),
        (r"(?<=\d) ?0[zZ]\b", " oz"),
        (r"(?<=\d) ?[I1](bs?)\b", r" l\1"),
        (r"(?<=[A-Z]{2})(-?)0\b", r"\1O"),
        (r"(?<![\d/])([1-9])(1/[2348]|2/3|3/4)(?!\d)", r"\1 \2"),
        (r"½/?2(?!\d)", "½"),
        (r"½/?([348])(?!\d)", r"1/\1"),
    ]
]
SUSPECT_AMOUNT = re.compile(
    rf"^\W*(?:I )?(?:cups?|cans?|tsp|tbsp|teaspoons?|tablespoons?|oz|lbs?)\b|%(?<!\d%)"
    rf"|(?<![\d/])[2-9] {SINGULAR_UNIT.pattern}",
    re.IGNORECASE,
)


def split_amount(text: str) -> tuple[str, str]:
    """Return the characters that start `text` and can be part of an amount, and the rest."""
    match = LEADING_AMOUNT.match(text)
    end = match.end() if match else 0
    return text[:end].strip(), text[end:]


def read_fraction(text: str) -> str | None:
    """Return the fraction or mixed number that starts `text`, or None if it has neither."""
    amount, rest = split_amount(text)
    if re.fullmatch(r"(?:\d+ )?[1-7]/[2-8]", amount) or re.fullmatch(r"[2-9] ?[½¼¾]", amount):
        return amount
    compact = amount.replace(" ", "")
    is_singular, is_plural = bool(SINGULAR_UNIT.match(rest)), bool(PLURAL_UNIT.match(rest))
    if compact.isascii() and compact.isdigit():
        is_implausible = is_singular or SMALL_UNIT.match(rest) or (is_plural and len(compact) == 3)
        if not is_implausible:
            return None
    elif re.fullmatch(r"\d+%", compact) and not re.match(UNIT + r"\b", rest):
        return None
    spelling = compact.translate(LOOKALIKES)
    # "1½" keeps its whole number unless the unit says otherwise; "112" does only if it says so.
    prefers_whole = is_plural or (not is_singular and re.match(r"1 ?[½¼]", amount) is not None)
    for whole_length in (1, 0) if prefers_whole else (0, 1):
        whole, tail = spelling[:whole_length], spelling[whole_length:]
        for fraction, pattern in FRACTION_SPELLINGS.items():
            if re.fullmatch(pattern, tail) and (not whole or whole.isdigit()):
                return f"{whole} {fraction}".strip()
    return None


def apply_voted_fraction(text: str, readings: list[str]) -> str:
    """Start `text` with the fraction that most `readings` of its line give, if any gives one."""
    votes: Counter[str] = Counter()
    for reading in readings:
        if fraction := read_fraction(reading):
            # A lone ½ is also what the reader makes of a fraction glyph that it does not know.
            votes[fraction] += 1 if split_amount(reading)[0].endswith("½") else 3
    if not votes:
        return text
    rest = split_amount(text)[1]
    separator = "" if rest[:1] in ("-", "–", "") else " "
    return votes.most_common(1)[0][0] + separator + rest


def repair_amounts(text: str) -> str:
    text = apply_voted_fraction(text, [text])
    for pattern, replacement in REPAIRS:
        text = pattern.sub(replacement, text)
    return text


def has_suspect_amount(text: str) -> bool:
    """Return whether `text` has a unit without a number, or a number that its unit contradicts."""
    return SUSPECT_AMOUNT.search(text) is not None
