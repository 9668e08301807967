from datetime import datetime, timedelta

from okawari.account.models import User
from okawari.imports.quota import MONTHLY_IMPORT_LIMIT

MAX_UTC_OFFSET = timedelta(hours=14)


def merge_import_count(user: User, month: str, count: int, utc_now: datetime) -> None:
    """Merge a guest's photo import count. The later month wins, and within a month the larger."""
    # A month that has begun nowhere would reset the count, and then block every monthly reset.
    if month > f"{utc_now + MAX_UTC_OFFSET:%Y-%m}":
        return
    user.imports_month, user.imports_used_this_month = max(
        (user.imports_month or "", user.imports_used_this_month),
        (month, min(count, MONTHLY_IMPORT_LIMIT)),
    )
