from typing import Any
from uuid import UUID

from dutyline.accounts.authentication import RequestContext
from dutyline.errors import ApiError
from dutyline.records.service import RecordService
from dutyline.shifts import schemas
from dutyline.shifts.models import Allowance, LeaveEntry, OvertimeEntry, Shift


def reject_swapped_out_status(fields: dict[str, Any]) -> None:
    if fields.get("status") == "swapped_out":
        raise ApiError(403, "forbidden", "Only an approved swap can mark a shift as swapped out.")


class ShiftService(RecordService[Shift]):
    model = Shift
    fields_schema = schemas.ShiftFields
    record_schema = schemas.ShiftRecord

    async def create_row(
        self, context: RequestContext, record_id: UUID, fields: dict[str, Any]
    ) -> Shift:
        reject_swapped_out_status(fields)
        return await super().create_row(context, record_id, fields)

    async def update_row(
        self, context: RequestContext, row: Shift, changes: dict[str, Any]
    ) -> None:
        if row.status == "swapped_out":
            raise ApiError(409, "shift_swapped_out", "This shift went to another driver in a swap.")
        reject_swapped_out_status(changes)
        await super().update_row(context, row, changes)

    async def delete_row(self, context: RequestContext, row: Shift) -> None:
        raise ApiError(403, "forbidden", "A shift can be removed and restored, but not deleted.")


class OvertimeEntryService(RecordService[OvertimeEntry]):
    model = OvertimeEntry
    fields_schema = schemas.OvertimeEntryFields
    record_schema = schemas.OvertimeEntryRecord


class AllowanceService(RecordService[Allowance]):
    model = Allowance
    fields_schema = schemas.AllowanceFields
    record_schema = schemas.AllowanceRecord


class LeaveEntryService(RecordService[LeaveEntry]):
    model = LeaveEntry
    fields_schema = schemas.LeaveEntryFields
    record_schema = schemas.LeaveEntryRecord


RECORD_SERVICES: dict[str, RecordService[Any]] = {
    "shift": ShiftService(),
    "overtime_entry": OvertimeEntryService(),
    "allowance": AllowanceService(),
    "leave_entry": LeaveEntryService(),
}
