from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from dutyline.database import Base


class Depot(Base):
    __tablename__ = "depots"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    suburb: Mapped[str]
    state: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    radius_m: Mapped[int] = mapped_column(server_default="300")


class DepotRemoval(Base):
    """A member whom an admin removed. They cannot rejoin while the row exists."""

    __tablename__ = "depot_removals"

    depot_id: Mapped[UUID] = mapped_column(ForeignKey("depots.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    user_name: Mapped[str]
    removed_at: Mapped[datetime] = mapped_column(server_default=func.now())
