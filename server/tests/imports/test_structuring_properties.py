import cProfile
import pstats

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from okawari.imports.schemas import MAX_TEXT_LENGTH
from okawari.imports.structuring.spoken import structure_transcript
from okawari.imports.structuring.written import structure_text

# Each template holds a unique token, which must reach the draft whatever surrounds it.
LINE_TEMPLATES = [
    *("", "Ingredients", "Method", "Notes", "材料", "作り方"),
    *("{}", "2 cups {}", "- {} flour", "1. Stir the {}.", "Bake {} for 5 minutes", "For the {}:"),
    *("Note: {}", "Serves 4 {}", "We ate {} on holiday.", "({}", "{}),", "Ingredients: {}, 1 egg"),
    *("{} 大さじ1", "{}を炒める。", "※{}", "【{}】", "材料（{}）", "今日は{}を作ります"),
    *("so I'm making {}", "add two {} no three", "um {} is at the door", "{} Ingredients"),
]
FRAGMENTS = [
    *"\n ,.:()-/½0１²。、を二分の",
    "two ",
    "no ",
    "cup ",
    "of ",
    "half ",
    "egg ",
    "大さじ",
    "卵",
]
structurers = pytest.mark.parametrize("structure", [structure_text, structure_transcript])


@structurers
@given(templates=st.lists(st.sampled_from(LINE_TEMPLATES), max_size=12))
def test_no_input_text_is_lost(structure, templates):
    tokens = [f"zq{letter}x" for letter in "abcdefghijkl"]
    text = "\n".join(map(str.format, templates, tokens))

    output = repr(structure(text)).lower()

    assert [token for token in tokens if token in text and token not in output] == []


@structurers
@settings(suppress_health_check=[HealthCheck.too_slow])
@given(text=st.text() | st.lists(st.sampled_from(FRAGMENTS), max_size=40).map("".join))
def test_any_text_gives_a_draft_without_empty_entries(structure, text):
    draft = structure(text)

    assert all(entry.strip() for entry in [*draft.ingredients, *draft.steps])


def count_calls(structure, text):
    with cProfile.Profile() as profile:
        structure(text)
    return pstats.Stats(profile).total_calls


@structurers
@pytest.mark.parametrize(
    "unit",
    ["2 cups of flour\n", "add two no three eggs and ", "Sauce:\nStir well.\n", "卵を二個入れて"],
)
def test_work_grows_linearly_up_to_the_length_limit(structure, unit):
    repeat_count = MAX_TEXT_LENGTH // len(unit)

    tenth_call_count = count_calls(structure, unit * (repeat_count // 10))

    assert count_calls(structure, unit * repeat_count) < 12 * tenth_call_count
