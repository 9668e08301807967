from datetime import UTC, datetime

import pytest

from okawari.account.import_count import merge_import_count
from okawari.account.models import User

NOW = datetime(2026, 3, 31, 9, tzinfo=UTC)


@pytest.mark.parametrize(
    ("stored", "guest", "expected"),
    [
        pytest.param((None, 0), ("2026-03", 2), ("2026-03", 2), id="first count"),
        pytest.param(("2026-03", 1), ("2026-03", 3), ("2026-03", 3), id="larger guest count"),
        pytest.param(("2026-03", 4), ("2026-03", 3), ("2026-03", 4), id="larger stored count"),
        pytest.param(("2026-02", 5), ("2026-03", 1), ("2026-03", 1), id="later guest month"),
        pytest.param(("2026-03", 1), ("2026-02", 5), ("2026-03", 1), id="earlier guest month"),
        pytest.param(("2026-03", 5), ("2026-04", 0), ("2026-03", 5), id="month begun nowhere"),
        pytest.param((None, 0), ("2026-03", 10**12), ("2026-03", 5), id="count above the limit"),
    ],
)
def test_the_later_month_wins_and_then_the_larger_count(stored, guest, expected):
    user = User(imports_month=stored[0], imports_used_this_month=stored[1])

    merge_import_count(user, *guest, NOW)

    assert (user.imports_month, user.imports_used_this_month) == expected


def test_a_month_that_has_begun_east_of_utc_is_accepted():
    user = User(imports_month="2026-03", imports_used_this_month=5)

    merge_import_count(user, "2026-04", 1, NOW.replace(hour=16))

    assert user.imports_month == "2026-04"
