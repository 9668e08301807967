from functools import partial
from uuid import uuid4

import pytest

from tests.support.community import list_titles, publish
from tests.support.documented_sql import read_documented_sql
from tests.support.reports import send_message, send_report

read_sql = partial(read_documented_sql, "moderation.md")


@pytest.fixture
def list_open_reports(execute_sql):
    return partial(execute_sql, read_sql("List open reports"))


@pytest.fixture
async def sharing(alice, bob, create_group):
    return {"group_ids": [await create_group(alice, bob)]}


async def test_a_report_keeps_the_text_that_was_reported(alice, bob, list_open_reports):
    recipe = await publish(bob, "Buy followers", steps=["Visit my shop."])
    await send_report(alice, "recipe", recipe["id"])

    await bob.update("recipes", recipe, title="Stew", steps=[])

    (report,) = await list_open_reports()
    assert (report.author_id, report.content.split()) == (
        bob.id,
        ["Buy", "followers", "Visit", "my", "shop."],
    )


async def test_a_receipt_names_the_author_to_block(alice, bob):
    response = await send_report(alice, "recipe", (await publish(bob))["id"])

    assert response.json() == {"authorId": str(bob.id)}


async def test_a_repeated_report_replaces_the_first(alice, bob, list_open_reports):
    recipe = await publish(bob)
    await send_report(alice, "recipe", recipe["id"], comment="First")

    await send_report(alice, "recipe", recipe["id"], comment="Second")

    assert [report.comment for report in await list_open_reports()] == ["Second"]


async def test_reports_are_rate_limited(alice):
    statuses = [(await send_report(alice, "user", uuid4())).status_code for _ in range(31)]

    assert statuses[-2:] == [404, 429]


async def test_a_resolved_report_is_not_listed(alice, bob, execute_sql, list_open_reports):
    recipe = await publish(bob)
    await send_report(alice, "recipe", recipe["id"])

    await execute_sql(read_sql("Resolve the reports about one target"), id=recipe["id"])

    assert await list_open_reports() == []


async def test_a_hidden_recipe_stays_unlisted_after_an_edit(alice, bob, execute_sql):
    recipe = await publish(bob)

    await execute_sql(read_sql("Hide a recipe"), id=recipe["id"])
    await bob.update("recipes", recipe, title="Stew again")

    assert await list_titles(alice) == []


async def test_a_hidden_recipe_leaves_group_members_devices(alice, bob, sharing, execute_sql):
    recipe = await bob.create("recipes", visibility="group", **sharing)
    await alice.pull()

    await execute_sql(read_sql("Hide a recipe"), id=recipe["id"])

    assert await alice.pull() == {recipe["id"]: None}


async def test_a_hidden_meal_photo_is_not_served(alice, bob, sharing, execute_sql):
    photo_url = await bob.upload()
    meal = await bob.create("meal_records", photo_urls=[photo_url], **sharing)

    await execute_sql(read_sql("Hide a meal"), id=meal["id"])

    assert (await alice.client.get(photo_url)).status_code == 404


async def test_a_hidden_message_leaves_the_chat(alice, bob, sharing, execute_sql, connect_socket):
    (group_id,) = sharing["group_ids"]
    message_id = await send_message(await connect_socket(bob), group_id)

    await execute_sql(read_sql("Hide a message"), id=message_id)

    response = await alice.client.get(f"/groups/{group_id}/messages")
    assert (response.status_code, message_id in response.text) == (200, False)


async def test_a_suspended_account_cannot_call_the_api(bob, execute_sql):
    await execute_sql(read_sql("Suspend an account"), id=bob.id)

    assert (await bob.client.get("/account")).json()["code"] == "account_suspended"


async def test_a_suspended_account_is_not_listed(alice, bob, execute_sql):
    await publish(bob)

    await execute_sql(read_sql("Suspend an account"), id=bob.id)

    assert await list_titles(alice) == []


async def test_lifting_a_suspension_resends_shared_recipes(alice, bob, sharing, execute_sql):
    recipe = await bob.create("recipes", visibility="group", **sharing)
    await execute_sql(read_sql("Suspend an account"), id=bob.id)
    await alice.pull()

    await execute_sql(read_sql("Lift a suspension"), id=bob.id)

    assert (await alice.pull())[recipe["id"]]["title"] == recipe["title"]


async def test_deleting_an_account_removes_its_reports_and_blocks(alice, bob, sharing, execute_sql):
    for user, other_user in ((alice, bob), (bob, alice)):
        await send_report(user, "user", other_user.id)
        await user.client.put(f"/blocks/{other_user.id}")

    await alice.client.delete("/account")

    assert await execute_sql("SELECT FROM reports UNION ALL SELECT FROM blocks") == []


async def test_accepting_the_rules_is_recorded_on_the_account(alice):
    await alice.client.put("/community/rules-acceptance")

    assert (await alice.client.get("/account")).json()["rulesAcceptedAt"] is not None


async def test_a_guest_gets_the_configured_support_links(client, settings):
    settings.contact_email = "help@example.com"
    settings.privacy_policy_url = "https://example.com/privacy"

    assert (await client.get("/support-links")).json() == {
        "contactEmail": "help@example.com",
        "privacyPolicyUrl": "https://example.com/privacy",
    }
