from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from dutyline.database import Base


class Notification(Base):
    """An event that `user_id` has not seen yet. Seeing it deletes the row."""

    __tablename__ = "notifications"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # If set, the row is readable only while `user_id` is an admin of this depot.
    admin_depot_id: Mapped[UUID | None] = mapped_column(ForeignKey("depots.id"), index=True)
    # The member whom an admin's notification quotes, so that it is deleted with their account.
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[str]
    title: Mapped[str]
    body: Mapped[str]
    target_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
