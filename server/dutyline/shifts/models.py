import datetime as dt
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, ForeignKeyConstraint, Index, Numeric
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dutyline.records.models import PrivateRecord


def create_shift_foreign_key(
    user_column: str = "user_id", shift_column: str = "shift_id"
) -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        [user_column, shift_column], ["shifts.user_id", "shifts.id"], ondelete="CASCADE"
    )


class Shift(PrivateRecord):
    __tablename__ = "shifts"
    __table_args__ = (Index(None, "user_id", "sign_on"),)

    date: Mapped[dt.date]
    sign_on: Mapped[dt.datetime] = mapped_column(DateTime(timezone=False))
    sign_off: Mapped[dt.datetime] = mapped_column(DateTime(timezone=False))
    breaks: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    routes: Mapped[list[str]] = mapped_column(JSONB)
    duty_number: Mapped[str | None]
    source: Mapped[str]
    status: Mapped[str]
    edited: Mapped[bool]
    broken_allowance_removed: Mapped[bool]
    holiday_confirmed: Mapped[bool]


class OvertimeEntry(PrivateRecord):
    __tablename__ = "overtime_entries"
    __table_args__ = (create_shift_foreign_key(),)

    shift_id: Mapped[UUID] = mapped_column(index=True)
    minutes: Mapped[int]
    multiplier: Mapped[Decimal] = mapped_column(Numeric(4, 2))
    note: Mapped[str]


class Allowance(PrivateRecord):
    __tablename__ = "allowances"
    __table_args__ = (create_shift_foreign_key(),)

    shift_id: Mapped[UUID] = mapped_column(index=True)
    name: Mapped[str]
    amount_cents: Mapped[int]


class LeaveEntry(PrivateRecord):
    __tablename__ = "leave_entries"

    date: Mapped[dt.date]
    kind: Mapped[str]
    paid_minutes: Mapped[int]
    loading_pct: Mapped[Decimal] = mapped_column(Numeric(5, 2))
