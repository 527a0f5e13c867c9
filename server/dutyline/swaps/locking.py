"""Serialises the changes to one depot's swaps.

A transaction takes the sync counters that it needs first and the depot's lock last, as a sync push
that changes an offered shift does. No counter may be locked while the depot's lock is held.
"""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def lock_depot_swaps(session: AsyncSession, depot_id: UUID) -> None:
    lock_key = func.hashtextextended(f"swaps/{depot_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
