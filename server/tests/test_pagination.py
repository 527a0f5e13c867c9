from datetime import UTC, datetime

from sqlalchemy import select

from dutyline.accounts.models import User
from dutyline.pagination import fetch_page
from tests.factories import begin_privileged_transaction, create_signed_in_user


async def fetch_user_page(depot, cursor=None):
    async with begin_privileged_transaction() as session:
        return await fetch_page(
            session,
            select(User, User.name).filter_by(depot_id=depot.id),
            sort_column=User.created_at,
            id_column=User.id,
            cursor=cursor,
            page_size=2,
        )


async def create_users(depot, days):
    for day in days:
        created_at = datetime(2027, 1, day, microsecond=1, tzinfo=UTC)
        await create_signed_in_user(depot, name=f"Day {day}", created_at=created_at)


async def test_fetch_page_returns_the_newest_rows_first(depot):
    await create_users(depot, [1, 3, 2])

    rows, _ = await fetch_user_page(depot)

    assert [name for _, name in rows] == ["Day 3", "Day 2"]


async def test_fetch_page_returns_no_cursor_for_a_full_last_page(depot):
    await create_users(depot, [1, 2])

    _, next_cursor = await fetch_user_page(depot)

    assert next_cursor is None


async def test_fetch_page_returns_each_row_once_when_instants_are_equal(depot):
    await create_users(depot, [1, 1, 1])

    first_rows, cursor = await fetch_user_page(depot)
    second_rows, _ = await fetch_user_page(depot, cursor)

    assert len(second_rows) == 1
    assert len({user.id for user, _ in [*first_rows, *second_rows]}) == 3
