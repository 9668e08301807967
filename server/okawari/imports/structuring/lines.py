"""Splits pasted text into lines without markup, list markers or hard wrapping."""

import re
from dataclasses import dataclass, replace
from enum import Enum, auto
from functools import cached_property

from okawari.imports.structuring.line_kinds import (
    INGREDIENT_LABELS,
    STEP_LABELS,
    Kind,
    classify_line,
)
from okawari.imports.structuring.words import (
    FOODS,
    UNITS,
    VAGUE_AMOUNTS,
    VERBS,
    contains_food,
    is_japanese,
    join_text,
)
from okawari.imports.vocabulary import ENGLISH, JAPANESE, create_alternation


class Marker(Enum):
    NONE = auto()
    BULLET = auto()
    NUMBER = auto()
    HEADING = auto()


@dataclass(frozen=True)
class Line:
    text: str
    marker: Marker = Marker.NONE
    starts_block: bool = False
    is_doubtful: bool = False
    # The height of a recognized line relative to the page's median. Typed lines have none.
    relative_height: float | None = None

    @cached_property
    def kind(self) -> Kind:
        kind = classify_line(self.text)
        is_plain = kind in (Kind.FRAGMENT, Kind.INSTRUCTION, Kind.PROSE)
        return Kind.SUBHEADING if self.marker is Marker.HEADING and is_plain else kind


NON_VERBS = FOODS | UNITS | VAGUE_AMOUNTS | ENGLISH["varieties"] | ENGLISH["descriptors"]
STEP_OPENER = create_alternation((VERBS | ENGLISH["sentence_openers"]) - NON_VERBS - {"to"})
# A number without punctuation is a step's in "2 Heat the oil", but not in "1 roast chicken".
SENTENCE_START = (
    rf"(?!of)[a-z]+ the |{STEP_OPENER}(?: [a-z]+){{0,3}}"
    r" (?:the|a|in|into|to|with|and|until|on|at|for \d+)\b"
    rf"|(?!{create_alternation(JAPANESE['units'])})[ァ-ヶ一-龠].{{0,30}}[をにで]"
)
MARKERS = {
    Marker.HEADING: re.compile(r"#{1,6}\s+"),
    Marker.NUMBER: re.compile(
        r"(?:step\s*\d{1,2}\s*[:.)-]?|\d{1,2}(?:[.．](?!\d)|\.(?=\d{2,}[度℃分])|[)）、])"
        rf"|\d{{1,2}} (?={SENTENCE_START})"
        r"|[(（]\d{1,2}[)）](?!\s*[a-z]*\d)|[①-⑳❶-❿]|\d\ufe0f?\u20e3)\s*",
        re.IGNORECASE,
    ),
    Marker.BULLET: re.compile(
        r"(?:[-*+]\s*)?\[[ xX]?\]\s*|(?:[-*+–—•‣◦▪▫·・･●○◯■□◆◇▢☐☑✓✔✅►▶→]\ufe0f?\s*)+"
    ),
}
INVISIBLE_CHARACTERS = re.compile(
    r"\x1b\[[\d;]{0,20}m|[\x00-\x08\x0e-\x1f\x7f\u200b\u2060\ufeff\ud800-\udfff]"
)
# The "[10/01, 18:02] Name:" that a chat app puts before each copied message.
CHAT_PREFIX = re.compile(r"\[[\d/.,: APMapm\u202f-]{4,30}\] ?[^:]{1,30}: ")
LONE_STEP_NUMBER = re.compile(
    r"^(?:step ?|(?=\d{1,2}\.))(\d{1,2})[.:]? ?\n+", re.IGNORECASE | re.MULTILINE
)
EMPHASIS = re.compile(r"(\*\*|__)(.{1,200}?)\1")
INLINE_HEADING = re.compile(
    rf"(?:^\W{{0,3}}|(?<=[.!。] )|(?<=。))((?:{INGREDIENT_LABELS}|{STEP_LABELS})"
    r"(?: ?[(（][^()（）]{1,20}[)）])?) ?[:：】]\s*(?=\S)",
    re.IGNORECASE,
)
INLINE_SECTION = re.compile(r"([^:：\d,、]{1,30})[:：] ?")
# A comma inside parentheses or inside a number does not separate items.
LIST_SEPARATOR = re.compile(r"(?:[;、，]|,(?!\d{3}|\d\D))(?![^()（）]{0,60}[)）])\s*(?:and )?")
UNFINISHED_END = re.compile(r"(?:[,、&]|\b(?:a|and|for|in|into|of|or|the|to|until|with))$")
SENTENCE_END = re.compile(r"[.!?:。！？][\"')）]?$")
SEPARATOR_CHARACTERS = "-=_*~—─|:↓ "
MIN_WRAPPED_LENGTH = 60
MIN_DOUBLE_SPACED_LINE_COUNT = 6


def normalize_line_breaks(text: str) -> str:
    return INVISIBLE_CHARACTERS.sub("", "\n".join(text.splitlines()))


def create_line(text: str, *, starts_block: bool = False) -> Line:
    for marker, pattern in MARKERS.items():
        match = pattern.match(text)
        if match and match.end() < len(text):
            return Line(text[match.end() :], marker, starts_block)
    return Line(text, Marker.NONE, starts_block)


def remove_markup(raw_line: str) -> str:
    text = " ".join(raw_line.split()).lstrip("> ")
    if prefix := CHAT_PREFIX.match(text):
        text = text[prefix.end() :]
    return EMPHASIS.sub(r"\2", text).strip("| ")


def split_lines(text: str) -> list[Line]:
    lines: list[Line] = []
    starts_block = True
    previous_text, previous_indent = "", 0
    for raw_line in LONE_STEP_NUMBER.sub(r"\1. ", normalize_line_breaks(text)).split("\n"):
        content = remove_markup(raw_line)
        if not content.strip(SEPARATOR_CHARACTERS):
            starts_block = True
            continue
        line = create_line(content, starts_block=starts_block)
        indent = len(raw_line) - len(raw_line.lstrip())
        if lines and is_continuation(previous_text, line, is_indented=indent > previous_indent):
            lines[-1] = replace(lines[-1], text=join_text(lines[-1].text, line.text))
        else:
            lines.append(line)
            previous_indent = indent
        previous_text, starts_block = line.text, False
    if len(lines) >= MIN_DOUBLE_SPACED_LINE_COUNT and all(line.starts_block for line in lines):
        # Some apps copy a blank line after every line, which then separates nothing.
        lines = [replace(line, starts_block=False) for line in lines]
    return [part for line in lines for part in split_inline_lists(line)]


def continues_parenthesis(previous_text: str, text: str) -> bool:
    is_open = len(re.findall("[(（]", previous_text)) > len(re.findall("[)）]", previous_text))
    return is_open and re.match(r"[^(（]*[)）]|[a-z]+ [^\d(]*$", text) is not None


def is_continuation(previous_text: str, line: Line, *, is_indented: bool) -> bool:
    if line.starts_block or line.marker is not Marker.NONE:
        return False
    previous_kind = classify_line(previous_text)
    is_unfinished = UNFINISHED_END.search(previous_text[-10:]) is not None
    if line.kind is Kind.MEASURED and previous_kind in (Kind.MEASURED, Kind.FRAGMENT):
        return False
    if is_unfinished or continues_parenthesis(previous_text, line.text):
        return True
    if len(previous_text) < MIN_WRAPPED_LENGTH or previous_kind is Kind.METADATA:
        return False
    starts_mid_sentence = line.text[0].islower() and line.kind in (Kind.FRAGMENT, Kind.PROSE)
    return is_indented or (starts_mid_sentence and not SENTENCE_END.search(previous_text[-2:]))


def split_inline_lists(line: Line) -> list[Line]:
    """Split "Ingredients: a, b. Method: c" and "2 eggs, 1 cup milk, salt" into a line each."""
    first_text, *labelled_parts = INLINE_HEADING.split(line.text)
    if not labelled_parts:
        if section := split_inline_section(line):
            return section
        items = split_items(line.text)
        if not is_ingredient_list(items):
            return [line]
        return [
            replace(line, text=items[0]),
            *(replace(line, text=item, starts_block=False) for item in items[1:]),
        ]
    lines = [replace(line, text=first_text.strip())] if first_text.strip() else []
    for label, content in zip(labelled_parts[::2], labelled_parts[1::2], strict=True):
        heading = Line(label, starts_block=True)
        items = split_items(content) if heading.kind is Kind.INGREDIENTS_HEADING else [content]
        lines += [
            heading,
            *(create_line(item.strip()) for item in items),
        ]
    return lines


def split_inline_section(line: Line) -> list[Line]:
    """Split "Filling: 250 g pork, 1 leek" into a heading and its items, or return no lines."""
    match = INLINE_SECTION.match(line.text)
    if match is None or line.kind is Kind.METADATA or line.marker is Marker.NUMBER:
        return []
    items = split_items(line.text[match.end() :])
    is_named_section = classify_line(match[1]) is Kind.SUBHEADING and not contains_food(match[1])
    is_single_item = (
        bool(items) and classify_line(items[0]) is Kind.MEASURED and contains_food(items[0])
    )
    if not is_ingredient_list(items) and not (is_named_section and is_single_item):
        return []
    return [replace(line, text=f"{match[1]}:"), *map(Line, items)]


def split_items(text: str) -> list[str]:
    """Split at commas, keeping a preparation such as "chopped" with the item before it."""
    items: list[str] = []
    for part in filter(None, map(str.strip, LIST_SEPARATOR.split(text.strip().rstrip(".。")))):
        is_item = is_japanese(part) or contains_food(part) or classify_line(part) is Kind.MEASURED
        if is_item or not items:
            items.append(part)
        else:
            items[-1] += f", {part}"
    return items


def is_ingredient_list(items: list[str]) -> bool:
    if len(items) < 2:
        return False
    kinds = [classify_line(item) for item in items]
    measured_food_count = sum(
        kind is Kind.MEASURED and contains_food(item)
        for item, kind in zip(items, kinds, strict=True)
    )
    return measured_food_count >= 2 and set(kinds) <= {Kind.MEASURED, Kind.FRAGMENT}
