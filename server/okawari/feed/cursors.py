import datetime as dt
from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import NamedTuple
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter

from okawari.errors import InvalidRequestError


class FeedPosition(NamedTuple):
    """The sort key of a meal. A page holds the meals whose keys are smaller."""

    date: dt.date
    created_at: AwareDatetime
    id: UUID


FEED_START = FeedPosition(dt.date.max, dt.datetime.max.replace(tzinfo=dt.UTC), UUID(int=0))
POSITION_ADAPTER = TypeAdapter(FeedPosition)


def encode_cursor(position: FeedPosition) -> str:
    return urlsafe_b64encode(POSITION_ADAPTER.dump_json(position)).decode()


def decode_cursor(cursor: str) -> FeedPosition:
    try:
        return POSITION_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidRequestError("cursor is not the nextCursor of a feed page") from error
