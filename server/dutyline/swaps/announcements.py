"""Words the notifications and emails of each swap transition, and chooses their recipients."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.jobs.service import enqueue_job
from dutyline.notifications.service import (
    list_admin_ids,
    notify_depot_admins,
    notify_users,
    withdraw_notifications,
)
from dutyline.swaps.emails import SEND_SWAP_EMAIL
from dutyline.swaps.models import Swap
from dutyline.swaps.schemas import SwapShift


@dataclass(frozen=True)
class Notice:
    title: str
    # None if that driver is not told.
    offerer_body: str | None = None
    taker_body: str | None = None


def format_shift(shift_details: dict[str, Any] | None) -> str:
    """Return text like `Thu 28 Jan 07:00–15:10`."""
    shift = SwapShift.model_validate(shift_details)
    day = f"{shift.sign_on:%a} {shift.sign_on.day} {shift.sign_on:%b}"
    return f"{day} {shift.sign_on:%H:%M}–{shift.sign_off:%H:%M}"


def build_progress_notice(swap: Swap) -> Notice:
    shift, taker = format_shift(swap.shift_details), swap.taker_display_name
    if swap.return_shift_id is None:
        body = f"{taker} will take {shift} if the depot admin approves."
        return Notice("Your offer was accepted", offerer_body=body)
    return_shift = format_shift(swap.return_shift_details)
    if swap.status == "proposed":
        body = f"{taker} will take {shift} if you work {return_shift}."
        return Notice("Trade proposed", offerer_body=body)
    body = f"{swap.offerer_display_name} agreed to work {return_shift}. The depot admin is next."
    return Notice("Trade agreed", taker_body=body)


def build_approval_notice(swap: Swap) -> Notice:
    shift = format_shift(swap.shift_details)
    offerer_body = f"{swap.taker_display_name} now works {shift}."
    taker_body = f"You now work {shift}."
    if swap.return_shift_id is not None:
        return_shift = format_shift(swap.return_shift_details)
        offerer_body += f" You now work {return_shift}."
        taker_body += f" {swap.offerer_display_name} now works {return_shift}."
    return Notice("Swap approved", offerer_body, taker_body)


def build_closure_notice(swap: Swap, is_reoffered: bool) -> Notice:
    shift = format_shift(swap.shift_details)
    offerer, taker = swap.offerer_display_name, swap.taker_display_name
    offerer_outcome = f"You still work {shift}."
    if is_reoffered:
        offerer_outcome += " It’s on offer again."
    taker_outcome = f"You don’t work {shift}."
    is_shift_changed = swap.close_cause == "shift_changed"
    match swap.status:
        case "declined":
            reason = f"Reason: {swap.decline_reason}"
            return Notice(
                "Swap declined", f"{offerer_outcome} {reason}", f"{taker_outcome} {reason}"
            )
        case "cancelled" if swap.close_cause == "backup_restored":
            body = (
                f"A server problem closed the swap for {shift}. "
                "If it had been approved, that still stands. If unsure, ask your depot admin."
            )
            return Notice("Check your swap", body, body)
        case "cancelled":
            return Notice(
                "Offer cancelled",
                f"{shift} changed, so it’s no longer on offer." if is_shift_changed else None,
                f"{offerer} no longer offers this shift. {taker_outcome}",
            )
        case "withdrawn":
            return Notice(
                "Swap withdrawn",
                f"{taker} has withdrawn. {offerer_outcome}",
                f"Your trade ended when your shift changed. {taker_outcome}"
                if is_shift_changed
                else None,
            )
        case "refused":
            return Notice("Trade refused", taker_body=f"{offerer} said no. {taker_outcome}")
        case "expired":
            reason = "Sign-on came before a swap was approved."
            return Notice(
                "Swap expired", f"{reason} {offerer_outcome}", f"{reason} {taker_outcome}"
            )
        case _:
            return build_approval_notice(swap)


async def notify_driver(
    session: AsyncSession, user_id: UUID, title: str, body: str, swap: Swap
) -> None:
    await notify_users(session, [user_id], kind="swap", title=title, body=body, target_id=swap.id)
    if swap.status in ("approved", "declined"):
        await enqueue_job(session, SEND_SWAP_EMAIL, user_id=str(user_id), subject=title, body=body)


async def notify_drivers(
    session: AsyncSession, swap: Swap, notice: Notice, offerer_target: Swap
) -> None:
    if notice.offerer_body:
        await notify_driver(
            session, swap.offerer_id, notice.title, notice.offerer_body, offerer_target
        )
    if notice.taker_body and swap.taker_id:
        await notify_driver(session, swap.taker_id, notice.title, notice.taker_body, swap)


async def announce_progress(session: AsyncSession, swap: Swap) -> None:
    """Announce that `swap` became `proposed` or `pending`."""
    await notify_drivers(session, swap, build_progress_notice(swap), offerer_target=swap)
    if swap.status == "pending":
        drivers = f"{swap.offerer_display_name} to {swap.taker_display_name}"
        await notify_depot_admins(
            session,
            swap.depot_id,
            kind="swap_approval",
            title="Swap to approve",
            body=f"{format_shift(swap.shift_details)}, from {drivers}",
            target_id=swap.id,
        )


async def announce_closure(session: AsyncSession, swap: Swap, new_offer: Swap | None) -> None:
    """Announce the final status of `swap`. `new_offer` is the offer that replaces it, if any."""
    if swap.submitted_at is not None:
        admin_ids = await list_admin_ids(session, swap.depot_id)
        await withdraw_notifications(session, admin_ids, kind="swap_approval", target_id=swap.id)
    notice = build_closure_notice(swap, is_reoffered=new_offer is not None)
    await notify_drivers(session, swap, notice, offerer_target=new_offer or swap)
