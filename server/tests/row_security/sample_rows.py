"""Creates the users of a scenario and the sample row of each listing."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import JSONB, insert

from dutyline.accounts.models import User
from dutyline.accounts.tokens import TokenClaims, encode_token
from dutyline.database import Base
from tests.factories import (
    SignedInUser,
    begin_privileged_transaction,
    create_depot,
    create_signed_in_user,
)
from tests.row_security.access import Scenario

SAMPLE_VALUES = {
    bool: False,
    int: 1,
    Decimal: Decimal(1),
    str: "sample",
    list: [],
    date: date(2099, 1, 1),
    datetime: datetime(2099, 1, 1),
}


async def create_former_admin(old_depot, new_depot):
    """Create an admin of `old_depot` who then joined `new_depot` and signed in again."""
    user = await create_signed_in_user(old_depot, role="admin")
    async with begin_privileged_transaction() as session:
        role = await session.scalar(
            update(User).filter_by(id=user.id).values(depot_id=new_depot.id).returning(User.role)
        )
    token = encode_token(TokenClaims(user.id, user.session_id, role))
    return SignedInUser(user.id, user.email, new_depot.id, user.session_id, token)


async def create_scenario():
    depot, other_depot = await create_depot(), await create_depot()
    return Scenario(
        {
            "owner": await create_signed_in_user(depot),
            "colleague": await create_signed_in_user(depot),
            "admin": await create_signed_in_user(depot, role="admin"),
            "former_admin": await create_former_admin(other_depot, depot),
            "other_depot_driver": await create_signed_in_user(other_depot),
            "other_depot_admin": await create_signed_in_user(other_depot, role="admin"),
            "no_depot_driver": await create_signed_in_user(),
        }
    )


def build_sample_value(column):
    if isinstance(column.type, JSONB):
        return {}
    return uuid4() if column.type.python_type is UUID else SAMPLE_VALUES[column.type.python_type]


def build_key_conditions(table, row):
    return [column == row[column.name] for column in table.primary_key]


async def insert_sample_row(session, table, values):
    """Return the stored row, which is the existing one if the scenario has created it already."""
    required_values = {
        column.name: build_sample_value(column)
        for column in table.columns
        if not column.nullable and column.server_default is None
    }
    row = required_values | values
    await session.execute(insert(table).values(row).on_conflict_do_nothing())
    result = await session.execute(select(table).where(*build_key_conditions(table, row)))
    return dict(result.mappings().one())


async def insert_sample_rows(session, scenario, listings):
    """Insert in foreign key order, and return the rows by listing name."""
    return {
        str(access): await insert_sample_row(session, table, access.build_values(scenario))
        for table in Base.metadata.sorted_tables
        for access in listings
        if access.table_name == table.name
    }
