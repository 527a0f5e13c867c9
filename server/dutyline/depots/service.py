"""Finds and creates depots."""

from uuid import UUID

from limits import RateLimitItemPerDay
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dutyline.accounts.authentication import RequestContext
from dutyline.accounts.rate_limits import enforce_rate_limit
from dutyline.depots.models import Depot
from dutyline.depots.schemas import DepotDetails, DepotRequest, DepotSummary
from dutyline.errors import ApiError

MAX_SEARCH_RESULTS = 20
DEPOT_CREATION_LIMIT = RateLimitItemPerDay(5)

DEPOT_QUERY = select(
    *Depot.__table__.columns,
    func.count_depot_members(Depot.id).label("member_count"),
    func.has_depot_admin(Depot.id).label("has_admin"),
).order_by(func.lower(Depot.name), Depot.id)


async def search_depots(
    session: AsyncSession, search_text: str, limit: int | None = MAX_SEARCH_RESULTS
) -> list[DepotSummary]:
    """List the depots whose name, suburb and state contain every word of `search_text`."""
    description = func.concat_ws(" ", Depot.name, Depot.suburb, Depot.state)
    # People type "Ryde depot" for a depot that was created as "Ryde".
    words = [word for word in search_text.lower().replace(",", " ").split() if word != "depot"]
    conditions = [description.icontains(word, autoescape=True) for word in words]
    rows = await session.execute(DEPOT_QUERY.where(*conditions).limit(limit))
    return [DepotSummary.model_validate(row) for row in rows]


async def find_depot(session: AsyncSession, depot_id: UUID | None) -> DepotDetails:
    row = (await session.execute(DEPOT_QUERY.where(Depot.id == depot_id))).first()
    if row is None:
        raise ApiError(404, "not_found", "You aren’t in a depot. Choose one in Settings.")
    return DepotDetails.model_validate(row)


async def insert_depot(context: RequestContext, request: DepotRequest) -> DepotDetails:
    await enforce_rate_limit(
        DEPOT_CREATION_LIMIT,
        f"create-depot:{context.user_id}",
        f"You can add {DEPOT_CREATION_LIMIT.amount} depots a day. Choose one from the list.",
    )
    depot = Depot(**request.model_dump())
    context.session.add(depot)
    await context.session.flush()
    return await find_depot(context.session, depot.id)
