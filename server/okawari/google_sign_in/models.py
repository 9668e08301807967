from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from okawari.database import Base


class GoogleIdentity(Base):
    """Links a Google account to a user, so that sign-in survives a change of its address."""

    __tablename__ = "google_identities"

    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
