import secrets
import unicodedata
from datetime import UTC, datetime, timedelta

from okawari.memberships.models import Group

# Without 0, O, 1, I and L, which look alike.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 8
INVITE_LIFETIME = timedelta(days=7)


def issue_invite_code(group: Group) -> None:
    """Replace the group's code, which invalidates the previous one."""
    group.invite_code = "".join(
        secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH)
    )
    group.invite_expires_at = datetime.now(UTC) + INVITE_LIFETIME


def normalize_invite_code(text: str) -> str:
    """Ignore case, character width, spaces and separators."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text))).upper()
