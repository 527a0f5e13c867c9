"""Operations shared between migrations. Released migrations depend on their exact behaviour."""

from typing import Any

import sqlalchemy as sa
from alembic import op


def secure_table(table_name: str, privileges: str | None = None, **policies: str) -> None:
    """Enable row-level security and grant `privileges` to the request role.

    Each keyword of `policies` is a command (`all`, `select`, `insert`, `update` or `delete`), and
    its value is the SQL condition that rows must satisfy.
    """
    op.execute(f"ALTER TABLE {table_name} ENABLE ROW LEVEL SECURITY")
    if privileges:
        op.execute(f"GRANT {privileges} ON {table_name} TO dutyline_request")
    for command, condition in policies.items():
        clause = "WITH CHECK" if command == "insert" else "USING"
        op.execute(
            f"CREATE POLICY {table_name}_{command} ON {table_name} "
            f"FOR {command} TO dutyline_request {clause} ({condition})"
        )


def hide_from_planner(condition: str) -> str:
    """Return an equivalent policy condition that the planner neither estimates nor indexes.

    A list query repeats its policy's condition. Counting both, the planner expects about one row,
    and sorts the whole list instead of reading a page from an index. Every query on a table with
    such a policy must have an indexed condition of its own.
    """
    return f"coalesce({condition}, false)"


def track_changes(table_name: str, record_type: str, owner_column: str = "user_id") -> None:
    """Write every change of the table to its owner's change log as `record_type`."""
    op.execute(
        f"CREATE TRIGGER record_sync_change AFTER INSERT OR UPDATE OR DELETE ON {table_name} "
        f"FOR EACH ROW EXECUTE FUNCTION record_sync_change('{record_type}', '{owner_column}')"
    )


def create_user_id_column(**options: Any) -> sa.Column[Any]:
    return sa.Column(
        "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, **options
    )


def create_timestamp_column(name: str) -> sa.Column[Any]:
    return sa.Column(name, sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now())


def create_shift_foreign_key(user_column: str, shift_column: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        [user_column, shift_column], ["shifts.user_id", "shifts.id"], ondelete="CASCADE"
    )


def create_private_record_table(table_name: str, record_type: str, *items: Any) -> None:
    """Create the table of a `PrivateRecord`: synced, and only its owner can access it."""
    op.create_table(
        table_name,
        create_user_id_column(primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        *items,
    )
    secure_table(table_name, "SELECT, INSERT, UPDATE, DELETE", all="user_id = request_user_id()")
    track_changes(table_name, record_type)
