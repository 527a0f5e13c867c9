from uuid import UUID

from pydantic import Field

from dutyline.schema_types import AustralianState, CalendarDate, ClockTime, Schema, Text


class Holiday(Schema):
    state: AustralianState
    date: CalendarDate
    start_time: ClockTime = Field(description="The holiday lasts from this time until midnight.")
    name: Text = Field(min_length=1, max_length=80)


class HolidayList(Schema):
    items: list[Holiday]


class HolidayOverrideFields(Holiday):
    is_removed: bool


class HolidayOverrideRecord(HolidayOverrideFields):
    id: UUID
