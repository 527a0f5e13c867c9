from typing import Annotated

from fastapi import APIRouter, Query

from dutyline.accounts.records import ProfileRecord
from dutyline.dependencies import UserContext
from dutyline.depots.membership import join_depot
from dutyline.depots.schemas import DepotDetails, DepotRequest, DepotSummary, JoinDepotRequest
from dutyline.depots.service import find_depot, insert_depot, search_depots
from dutyline.schema_types import Text

router = APIRouter(tags=["depots"])


@router.get("/depots")
async def list_depots(
    context: UserContext, search: Annotated[Text, Query(max_length=150)] = ""
) -> list[DepotSummary]:
    """Return the first 20 depots, by name, that match every word of `search`."""
    return await search_depots(context.session, search)


@router.post("/depots", status_code=201)
async def create_depot(context: UserContext, request: DepotRequest) -> DepotDetails:
    """Create a depot. The creator neither joins it nor becomes its admin."""
    return await insert_depot(context, request)


@router.get("/profile/depot")
async def get_own_depot(context: UserContext) -> DepotDetails:
    return await find_depot(context.session, context.depot_id)


@router.put("/profile/depot")
async def set_own_depot(context: UserContext, request: JoinDepotRequest) -> ProfileRecord:
    """Join a depot. Leaving one closes the user's swap offers and ends an admin's role."""
    return ProfileRecord.model_validate(await join_depot(context, request.depot_id))
