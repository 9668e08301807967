"""Rules for one English utterance: its fillers, and whether it is a title, a step or an aside."""

import re
from itertools import pairwise

from okawari.imports.structuring.english_mentions import find_english_mentions
from okawari.imports.structuring.english_numbers import CORRECTION_WORD, apply_corrections
from okawari.imports.structuring.mentions import Mention
from okawari.imports.structuring.servings import COUNT
from okawari.imports.structuring.words import (
    FOODS,
    KITCHEN_NOUNS,
    TIME_AND_HEAT_UNITS,
    inflect_verbs,
    split_words,
)
from okawari.imports.vocabulary import ENGLISH, create_alternation, load_word_lists

SPEECH = load_word_lists("english_speech.toml")
PHRASES = {name: create_alternation(words) for name, words in SPEECH.items()}
COOKING_VERBS = inflect_verbs(ENGLISH["cooking_verbs"])
GENERAL_VERBS = inflect_verbs(ENGLISH["general_verbs"])
NON_TITLE_WORDS = (ENGLISH["function_words"] | KITCHEN_NOUNS | SPEECH["non_title_words"]) - SPEECH[
    "title_words"
]
MAX_UTTERANCE_WORD_COUNT = 25
MAX_TITLE_WORD_COUNT = 7

HESITATION = re.compile(r"(?:, )?\b(?:u[hm]+|erm?|ah+|eh|hm+|mm+|you know(?=,))\b,?", re.IGNORECASE)
SPEAKER = r"(?:i|we|you)(?:'m|'re|'ll| am| are| will)?(?: just)?"
LEADING_FILLERS = re.compile(
    rf"(?:(?:{PHRASES['leading_fillers']}|{SPEAKER} (?:going to|gonna|want to|wanna)"
    rf"|{SPEAKER}(?= {create_alternation(ENGLISH['cooking_verbs'])}\b))\b[,.!]? ?)+",
    re.IGNORECASE,
)
SENTENCE_BOUNDARY = re.compile(r"\n|(?<=[.!?]) (?=[^a-z])|(?<=[a-z]{3}[.!?]) ")
CLAUSE_START = re.compile(rf"(?<!\S)(\S+) (?={PHRASES['clause_starts']}\b)", re.IGNORECASE)
TITLE = re.compile(
    rf"(?:\b(?:{SPEAKER}|[a-z]+'s|today|tonight|how to)(?: going to| gonna| be)?"
    r" (?:making|cooking|baking|doing|make|do)"
    r"|\b(?:we|i|they) call (?:it|this|these|them)"
    rf"|\b{PHRASES['title_phrases']}|^{PHRASES['opening_title_phrases']}(?! how| the recipe))"
    r" (?:(?:a batch of|a|an|the|some|my|our|your) )?(?P<title>[^,.!?]{3,80})",
    re.IGNORECASE,
)
BARE_TITLE = re.compile(r"(?:my |our )?(?P<title>[^,.!?\d]{3,80})", re.IGNORECASE)
TITLE_END = re.compile(rf" {PHRASES['title_ends']}\b.*", re.IGNORECASE)
SERVINGS_AFTER_TITLE = re.compile(
    rf" for (?:{COUNT})\b(?: people)?(?! {create_alternation(TIME_AND_HEAT_UNITS)}\b| of)"
)
LIST_INTRODUCTION = re.compile(
    rf"\b(?:ingredients?|{SPEAKER}(?: going to| gonna| also)? need|(?:i|we)(?:'ve got| have))\b",
    re.IGNORECASE,
)
ASIDE = re.compile(rf"\?|^(?:is|are|did) |\b{PHRASES['aside_phrases']}\b", re.IGNORECASE)
# Instructions that have no cooking verb, or one that is more often an adjective.
VERBLESS_ACTION = re.compile(
    r"(?:brown|warm|oven)\b|(?:let|leave|turn|take|put) (?:it|them|that)\b", re.IGNORECASE
)


def split_utterances(transcript: str) -> list[str]:
    text = re.sub(r"[^\S\n]+", " ", HESITATION.sub("", transcript.replace("’", "'")))
    # The second pass applies a correction of a correction.
    text = apply_corrections(apply_corrections(text))
    return [
        clause for sentence in SENTENCE_BOUNDARY.split(text) for clause in split_run_on(sentence)
    ]


def split_run_on(sentence: str) -> list[str]:
    """A recognizer that adds no punctuation gives a whole recipe as one sentence."""
    if len(sentence.split()) <= MAX_UTTERANCE_WORD_COUNT:
        return [sentence]
    marked = CLAUSE_START.sub(
        lambda match: match[0] if match[1].lower() in SPEECH["clause_links"] else f"{match[1]}\n",
        sentence,
    )
    return marked.split("\n")


def remove_fillers(utterance: str) -> str:
    text = utterance.strip(" ,")
    fillers = LEADING_FILLERS.match(text)
    text = text[fillers.end() :] if fillers else text
    return text[:1].upper() + text[1:]


def find_title(utterance: str, *, is_opening: bool) -> tuple[str, str] | None:
    """Return the dish that `utterance` announces, with any "for four", and the other words."""
    match = TITLE.search(utterance)
    if match is None and is_opening and is_bare_title(utterance):
        match = BARE_TITLE.match(utterance)
    if match is None:
        return None
    title = TITLE_END.sub("", match["title"]).strip()
    words = split_words(title)
    if not 0 < len(words) <= MAX_TITLE_WORD_COUNT or not NON_TITLE_WORDS.isdisjoint(words):
        return None
    title_end = match.start("title") + len(title)
    if servings := SERVINGS_AFTER_TITLE.match(utterance, title_end):
        title, title_end = title + servings[0], servings.end()
    preamble = utterance[: match.start()]
    # A few words before the announcement ("today", "this is") belong to it.
    remainder = preamble if len(preamble.split()) > 2 else ""
    remainder += utterance[title_end:].strip(" ,.!")
    return title[0].upper() + title[1:], remainder


def is_bare_title(utterance: str) -> bool:
    """Recognize an opening such as "chicken adobo", which is neither an action nor a food."""
    name = TITLE_END.sub("", utterance).lower().strip(".!")
    words = split_words(name)
    if not words or words[0] in COOKING_VERBS or words[0] in GENERAL_VERBS or words[0] == "a":
        return False
    if name in FOODS or name in ENGLISH["staples"]:
        return False
    return not any(mention.has_amount for mention in find_english_mentions(name))


def starts_with_correction(utterance: str) -> bool:
    return re.match(rf"(?:wait\W+)?{CORRECTION_WORD}\b", utterance, re.IGNORECASE) is not None


def introduces_list(utterance: str) -> bool:
    return LIST_INTRODUCTION.search(utterance) is not None


def can_be_verb(previous_word: str, word: str) -> bool:
    """Reject "the heat", "sour cream" and "brown sugar"."""
    if previous_word in ("a", "the", "of", "some") or word in ENGLISH["varieties"]:
        return False
    return not previous_word or word not in ENGLISH["foods"]


def has_action(utterance: str) -> bool:
    words = split_words(utterance)
    verbs = {word for previous, word in pairwise(["", *words]) if can_be_verb(previous, word)}
    if not COOKING_VERBS.isdisjoint(verbs) or VERBLESS_ACTION.match(utterance):
        return True
    if KITCHEN_NOUNS.isdisjoint(words) and TIME_AND_HEAT_UNITS.isdisjoint(words):
        return False
    return not GENERAL_VERBS.isdisjoint(verbs) or not {"for", "into", "on"}.isdisjoint(words)


def is_aside(utterance: str, mentions: list[Mention]) -> bool:
    words = split_words(utterance)
    if not COOKING_VERBS.isdisjoint(words[:1]) or any(mention.has_amount for mention in mentions):
        return False
    if ASIDE.search(utterance):
        return True
    if has_action(utterance):
        return False
    is_personal = not introduces_list(utterance) and not SPEECH["personal_words"].isdisjoint(words)
    return is_personal or not mentions
