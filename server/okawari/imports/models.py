from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from okawari.database import Base


class CountedImport(Base):
    """A photo import that has been counted, kept so that a retry is not counted again."""

    __tablename__ = "counted_imports"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # Covers the idempotency key and the images, so that one key cannot import other images.
    request_digest: Mapped[str] = mapped_column(primary_key=True)
