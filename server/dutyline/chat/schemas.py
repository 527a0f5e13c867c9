from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from dutyline.schema_types import Schema, Text

MAX_MESSAGE_LENGTH = 4000

SequenceNumber = Annotated[int, Field(ge=1, le=2**31 - 1)]
ThreadRole = Literal["driver", "admin"]


class NewMessage(Schema):
    id: UUID
    depot_id: UUID
    thread_driver_id: UUID
    body: Annotated[Text, Field(max_length=MAX_MESSAGE_LENGTH)] = ""
    photo_id: UUID | None = None

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if not self.body and self.photo_id is None:
            raise ValueError("Type a message or add a photo.")
        return self


class MessageResponse(Schema):
    id: UUID
    depot_id: UUID
    thread_driver_id: UUID
    sequence: int
    sender_id: UUID | None
    sender_role: ThreadRole
    body: str
    photo_id: UUID | None
    sent_at: datetime
    read_at: datetime | None


class ThreadState(Schema):
    depot_id: UUID
    driver_id: UUID
    last_sequence: int = 0
    driver_delivered_sequence: int = 0
    driver_read_sequence: int = 0
    admin_delivered_sequence: int = 0
    admin_read_sequence: int = 0


class ChatMember(Schema):
    id: UUID
    name: str | None
    employee_id: str


class MessagePage(Schema):
    items: list[MessageResponse] = Field(description="Newest first.")
    next_cursor: int | None
    thread: ThreadState
    driver: ChatMember | None = Field(description="Null once the driver has left the depot.")
    epoch: UUID = Field(description="Changes when a restored backup reuses sequence numbers.")


class InboxEntry(Schema):
    id: UUID = Field(description="The driver's id.")
    driver: ChatMember | None = Field(description="Null once the driver has left the depot.")
    thread: ThreadState
    last_message: MessageResponse
    unread_count: int


class UnreadCounts(Schema):
    chat: int = Field(description="Replies in the user's own thread.")
    inbox: int = Field(description="Drivers' messages to the depot, for an admin.")
