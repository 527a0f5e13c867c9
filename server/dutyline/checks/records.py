"""The synced bus checks and faults."""

from typing import Any, get_args
from uuid import UUID, uuid5

from sqlalchemy import select

from dutyline.accounts.authentication import RequestContext
from dutyline.checks import schemas
from dutyline.checks.location import build_haversine_distance
from dutyline.checks.models import BusCheck, Fault
from dutyline.checks.reports import ReportService
from dutyline.depots.models import Depot
from dutyline.errors import ApiError
from dutyline.notifications.service import notify_depot_admins
from dutyline.records.service import RecordService

COORDINATE_DECIMAL_COUNT = 3


async def measure_and_round_location(context: RequestContext, check: BusCheck) -> None:
    if check.lat is None or check.lng is None:
        return
    depot = await context.session.get(Depot, check.depot_id) if check.depot_id else None
    if depot is not None and depot.lat is not None:
        distance = build_haversine_distance(check.lat, check.lng, depot)
        check.distance_m = await context.session.scalar(select(distance))
        check.depot_lat, check.depot_lng = depot.lat, depot.lng
    check.lat = round(check.lat, COORDINATE_DECIMAL_COUNT)
    check.lng = round(check.lng, COORDINATE_DECIMAL_COUNT)


async def report_faults(context: RequestContext, check: BusCheck, failed_items: list[str]) -> None:
    context.session.add_all(
        Fault(
            # Derived, so that a check uploaded again after a restore has the same faults.
            id=uuid5(check.id, item),
            user_id=check.user_id,
            check_id=check.id,
            depot_id=check.depot_id,
            bus_no=check.bus_no,
            item=item,
            reported_at=check.created_at,
        )
        for item in failed_items
    )
    await context.session.flush()
    if check.depot_id is not None:
        item_names = ", ".join(failed_items).replace("_", " ").capitalize()
        await notify_depot_admins(
            context.session,
            check.depot_id,
            kind="fault",
            title=f"Fault on bus {check.bus_no}",
            body=f"{item_names} failed. Reported by {check.driver_name}.",
            target_id=check.id,
            excluded_user_id=context.user_id,
        )


class BusCheckService(ReportService[BusCheck]):
    model = BusCheck
    fields_schema = schemas.BusCheckFields
    record_schema = schemas.BusCheckRecord
    photo_owner_kind = "check"

    async def create_row(
        self, context: RequestContext, record_id: UUID, fields: dict[str, Any]
    ) -> BusCheck:
        check = await self.build_row(context, record_id, fields)
        failed_items = [item for item in get_args(schemas.CheckItem) if check.items[item] == "fail"]
        check.fault_count = len(failed_items)
        await measure_and_round_location(context, check)
        context.session.add(check)
        await context.session.flush()
        if failed_items:
            await report_faults(context, check, failed_items)
        return check


class FaultReadOnlyError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "forbidden", "Only a depot admin can change a fault.")


class FaultService(RecordService[Fault]):
    model = Fault
    record_schema = schemas.FaultRecord

    async def create_row(
        self, context: RequestContext, record_id: UUID, fields: dict[str, Any]
    ) -> Fault:
        raise FaultReadOnlyError

    async def update_row(
        self, context: RequestContext, row: Fault, changes: dict[str, Any]
    ) -> None:
        raise FaultReadOnlyError

    async def delete_row(self, context: RequestContext, row: Fault) -> None:
        raise FaultReadOnlyError


RECORD_SERVICES: dict[str, RecordService[Any]] = {
    "bus_check": BusCheckService(),
    "fault": FaultService(),
}
