from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dutyline.database import Base
from dutyline.shifts.models import create_shift_foreign_key

# A swap is undecided while it is `open`, `proposed` (a trade that awaits the offerer) or `pending`
# (awaiting an admin). Every other status is final.
SwapStatus = Literal[
    "open",
    "proposed",
    "pending",
    "approved",
    "declined",
    "cancelled",
    "withdrawn",
    "refused",
    "expired",
]
# Why a swap was cancelled or withdrawn, when the driver did not do so explicitly.
CloseCause = Literal["shift_changed", "left_depot", "backup_restored"]


def create_reference_column(target: str) -> Mapped[Any]:
    return mapped_column(ForeignKey(target, ondelete="CASCADE"), index=True)


class Swap(Base):
    """One offer and at most one acceptance of it. Offering the shift again creates another row."""

    __tablename__ = "swaps"
    __table_args__ = (
        create_shift_foreign_key("offerer_id", "shift_id"),
        create_shift_foreign_key("taker_id", "return_shift_id"),
        create_shift_foreign_key("taker_id", "shift_copy_id"),
        create_shift_foreign_key("offerer_id", "return_shift_copy_id"),
        Index(None, "depot_id", "status", "expires_at"),
        Index(
            "ix_swaps_history",
            "depot_id",
            text("coalesce(closed_at, expires_at)"),
            "id",
            postgresql_where=text("submitted_at IS NOT NULL"),
        ),
        Index(None, "expires_at", postgresql_where=text("closed_at IS NULL")),
        Index(
            "uq_swaps_undecided_shift_id",
            "offerer_id",
            "shift_id",
            unique=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    depot_id: Mapped[UUID] = mapped_column(ForeignKey("depots.id"))
    status: Mapped[SwapStatus] = mapped_column(Text)

    offerer_id: Mapped[UUID] = create_reference_column("users.id")
    offerer_display_name: Mapped[str]
    shift_id: Mapped[UUID] = mapped_column(index=True)
    # A `SwapShift`: all that other people may see of the shift.
    shift_details: Mapped[dict[str, Any]] = mapped_column(JSONB)

    taker_id: Mapped[UUID | None] = create_reference_column("users.id")
    taker_display_name: Mapped[str | None]
    return_shift_id: Mapped[UUID | None] = mapped_column(index=True)
    return_shift_details: Mapped[dict[str, Any] | None] = mapped_column(JSONB)

    # The shifts that approval created for the taker and, in a trade, for the offerer.
    shift_copy_id: Mapped[UUID | None] = mapped_column(index=True)
    return_shift_copy_id: Mapped[UUID | None] = mapped_column(index=True)

    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The earlier of the two shifts' sign-ons.
    expires_at: Mapped[datetime]
    accepted_at: Mapped[datetime | None]
    # When the swap became `pending`.
    submitted_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    close_cause: Mapped[CloseCause | None] = mapped_column(Text)
    decline_reason: Mapped[str | None]
