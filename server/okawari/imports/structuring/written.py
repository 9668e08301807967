"""Builds a draft from written lines: pasted text or a recognized page."""

import re
from dataclasses import replace

from okawari.imports.structuring.draft import Draft
from okawari.imports.structuring.lines import Line, Marker, split_lines
from okawari.imports.structuring.roles import Role, assign_roles
from okawari.imports.structuring.servings import (
    find_servings,
    split_title_servings,
    states_only_servings,
)
from okawari.imports.structuring.spoken import list_mentioned_ingredients, structure_transcript
from okawari.imports.structuring.titles import clean_title, find_title_index

SENTENCE_BOUNDARY = re.compile(r"(?<=[a-z)]{3}[.!])\s+(?=[A-Z])|(?<=。)(?![）)]|$)")
HEADING_DETAIL = re.compile(r"[(（]|\d|\bfor\b", re.IGNORECASE)


def structure_text(text: str) -> Draft:
    lines = split_lines(text)
    draft = structure_lines(lines)
    if draft.ingredients:
        return draft
    # A chat message names its ingredients inside its sentences, as speech does.
    if draft.steps:
        return replace(draft, ingredients=list_mentioned_ingredients("\n".join(draft.steps)))
    message_draft = structure_transcript(draft.note)
    if len(message_draft.ingredients) < 2:
        return draft
    return replace(message_draft, title=draft.title or message_draft.title, servings=draft.servings)


def structure_lines(lines: list[Line]) -> Draft:
    draft = Draft()
    title_index = find_title_index(lines)
    note_lines: list[str] = []
    if title_index is not None:
        draft.title, servings = split_title_servings(clean_title(lines[title_index].text))
        draft.servings = servings or find_servings(lines[title_index].text)
        note_lines = [line.text for line in lines[:title_index]]
        lines = lines[title_index + 1 :]

    step_prefix = ""
    step_lines: list[Line] = []
    for line, role in zip(lines, assign_roles(lines), strict=True):
        match role:
            case Role.INGREDIENT:
                draft.ingredients.append(line.text)
                if line.is_doubtful:
                    draft.doubtful_lines.append(line.text)
            case Role.INGREDIENT_SECTION:
                draft.ingredients.append(format_section(line.text))
            case Role.STEP_SECTION:
                step_prefix += format_section(line.text) + " "
            case Role.STEP:
                step_lines.append(replace(line, text=step_prefix + line.text))
                step_prefix = ""
            case Role.HEADING:
                note_lines += extract_heading_detail(line.text)
            case Role.NOTE:
                note_lines.append(line.text)
    if step_prefix:
        note_lines.append(step_prefix.strip())

    for line in step_lines:
        is_only_paragraph = len(step_lines) == 1 and line.marker is Marker.NONE
        steps = SENTENCE_BOUNDARY.split(line.text) if is_only_paragraph else [line.text]
        draft.steps += steps
        draft.doubtful_lines += steps if line.is_doubtful else []
    add_note(draft, note_lines)
    return draft


def format_section(text: str) -> str:
    return text.strip(":：【】[]<>＜＞〈〉《》 ") + ":"


def extract_heading_detail(heading: str) -> list[str]:
    """Return the "(2人分)" of "材料(2人分)": a heading's other words carry no information."""
    match = HEADING_DETAIL.search(heading)
    return [heading[match.start() :]] if match else []


def add_note(draft: Draft, note_lines: list[str]) -> None:
    kept_lines: list[str] = []
    for text in note_lines:
        servings = find_servings(text)
        draft.servings = draft.servings or servings
        if servings != draft.servings or not states_only_servings(text):
            kept_lines.append(text)
    draft.note = "\n".join(kept_lines)
