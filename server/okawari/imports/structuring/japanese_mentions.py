"""Finds the ingredients that a Japanese sentence names, with their amounts."""

import re
import unicodedata

from okawari.imports.structuring.mentions import Mention
from okawari.imports.vocabulary import JAPANESE, create_alternation

KANJI_DIGITS = {character: value for value, character in enumerate("〇一二三四五六七八九")}
KANJI_POWERS = {"十": 10, "百": 100, "千": 1000}
NATIVE_NUMBERS = {
    "ひとつまみ": "1つまみ",
    "ふたつまみ": "2つまみ",
    "ひとかけ": "1かけ",
    "ひとつ": "1つ",
    "ふたつ": "2つ",
    "みっつ": "3つ",
    "よっつ": "4つ",
}
KANJI_NUMBER = "[一二三四五六七八九十百千]{1,6}"
UNIT = create_alternation(JAPANESE["units"])
SPOON = "(?:大さじ|小さじ|大匙|小匙|カップ)"
NUMBER = r"\d{1,5}(?:\.\d{1,2}|と\d/\d|/\d)?(?:[~〜]\d{1,5})?"
# "4センチに切る" and "3つに分ける" give a size, not an amount.
AMOUNT = (
    rf"(?:{SPOON} ?{NUMBER}杯?|少々|適量|{NUMBER} ?{UNIT}"
    r"(?!(?:くらい|ぐらい|ほど)?[にの]?(?:幅|角|厚|長さ|に[切分割])))"
)
KNOWN_FOOD = (
    rf"{create_alternation(JAPANESE['food_prefixes'])}{{0,2}}{create_alternation(JAPANESE['foods'])}"
    rf"{create_alternation(JAPANESE['food_suffixes'])}{{0,2}}"
)
KATAKANA = "[ァ-ヶー]"
NON_FOOD = create_alternation(JAPANESE["non_foods"])
LINK = r"(?:[をはがも、 ]|だいたい|大体|約|あと|お?茶碗|おたま){0,3}"
MENTION = re.compile(
    rf"(?P<non_food>{NON_FOOD}(?!{KATAKANA}|の素)|水(?:に[さとつ晒浸]|で[洗冷]|を[切き]))"
    rf"|(?:(?P<leading_amount>{AMOUNT})の)?"
    rf"(?P<name>{KATAKANA}{{0,12}}{KNOWN_FOOD}(?:(?<={KATAKANA}){KATAKANA}{{1,12}})?"
    rf"|(?:{KATAKANA}{{2,14}}[一-龠]?|[一-龠]{{1,4}}?)(?={LINK}{AMOUNT})"
    rf"|{KATAKANA}{{3,14}}(?=[をも](?:入れ|加え|かけ|ふ|振|のせ|散ら|添え)))"
    rf"(?:{LINK}(?P<amount>{AMOUNT})(?!の[^み]))?",
    re.IGNORECASE,
)


SHARED_AMOUNT = re.compile(
    rf"(?P<names>(?:{KNOWN_FOOD}[と、・]?){{2,5}}){LINK}"
    rf"(?:(?:各|それぞれ)(?P<prefixed_amount>{AMOUNT})|(?P<suffixed_amount>{AMOUNT})ずつ)"
)


def parse_kanji_number(match: re.Match[str]) -> str:
    total = digit = 0
    for character in match[0]:
        if character in KANJI_POWERS:
            total, digit = total + (digit or 1) * KANJI_POWERS[character], 0
        else:
            digit = KANJI_DIGITS[character]
    return str(total + digit)


def convert_numbers(text: str) -> str:
    """Rewrite amounts in digits, leaving numerals inside words (七味, 三つ葉) unchanged."""
    text = re.sub(create_alternation(NATIVE_NUMBERS), lambda match: NATIVE_NUMBERS[match[0]], text)
    text = re.sub(
        rf"(?:(?<=さじ)|(?<=匙)|(?<=カップ)|(?<=分の)){KANJI_NUMBER}"
        rf"|{KANJI_NUMBER}(?={UNIT}(?!葉)|分の)",
        parse_kanji_number,
        text,
    )
    text = re.sub(r"(\d)分の(\d)", r"\2/\1", text)
    text = re.sub(rf"(?<=\d)({UNIT}?)半(?!分)", r".5\1", text)
    text = re.sub(rf"({SPOON})半分?", r"\g<1>1/2", text)
    text = re.sub(rf"半(?={UNIT})", "1/2", text)
    return re.sub(r"(?<![りの])半分(?![にのは量])", "1/2個", text)


def expand_shared_amount(match: re.Match[str]) -> str:
    """Repeat the amount in 醤油とみりんを大さじ2ずつ for every ingredient."""
    amount = match["prefixed_amount"] or match["suffixed_amount"]
    return "".join(f"{name}{amount}、" for name in re.findall(KNOWN_FOOD, match["names"]))


def find_japanese_mentions(sentence: str) -> list[Mention]:
    text = convert_numbers(unicodedata.normalize("NFKC", sentence))
    text = SHARED_AMOUNT.sub(expand_shared_amount, text)
    return [
        create_mention(match["name"], match["amount"] or match["leading_amount"])
        for match in MENTION.finditer(text)
        if match["name"]
    ]


def create_mention(name: str, amount: str | None) -> Mention:
    """A later sentence can shorten 長ねぎ to ねぎ, and 豚バラ肉 to 豚肉."""
    terms = {name[index:] for index in range(len(name) - 1)} | {
        name,
        "お" + name,
        name.removesuffix("缶"),
    }
    if re.search("肉|^[豚牛鶏](?![がガ乳])", name):
        terms |= {"お肉", name[0] + "肉", name.removesuffix("肉")}
    return Mention(name, f"{name} {amount}" if amount else name, frozenset(terms))
