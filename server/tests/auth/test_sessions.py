import pytest
from jose import jwt

DEEPLY_NESTED_TOKEN = "W1tb" * 5000 + ".e30.e30"


async def get_account_status(client):
    return (await client.get("/account")).status_code


async def test_sign_out_revokes_the_token(alice):
    await alice.client.post("/auth/sign-out")

    assert await get_account_status(alice.client) == 401


async def test_sign_out_leaves_other_devices_signed_in(alice, create_user):
    tablet = await create_user("Alice")

    await alice.client.post("/auth/sign-out")

    assert await get_account_status(tablet.client) == 200


async def test_an_expired_session_is_refused(alice, execute_sql):
    await execute_sql("UPDATE sessions SET expires_at = now() - interval '1 second'")

    assert await get_account_status(alice.client) == 401


async def test_an_active_session_is_extended(alice, execute_sql):
    await execute_sql("UPDATE sessions SET expires_at = now() + interval '1 hour'")

    await alice.client.get("/account")

    rows = await execute_sql("SELECT expires_at > now() + interval '89 days' FROM sessions")
    assert rows == [(True,)]


async def test_a_token_signed_with_another_key_is_refused(alice, create_client):
    token = jwt.encode(jwt.get_unverified_claims(alice.token), "the-key-before-a-rotation")

    assert await get_account_status(create_client(token)) == 401


@pytest.mark.parametrize(
    "token",
    ["abc", "a.b.c", "e30.e30.", "W10.W10.e30", DEEPLY_NESTED_TOKEN],
    ids=lambda it: it[:12],
)
async def test_a_malformed_token_is_refused(create_client, token):
    assert await get_account_status(create_client(token)) == 401


async def test_a_suspended_account_gets_401_so_that_its_changes_stay_queued(alice, execute_sql):
    await execute_sql("UPDATE users SET suspended_at = now()")

    response = await alice.client.post("/sync/push", json={"changes": []})

    assert (response.status_code, response.json()["code"]) == (401, "account_suspended")
