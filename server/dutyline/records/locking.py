from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession


async def lock_sync_counters(session: AsyncSession, user_ids: Iterable[UUID]) -> None:
    """Lock the counters of `user_ids` in id order, before any write to their synced records.

    Writers then commit in version order, so a pull cannot skip a change, and cannot deadlock.
    """
    await session.execute(
        text("SELECT lock_sync_counters(CAST(:user_ids AS uuid[]))"), {"user_ids": list(user_ids)}
    )
