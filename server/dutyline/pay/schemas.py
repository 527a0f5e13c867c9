from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from dutyline.schema_types import (
    AustralianState,
    CalendarDate,
    Cents,
    ClockTime,
    Multiplier,
    Percentage,
    Schema,
)

TimeZone = Literal[
    "Australia/Sydney",
    "Australia/Melbourne",
    "Australia/Brisbane",
    "Australia/Adelaide",
    "Australia/Perth",
    "Australia/Hobart",
    "Australia/Darwin",
    "Australia/Broken_Hill",
]


class RateTableFields(Schema):
    effective_from: CalendarDate
    employment: Literal["full_time", "part_time", "casual", "standby"]
    holiday_state: AustralianState
    base_rate_millicents: int = Field(gt=0, le=50_000_000)
    sat_before_noon_multiplier: Multiplier
    sat_after_noon_multiplier: Multiplier
    sunday_multiplier: Multiplier
    public_holiday_multiplier: Multiplier
    casual_weekday_multiplier: Multiplier
    casual_saturday_multiplier: Multiplier
    casual_sunday_multiplier: Multiplier
    casual_public_holiday_multiplier: Multiplier
    casual_brackets_enabled: bool
    bracket_early_pct: Percentage
    bracket_late_pct: Percentage
    bracket_early_end: ClockTime
    bracket_late_start: ClockTime
    meal_allowance_cents: Cents | None
    broken_shift_allowance_cents: Cents | None


class RateTableRecord(RateTableFields):
    id: UUID


class PreferencesFields(Schema):
    time_zone: TimeZone | None = Field(description="Null follows the holiday state.")
    reminder_minutes: int = Field(ge=15, le=180)
    minimum_rest_minutes: int = Field(ge=0, le=24 * 60)
    pay_period_days: Literal[7, 14]
    pay_period_start: CalendarDate


class PreferencesRecord(PreferencesFields):
    id: UUID


class PayslipFields(Schema):
    period_start: CalendarDate
    period_end: CalendarDate
    gross_cents: Cents
    paid_minutes: Annotated[int, Field(ge=0, le=14 * 24 * 60)] | None = None
    overtime_cents: Cents | None = None
    allowance_cents: Cents | None = None

    @model_validator(mode="after")
    def validate_period_length(self) -> Self:
        if (self.period_end - self.period_start).days + 1 not in (7, 14):
            raise ValueError("A pay period must be a week or a fortnight.")
        return self


class PayslipRecord(PayslipFields):
    id: UUID
