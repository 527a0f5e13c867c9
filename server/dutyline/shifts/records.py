from typing import Any
from uuid import UUID

from sqlalchemy import select

from dutyline.accounts.authentication import RequestContext
from dutyline.errors import ApiError
from dutyline.records.service import RecordService
from dutyline.shifts import schemas
from dutyline.shifts.models import Allowance, LeaveEntry, OvertimeEntry, Shift
from dutyline.swaps.closing import close_shift_offers
from dutyline.swaps.shifts import copy_shift_details


def reject_swapped_out_status(fields: dict[str, Any]) -> None:
    if fields.get("status") == "swapped_out":
        raise ApiError(403, "forbidden", "Only an approved swap can mark a shift as swapped out.")


async def close_offers_on_leave(context: RequestContext, leave: LeaveEntry) -> None:
    shift_ids = await context.session.scalars(
        select(Shift.id).where(Shift.user_id == context.user_id, Shift.date == leave.date)
    )
    await close_shift_offers(context.session, context.user_id, shift_ids.all())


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
        # A refused edit would stay queued on the phone and be reapplied over the server's row.
        if row.status == "swapped_out":
            return
        reject_swapped_out_status(changes)
        previous_details = copy_shift_details(row)
        await super().update_row(context, row, changes)
        if row.status != "planned" or copy_shift_details(row) != previous_details:
            await close_shift_offers(context.session, context.user_id, [row.id])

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

    async def create_row(
        self, context: RequestContext, record_id: UUID, fields: dict[str, Any]
    ) -> LeaveEntry:
        row = await super().create_row(context, record_id, fields)
        await close_offers_on_leave(context, row)
        return row

    async def update_row(
        self, context: RequestContext, row: LeaveEntry, changes: dict[str, Any]
    ) -> None:
        await super().update_row(context, row, changes)
        await close_offers_on_leave(context, row)


RECORD_SERVICES: dict[str, RecordService[Any]] = {
    "shift": ShiftService(),
    "overtime_entry": OvertimeEntryService(),
    "allowance": AllowanceService(),
    "leave_entry": LeaveEntryService(),
}
