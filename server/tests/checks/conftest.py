import pytest

from tests.checks.builders import DEPOT_POSITION
from tests.factories import create_depot


@pytest.fixture
async def depot():
    return await create_depot(**DEPOT_POSITION)
