"""Moves users between depots and changes their role."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.accounts.authentication import RequestContext
from dutyline.accounts.models import User
from dutyline.accounts.sessions import revoke_user_sessions
from dutyline.depots.models import Depot, DepotRemoval
from dutyline.errors import ApiError
from dutyline.records.locking import lock_sync_counters
from dutyline.swaps.closing import close_user_offers


async def require_depot(session: AsyncSession, depot_id: UUID) -> None:
    if await session.get(Depot, depot_id) is None:
        raise ApiError(404, "not_found", "That depot doesn’t exist.")


async def move_user(session: AsyncSession, user_id: UUID, depot_id: UUID | None) -> User:
    """Close the user's swap offers and set `depot_id`. An admin loses the role and sessions."""
    user = await session.get_one(User, user_id)
    if user.depot_id == depot_id:
        return user
    await close_user_offers(session, user_id)
    was_admin = user.role == "admin"
    user.depot_id = depot_id
    await session.flush()
    # The `end_admin_role` trigger may have changed the row.
    await session.refresh(user)
    if was_admin:
        await revoke_user_sessions(session, user_id)
    return user


async def join_depot(context: RequestContext, depot_id: UUID) -> User:
    await require_depot(context.session, depot_id)
    if await context.session.get(DepotRemoval, (depot_id, context.user_id)):
        raise ApiError(
            403,
            "removed_from_depot",
            "An admin removed you from this depot. Ask them to let you rejoin, or choose another.",
        )
    return await move_user(context.session, context.user_id, depot_id)


async def find_user(session: AsyncSession, email: str) -> User:
    user = await session.scalar(select(User).where(User.email == email.strip().lower()))
    if user is None:
        raise ApiError(404, "not_found", f"No account has the email {email}.")
    return user


async def set_role(session: AsyncSession, user: User, role: str) -> None:
    if user.role == role:
        return
    await lock_sync_counters(session, [user.id])
    user.role = role
    await revoke_user_sessions(session, user.id)


async def grant_admin_role(session: AsyncSession, email: str, depot_id: UUID) -> None:
    """Needs a privileged `session`. It overrides an earlier removal from the depot."""
    user = await find_user(session, email)
    await require_depot(session, depot_id)
    await move_user(session, user.id, depot_id)
    await session.execute(delete(DepotRemoval).filter_by(depot_id=depot_id, user_id=user.id))
    await set_role(session, user, "admin")


async def revoke_admin_role(session: AsyncSession, email: str) -> None:
    """Needs a privileged `session`. The user stays a member of the depot."""
    user = await find_user(session, email)
    if user.role != "admin":
        raise ApiError(409, "not_admin", f"{email} is not an admin.")
    await set_role(session, user, "driver")
