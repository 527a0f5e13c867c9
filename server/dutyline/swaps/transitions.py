"""The drivers' changes to a swap. Repeating one that succeeded changes nothing."""

from datetime import UTC, datetime
from uuid import UUID

from dutyline.accounts.authentication import RequestContext
from dutyline.database import bypass_row_security
from dutyline.errors import ApiError
from dutyline.swaps.announcements import announce_progress
from dutyline.swaps.closing import close_swap
from dutyline.swaps.guards import (
    get_current_status,
    lock_member,
    lock_swap,
    require_future_sign_on,
    require_party,
    require_status,
)
from dutyline.swaps.locking import lock_depot_swaps
from dutyline.swaps.models import Swap
from dutyline.swaps.shifts import (
    check_availability,
    copy_shift_details,
    find_undecided_swap,
    get_held_shift,
)


class ShiftInSwapError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "shift_in_swap", "That shift is already part of another swap.")


async def offer_shift(context: RequestContext, shift_id: UUID) -> UUID:
    """Return the id of the new offer, or of the undecided offer that `shift_id` already has."""
    session = context.session
    async with bypass_row_security(session):
        depot_id, display_name = await lock_member(context)
        await lock_depot_swaps(session, depot_id)
        details = copy_shift_details(await get_held_shift(session, context.user_id, shift_id))
        expires_at = await require_future_sign_on(session, depot_id, details)
        swap = await find_undecided_swap(session, context.user_id, shift_id)
        if swap is None:
            swap = Swap(
                depot_id=depot_id,
                status="open",
                offerer_id=context.user_id,
                offerer_display_name=display_name,
                shift_id=shift_id,
                shift_details=details,
                expires_at=expires_at,
            )
            session.add(swap)
        elif swap.shift_id != shift_id:
            raise ShiftInSwapError
    return swap.id


async def accept_offer(
    context: RequestContext, swap_id: UUID, return_shift_id: UUID | None
) -> None:
    async with bypass_row_security(context.session):
        _, display_name = await lock_member(context)
        swap = await lock_swap(context, swap_id)
        if swap.offerer_id == context.user_id:
            raise ApiError(403, "forbidden", "You can’t accept your own offer.")
        is_repeated = (swap.taker_id, swap.return_shift_id) == (context.user_id, return_shift_id)
        if not is_repeated or swap.closed_at is not None:
            await record_acceptance(context, swap, display_name, return_shift_id)


async def record_acceptance(
    context: RequestContext, swap: Swap, display_name: str, return_shift_id: UUID | None
) -> None:
    session = context.session
    if get_current_status(swap) != "open":
        raise ApiError(409, "offer_unavailable", "This shift is no longer on offer.")
    if return_shift_id is not None:
        await attach_return_shift(context, swap, return_shift_id)
    await check_availability(
        session, context.user_id, swap.shift_details, given_shift_id=return_shift_id
    )
    swap.taker_id = context.user_id
    swap.taker_display_name = display_name
    swap.accepted_at = datetime.now(UTC)
    if return_shift_id is None:
        swap.status = "pending"
        swap.submitted_at = swap.accepted_at
    else:
        swap.status = "proposed"
    await announce_progress(session, swap)


async def attach_return_shift(context: RequestContext, swap: Swap, shift_id: UUID) -> None:
    """The offerer's availability is not checked yet: a refusal would reveal their roster."""
    session = context.session
    details = copy_shift_details(await get_held_shift(session, context.user_id, shift_id))
    sign_on = await require_future_sign_on(session, swap.depot_id, details)
    if await find_undecided_swap(session, context.user_id, shift_id):
        raise ShiftInSwapError
    swap.return_shift_id = shift_id
    swap.return_shift_details = details
    swap.expires_at = min(swap.expires_at, sign_on)


async def agree_to_trade(context: RequestContext, swap_id: UUID) -> None:
    async with bypass_row_security(context.session):
        swap = await lock_swap(context, swap_id)
        require_party(context, swap.offerer_id)
        require_status(swap, "proposed", "pending")
        if swap.status == "proposed" and swap.return_shift_details:
            await check_availability(
                context.session,
                swap.offerer_id,
                swap.return_shift_details,
                given_shift_id=swap.shift_id,
            )
            swap.status = "pending"
            swap.submitted_at = datetime.now(UTC)
            await announce_progress(context.session, swap)


async def refuse_trade(context: RequestContext, swap_id: UUID) -> None:
    async with bypass_row_security(context.session):
        swap = await lock_swap(context, swap_id)
        require_party(context, swap.offerer_id)
        if swap.status != "refused":
            require_status(swap, "proposed")
            await close_swap(context.session, swap, "refused")


async def cancel_offer(context: RequestContext, swap_id: UUID) -> None:
    async with bypass_row_security(context.session):
        swap = await lock_swap(context, swap_id)
        require_party(context, swap.offerer_id)
        if swap.status != "cancelled":
            require_status(swap, "open", "proposed", "pending")
            await close_swap(context.session, swap, "cancelled")


async def withdraw_acceptance(context: RequestContext, swap_id: UUID) -> None:
    async with bypass_row_security(context.session):
        swap = await lock_swap(context, swap_id)
        require_party(context, swap.taker_id)
        if swap.status != "withdrawn":
            require_status(swap, "proposed", "pending")
            await close_swap(context.session, swap, "withdrawn")
