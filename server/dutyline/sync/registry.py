"""Maps each record type to its feature's service."""

from typing import Any

from dutyline.accounts import records as account_records
from dutyline.checks import records as check_records
from dutyline.holidays import records as holiday_records
from dutyline.incidents import records as incident_records
from dutyline.pay import records as pay_records
from dutyline.records.service import RecordService
from dutyline.rosters import records as roster_records
from dutyline.shifts import records as shift_records

RECORD_SERVICES: dict[str, RecordService[Any]] = {
    **account_records.RECORD_SERVICES,
    **check_records.RECORD_SERVICES,
    **holiday_records.RECORD_SERVICES,
    **incident_records.RECORD_SERVICES,
    **pay_records.RECORD_SERVICES,
    **roster_records.RECORD_SERVICES,
    **shift_records.RECORD_SERVICES,
}
