"""Reads photos of a recipe into a draft."""

from dataclasses import replace

import cv2
import numpy as np

from okawari.imports.recognition.amounts import lacks_number, repair_amounts
from okawari.imports.recognition.decoding import BeamDecoder, Reading, decode_greedily
from okawari.imports.recognition.engine import Engine, Pixels, Quad
from okawari.imports.recognition.geometry import crop_quad, locate_text, measure_quad
from okawari.imports.recognition.layout import Box, measure_boxes, merge_line_parts, split_columns
from okawari.imports.recognition.paragraphs import join_wrapped_lines
from okawari.imports.structuring.draft import Draft
from okawari.imports.structuring.line_kinds import Kind, classify_line
from okawari.imports.structuring.lines import Line
from okawari.imports.structuring.words import JAPANESE_CHARACTER, contains_food
from okawari.imports.structuring.written import structure_lines

MAX_LINE_COUNT = 150
CERTAIN_CONFIDENCE = 0.985
DOUBTFUL_CONFIDENCE = 0.93
DOUBTFUL_DIGIT_CONFIDENCE = 0.9
NOISE_CONFIDENCE = 0.5
# (left margin, vertical margin, width scale) of each further reading of an uncertain line.
VIEWS = [(0.3, 0.0, 1.0), (0.2, -0.1, 1.0), (0.2, 0.0, 1.4)]


class Recognizer:
    def __init__(self) -> None:
        self._engine = Engine()
        self._decoder = BeamDecoder(self._engine.characters)

    def extract_recipe(self, images: list[bytes]) -> Draft | None:
        """Read upright JPEG `images` as the pages of one recipe. Return None if there is none."""
        lines = [
            line
            for image in images
            for line in assemble_lines(
                self.read_boxes(*locate_text(self._engine, decode_image(image)))
            )
        ]
        draft = structure_lines(lines)
        return draft if is_recipe(draft) else None

    def read_boxes(self, page: Pixels, quads: list[Quad]) -> list[Box]:
        quads = [quad for quad in quads if measure_quad(quad)[1] < 3 * measure_quad(quad)[0]][
            :MAX_LINE_COUNT
        ]
        if not quads:
            return []
        readings = [
            decode_greedily(self._engine.read_line(crop_quad(page, quad)), self._engine.characters)
            for quad in quads
        ]
        page_text = "".join(reading.text for reading in readings)
        if len(JAPANESE_CHARACTER.findall(page_text)) < 0.15 * len(page_text):
            readings = [
                reading
                if reading.confidence > CERTAIN_CONFIDENCE
                else self._reread_line(page, quad, reading)
                for quad, reading in zip(quads, readings, strict=True)
            ]
        return [
            replace(box, text=" ".join(reading.text.split()), is_doubtful=is_doubtful(reading))
            for box, reading in zip(measure_boxes(quads), readings, strict=True)
            if reading.text and reading.confidence > NOISE_CONFIDENCE
        ]

    def _reread_line(self, page: Pixels, quad: Quad, reading: Reading) -> Reading:
        scores: dict[str, float] = {}
        for left_margin, vertical_margin, width_scale in VIEWS:
            line_image = crop_quad(
                page, quad, left_margin=left_margin, vertical_margin=vertical_margin
            )
            for text, score in self._decoder.decode(
                self._engine.read_line(line_image, width_scale)
            ).items():
                scores[text] = float(np.logaddexp(scores.get(text, -np.inf), score))
        return replace(reading, text=max(scores, key=scores.__getitem__))


def decode_image(image: bytes) -> Pixels:
    return np.asarray(
        cv2.imdecode(np.frombuffer(image, np.uint8), cv2.IMREAD_COLOR), dtype=np.uint8
    )


def is_doubtful(reading: Reading) -> bool:
    return (
        reading.confidence < DOUBTFUL_CONFIDENCE
        or reading.digit_confidence < DOUBTFUL_DIGIT_CONFIDENCE
    )


def repair_box(box: Box) -> Box:
    text = repair_amounts(box.text)
    return replace(box, text=text, is_doubtful=box.is_doubtful or text != box.text)


def assemble_lines(boxes: list[Box]) -> list[Line]:
    if not boxes:
        return []
    lines = join_wrapped_lines(split_columns([repair_box(box) for box in merge_line_parts(boxes)]))
    return [
        replace(line, is_doubtful=line.is_doubtful or lacks_number(line.text)) for line in lines
    ]


def is_recipe(draft: Draft) -> bool:
    """A sign, a receipt or a letter has text, but neither measured food nor cooking steps."""
    measured_count = sum(
        classify_line(line) is Kind.MEASURED and contains_food(line) for line in draft.ingredients
    )
    step_count = sum(
        classify_line(step) is Kind.INSTRUCTION and contains_food(step) for step in draft.steps
    )
    return measured_count + step_count >= 2 or (
        measured_count + step_count == 1 and len(draft.ingredients) >= 3
    )
