"""Create the per-user counters, the change log and its trigger."""

import sqlalchemy as sa
from alembic import op

from migrations.operations import create_user_id_column, secure_table, track_changes

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    create_tables()
    create_functions()
    track_changes("users", "profile", owner_column="id")


def create_tables() -> None:
    op.create_table(
        "sync_counters",
        create_user_id_column(primary_key=True),
        sa.Column("version", sa.BigInteger, nullable=False, server_default="0"),
        sa.Column("epoch", sa.Uuid, nullable=False, server_default=sa.func.gen_random_uuid()),
        sa.Column("epoch_start_version", sa.BigInteger, nullable=False, server_default="0"),
    )
    secure_table("sync_counters", "SELECT", select="user_id = request_user_id()")
    op.create_table(
        "sync_changes",
        create_user_id_column(primary_key=True),
        sa.Column("record_type", sa.Text, primary_key=True),
        sa.Column("record_id", sa.Uuid, primary_key=True),
        sa.Column("version", sa.BigInteger, nullable=False),
    )
    op.create_index(None, "sync_changes", ["user_id", "version"])
    secure_table("sync_changes", "SELECT", select="user_id = request_user_id()")
    op.create_table(
        "applied_mutations",
        create_user_id_column(primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
    )
    secure_table("applied_mutations", "SELECT, INSERT", all="user_id = request_user_id()")


def create_functions() -> None:
    op.execute("""
        CREATE FUNCTION record_sync_change() RETURNS trigger
        LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
        DECLARE
            changed_row jsonb := to_jsonb(CASE TG_OP WHEN 'DELETE' THEN OLD ELSE NEW END);
            owner_id uuid := changed_row ->> TG_ARGV[1];
            next_version bigint;
        BEGIN
            -- The owner's row is absent while an account deletion cascades.
            IF NOT EXISTS (SELECT FROM users WHERE id = owner_id) THEN
                RETURN NULL;
            END IF;
            INSERT INTO sync_counters (user_id, version) VALUES (owner_id, 1)
            ON CONFLICT (user_id) DO UPDATE SET version = sync_counters.version + 1
            RETURNING version INTO next_version;
            INSERT INTO sync_changes (user_id, record_type, record_id, version)
            VALUES (owner_id, TG_ARGV[0], (changed_row ->> 'id')::uuid, next_version)
            ON CONFLICT (user_id, record_type, record_id) DO UPDATE SET version = next_version;
            RETURN NULL;
        END $$;

        CREATE FUNCTION lock_sync_counters(user_ids uuid[]) RETURNS void
        LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
            SELECT FROM sync_counters WHERE user_id = ANY(user_ids) ORDER BY user_id FOR UPDATE
        $$
    """)
