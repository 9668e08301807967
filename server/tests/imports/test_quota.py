from datetime import UTC, date, datetime

import pytest

from okawari.account.models import User
from okawari.imports.quota import compute_quota, get_local_month


@pytest.mark.parametrize(
    ("time_zone", "expected"), [("Asia/Tokyo", "2027-02"), ("America/Denver", "2027-01")]
)
def test_the_month_is_that_of_the_device_time_zone(time_zone, expected):
    assert get_local_month(datetime(2027, 1, 31, 20, tzinfo=UTC), time_zone) == expected


def test_the_count_resets_in_a_new_month():
    user = User(imports_month="2027-01", imports_used_this_month=5)

    assert compute_quota(user, "2027-02").remaining_count == 5


def test_the_stored_month_never_moves_backward():
    quota = compute_quota(User(imports_month="2027-02", imports_used_this_month=5), "2027-01")

    assert (quota.month, quota.remaining_count) == ("2027-02", 0)


def test_december_resets_on_the_first_of_january():
    assert compute_quota(User(), "2027-12").resets_on == date(2028, 1, 1)
