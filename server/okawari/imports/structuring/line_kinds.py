"""Classifies one line by its own text, without its neighbours."""

import re
from enum import Enum, auto

from okawari.imports.structuring.words import (
    FOODS,
    JAPANESE_VERB,
    TIME_AND_HEAT_UNITS,
    UNITS,
    VAGUE_AMOUNTS,
    VERBS,
    contains_food,
    is_japanese,
    normalize_text,
    split_words,
)
from okawari.imports.vocabulary import ENGLISH, JAPANESE, create_alternation


class Kind(Enum):
    INGREDIENTS_HEADING = auto()
    STEPS_HEADING = auto()
    NOTES_HEADING = auto()
    SUBHEADING = auto()
    METADATA = auto()  # a time, a yield, a source or a labelled remark
    MEASURED = auto()  # has an amount
    INSTRUCTION = auto()
    PROSE = auto()
    FRAGMENT = auto()  # short, with neither an amount nor a verb


INGREDIENT_LABELS = (
    r"ingredients?(?: list| needed)?|(?:what )?you(?:'ll| will)? need|shopping list|need"
    r"|材料|食材|用意するもの|ざいりょう"
)
STEP_LABELS = (
    r"(?:cooking )?(?:method|directions?|instructions?)|steps?|preparation|procedure|process"
    r"|how to(?: make| cook)?(?: it)?|what to do|to make"
    r"|作り方|作りかた|つくり方|つくりかた|手順|調理手順|調理方法|調理|工程|下?準備|下ごしらえ"
)
NOTE_LABELS = (
    r"(?:side |cook's |chef's |recipe )?(?:notes?|tips?)|comments?|variations?|sources?|based on"
    r"|references?|credits?|links?|nutrition(?: facts)?|equipment|tools|info|storage|tags?"
    r"|contributors?|contribution|description|author|p\.?s\.?"
    r"|メモ|備考|(?:コツ・?)?ポイント|コツ|コメント|参考.{0,8}|出典|写真|補足|注意点?|感想|目安|道具"
)
HEADINGS = {
    kind: re.compile(
        rf"\W*(?:{labels})(?:\W*(?:\(.*\)|for\b.{{0,30}}|\d.{{0,4}}[人個枚台]\w*))?\W*"
    )
    for kind, labels in [
        (Kind.INGREDIENTS_HEADING, INGREDIENT_LABELS),
        (Kind.STEPS_HEADING, STEP_LABELS),
        (Kind.NOTES_HEADING, NOTE_LABELS),
    ]
}
REMARK = re.compile(rf"\W*(?:{NOTE_LABELS})\s*:\s*\S|※|p\.?s\.?\s|per serving")
METADATA = re.compile(
    r"\W*(?:(?:prep\w*|cook\w*|bak\w+|total|active|rest\w*|wait\w*|chill\w*) ?time\b"
    r"|(?:prep|cook|total|active|time[a-z ]*|difficulty|category|course|cuisine|calories|from|date)"
    r" ?:|(?:serves|makes|yields?|feeds|servings?|portions?)\W+(?:about |approx\W+|up to )?"
    r"(?:\d|one|two|three|four|six|eight|an? )|yields?\b|ready in\b"
    r"|(?:for )?\d[\d–-]* (?:servings?|portions?|people)\W*$|for \d+\W*$"
    r"|(?:adapted |recipe |taken )from\b|from the kitchen of\b|sent from my\b"
    r"|(?:k?cals?|calories|protein|carbs|sodium)\W+\d|\d+ ?(?:k?cals?|calories)\b"
    r"|(?:調理|所要)時間|(?:分量\W*)?[\d一二三四五六][\d~〜-]*\s?人[分前]\W*$)"
    r"|(?:https?://|www\.)\S+$|\S+\.(?:com|org|net)\S*$|(?:#\w+\s*)+$"
)
SUBHEADING = re.compile(
    r"for (?:the )?[a-z' -]{3,30}$|to (?:serve|finish|garnish|decorate)$"
    r"|[【\[<〈《].{1,20}[】\]>〉》]$|\(?[ab]\)?$|(?:合わせ)?調味料$|(?:たれ|タレ|下味|衣|具材?|生地|トッピング)$"
    r"|(?:sauce|filling|topping|dough|crust|base|glaze|icing|frosting|marinade|dressing|batter"
    r"|garnish|(?:[a-z]+ ){1,2}ingredients)$"
)
NUMBER_WORDS = "one|two|three|four|five|six|seven|eight|nine|ten|twelve|half|quarter"
UNIT = create_alternation(UNITS)
LEADING_AMOUNT = re.compile(
    rf"\W*(?:about |approx\W+)?(?:\d|(?:{NUMBER_WORDS})\b)"
    rf"|(?:an? )?(?:(?:small|large|big|good|generous) )?{create_alternation(UNITS | VAGUE_AMOUNTS)}"
    r" o[f']|(?:a )?(?:pinch|dash|handful|bunch|few|couple)\b|(?:juice|zest|rind) (?:of|from|and)\b"
)
TRAILING_AMOUNT = re.compile(
    rf"(?:\d ?{UNIT}\.?|[|:x×-] ?(?:about )?\d[\d./⁄ ]{{0,6}}|to taste\.?)(?: ?\([^()]*\))?$"
)
LEADING_DURATION = re.compile(
    rf"\W*(?:about )?\d(?:[\d./ –-]|to){{0,8}}(?:{create_alternation(TIME_AND_HEAT_UNITS)}\b|°)"
    r"|\d{3} ?[cf]\b"
)
JAPANESE_AMOUNT = re.compile(
    rf"[\d一二三四五半] ?{create_alternation(JAPANESE['units'])}|[大小](?:さじ|匙)? ?\d|[大小]さじ"
    rf"|カップ ?\d|{create_alternation(JAPANESE['vague_amounts'])}|[x× ]\d[\d./]{{0,4}}$"
)
JAPANESE_SENTENCE_END = re.compile(
    r"(?:[。!]|ます|ません|です|ください|する|[ぁ-ん一-龠][るくすむぐぶ]|完成|出来上がり|できあがり|投入|ok)$"
)
PARENTHESES = re.compile(r"\([^()]*\)")
MAX_FRAGMENT_WORD_COUNT = 8
MAX_JAPANESE_FRAGMENT_LENGTH = 22
# Bounds the cost of the patterns on a long line, whose start decides its kind.
MAX_CLASSIFIED_LENGTH = 300


def classify_line(text: str) -> Kind:
    normalized = normalize_text(text[:MAX_CLASSIFIED_LENGTH])
    for kind, pattern in HEADINGS.items():
        if len(normalized) < 60 and pattern.fullmatch(normalized):
            return kind
    if REMARK.match(normalized) or METADATA.match(normalized):
        return Kind.METADATA
    if SUBHEADING.match(normalized) or (normalized.endswith(":") and len(normalized) <= 40):
        return Kind.SUBHEADING
    return classify_japanese(normalized) if is_japanese(text) else classify_english(normalized)


def is_remark(text: str) -> bool:
    return REMARK.match(normalize_text(text[:MAX_CLASSIFIED_LENGTH])) is not None


def classify_english(text: str) -> Kind:
    main_text = PARENTHESES.sub("", text).strip()
    words = split_words(main_text)
    if LEADING_DURATION.match(text):
        return Kind.INSTRUCTION
    if starts_with_typewritten_one(words) and contains_food(text):
        return Kind.MEASURED
    if LEADING_AMOUNT.match(text) and words:
        is_sentence = len(words) > 20 or (text[0].isalpha() and not contains_food(text))
        return Kind.PROSE if is_sentence and len(words) > 5 else Kind.MEASURED
    if starts_with_instruction(words):
        return Kind.INSTRUCTION
    if TRAILING_AMOUNT.search(text) and len(words) <= MAX_FRAGMENT_WORD_COUNT:
        return Kind.MEASURED
    is_sentence = len(words) > 3 and main_text.endswith(".")
    if (
        len(words) > MAX_FRAGMENT_WORD_COUNT
        or is_sentence
        or not ENGLISH["pronouns"].isdisjoint(words)
    ):
        return Kind.PROSE
    return Kind.FRAGMENT


def starts_with_typewritten_one(words: list[str]) -> bool:
    """Many typewriters have no numeral 1. "I CAN BEANS" is an amount, and "I can add" is not."""
    return words[:1] == ["i"] and not UNITS.isdisjoint(words[1:2]) and VERBS.isdisjoint(words[2:3])


def starts_with_instruction(words: list[str]) -> bool:
    if not words:
        return False
    if words[0] in ENGLISH["sentence_openers"] or words[0] == "oven":
        return words[0] == "oven" or not VERBS.isdisjoint(words[1:])
    if words[0] not in VERBS:
        return False
    # "Brown sugar" and "cream cheese" start with a word that is also a verb.
    is_also_noun = words[0] in FOODS or words[0] in ENGLISH["varieties"]
    if not is_also_noun:
        return True
    return len(words) > 1 and (words[1] in ("the", "in", "together", "with") or "and" in words[2:4])


def classify_japanese(text: str) -> Kind:
    main_text = PARENTHESES.sub("", text).strip()
    has_amount = JAPANESE_AMOUNT.search(text) is not None
    if re.match(r"[^:。、を]{1,20}:", main_text) and not main_text.endswith("。"):
        return Kind.MEASURED
    has_verb = JAPANESE_VERB.search(main_text) is not None
    is_sentence = "を" in main_text or JAPANESE_SENTENCE_END.search(main_text) is not None
    if is_sentence and has_verb:
        return Kind.INSTRUCTION
    if has_amount and "を" not in main_text:
        return Kind.MEASURED
    if re.search(r"\d(?:分|秒|時間|度|°c)", main_text) and has_verb:
        return Kind.INSTRUCTION
    is_long = len(main_text) > MAX_JAPANESE_FRAGMENT_LENGTH
    return Kind.PROSE if is_long or (is_sentence and len(main_text) > 6) else Kind.FRAGMENT
