from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from dutyline.records.models import UserRecord


class Photo(UserRecord):
    """`user_id` is the uploader. The nullable columns are set when a record claims the photo."""

    __tablename__ = "photos"

    width: Mapped[int]
    height: Mapped[int]
    uploaded_at: Mapped[datetime] = mapped_column(server_default=func.now())
    owner_kind: Mapped[str | None]
    owner_id: Mapped[UUID | None]
    # Deleting a driver nulls this on the photos that admins sent them, which are then purged.
    driver_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    depot_id: Mapped[UUID | None] = mapped_column(ForeignKey("depots.id"), index=True)
