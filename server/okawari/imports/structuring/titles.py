"""Finds the title among the lines before a recipe's ingredients and steps."""

import re

from okawari.imports.structuring.line_kinds import Kind, classify_line
from okawari.imports.structuring.lines import Line, Marker
from okawari.imports.structuring.servings import find_servings
from okawari.imports.structuring.words import DISHES, contains_food, split_words

MAX_TITLE_LENGTH = 100
TITLE_LABEL = re.compile(
    r"(?:title|name|recipe(?: for| name)?|タイトル|料理名) ?[:：]\s*", re.IGNORECASE
)
TRAILING_PARENTHESES = re.compile(r"[(（][^()（）]*[)）]$")
GREETING = re.compile(r"(?:hi|hey|hello|ok|okay|fwd?|dear)\b|こんにちは|お疲れ", re.IGNORECASE)
CHAT_ENDING = re.compile(
    r"(?:[よねす]|[!！?？]|\bx+|\blol)\W{0,6}$|\b(?:here's|here is|recipe)\b", re.IGNORECASE
)
BODY_KINDS = (Kind.INGREDIENTS_HEADING, Kind.STEPS_HEADING, Kind.MEASURED)


def find_title_index(lines: list[Line]) -> int | None:
    candidates: list[int] = []
    for index, line in enumerate(lines):
        if can_be_title(line, is_first=index == 0):
            candidates.append(index)
        elif line.kind in BODY_KINDS:
            break
    if not candidates:
        return None
    if lines[0].relative_height is None:
        return min(
            candidates, key=lambda index: is_chat(lines[index].text) and index + 1 in candidates
        )
    return max(candidates, key=lambda index: score_recognized_title(lines[index]))


def is_chat(text: str) -> bool:
    """Recognize the message that comes before a forwarded recipe."""
    return CHAT_ENDING.search(text) is not None and not TITLE_LABEL.match(text)


def can_be_title(line: Line, *, is_first: bool) -> bool:
    if len(line.text) > MAX_TITLE_LENGTH or GREETING.match(line.text):
        return False
    if line.marker is Marker.NUMBER or not any(map(str.isalpha, line.text)):
        return False
    if TITLE_LABEL.match(line.text):
        return True
    if line.kind is Kind.MEASURED:
        # "Three bean chilli" and "5 Minute Fudge" start with a number but name a dish.
        return is_first and (names_dish(line.text) or line.marker is Marker.HEADING)
    if line.kind in (Kind.INSTRUCTION, Kind.PROSE):
        is_sentence = line.text.endswith((".", "。", ":")) or len(split_words(line.text)) > 12
        return not is_sentence and (is_first or line.relative_height is not None)
    if line.text.endswith(":") and classify_line(line.text[:-1]) is Kind.SUBHEADING:
        return False
    is_list_item = line.marker is Marker.BULLET and not is_first
    return line.kind in (Kind.FRAGMENT, Kind.SUBHEADING) and not is_list_item


def names_dish(text: str) -> bool:
    words = split_words(text)
    return (
        bool(words)
        and words[-1] in DISHES
        and not re.search(r"\d ?(?:c|t|g|oz|cups?|tb?sp)\b", text)
    )


def score_recognized_title(line: Line) -> float:
    """Prefer large text that names food, because advertising is often larger than the title."""
    names_food = contains_food(line.text) + (not DISHES.isdisjoint(split_words(line.text)))
    return min(line.relative_height or 1.0, 1.5) + names_food - 0.3 * line.is_doubtful


def clean_title(text: str) -> str:
    title = TITLE_LABEL.sub("", text, count=1) if TITLE_LABEL.match(text) else text
    suffix = TRAILING_PARENTHESES.search(title)
    if suffix and find_servings(suffix[0]):
        title = title[: suffix.start()]
    is_bracketed = title[:1] + title[-1:] in ("【】", "「」", "『』", "[]", '""')
    return (title[1:-1] if is_bracketed else title).strip(" :：")
