"""The ingredients that sentences name, and their merging into a list."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Mention:
    name: str
    # The ingredient line, which is `name` when no amount was given.
    line: str
    # The terms by which a later sentence can refer to this ingredient.
    terms: frozenset[str]
    replaces_amount: bool = False

    @property
    def has_amount(self) -> bool:
        return self.line != self.name


def merge_mentions(mentions: list[Mention]) -> list[str]:
    """List each amount, and each ingredient that is never given one."""
    merged: list[Mention] = []
    indexes_by_term: dict[str, int] = {}
    for mention in mentions:
        index = indexes_by_term.get(mention.name)
        if index is None:
            index = len(merged)
        elif not mention.has_amount:
            continue
        elif not mention.replaces_amount and (
            merged[index].has_amount or merged[index].name not in mention.terms
        ):
            index = len(merged)
        merged[index : index + 1] = [mention]
        indexes_by_term |= dict.fromkeys(mention.terms, index)
    return [mention.line for mention in merged]
