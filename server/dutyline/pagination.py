"""Keyset pagination, newest first by default, over an instant and a UUID that breaks ties."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel, StringConstraints
from sqlalchemy import Row, Select, SQLColumnExpression, asc, desc, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

PAGE_SIZE = 30
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

# `<microseconds since 1970>.<id>` of a page's last row, opaque to the phone.
PageCursor = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,16}\.[0-9a-f]{32}$")]

ItemT = TypeVar("ItemT")


class Page(BaseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: PageCursor | None


def format_page_cursor(instant: datetime, row_id: UUID) -> str:
    return f"{(instant - UNIX_EPOCH) // MICROSECOND}.{row_id.hex}"


def parse_page_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, row_id = cursor.split(".")
    return UNIX_EPOCH + int(microseconds) * MICROSECOND, UUID(row_id)


async def fetch_page(
    session: AsyncSession,
    query: Select[*tuple[Any, ...]],
    *,
    sort_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
    cursor: str | None,
    page_size: int = PAGE_SIZE,
    is_ascending: bool = False,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return the rows of `query` after `cursor`, and the next cursor or None on the last page.

    Each row has the columns of `query`, which must have distinct names and no ordering.
    """
    column_count = len(query.column_descriptions)
    if cursor is not None:
        key = tuple_(sort_column, id_column)
        last_key = tuple_(*map(literal, parse_page_cursor(cursor)))
        query = query.where(key > last_key if is_ascending else key < last_key)
    direction = asc if is_ascending else desc
    result = await session.execute(
        query.add_columns(sort_column.label("page_instant"), id_column.label("page_id"))
        .order_by(direction(sort_column), direction(id_column))
        .limit(page_size + 1)
    )
    replay_result = result.freeze()
    keys = replay_result().columns("page_instant", "page_id").all()
    rows = replay_result().columns(*range(column_count)).all()
    next_cursor = format_page_cursor(*keys[page_size - 1]) if len(keys) > page_size else None
    return rows[:page_size], next_cursor
