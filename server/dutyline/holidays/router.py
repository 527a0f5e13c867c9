from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI

from dutyline.database import begin_transaction, get_unpooled_engine
from dutyline.dependencies import UserContext
from dutyline.holidays import service
from dutyline.holidays.schemas import HolidayList


@asynccontextmanager
async def load_bundled_holidays(app: FastAPI) -> AsyncIterator[None]:
    """Reload the table at startup, so that deploying a newer list needs no further step."""
    async with begin_transaction(get_unpooled_engine()) as session:
        await service.replace_holidays(session, service.read_bundled_holidays())
    yield


router = APIRouter(tags=["holidays"], lifespan=load_bundled_holidays)


@router.get("/holidays")
async def list_holidays(context: UserContext) -> HolidayList:
    """List every state's holidays. The list has about 100 rows a year, so it is not paged."""
    return HolidayList(items=await service.list_holidays(context.session))
