from uuid import UUID

from fastapi import APIRouter

from dutyline.checks.reports import SearchText
from dutyline.dependencies import AdminContext
from dutyline.depots.admin_schemas import (
    DepotLocation,
    DepotMemberPage,
    MemberCursor,
    RemovedMember,
)
from dutyline.depots.admin_service import (
    delete_removal,
    list_members,
    list_removals,
    remove_member,
    update_depot_location,
)
from dutyline.depots.schemas import DepotDetails
from dutyline.pagination import Page, PageCursor

router = APIRouter(prefix="/admin", tags=["depot admin"])


@router.put("/depot/location")
async def set_depot_location(context: AdminContext, location: DepotLocation) -> DepotDetails:
    """Set the position and radius that every check of the depot is compared with."""
    return await update_depot_location(context, location)


@router.get("/members")
async def list_depot_members(
    context: AdminContext, search: SearchText = "", cursor: MemberCursor | None = None
) -> DepotMemberPage:
    """List members by name. Each word of `search` must be in the name or the employee ID."""
    return await list_members(context, search, cursor)


@router.delete("/members/{user_id}", status_code=204)
async def remove_depot_member(context: AdminContext, user_id: UUID) -> None:
    """Remove a member, end their swaps and any admin role, and refuse their rejoining."""
    await remove_member(context, user_id)


@router.get("/removals")
async def list_depot_removals(
    context: AdminContext, cursor: PageCursor | None = None
) -> Page[RemovedMember]:
    """List the removed members who cannot rejoin, latest first."""
    return await list_removals(context, cursor)


@router.delete("/removals/{user_id}", status_code=204)
async def delete_depot_removal(context: AdminContext, user_id: UUID) -> None:
    """Allow a removed member to choose the depot again. It does not add them back."""
    await delete_removal(context, user_id)
