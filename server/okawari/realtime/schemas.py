from uuid import UUID

from okawari.schemas import Schema

SYNC_CHANGED_EVENT = "sync:changed"
FEED_UPDATE_EVENT = "feed:update"


class EmptyPayload(Schema):
    pass


class GroupPayload(Schema):
    group_id: UUID
