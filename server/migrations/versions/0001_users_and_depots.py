"""Create the request role, users, depots, sessions and jobs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

from migrations.operations import create_timestamp_column, create_user_id_column, secure_table

revision = "0001"
down_revision = None


def upgrade() -> None:
    create_request_role()
    create_depot_and_user_tables()
    create_session_tables()
    create_job_table()


def create_request_role() -> None:
    # Roles belong to the cluster, so another database may have created this one already.
    op.execute("""
        DO $$ BEGIN
            IF to_regrole('dutyline_request') IS NULL THEN
                CREATE ROLE dutyline_request NOLOGIN;
            END IF;
            GRANT dutyline_request TO CURRENT_USER;
        EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
        END $$
    """)
    op.execute("""
        CREATE FUNCTION request_user_id() RETURNS uuid LANGUAGE sql STABLE
        RETURN nullif(current_setting('dutyline.user_id', true), '')::uuid;

        CREATE FUNCTION request_depot_id() RETURNS uuid LANGUAGE sql STABLE
        RETURN nullif(current_setting('dutyline.depot_id', true), '')::uuid;

        CREATE FUNCTION request_admin_depot_id() RETURNS uuid LANGUAGE sql STABLE
        RETURN CASE current_setting('dutyline.role', true) WHEN 'admin' THEN request_depot_id() END
    """)


def create_depot_and_user_tables() -> None:
    op.create_table(
        "depots",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("suburb", sa.Text, nullable=False),
        sa.Column("state", sa.Text, nullable=False),
        sa.Column("lat", sa.Double),
        sa.Column("lng", sa.Double),
        sa.Column("radius_m", sa.Integer, nullable=False, server_default="300"),
    )
    secure_table(
        "depots",
        "SELECT, INSERT, UPDATE (lat, lng, radius_m)",
        select="request_user_id() IS NOT NULL",
        insert="request_user_id() IS NOT NULL AND lat IS NULL AND lng IS NULL",
        update="id = request_admin_depot_id()",
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("employee_id", sa.Text, nullable=False),
        sa.Column("name", sa.Text),
        sa.Column("phone", sa.Text),
        sa.Column("emergency_contact", sa.Text),
        sa.Column("is_driver", sa.Boolean, nullable=False, server_default="true"),
        sa.Column("role", sa.Text, nullable=False, server_default="driver"),
        sa.Column("depot_id", sa.Uuid, sa.ForeignKey("depots.id"), index=True),
        create_timestamp_column("created_at"),
    )
    secure_table(
        "users",
        "SELECT, UPDATE (name, phone, emergency_contact, is_driver, depot_id)",
        select="id = request_user_id() OR depot_id = request_admin_depot_id()",
        update="id = request_user_id()",
    )
    op.create_table(
        "depot_removals",
        sa.Column("depot_id", sa.Uuid, sa.ForeignKey("depots.id"), primary_key=True),
        create_user_id_column(primary_key=True, index=True),
        sa.Column("user_name", sa.Text, nullable=False),
        create_timestamp_column("removed_at"),
    )
    secure_table(
        "depot_removals",
        "SELECT, DELETE",
        select="user_id = request_user_id() OR depot_id = request_admin_depot_id()",
        delete="depot_id = request_admin_depot_id()",
    )


def create_session_tables() -> None:
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        create_user_id_column(index=True),
        sa.Column("platform", sa.Text),
        sa.Column("device_name", sa.Text),
        create_timestamp_column("created_at"),
        create_timestamp_column("renewed_at"),
    )
    secure_table(
        "user_sessions",
        "SELECT, UPDATE (platform, device_name, renewed_at), DELETE",
        all="user_id = request_user_id()",
    )
    op.create_table("account_tombstones", sa.Column("user_id", sa.Uuid, primary_key=True))
    secure_table("account_tombstones")


def create_job_table() -> None:
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("queue", sa.Text, nullable=False),
        sa.Column("arguments", JSONB, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False, server_default="0"),
        create_timestamp_column("available_at"),
    )
    op.create_index(None, "jobs", ["available_at"])
    secure_table("jobs", "INSERT", insert="request_user_id() IS NOT NULL")
