import unicodedata

KATAKANA_TO_HIRAGANA = {
    code_point: code_point - ord("ァ") + ord("ぁ") for code_point in range(ord("ァ"), ord("ヶ") + 1)
}


def normalize_name(name: str) -> str:
    """Return the key under which two names count as the same, as the app's normalizeName does."""
    folded = unicodedata.normalize("NFKC", name).translate(KATAKANA_TO_HIRAGANA)
    return " ".join(folded.split()).lower()
