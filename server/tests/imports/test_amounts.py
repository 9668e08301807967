import pytest

from okawari.imports.recognition.amounts import (
    apply_voted_fraction,
    has_suspect_amount,
    repair_amounts,
)
from okawari.imports.recognition.japanese_spelling import repair_japanese_spelling


@pytest.mark.parametrize(
    ("reading", "expected"),
    [
        ("34 cup sugar", "3/4 cup sugar"),
        ("23 cup cocoa", "2/3 cup cocoa"),
        ("½2 tsp salt", "1/2 tsp salt"),
        ("½/4 tsp salt", "1/4 tsp salt"),
        ("1½2 cup milk", "1/2 cup milk"),
        ("1½4 cups milk", "1 1/4 cups milk"),
        ("11/2 cups stock", "1 1/2 cups stock"),
        ("112 cups stock", "1 1/2 cups stock"),
        ("'/3 cup oil", "1/3 cup oil"),
        ("l cup rice", "1 cup rice"),
        ("8 0z cream", "8 oz cream"),
        ("3 Ibs beef", "3 lbs beef"),
    ],
)
def test_a_misread_amount_is_repaired(reading, expected):
    assert repair_amounts(reading) == expected


@pytest.mark.parametrize(
    "line",
    [
        "12 oz pasta",
        "12 eggs",
        "12 cups water",
        "2% milk",
        "1 1/2 tsp salt",
        "2½ cups oats",
        "1/2-1 tsp salt",
    ],
)
def test_a_plausible_amount_is_kept(line):
    assert repair_amounts(line) == line


def test_a_fraction_in_any_view_beats_a_whole_number():
    assert apply_voted_fraction("3 cup oil", ["3 cup oil", "3/ cup oil"]) == "3/4 cup oil"


@pytest.mark.parametrize(
    ("line", "expected"), [("cup sugar", True), ("3 cup oil", True), ("3 cups oil", False)]
)
def test_a_unit_without_a_fitting_number_is_suspect(line, expected):
    assert has_suspect_amount(line) is expected


@pytest.mark.parametrize(
    ("reading", "expected"),
    [
        ("しようゆ少々", "しょうゆ少々"),
        ("バタ一10g", "バター10g"),
        ("2野菜を炒める。", "2. 野菜を炒める。"),
        ("5分ほど煮込む。", "5分ほど煮込む。"),
    ],
)
def test_japanese_lookalikes_and_step_numbers_are_repaired(reading, expected):
    assert repair_japanese_spelling(reading) == expected
