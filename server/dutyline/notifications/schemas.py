from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from dutyline.schema_types import Schema

NotificationKind = Literal["message", "swap", "swap_approval", "fault", "fault_update", "incident"]

MAX_LISTED_NOTIFICATIONS = 200


class NotificationResponse(Schema):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    target_id: UUID
    created_at: datetime


class UnseenNotifications(Schema):
    items: list[NotificationResponse] = Field(description="Newest first.")
    signed_in_at: datetime = Field(description="This session presents only later notifications.")


class SeenNotifications(Schema):
    ids: Annotated[list[UUID], Field(max_length=MAX_LISTED_NOTIFICATIONS)]


class NotificationEvent(Schema):
    type: Literal["notification.new"] = "notification.new"
    notification: NotificationResponse


class NotificationSeenEvent(Schema):
    """Some of the user's notifications were deleted, so their badges are out of date."""

    type: Literal["notification.seen"] = "notification.seen"
