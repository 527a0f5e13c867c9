from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dutyline.checks.reports import Report
from dutyline.records.models import UserRecord


class BusCheck(Report):
    __tablename__ = "bus_checks"
    __table_args__ = (Index(None, "depot_id", "created_at", "id"),)

    kind: Mapped[str]
    items: Mapped[dict[str, str]] = mapped_column(JSONB)
    fault_count: Mapped[int]
    note: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    location_failure: Mapped[str | None]
    # Measured from the unrounded coordinates to the depot's position at the time.
    distance_m: Mapped[int | None]
    depot_lat: Mapped[float | None]
    depot_lng: Mapped[float | None]


class Fault(UserRecord):
    """One failed item of one check. `user_id` is the driver who reported it."""

    __tablename__ = "faults"
    __table_args__ = (Index(None, "depot_id", "resolved_at", "bus_no", "item"),)

    check_id: Mapped[UUID] = mapped_column(
        ForeignKey("bus_checks.id", ondelete="CASCADE"), index=True
    )
    depot_id: Mapped[UUID | None] = mapped_column(ForeignKey("depots.id"))
    bus_no: Mapped[str]
    item: Mapped[str]
    status: Mapped[str] = mapped_column(server_default="open")
    admin_note: Mapped[str] = mapped_column(server_default="")
    reported_at: Mapped[datetime]
    received_at: Mapped[datetime] = mapped_column(server_default=func.now())
    updated_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
