"""Converts a sign-on to the instant at which its swap expires."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.depots.models import Depot
from dutyline.swaps.schemas import SwapShift

TIME_ZONE_BY_STATE = {
    "NSW": "Australia/Sydney",
    "VIC": "Australia/Melbourne",
    "QLD": "Australia/Brisbane",
    "SA": "Australia/Adelaide",
    "WA": "Australia/Perth",
    "TAS": "Australia/Hobart",
    "ACT": "Australia/Sydney",
    "NT": "Australia/Darwin",
}


async def get_sign_on_instant(
    session: AsyncSession, depot_id: UUID, shift_details: dict[str, Any]
) -> datetime:
    depot = await session.get_one(Depot, depot_id)
    sign_on = SwapShift.model_validate(shift_details).sign_on
    return sign_on.replace(tzinfo=ZoneInfo(TIME_ZONE_BY_STATE[depot.state])).astimezone(UTC)


def has_passed(instant: datetime) -> bool:
    return instant <= datetime.now(UTC)
