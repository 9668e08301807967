from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from okawari.database import Base


class SyncEntry(Base):
    """States that a record, or the user's access to it, last changed at `version`."""

    __tablename__ = "sync_entries"
    __table_args__ = (Index(None, "user_id", "version", unique=True),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    collection: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)


class ChangeOutcome(Base):
    """The outcome of a pushed change, which a repeat of the change receives again."""

    __tablename__ = "change_outcomes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Both are null for an applied change.
    rejection_code: Mapped[str | None]
    rejection_message: Mapped[str | None]
