"""Create the chat and notifications tables."""

import sqlalchemy as sa
from alembic import op

from migrations.operations import create_timestamp_column, create_user_id_column, secure_table

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    create_notification_table()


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
