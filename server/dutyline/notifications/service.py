"""Stores notifications and tells their recipients' open sockets."""

from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.accounts.authentication import RequestContext
from dutyline.accounts.models import User, UserSession
from dutyline.database import bypass_row_security
from dutyline.notifications.event_bus import publish_after_commit
from dutyline.notifications.models import Notification
from dutyline.notifications.schemas import (
    MAX_LISTED_NOTIFICATIONS,
    NotificationEvent,
    NotificationKind,
    NotificationSeenEvent,
    UnseenNotifications,
)

MAX_BODY_LENGTH = 180


async def list_admin_ids(session: AsyncSession, depot_id: UUID) -> list[UUID]:
    async with bypass_row_security(session):
        admin_ids = await session.scalars(
            select(User.id).where(User.depot_id == depot_id, User.role == "admin")
        )
    return list(admin_ids)


def truncate_body(body: str) -> str:
    return body if len(body) <= MAX_BODY_LENGTH else f"{body[: MAX_BODY_LENGTH - 1]}…"


async def store_notifications(
    session: AsyncSession, user_ids: Iterable[UUID], body: str, **values: object
) -> None:
    recipient_ids = set(user_ids)
    if not recipient_ids:
        return
    values |= {"body": truncate_body(body), "created_at": func.clock_timestamp()}
    rows = [{"id": uuid4(), "user_id": user_id, **values} for user_id in recipient_ids]
    async with bypass_row_security(session):
        stored = await session.scalars(insert(Notification).values(rows).returning(Notification))
    for notification in stored:
        event = NotificationEvent.model_validate({"notification": notification})
        publish_after_commit(session, [notification.user_id], event)


async def notify_users(
    session: AsyncSession,
    user_ids: Iterable[UUID],
    *,
    kind: NotificationKind,
    title: str,
    body: str,
    target_id: UUID,
) -> None:
    """Notify `user_ids` when `session` commits. `target_id` names the record that a tap opens."""
    await store_notifications(session, user_ids, body, kind=kind, title=title, target_id=target_id)


async def notify_depot_admins(
    session: AsyncSession,
    depot_id: UUID,
    *,
    kind: NotificationKind,
    title: str,
    body: str,
    target_id: UUID,
    excluded_user_id: UUID | None = None,
) -> None:
    """Notify every admin of `depot_id` but `excluded_user_id` when `session` commits."""
    admin_ids = await list_admin_ids(session, depot_id)
    await store_notifications(
        session,
        [admin_id for admin_id in admin_ids if admin_id != excluded_user_id],
        body,
        kind=kind,
        title=title,
        target_id=target_id,
        admin_depot_id=depot_id,
        actor_id=select(User.id).where(User.id == func.request_user_id()).scalar_subquery(),
    )


async def withdraw_notifications(
    session: AsyncSession, user_ids: Iterable[UUID], *, kind: NotificationKind, target_id: UUID
) -> None:
    """Delete what `user_ids` have not seen about `target_id`, once it needs no attention."""
    async with bypass_row_security(session):
        affected_user_ids = await session.scalars(
            delete(Notification)
            .where(
                Notification.user_id.in_(user_ids),
                Notification.kind == kind,
                Notification.target_id == target_id,
            )
            .returning(Notification.user_id)
        )
    publish_after_commit(session, affected_user_ids, NotificationSeenEvent())


async def list_unseen_notifications(context: RequestContext) -> UnseenNotifications:
    notifications = await context.session.scalars(
        select(Notification)
        .where(Notification.user_id == context.user_id)
        .order_by(Notification.created_at.desc())
        .limit(MAX_LISTED_NOTIFICATIONS)
    )
    signed_in_at = await context.session.scalar(
        select(func.coalesce(func.min(UserSession.created_at), func.now())).where(
            UserSession.id == context.session_id
        )
    )
    return UnseenNotifications.model_validate(
        {"items": notifications.all(), "signed_in_at": signed_in_at}
    )


async def delete_seen_notifications(context: RequestContext, ids: list[UUID]) -> None:
    await context.session.execute(
        delete(Notification).where(
            Notification.user_id == context.user_id, Notification.id.in_(ids)
        )
    )
    publish_after_commit(context.session, [context.user_id], NotificationSeenEvent())
