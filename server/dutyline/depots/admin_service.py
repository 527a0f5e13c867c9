"""An admin's management of their depot's location and members."""

from uuid import UUID

from sqlalchemy import delete, func, literal, or_, select, tuple_, update

from dutyline.accounts.authentication import RequestContext
from dutyline.accounts.models import User
from dutyline.database import bypass_row_security
from dutyline.depots.admin_schemas import DepotLocation, DepotMember, DepotMemberPage, RemovedMember
from dutyline.depots.membership import move_user
from dutyline.depots.models import Depot, DepotRemoval
from dutyline.depots.schemas import DepotDetails
from dutyline.depots.service import find_depot
from dutyline.errors import ApiError
from dutyline.pagination import PAGE_SIZE, Page, fetch_page
from dutyline.records.locking import lock_sync_counters

SORT_NAME = func.lower(func.coalesce(User.name, User.employee_id))


async def update_depot_location(context: RequestContext, location: DepotLocation) -> DepotDetails:
    await context.session.execute(
        update(Depot).filter_by(id=context.depot_id).values(location.model_dump())
    )
    return await find_depot(context.session, context.depot_id)


async def list_members(context: RequestContext, search: str, cursor: str | None) -> DepotMemberPage:
    query = select(User, SORT_NAME).where(User.depot_id == context.depot_id)
    for word in search.split():
        query = query.where(
            or_(
                User.name.icontains(word, autoescape=True),
                User.employee_id.icontains(word, autoescape=True),
            )
        )
    if cursor is not None:
        last_id, last_name = cursor.split(".", maxsplit=1)
        last_key = tuple_(literal(last_name), literal(UUID(last_id)))
        query = query.where(tuple_(SORT_NAME, User.id) > last_key)
    result = await context.session.execute(query.order_by(SORT_NAME, User.id).limit(PAGE_SIZE + 1))
    rows = result.all()
    next_cursor = None
    if len(rows) > PAGE_SIZE:
        last_member, last_name = rows[PAGE_SIZE - 1]
        next_cursor = f"{last_member.id.hex}.{last_name}"
    members = [DepotMember.model_validate(member) for member, _ in rows[:PAGE_SIZE]]
    return DepotMemberPage(items=members, next_cursor=next_cursor)


async def find_member(context: RequestContext, user_id: UUID) -> User | None:
    query = select(User).filter_by(id=user_id, depot_id=context.depot_id)
    member: User | None = await context.session.scalar(query)
    return member


async def remove_member(context: RequestContext, user_id: UUID) -> None:
    if user_id == context.user_id:
        raise ApiError(
            409, "cannot_remove_self", "You can’t remove yourself. Change your depot in Settings."
        )
    session = context.session
    # Counters come before the depot's swap lock, which `move_user` takes. Holding both users'
    # counters also stops two admins from removing each other at the same time.
    await lock_sync_counters(session, [context.user_id, user_id])
    if await find_member(context, context.user_id) is None:
        raise ApiError(403, "admin_required", "You’re no longer an admin of this depot.")
    member = await find_member(context, user_id)
    if member is None:
        raise ApiError(404, "not_found", "This person isn’t a member of your depot.")
    async with bypass_row_security(session):
        await move_user(session, user_id, None)
        user_name = member.name or member.employee_id
        await session.merge(
            DepotRemoval(depot_id=context.depot_id, user_id=user_id, user_name=user_name)
        )


async def list_removals(context: RequestContext, cursor: str | None) -> Page[RemovedMember]:
    query = select(
        DepotRemoval.user_id.label("id"),
        DepotRemoval.user_name.label("name"),
        DepotRemoval.removed_at,
    ).where(DepotRemoval.depot_id == context.depot_id)
    rows, next_cursor = await fetch_page(
        context.session,
        query,
        sort_column=DepotRemoval.removed_at,
        id_column=DepotRemoval.user_id,
        cursor=cursor,
    )
    return Page(items=[RemovedMember.model_validate(row) for row in rows], next_cursor=next_cursor)


async def delete_removal(context: RequestContext, user_id: UUID) -> None:
    deleted_user_id = await context.session.scalar(
        delete(DepotRemoval)
        .filter_by(depot_id=context.depot_id, user_id=user_id)
        .returning(DepotRemoval.user_id)
    )
    if deleted_user_id is None:
        raise ApiError(404, "not_found", "This person isn’t on the removed list.")
