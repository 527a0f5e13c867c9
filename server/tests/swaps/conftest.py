import pytest

from tests.factories import create_depot, create_signed_in_user
from tests.swaps.support import NEXT_DATE, SwapClient


@pytest.fixture
def approver(client, admin):
    return SwapClient(client, admin)


@pytest.fixture
async def offerer(client, depot, admin):
    return SwapClient(client, await create_signed_in_user(depot, name="Test Offerer"))


@pytest.fixture
async def taker(client, depot):
    return SwapClient(client, await create_signed_in_user(depot, name="Sample Taker"))


@pytest.fixture
def colleague(client, driver):
    return SwapClient(client, driver)


@pytest.fixture
async def other_depot_admin(client):
    return SwapClient(client, await create_signed_in_user(await create_depot(), role="admin"))


@pytest.fixture
async def offer(offerer):
    return await offerer.offer_shift("07:00-15:00")


@pytest.fixture
async def pending_swap(offer, taker):
    return await taker.change_swap(offer, "accept")


@pytest.fixture
async def proposed_trade(offer, taker):
    return_shift_id = await taker.create_shift("09:00-17:00", NEXT_DATE)
    return await taker.change_swap(offer, "accept", return_shift_id=return_shift_id)
