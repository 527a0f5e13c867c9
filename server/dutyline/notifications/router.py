from fastapi import APIRouter

from dutyline.dependencies import UserContext
from dutyline.notifications import service
from dutyline.notifications.schemas import SeenNotifications, UnseenNotifications

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(context: UserContext) -> UnseenNotifications:
    """List the user's latest unseen notifications."""
    return await service.list_unseen_notifications(context)


@router.post("/seen", status_code=204)
async def mark_notifications_seen(context: UserContext, body: SeenNotifications) -> None:
    """Delete the user's notifications in `ids`. Unknown ids are ignored."""
    await service.delete_seen_notifications(context, body.ids)
