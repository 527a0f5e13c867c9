from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dutyline.checks.faults import list_fault_groups, list_group_checks, update_fault_group
from dutyline.checks.reports import SearchText
from dutyline.checks.schemas import (
    AdminCheck,
    AdminCheckDetail,
    CheckDaySummary,
    CheckFilter,
    FaultGroup,
    FaultUpdate,
)
from dutyline.checks.service import find_check, list_checks, summarize_day
from dutyline.dependencies import AdminContext
from dutyline.pagination import Page, PageCursor
from dutyline.schema_types import CalendarDate

router = APIRouter(prefix="/admin", tags=["checks"])


@router.get("/checks")
async def list_depot_checks(
    context: AdminContext,
    date: CalendarDate | None = None,
    search: SearchText = "",
    check_filter: Annotated[CheckFilter, Query(alias="filter")] = "all",
    cursor: PageCursor | None = None,
) -> Page[AdminCheck]:
    """List checks, newest first. `date` is a day in the depot's zone; omit it for every day."""
    return await list_checks(
        context, day=date, search=search, check_filter=check_filter, cursor=cursor
    )


@router.get("/check-days/{date}")
async def get_check_day_summary(context: AdminContext, date: CalendarDate) -> CheckDaySummary:
    """Count the checks of one day in the depot's time zone."""
    return await summarize_day(context, date)


@router.get("/checks/{check_id}")
async def get_depot_check(context: AdminContext, check_id: UUID) -> AdminCheckDetail:
    return await find_check(context, check_id)


@router.get("/faults")
async def list_depot_faults(
    context: AdminContext,
    is_resolved: bool = False,
    search: SearchText = "",
    cursor: PageCursor | None = None,
) -> Page[FaultGroup]:
    """List faults grouped by bus and item, latest first. `search` matches the fleet number."""
    return await list_fault_groups(context, is_resolved=is_resolved, search=search, cursor=cursor)


@router.get("/faults/{fault_id}/checks")
async def list_fault_checks(
    context: AdminContext, fault_id: UUID, cursor: PageCursor | None = None
) -> Page[AdminCheck]:
    """List the checks that reported the faults of a group."""
    return await list_group_checks(context, fault_id, cursor)


@router.put("/faults/{fault_id}", status_code=204)
async def update_depot_fault(context: AdminContext, fault_id: UUID, change: FaultUpdate) -> None:
    """Set the status and note of a fault and of the earlier reports in its group."""
    await update_fault_group(context, fault_id, change)
