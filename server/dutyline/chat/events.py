"""The JSON frames of `/ws`. Notification frames are in `dutyline.notifications.schemas`."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter

from dutyline.chat.schemas import MessageResponse, SequenceNumber, ThreadState
from dutyline.errors import ErrorResponse
from dutyline.schema_types import Schema

ReceiptType = Literal["message.delivered", "message.read"]


class SendRequest(Schema):
    type: Literal["message.send"]
    # Validated separately, so that an invalid message is refused by its id.
    message: dict[str, Any]


class ReceiptRequest(Schema):
    """Covers every message of the thread up to `sequence`."""

    type: ReceiptType
    depot_id: UUID
    driver_id: UUID
    sequence: SequenceNumber


CLIENT_EVENT_ADAPTER: TypeAdapter[SendRequest | ReceiptRequest] = TypeAdapter(
    Annotated[SendRequest | ReceiptRequest, Field(discriminator="type")]
)


class MessageEvent(Schema):
    """`message.sent` answers the sending socket, and `message.new` goes to the whole thread."""

    type: Literal["message.new", "message.sent"]
    message: MessageResponse


class ReceiptEvent(Schema):
    type: ReceiptType
    thread: ThreadState


class ErrorEvent(Schema):
    type: Literal["error"] = "error"
    message_id: str | None
    error: ErrorResponse


class HeartbeatEvent(Schema):
    type: Literal["heartbeat"] = "heartbeat"
    # The user's own thread, with its latest sequence number.
    thread: ThreadState | None
    # For an admin, changes with each message or receipt at the depot.
    inbox_version: int | None
    latest_notification_id: UUID | None
