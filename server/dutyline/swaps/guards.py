"""The preconditions that swap transitions share. Callers are privileged."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.accounts.authentication import RequestContext
from dutyline.accounts.models import User
from dutyline.errors import ApiError
from dutyline.notifications.service import list_admin_ids
from dutyline.records.locking import lock_sync_counters
from dutyline.swaps.expiry import get_sign_on_instant, has_passed
from dutyline.swaps.locking import lock_depot_swaps
from dutyline.swaps.models import Swap, SwapStatus

STATUS_MESSAGES: dict[SwapStatus, str] = {
    "open": "Nobody has accepted this offer yet.",
    "proposed": "The drivers haven’t agreed on this trade yet.",
    "pending": "This swap is already waiting for the depot admin.",
    "approved": "This swap has already been approved.",
    "declined": "This swap has already been declined.",
    "cancelled": "This offer has been cancelled.",
    "withdrawn": "The driver who accepted this offer has withdrawn.",
    "refused": "This trade has been refused.",
    "expired": "It’s past sign-on, so this swap has expired.",
}


class SwapNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "not_found", "This swap is no longer available.")


def get_current_status(swap: Swap) -> SwapStatus:
    """Report expiry at sign-on, without waiting for the periodic task to store it."""
    return "expired" if swap.closed_at is None and has_passed(swap.expires_at) else swap.status


def require_status(swap: Swap, *expected_statuses: SwapStatus) -> None:
    status = get_current_status(swap)
    if status not in expected_statuses:
        raise ApiError(409, f"swap_{status}", STATUS_MESSAGES[status])


def require_party(context: RequestContext, party_id: UUID | None) -> None:
    if context.user_id != party_id:
        raise ApiError(403, "forbidden", "You can’t do that with this swap.")


async def get_depot_swap(context: RequestContext, swap_id: UUID) -> Swap:
    swap = await context.session.get(Swap, swap_id)
    if swap is None or swap.depot_id != context.depot_id:
        raise SwapNotFoundError
    return swap


async def lock_swap(context: RequestContext, swap_id: UUID) -> Swap:
    """Lock the swaps of the user's depot and return the current row of `swap_id`."""
    if context.depot_id is not None:
        await lock_depot_swaps(context.session, context.depot_id)
    context.session.expire_all()
    return await get_depot_swap(context, swap_id)


async def lock_member(context: RequestContext) -> tuple[UUID, str]:
    """Block the user's own pushes and depot changes. Return their depot id and display name."""
    await lock_sync_counters(context.session, [context.user_id])
    user = await context.session.get_one(User, context.user_id)
    if user.depot_id is None or user.name is None:
        raise ApiError(409, "profile_incomplete", "Add your name and depot before you swap shifts.")
    if user.depot_id != context.depot_id:
        raise ApiError(409, "depot_changed", "Your depot has just changed. Try again.")
    if not await list_admin_ids(context.session, user.depot_id):
        raise ApiError(409, "no_admin", "Swaps are off until your depot has an admin.")
    return user.depot_id, format_display_name(user.name)


def format_display_name(name: str) -> str:
    """Return the first name and the last name's initial, as in `Sam T.`"""
    words = name.split()
    return f"{words[0]} {words[-1][0].upper()}." if len(words) > 1 else name


async def require_future_sign_on(
    session: AsyncSession, depot_id: UUID, shift_details: dict[str, Any]
) -> datetime:
    sign_on = await get_sign_on_instant(session, depot_id, shift_details)
    if has_passed(sign_on):
        raise ApiError(409, "shift_started", "It’s past sign-on, so that shift can’t be swapped.")
    return sign_on
