import pytest

from okawari.dish_requests import service
from okawari.dish_requests.names import normalize_name
from tests.support.groups import block_user, end_membership, request_dish


@pytest.fixture
async def group_id(alice, bob, create_group):
    return await create_group(alice, bob)


async def list_requests(user, group_id):
    return (await user.client.get(f"/groups/{group_id}/requests")).json()


@pytest.mark.parametrize(
    ("name", "other_name"),
    [
        ("Gyoza", " ｇｙｏｚａ"),
        ("ギョウザ", "ぎょうざ"),
        ("ｶﾚｰ", "カレー"),
        ("Lava  cake", "lava\u3000cake"),
    ],
)
def test_names_match_across_case_width_spacing_and_kana(name, other_name):
    assert normalize_name(name) == normalize_name(other_name)


def test_voicing_marks_distinguish_names():
    assert normalize_name("パン") != normalize_name("バン")


async def test_two_members_requests_share_a_normalized_name(alice, bob, group_id):
    await request_dish(alice, group_id, "Gyoza")
    await request_dish(bob, group_id, " ｇｙｏｚａ")

    requests = await list_requests(alice, group_id)

    assert [request["normalizedName"] for request in requests] == ["gyoza", "gyoza"]


async def test_asking_twice_keeps_one_request(alice, group_id):
    await request_dish(alice, group_id, "Gyoza")
    await request_dish(alice, group_id, "gyoza")

    assert len(await list_requests(alice, group_id)) == 1


@pytest.mark.parametrize(("age", "expected_count"), [("29 days 23 hours", 1), ("30 days", 0)])
async def test_a_request_expires_after_30_days(alice, group_id, execute_sql, age, expected_count):
    await request_dish(alice, group_id)

    await execute_sql(
        "UPDATE dish_requests SET created_at = now() - CAST(:age AS interval)", age=age
    )

    assert len(await list_requests(alice, group_id)) == expected_count


async def test_members_receive_a_new_request(alice, bob, group_id, connect_socket):
    socket = await connect_socket(bob)

    response = await request_dish(alice, group_id)

    assert await socket.receive("request:new") == response.json()


async def test_a_withdrawn_request_disappears_for_members(alice, bob, group_id, connect_socket):
    request = (await request_dish(alice, group_id)).json()
    socket = await connect_socket(bob)

    await alice.client.delete(f"/groups/{group_id}/requests/{request['id']}")

    assert await socket.receive("request:withdrawn") == {"groupId": str(group_id)}
    assert await list_requests(bob, group_id) == []


async def test_leaving_withdraws_the_members_requests(alice, bob, group_id):
    await request_dish(bob, group_id)

    await end_membership(bob, group_id, bob)

    assert await list_requests(alice, group_id) == []


async def test_a_blocked_members_requests_are_left_out(alice, bob, group_id, execute_sql):
    await request_dish(bob, group_id)

    await block_user(execute_sql, alice, bob)

    assert await list_requests(alice, group_id) == []


async def test_a_member_has_a_limited_number_of_requests(alice, group_id, monkeypatch):
    monkeypatch.setattr(service, "MAX_REQUEST_COUNT_PER_MEMBER", 1)
    await request_dish(alice, group_id, "Gyoza")

    response = await request_dish(alice, group_id, "Curry")

    assert response.json()["code"] == "too_many_dish_requests"
