from dataclasses import dataclass
from uuid import UUID, uuid4, uuid5

import httpx

from dev.records import build_create, build_update
from tests.support.images import create_jpeg


@dataclass
class TestUser:
    """A signed-in device. Record fields are keyword arguments in snake_case."""

    __test__ = False

    id: UUID
    email: str
    token: str
    client: httpx.AsyncClient
    cursor: int = 0

    async def push(self, *changes):
        response = await self.client.post("/sync/push", json={"changes": changes})
        assert response.status_code == 200, response.text
        return response.json()["results"]

    async def apply(self, change):
        (result,) = await self.push(change)
        assert result["status"] == "applied", result
        return result["record"]

    async def create(self, collection, **fields):
        record_id = None
        if collection == "favorites":
            record_id = uuid5(self.id, str(fields.setdefault("recipe_id", uuid4())))
        return await self.apply(build_create(collection, record_id, **fields))

    async def update(self, collection, record, **fields):
        return await self.apply(build_update(collection, record, **fields))

    async def pull(self):
        """Return the entries since this device's last pull, as record (or None) by id."""
        records = {}
        has_more = True
        while has_more:
            response = await self.client.post("/sync/pull", json={"cursor": self.cursor})
            assert response.status_code == 200, response.text
            page = response.json()
            records |= {entry["recordId"]: entry["record"] for entry in page["entries"]}
            self.cursor, has_more = page["cursor"], page["hasMore"]
        return records

    async def put_media(self, content, kind="photo", media_id=None):
        url = f"/media/{media_id or uuid4()}"
        return await self.client.put(url, params={"kind": kind}, files={"file": content})

    async def upload(self, content=None, kind="photo"):
        """Upload `content`, or a small JPEG, and return its URL."""
        response = await self.put_media(content or create_jpeg(), kind)
        assert response.status_code == 200, response.text
        return response.json()["url"]
