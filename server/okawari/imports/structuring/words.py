"""Word-level tests that the text, speech and page rules share."""

import re
import unicodedata
from itertools import pairwise

from okawari.imports.vocabulary import ENGLISH, JAPANESE, create_alternation

JAPANESE_CHARACTER = re.compile(r"[ぁ-んァ-ヶ一-龠ｦ-ﾟ]")
FRACTION_CHARACTERS = "¼-¾⅐-⅞"
JAPANESE_FOOD = re.compile(create_alternation(JAPANESE["foods"]))
JAPANESE_VERB = re.compile(create_alternation(JAPANESE["cooking_verbs"]))


def inflect_nouns(nouns: frozenset[str]) -> frozenset[str]:
    """Return `nouns` with every regular plural spelling."""
    plurals = {noun + suffix for noun in nouns for suffix in ("s", "es")}
    plurals |= {noun[:-1] + "ies" for noun in nouns if noun.endswith("y")}
    plurals |= {noun[:-1] + "ves" for noun in nouns if noun.endswith("f")}
    return nouns | plurals


def inflect_verbs(verbs: frozenset[str]) -> frozenset[str]:
    """Return `verbs` with every regular spelling of the -ing form."""
    stems = {stem for verb in verbs for stem in (verb, verb.removesuffix("e"), verb + verb[-1])}
    return verbs | {stem + "ing" for stem in stems}


FOODS = inflect_nouns(ENGLISH["foods"])
FOOD_SUFFIXES = inflect_nouns(ENGLISH["food_suffixes"])
COMPOUND_HEADS = FOOD_SUFFIXES | inflect_nouns(ENGLISH["compound_heads"])
UNITS = inflect_nouns(ENGLISH["units"]) | ENGLISH["unit_abbreviations"]
VAGUE_AMOUNTS = inflect_nouns(ENGLISH["vague_amounts"])
TIME_AND_HEAT_UNITS = inflect_nouns(ENGLISH["time_and_heat_units"])
KITCHEN_NOUNS = inflect_nouns(ENGLISH["kitchen_nouns"])
DISHES = inflect_nouns(ENGLISH["dishes"])
VERBS = ENGLISH["cooking_verbs"] | ENGLISH["general_verbs"]


def is_japanese(text: str) -> bool:
    return JAPANESE_CHARACTER.search(text) is not None


def normalize_text(text: str) -> str:
    """Return the form of `text` that rules match. Drafts keep the original characters."""
    return unicodedata.normalize("NFKC", text).lower().replace("’", "'").strip()


def split_words(text: str) -> list[str]:
    return re.findall(r"[^\W\d_]+(?:'[a-z]+)?", normalize_text(text))


def contains_food(text: str) -> bool:
    if is_japanese(text):
        return JAPANESE_FOOD.search(normalize_text(text)) is not None
    words = split_words(text)
    pairs = map(" ".join, pairwise(words))
    return not FOODS.isdisjoint([*words, *pairs])


def join_text(first: str, second: str) -> str:
    """Join the parts of a wrapped line. Japanese and hyphenated words take no space."""
    is_hyphenated = first.endswith("-") and first[-2:-1].isalpha()
    separator = "" if is_hyphenated or is_japanese(first[-2:] + second[:1]) else " "
    return first + separator + second
