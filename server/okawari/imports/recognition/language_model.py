"""A character n-gram model of English recipe lines, built from the word lists."""

import math
from collections import Counter, defaultdict
from collections.abc import Iterator, Mapping
from functools import lru_cache

from okawari.imports.vocabulary import ENGLISH, load_word_lists

CONTEXT_LENGTH = 6
LINE_START = "^"
UNSEEN_PROBABILITY = 1 / 200
WORDS = load_word_lists("recognition.toml")
AMOUNT_WEIGHTS = {"frequent_amounts": 8, "common_amounts": 2.5, "rare_amounts": 0.6}
UNIT_WEIGHTS = {"frequent_units": 0.8, "other_units": 0.25}
# The text before and after an ordinary word, with the weight of that context.
WORD_CONTEXTS = [(" ", " ", 1), (" ", ", ", 0.15), (" ", ". ", 0.1), (LINE_START, " ", 0.15)]
COUNTS_PER_WEIGHT = 20
UNSEEN_COUNT_PER_CHARACTER = 10


def list_weighted_words(weights: Mapping[str, float]) -> list[tuple[str, float]]:
    return [(word, weight) for name, weight in weights.items() for word in WORDS[name]]


def generate_phrases() -> Iterator[tuple[str, float]]:
    """Yield weighted phrases. Each starts with the character that its first word follows."""
    for amount, amount_weight in list_weighted_words(AMOUNT_WEIGHTS):
        yield f"{LINE_START}{amount} eggs ", 1
        for unit, unit_weight in list_weighted_words(UNIT_WEIGHTS):
            yield f"{LINE_START}{amount} {unit} ", amount_weight * unit_weight
    for staple in ENGLISH["staples"]:
        yield f" {staple} ", 8
        yield f" {staple}, ", 1
        yield from ((f" {unit} {staple} ", 0.5) for unit in WORDS["frequent_units"])
    for phrase, weight in list_weighted_words({"frequent_words": 15, "phrases": 4}):
        yield f" {phrase} ", weight
    for word in frozenset().union(*ENGLISH.values()):
        yield from ((before + word + after, weight) for before, after, weight in WORD_CONTEXTS)
    for noun in ENGLISH["foods"] | ENGLISH["food_suffixes"] | ENGLISH["units"] | ENGLISH["dishes"]:
        yield f" {noun}es " if noun.endswith(("o", "ch", "sh")) else f" {noun}s ", 0.5


class LanguageModel:
    def __init__(self) -> None:
        self._counts: dict[str, Counter[str]] = defaultdict(Counter)
        for phrase, weight in generate_phrases():
            for index in range(1, len(phrase)):
                for start in range(max(index - CONTEXT_LENGTH, 0), index + 1):
                    self._counts[phrase[start:index]][phrase[index]] += round(
                        weight * COUNTS_PER_WEIGHT
                    )
        self.score_character = lru_cache(maxsize=50_000)(self._score_character)

    def _score_character(self, context: str, character: str) -> float:
        """Return the log probability of `character`, with Witten-Bell interpolation."""
        probability = UNSEEN_PROBABILITY
        for start in range(len(context), -1, -1):
            counts = self._counts.get(context[start:])
            if counts is None:
                break
            unseen_weight = UNSEEN_COUNT_PER_CHARACTER * len(counts)
            probability = (counts[character] + unseen_weight * probability) / (
                counts.total() + unseen_weight
            )
        return math.log(probability)
