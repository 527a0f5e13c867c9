"""Create the tables of a driver's roster, shifts and pay."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

from migrations.operations import create_private_record_table, create_shift_foreign_key

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    create_roster_table()
    create_shift_tables()
    create_pay_tables()


def create_roster_table() -> None:
    create_private_record_table(
        "roster_patterns",
        "roster_pattern",
        sa.Column("roster_id", sa.Uuid, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("source_file", sa.Text),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("effective_from", sa.Date, nullable=False),
        sa.Column("effective_to", sa.Date),
        sa.Column("line_count", sa.Integer, nullable=False),
        sa.Column("days_per_line", sa.Integer, nullable=False),
        sa.Column("anchor_line", sa.Integer, nullable=False),
        sa.Column("anchor_date", sa.Date, nullable=False),
        sa.Column("lines", JSONB, nullable=False),
    )


def create_shift_reference() -> list[sa.schema.SchemaItem]:
    return [
        sa.Column("shift_id", sa.Uuid, nullable=False, index=True),
        create_shift_foreign_key("user_id", "shift_id"),
    ]


def create_shift_tables() -> None:
    create_private_record_table(
        "shifts",
        "shift",
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("sign_on", sa.DateTime, nullable=False),
        sa.Column("sign_off", sa.DateTime, nullable=False),
        sa.Column("breaks", JSONB, nullable=False),
        sa.Column("routes", JSONB, nullable=False),
        sa.Column("duty_number", sa.Text),
        sa.Column("source", sa.Text, nullable=False),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("edited", sa.Boolean, nullable=False),
        sa.Column("broken_allowance_removed", sa.Boolean, nullable=False),
        sa.Column("holiday_confirmed", sa.Boolean, nullable=False),
    )
    op.create_index(None, "shifts", ["user_id", "sign_on"])
    create_private_record_table(
        "overtime_entries",
        "overtime_entry",
        *create_shift_reference(),
        sa.Column("minutes", sa.Integer, nullable=False),
        sa.Column("multiplier", sa.Numeric(4, 2), nullable=False),
        sa.Column("note", sa.Text, nullable=False),
    )
    create_private_record_table(
        "allowances",
        "allowance",
        *create_shift_reference(),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("amount_cents", sa.Integer, nullable=False),
    )
    create_private_record_table(
        "leave_entries",
        "leave_entry",
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("paid_minutes", sa.Integer, nullable=False),
        sa.Column("loading_pct", sa.Numeric(5, 2), nullable=False),
    )


def create_pay_tables() -> None:
    decimal_column_names = [
        "sat_before_noon_multiplier",
        "sat_after_noon_multiplier",
        "sunday_multiplier",
        "public_holiday_multiplier",
        "casual_weekday_multiplier",
        "casual_saturday_multiplier",
        "casual_sunday_multiplier",
        "casual_public_holiday_multiplier",
        "bracket_early_pct",
        "bracket_late_pct",
    ]
    create_private_record_table(
        "rate_tables",
        "rate_table",
        sa.Column("effective_from", sa.Date, nullable=False),
        sa.Column("employment", sa.Text, nullable=False),
        sa.Column("holiday_state", sa.Text, nullable=False),
        sa.Column("base_rate_millicents", sa.Integer, nullable=False),
        *(sa.Column(name, sa.Numeric(5, 2), nullable=False) for name in decimal_column_names),
        sa.Column("casual_brackets_enabled", sa.Boolean, nullable=False),
        sa.Column("bracket_early_end", sa.Text, nullable=False),
        sa.Column("bracket_late_start", sa.Text, nullable=False),
        sa.Column("meal_allowance_cents", sa.Integer),
        sa.Column("broken_shift_allowance_cents", sa.Integer),
    )
    create_private_record_table(
        "preferences",
        "preferences",
        sa.Column("time_zone", sa.Text),
        sa.Column("reminder_minutes", sa.Integer, nullable=False),
        sa.Column("minimum_rest_minutes", sa.Integer, nullable=False),
        sa.Column("pay_period_days", sa.Integer, nullable=False),
        sa.Column("pay_period_start", sa.Date, nullable=False),
    )
    create_private_record_table(
        "payslips",
        "payslip",
        sa.Column("period_start", sa.Date, nullable=False),
        sa.Column("period_end", sa.Date, nullable=False),
        sa.Column("gross_cents", sa.Integer, nullable=False),
        sa.Column("paid_minutes", sa.Integer),
        sa.Column("overtime_cents", sa.Integer),
        sa.Column("allowance_cents", sa.Integer),
    )
