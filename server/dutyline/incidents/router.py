from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dutyline.checks.reports import SearchText
from dutyline.dependencies import AdminContext
from dutyline.incidents.schemas import AdminIncident, IncidentType
from dutyline.incidents.service import find_incident, list_incidents
from dutyline.pagination import Page, PageCursor

router = APIRouter(prefix="/admin/incidents", tags=["incidents"])


@router.get("")
async def list_depot_incidents(
    context: AdminContext,
    search: SearchText = "",
    incident_type: Annotated[IncidentType | None, Query(alias="type")] = None,
    cursor: PageCursor | None = None,
) -> Page[AdminIncident]:
    """List incidents by when they occurred, newest first. `search` matches bus and driver."""
    return await list_incidents(context, search=search, incident_type=incident_type, cursor=cursor)


@router.get("/{incident_id}")
async def get_depot_incident(context: AdminContext, incident_id: UUID) -> AdminIncident:
    return await find_incident(context, incident_id)
