from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from okawari.database import Base


class Media(Base):
    __tablename__ = "media"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Null for a photo of a former member's community recipe.
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[str]
    content_type: Mapped[str]
    # Names the files. The server chooses it, so no upload can overwrite another's files.
    storage_id: Mapped[UUID]
    # The total of all stored sizes, which counts against the uploader's quota.
    byte_count: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # When the clean-up job first found that no record lists this media.
    unlisted_since: Mapped[datetime | None]


class DiscardedMedia(Base):
    """Files awaiting deletion. The row outlives a failed attempt, so no file is left behind."""

    __tablename__ = "discarded_media"

    storage_id: Mapped[UUID] = mapped_column(primary_key=True)
    delete_after: Mapped[datetime] = mapped_column(server_default=func.now())
