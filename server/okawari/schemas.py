import re
from datetime import date
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

CALENDAR_DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")


class Schema(BaseModel):
    """Base of every request and response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def require_calendar_date_format(value: object) -> object:
    """Refuse the timestamps and numbers that pydantic would convert to a date."""
    if isinstance(value, date) or (
        isinstance(value, str) and CALENDAR_DATE_PATTERN.fullmatch(value)
    ):
        return value
    raise ValueError("expected a date in the format YYYY-MM-DD")


# PostgreSQL stores neither NUL nor an unpaired surrogate. A pattern constraint refuses both.
StorableText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
CalendarDate = Annotated[date, BeforeValidator(require_calendar_date_format)]
