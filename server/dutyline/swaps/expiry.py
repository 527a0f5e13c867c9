"""Converts a sign-on to the instant at which its swap expires."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.depots.models import Depot
from dutyline.depots.time_zones import get_depot_zone
from dutyline.swaps.schemas import SwapShift


async def get_sign_on_instant(
    session: AsyncSession, depot_id: UUID, shift_details: dict[str, Any]
) -> datetime:
    depot = await session.get_one(Depot, depot_id)
    sign_on = SwapShift.model_validate(shift_details).sign_on
    return sign_on.replace(tzinfo=get_depot_zone(depot)).astimezone(UTC)


def has_passed(instant: datetime) -> bool:
    return instant <= datetime.now(UTC)
