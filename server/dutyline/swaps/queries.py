"""Reads swaps under row-level security, as one viewer may see them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, or_, select
from sqlalchemy.orm import aliased

from dutyline.accounts.authentication import RequestContext
from dutyline.accounts.models import User
from dutyline.pagination import Page, fetch_page
from dutyline.swaps.guards import SwapNotFoundError, get_current_status
from dutyline.swaps.models import Swap
from dutyline.swaps.schemas import SwapResponse, SwapSummary

# A page resolves its columns by name, so the aliases need distinct ones.
Offerer = aliased(User, name="offerer")
Taker = aliased(User, name="taker")

# Undecided swaps expire in the future, so in descending order they precede closed ones.
ACTIVITY_TIME = func.coalesce(Swap.closed_at, Swap.expires_at)
IS_UNDECIDED = Swap.closed_at.is_(None) & (Swap.expires_at > func.now())


def select_swaps(*conditions: ColumnElement[bool]) -> Select[Swap, User, User]:
    """Row-level security makes a driver's row None unless the viewer may read it."""
    return (
        select(Swap, Offerer, Taker)
        .outerjoin(Offerer, Offerer.id == Swap.offerer_id)
        .outerjoin(Taker, Taker.id == Swap.taker_id)
        .where(*conditions)
        .execution_options(populate_existing=True)
    )


def build_party_condition(context: RequestContext) -> ColumnElement[bool]:
    return or_(Swap.offerer_id == context.user_id, Swap.taker_id == context.user_id)


def build_viewer_fields(context: RequestContext, swap: Swap) -> dict[str, object]:
    if context.user_id == swap.offerer_id:
        return {
            "viewer_role": "offerer",
            "given_shift_id": swap.shift_id,
            "received_shift_id": swap.return_shift_copy_id,
        }
    if context.user_id == swap.taker_id:
        return {
            "viewer_role": "taker",
            "given_shift_id": swap.return_shift_id,
            "received_shift_id": swap.shift_copy_id,
        }
    return {"viewer_role": None, "given_shift_id": None, "received_shift_id": None}


def build_response(
    context: RequestContext, swap: Swap, offerer: User | None, taker: User | None
) -> SwapResponse:
    is_admin = context.role == "admin" and context.depot_id == swap.depot_id
    return SwapResponse.model_validate(
        {
            "id": swap.id,
            "status": get_current_status(swap),
            "shift": swap.shift_details,
            "return_shift": swap.return_shift_details,
            "offerer_display_name": swap.offerer_display_name,
            "taker_display_name": swap.taker_display_name,
            "offerer_member": offerer if is_admin else None,
            "taker_member": taker if is_admin else None,
            "created_at": swap.created_at,
            "expires_at": swap.expires_at,
            "accepted_at": swap.accepted_at,
            "submitted_at": swap.submitted_at,
            "closed_at": swap.closed_at,
            "close_cause": swap.close_cause,
            "decline_reason": swap.decline_reason,
            **build_viewer_fields(context, swap),
        }
    )


async def fetch_swap_page(
    context: RequestContext,
    *conditions: ColumnElement[bool],
    cursor: str | None,
    sort_column: SQLColumnExpression[datetime],
    is_ascending: bool = False,
) -> Page[SwapResponse]:
    rows, next_cursor = await fetch_page(
        context.session,
        select_swaps(*conditions),
        sort_column=sort_column,
        id_column=Swap.id,
        cursor=cursor,
        is_ascending=is_ascending,
    )
    return Page(items=[build_response(context, *row) for row in rows], next_cursor=next_cursor)


async def get_swap(context: RequestContext, swap_id: UUID) -> SwapResponse:
    row = (await context.session.execute(select_swaps(Swap.id == swap_id))).first()
    if row is None:
        raise SwapNotFoundError
    return build_response(context, *row)


async def list_open_offers(context: RequestContext, cursor: str | None) -> Page[SwapResponse]:
    return await fetch_swap_page(
        context,
        Swap.depot_id == context.depot_id,
        Swap.status == "open",
        Swap.offerer_id != context.user_id,
        IS_UNDECIDED,
        cursor=cursor,
        sort_column=Swap.expires_at,
        is_ascending=True,
    )


async def list_own_swaps(
    context: RequestContext, cursor: str | None, shift_id: UUID | None
) -> Page[SwapResponse]:
    conditions = [build_party_condition(context)]
    if shift_id is not None:
        conditions.append(
            or_(
                Swap.shift_id == shift_id,
                Swap.return_shift_id == shift_id,
                Swap.shift_copy_id == shift_id,
                Swap.return_shift_copy_id == shift_id,
            )
        )
    return await fetch_swap_page(context, *conditions, cursor=cursor, sort_column=ACTIVITY_TIME)


async def list_pending_swaps(context: RequestContext, cursor: str | None) -> Page[SwapResponse]:
    return await fetch_swap_page(
        context,
        Swap.depot_id == context.depot_id,
        Swap.status == "pending",
        IS_UNDECIDED,
        cursor=cursor,
        sort_column=Swap.expires_at,
        is_ascending=True,
    )


async def list_submitted_history(context: RequestContext, cursor: str | None) -> Page[SwapResponse]:
    """List the depot's finished swaps that had reached the admin."""
    return await fetch_swap_page(
        context,
        Swap.depot_id == context.depot_id,
        Swap.submitted_at.is_not(None),
        ~IS_UNDECIDED,
        cursor=cursor,
        sort_column=ACTIVITY_TIME,
    )


async def summarize_own_swaps(context: RequestContext) -> SwapSummary:
    query = select(Swap).where(build_party_condition(context), IS_UNDECIDED)
    swaps = [
        build_response(context, swap, None, None) for swap in await context.session.scalars(query)
    ]
    shifts = [shift for swap in swaps for shift in (swap.shift, swap.return_shift) if shift]
    return SwapSummary(
        swap_count=len(swaps),
        dates=sorted({shift.date for shift in shifts}),
        given_shift_ids=[swap.given_shift_id for swap in swaps if swap.given_shift_id],
    )
