"""Ends swaps, on request or because a shift changed, a driver left or sign-on passed."""

from collections.abc import Collection, Sequence
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.database import bypass_row_security
from dutyline.records.locking import lock_sync_counters
from dutyline.swaps.announcements import announce_closure
from dutyline.swaps.expiry import get_sign_on_instant, has_passed
from dutyline.swaps.locking import lock_depot_swaps
from dutyline.swaps.models import CloseCause, Swap, SwapStatus

# With these statuses the offerer still wants a taker, so the shift is offered again.
REOFFERED_STATUSES = ("withdrawn", "refused", "expired")


async def close_swap(
    session: AsyncSession, swap: Swap, status: SwapStatus, cause: CloseCause | None = None
) -> None:
    """Give `swap` its final `status`. The caller is privileged and holds the depot's lock."""
    swap.status = status
    swap.close_cause = cause
    swap.closed_at = datetime.now(UTC)
    await session.flush()
    new_offer = await reoffer_shift(session, swap) if status in REOFFERED_STATUSES else None
    await announce_closure(session, swap, new_offer)


async def reoffer_shift(session: AsyncSession, swap: Swap) -> Swap | None:
    """Open a new offer for the shift of the closed `swap`, unless that shift has started."""
    expires_at = await get_sign_on_instant(session, swap.depot_id, swap.shift_details)
    if has_passed(expires_at):
        return None
    offer = Swap(
        depot_id=swap.depot_id,
        status="open",
        offerer_id=swap.offerer_id,
        offerer_display_name=swap.offerer_display_name,
        shift_id=swap.shift_id,
        shift_details=swap.shift_details,
        expires_at=expires_at,
    )
    session.add(offer)
    await session.flush()
    return offer


async def lock_undecided_swaps(
    session: AsyncSession, condition: ColumnElement[bool]
) -> Sequence[Swap]:
    """Lock the depots of the undecided swaps that satisfy `condition`, then load those swaps."""
    conditions = (Swap.closed_at.is_(None), condition)
    depot_ids = sorted(await session.scalars(select(Swap.depot_id).where(*conditions).distinct()))
    if not depot_ids:
        return []
    for depot_id in depot_ids:
        await lock_depot_swaps(session, depot_id)
    query = select(Swap).where(*conditions, Swap.depot_id.in_(depot_ids))
    return (await session.scalars(query.execution_options(populate_existing=True))).all()


async def close_driver_swaps(
    session: AsyncSession, user_id: UUID, condition: ColumnElement[bool], cause: CloseCause
) -> None:
    async with bypass_row_security(session):
        for swap in await lock_undecided_swaps(session, condition):
            status: SwapStatus = "cancelled" if swap.offerer_id == user_id else "withdrawn"
            await close_swap(session, swap, status, cause)


async def close_user_offers(session: AsyncSession, user_id: UUID) -> None:
    """Cancel the offers and withdraw the acceptances of a user who is leaving their depot.

    A caller that needs other users' sync counters must lock them first.
    """
    await lock_sync_counters(session, [user_id])
    is_party = or_(Swap.offerer_id == user_id, Swap.taker_id == user_id)
    await close_driver_swaps(session, user_id, is_party, "left_depot")


async def close_shift_offers(
    session: AsyncSession, user_id: UUID, shift_ids: Collection[UUID]
) -> None:
    """End the swaps of the changed `shift_ids`. The caller holds the counter of `user_id`."""
    has_shift = or_(Swap.shift_id.in_(shift_ids), Swap.return_shift_id.in_(shift_ids))
    await close_driver_swaps(session, user_id, has_shift, "shift_changed")


async def expire_swaps(session: AsyncSession) -> None:
    for swap in await lock_undecided_swaps(session, Swap.expires_at <= func.now()):
        await close_swap(session, swap, "expired")


async def close_restored_swaps(session: AsyncSession) -> None:
    """Cancel every undecided swap of a restored backup, since it may have been decided since."""
    for swap in await lock_undecided_swaps(session, true()):
        await close_swap(session, swap, "cancelled", "backup_restored")
