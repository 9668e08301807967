from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from okawari.database import Base


class UserSession(Base):
    """One sign-in on one device. Deleting the row revokes its token."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    expires_at: Mapped[datetime]
    # The open Socket.IO connections, so that any API process can disconnect them on revocation.
    socket_ids: Mapped[list[str]] = mapped_column(server_default="{}")


class SignInCode(Base):
    """The latest code sent to an address, and the address's failure counts."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    # Null once the code is used or exhausted.
    code_hash: Mapped[str | None]
    sent_at: Mapped[datetime]
    wrong_guess_count: Mapped[int] = mapped_column(server_default="0")
    daily_failure_count: Mapped[int] = mapped_column(server_default="0")
    first_failure_at: Mapped[datetime | None]
