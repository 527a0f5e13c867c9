"""Stores messages and receipts, and publishes them to the thread's sockets."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from dutyline.accounts.authentication import RequestContext
from dutyline.accounts.models import User
from dutyline.chat.events import MessageEvent, ReceiptEvent, ReceiptRequest
from dutyline.chat.models import ChatThread, Message
from dutyline.chat.schemas import MessageResponse, NewMessage, ThreadRole, ThreadState
from dutyline.chat.threads import (
    ThreadNotFoundError,
    build_thread_filter,
    find_member,
    get_thread_role,
    list_thread_admin_ids,
)
from dutyline.errors import ApiError
from dutyline.notifications.event_bus import publish_after_commit
from dutyline.notifications.service import notify_depot_admins, notify_users, withdraw_notifications
from dutyline.photos.service import claim_photos


async def lock_thread(context: RequestContext, depot_id: UUID, driver_id: UUID) -> ChatThread:
    """Lock the thread until the commit, so that messages commit in sequence order."""
    thread = await context.session.get(ChatThread, (depot_id, driver_id), with_for_update=True)
    if thread is None:
        raise ThreadNotFoundError
    return thread


async def append_message(
    context: RequestContext, thread: ChatThread, new_message: NewMessage, role: ThreadRole
) -> Message:
    if new_message.photo_id:
        await claim_photos(
            context,
            [new_message.photo_id],
            owner_kind="message",
            owner_id=new_message.id,
            driver_id=thread.driver_id,
            depot_id=thread.depot_id,
        )
    message: Message | None = await context.session.scalar(
        insert(Message)
        .values(
            **new_message.model_dump(),
            sequence=thread.last_sequence + 1,
            sender_id=context.user_id,
            sender_role=role,
            sent_at=func.clock_timestamp(),
        )
        .on_conflict_do_nothing(index_elements=[Message.id])
        .returning(Message)
    )
    if message is None:
        raise ApiError(409, "message_id_taken", "This message couldn't be sent. Write it again.")
    thread.last_sequence = message.sequence
    thread.last_message_at = message.sent_at
    return message


async def notify_recipients(context: RequestContext, message: Message, driver: User) -> None:
    body = message.body or "Sent a photo"
    if message.sender_role == "admin":
        await notify_users(
            context.session,
            [driver.id],
            kind="message",
            title="Depot admin",
            body=body,
            target_id=driver.id,
        )
        return
    await notify_depot_admins(
        context.session,
        message.depot_id,
        kind="message",
        title=driver.name or driver.employee_id,
        body=body,
        target_id=driver.id,
        excluded_user_id=driver.id,
    )


async def send_message(context: RequestContext, new_message: NewMessage) -> MessageResponse:
    """Store `new_message`, or return the stored row if its sender has sent that id before."""
    session, depot_id = context.session, new_message.depot_id
    role = get_thread_role(context, depot_id, new_message.thread_driver_id)
    driver = await find_member(context, new_message.thread_driver_id)
    if driver is None:
        raise ApiError(404, "driver_not_found", "This driver is no longer at your depot.")

    await session.execute(
        insert(ChatThread).values(depot_id=depot_id, driver_id=driver.id).on_conflict_do_nothing()
    )
    thread = await lock_thread(context, depot_id, driver.id)
    stored_message = await session.scalar(
        select(Message).where(
            Message.id == new_message.id,
            Message.sender_id == context.user_id,
            build_thread_filter(depot_id, driver.id),
        )
    )
    if stored_message:
        return MessageResponse.model_validate(stored_message)

    message = await append_message(context, thread, new_message, role)
    response = MessageResponse.model_validate(message)
    admin_ids = await list_thread_admin_ids(context, depot_id, driver.id)
    event = MessageEvent(type="message.new", message=response)
    publish_after_commit(session, [driver.id, *admin_ids], event)
    await notify_recipients(context, message, driver)
    return response


def advance_receipts(thread: ChatThread, role: ThreadRole, delivered: int, read: int) -> None:
    if role == "driver":
        thread.driver_delivered_sequence = max(thread.driver_delivered_sequence, delivered)
        thread.driver_read_sequence = max(thread.driver_read_sequence, read)
    else:
        thread.admin_delivered_sequence = max(thread.admin_delivered_sequence, delivered)
        thread.admin_read_sequence = max(thread.admin_read_sequence, read)


async def mark_messages_read(
    context: RequestContext, thread: ChatThread, role: ThreadRole, sequence: int
) -> bool:
    """Set `read_at` on the other side's messages to `sequence`. Return whether none is left."""
    unread_filter = (
        build_thread_filter(thread.depot_id, thread.driver_id)
        & (Message.sender_role != role)
        & Message.read_at.is_(None)
    )
    await context.session.execute(
        update(Message)
        .where(unread_filter, Message.sequence <= sequence)
        .values(read_at=func.now())
    )
    return await context.session.scalar(select(Message.id).where(unread_filter).limit(1)) is None


async def record_receipt(context: RequestContext, receipt: ReceiptRequest) -> None:
    """Advance the user's side of the thread. A repeated or older receipt changes nothing."""
    role = get_thread_role(context, receipt.depot_id, receipt.driver_id)
    thread = await lock_thread(context, receipt.depot_id, receipt.driver_id)
    previous_state = ThreadState.model_validate(thread)
    sequence = min(receipt.sequence, thread.last_sequence)
    is_read = receipt.type == "message.read"
    advance_receipts(thread, role, delivered=sequence, read=sequence if is_read else 0)
    state = ThreadState.model_validate(thread)
    if state == previous_state:
        return

    admin_ids = await list_thread_admin_ids(context, thread.depot_id, thread.driver_id)
    event = ReceiptEvent(type=receipt.type, thread=state)
    publish_after_commit(context.session, [thread.driver_id, *admin_ids], event)
    if is_read and await mark_messages_read(context, thread, role, sequence):
        reader_ids = admin_ids if role == "admin" else [thread.driver_id]
        await withdraw_notifications(
            context.session, reader_ids, kind="message", target_id=thread.driver_id
        )
