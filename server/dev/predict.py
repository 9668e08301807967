"""Runs a production importer on JSON lines: `python -m dev.predict text|voice|photo`."""

import argparse
import json
import sys
from pathlib import Path

from okawari.errors import ApiError
from okawari.imports.service import normalize_photo
from okawari.imports.structuring.draft import Draft
from okawari.imports.structuring.spoken import structure_transcript
from okawari.imports.structuring.written import structure_text
from okawari.imports.tasks import load_recognizer


def extract_draft(kind: str, case: dict[str, str]) -> Draft | None:
    if kind == "text":
        return structure_text(case["text"])
    if kind == "voice":
        return structure_transcript(case["text"])
    try:
        with Path(case["path"]).open("rb") as file:
            image = normalize_photo(file)
    except (OSError, ApiError) as error:
        print(f"{case['path']}: {error}", file=sys.stderr)
        return None
    return load_recognizer().extract_recipe([image])


def format_prediction(draft: Draft | None) -> dict[str, object]:
    if draft is None:
        return {}
    return {
        "title": draft.title,
        "servings": draft.servings,
        # The editor turns a heading into the section of the rows below it, not into a row.
        "ingredients": [line for line in draft.ingredients if not line.endswith(":")],
        "steps": draft.steps,
        "note": draft.note,
        "doubtfulLines": draft.doubtful_lines,
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("kind", choices=["text", "voice", "photo"])
    kind = parser.parse_args().kind
    for line in sys.stdin:
        print(json.dumps(format_prediction(extract_draft(kind, json.loads(line)))), flush=True)


if __name__ == "__main__":
    main()
