"""An admin's view of the depot's incidents."""

from uuid import UUID

from sqlalchemy import select

from dutyline.accounts.authentication import RequestContext
from dutyline.errors import ApiError
from dutyline.incidents.models import Incident
from dutyline.incidents.schemas import AdminIncident, IncidentType
from dutyline.pagination import Page, fetch_page


async def list_incidents(
    context: RequestContext, *, search: str, incident_type: IncidentType | None, cursor: str | None
) -> Page[AdminIncident]:
    query = select(Incident).filter_by(depot_id=context.depot_id)
    if search:
        query = query.where(Incident.match_search(search))
    if incident_type:
        query = query.filter_by(type=incident_type)
    rows, next_cursor = await fetch_page(
        context.session,
        query,
        sort_column=Incident.occurred_at,
        id_column=Incident.id,
        cursor=cursor,
    )
    items = [AdminIncident.model_validate(incident) for (incident,) in rows]
    return Page(items=items, next_cursor=next_cursor)


async def find_incident(context: RequestContext, incident_id: UUID) -> AdminIncident:
    incident = await context.session.scalar(
        select(Incident).filter_by(id=incident_id, depot_id=context.depot_id)
    )
    if incident is None:
        raise ApiError(404, "not_found", "This incident isn’t available.")
    return AdminIncident.model_validate(incident)
