import re

from okawari.imports.structuring.words import normalize_text

MAX_SERVINGS = 50
COUNT_WORDS = {
    word: count
    for words in (
        ["one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten"],
        "一二三四五六七八九十",
    )
    for count, word in enumerate(words, start=1)
}
COUNT = rf"\d{{1,3}}|{'|'.join(COUNT_WORDS)}"
RANGE_END = r"(?: ?(?:[-–~〜]|to) ?\d{1,3})?"
SERVINGS = re.compile(
    rf"\b(?:serves|feeds|servings|portions)\W{{1,4}}(?:about )?({COUNT})\b"
    rf"|(?<![\d.])({COUNT}){RANGE_END} ?(?:servings|portions|people|人[分前])"
)


def find_servings(text: str) -> int | None:
    """Return the first number of servings that `text` states, the lower one of a range."""
    match = SERVINGS.search(normalize_text(text))
    if match is None:
        return None
    count_text = match[1] or match[2]
    count = COUNT_WORDS.get(count_text) or int(count_text)
    return count if 1 <= count <= MAX_SERVINGS else None


def states_only_servings(text: str) -> bool:
    """Return whether the draft's `servings` holds all that `text` says."""
    normalized = normalize_text(text)
    has_one_number = len(re.findall(r"\d+", normalized)) <= 1
    has_other_words = re.search(r"\w", SERVINGS.sub("", normalized)) is not None
    return find_servings(text) is not None and has_one_number and not has_other_words
