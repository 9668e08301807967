from uuid import uuid4


async def get_group(user, group_id):
    """Return the group as `user` sees it, or None."""
    groups = (await user.client.get("/groups")).json()
    return next((group for group in groups if group["id"] == str(group_id)), None)


async def request_dish(user, group_id, dish_name="Gyoza"):
    return await user.client.post(f"/groups/{group_id}/requests", json={"dishName": dish_name})


async def end_membership(user, group_id, member):
    return await user.client.delete(f"/groups/{group_id}/members/{member.id}")


def build_message(group_id, text="Dinner at seven?"):
    return {"groupId": str(group_id), "idempotencyKey": str(uuid4()), "text": text}


async def list_message_texts(user, group_id):
    page = (await user.client.get(f"/groups/{group_id}/messages")).json()
    return [message["text"] for message in page["items"]]


async def block_user(execute_sql, blocker, blocked):
    await execute_sql(
        "INSERT INTO blocks (blocker_id, blocked_id) VALUES (:blocker_id, :blocked_id)",
        blocker_id=blocker.id,
        blocked_id=blocked.id,
    )
