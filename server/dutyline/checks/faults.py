"""An admin's view of the depot's faults, grouped by bus and item."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, any_, case, func, select, update
from sqlalchemy.dialects.postgresql import aggregate_order_by

from dutyline.accounts.authentication import RequestContext
from dutyline.checks.models import BusCheck, Fault
from dutyline.checks.reports import normalize_bus_number
from dutyline.checks.schemas import AdminCheck, FaultGroup, FaultUpdate
from dutyline.checks.service import fetch_check_page, load_depot, select_admin_checks
from dutyline.errors import ApiError
from dutyline.notifications.service import notify_users
from dutyline.pagination import PAGE_SIZE, Page, fetch_page, parse_page_cursor
from dutyline.records.locking import lock_sync_counters

STATUS_DESCRIPTIONS = {"open": "open", "in_progress": "in progress", "resolved": "resolved"}


def pick_latest(
    column: SQLColumnExpression[Any], instant: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Aggregate to the value of `column` in the group's row with the latest `instant`."""
    ordered_column = aggregate_order_by(column, instant.desc().nulls_last(), Fault.id)
    latest_value: ColumnElement[Any] = func.array_agg(ordered_column)[1]
    return latest_value


def match_next_resolutions(
    is_match: ColumnElement[bool], cursor: str | None
) -> ColumnElement[bool]:
    """Match enough resolved faults for one page, so that years of history are not grouped."""
    instants = select(Fault.resolved_at).where(is_match, Fault.resolved_at.is_not(None))
    if cursor is not None:
        instants = instants.where(Fault.resolved_at <= parse_page_cursor(cursor)[0])
    # Every instant but the cursor's has an unlisted group. One more group detects a next page.
    instants = instants.distinct().order_by(Fault.resolved_at.desc()).limit(PAGE_SIZE + 2)
    return Fault.resolved_at == any_(func.array(instants.correlate(None).scalar_subquery()))


async def list_fault_groups(
    context: RequestContext, *, is_resolved: bool, search: str, cursor: str | None
) -> Page[FaultGroup]:
    is_match = and_(
        Fault.depot_id == context.depot_id,
        Fault.bus_no.contains(normalize_bus_number(search), autoescape=True),
    )
    status = case((func.bool_or(Fault.status == "open"), "open"), else_=func.min(Fault.status))
    groups = (
        select(
            pick_latest(Fault.id, Fault.received_at).label("id"),
            pick_latest(Fault.check_id, Fault.received_at).label("check_id"),
            pick_latest(Fault.admin_note, Fault.updated_at).label("admin_note"),
            Fault.bus_no,
            Fault.item,
            Fault.resolved_at,
            status.label("status"),
            func.count().label("report_count"),
            func.min(Fault.reported_at).label("first_reported_at"),
            func.max(Fault.reported_at).label("last_reported_at"),
        )
        .where(
            is_match,
            match_next_resolutions(is_match, cursor)
            if is_resolved
            else Fault.resolved_at.is_(None),
        )
        .group_by(Fault.bus_no, Fault.item, Fault.resolved_at)
        .subquery()
    )
    rows, next_cursor = await fetch_page(
        context.session,
        select(*groups.c),
        sort_column=groups.c.resolved_at if is_resolved else groups.c.last_reported_at,
        id_column=groups.c.id,
        cursor=cursor,
    )
    return Page(items=[FaultGroup.model_validate(row) for row in rows], next_cursor=next_cursor)


async def find_fault(context: RequestContext, fault_id: UUID) -> Fault:
    fault = await context.session.scalar(
        select(Fault).filter_by(id=fault_id, depot_id=context.depot_id)
    )
    if fault is None:
        raise ApiError(404, "not_found", "This fault isn’t available.")
    return fault


def match_group(fault: Fault) -> ColumnElement[bool]:
    """Match the group of `fault`, without reports that arrived later, which the admin never saw."""
    return and_(
        Fault.depot_id == fault.depot_id,
        # SQLAlchemy compares with None through IS NULL.
        Fault.resolved_at == fault.resolved_at,
        Fault.bus_no == fault.bus_no,
        Fault.item == fault.item,
        Fault.received_at <= fault.received_at,
    )


async def list_group_checks(
    context: RequestContext, fault_id: UUID, cursor: str | None
) -> Page[AdminCheck]:
    check_ids = select(Fault.check_id).where(match_group(await find_fault(context, fault_id)))
    query = select_admin_checks(await load_depot(context)).where(BusCheck.id.in_(check_ids))
    return await fetch_check_page(context, query, cursor)


async def update_fault_group(context: RequestContext, fault_id: UUID, change: FaultUpdate) -> None:
    session = context.session
    fault = await find_fault(context, fault_id)
    await lock_sync_counters(
        session, await session.scalars(select(Fault.user_id).where(match_group(fault)).distinct())
    )
    now = datetime.now(UTC)
    result = await session.execute(
        update(Fault)
        .where(
            match_group(fault),
            (Fault.status != change.status) | (Fault.admin_note != change.admin_note),
        )
        .values(
            status=change.status,
            admin_note=change.admin_note,
            updated_at=now,
            resolved_at=(fault.resolved_at or now) if change.status == "resolved" else None,
        )
        .returning(Fault.user_id, Fault.check_id)
    )
    check_id_by_driver_id = {row.user_id: row.check_id for row in result}
    check_id_by_driver_id.pop(context.user_id, None)
    item_name = fault.item.replace("_", " ")
    for driver_id, check_id in check_id_by_driver_id.items():
        await notify_users(
            session,
            [driver_id],
            kind="fault_update",
            title=f"Bus {fault.bus_no} {item_name}: {STATUS_DESCRIPTIONS[change.status]}",
            body=change.admin_note or "Your depot admin updated the fault you reported.",
            target_id=check_id,
        )
