import logging

from redis.exceptions import RedisError

from okawari.chat.schemas import ChatPosition, MessageDetail, MessageInput
from okawari.chat.service import send_message
from okawari.groups.access import get_group
from okawari.rate_limits import RateLimit
from okawari.realtime.gateway import SocketEvent, SocketRequest
from okawari.realtime.schemas import GroupPayload

logger = logging.getLogger(__name__)

MESSAGES_PER_USER = RateLimit("chat-messages-per-user", "120/minute")


async def handle_group_join(request: SocketRequest, payload: GroupPayload) -> ChatPosition:
    """Confirm membership and report the latest sequence, which reveals missed events.

    No room is entered: a group's events go to the rooms of its current members.
    """
    group = await get_group(request.session, payload.group_id, request.user.id)
    return ChatPosition(latest_sequence=group.last_message_sequence)


async def handle_chat_send(request: SocketRequest, payload: MessageInput) -> MessageDetail:
    try:
        await request.context.rate_limiter.check(MESSAGES_PER_USER, str(request.user.id))
    except RedisError:
        # The limit only curbs flooding by a member, which is no reason to stop the chat.
        logger.warning("Rate limit %s is skipped: Redis is unavailable", MESSAGES_PER_USER.name)
    return await send_message(request.session, request.user, payload)


CHAT_EVENTS = (
    SocketEvent("group:join", GroupPayload, handle_group_join),
    SocketEvent("chat:send", MessageInput, handle_chat_send),
)
