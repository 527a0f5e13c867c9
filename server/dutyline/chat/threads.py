"""Who may use a thread, and on which side."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from dutyline.accounts.authentication import RequestContext
from dutyline.accounts.models import User
from dutyline.chat.models import Message
from dutyline.chat.schemas import ThreadRole
from dutyline.errors import ApiError
from dutyline.notifications.service import list_admin_ids


class ThreadNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "thread_not_found", "This conversation isn't available.")


def get_thread_role(context: RequestContext, depot_id: UUID, driver_id: UUID) -> ThreadRole:
    """Return the user's side of the thread. An admin who drives is the driver of their own."""
    if depot_id != context.depot_id:
        raise ApiError(409, "depot_changed", "You're no longer at the depot that this was for.")
    if driver_id == context.user_id:
        return "driver"
    if context.role != "admin":
        raise ThreadNotFoundError
    return "admin"


def build_thread_filter(depot_id: UUID, driver_id: UUID) -> ColumnElement[bool]:
    return and_(Message.depot_id == depot_id, Message.thread_driver_id == driver_id)


async def find_member(context: RequestContext, user_id: UUID) -> User | None:
    member: User | None = await context.session.scalar(
        select(User).where(User.id == user_id, User.depot_id == context.depot_id)
    )
    return member


async def list_thread_admin_ids(
    context: RequestContext, depot_id: UUID, driver_id: UUID
) -> list[UUID]:
    admin_ids = await list_admin_ids(context.session, depot_id)
    return [admin_id for admin_id in admin_ids if admin_id != driver_id]
