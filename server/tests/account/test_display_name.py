import pytest


async def test_the_display_name_is_saved_trimmed(alice):
    await alice.client.patch("/account", json={"displayName": "\u3000はな "})

    assert (await alice.client.get("/account")).json()["displayName"] == "はな"


async def test_the_length_limit_counts_code_points(alice):
    response = await alice.client.patch("/account", json={"displayName": "🍚" * 40})

    assert response.status_code == 200


@pytest.mark.parametrize("name", ["", "  ", "a" * 41, "a\x00b", "two\nlines"])
async def test_an_invalid_display_name_is_refused(alice, name):
    response = await alice.client.patch("/account", json={"displayName": name})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
