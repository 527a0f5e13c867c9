"""Create the roster imports table."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from migrations.operations import create_timestamp_column, create_user_id_column, secure_table

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "roster_imports",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_user_id_column(index=True),
        sa.Column("status", sa.Text, nullable=False, server_default="queued"),
        sa.Column("documents", postgresql.ARRAY(sa.LargeBinary)),
        sa.Column("parsed_page_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("page_count", sa.Integer),
        sa.Column("result", postgresql.JSONB),
        sa.Column("error_code", sa.Text),
        create_timestamp_column("created_at"),
    )
    op.create_index("ix_roster_imports_created_at", "roster_imports", ["created_at"])
    secure_table("roster_imports", "SELECT, INSERT", all="user_id = request_user_id()")
