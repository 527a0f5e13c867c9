"""Tries one statement on one row as one actor, under the request role, and rolls it back."""

from psycopg.errors import InsufficientPrivilege
from sqlalchemy import delete, func, insert, literal, null, select, text, update
from sqlalchemy.exc import IntegrityError, ProgrammingError

from dutyline.accounts.authentication import authenticate_token
from dutyline.database import REQUEST_ROLE
from tests.row_security.sample_rows import build_key_conditions

# A WHERE clause that reads a column adds the SELECT policy, which would hide a lax write policy.
AT_CURSOR = text("CURRENT OF sample_row")


def build_select(table, row):
    return select(literal(1)).select_from(table).where(*build_key_conditions(table, row))


def build_insert(table, row):
    values = {name: value for name, value in row.items() if value is not None}
    return insert(table).values(values).inline()


def build_update(table, column_name, value):
    return update(table).values({column_name: null() if value is None else value}).where(AT_CURSOR)


def build_delete(table):
    return delete(table).where(AT_CURSOR)


async def position_cursor(connection, table, row):
    query = build_select(table, row).with_for_update()
    sql = query.compile(dialect=connection.dialect, compile_kwargs={"literal_binds": True})
    await connection.exec_driver_sql(f"DECLARE sample_row CURSOR FOR {sql}; MOVE sample_row")


async def is_permitted(session, user, table, row, statement):
    """Return whether `statement` reaches `row` for `user`, who is None when no user is set."""
    savepoint = await session.begin_nested()
    try:
        connection = await session.connection()
        await position_cursor(connection, table, row)
        if user is None:
            await session.execute(select(func.set_config("role", REQUEST_ROLE, True)))
        else:
            await authenticate_token(session, user.token)
        result = await connection.execute(statement, execution_options={"preserve_rowcount": True})
        return result.rowcount > 0
    except IntegrityError:
        # PostgreSQL checks constraints, such as the sample row's own key, after the policies.
        return True
    except ProgrammingError as error:
        if isinstance(error.orig, InsufficientPrivilege):
            return False
        raise
    finally:
        await savepoint.rollback()
