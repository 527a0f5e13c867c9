"""Checks and moves the stored shifts of a swap. Callers are privileged."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.errors import ApiError
from dutyline.shifts.models import LeaveEntry, Shift
from dutyline.shifts.schemas import ShiftBreak
from dutyline.swaps.models import Swap
from dutyline.swaps.schemas import SwapShift

# A driver holds a shift unless it is cancelled, swapped out or replaced by leave.
IS_HELD = (Shift.status == "planned") & ~exists().where(
    LeaveEntry.user_id == Shift.user_id, LeaveEntry.date == Shift.date
)


def copy_shift_details(shift: Shift) -> dict[str, Any]:
    return SwapShift.model_validate(shift).model_dump(mode="json")


async def get_held_shift(session: AsyncSession, user_id: UUID, shift_id: UUID) -> Shift:
    result = await session.execute(
        select(Shift, IS_HELD).where(Shift.id == shift_id, Shift.user_id == user_id)
    )
    row = result.first()
    if row is None:
        raise ApiError(404, "not_found", "That shift hasn’t uploaded. Check Uploads and try again.")
    shift, is_held = row
    if not is_held:
        raise ApiError(409, "shift_not_held", "You’re no longer working that shift.")
    return shift


async def find_undecided_swap(session: AsyncSession, user_id: UUID, shift_id: UUID) -> Swap | None:
    """Return the swap in which `user_id` offers `shift_id` or proposes it in return."""
    swap: Swap | None = await session.scalar(
        select(Swap).where(
            Swap.closed_at.is_(None),
            or_(
                (Swap.offerer_id == user_id) & (Swap.shift_id == shift_id),
                (Swap.taker_id == user_id) & (Swap.return_shift_id == shift_id),
            ),
        )
    )
    return swap


async def check_availability(
    session: AsyncSession,
    user_id: UUID,
    shift_details: dict[str, Any],
    *,
    given_shift_id: UUID | None,
    display_name: str | None = None,
) -> None:
    """Raise unless `user_id` is free to work the shift once they give `given_shift_id` away.

    The message addresses the driver, or names them if `display_name` is set.
    """
    shift = SwapShift.model_validate(shift_details)
    subject = f"{display_name} has" if display_name else "You have"
    is_on_leave = exists().where(LeaveEntry.user_id == user_id, LeaveEntry.date == shift.date)
    if await session.scalar(select(is_on_leave)):
        raise ApiError(409, "on_leave", f"{subject} leave on the day of this shift.")
    overlapping_shifts = select(Shift.id).where(
        Shift.user_id == user_id,
        Shift.id.is_distinct_from(given_shift_id),
        Shift.sign_on < shift.sign_off,
        Shift.sign_off > shift.sign_on,
        IS_HELD,
    )
    if await session.scalar(select(overlapping_shifts.exists())):
        raise ApiError(409, "shift_overlap", f"{subject} another shift that overlaps this one.")


async def move_shift(
    session: AsyncSession, shift_id: UUID, *, owner_id: UUID, recipient_id: UUID
) -> UUID:
    """Mark the shift as swapped out, give the recipient a copy and return the copy's id."""
    shift = await session.get_one(Shift, (owner_id, shift_id))
    shift.status = "swapped_out"
    shared_breaks = copy_shift_details(shift)["breaks"]
    copy = Shift(
        id=uuid4(),
        user_id=recipient_id,
        date=shift.date,
        sign_on=shift.sign_on,
        sign_off=shift.sign_off,
        breaks=[ShiftBreak(**item).model_dump(mode="json") for item in shared_breaks],
        routes=shift.routes,
        duty_number=shift.duty_number,
        source="swap",
        status="planned",
        edited=False,
        broken_allowance_removed=False,
        holiday_confirmed=False,
    )
    session.add(copy)
    await session.flush()
    return copy.id
