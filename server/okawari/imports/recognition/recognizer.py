"""Reads photos of a recipe into a draft."""

import re
from dataclasses import replace

import cv2
import numpy as np

from okawari.imports.recognition.amounts import has_suspect_amount, repair_amounts
from okawari.imports.recognition.decoding import Reading
from okawari.imports.recognition.engine import Engine, Pixels, Quad
from okawari.imports.recognition.geometry import locate_text, measure_quad
from okawari.imports.recognition.layout import Box, measure_boxes, merge_line_parts, split_columns
from okawari.imports.recognition.paragraphs import join_wrapped_lines
from okawari.imports.recognition.reader import LineReader
from okawari.imports.structuring.draft import Draft
from okawari.imports.structuring.line_kinds import Kind, classify_line
from okawari.imports.structuring.lines import Line
from okawari.imports.structuring.words import contains_food, is_japanese
from okawari.imports.structuring.written import structure_lines

MAX_LINE_COUNT = 250
NOISE_CONFIDENCE = 0.4
DOUBTFUL_CONFIDENCE = 0.95
DOUBTFUL_DIGIT_CONFIDENCE = 0.8
LEADER_DOTS = re.compile(r"[.…‥・·]{3,}|[…‥]+")


class Recognizer:
    def __init__(self) -> None:
        self._engine = Engine()
        self._reader = LineReader(self._engine)

    def extract_recipe(self, images: list[bytes]) -> Draft | None:
        """Read upright JPEG `images` as the pages of one recipe. Return None if there is none."""
        lines: list[Line] = []
        for image in images:
            page, quads = locate_text(self._engine, decode_image(image))
            lines += assemble_lines(self.read_boxes(page, quads))
        draft = structure_lines(lines)
        return draft if is_recipe(draft) else None

    def read_boxes(self, page: Pixels, quads: list[Quad]) -> list[Box]:
        quads = [quad for quad in quads if not is_vertical(quad)][:MAX_LINE_COUNT]
        if not quads:
            return []
        readings = self._reader.read_lines(page, quads)
        return [
            replace(box, text=text, is_doubtful=is_doubtful(reading))
            for box, reading in zip(measure_boxes(quads), readings, strict=True)
            if (text := " ".join(LEADER_DOTS.sub(" ", reading.text).split()))
            and reading.confidence > NOISE_CONFIDENCE
        ]


def decode_image(image: bytes) -> Pixels:
    pixels = cv2.imdecode(np.frombuffer(image, np.uint8), cv2.IMREAD_COLOR)
    return np.asarray(pixels, dtype=np.uint8)


def is_vertical(quad: Quad) -> bool:
    width, height = measure_quad(quad)
    return height > 3 * width


def is_doubtful(reading: Reading) -> bool:
    return (
        reading.confidence < DOUBTFUL_CONFIDENCE
        or reading.digit_confidence < DOUBTFUL_DIGIT_CONFIDENCE
    )


def is_stray_mark(box: Box) -> bool:
    """Recognize a smudge, a page number, or the cut-off edge of a neighbouring column."""
    is_word = is_japanese(box.text) or contains_food(box.text) or box.text.endswith((".", ":"))
    return sum(map(str.isalnum, box.text)) <= 3 and not is_word


def repair_box(box: Box) -> Box:
    text = repair_amounts(box.text)
    return replace(box, text=text, is_doubtful=box.is_doubtful or text != box.text)


def assemble_lines(boxes: list[Box]) -> list[Line]:
    line_boxes = [repair_box(box) for box in merge_line_parts(boxes) if not is_stray_mark(box)]
    if not line_boxes:
        return []
    return [
        replace(line, is_doubtful=line.is_doubtful or has_suspect_amount(line.text))
        for line in join_wrapped_lines(split_columns(line_boxes))
    ]


def is_recipe(draft: Draft) -> bool:
    """A sign or a letter has text, but neither measured food nor instructions about food."""
    evidence_count = sum(
        classify_line(line) in (Kind.MEASURED, Kind.INSTRUCTION) and contains_food(line)
        for line in [*draft.ingredients, *draft.steps]
    )
    return evidence_count >= 2 or (evidence_count == 1 and len(draft.ingredients) >= 3)
