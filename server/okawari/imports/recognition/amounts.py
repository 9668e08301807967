"""Repairs the ways in which the reader misreads amounts."""

import re

from okawari.imports.structuring.line_kinds import UNIT
from okawari.imports.structuring.words import FRACTION_CHARACTERS

FRACTION = f"[{FRACTION_CHARACTERS}]"
# Nobody measures 34 cups or 12 teaspoons, whereas 12 ounces is a usual amount.
SMALL_UNIT = r"(?= ?(?:cups?|c|teaspoons?|tsp|t)\b)"
SINGULAR_UNIT = r"(?= ?(?:tablespoon|pound|stick|pint|quart)\b)"
REPAIRS = [
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in [
        # A fraction glyph is read together with one of its own digits.
        (r"(?<![\d/])1?½2", "½"),
        (r"(?<![\d/])1?¼4", "¼"),
        (r"(?<![\d/])3?¾4|3¼4?(?= cup\b)", "¾"),
        (rf"({FRACTION})[2348](?= )", r"\1"),
        (r"(?<![\d/])1(½|¼|⅓)(?= ?(?:cup|teaspoon|tablespoon)\b)", r"\1"),
        # The numeral 1 is read as a letter or a stroke.
        (r"^['’\"]?[il|!'’]?/([2348])\b", r"1/\1"),
        (
            rf"^[il|/(\[!](?= ?{UNIT}\b| [a-z]{{3}})(?! (?:like|love|use|have|always|think|made|make|got)\b)",
            "1",
        ),
        (r"(?<=\d) ?0z\b", " oz"),
        (r"(?<=\d) ?[i1]bs?\b", " lb"),
        # The space of a mixed number is lost.
        (r"(?<![\d/])([1-9])(1/[2348]|2/3|3/4)(?!\d)", r"\1 \2"),
        # The stroke of a fraction is lost, or is read as a 1.
        (
            rf"^(?:(1)1?([2348])|(2)1?(3)|(3)1?(4))(?:{SMALL_UNIT}|{SINGULAR_UNIT})(?! ?cups)",
            r"\1\3\5/\2\4\6",
        ),
        (rf"^([1-4]) ?1?1([24]){SMALL_UNIT}", r"\1 1/\2"),
        (rf"^([1-4]) ?['’]/?([24]){SMALL_UNIT}", r"\1 1/\2"),
        (rf"^['’]([2348]){SMALL_UNIT}", r"1/\1"),
    ]
]
# A unit that starts a line has lost its number.
MISSING_NUMBER = re.compile(
    r"\W*(?:cups?|tsp|tbsp|teaspoons?|tablespoons?|oz|lbs?)\b|%", re.IGNORECASE
)


def repair_amounts(text: str) -> str:
    for pattern, replacement in REPAIRS:
        text = pattern.sub(replacement, text)
    return text


def lacks_number(text: str) -> bool:
    return MISSING_NUMBER.match(text) is not None
