"""The admin's decision on a swap. Repeating one that succeeded changes nothing."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.accounts.authentication import RequestContext
from dutyline.database import bypass_row_security
from dutyline.records.locking import lock_sync_counters
from dutyline.swaps.closing import close_swap
from dutyline.swaps.guards import (
    get_depot_swap,
    lock_swap,
    require_status,
)
from dutyline.swaps.models import Swap
from dutyline.swaps.shifts import (
    check_availability,
    move_shift,
)


async def decline_swap(context: RequestContext, swap_id: UUID, reason: str) -> None:
    async with bypass_row_security(context.session):
        swap = await lock_swap(context, swap_id)
        if swap.status != "declined":
            require_status(swap, "pending")
            swap.decline_reason = reason
            await close_swap(context.session, swap, "declined")


async def approve_swap(context: RequestContext, swap_id: UUID) -> None:
    async with bypass_row_security(context.session):
        # The drivers' counters precede the depot's lock. A swap's taker never changes once set.
        swap = await get_depot_swap(context, swap_id)
        require_status(swap, "pending", "approved")
        taker_id = swap.taker_id
        assert taker_id is not None
        await lock_sync_counters(context.session, [swap.offerer_id, taker_id])
        swap = await lock_swap(context, swap_id)
        if swap.status != "approved":
            require_status(swap, "pending")
            await exchange_shifts(context.session, swap, taker_id)
            await close_swap(context.session, swap, "approved")


async def exchange_shifts(session: AsyncSession, swap: Swap, taker_id: UUID) -> None:
    await check_availability(
        session,
        taker_id,
        swap.shift_details,
        given_shift_id=swap.return_shift_id,
        display_name=swap.taker_display_name,
    )
    if swap.return_shift_id and swap.return_shift_details:
        await check_availability(
            session,
            swap.offerer_id,
            swap.return_shift_details,
            given_shift_id=swap.shift_id,
            display_name=swap.offerer_display_name,
        )
        swap.return_shift_copy_id = await move_shift(
            session, swap.return_shift_id, owner_id=taker_id, recipient_id=swap.offerer_id
        )
    swap.shift_copy_id = await move_shift(
        session, swap.shift_id, owner_id=swap.offerer_id, recipient_id=taker_id
    )
