"""Finds the ingredients that an English sentence names, with their amounts."""

import re
from dataclasses import replace

from okawari.imports.structuring.english_numbers import DIGITS, UNIT, convert_numbers
from okawari.imports.structuring.mentions import Mention
from okawari.imports.structuring.words import (
    COMPOUND_HEADS,
    FOOD_SUFFIXES,
    FOODS,
    KITCHEN_NOUNS,
    TIME_AND_HEAT_UNITS,
    UNITS,
    VAGUE_AMOUNTS,
    VERBS,
    inflect_nouns,
    inflect_verbs,
)
from okawari.imports.vocabulary import ENGLISH, create_alternation

NUMBER = re.compile(rf"(?:{DIGITS})(?:-\d{{1,5}})?")
PHRASE = create_alternation(entry for entry in FOODS | ENGLISH["varieties"] if " " in entry)
TOKEN = re.compile(rf"{NUMBER.pattern}|\b{PHRASE}\b|[^\W\d_]+(?:['-][a-z]+)*|[,.;:!?]")
AMOUNT = rf"\b(?:an?|{NUMBER.pattern}) {UNIT}"
AMOUNT_OF_EACH = re.compile(rf"({AMOUNT}) each(?: of)? ([a-z, ]{{3,60}}? and [a-z]+(?: [a-z]+)?)")
SAME_AMOUNT = re.compile(rf"({AMOUNT})( [a-z, ]{{3,40}} )the same(?: amount)? of")
CONTAINER_SIZE = re.compile(rf"(?<=[\da] )\d{{1,4}}[ -]?{UNIT} (?=(?:can|tin|jar|pack|bag|box))")
# Words after which a noun is an ingredient, even one that no word list has.
ADDING_PHRASES = re.compile(
    r"(?:\badd|(?:stir|fold|mix|throw|toss|tip|pour) in|\bsome"
    r"|(?:top|sprinkle|season|garnish|serve|finish|drizzle)(?: it| them)? (?:with|on|over))$"
)
MODIFIERS = ENGLISH["varieties"] | ENGLISH["descriptors"]
NON_FOODS = (
    ENGLISH["function_words"]
    | inflect_nouns(ENGLISH["counted_nouns"])
    | inflect_verbs(VERBS)
    | KITCHEN_NOUNS
    | TIME_AND_HEAT_UNITS
    | UNITS
    | VAGUE_AMOUNTS
)
CONTAINERS = inflect_nouns(ENGLISH["containers"])
FOOD_CLASSES = inflect_nouns(ENGLISH["food_classes"])
MAX_UNKNOWN_NAME_WORD_COUNT = 3
MAX_NAME_WORD_COUNT = 5


def find_english_mentions(sentence: str) -> list[Mention]:
    text = convert_numbers(sentence.lower().replace("’", "'"))
    tokens = TOKEN.findall(expand_shared_amounts(CONTAINER_SIZE.sub("", text)))
    mentions: list[Mention] = []
    index, previous_unit = 0, ""
    while index < len(tokens):
        amount, name_start = read_amount(tokens, index, previous_unit)
        name, name_end = read_name(
            tokens, name_start, is_announced=announces_food(tokens, index, name_start)
        )
        if not name or is_false_mention(tokens, name_start, name_end, has_amount=bool(amount)):
            index = max(name_end if name else name_start, index + 1)
            continue
        if not amount:
            amount, name_end = read_trailing_amount(tokens, name_end)
        # "The two eggs" restates an amount instead of adding to it.
        is_restated = get_token(tokens, index - 1) == "the"
        mentions.append(replace(create_mention(name, amount), replaces_amount=is_restated))
        previous_unit = amount[-1] if len(amount) > 1 else previous_unit
        index = name_end
    return mentions


def expand_shared_amounts(text: str) -> str:
    """Repeat the amount in "a teaspoon each of cumin and paprika" for every ingredient."""
    text = AMOUNT_OF_EACH.sub(
        lambda match: " ".join(
            f"{match[1]} of {name}," for name in re.split(r",? and |, ", match[2])
        ),
        text,
    )
    return SAME_AMOUNT.sub(r"\1\2\1 of", text)


def get_token(tokens: list[str], index: int) -> str:
    return tokens[index] if 0 <= index < len(tokens) else ""


def skip_tokens(tokens: list[str], index: int, skipped: frozenset[str]) -> int:
    end = min(index + MAX_NAME_WORD_COUNT, len(tokens))
    return next((offset for offset in range(index, end) if tokens[offset] not in skipped), end)


def read_amount(tokens: list[str], index: int, previous_unit: str) -> tuple[list[str], int]:
    """Return the number and unit that start at `index`, and the index of the name after them."""
    token = tokens[index]
    has_number = token in ("a", "an", "another") or NUMBER.fullmatch(token) is not None
    number = token if NUMBER.fullmatch(token) else "1"
    unit_index = skip_tokens(tokens, index + 1, MODIFIERS) if has_number else index
    unit = get_token(tokens, unit_index)
    has_of = get_token(tokens, unit_index + 1) == "of"
    if unit in VAGUE_AMOUNTS and (has_of or unit == "few"):
        return [], unit_index + 1 + has_of
    is_container = unit in CONTAINERS and has_number and has_of
    if is_container or (unit in UNITS and (has_number or has_of)):
        is_measured = has_number or not unit.endswith("s")
        if has_of or get_token(tokens, unit_index + 1) not in ENGLISH["function_words"] | {""}:
            return [number, unit] if is_measured else [], unit_index + 1 + has_of
    if not has_number or (token == "a" and get_token(tokens, index + 1) == "little"):
        return [], index + (token == "some")
    # In "3 tablespoons of soy sauce and 2 of vinegar", the second unit is implied.
    if get_token(tokens, index + 1) == "of" and previous_unit:
        return [number, previous_unit], index + 2
    return [number], index + 1


def announces_food(tokens: list[str], amount_start: int, name_start: int) -> bool:
    """Return whether the amount is followed by an ingredient even if no word list has it."""
    amount = tokens[amount_start:name_start]
    if amount:
        return amount not in (["a"], ["an"], ["another"], ["1"])
    return ADDING_PHRASES.search(" ".join(tokens[max(name_start - 3, 0) : name_start])) is not None


def read_name(tokens: list[str], start: int, *, is_announced: bool) -> tuple[str, int]:
    """Return the name that starts at `start`, or "", and the index after it."""
    start = skip_tokens(tokens, start, ENGLISH["descriptors"])
    end = skip_tokens(tokens, start, MODIFIERS)
    if is_announced:
        limit = end + MAX_UNKNOWN_NAME_WORD_COUNT
        while end < limit and is_unknown_word(get_token(tokens, end)):
            end += 1
    elif is_unknown_word(get_token(tokens, end)) and get_token(tokens, end + 1) in FOODS:
        # A variety that no word list has, such as "holy basil", follows a function word.
        end += get_token(tokens, start - 1) in ("the", "in", "with", "of", "a", "1")
    has_unknown_word = any(map(is_unknown_word, tokens[start:end]))
    if get_token(tokens, end) in FOODS or (
        has_unknown_word and get_token(tokens, end) in FOOD_SUFFIXES
    ):
        end += 1
        while end - start < MAX_NAME_WORD_COUNT and extends_name(tokens, end):
            end += 1
    elif not has_unknown_word:
        return "", start
    words = [word for word in tokens[start:end] if word not in ENGLISH["descriptors"]]
    return " ".join(words), end


def is_unknown_word(token: str) -> bool:
    is_known = token in FOODS or token in NON_FOODS or token in MODIFIERS or token in FOOD_SUFFIXES
    return token[:1].isalpha() and not is_known and not token.endswith(("ly", "ed"))


def extends_name(tokens: list[str], index: int) -> bool:
    previous, token = tokens[index - 1], get_token(tokens, index)
    if token in ("pepper", "peppers"):
        return previous in ("cayenne", "chilli", "chili", "jalapeno", "poblano", "serrano")
    is_verb = token in VERBS and get_token(tokens, index + 1) in ("the", "it", "them", "a")
    return token in COMPOUND_HEADS and previous not in ENGLISH["standalone_foods"] and not is_verb


def is_false_mention(tokens: list[str], start: int, end: int, *, has_amount: bool) -> bool:
    """Reject "cream the butter", "the rice cooker", "no salt" and "put the meat back"."""
    previous, following = get_token(tokens, start - 1), get_token(tokens, end)
    if following in ("cooker", "towel", "knife", "grinder", "pan", "pot", "mixture", "board"):
        return True
    if ("pasta", "water") in ((previous, tokens[start]), (tokens[start], following)):
        return True
    if has_amount:
        return False
    is_verb = (
        tokens[start] in VERBS
        and end == start + 1
        and following in ("the", "it", "them", "in", "together")
    )
    is_generic = previous == "the" and tokens[start] in FOOD_CLASSES
    return (
        (is_verb and previous not in ("the", "some", "of"))
        or is_generic
        or previous in ("no", "without")
    )


def read_trailing_amount(tokens: list[str], index: int) -> tuple[list[str], int]:
    """Read the amount in "the flour, about 200 grams", unless it starts the next ingredient."""
    start = skip_tokens(tokens, index, frozenset([",", "about", "around", "maybe", "like", "just"]))
    number, unit = get_token(tokens, start), get_token(tokens, start + 1)
    if not (NUMBER.fullmatch(number) or number == "a"):
        return [], index
    following = tokens[start + 2 : start + 4]
    if unit == "of" and following[:1] in (["them"], ["those"]):
        return [number], start + 3
    next_token = get_token(tokens, start + 2)
    starts_name = next_token.isalpha() and next_token not in ENGLISH["function_words"]
    ends_clause = following == ["of", "it"] or not (starts_name or next_token == "of")
    if unit in UNITS and ends_clause:
        return ["1" if number == "a" else number, unit], start + 2
    return [], index


def create_mention(name: str, amount: list[str]) -> Mention:
    words = name.split()
    singulars = [re.sub(r"(?<=o)es$|s$", "", word) for word in words]
    terms = inflect_nouns(
        frozenset([name, *words, *singulars, " ".join(words[-2:]), " ".join(singulars)])
    )
    return Mention(name, " ".join([*amount, name]), terms)
