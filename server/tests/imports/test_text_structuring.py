import pytest

from okawari.imports.structuring.draft import Draft
from okawari.imports.structuring.written import structure_text

NOTE = (
    "Leek soup\nServes 4\n\n2 leeks\n1 l stock\nsalt\n\nSlice the leeks.\nSimmer for 20 minutes.\n"
)
DRAFT = Draft(
    title="Leek soup",
    servings=4,
    ingredients=["2 leeks", "1 l stock", "salt"],
    steps=["Slice the leeks.", "Simmer for 20 minutes."],
)


@pytest.mark.parametrize(
    "text",
    [
        NOTE,
        "\ufeff" + NOTE.replace("\n", "\r\n"),
        NOTE.replace("\n", "\u2028"),
        NOTE.replace(" ", "\u00a0"),
        NOTE.replace("\n\n", "\n"),
        NOTE.replace("\n", "\n\n"),
        NOTE.replace("leeks", "le\x00eks"),
        "# Leek soup\n**Serves:** 4\n## Ingredients\n- [ ] 2 leeks\n- [x] 1 l stock\n- salt\n"
        "## Method\n1) Slice the leeks.\n2) Simmer for 20 minutes.",
        "Title: Leek soup (serves 4)\nIngredients: 2 leeks, 1 l stock, salt\n"
        "Method: Slice the leeks. Simmer for 20 minutes.",
        "[10/01, 18:02] Mum: Leek soup\n[10/01, 18:02] Mum: Serves 4\n2 leeks, 1 l stock, salt\n"
        "Step 1\nSlice the leeks.\nStep 2\nSimmer for 20 minutes.",
        "Leek soup\nServes 4\n1 Slice the leeks.\n2 Simmer for 20 minutes.\n\n"
        "2 leeks\n1 l stock\nsalt",
    ],
)
def test_every_way_of_writing_a_recipe_gives_the_same_draft(text):
    assert structure_text(text) == DRAFT


def test_japanese_headings_markers_and_servings():
    text = (
        "【冷やっこ】\n＜材料＞2人分\n・豆腐　1丁\n・ねぎ\n＜作り方＞\n①豆腐を切る\n②ねぎをのせる"
    )

    assert structure_text(text) == Draft(
        "冷やっこ", 2, ["豆腐 1丁", "ねぎ"], ["豆腐を切る", "ねぎをのせる"]
    )


@pytest.mark.parametrize(
    ("heading", "expected"),
    [("For the glaze", "For the glaze:"), ("GLAZE:", "GLAZE:"), ("Shiny bit", "Shiny bit:")],
)
def test_a_section_heading_ends_with_a_colon(heading, expected):
    draft = structure_text(f"Buns\n\n500 g flour\n\n{heading}\n1 egg\n2 tsp honey")

    assert draft.ingredients == ["500 g flour", expected, "1 egg", "2 tsp honey"]


def test_a_heading_among_the_steps_prefixes_its_first_step():
    draft = structure_text("Buns\n500 g flour\nKnead well.\nGlaze:\nBrush with egg.")

    assert draft.steps == ["Knead well.", "Glaze: Brush with egg."]


def test_ingredients_can_resume_after_a_step():
    text = "Tart\n2 c flour\n1 c butter\nRub together.\n\nFilling\n4 pears\n1 c sugar\nBake it."

    assert structure_text(text).ingredients[2:] == ["Filling:", "4 pears", "1 c sugar"]


def test_unclassified_text_goes_into_the_note():
    text = f"hi, here it is!\n{NOTE}\nSource: a library book\npage 12\n\nNotes\nFreezes well"

    assert structure_text(text).note == (
        "hi, here it is!\nSource: a library book\npage 12\nNotes\nFreezes well"
    )


def test_a_message_before_the_title_is_not_the_title():
    assert structure_text("さっきのレシピだよ\n浅漬け\nきゅうり2本\n塩少々").title == "浅漬け"


def test_a_title_can_start_with_a_number():
    assert structure_text("Three bean salad\n1 can beans\n1 onion").title == "Three bean salad"


def test_text_that_starts_with_an_ingredient_has_no_title():
    draft = structure_text("2 eggs\n1 cup milk")

    assert (draft.title, draft.ingredients) == ("", ["2 eggs", "1 cup milk"])


def test_a_wrapped_step_is_joined():
    first_line = "Cut the potatoes into cubes of about two centimetres and put them in a"

    draft = structure_text(f"Hash\n2 potatoes\n\n{first_line}\npan of cold water.")

    assert draft.steps == [f"{first_line} pan of cold water."]


def test_a_remark_after_numbered_steps_is_not_a_step():
    draft = structure_text("Toast\n2 slices bread\n1. Toast it.\n\nWe ate this every day in Lyon.")

    assert (draft.steps, draft.note) == (["Toast it."], "We ate this every day in Lyon.")


def test_a_message_without_a_list_gives_the_ingredients_of_its_sentences():
    draft = structure_text("Fry 2 onions in butter, then add a can of tomatoes.")

    assert draft.ingredients == ["2 onions", "butter", "1 can tomatoes"]


@pytest.mark.parametrize(("line", "expected"), [("Serves 0", None), ("Serves 4-6", 4)])
def test_servings_that_the_field_cannot_hold_stay_in_the_note(line, expected):
    draft = structure_text(f"Rice\n{line}\n1 cup rice")

    assert (draft.servings, draft.note) == (expected, line)


def test_a_block_of_phrases_after_the_list_is_the_steps():
    draft = structure_text("Greens\n\n1 cabbage\noil\n\nhot pan, oil first\ncabbage in for a bit")

    assert draft.steps == ["hot pan, oil first", "cabbage in for a bit"]


@pytest.mark.parametrize("line", ["1 store bought pie crust", "1 roast chicken", "1 本 にんじん"])
def test_an_amount_is_not_taken_for_a_step_number(line):
    assert structure_text(f"Pie\n2 eggs\n{line}").ingredients == ["2 eggs", line]


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("gyoza for 4", ("gyoza", 4)),
        ("餃子　４人分", ("餃子", 4)),
        ("Tea for Jo", ("Tea for Jo", None)),
    ],
)
def test_servings_after_the_title_are_split_from_it(line, expected):
    draft = structure_text(f"{line}\n2 eggs")

    assert (draft.title, draft.servings) == expected


def test_a_label_before_a_list_is_a_section_heading():
    draft = structure_text("Gyoza\nfilling: 250g pork, 1/4 cabbage\nsauce: 2 tbsp soy sauce")

    assert draft.ingredients == [
        "filling:",
        "250g pork",
        "1/4 cabbage",
        "sauce:",
        "2 tbsp soy sauce",
    ]
