"""Reads the text of each detected line."""

from dataclasses import replace

import numpy as np

from okawari.imports.recognition.amounts import (
    apply_voted_fraction,
    has_suspect_amount,
    read_fraction,
    split_amount,
)
from okawari.imports.recognition.decoding import BeamDecoder, Reading, decode_greedily
from okawari.imports.recognition.engine import (
    LINE_HEIGHT,
    MIN_LINE_WIDTH,
    Engine,
    Pixels,
    Probabilities,
    Quad,
)
from okawari.imports.recognition.geometry import crop_quad, measure_quad
from okawari.imports.recognition.japanese_spelling import repair_japanese_spelling
from okawari.imports.recognition.layout import is_amount_only
from okawari.imports.structuring.line_kinds import Kind, classify_line
from okawari.imports.structuring.words import JAPANESE_CHARACTER

MIN_JAPANESE_CHARACTER_SHARE = 0.15
CERTAIN_CONFIDENCE = 0.985
# The left margin, vertical margin and width scale of each further reading of a line.
EXTRA_VIEWS = [(0.3, 0.0, 1.0), (0.2, -0.1, 1.0), (0.2, 0.0, 1.4)]
# Reading time follows a line's length: its width divided by its height. Extra views fill a page's
# total up to the target, and even a dense page gets the minimum, for its fractions.
TARGET_TOTAL_LENGTH = 520
MIN_EXTRA_LENGTH = 130
AMOUNT_COLUMN_WIDTH_IN_HEIGHTS = 2.5


class LineReader:
    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        self._decoder = BeamDecoder(engine.characters)
        # Shift JIS lacks the simplified Chinese forms that the reader sometimes prefers.
        self._japanese_mask = np.array(
            [
                bool(character.encode("cp932", "ignore")) or character in "½¼¾"
                for character in engine.characters
            ]
        )

    def read_lines(self, page: Pixels, quads: list[Quad]) -> list[Reading]:
        japanese_readings: list[Reading] = []
        latin_probabilities: list[Probabilities] = []
        for quad in quads:
            probabilities = self._engine.read_line(crop_quad(page, quad))
            japanese_readings.append(
                decode_greedily(probabilities * self._japanese_mask, self._engine.characters)
            )
            latin_probabilities.append(self._decoder.select_columns(probabilities))
        page_text = "".join(reading.text for reading in japanese_readings)
        if len(JAPANESE_CHARACTER.findall(page_text)) > MIN_JAPANESE_CHARACTER_SHARE * len(
            page_text
        ):
            return [
                replace(reading, text=repair_japanese_spelling(reading.text))
                for reading in japanese_readings
            ]
        return self._read_latin_lines(page, quads, latin_probabilities)

    def _read_latin_lines(
        self, page: Pixels, quads: list[Quad], first_views: list[Probabilities]
    ) -> list[Reading]:
        """Spend the extra views on fractions, then on short lines: those are the ingredients."""
        readings = [decode_greedily(view, self._decoder.characters) for view in first_views]
        lengths = [
            max(width / max(height, 1), MIN_LINE_WIDTH / LINE_HEIGHT)
            for width, height in map(measure_quad, quads)
        ]
        has_amount_column = sum(is_amount_only(reading.text) for reading in readings) >= 2
        remaining_budget = max(TARGET_TOTAL_LENGTH - sum(lengths), MIN_EXTRA_LENGTH) / len(
            EXTRA_VIEWS
        )
        priorities = [
            (not may_have_fraction(reading), length)
            for reading, length in zip(readings, lengths, strict=True)
        ]
        for index in sorted(range(len(quads)), key=priorities.__getitem__):
            quad, views = quads[index], [first_views[index]]
            if needs_extra_views(readings[index]) and lengths[index] < remaining_budget:
                remaining_budget -= lengths[index]
                views += [self._read_view(page, quad, *view) for view in EXTRA_VIEWS]
            readings[index] = self._combine_views(views)
            may_lack_amount = has_amount_column or has_suspect_amount(readings[index].text)
            if len(views) > 1 and may_lack_amount and has_free_left_margin(quad, quads):
                readings[index] = self._add_undetected_amount(page, quad, readings[index])
        return readings

    def _read_view(
        self,
        page: Pixels,
        quad: Quad,
        left_margin: float,
        vertical_margin: float,
        width_scale: float,
    ) -> Probabilities:
        line_image = crop_quad(page, quad, left_margin=left_margin, vertical_margin=vertical_margin)
        return self._decoder.select_columns(self._engine.read_line(line_image, width_scale))

    def _combine_views(self, views: list[Probabilities]) -> Reading:
        readings = [decode_greedily(view, self._decoder.characters) for view in views]
        text = readings[0].text
        if readings[0].confidence < CERTAIN_CONFIDENCE:
            text = self._decoder.decode(views)
        text = apply_voted_fraction(text, [reading.text for reading in readings])
        amounts = {split_amount(reading.text)[0] for reading in readings}
        # The reader also gives ½ for ⅓, ¼ and ⅛, so that glyph is never certain.
        is_certain = len(amounts) == 1 and "½" not in readings[0].text
        return Reading(
            text, readings[0].confidence, readings[0].digit_confidence if is_certain else 0
        )

    def _add_undetected_amount(self, page: Pixels, quad: Quad, reading: Reading) -> Reading:
        """The detector can miss a lone digit in a column of amounts."""
        if split_amount(reading.text)[0]:
            return reading
        view = self._read_view(page, quad, AMOUNT_COLUMN_WIDTH_IN_HEIGHTS, 0, 1)
        amount, rest = split_amount(decode_greedily(view, self._decoder.characters).text)
        if rest == reading.text and any(map(str.isnumeric, amount)):
            return Reading(f"{amount} {rest}", reading.confidence, digit_confidence=0)
        return reading


def may_have_fraction(reading: Reading) -> bool:
    return read_fraction(reading.text) is not None or has_suspect_amount(reading.text)


def needs_extra_views(reading: Reading) -> bool:
    """A confident reading can still have dropped or garbled the fraction that starts its line."""
    if min(reading.confidence, reading.digit_confidence) < CERTAIN_CONFIDENCE:
        return True
    has_whole_amount = split_amount(reading.text)[0].isdecimal()
    is_ingredient = classify_line(reading.text) in (Kind.MEASURED, Kind.FRAGMENT)
    return is_ingredient and (not has_whole_amount or may_have_fraction(reading))


def has_free_left_margin(quad: Quad, quads: list[Quad]) -> bool:
    height = measure_quad(quad)[1]
    left, middle = (quad[0] + quad[3]) / 2
    margin_left = left - AMOUNT_COLUMN_WIDTH_IN_HEIGHTS * height
    return not any(
        other[0, 0] < left - height / 2
        and other[1, 0] > margin_left
        and abs((other[1, 1] + other[2, 1]) / 2 - middle) < height / 2
        for other in quads
    )
