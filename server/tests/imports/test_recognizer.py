"""Runs the real models."""

from io import BytesIO
from pathlib import Path

import numpy as np
import pytest
from PIL import Image

from okawari.imports.recognition.decoding import BeamDecoder
from okawari.imports.structuring.draft import Draft
from okawari.imports.tasks import load_recognizer
from tests.support.images import create_jpeg, encode_image

PAGE = (Path(__file__).parent / "fixtures" / "printed_recipe.jpg").read_bytes()
INGREDIENTS = ["6 ripe tomatoes", "1 onion, chopped", "2 tbsp olive oil", "500 ml vegetable stock"]
STEPS = [
    "Fry the onion in the oil until soft.",
    "Add the tomatoes and the stock, then simmer for 20 minutes.",
    "Blend until smooth.",
]


def test_two_images_are_the_pages_of_one_recipe():
    page = Image.open(BytesIO(PAGE))
    halves = [page.crop((0, 0, 900, 520)), page.crop((0, 520, 900, 900))]

    draft = load_recognizer().extract_recipe([encode_image(half, "JPEG") for half in halves])

    assert draft == Draft("Tomato Soup", 4, INGREDIENTS, STEPS)


@pytest.mark.parametrize("angle", [94, 265])
def test_a_sideways_page_is_read(angle):
    page = Image.open(BytesIO(PAGE)).crop((0, 0, 900, 520))
    rotated = page.rotate(angle, Image.Resampling.BICUBIC, expand=True)

    draft = load_recognizer().extract_recipe([encode_image(rotated, "JPEG")])

    assert draft.ingredients == INGREDIENTS


def test_a_japanese_page_is_read():
    image = (Path(__file__).parent / "fixtures" / "japanese_recipe.jpg").read_bytes()

    assert load_recognizer().extract_recipe([image]) == Draft(
        "だし巻き卵", 2, ["卵 3個", "だし汁 50ml", "塩 少々"], ["卵を溶いて焼く。"]
    )


@pytest.mark.parametrize("size", [(400, 100), (1, 1), (2000, 1)])
def test_an_image_without_text_has_no_recipe(size):
    assert load_recognizer().extract_recipe([create_jpeg(size)]) is None


@pytest.mark.parametrize(("probability_of_u", "expected"), [(0.6, "flour"), (0.99999, "flouu")])
def test_the_language_model_overrides_only_an_uncertain_character(probability_of_u, expected):
    characters = ["", *"flour"]
    probabilities = np.eye(len(characters), dtype=np.float32)[[1, 2, 3, 4, 0, 0]]
    probabilities[-1] = [0, 0, 0, 0, probability_of_u, 1 - probability_of_u]

    assert BeamDecoder(characters).decode([probabilities]) == expected
