"""The vocabulary in which each feature lists who may access its tables."""

from collections.abc import Callable
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from tests.factories import SignedInUser

# Each actor is named by their relation to the driver who owns the sample rows.
NOBODY = frozenset()
OWNER = frozenset({"owner"})
COLLEAGUE = frozenset({"colleague"})
ADMIN = frozenset({"admin"})
DEPOT_MEMBERS = OWNER | COLLEAGUE | ADMIN | {"former_admin"}
SIGNED_IN_USERS = DEPOT_MEMBERS | {"other_depot_driver", "other_depot_admin", "no_depot_driver"}
ACTORS = SIGNED_IN_USERS | {"anonymous"}

ALL_COLUMNS = None


@dataclass(frozen=True)
class Scenario:
    """The users, and the ids by which sample rows refer to each other."""

    users: dict[str, SignedInUser]
    shift_id: UUID = field(default_factory=uuid4)
    check_id: UUID = field(default_factory=uuid4)
    photo_id: UUID = field(default_factory=uuid4)

    @property
    def owner(self):
        return self.users["owner"]

    @property
    def depot_id(self):
        return self.owner.depot_id


@dataclass(frozen=True)
class RowAccess:
    """Exactly who may access one sample row. A table may list several, named by `variant`."""

    table_name: str
    # Returns the values that matter. The other required columns get sample values.
    build_values: Callable[[Scenario], dict]
    variant: str = "row"
    readers: frozenset = NOBODY
    inserters: frozenset = NOBODY
    updaters: frozenset = NOBODY
    updatable_columns: set[str] | None = ALL_COLUMNS
    deleters: frozenset = NOBODY
    has_user_data: bool = True

    def __str__(self):
        return f"{self.table_name}-{self.variant}"


def build_owner_values(scenario):
    return {"user_id": scenario.owner.id}


def list_private_table(table_name, build_values=build_owner_values):
    """List a table whose rows only their owner can read and write."""
    return RowAccess(
        table_name, build_values, readers=OWNER, inserters=OWNER, updaters=OWNER, deleters=OWNER
    )
