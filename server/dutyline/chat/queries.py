"""Reads a thread's history, the admin's inbox and the members whom an admin can write to."""

from uuid import UUID

from sqlalchemy import and_, func, or_, select
from sqlalchemy.orm import aliased

from dutyline.accounts.authentication import RequestContext
from dutyline.accounts.models import User
from dutyline.chat.models import ChatThread, Message
from dutyline.chat.schemas import ChatMember, InboxEntry, MessagePage, ThreadState, UnreadCounts
from dutyline.chat.threads import (
    ThreadNotFoundError,
    build_thread_filter,
    find_member,
    get_thread_role,
)
from dutyline.pagination import PAGE_SIZE, Page, fetch_page

MESSAGE_PAGE_SIZE = 50


async def list_messages(
    context: RequestContext, driver_id: UUID, cursor: int | None
) -> MessagePage:
    """List the messages at the user's depot whose sequence number is `cursor` or lower."""
    depot_id = context.depot_id
    if depot_id is None:
        raise ThreadNotFoundError
    get_thread_role(context, depot_id, driver_id)
    thread = await context.session.get(ChatThread, (depot_id, driver_id))
    driver = await find_member(context, driver_id)
    if thread is None and driver is None:
        raise ThreadNotFoundError

    state = ThreadState.model_validate(thread or {"depot_id": depot_id, "driver_id": driver_id})
    highest_sequence = min(cursor or state.last_sequence, state.last_sequence)
    messages = await context.session.scalars(
        select(Message)
        .where(build_thread_filter(depot_id, driver_id), Message.sequence <= highest_sequence)
        .order_by(Message.sequence.desc())
        .limit(MESSAGE_PAGE_SIZE)
    )
    next_cursor = highest_sequence - MESSAGE_PAGE_SIZE
    return MessagePage.model_validate(
        {
            "items": messages.all(),
            "next_cursor": next_cursor if next_cursor > 0 else None,
            "thread": state,
            "driver": driver,
            "epoch": context.sync_epoch,
        }
    )


async def list_inbox(context: RequestContext, cursor: str | None) -> Page[InboxEntry]:
    last_message = aliased(Message)
    unread_count = (
        select(func.count())
        .where(
            Message.depot_id == ChatThread.depot_id,
            Message.thread_driver_id == ChatThread.driver_id,
            Message.sender_role == "driver",
            Message.read_at.is_(None),
        )
        .scalar_subquery()
    )
    query = (
        select(ChatThread, User, last_message, unread_count)
        .select_from(ChatThread)
        .outerjoin(User, User.id == ChatThread.driver_id)
        .join(
            last_message,
            and_(
                last_message.depot_id == ChatThread.depot_id,
                last_message.thread_driver_id == ChatThread.driver_id,
                last_message.sequence == ChatThread.last_sequence,
            ),
        )
        .where(ChatThread.depot_id == context.depot_id, ChatThread.driver_id != context.user_id)
    )
    rows, next_cursor = await fetch_page(
        context.session,
        query,
        sort_column=ChatThread.last_message_at,
        id_column=ChatThread.driver_id,
        cursor=cursor,
    )
    items = [
        InboxEntry(
            id=thread.driver_id,
            driver=driver,
            thread=thread,
            last_message=message,
            unread_count=count,
        )
        for thread, driver, message, count in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def count_unread_messages(context: RequestContext) -> UnreadCounts:
    is_own_thread = Message.thread_driver_id == context.user_id
    # Row-level security hides other drivers' threads from everyone but an admin.
    result = await context.session.execute(
        select(
            func.count().filter(is_own_thread, Message.sender_role == "admin").label("chat"),
            func.count().filter(~is_own_thread, Message.sender_role == "driver").label("inbox"),
        ).where(Message.depot_id == context.depot_id, Message.read_at.is_(None))
    )
    return UnreadCounts.model_validate(result.one())


async def search_members(context: RequestContext, search: str) -> list[ChatMember]:
    """List the first drivers, by name, whose name or employee ID contains `search`."""
    members = await context.session.scalars(
        select(User)
        .where(
            User.depot_id == context.depot_id,
            User.id != context.user_id,
            User.is_driver,
            or_(
                User.name.icontains(search, autoescape=True),
                User.employee_id.icontains(search, autoescape=True),
            ),
        )
        .order_by(func.lower(User.name), User.id)
        .limit(PAGE_SIZE)
    )
    return [ChatMember.model_validate(member) for member in members]
