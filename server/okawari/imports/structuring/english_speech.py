"""Rules for one English utterance: its fillers, and whether it is a title, a step or an aside."""

import re

from okawari.imports.structuring.english_numbers import apply_corrections
from okawari.imports.structuring.mentions import Mention
from okawari.imports.structuring.words import (
    KITCHEN_NOUNS,
    TIME_AND_HEAT_UNITS,
    inflect_verbs,
    split_words,
)
from okawari.imports.vocabulary import ENGLISH, create_alternation

COOKING_VERBS = inflect_verbs(ENGLISH["cooking_verbs"])
GENERAL_VERBS = inflect_verbs(ENGLISH["general_verbs"])
HESITATION = re.compile(r"(?:, )?\b(?:u[hm]+|erm?|ah+|eh|hm+|mm+|you know(?=,))\b,?", re.IGNORECASE)
LEADING_FILLERS = re.compile(
    r"(?:(?:okay|ok|alright|all right|right|so|and|then|now|well|oh|yeah|yes|like|basically|just"
    r"|anyway|next|hello|hi|hey|guys|everyone|you know|let's see|i forgot|there you go"
    r"|(?:i|we|you)(?:'m|'re| am| are)? (?:just )?(?:going to|gonna|want to|wanna)"
    r"|(?:i|we|you)(?:'ll| will| just)?(?= "
    + create_alternation(ENGLISH["cooking_verbs"])
    + r"\b))"
    r"\b[,.!]? ?)+",
    re.IGNORECASE,
)
# A recognizer that adds no punctuation gives a whole recipe as one sentence.
UTTERANCE_BOUNDARY = re.compile(r"\n|(?<=[.!?]) (?=[^a-z])|(?<=[a-z]{3}[.!?]) ")
CLAUSE_BOUNDARY = re.compile(
    r" (?=(?:and then|and now|after that|okay|hang on|hold on|finally|meanwhile)\b)"
    r"|(?<!\band) (?=(?:then|now|next)\b)"
    r"|(?<!\band)(?<!\bto)(?<!then)(?<!\bnow)(?<!\bthe)(?<!\ba)(?<!\bi)(?<!\bwe)(?<!\byou)(?<!just)"
    r"(?<!\bso)(?<!\bit)(?<!gonna)(?<!'ll)(?<!n't)(?<!\bor)(?<!next)(?<!first)"
    r" (?=(?:add|bake|chop|fry|melt|pour|preheat|put|season|serve|simmer|stir|whisk)\b)",
    re.IGNORECASE,
)
MAX_UTTERANCE_WORD_COUNT = 25
TITLE = re.compile(
    r"(?:\b(?:(?:i'm|i am|we're|we are|i'll be|let's|i'll|we'll|today|tonight)"
    r"(?: going to| gonna)? (?:making|cooking|baking|doing|make|do)|how (?:to|i|you|we) (?:make|cook|do)"
    r"|recipe (?:for|is)|(?:it's|is|one's) called|(?:we|i|they) call (?:it|this|these|them)"
    r"|(?:go|attempt) at|(?:dinner|lunch|breakfast)(?: tonight| today)? is)"
    r"|^(?:making|(?:this is|these are|that's|here's|that is|tonight it's|today it's)(?! how| the recipe)))"
    r" (?:(?:a batch of|a|an|the|some|my|our|your) )?(?P<title>[^,.!?]{3,80})",
    re.IGNORECASE,
)
TITLE_END = re.compile(
    r" (?:so|for|today|tonight|again|which|because|recipe|done|first|now|that|it's|i|you|we|the way"
    r"|this|from|okay|and (?:i|it|you|we))\b.*",
    re.IGNORECASE,
)
NON_TITLE_WORDS = (
    ENGLISH["function_words"] - {"and", "with", "in", "of", "on", "a", "the", "no"}
    | KITCHEN_NOUNS - {"sauce", "pot", "pan", "tray", "dough"}
    | frozenset(
        "better bit done door doorbell easy enough fine good great important lot lovely mess nice"
        " perfect phone plenty ready secret sure timer trick".split()
    )
)
LIST_INTRODUCTION = re.compile(
    r"\b(?:ingredients?(?: are| is)|(?:you|we|i)(?:'ll| will|'re going to|'re gonna)? (?:also )?need"
    r"|(?:i've|we've) got|(?:i|we) have)\b|^(?:the )?ingredients\b",
    re.IGNORECASE,
)
ASIDE = re.compile(
    r"\?|\b(?:last (?:time|week|night|year)|next time|yesterday|tomorrow|used to|darling|sweetheart"
    r"|sweetie|my love|buddy|hang on|hold on|sorry|where (?:did|is|are)|where's|who|can you|could you"
    r"|your (?:hands|homework|room|shoes|toys)|the (?:dog|cat|door|phone|kids|baby|tv|telly)"
    r"|(?:need|have|forgot) to (?:buy|get more)|remind me|my (?:mum|mom|mother|dad|grandma|nan|husband"
    r"|wife|son|daughter)|smells?|i (?:love|hate|wish|don't|never|always forget|bought))\b",
    re.IGNORECASE,
)


def split_utterances(transcript: str) -> list[str]:
    text = re.sub(r"[^\S\n]+", " ", HESITATION.sub("", transcript.replace("’", "'")))
    # The second pass applies a correction of a correction.
    text = apply_corrections(apply_corrections(text))
    utterances: list[str] = []
    for sentence in UTTERANCE_BOUNDARY.split(text):
        is_run_on = len(sentence.split()) > MAX_UTTERANCE_WORD_COUNT
        utterances += CLAUSE_BOUNDARY.split(sentence) if is_run_on else [sentence]
    return utterances


def remove_fillers(utterance: str) -> str:
    text = utterance.strip(" ,")
    fillers = LEADING_FILLERS.match(text)
    text = text[fillers.end() :] if fillers else text
    return text[:1].upper() + text[1:]


def find_title(utterance: str) -> tuple[str, str] | None:
    """Return the dish that `utterance` announces, and what follows the announcement."""
    match = TITLE.search(utterance)
    if match is None:
        return None
    title = TITLE_END.sub("", match["title"])
    words = split_words(title)
    if (
        not 0 < len(words) <= 7
        or not NON_TITLE_WORDS.isdisjoint(words)
        or words[-1]
        in COOKING_VERBS - {"bake", "crumble", "fry", "toast", "roast", "dip", "mash", "roll"}
    ):
        return None
    return title[0].upper() + title[1:], utterance[match.start("title") + len(title) :].strip(
        " ,.!"
    )


def introduces_list(utterance: str) -> bool:
    return LIST_INTRODUCTION.search(utterance) is not None


def has_action(utterance: str) -> bool:
    words = split_words(utterance)
    # After an article or "of", a word such as "cream" or "heat" is a noun.
    verbs = {
        word
        for previous, word in zip(["", *words], words, strict=False)
        if previous not in ("a", "the", "of", "some")
        and (word not in ENGLISH["foods"] or not previous)
        and word not in ENGLISH["varieties"]
    }
    if not COOKING_VERBS.isdisjoint(verbs) or words[:1] in (["brown"], ["warm"], ["oven"]):
        return True
    is_about_cooking = not (KITCHEN_NOUNS | TIME_AND_HEAT_UNITS).isdisjoint(words)
    has_object = words[:1] in (["let"], ["leave"], ["turn"], ["take"], ["put"]) and words[1:2] in (
        ["it"],
        ["them"],
        ["that"],
    )
    return has_object or (
        is_about_cooking
        and (not GENERAL_VERBS.isdisjoint(verbs) or "for" in words or "into" in words)
    )


def is_aside(utterance: str, mentions: list[Mention]) -> bool:
    starts_with_verb = not COOKING_VERBS.isdisjoint(split_words(utterance)[:1])
    if starts_with_verb or any(mention.has_amount for mention in mentions):
        return False
    return ASIDE.search(utterance) is not None or not (mentions or has_action(utterance))
