"""Word lists. Each TOML file maps a list name to a string of comma-separated entries."""

import re
import tomllib
from collections.abc import Iterable
from pathlib import Path


def load_word_lists(file_name: str) -> dict[str, frozenset[str]]:
    document = tomllib.loads((Path(__file__).parent / file_name).read_text(encoding="utf-8"))
    return {
        name: frozenset(" ".join(entry.split()) for entry in entries.split(",")) - {""}
        for name, entries in document.items()
    }


def create_alternation(words: Iterable[str]) -> str:
    """Return a regular expression group that matches the longest of `words`."""
    longest_first = sorted(words, key=lambda word: (-len(word), word))
    return f"(?:{'|'.join(map(re.escape, longest_first))})"


ENGLISH = load_word_lists("english.toml")
JAPANESE = load_word_lists("japanese.toml")
