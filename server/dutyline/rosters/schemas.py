from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from dutyline.schema_types import CalendarDate, Instant, Schema, Text
from dutyline.shifts.schemas import MAX_BREAK_COUNT, MAX_SHIFT_MINUTES, Label, Routes

MAX_LINE_COUNT = 500

MinutesFromDayStart = Annotated[int, Field(ge=0, le=48 * 60)]


class RosterBreak(Schema):
    start_minutes: MinutesFromDayStart
    end_minutes: MinutesFromDayStart
    paid: bool = False
    outside_depot: bool = False


class RosterLine(Schema):
    """One duty, or a day without one, on one day of a line."""

    line_no: int = Field(ge=1, le=MAX_LINE_COUNT)
    day_index: int = Field(ge=0, le=13)
    line_label: Label
    duty_number: Label | None = None
    day_code: Label | None = None
    sign_on_minutes: MinutesFromDayStart | None = None
    sign_off_minutes: MinutesFromDayStart | None = None
    breaks: list[RosterBreak] = Field(default=[], max_length=MAX_BREAK_COUNT)
    routes: Routes = []

    @model_validator(mode="after")
    def validate_times(self) -> Self:
        sign_on, sign_off = self.sign_on_minutes, self.sign_off_minutes
        if sign_on is None and sign_off is None:
            return self
        if sign_on is None or sign_off is None or not 0 < sign_off - sign_on <= MAX_SHIFT_MINUTES:
            raise ValueError(f"Line {self.line_label} needs a sign-off within 16 hours of sign-on.")
        if not all(sign_on <= b.start_minutes < b.end_minutes <= sign_off for b in self.breaks):
            raise ValueError(f"Line {self.line_label} has a break outside its shift.")
        return self


class RosterPatternFields(Schema):
    roster_id: UUID = Field(description="Shared by every version of one roster.")
    name: Text = Field(min_length=1, max_length=80)
    source_file: Annotated[Text, Field(max_length=500)] | None = None
    imported_at: Instant = Field(description="Orders rosters. Every version keeps the first value.")
    saved_at: Instant = Field(description="Orders the versions of one roster.")
    effective_from: CalendarDate
    effective_to: CalendarDate | None = None
    line_count: int = Field(ge=1, le=MAX_LINE_COUNT)
    days_per_line: Literal[7, 14]
    anchor_line: int = Field(ge=1, le=MAX_LINE_COUNT)
    anchor_date: CalendarDate
    lines: list[RosterLine] = Field(max_length=MAX_LINE_COUNT * 14 * 2)

    @model_validator(mode="after")
    def validate_anchor_line(self) -> Self:
        if self.anchor_line > self.line_count:
            raise ValueError("Your line can’t be past the roster’s last line.")
        return self


class RosterPatternRecord(RosterPatternFields):
    id: UUID
