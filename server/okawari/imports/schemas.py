from datetime import date
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from fastapi import UploadFile
from pydantic import AfterValidator, Field, StringConstraints

from okawari.schemas import Schema

MAX_TEXT_LENGTH = 30_000
MAX_IMAGE_COUNT = 4

list_time_zones = cache(available_timezones)


def require_known_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise ValueError("expected an IANA time zone name such as Asia/Tokyo")
    return name


TimeZoneName = Annotated[str, AfterValidator(require_known_time_zone)]
ImportedText = Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH, pattern=r"\S")]


class TextImportRequest(Schema):
    text: ImportedText


class VoiceImportRequest(Schema):
    transcript: ImportedText


class PhotoImportRequest(Schema):
    images: list[UploadFile] = Field(min_length=1, max_length=MAX_IMAGE_COUNT)
    time_zone: TimeZoneName
    idempotency_key: str = Field(min_length=1, max_length=100)


class RecipeDraft(Schema):
    title: str
    servings: int | None
    ingredients: list[str] = Field(description='A line that ends with ":" is a section heading.')
    steps: list[str]
    note: str
    doubtful_lines: list[str] = Field(description="Ingredients and steps that may be misread.")


class ImportQuota(Schema):
    month: str
    used_count: int
    remaining_count: int
    limit: int
    resets_on: date


class PhotoImportResponse(Schema):
    draft: RecipeDraft
    quota: ImportQuota | None = Field(description="Null for a guest, whose device keeps the count.")
