"""The ingredients that sentences name, and their merging into a list."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Mention:
    name: str
    # The ingredient line, which is `name` when no amount was given.
    line: str
    # The terms by which a later sentence can refer to this ingredient.
    terms: frozenset[str]

    @property
    def has_amount(self) -> bool:
        return self.line != self.name


def merge_mentions(mentions: list[Mention]) -> list[str]:
    """List each amount, and each ingredient that is never given one."""
    lines: list[str] = []
    known_terms: set[str] = set()
    unmeasured_indexes: dict[str, int] = {}
    for mention in mentions:
        if mention.has_amount and mention.name in unmeasured_indexes:
            lines[unmeasured_indexes.pop(mention.name)] = mention.line
        elif mention.has_amount:
            lines.append(mention.line)
        elif mention.name not in known_terms:
            unmeasured_indexes[mention.name] = len(lines)
            lines.append(mention.line)
        known_terms |= mention.terms | {mention.name}
    return lines
