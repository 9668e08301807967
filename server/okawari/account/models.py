from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from okawari.database import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # Empty until the user chooses a name.
    display_name: Mapped[str] = mapped_column(server_default="")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    imports_used_this_month: Mapped[int] = mapped_column(server_default="0")
    # YYYY-MM in the user's time zone. Null before the first import.
    imports_month: Mapped[str | None]
    # The highest version among the user's sync entries.
    sync_version: Mapped[int] = mapped_column(BigInteger, server_default="0")
    rules_accepted_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
