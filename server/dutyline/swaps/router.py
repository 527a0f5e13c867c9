from uuid import UUID

from fastapi import APIRouter

from dutyline.dependencies import AdminContext, UserContext
from dutyline.pagination import Page, PageCursor
from dutyline.swaps import decisions, queries, transitions
from dutyline.swaps.schemas import (
    AcceptRequest,
    DeclineRequest,
    OfferRequest,
    SwapResponse,
    SwapSummary,
)

router = APIRouter(prefix="/swaps", tags=["swaps"])


@router.get("/offers")
async def list_open_offers(
    context: UserContext, cursor: PageCursor | None = None
) -> Page[SwapResponse]:
    """List other drivers' open offers at the depot, soonest first."""
    return await queries.list_open_offers(context, cursor)


@router.get("/mine")
async def list_own_swaps(
    context: UserContext, cursor: PageCursor | None = None, shift_id: UUID | None = None
) -> Page[SwapResponse]:
    """List the user's undecided swaps, then their finished ones, latest first."""
    return await queries.list_own_swaps(context, cursor, shift_id)


@router.get("/summary")
async def summarize_own_swaps(context: UserContext) -> SwapSummary:
    return await queries.summarize_own_swaps(context)


@router.get("/pending")
async def list_pending_swaps(
    context: AdminContext, cursor: PageCursor | None = None
) -> Page[SwapResponse]:
    """List the swaps that await approval, soonest first."""
    return await queries.list_pending_swaps(context, cursor)


@router.get("/history")
async def list_swap_history(
    context: AdminContext, cursor: PageCursor | None = None
) -> Page[SwapResponse]:
    """List the finished swaps that had reached the admin, latest first."""
    return await queries.list_submitted_history(context, cursor)


@router.get("/{swap_id}")
async def get_swap(context: UserContext, swap_id: UUID) -> SwapResponse:
    return await queries.get_swap(context, swap_id)


@router.post("")
async def offer_shift(context: UserContext, request: OfferRequest) -> SwapResponse:
    """Offer an uploaded shift, or return the undecided offer that it already has."""
    swap_id = await transitions.offer_shift(context, request.shift_id)
    return await queries.get_swap(context, swap_id)


@router.post("/{swap_id}/accept")
async def accept_offer(context: UserContext, swap_id: UUID, request: AcceptRequest) -> SwapResponse:
    """Take the shift, or with `return_shift_id` propose a trade."""
    await transitions.accept_offer(context, swap_id, request.return_shift_id)
    return await queries.get_swap(context, swap_id)


@router.post("/{swap_id}/withdraw")
async def withdraw_acceptance(context: UserContext, swap_id: UUID) -> SwapResponse:
    """End the user's acceptance. The shift returns to the depot as a new offer."""
    await transitions.withdraw_acceptance(context, swap_id)
    return await queries.get_swap(context, swap_id)


@router.post("/{swap_id}/agree")
async def agree_to_trade(context: UserContext, swap_id: UUID) -> SwapResponse:
    await transitions.agree_to_trade(context, swap_id)
    return await queries.get_swap(context, swap_id)


@router.post("/{swap_id}/refuse")
async def refuse_trade(context: UserContext, swap_id: UUID) -> SwapResponse:
    """Refuse a proposed trade. The shift returns to the depot as a new offer."""
    await transitions.refuse_trade(context, swap_id)
    return await queries.get_swap(context, swap_id)


@router.post("/{swap_id}/cancel")
async def cancel_offer(context: UserContext, swap_id: UUID) -> SwapResponse:
    await transitions.cancel_offer(context, swap_id)
    return await queries.get_swap(context, swap_id)


@router.post("/{swap_id}/approve")
async def approve_swap(context: AdminContext, swap_id: UUID) -> SwapResponse:
    """Check both drivers' availability again and move the shifts."""
    await decisions.approve_swap(context, swap_id)
    return await queries.get_swap(context, swap_id)


@router.post("/{swap_id}/decline")
async def decline_swap(
    context: AdminContext, swap_id: UUID, request: DeclineRequest
) -> SwapResponse:
    await decisions.decline_swap(context, swap_id, request.reason)
    return await queries.get_swap(context, swap_id)
