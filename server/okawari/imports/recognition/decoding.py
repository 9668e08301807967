"""Turns the reader's per-position probabilities into text."""

import heapq
import math
from collections import defaultdict
from dataclasses import dataclass

import numpy as np

from okawari.imports.recognition.engine import Probabilities
from okawari.imports.recognition.language_model import CONTEXT_LENGTH, LINE_START, LanguageModel

BEAM_WIDTH = 12
CANDIDATE_COUNT = 8
MIN_CANDIDATE_PROBABILITY = 0.0002
LANGUAGE_MODEL_WEIGHT = 0.85
# Offsets the language model's cost per character, which would otherwise favour short text.
CHARACTER_BONUS = 1.5
# The model knows only the usual amounts, and must not delete the digits of another.
MIN_DIGIT_LOG_PROBABILITY = -2.5


@dataclass(frozen=True)
class Reading:
    text: str
    # The mean probability of the characters.
    confidence: float
    # The lowest probability of a digit or a fraction, or 1 without any.
    digit_confidence: float = 1.0


def decode_greedily(probabilities: Probabilities, characters: list[str]) -> Reading:
    indexes = probabilities.argmax(axis=1)
    is_emitted = (indexes != 0) & (indexes != np.concatenate([[0], indexes[:-1]]))
    emitted = [characters[index] for index in indexes[is_emitted]]
    scores = probabilities.max(axis=1)[is_emitted].tolist()
    digit_scores = [
        score for character, score in zip(emitted, scores, strict=True) if character.isnumeric()
    ]
    return Reading(
        "".join(emitted).strip(), sum(scores) / max(len(scores), 1), min(digit_scores, default=1.0)
    )


class BeamDecoder:
    """CTC prefix beam search over Latin characters, guided by the recipe language model."""

    def __init__(self, characters: list[str]) -> None:
        self._columns = [
            index
            for index, character in enumerate(characters)
            if character < "\u0180" or character in "⅓⅔⅛∛–—’“”•…"
        ]
        self.characters = [characters[index] for index in self._columns]
        self._model = LanguageModel()

    def select_columns(self, probabilities: Probabilities) -> Probabilities:
        """Keep the columns of `characters`, as `decode` expects."""
        return probabilities[:, self._columns]

    def decode(self, views: list[Probabilities]) -> str:
        """Return the text with the highest total probability over several views of one line."""
        totals: dict[str, float] = defaultdict(lambda: -math.inf)
        for view in views:
            for text, score in self._search(view).items():
                totals[text] = float(np.logaddexp(totals[text], score))
        return max(totals, key=totals.__getitem__)

    def _search(self, probabilities: Probabilities) -> dict[str, float]:
        """Return the likeliest texts with their log scores."""
        # Each prefix has two weights: of the paths that end in a blank, and of the others.
        beams: dict[str, list[float]] = {"": [1.0, 0.0]}
        log_scale = 0.0
        for row in probabilities:
            best_indexes = np.argsort(-row)[:CANDIDATE_COUNT]
            threshold = min(MIN_CANDIDATE_PROBABILITY, row[best_indexes[0]])
            candidates = [
                (self.characters[index], max(float(row[index]), 1e-9))
                for index in best_indexes
                if row[index] >= threshold
            ]
            extended = self._extend_beams(beams, candidates)
            best = heapq.nlargest(BEAM_WIDTH, extended.items(), key=lambda item: sum(item[1]))
            top_weight = sum(best[0][1])
            log_scale += math.log(top_weight)
            beams = {text: [weight / top_weight for weight in weights] for text, weights in best}
        scores: dict[str, float] = {}
        for text, weights in beams.items():
            weight = sum(weights) * (1 if text.endswith(" ") else self._weigh(text, " "))
            if weight > 0:
                scores[text.strip()] = max(
                    scores.get(text.strip(), -math.inf), log_scale + math.log(weight)
                )
        return scores

    def _extend_beams(
        self, beams: dict[str, list[float]], candidates: list[tuple[str, float]]
    ) -> dict[str, list[float]]:
        extended: dict[str, list[float]] = defaultdict(lambda: [0.0, 0.0])
        for text, (blank_weight, character_weight) in beams.items():
            for character, probability in candidates:
                if not character:
                    extended[text][0] += (blank_weight + character_weight) * probability
                elif text.endswith(character):
                    extended[text][1] += character_weight * probability
                    extended[text + character][1] += (
                        blank_weight * probability * self._weigh(text, character)
                    )
                else:
                    weight = (blank_weight + character_weight) * probability
                    extended[text + character][1] += weight * self._weigh(text, character)
        return extended

    def _weigh(self, text: str, character: str) -> float:
        context = (LINE_START + text)[-CONTEXT_LENGTH:].lower()
        log_probability = self._model.score_character(context, character.lower())
        if character.isnumeric() and not context[-1].isalpha():
            log_probability = max(log_probability, MIN_DIGIT_LOG_PROBABILITY)
        return math.exp(LANGUAGE_MODEL_WEIGHT * log_probability + CHARACTER_BONUS)
