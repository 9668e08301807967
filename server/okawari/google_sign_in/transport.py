import time
from http import HTTPStatus
from typing import Protocol

from google.auth.transport import Response
from google.auth.transport.requests import Request

# Google publishes a key days before it signs with it.
CACHE_LIFETIME_SECONDS = 3600
TIMEOUT_SECONDS = 5


class CertificateTransport(Protocol):
    """How google-auth fetches the certificates that sign ID tokens."""

    def __call__(self, url: str, method: str) -> Response: ...


class CachingTransport:
    """Keeps a successful response, since google-auth asks for the certificates on every call."""

    def __init__(self) -> None:
        self._request = Request()
        self._response: Response | None = None
        self._expires_at = 0.0

    def __call__(self, url: str, method: str) -> Response:
        if self._response is not None and time.monotonic() < self._expires_at:
            return self._response
        response: Response = self._request(url, method=method, timeout=TIMEOUT_SECONDS)
        if response.status == HTTPStatus.OK:
            self._response = response
            self._expires_at = time.monotonic() + CACHE_LIFETIME_SECONDS
        return response
