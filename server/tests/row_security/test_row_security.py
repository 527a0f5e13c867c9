"""Proves that each table admits exactly the actors that `listings/` names."""

import pytest
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.database import REQUEST_ROLE, Base, get_unpooled_engine
from tests.row_security import probes
from tests.row_security.access import ACTORS, ALL_COLUMNS
from tests.row_security.listings import ROW_ACCESS
from tests.row_security.sample_rows import create_scenario, insert_sample_rows

RELATIONS_QUERY = text("""
    SELECT relname, relrowsecurity FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p', 'v', 'm')
      AND relname <> 'alembic_version'
""")
GRANTED_COLUMNS_QUERY = text("""
    SELECT attname FROM pg_attribute
    WHERE attrelid = CAST(:table_name AS regclass) AND attnum > 0 AND NOT attisdropped
      AND has_column_privilege(:role, attrelid, attnum, 'UPDATE')
""")

for_each_listing = pytest.mark.parametrize("access", ROW_ACCESS, ids=str)


@pytest.fixture(scope="module")
async def scenario():
    return await create_scenario()


@pytest.fixture(scope="module")
async def session():
    """A privileged transaction that is never committed, so other tests see no sample row."""
    async with AsyncSession(get_unpooled_engine()) as uncommitted_session:
        yield uncommitted_session


@pytest.fixture(scope="module")
async def rows(session, scenario):
    return await insert_sample_rows(session, scenario, ROW_ACCESS)


@pytest.fixture
def table(access):
    return Base.metadata.tables[access.table_name]


@pytest.fixture
def row(access, rows):
    return rows[str(access)]


@pytest.fixture
def find_permitted_actors(session, scenario, table, row):
    async def find(statement):
        return {
            actor
            for actor in ACTORS
            if await probes.is_permitted(session, scenario.users.get(actor), table, row, statement)
        }

    return find


def list_updatable_columns(access, table):
    if not access.updaters:
        return set()
    is_unrestricted = access.updatable_columns is ALL_COLUMNS
    return set(table.columns.keys()) if is_unrestricted else access.updatable_columns


async def test_every_table_is_listed(session):
    table_names = set(await session.scalars(RELATIONS_QUERY))

    assert table_names == {access.table_name for access in ROW_ACCESS}


async def test_every_table_has_row_security_enabled(session):
    relations = await session.execute(RELATIONS_QUERY)

    assert [name for name, is_enabled in relations if not is_enabled] == []


async def test_request_role_cannot_log_in_or_bypass_policies(session):
    query = text("SELECT rolcanlogin, rolbypassrls, rolsuper FROM pg_roles WHERE rolname = :role")

    attributes = (await session.execute(query, {"role": REQUEST_ROLE})).one()

    assert attributes == (False, False, False)


@for_each_listing
async def test_only_listed_actors_read(access, table, row, find_permitted_actors):
    assert await find_permitted_actors(probes.build_select(table, row)) == access.readers


@for_each_listing
async def test_only_listed_actors_insert(access, table, row, find_permitted_actors):
    assert await find_permitted_actors(probes.build_insert(table, row)) == access.inserters


@for_each_listing
async def test_only_listed_actors_update(access, table, row, find_permitted_actors):
    column_name = min(list_updatable_columns(access, table) or table.columns.keys())

    statement = probes.build_update(table, column_name, row[column_name])

    assert await find_permitted_actors(statement) == access.updaters


@for_each_listing
async def test_only_listed_columns_are_updatable(session, access, table):
    parameters = {"table_name": table.name, "role": REQUEST_ROLE}

    granted_columns = set(await session.scalars(GRANTED_COLUMNS_QUERY, parameters))

    assert granted_columns == list_updatable_columns(access, table)


@for_each_listing
async def test_only_listed_actors_delete(access, table, find_permitted_actors):
    assert await find_permitted_actors(probes.build_delete(table)) == access.deleters


@pytest.mark.parametrize(
    "access",
    [access for access in ROW_ACCESS if "user_id" in Base.metadata.tables[access.table_name].c],
    ids=str,
)
async def test_nobody_reassigns_row_to_another_user(scenario, table, find_permitted_actors):
    statement = probes.build_update(table, "user_id", scenario.users["colleague"].id)

    assert await find_permitted_actors(statement) == set()
