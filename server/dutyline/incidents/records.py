"""The synced incidents."""

from typing import Any
from uuid import UUID

from dutyline.accounts.authentication import RequestContext
from dutyline.checks.reports import ReportService
from dutyline.incidents.models import Incident
from dutyline.incidents.schemas import IncidentFields, IncidentRecord
from dutyline.notifications.service import notify_depot_admins
from dutyline.records.service import RecordService


class IncidentService(ReportService[Incident]):
    model = Incident
    fields_schema = IncidentFields
    record_schema = IncidentRecord
    photo_owner_kind = "incident"

    async def create_row(
        self, context: RequestContext, record_id: UUID, fields: dict[str, Any]
    ) -> Incident:
        incident = await self.build_row(context, record_id, fields)
        context.session.add(incident)
        await context.session.flush()
        if incident.depot_id is not None:
            kind_name = "Incident" if incident.type == "other" else f"{incident.type} incident"
            bus_suffix = f" on bus {incident.bus_no}" if incident.bus_no else ""
            await notify_depot_admins(
                context.session,
                incident.depot_id,
                kind="incident",
                title=f"{kind_name.capitalize()}{bus_suffix}",
                body=f"Logged by {incident.driver_name}.",
                target_id=incident.id,
                excluded_user_id=context.user_id,
            )
        return incident


RECORD_SERVICES: dict[str, RecordService[Any]] = {"incident": IncidentService()}
