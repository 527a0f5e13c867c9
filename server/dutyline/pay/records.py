from typing import Any

from sqlalchemy import func, select

from dutyline.accounts.authentication import RequestContext
from dutyline.pay import schemas
from dutyline.pay.models import Payslip, Preferences, RateTable
from dutyline.records.service import RecordService


class RateTableService(RecordService[RateTable]):
    model = RateTable
    fields_schema = schemas.RateTableFields
    record_schema = schemas.RateTableRecord

    async def delete_row(self, context: RequestContext, row: RateTable) -> None:
        """Keep one row even if two phones each delete a different one: pricing needs it."""
        row_count = await context.session.scalar(
            select(func.count()).where(RateTable.user_id == context.user_id)
        )
        # A refused deletion would stay queued, and leave that phone with no rates.
        if row_count != 1:
            await super().delete_row(context, row)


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
