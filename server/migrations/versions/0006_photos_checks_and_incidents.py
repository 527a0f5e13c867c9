"""Create the photos, bus checks, faults and incidents tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

from migrations.operations import (
    create_timestamp_column,
    create_user_id_column,
    hide_from_planner,
    secure_table,
    track_changes,
)

revision = "0006"
down_revision = "0005"

IS_DRIVER_OR_ADMIN = "user_id = request_user_id() OR depot_id = request_admin_depot_id()"
IS_AT_OWN_DEPOT = "(depot_id IS NULL OR depot_id = request_depot_id())"
IS_OWN_REPORT = f"user_id = request_user_id() AND {IS_AT_OWN_DEPOT}"


def upgrade() -> None:
    create_photo_table()
    create_check_table()
    create_fault_table()
    create_incident_table()


def create_photo_table() -> None:
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_user_id_column(index=True),
        sa.Column("width", sa.Integer, nullable=False),
        sa.Column("height", sa.Integer, nullable=False),
        create_timestamp_column("uploaded_at"),
        sa.Column("owner_kind", sa.Text),
        sa.Column("owner_id", sa.Uuid),
        sa.Column("driver_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("depot_id", sa.Uuid, sa.ForeignKey("depots.id"), index=True),
    )
    is_readable = (
        "(user_id = request_user_id() AND owner_id IS NULL) "
        "OR driver_id = request_user_id() OR depot_id = request_admin_depot_id()"
    )
    secure_table(
        "photos",
        "SELECT, INSERT, UPDATE (owner_kind, owner_id, driver_id, depot_id)",
        select=is_readable,
        insert="user_id = request_user_id() AND driver_id IS NULL AND depot_id IS NULL",
        update=f"user_id = request_user_id() AND ({is_readable})",
    )


def create_report_table(table_name: str, record_type: str, *columns: sa.Column[Any]) -> None:
    op.create_table(
        table_name,
        sa.Column("id", sa.Uuid, primary_key=True),
        create_user_id_column(index=True),
        sa.Column("depot_id", sa.Uuid, sa.ForeignKey("depots.id")),
        sa.Column("driver_name", sa.Text, nullable=False),
        sa.Column("driver_employee_id", sa.Text, nullable=False),
        sa.Column("shift_id", sa.Uuid),
        sa.Column("bus_no", sa.Text, nullable=False),
        sa.Column("photo_ids", sa.ARRAY(sa.Uuid), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        create_timestamp_column("received_at"),
        *columns,
    )
    secure_table(table_name, "SELECT, INSERT", select=IS_DRIVER_OR_ADMIN, insert=IS_OWN_REPORT)
    track_changes(table_name, record_type)


def create_check_table() -> None:
    create_report_table(
        "bus_checks",
        "bus_check",
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("items", JSONB, nullable=False),
        sa.Column("fault_count", sa.Integer, nullable=False),
        sa.Column("note", sa.Text, nullable=False),
        sa.Column("lat", sa.Double),
        sa.Column("lng", sa.Double),
        sa.Column("accuracy_m", sa.Double),
        sa.Column("location_failure", sa.Text),
        sa.Column("distance_m", sa.Integer),
        sa.Column("depot_lat", sa.Double),
        sa.Column("depot_lng", sa.Double),
    )
    op.create_index(None, "bus_checks", ["depot_id", "created_at", "id"])


def create_fault_table() -> None:
    op.create_table(
        "faults",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_user_id_column(index=True),
        sa.Column(
            "check_id",
            sa.Uuid,
            sa.ForeignKey("bus_checks.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("depot_id", sa.Uuid, sa.ForeignKey("depots.id")),
        sa.Column("bus_no", sa.Text, nullable=False),
        sa.Column("item", sa.Text, nullable=False),
        sa.Column("status", sa.Text, nullable=False, server_default="open"),
        sa.Column("admin_note", sa.Text, nullable=False, server_default=""),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        create_timestamp_column("received_at"),
        sa.Column("updated_at", sa.DateTime(timezone=True)),
        sa.Column("resolved_at", sa.DateTime(timezone=True)),
    )
    op.create_index(None, "faults", ["depot_id", "resolved_at", "bus_no", "item"])
    secure_table(
        "faults",
        "SELECT, INSERT, UPDATE (status, admin_note, updated_at, resolved_at)",
        select=hide_from_planner(IS_DRIVER_OR_ADMIN),
        insert=IS_OWN_REPORT,
        update="depot_id = request_admin_depot_id()",
    )
    track_changes("faults", "fault")


def create_incident_table() -> None:
    create_report_table(
        "incidents",
        "incident",
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("type", sa.Text, nullable=False),
        sa.Column("description", sa.Text, nullable=False),
        sa.Column("route", sa.Text, nullable=False),
    )
    op.create_index(None, "incidents", ["depot_id", "occurred_at", "id"])
