"""The API's errors. Defining a subclass of ApiError adds its code to the OpenAPI document."""

import math
from collections.abc import Iterable, Mapping
from itertools import islice
from typing import Any, ClassVar

from pydantic import Field
from pydantic.config import JsonDict

from okawari.schemas import Schema

MAX_DESCRIBED_ERROR_COUNT = 5
MAX_LOCATION_LENGTH = 100

error_codes: set[str] = set()


def add_error_code_enum(json_schema: JsonDict) -> None:
    json_schema["enum"] = [*sorted(error_codes)]


class ErrorResponse(Schema):
    code: str = Field(json_schema_extra=add_error_code_enum)
    message: str
    retry_after_seconds: int | None = None


class ApiError(Exception):
    """An error with a stable `code` for the app and a technical `message`."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init_subclass__(cls) -> None:
        error_codes.add(cls.code)

    def __init__(self, message: str, *, retry_after_seconds: float | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.retry_after_seconds = (
            None if retry_after_seconds is None else max(1, math.ceil(retry_after_seconds))
        )

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(
            code=self.code, message=self.message, retry_after_seconds=self.retry_after_seconds
        )


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    """The resource does not exist, or the user may not know that it does."""

    status_code = 404
    code = "not_found"


class RequestTooLargeError(ApiError):
    status_code = 413
    code = "request_too_large"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


def describe_validation_errors(errors: Iterable[Mapping[str, Any]]) -> str:
    """Name each invalid field and its constraint. The result is ASCII and omits the input."""
    descriptions = (
        f"{'.'.join(map(str, error['loc']))[:MAX_LOCATION_LENGTH]}: {error['msg']}"
        for error in islice(errors, MAX_DESCRIBED_ERROR_COUNT)
    )
    return "; ".join(descriptions).encode("unicode_escape").decode("ascii")
