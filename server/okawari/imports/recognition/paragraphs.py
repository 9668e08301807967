"""Joins the wrapped lines of a recognized page into ingredients and paragraphs."""

from dataclasses import replace
from statistics import median

from okawari.imports.recognition.layout import Box, measure_line_pitch
from okawari.imports.structuring.line_kinds import Kind
from okawari.imports.structuring.lines import (
    SENTENCE_END,
    UNFINISHED_END,
    Line,
    Marker,
    continues_parenthesis,
    create_line,
)
from okawari.imports.structuring.words import (
    COMPOUND_HEADS,
    contains_food,
    is_japanese,
    join_text,
    split_words,
)
from okawari.imports.vocabulary import ENGLISH

MIN_BLOCK_GAP_IN_PITCHES = 1.45
MIN_HANGING_INDENT_IN_HEIGHTS = 0.35
HEADING_KINDS = (Kind.INGREDIENTS_HEADING, Kind.STEPS_HEADING, Kind.NOTES_HEADING)


def join_wrapped_lines(columns: list[list[Box]]) -> list[Line]:
    pitch = measure_line_pitch(columns)
    median_height = median(box.height for column in columns for box in column)
    lines: list[Line] = []
    for column in columns:
        first_box = column[0]
        for index, box in enumerate(column):
            starts_block = (
                index == 0
                or box.middle - column[index - 1].middle > MIN_BLOCK_GAP_IN_PITCHES * pitch
            )
            line = replace(
                create_line(box.text, starts_block=starts_block),
                is_doubtful=box.is_doubtful,
                relative_height=box.height / median_height,
            )
            if not starts_block and is_wrapped(lines[-1], line, first_box, column, index):
                lines[-1] = replace(
                    lines[-1],
                    text=join_text(lines[-1].text, box.text),
                    is_doubtful=lines[-1].is_doubtful or box.is_doubtful,
                )
            else:
                lines.append(line)
                first_box = box
    return lines


def is_wrapped(current: Line, line: Line, first_box: Box, column: list[Box], index: int) -> bool:
    """Return whether `line`, at `index` of `column`, continues `current` from `first_box`."""
    if line.marker is Marker.NONE and continues_parenthesis(current.text, line.text):
        return True
    if (
        line.marker is not Marker.NONE
        or line.kind in HEADING_KINDS
        or current.kind in HEADING_KINDS
    ):
        return False
    is_full = is_full_width(column, index - 1)
    if current.kind in (Kind.INSTRUCTION, Kind.PROSE) or current.marker is Marker.NUMBER:
        return continues_paragraph(current, line, is_full=is_full)
    if current.kind in (Kind.MEASURED, Kind.FRAGMENT):
        box = column[index]
        indent = (box.left - first_box.left) / box.height
        return continues_ingredient(
            current, line, is_full=is_full, is_indented=indent > MIN_HANGING_INDENT_IN_HEIGHTS
        )
    return False


def is_full_width(column: list[Box], index: int) -> bool:
    """Return whether the next line's first word would not have fitted on the line at `index`."""
    box, next_box = column[index], column[index + 1]
    nearby = column[max(index - 3, 0) : index + 4]
    column_width = max(other.right - other.left for other in nearby)
    first_word_length = 1 if is_japanese(next_box.text) else len(next_box.text.split()[0])
    word_width = (next_box.right - next_box.left) * (first_word_length + 2) / len(next_box.text)
    return box.right - box.left + word_width > 0.95 * column_width


def continues_paragraph(current: Line, line: Line, *, is_full: bool) -> bool:
    if SENTENCE_END.search(current.text[-2:]):
        is_sentence = line.kind is not Kind.MEASURED and line.kind is not Kind.METADATA
        return current.marker is Marker.NUMBER and is_sentence
    if UNFINISHED_END.search(current.text[-10:].lower()):
        return True
    if line.kind is Kind.MEASURED:
        is_mid_sentence = (
            current.marker is Marker.NUMBER
            or len(split_words(line.text)) > 5
            or line.text.endswith((".", "。"))
        )
        return is_full and current.kind is Kind.INSTRUCTION and is_mid_sentence
    return is_full or line.text[0].islower()


def continues_ingredient(current: Line, line: Line, *, is_full: bool, is_indented: bool) -> bool:
    if is_japanese(line.text):
        return is_full and is_indented and line.kind is not Kind.MEASURED
    words = split_words(line.text)
    is_unfinished = UNFINISHED_END.search(current.text[-10:].lower()) is not None
    if line.text.startswith("(") and current.kind is Kind.MEASURED:
        return True
    if line.kind is Kind.MEASURED:
        return is_unfinished and not contains_food(line.text) and not line.is_doubtful
    if line.kind in (Kind.METADATA, Kind.SUBHEADING) or not words:
        return False
    if is_unfinished:
        return line.kind is not Kind.INSTRUCTION or line.text[0].islower()
    if (
        is_full
        and line.text[0].islower()
        and not line.is_doubtful
        and splits_name(current.text, words[0])
    ):
        return True
    if current.kind is Kind.FRAGMENT:
        # A title can wrap, but a list of ingredients without amounts does not.
        is_title = current.starts_block and current.text.isupper() and line.text.isupper()
        return is_title and is_full and line.kind is Kind.FRAGMENT
    # In handwriting, a line without an amount is more often a misread ingredient than a wrap.
    if line.is_doubtful or (line.kind is not Kind.FRAGMENT and not line.text[0].islower()):
        return False
    if current.marker is Marker.BULLET or not contains_food(current.text):
        return True
    if not contains_food(line.text):
        return is_full or is_indented or words[0] in ENGLISH["descriptors"]
    return is_full and is_indented


def splits_name(text: str, next_word: str) -> bool:
    """Recognize a line break inside a name: "ground / pepper", "cider / vinegar"."""
    last_word = "".join(split_words(text)[-1:])
    if last_word in ENGLISH["varieties"] or last_word == "other":
        return True
    if last_word in ENGLISH["descriptors"]:
        return "," not in text
    return next_word in COMPOUND_HEADS and last_word not in ENGLISH["standalone_foods"]
