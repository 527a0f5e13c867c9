"""An admin's view of the depot's checks."""

from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, true

from dutyline.accounts.authentication import RequestContext
from dutyline.checks.location import build_current_distance, build_location_status
from dutyline.checks.models import BusCheck, Fault
from dutyline.checks.schemas import (
    AdminCheck,
    AdminCheckDetail,
    CheckDaySummary,
    CheckFilter,
    FaultRecord,
)
from dutyline.depots.models import Depot
from dutyline.depots.time_zones import get_depot_zone
from dutyline.errors import ApiError
from dutyline.pagination import Page, fetch_page


async def load_depot(context: RequestContext) -> Depot:
    return await context.session.get_one(Depot, context.depot_id)


def match_depot_day(depot: Depot, day: date) -> ColumnElement[bool]:
    start = datetime.combine(day, time.min, get_depot_zone(depot))
    # Adding a day keeps the wall-clock time, so a daylight saving day has 23 or 25 hours.
    return (BusCheck.created_at >= start) & (BusCheck.created_at < start + timedelta(days=1))


def match_filter(depot: Depot, check_filter: CheckFilter) -> ColumnElement[bool]:
    is_failed = BusCheck.fault_count > 0
    is_flagged = build_location_status(depot).in_(["away", "no_location"])
    conditions: dict[CheckFilter, ColumnElement[bool]] = {
        "all": true(),
        "failed": is_failed,
        "flagged": is_flagged,
        "failed_or_flagged": is_failed | is_flagged,
    }
    return conditions[check_filter]


def select_admin_checks(depot: Depot) -> Select[*tuple[Any, ...]]:
    """Select the fields of `AdminCheck` for the checks of `depot`."""
    stored_columns = [column for column in BusCheck.__table__.c if column.name != "distance_m"]
    return select(
        *stored_columns,
        build_current_distance(depot).label("distance_m"),
        build_location_status(depot).label("location_status"),
    ).where(BusCheck.depot_id == depot.id)


async def fetch_check_page(
    context: RequestContext, query: Select[*tuple[Any, ...]], cursor: str | None
) -> Page[AdminCheck]:
    rows, next_cursor = await fetch_page(
        context.session,
        query,
        sort_column=BusCheck.created_at,
        id_column=BusCheck.id,
        cursor=cursor,
    )
    return Page(items=[AdminCheck.model_validate(row) for row in rows], next_cursor=next_cursor)


async def list_checks(
    context: RequestContext,
    *,
    day: date | None,
    search: str,
    check_filter: CheckFilter,
    cursor: str | None,
) -> Page[AdminCheck]:
    depot = await load_depot(context)
    query = select_admin_checks(depot).where(match_filter(depot, check_filter))
    if day is not None:
        query = query.where(match_depot_day(depot, day))
    if search:
        query = query.where(BusCheck.match_search(search))
    return await fetch_check_page(context, query, cursor)


async def summarize_day(context: RequestContext, day: date) -> CheckDaySummary:
    depot = await load_depot(context)
    result = await context.session.execute(
        select(
            func.count().label("check_count"),
            func.count().filter(match_filter(depot, "failed")).label("failed_count"),
            func.count().filter(match_filter(depot, "flagged")).label("flagged_count"),
        ).where(BusCheck.depot_id == depot.id, match_depot_day(depot, day))
    )
    return CheckDaySummary(date=day, **result.mappings().one())


async def find_check(context: RequestContext, check_id: UUID) -> AdminCheckDetail:
    query = select_admin_checks(await load_depot(context)).where(BusCheck.id == check_id)
    check = (await context.session.execute(query)).mappings().first()
    if check is None:
        raise ApiError(404, "not_found", "This check isn’t available.")
    faults = await context.session.scalars(select(Fault).filter_by(check_id=check_id))
    return AdminCheckDetail(**check, faults=[FaultRecord.model_validate(row) for row in faults])
