"""A character n-gram model of English recipe lines, built from the word lists."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterator
from functools import lru_cache

from okawari.imports.vocabulary import ENGLISH

CONTEXT_LENGTH = 5
LINE_START = "^"
UNSEEN_PROBABILITY = 1 / 200
WHOLE_AMOUNTS = {"1": 12, "2": 6, "3": 3, "4": 2} | dict.fromkeys(
    ["5", "6", "7", "8", "9", "10", "12", "16"], 0.5
)
FRACTIONAL_AMOUNTS = {"1/2": 6, "1/4": 3, "3/4": 2, "1 1/2": 2} | dict.fromkeys(
    [
        "1/3",
        "2/3",
        "1/8",
        "1 1/4",
        "1 3/4",
        "2 1/2",
        "2 1/4",
        "½",
        "¼",
        "¾",
        "⅓",
        "⅔",
        "1½",
        "2½",
        "1-2",
        "2-3",
    ],
    0.7,
)
COMMON_UNITS = {
    "cup": 6,
    "cups": 3,
    "c": 2,
    "c.": 2,
    "tsp": 3,
    "tsp.": 3,
    "tbsp": 3,
    "tbsp.": 2,
} | dict.fromkeys(
    "t t. teaspoon teaspoons tablespoon tablespoons oz oz. lb lb. lbs can pkg large".split(), 1
)
PHRASES = "to taste, at 350°, at 375°, for 10 minutes, for 1 hour, in a bowl, mix well, (8 oz), (about 2 cups), 100 g, 250 ml"


def generate_phrases() -> Iterator[tuple[str, float]]:
    """Yield weighted phrases. Each starts with the context that its first word follows."""
    for amount, amount_weight in (WHOLE_AMOUNTS | FRACTIONAL_AMOUNTS).items():
        for unit, unit_weight in COMMON_UNITS.items():
            yield f"{LINE_START}{amount} {unit} ", amount_weight * unit_weight / 4
    for amount in WHOLE_AMOUNTS:
        yield f"{LINE_START}{amount} eggs ", 2
    for staple in ENGLISH["staples"]:
        yield f" {staple} ", 8
        yield f" {staple}, ", 1
    for phrase in PHRASES.split(", "):
        yield f" {phrase} ", 4
    for word in frozenset().union(*ENGLISH.values()):
        yield f" {word} ", 1
        yield f" {word}, ", 0.15
        yield f" {word}. ", 0.1
        yield f"{LINE_START}{word} ", 0.15
    for noun in ENGLISH["foods"] | ENGLISH["food_suffixes"] | ENGLISH["units"] | ENGLISH["dishes"]:
        yield f" {noun}es " if noun.endswith(("o", "ch", "sh")) else f" {noun}s ", 0.5
    for word in ("and", "the", "or", "in", "to", "of", "with", "until", "add", "&", "minutes"):
        yield f" {word} ", 15


class LanguageModel:
    def __init__(self) -> None:
        self._counts: dict[str, Counter[str]] = defaultdict(Counter)
        for phrase, weight in generate_phrases():
            for index in range(1, len(phrase)):
                for start in range(max(index - CONTEXT_LENGTH, 0), index + 1):
                    self._counts[phrase[start:index]][phrase[index]] += round(weight * 20)
        self.score_character = lru_cache(maxsize=200_000)(self._score_character)

    def _score_character(self, context: str, character: str) -> float:
        """Return the log probability of `character`, with Witten-Bell interpolation."""
        probability = UNSEEN_PROBABILITY
        for start in range(len(context), -1, -1):
            counts = self._counts.get(context[start:])
            if counts is None:
                break
            unseen_weight = 10 * len(counts)
            probability = (counts[character] + unseen_weight * probability) / (
                counts.total() + unseen_weight
            )
        return math.log(probability)
