import re
from asyncio import get_running_loop
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope

CODE_PATTERN = re.compile(r"\d{6}")


class MailSink:
    """A local SMTP server that keeps the last message to each address and delivers nothing."""

    def __init__(self, on_code: Callable[[str, str], None] | None = None) -> None:
        self.messages_by_address: dict[str, EmailMessage] = {}
        self._on_code = on_code

    def get_code(self, address: str) -> str | None:
        message = self.messages_by_address.get(address)
        match = CODE_PATTERN.search(message.get_content()) if message else None
        return match[0] if match else None

    # aiosmtpd finds the handler by this name.
    async def handle_DATA(self, _server: SMTP, _session: object, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for address in envelope.rcpt_tos:
            self.messages_by_address[address] = message
            if self._on_code and (code := self.get_code(address)):
                self._on_code(address, code)
        return "250 OK"

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[int]:
        """Accept mail on a free loopback port, which is yielded."""
        server = await get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost"), "127.0.0.1", 0
        )
        try:
            yield server.sockets[0].getsockname()[1]
        finally:
            server.close()
