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
COUNT = rf"[0-9０-９]{{1,3}}|{'|'.join(COUNT_WORDS)}"
RANGE_END = r"(?: ?(?:[-–~〜]|to) ?\d{1,3})?"
SERVINGS = re.compile(
    rf"\b(?:serves|feeds|servings|portions)\W{{1,4}}(?:about )?({COUNT})\b"
    rf"|(?<![\d.])({COUNT}){RANGE_END} ?(?:servings|portions|people|人[分前])"
)


# "For 4" gives servings only after a dish's name; elsewhere it is usually a time.
TITLE_SUFFIX = re.compile(
    rf"[ ,、(（]+(?:(?:for|serves) ({COUNT})(?: people| servings)?"
    rf"|({COUNT}) ?(?:servings|人[分前]))[)）]?$",
    re.IGNORECASE | re.ASCII,
)


def parse_count(text: str) -> int | None:
    count = COUNT_WORDS.get(text.lower()) or int(text)
    return count if 1 <= count <= MAX_SERVINGS else None


def split_title_servings(title: str) -> tuple[str, int | None]:
    """Split "gyoza for 4" and "餃子 4人分" into the dish and its servings."""
    match = TITLE_SUFFIX.search(title)
    servings = parse_count(match[1] or match[2]) if match else None
    return (title[: match.start()], servings) if match and servings else (title, None)


def find_servings(text: str) -> int | None:
    """Return the first number of servings that `text` states, the lower one of a range."""
    match = SERVINGS.search(normalize_text(text))
    return parse_count(match[1] or match[2]) if match else None


def states_only_servings(text: str) -> bool:
    """Return whether the draft's `servings` holds all that `text` says."""
    normalized = normalize_text(text)
    has_one_number = len(re.findall(r"\d+", normalized)) <= 1
    has_other_words = re.search(r"\w", SERVINGS.sub("", normalized)) is not None
    return find_servings(text) is not None and has_one_number and not has_other_words
