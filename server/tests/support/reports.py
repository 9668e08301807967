from uuid import uuid4


async def send_report(user, target_type, target_id, comment=""):
    target = {"targetType": target_type, "targetId": str(target_id)}
    return await user.client.post("/reports", json={**target, "reason": "spam", "comment": comment})


async def send_message(socket, group_id):
    payload = {"groupId": str(group_id), "text": "Hello", "idempotencyKey": str(uuid4())}
    return (await socket.call("chat:send", payload))["data"]["id"]
