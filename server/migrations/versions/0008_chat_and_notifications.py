"""Create the chat and notifications tables."""

import sqlalchemy as sa
from alembic import op

from migrations.operations import (
    create_timestamp_column,
    create_user_id_column,
    hide_from_planner,
    secure_table,
)

revision = "0008"
down_revision = "0007"

SEQUENCE_COLUMNS = [
    "last_sequence",
    "driver_delivered_sequence",
    "driver_read_sequence",
    "admin_delivered_sequence",
    "admin_read_sequence",
]
IS_DEPOT_ADMIN = "depot_id = request_admin_depot_id()"


def upgrade() -> None:
    create_thread_table()
    create_message_table()
    create_notification_table()


def create_thread_table() -> None:
    op.create_table(
        "chat_threads",
        sa.Column("depot_id", sa.Uuid, sa.ForeignKey("depots.id"), primary_key=True),
        sa.Column(
            "driver_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        *(
            sa.Column(name, sa.Integer, nullable=False, server_default="0")
            for name in SEQUENCE_COLUMNS
        ),
        create_timestamp_column("last_message_at"),
    )
    op.create_index(None, "chat_threads", ["depot_id", "last_message_at"])
    is_current_driver = "driver_id = request_user_id() AND depot_id = request_depot_id()"
    secure_table(
        "chat_threads",
        f"SELECT, INSERT, UPDATE ({', '.join(SEQUENCE_COLUMNS)}, last_message_at)",
        select=f"driver_id = request_user_id() OR {IS_DEPOT_ADMIN}",
        insert=f"({is_current_driver}) OR {IS_DEPOT_ADMIN}",
        update=f"({is_current_driver}) OR {IS_DEPOT_ADMIN}",
    )


def create_message_table() -> None:
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("depot_id", sa.Uuid, nullable=False),
        sa.Column("thread_driver_id", sa.Uuid, nullable=False, index=True),
        sa.Column("sequence", sa.Integer, nullable=False),
        sa.Column("sender_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("sender_role", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("photo_id", sa.Uuid, sa.ForeignKey("photos.id", ondelete="SET NULL"), index=True),
        create_timestamp_column("sent_at"),
        sa.Column("read_at", sa.DateTime(timezone=True)),
        sa.ForeignKeyConstraint(
            ["depot_id", "thread_driver_id"],
            ["chat_threads.depot_id", "chat_threads.driver_id"],
            ondelete="CASCADE",
        ),
        sa.UniqueConstraint("depot_id", "thread_driver_id", "sequence"),
    )
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["depot_id", "thread_driver_id"],
        postgresql_where="read_at IS NULL",
    )
    is_current_driver = "thread_driver_id = request_user_id() AND depot_id = request_depot_id()"
    secure_table(
        "messages",
        "SELECT, INSERT, UPDATE (read_at)",
        select=hide_from_planner(f"thread_driver_id = request_user_id() OR {IS_DEPOT_ADMIN}"),
        insert=f"sender_id = request_user_id() AND CASE sender_role "
        f"WHEN 'driver' THEN {is_current_driver} ELSE {IS_DEPOT_ADMIN} END",
        update=f"({is_current_driver}) OR {IS_DEPOT_ADMIN}",
    )


def create_notification_table() -> None:
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_user_id_column(index=True),
        sa.Column("admin_depot_id", sa.Uuid, sa.ForeignKey("depots.id"), index=True),
        sa.Column("actor_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), index=True),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("target_id", sa.Uuid, nullable=False, index=True),
        create_timestamp_column("created_at"),
    )
    secure_table(
        "notifications",
        "SELECT, DELETE",
        all="user_id = request_user_id() "
        "AND (admin_depot_id IS NULL OR admin_depot_id = request_admin_depot_id())",
    )
