"""Sign-in codes. Nothing here reads `users`, so no response reveals whether an account exists."""

import asyncio
import secrets
import unicodedata
from datetime import UTC, datetime, timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from okawari.auth.errors import (
    CodeExpiredError,
    CodeIncorrectError,
    ResendTooSoonError,
    SignInLockedError,
)
from okawari.auth.models import SignInCode
from okawari.errors import ApiError

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_WRONG_GUESS_COUNT = 5
MAX_DAILY_FAILURE_COUNT = 10
FAILURE_WINDOW = timedelta(days=1)


def get_lock_error(sign_in_code: SignInCode, now: datetime) -> SignInLockedError | None:
    if sign_in_code.first_failure_at is None:
        return None
    remaining = sign_in_code.first_failure_at + FAILURE_WINDOW - now
    if sign_in_code.daily_failure_count < MAX_DAILY_FAILURE_COUNT or remaining <= timedelta():
        return None
    return SignInLockedError(
        f"Email sign-in is locked after {MAX_DAILY_FAILURE_COUNT} wrong codes in one day",
        retry_after_seconds=remaining.total_seconds(),
    )


async def issue_code(session: AsyncSession, email: str) -> str:
    """Replace the address's code and return the new one. Only its hash is stored."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, code)
    now = datetime.now(UTC)
    # The no-op update locks and returns an existing row.
    upsert = (
        insert(SignInCode)
        .values(email=email, sent_at=now - RESEND_INTERVAL)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_={"email": email})
        .returning(SignInCode)
    )
    sign_in_code = (await session.scalars(upsert)).one()
    if lock_error := get_lock_error(sign_in_code, now):
        raise lock_error
    remaining = sign_in_code.sent_at + RESEND_INTERVAL - now
    if remaining > timedelta():
        raise ResendTooSoonError(
            f"A code was sent to this address less than {RESEND_INTERVAL.seconds} s ago",
            retry_after_seconds=remaining.total_seconds(),
        )
    sign_in_code.code_hash = code_hash
    sign_in_code.sent_at = now
    sign_in_code.wrong_guess_count = 0
    return code


async def consume_code(session: AsyncSession, email: str, code: str) -> ApiError | None:
    """Use up the code, or count the failure.

    The error is returned and not raised, because the caller must commit the failure counts.
    """
    sign_in_code = await session.get(SignInCode, email, with_for_update=True)
    now = datetime.now(UTC)
    if sign_in_code and (lock_error := get_lock_error(sign_in_code, now)):
        return lock_error
    if not sign_in_code or not sign_in_code.code_hash or sign_in_code.sent_at + CODE_LIFETIME < now:
        return CodeExpiredError("This address has no usable code; request a new one")
    digits = "".join(unicodedata.normalize("NFKC", code).split())
    if await asyncio.to_thread(pbkdf2_sha256.verify, digits, sign_in_code.code_hash):
        sign_in_code.code_hash = None
        return None
    count_failure(sign_in_code, now)
    return get_lock_error(sign_in_code, now) or CodeIncorrectError("code is incorrect")


def count_failure(sign_in_code: SignInCode, now: datetime) -> None:
    first_failure_at = sign_in_code.first_failure_at
    if first_failure_at is None or first_failure_at + FAILURE_WINDOW <= now:
        sign_in_code.first_failure_at = now
        sign_in_code.daily_failure_count = 0
    sign_in_code.daily_failure_count += 1
    sign_in_code.wrong_guess_count += 1
    if sign_in_code.wrong_guess_count >= MAX_WRONG_GUESS_COUNT:
        sign_in_code.code_hash = None
