"""Each page is drawn as text: two or more spaces separate boxes, as a gap does on paper."""

import re
from textwrap import dedent

from okawari.imports.recognition.layout import Box
from okawari.imports.recognition.recognizer import assemble_lines, is_recipe
from okawari.imports.structuring.written import structure_lines


def structure_page(page):
    boxes = [
        Box(match[0], False, 10 * match.start(), 10 * match.end(), 24 * row_index, 20)
        for row_index, row in enumerate(dedent(page).split("\n"))
        for match in re.finditer(r"\S+(?: \S+)*", row)
    ]
    return structure_lines(assemble_lines(boxes))


def test_a_column_of_steps_is_read_after_the_column_of_ingredients():
    draft = structure_page("""
        Omelette

        3 eggs        1. Beat the eggs with
        1 tbsp milk   the milk.
        salt          2. Fry gently.
    """)

    assert draft.ingredients == ["3 eggs", "1 tbsp milk", "salt"]
    assert draft.steps == ["Beat the eggs with the milk.", "Fry gently."]


def test_a_short_step_under_two_ingredient_columns_is_read_after_both():
    draft = structure_page("""
        2 cups flour    1 egg
        1 cup milk      2 tsp sugar
        Whisk well.
    """)

    assert draft.ingredients == ["2 cups flour", "1 cup milk", "1 egg", "2 tsp sugar"]


def test_an_amount_column_on_the_left_joins_its_ingredients():
    draft = structure_page("""
        2         leeks
        100 g     butter
    """)

    assert draft.ingredients == ["2 leeks", "100 g butter"]


def test_an_amount_column_on_the_right_joins_its_ingredients():
    draft = structure_page("""
        材料
        大根            1/2本
        しょうゆ        大さじ2
        塩              少々
    """)

    assert draft.ingredients == ["大根 1/2本", "しょうゆ 大さじ2", "塩 少々"]


def test_wrapped_ingredients_are_joined():
    draft = structure_page("""
        2 large potatoes, peeled and
        cut into cubes
        3 tablespoons apple cider
        vinegar
        1 can tomatoes
        (14 ounces)
        salt
    """)

    assert draft.ingredients == [
        "2 large potatoes, peeled and cut into cubes",
        "3 tablespoons apple cider vinegar",
        "1 can tomatoes (14 ounces)",
        "salt",
    ]


def test_an_amount_that_starts_a_wrapped_line_stays_in_its_step():
    draft = structure_page("""
        1 cup rice

        Rinse the rice, then cover it with
        2 cups water and boil.
    """)

    assert draft.steps == ["Rinse the rice, then cover it with 2 cups water and boil."]


def test_the_title_names_food_and_an_advertisement_goes_into_the_note():
    draft = structure_page("""
        Taste the sunshine

        Orange cake

        2 oranges
    """)

    assert (draft.title, draft.note) == ("Orange cake", "Taste the sunshine")


def test_a_repaired_line_is_doubtful():
    assert structure_page("34 cup sugar\n2 eggs").doubtful_lines == ["3/4 cup sugar"]


def test_a_notice_is_not_a_recipe():
    assert not is_recipe(structure_page("Parking\n2 hours maximum\n24 spaces\nTake a ticket."))
