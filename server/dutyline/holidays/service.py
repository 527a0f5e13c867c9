from collections.abc import Sequence
from pathlib import Path

from pydantic import TypeAdapter
from sqlalchemy import delete, insert, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.holidays.models import PublicHoliday
from dutyline.holidays.schemas import Holiday

BUNDLED_LIST_PATH = Path(__file__).with_name("public-holidays.json")


def read_bundled_holidays() -> list[Holiday]:
    return TypeAdapter(list[Holiday]).validate_json(BUNDLED_LIST_PATH.read_bytes())


async def replace_holidays(session: AsyncSession, holidays: Sequence[Holiday]) -> None:
    # Serialises API processes that start together. Readers see the old rows until the commit.
    await session.execute(text("LOCK TABLE public_holidays IN EXCLUSIVE MODE"))
    await session.execute(delete(PublicHoliday))
    await session.execute(insert(PublicHoliday), [holiday.model_dump() for holiday in holidays])


async def list_holidays(session: AsyncSession) -> list[Holiday]:
    rows = await session.scalars(
        select(PublicHoliday).order_by(PublicHoliday.state, PublicHoliday.date)
    )
    return [Holiday.model_validate(row) for row in rows]
