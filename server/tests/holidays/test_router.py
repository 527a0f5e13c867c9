import asyncio
from datetime import date

from dutyline.holidays.models import PublicHoliday
from dutyline.holidays.service import read_bundled_holidays
from dutyline.main import create_app
from tests.factories import insert_rows


async def run_api_startup():
    app = create_app()
    async with app.router.lifespan_context(app):
        pass


async def get_holidays(client, user):
    response = await client.get("/holidays", headers=user.headers)
    assert response.status_code == 200
    return response.json()["items"]


async def test_list_returns_bundled_holidays(client, driver):
    await run_api_startup()

    holidays = await get_holidays(client, driver)

    expected = {"state": "NSW", "date": "2027-01-26", "start_time": "00:00"}
    assert expected | {"name": "Australia Day"} in holidays


async def test_startup_removes_holiday_that_left_the_bundled_list(client, driver):
    await insert_rows(
        PublicHoliday(state="NSW", date=date(2027, 2, 2), start_time="00:00", name="Repealed")
    )

    await run_api_startup()

    assert "Repealed" not in [holiday["name"] for holiday in await get_holidays(client, driver)]


async def test_concurrent_startups_load_the_list_once(client, driver):
    await asyncio.gather(run_api_startup(), run_api_startup(), run_api_startup())

    assert len(await get_holidays(client, driver)) == len(read_bundled_holidays())


async def test_list_requires_sign_in(client):
    response = await client.get("/holidays")

    assert response.status_code == 401
