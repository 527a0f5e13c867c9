from datetime import timedelta

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.jobs.service import PeriodicTask
from dutyline.notifications.models import Notification

NOTIFICATION_LIFETIME = timedelta(days=30)


async def delete_expired_notifications(session: AsyncSession) -> None:
    await session.execute(
        delete(Notification).where(Notification.created_at < func.now() - NOTIFICATION_LIFETIME)
    )


PERIODIC_TASKS = [
    PeriodicTask("delete_expired_notifications", delete_expired_notifications, timedelta(hours=6))
]
