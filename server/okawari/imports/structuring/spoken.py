"""Builds a draft from a transcript of somebody talking while they cook."""

from collections.abc import Callable
from dataclasses import replace
from typing import Protocol

from okawari.imports.structuring import english_speech, japanese_speech
from okawari.imports.structuring.draft import Draft
from okawari.imports.structuring.english_mentions import find_english_mentions
from okawari.imports.structuring.japanese_mentions import find_japanese_mentions
from okawari.imports.structuring.lines import normalize_line_breaks
from okawari.imports.structuring.mentions import Mention, merge_mentions
from okawari.imports.structuring.servings import find_servings, split_title_servings
from okawari.imports.structuring.words import JAPANESE_CHARACTER

MIN_JAPANESE_CHARACTER_SHARE = 0.2


class SpeechRules(Protocol):
    """The functions that each language's module provides."""

    def split_utterances(self, transcript: str) -> list[str]: ...
    def remove_fillers(self, utterance: str) -> str: ...
    def find_title(self, utterance: str, *, is_opening: bool) -> tuple[str, str] | None: ...
    def starts_with_correction(self, utterance: str) -> bool: ...
    def introduces_list(self, utterance: str) -> bool: ...
    def has_action(self, utterance: str) -> bool: ...
    def is_aside(self, utterance: str, mentions: list[Mention]) -> bool: ...


def select_rules(text: str) -> tuple[SpeechRules, Callable[[str], list[Mention]]]:
    if len(JAPANESE_CHARACTER.findall(text)) > MIN_JAPANESE_CHARACTER_SHARE * len(text):
        return japanese_speech, find_japanese_mentions
    return english_speech, find_english_mentions


def list_mentioned_ingredients(text: str) -> list[str]:
    _, find_mentions = select_rules(text)
    return merge_mentions(
        [mention for line in text.splitlines() for mention in find_mentions(line)]
    )


def structure_transcript(transcript: str) -> Draft:
    text = normalize_line_breaks(transcript)
    rules, find_mentions = select_rules(text)
    draft = Draft(servings=find_servings(text))
    all_mentions: list[Mention] = []
    asides: list[str] = []
    for spoken_utterance in rules.split_utterances(text):
        utterance = rules.remove_fillers(spoken_utterance)
        is_opening = not draft.steps and not all_mentions and len(asides) <= 1
        if not draft.title and (announcement := rules.find_title(utterance, is_opening=is_opening)):
            title, remainder = announcement
            draft.title, servings = split_title_servings(title)
            draft.servings = servings or draft.servings
            utterance = rules.remove_fillers(remainder)
        if not utterance.strip(".。!！ "):
            continue
        mentions = find_mentions(utterance)
        if rules.is_aside(utterance, mentions):
            asides.append(utterance)
            continue
        if rules.starts_with_correction(utterance):
            mentions = [replace(mention, replaces_amount=True) for mention in mentions]
        all_mentions += mentions
        is_list_item = not draft.steps or rules.introduces_list(utterance)
        if rules.has_action(utterance) or not is_list_item:
            draft.steps.append(utterance)
        else:
            # The ingredient lines leave out words such as "finely chopped".
            asides.append(utterance)
    draft.ingredients = merge_mentions(all_mentions)
    draft.note = "\n".join(asides)
    return draft
