"""Rules for one Japanese utterance: its fillers, and whether it is a title, a step or an aside."""

import re

from okawari.imports.structuring.japanese_mentions import SPOON, UNIT, find_japanese_mentions
from okawari.imports.structuring.mentions import Mention
from okawari.imports.structuring.words import JAPANESE_VERB
from okawari.imports.vocabulary import JAPANESE

HESITATION = re.compile(
    r"(?:えー+っ?と|ええと|えっとな?|えっとね|あのー+|うーん|えー+|んー+)[ねー]?[、 ]?"
)
LEADING_FILLERS = re.compile(
    r"(?:(?:はい|じゃあ|それじゃあ?|それでは|では|それで|そしたら|そして|それから|ほんで|ほな|さて|さあ|よし"
    r"|まあ|あのね|なんか|あとは|あと|どうも|で(?![きしす])|あっ?(?=[、 ]))[、 ]?)+"
)
NUMBER = r"[\d０-９一二三四五六七八九十百半/.]{1,6}"
MEASURE = rf"(?:{UNIT}|分|秒|時間|度)"
CORRECTION = re.compile(
    rf"(?P<old_spoon>{SPOON})?{NUMBER}(?P<old_measure>{MEASURE})?"
    r"(?:[、。\s]{0,2}(?:あっ?|いや|違う|ちがう|ちゃう|じゃなくて|じゃない|ではなく|間違えた|ごめん|やっぱり?)){1,4}"
    rf"[、。\s]{{0,2}}(?P<new_spoon>{SPOON})?(?P<new>{NUMBER})(?P<new_measure>{MEASURE})?"
    r"(?:やな|だな|だね|かな|ですね|でした|だった)?"
)
# A recognizer that adds no punctuation still ends each polite sentence with ます or です.
UTTERANCE_BOUNDARY = re.compile(
    r"\n|(?<=[。！？!?])|(?<=[まで]す)(?![。！？!?、かがけねよのしとっ])"
)
TITLE_PREFIX = r"(?:(?:今日|きょう|今夜|今晩|今回|本日)(?:の[^は]{1,6})?は、?)"
TITLES = [
    re.compile(pattern)
    for pattern in (
        r"(?:.{0,60}(?:んで|ので|から|けど|は)、?)?(?P<title>[^、。]{2,25}?)"
        r"(?:を?(?:作り(?:ま|たい)|作る|作って(?:い|み)|作ろ|つくりま|つくる)|の(?:作り方|レシピ))",
        rf"{TITLE_PREFIX}(?P<title>[^、。]{{2,25}}?)(?:に[しす]|で[ーす]|だよ|。|$)",
        r"(?:これが|これで|以上、?)(?:うちの|我が家の)?(?P<title>[^、。]{2,25}?)(?:の完成|の出来上がり|です|でした)",
        r"(?P<title>[^、。を]{2,20}?)の(?:完成|出来上がり|できあがり)",
    )
]
# These forms also occur in steps, so they give a title only before the first step.
OPENING_TITLES = [
    re.compile(r"(?P<title>[^、。]{2,15}?)を?(?:やり|いき)ます"),
    re.compile(r"(?P<title>[^、。\d]{1,12}[^ぁ-ん、。\d])(?:です|ね)?。?$"),
]
NON_TITLE = re.compile(
    r"完成|出来上が|できあが|終わり|ポイント|コツ|大事|^(?:タレ|たれ|ソース|生地)$|を|[てい]$|材料|録音|テスト"
)
LIST_INTRODUCTION = re.compile(r"材料|用意する|使うの")
ASIDE = re.compile(
    r"[?？]|ありがと|ごめん|ちょっと待|宿題|昨日|明日|この前|前回|ないでね|危ない|あぶない|電話|テレビ|どこ|買[っいわ]"
    r"|(?:いい|良い)(?:感じ|匂い|におい|香り)(?![にが])|美味しそう|おいしそう|好きなん|お腹|そういえば|切れて|昔"
)


def format_correction(match: re.Match[str]) -> str:
    if match["new_spoon"] or match["new_measure"]:
        return f"{match['new_spoon'] or ''}{match['new']}{match['new_measure'] or ''}"
    return f"{match['old_spoon'] or ''}{match['new']}{match['old_measure'] or ''}"


def split_utterances(transcript: str) -> list[str]:
    text = HESITATION.sub("", transcript)
    # The second pass applies a correction of a correction.
    text = CORRECTION.sub(format_correction, CORRECTION.sub(format_correction, text))
    return UTTERANCE_BOUNDARY.split(text)


def remove_fillers(utterance: str) -> str:
    text = utterance.strip(" 　、")
    fillers = LEADING_FILLERS.match(text)
    return text[fillers.end() :] if fillers else text


def find_title(utterance: str, *, is_opening: bool) -> tuple[str, str] | None:
    """Return the dish that `utterance` announces, and the words before the announcement."""
    for pattern in [*TITLES, *OPENING_TITLES] if is_opening else TITLES:
        match = pattern.match(utterance)
        if match and is_dish_name(match["title"]):
            preamble = re.sub(TITLE_PREFIX, "", utterance[: match.start("title")])
            remainder = preamble + utterance[match.end() :].lstrip("すまーしたうきとい思。！!よね")
            return match["title"], remainder if len(remainder) > 6 else ""
    return None


def is_dish_name(text: str) -> bool:
    mentions = find_japanese_mentions(text)
    has_amount = any(mention.has_amount for mention in mentions)
    return not has_amount and text not in JAPANESE["foods"] and not NON_TITLE.search(text)


def starts_with_correction(utterance: str) -> bool:
    return re.match(r"やっぱり?|いや|違う|間違え|訂正", utterance) is not None


def introduces_list(utterance: str) -> bool:
    return LIST_INTRODUCTION.search(utterance) is not None


def has_action(utterance: str) -> bool:
    return (
        JAPANESE_VERB.search(re.sub(r"油揚げ|厚揚げ|\dかけ|[一と]かけ", "", utterance)) is not None
    )


def is_aside(utterance: str, mentions: list[Mention]) -> bool:
    if any(mention.has_amount for mention in mentions):
        return False
    return ASIDE.search(utterance) is not None or not (mentions or has_action(utterance))
