from datetime import timedelta
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from dutyline.schema_types import (
    CalendarDate,
    Cents,
    Multiplier,
    Percentage,
    Schema,
    Text,
    WallClock,
)

MAX_SHIFT_MINUTES = 16 * 60
MAX_BREAK_COUNT = 8

Routes = Annotated[list[Annotated[Text, Field(min_length=1, max_length=40)]], Field(max_length=30)]
Label = Annotated[Text, Field(max_length=40)]


class ShiftBreak(Schema):
    start: WallClock
    end: WallClock
    paid: bool = False
    outside_depot: bool = False
    allowance_removed: bool = False


class ShiftFields(Schema):
    date: CalendarDate
    sign_on: WallClock
    sign_off: WallClock
    breaks: list[ShiftBreak] = Field(default=[], max_length=MAX_BREAK_COUNT)
    routes: Routes = []
    duty_number: Label | None = None
    source: Literal["roster", "manual", "swap"]
    status: Literal["planned", "cancelled", "swapped_out"] = "planned"
    edited: bool = False
    broken_allowance_removed: bool = False
    holiday_confirmed: bool = False

    @model_validator(mode="after")
    def validate_times(self) -> Self:
        if self.sign_off <= self.sign_on:
            raise ValueError("Sign-off must be after sign-on.")
        if self.sign_off - self.sign_on > timedelta(minutes=MAX_SHIFT_MINUTES):
            raise ValueError("A shift can’t be longer than 16 hours.")
        if (self.sign_on.date() - self.date).days not in (0, 1):
            raise ValueError("Sign-on must be on the shift’s date or the morning after.")
        if not all(self.sign_on <= item.start < item.end <= self.sign_off for item in self.breaks):
            raise ValueError("Breaks must fall inside the shift.")
        return self


class ShiftRecord(ShiftFields):
    id: UUID


class OvertimeEntryFields(Schema):
    shift_id: UUID
    minutes: int = Field(ge=1, le=MAX_SHIFT_MINUTES)
    multiplier: Multiplier
    note: Text = Field(default="", max_length=200)


class OvertimeEntryRecord(OvertimeEntryFields):
    id: UUID


class AllowanceFields(Schema):
    shift_id: UUID
    name: Text = Field(min_length=1, max_length=60)
    amount_cents: Cents


class AllowanceRecord(AllowanceFields):
    id: UUID


class LeaveEntryFields(Schema):
    date: CalendarDate
    kind: Literal["annual", "personal", "public_holiday", "unpaid"]
    paid_minutes: int = Field(ge=0, le=24 * 60)
    loading_pct: Percentage


class LeaveEntryRecord(LeaveEntryFields):
    id: UUID
