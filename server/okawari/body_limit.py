from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE
MULTIPART_OVERHEAD_BYTES = 64 * KILOBYTE
DEFAULT_MAX_BODY_BYTES = 512 * KILOBYTE
MAX_BODY_BYTES_BY_PATH_PREFIX = {
    "/sync/push": 10 * MEGABYTE,
    "/sync/migrate": 10 * MEGABYTE,
    "/media/": 30 * MEGABYTE + MULTIPART_OVERHEAD_BYTES,
    "/imports/photo": 4 * 15 * MEGABYTE + MULTIPART_OVERHEAD_BYTES,
}


def get_max_body_bytes(path: str) -> int:
    for prefix, max_bytes in MAX_BODY_BYTES_BY_PATH_PREFIX.items():
        if path.startswith(prefix):
            return max_bytes
    return DEFAULT_MAX_BODY_BYTES


class BodyLimitMiddleware:
    """Refuses an oversized body by its Content-Length, or as soon as a chunked one exceeds it."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        max_bytes = get_max_body_bytes(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                # FastAPI converts any other exception from reading the body into a 400.
                raise HTTPException(413, f"The request body must not exceed {max_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self._app(scope, receive_within_limit, send)
