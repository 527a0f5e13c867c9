from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from dutyline.schema_types import Schema, Text, WallClock
from dutyline.swaps.models import CloseCause, SwapStatus


class SwapBreak(Schema):
    start: WallClock
    end: WallClock
    paid: bool
    outside_depot: bool


class SwapShift(Schema):
    """The fields of a shift that are copied into a swap."""

    date: date
    sign_on: WallClock
    sign_off: WallClock
    breaks: list[SwapBreak]
    routes: list[str]


class SwapMember(Schema):
    name: str | None
    employee_id: str


class SwapResponse(Schema):
    id: UUID
    status: SwapStatus
    viewer_role: Literal["offerer", "taker"] | None
    shift: SwapShift
    return_shift: SwapShift | None
    offerer_display_name: str
    taker_display_name: str | None
    offerer_member: SwapMember | None = Field(description="Only for an admin of the depot.")
    taker_member: SwapMember | None = Field(description="Only for an admin of the depot.")
    given_shift_id: UUID | None = Field(description="The viewer's own shift in the swap.")
    received_shift_id: UUID | None = Field(description="The shift that approval gave the viewer.")
    created_at: datetime
    expires_at: datetime
    accepted_at: datetime | None
    submitted_at: datetime | None
    closed_at: datetime | None
    close_cause: CloseCause | None
    decline_reason: str | None


class SwapSummary(Schema):
    """Describes the viewer's undecided swaps."""

    swap_count: int
    dates: list[date] = Field(description="The dates of the shifts on both sides.")
    given_shift_ids: list[UUID]


class OfferRequest(Schema):
    shift_id: UUID


class AcceptRequest(Schema):
    return_shift_id: UUID | None = Field(default=None, description="Set to propose a trade.")


class DeclineRequest(Schema):
    reason: Text = Field(min_length=1, max_length=300)
