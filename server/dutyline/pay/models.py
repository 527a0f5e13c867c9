from datetime import date
from decimal import Decimal
from typing import Annotated

from sqlalchemy import Numeric
from sqlalchemy.orm import Mapped, mapped_column

from dutyline.records.models import PrivateRecord

HundredthsColumn = Annotated[Decimal, mapped_column(Numeric(5, 2))]


class RateTable(PrivateRecord):
    __tablename__ = "rate_tables"

    effective_from: Mapped[date]
    employment: Mapped[str]
    holiday_state: Mapped[str]
    base_rate_millicents: Mapped[int]
    sat_before_noon_multiplier: Mapped[HundredthsColumn]
    sat_after_noon_multiplier: Mapped[HundredthsColumn]
    sunday_multiplier: Mapped[HundredthsColumn]
    public_holiday_multiplier: Mapped[HundredthsColumn]
    casual_weekday_multiplier: Mapped[HundredthsColumn]
    casual_saturday_multiplier: Mapped[HundredthsColumn]
    casual_sunday_multiplier: Mapped[HundredthsColumn]
    casual_public_holiday_multiplier: Mapped[HundredthsColumn]
    casual_brackets_enabled: Mapped[bool]
    bracket_early_pct: Mapped[HundredthsColumn]
    bracket_late_pct: Mapped[HundredthsColumn]
    bracket_early_end: Mapped[str]
    bracket_late_start: Mapped[str]
    meal_allowance_cents: Mapped[int | None]
    broken_shift_allowance_cents: Mapped[int | None]


class Preferences(PrivateRecord):
    """Settings that an admin must not read, so they are not on the user row."""

    __tablename__ = "preferences"

    time_zone: Mapped[str | None]
    reminder_minutes: Mapped[int]
    minimum_rest_minutes: Mapped[int]
    pay_period_days: Mapped[int]
    pay_period_start: Mapped[date]


class Payslip(PrivateRecord):
    __tablename__ = "payslips"

    period_start: Mapped[date]
    period_end: Mapped[date]
    gross_cents: Mapped[int]
    paid_minutes: Mapped[int | None]
    overtime_cents: Mapped[int | None]
    allowance_cents: Mapped[int | None]
