"""Structured logs that hold no sign-in code, token, email address or text written by a user."""

import json
import logging
import time
import traceback
from datetime import UTC, datetime

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from okawari.settings import Settings

access_logger = logging.getLogger("okawari.access")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[0]:
            # An exception's text can quote the data that caused it, and Celery also passes that
            # text as an argument. Keep the message template, the type and the stack.
            entry["message"] = str(record.msg)
            entry["exception"] = record.exc_info[0].__name__
            entry["stack"] = [
                f"{frame.filename}:{frame.lineno} {frame.name}"
                for frame in traceback.extract_tb(record.exc_info[2])
            ]
        else:
            entry["message"] = record.getMessage()
        return json.dumps(entry)


def configure_logging(settings: Settings) -> None:
    handler = logging.StreamHandler()
    if settings.environment == "production":
        handler.setFormatter(JsonFormatter())
    else:
        handler.setFormatter(logging.Formatter("%(levelname)s %(name)s: %(message)s"))
    logging.basicConfig(level=settings.log_level, handlers=[handler], force=True)
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # uvicorn's access log holds query strings, and Celery's success log holds task results.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("celery.app.trace").setLevel(logging.WARNING)


class AccessLogMiddleware:
    """Logs each request by its route template, since a URL can hold a search or an invite code."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        start_time = time.perf_counter()
        status_code = 500

        async def record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, record_status)
        finally:
            method = scope["method"]
            route = getattr(scope.get("route"), "path", None)
            fields = {
                "method": method,
                "route": route,
                "status": status_code,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            access_logger.info("%s %s %s", method, route, status_code, extra={"fields": fields})
