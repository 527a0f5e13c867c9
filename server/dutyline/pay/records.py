from typing import Any

from dutyline.pay import schemas
from dutyline.pay.models import Payslip, Preferences, RateTable
from dutyline.records.service import RecordService


class RateTableService(RecordService[RateTable]):
    model = RateTable
    fields_schema = schemas.RateTableFields
    record_schema = schemas.RateTableRecord


class PreferencesService(RecordService[Preferences]):
    model = Preferences
    fields_schema = schemas.PreferencesFields
    record_schema = schemas.PreferencesRecord


class PayslipService(RecordService[Payslip]):
    model = Payslip
    fields_schema = schemas.PayslipFields
    record_schema = schemas.PayslipRecord


RECORD_SERVICES: dict[str, RecordService[Any]] = {
    "rate_table": RateTableService(),
    "preferences": PreferencesService(),
    "payslip": PayslipService(),
}
