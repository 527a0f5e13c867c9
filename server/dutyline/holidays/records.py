from typing import Any

from dutyline.holidays.models import HolidayOverride
from dutyline.holidays.schemas import HolidayOverrideFields, HolidayOverrideRecord
from dutyline.records.service import RecordService


class HolidayOverrideService(RecordService[HolidayOverride]):
    model = HolidayOverride
    fields_schema = HolidayOverrideFields
    record_schema = HolidayOverrideRecord


RECORD_SERVICES: dict[str, RecordService[Any]] = {"holiday_override": HolidayOverrideService()}
