from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from okawari.database import Base


class DishRequest(Base):
    __tablename__ = "dish_requests"
    __table_args__ = (UniqueConstraint("group_id", "user_id", "normalized_name"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    dish_name: Mapped[str]
    normalized_name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
