from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from dutyline.database import Base


class ChatThread(Base):
    """A driver's conversation with one depot. The depot's admins share one side of it."""

    __tablename__ = "chat_threads"
    __table_args__ = (Index(None, "depot_id", "last_message_at"),)

    depot_id: Mapped[UUID] = mapped_column(ForeignKey("depots.id"), primary_key=True)
    driver_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    last_sequence: Mapped[int] = mapped_column(server_default="0")
    # The highest sequence number that each side has received, and has read.
    driver_delivered_sequence: Mapped[int] = mapped_column(server_default="0")
    driver_read_sequence: Mapped[int] = mapped_column(server_default="0")
    admin_delivered_sequence: Mapped[int] = mapped_column(server_default="0")
    admin_read_sequence: Mapped[int] = mapped_column(server_default="0")
    last_message_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        ForeignKeyConstraint(
            ["depot_id", "thread_driver_id"],
            ["chat_threads.depot_id", "chat_threads.driver_id"],
            ondelete="CASCADE",
        ),
        UniqueConstraint("depot_id", "thread_driver_id", "sequence"),
        Index(
            "ix_messages_unread", "depot_id", "thread_driver_id", postgresql_where="read_at IS NULL"
        ),
    )

    # Generated on the phone, so that a resend is recognised.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    depot_id: Mapped[UUID]
    thread_driver_id: Mapped[UUID] = mapped_column(index=True)
    # Counts from 1 with no gaps, so the app can tell which messages it lacks.
    sequence: Mapped[int]
    # Null once an admin's account is deleted. Their replies stay in the driver's thread.
    sender_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    sender_role: Mapped[str]
    body: Mapped[str]
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL"), index=True
    )
    sent_at: Mapped[datetime] = mapped_column(server_default=func.now())
    read_at: Mapped[datetime | None]
