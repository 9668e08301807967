import asyncio
import re
from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from okawari.groups import service
from okawari.groups.invite_codes import INVITE_CODE_ALPHABET, normalize_invite_code
from tests.support.groups import end_membership, get_group


@pytest.fixture
async def group(alice):
    return (await alice.client.post("/groups", json={"name": "Family"})).json()


async def accept_invite(user, code):
    return await user.client.post("/invites/accept", json={"code": code})


async def test_a_code_has_eight_characters_without_look_alikes(group):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{8}", group["inviteCode"])


async def test_a_code_is_valid_for_seven_days(group):
    lifetime = datetime.fromisoformat(group["inviteExpiresAt"]) - datetime.now(UTC)

    assert round(lifetime / timedelta(days=1), 1) == 7


@given(st.text(INVITE_CODE_ALPHABET, min_size=8, max_size=8), st.sampled_from(" -\u3000\n\u200b"))
def test_a_code_ignores_case_width_and_separators(code, separator):
    full_width_half = "".join(chr(ord(character) + 0xFEE0) for character in code[4:])

    assert normalize_invite_code(f" {code[:4].lower()}{separator}{full_width_half}") == code


async def test_a_preview_describes_the_group_without_joining_it(group, bob):
    response = await bob.client.post("/invites/preview", json={"code": group["inviteCode"]})

    assert response.json() == {
        "name": "Family",
        "ownerName": "Alice",
        "memberCount": 1,
        "joinedGroupId": None,
    }
    assert await get_group(bob, group["id"]) is None


async def test_accepting_twice_joins_once(group, bob):
    await accept_invite(bob, group["inviteCode"].lower())

    response = await accept_invite(bob, group["inviteCode"])

    assert [member["displayName"] for member in response.json()["members"]] == ["Alice", "Bob"]


async def test_joining_delivers_the_groups_records(group, alice, bob):
    item = await alice.create("shopping_items", group_id=group["id"])

    await accept_invite(bob, group["inviteCode"])

    assert await bob.pull() == {item["id"]: item}


async def test_an_expired_code_is_refused(group, bob, execute_sql):
    await execute_sql("UPDATE groups SET invite_expires_at = now()")

    assert (await accept_invite(bob, group["inviteCode"])).json()["code"] == "invite_not_found"


async def test_a_new_code_replaces_the_previous_one(group, alice, bob):
    renewed = (await alice.client.post(f"/groups/{group['id']}/invite-code")).json()

    assert (await accept_invite(bob, group["inviteCode"])).status_code == 404
    assert (await accept_invite(bob, renewed["inviteCode"])).status_code == 200


async def test_a_removed_member_cannot_rejoin_with_the_code_they_know(group, alice, bob):
    await accept_invite(bob, group["inviteCode"])

    await end_membership(alice, group["id"], bob)

    assert (await accept_invite(bob, group["inviteCode"])).status_code == 404


async def test_guesses_are_rate_limited(group, bob):
    for _ in range(30):
        await bob.client.post("/invites/preview", json={"code": "00000000"})

    assert (await accept_invite(bob, group["inviteCode"])).status_code == 429


async def test_concurrent_joins_cannot_pass_the_member_limit(group, bob, carol, monkeypatch):
    monkeypatch.setattr(service, "MAX_MEMBER_COUNT", 2)

    responses = await asyncio.gather(
        accept_invite(bob, group["inviteCode"]), accept_invite(carol, group["inviteCode"])
    )

    assert {response.json().get("code") for response in responses} == {None, "group_full"}


async def test_a_user_in_twenty_groups_can_neither_create_nor_join(group, bob, create_group):
    for _ in range(20):
        await create_group(bob)

    created = await bob.client.post("/groups", json={"name": "One more"})
    joined = await accept_invite(bob, group["inviteCode"])

    assert created.json()["code"] == joined.json()["code"] == "too_many_groups"
