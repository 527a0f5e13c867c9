"""Create the swaps table."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

from migrations.operations import (
    create_shift_foreign_key,
    create_timestamp_column,
    hide_from_planner,
    secure_table,
)

revision = "0007"
down_revision = "0006"


def create_reference_column(name: str, target: str, *, nullable: bool) -> sa.Column[Any]:
    return sa.Column(
        name, sa.Uuid, sa.ForeignKey(target, ondelete="CASCADE"), nullable=nullable, index=True
    )


def upgrade() -> None:
    op.create_table(
        "swaps",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("depot_id", sa.Uuid, sa.ForeignKey("depots.id"), nullable=False),
        sa.Column("status", sa.Text, nullable=False),
        create_reference_column("offerer_id", "users.id", nullable=False),
        sa.Column("offerer_display_name", sa.Text, nullable=False),
        sa.Column("shift_id", sa.Uuid, nullable=False, index=True),
        sa.Column("shift_details", JSONB, nullable=False),
        create_reference_column("taker_id", "users.id", nullable=True),
        sa.Column("taker_display_name", sa.Text),
        sa.Column("return_shift_id", sa.Uuid, nullable=True, index=True),
        sa.Column("return_shift_details", JSONB),
        sa.Column("shift_copy_id", sa.Uuid, nullable=True, index=True),
        sa.Column("return_shift_copy_id", sa.Uuid, nullable=True, index=True),
        create_timestamp_column("created_at"),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True)),
        sa.Column("submitted_at", sa.DateTime(timezone=True)),
        sa.Column("closed_at", sa.DateTime(timezone=True)),
        sa.Column("close_cause", sa.Text),
        sa.Column("decline_reason", sa.Text),
        create_shift_foreign_key("offerer_id", "shift_id"),
        create_shift_foreign_key("taker_id", "return_shift_id"),
        create_shift_foreign_key("taker_id", "shift_copy_id"),
        create_shift_foreign_key("offerer_id", "return_shift_copy_id"),
    )
    op.create_index(None, "swaps", ["depot_id", "status", "expires_at"])
    op.create_index(
        "ix_swaps_history",
        "swaps",
        ["depot_id", sa.text("coalesce(closed_at, expires_at)"), "id"],
        postgresql_where=sa.text("submitted_at IS NOT NULL"),
    )
    is_undecided = sa.text("closed_at IS NULL")
    op.create_index(None, "swaps", ["expires_at"], postgresql_where=is_undecided)
    op.create_index(
        "uq_swaps_undecided_shift_id",
        "swaps",
        ["offerer_id", "shift_id"],
        unique=True,
        postgresql_where=is_undecided,
    )
    # Transitions run on the privileged connection, so the request role only reads.
    secure_table(
        "swaps",
        "SELECT",
        select=hide_from_planner("""
            offerer_id = request_user_id()
            OR taker_id = request_user_id()
            OR depot_id = request_admin_depot_id()
            OR (depot_id = request_depot_id() AND status = 'open')
        """),
    )
