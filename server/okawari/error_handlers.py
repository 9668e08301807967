import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from okawari.errors import (
    ApiError,
    InternalError,
    InvalidRequestError,
    NotFoundError,
    RequestTooLargeError,
    ServiceUnavailableError,
    describe_validation_errors,
)

logger = logging.getLogger(__name__)

OUTAGE_ERRORS = (OperationalError, InterfaceError, PoolTimeoutError, RedisError, BrokerError)
ERROR_CLASSES_BY_STATUS: dict[int, type[ApiError]] = {
    404: NotFoundError,
    413: RequestTooLargeError,
}


def convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        return InvalidRequestError(describe_validation_errors(error.errors()))
    if isinstance(error, OUTAGE_ERRORS):
        logger.warning("A backing service is unavailable: %s", type(error).__name__)
        return ServiceUnavailableError("The database or Redis is unavailable; retry later")
    return InternalError("Unexpected server error")


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    api_error = convert_to_api_error(error)
    headers = {}
    if api_error.retry_after_seconds is not None:
        headers["Retry-After"] = str(api_error.retry_after_seconds)
    if api_error.status_code == 401:
        headers["WWW-Authenticate"] = "Bearer"
    return JSONResponse(api_error.to_response().model_dump(), api_error.status_code, headers)


async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    error_class = ERROR_CLASSES_BY_STATUS.get(error.status_code, InvalidRequestError)
    body = error_class(error.detail).to_response().model_dump()
    return JSONResponse(body, error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    for error_class in (ApiError, RequestValidationError, *OUTAGE_ERRORS, Exception):
        app.add_exception_handler(error_class, handle_error)
    app.exception_handler(HTTPException)(handle_http_exception)
