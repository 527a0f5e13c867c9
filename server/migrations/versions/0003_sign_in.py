"""Create sign-in codes, PIN hashes and the depot membership rules."""

import sqlalchemy as sa
from alembic import op

from migrations.operations import create_user_id_column, secure_table

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    create_sign_in_tables()
    create_membership_functions()


def create_sign_in_tables() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, index=True),
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("attempt_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    secure_table("sign_in_codes")
    op.create_table(
        "user_pins",
        create_user_id_column(primary_key=True),
        sa.Column("pin_hash", sa.Text, nullable=False),
        sa.Column("failure_count", sa.Integer, nullable=False, server_default="0"),
    )
    secure_table("user_pins", "SELECT, INSERT, UPDATE", all="user_id = request_user_id()")


def create_membership_functions() -> None:
    # A driver cannot read other members' rows, so these functions return only the aggregates.
    op.execute("""
        CREATE FUNCTION count_depot_members(target_depot_id uuid) RETURNS bigint
        LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
        RETURN (SELECT count(*) FROM users WHERE depot_id = target_depot_id);

        CREATE FUNCTION has_depot_admin(target_depot_id uuid) RETURNS boolean
        LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
        RETURN EXISTS (SELECT FROM users WHERE depot_id = target_depot_id AND role = 'admin')
    """)
    # The request role may write depot_id but not role, so the database ends the role itself.
    op.execute("""
        CREATE FUNCTION end_admin_role() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            NEW.role := 'driver';
            RETURN NEW;
        END $$;

        CREATE TRIGGER end_admin_role BEFORE UPDATE OF depot_id ON users FOR EACH ROW
        WHEN (OLD.role = 'admin' AND OLD.depot_id IS DISTINCT FROM NEW.depot_id)
        EXECUTE FUNCTION end_admin_role()
    """)
