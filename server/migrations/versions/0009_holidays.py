"""Create the holiday tables. The API fills `public_holidays` when it starts."""

import sqlalchemy as sa
from alembic import op

from migrations.operations import create_private_record_table, secure_table

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "public_holidays",
        sa.Column("state", sa.Text, primary_key=True),
        sa.Column("date", sa.Date, primary_key=True),
        sa.Column("start_time", sa.Text, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
    )
    secure_table("public_holidays", "SELECT", select="request_user_id() IS NOT NULL")

    create_private_record_table(
        "holiday_overrides",
        "holiday_override",
        sa.Column("state", sa.Text, nullable=False),
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("start_time", sa.Text, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("is_removed", sa.Boolean, nullable=False),
    )
