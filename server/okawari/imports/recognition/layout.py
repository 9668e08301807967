"""Puts a page's text boxes into reading order: rows first, then columns."""

import re
from dataclasses import dataclass, replace
from itertools import pairwise
from statistics import median

import numpy as np

from okawari.imports.recognition.engine import Quad
from okawari.imports.structuring.line_kinds import JAPANESE_AMOUNT, UNIT, Kind, classify_line
from okawari.imports.structuring.lines import Marker, create_line
from okawari.imports.structuring.words import contains_food, is_japanese, normalize_text
from okawari.imports.vocabulary import JAPANESE, create_alternation


@dataclass(frozen=True)
class Box:
    text: str
    is_doubtful: bool
    left: float
    right: float
    middle: float
    height: float


AMOUNT_ONLY = re.compile(
    rf"[\W]*(?:[大小]さじ|カップ|各|約){{0,2}}[\d/⁄.,と~〜 -]{{1,10}}"
    rf"(?:{UNIT}|{create_alternation(JAPANESE['units'])})?分?[.)]?(?: ?\(.*\))?"
    rf"|\W*{create_alternation(JAPANESE['vague_amounts'])}|[•·*il|-]"
)
MIN_SLOPE_SAMPLE_COUNT = 4
# Distances are in line heights.
MAX_ROW_OFFSET = 0.45
MAX_WORD_GAP = 0.8
MAX_COLUMN_OVERLAP = 0.3
MAX_LINE_PITCH = 1.6
MIN_BLOCK_PITCH = 1.9


def measure_boxes(quads: list[Quad]) -> list[Box]:
    """Return an empty box per quad, levelled for the slope that perspective gives each row."""
    centres = np.array([quad.mean(axis=0) for quad in quads])
    sides = np.array([quad[1] - quad[0] + quad[2] - quad[3] for quad in quads]) / 2
    heights = np.array([np.linalg.norm(quad[3] - quad[0]) for quad in quads])
    is_long = sides[:, 0] > 3 * heights
    slopes = np.zeros(len(quads))
    if len(np.unique(centres[is_long, 1])) >= MIN_SLOPE_SAMPLE_COUNT:
        long_sides = sides[is_long]
        trend = np.polyfit(
            centres[is_long, 1], long_sides[:, 1] / long_sides[:, 0], 1, w=long_sides[:, 0]
        )
        slopes = np.polyval(trend, centres[:, 1])
    middles = centres[:, 1] - slopes * (centres[:, 0] - centres[:, 0].mean())
    return [
        Box("", False, float(x - width / 2), float(x + width / 2), float(middle), float(height))
        for x, width, middle, height in zip(
            centres[:, 0], sides[:, 0], middles, heights, strict=True
        )
    ]


def is_amount_only(text: str) -> bool:
    return AMOUNT_ONLY.fullmatch(normalize_text(text)) is not None


def is_same_row(first: Box, second: Box) -> bool:
    return abs(first.middle - second.middle) < MAX_ROW_OFFSET * (first.height + second.height) / 2


def belong_together(left: Box, right: Box, column_starts: list[float]) -> bool:
    """Return whether two neighbours are parts of one line, and not lines of two columns."""
    gap = (right.left - left.right) / max(left.height, right.height)
    if gap < -1 and not is_amount_only(left.text):
        return False
    left_kind, right_kind = classify_line(left.text), classify_line(right.text)
    if is_amount_only(left.text):
        return (gap < 8 and not is_amount_only(right.text)) or gap < MAX_WORD_GAP
    if is_amount_only(right.text) and left_kind is Kind.FRAGMENT:
        return (
            is_japanese(left.text)
            or not re.fullmatch(r"\W*\d\W*", right.text)
            or contains_food(left.text)
        )
    if is_japanese(left.text) and left_kind is Kind.FRAGMENT and JAPANESE_AMOUNT.match(right.text):
        return True
    starts_column = (
        sum(abs(start - right.left) < 0.5 * right.height for start in column_starts) >= 3
    )
    return gap < MAX_WORD_GAP and not starts_column and right_kind is not Kind.MEASURED


def merge_line_parts(boxes: list[Box]) -> list[Box]:
    """Join each box to the nearest one on its left, such as an amount to its ingredient."""
    column_starts = [box.left for box in boxes]
    merged: list[Box] = []
    for box in sorted(boxes, key=lambda box: box.left):
        neighbours = [other for other in merged if is_same_row(other, box)]
        left = max(
            neighbours, key=lambda other: other.right - abs(other.middle - box.middle), default=None
        )
        if left is None or not belong_together(left, box, column_starts):
            merged.append(box)
            continue
        wider = max(left, box, key=lambda part: part.right - part.left)
        merged[merged.index(left)] = replace(
            wider,
            text=f"{left.text} {box.text}",
            is_doubtful=left.is_doubtful or box.is_doubtful,
            left=left.left,
            right=max(left.right, box.right),
        )
    return merged


def find_gutter(boxes: list[Box]) -> float | None:
    """Return the leftmost x that has boxes on both sides and crosses none."""
    ordered = sorted(boxes, key=lambda box: box.left)
    right_edge = ordered[0].right
    for box in ordered[1:]:
        if box.left > right_edge - MAX_COLUMN_OVERLAP * box.height:
            return box.left
        right_edge = max(right_edge, box.right)
    return None


def group_bands(boxes: list[Box]) -> list[list[Box]]:
    """Group boxes that overlap vertically, as the rows of columns with different spacing do."""
    bands: list[list[Box]] = []
    for box in sorted(boxes, key=lambda box: box.middle):
        previous = bands[-1][-1] if bands else None
        is_beside = previous is not None and find_gutter([previous, box]) is not None
        if (
            previous
            and is_beside
            and box.middle - previous.middle < 0.8 * max(box.height, previous.height)
        ):
            bands[-1].append(box)
        else:
            bands.append([box])
    return bands


def find_section_end(bands: list[list[Box]], start: int) -> int:
    """Return the index after the bands from `start` that one gutter runs through."""
    section, end = list(bands[start]), start + 1
    while end < len(bands) and find_gutter(section + bands[end]) is not None:
        section += bands[end]
        end += 1
    # A heading or step under both columns can be narrow enough to fit under the left one.
    last_shared = max(index for index in range(start, end) if len(bands[index]) > 1)
    right_kinds = [classify_line(band[-1].text) for band in bands[start:end] if len(band) > 1]
    is_right_a_list = 2 * right_kinds.count(Kind.MEASURED) > len(right_kinds)
    for index in range(last_shared + 1, end):
        box, previous = bands[index][0], bands[index - 1][-1]
        is_set_apart = box.middle - previous.middle > MIN_BLOCK_PITCH * box.height
        line = create_line(box.text)
        is_step = line.marker is Marker.NUMBER or line.kind is Kind.INSTRUCTION
        if is_set_apart or line.kind is Kind.STEPS_HEADING or (is_step and is_right_a_list):
            return index
    return end


def split_columns(boxes: list[Box]) -> list[list[Box]]:
    """Return runs of single-column lines, in reading order."""
    bands = group_bands(boxes)
    columns: list[list[Box]] = [[]]
    index = 0
    while index < len(bands):
        if find_gutter(bands[index]) is None:
            columns[-1] += bands[index]
            index += 1
            continue
        end = find_section_end(bands, index)
        section = [box for band in bands[index:end] for box in band]
        gutter = find_gutter(section) or 0
        first_column, *other_columns = split_columns([box for box in section if box.left < gutter])
        columns[-1] += first_column
        columns += [
            *other_columns,
            *split_columns([box for box in section if box.left >= gutter]),
            [],
        ]
        index = end
    return [column for column in columns if column]


def measure_line_pitch(columns: list[list[Box]]) -> float:
    pitches = [
        below.middle - above.middle for column in columns for above, below in pairwise(column)
    ]
    height = median(box.height for column in columns for box in column)
    # On a page of few lines, the median can be the distance between blocks.
    return min(median(pitches or [height]), MAX_LINE_PITCH * height)
