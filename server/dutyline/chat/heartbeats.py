"""Queries that cover many sockets at once. They run with the connection's own privileges."""

from collections.abc import Collection
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, and_, any_, bindparam, case, func, select
from sqlalchemy.orm import aliased

from dutyline.accounts.models import User, UserSession
from dutyline.chat.events import HeartbeatEvent
from dutyline.chat.models import ChatThread
from dutyline.database import begin_transaction, get_api_engine
from dutyline.notifications.models import Notification

# A token is valid while its session exists and its user still has the role that it names.
SessionKey = tuple[UUID, str]


SESSIONS_QUERY = (
    select(UserSession.id, User.role)
    .join(User, User.id == UserSession.user_id)
    .where(UserSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))))
)


async def find_valid_sessions(session_ids: Collection[UUID]) -> set[SessionKey]:
    async with begin_transaction(get_api_engine()) as session:
        rows = await session.execute(SESSIONS_QUERY, {"session_ids": list(session_ids)})
    return {(session_id, role) for session_id, role in rows}


@cache
def get_heartbeat_query() -> Select[*tuple[Any, ...]]:
    """Build the query once, since building it costs more than running it for one socket."""
    depot_thread = aliased(ChatThread)
    inbox_version = select(
        func.sum(
            depot_thread.last_sequence
            + depot_thread.driver_delivered_sequence
            + depot_thread.driver_read_sequence
            + depot_thread.admin_read_sequence
        )
    ).where(depot_thread.depot_id == User.depot_id)
    latest_notification_id = (
        select(Notification.id)
        .where(Notification.user_id == User.id)
        .order_by(Notification.created_at.desc())
        .limit(1)
    )
    return SESSIONS_QUERY.add_columns(
        ChatThread,
        case((User.role == "admin", inbox_version.scalar_subquery())),
        latest_notification_id.scalar_subquery(),
    ).outerjoin(
        ChatThread, and_(ChatThread.driver_id == User.id, ChatThread.depot_id == User.depot_id)
    )


async def load_heartbeats(session_ids: Collection[UUID]) -> dict[SessionKey, HeartbeatEvent]:
    """Return a heartbeat for each of `session_ids` that still exists."""
    async with begin_transaction(get_api_engine()) as session:
        rows = await session.execute(get_heartbeat_query(), {"session_ids": list(session_ids)})
        return {
            (session_id, role): HeartbeatEvent(
                thread=thread, inbox_version=version, latest_notification_id=notification_id
            )
            for session_id, role, thread, version, notification_id in rows
        }
