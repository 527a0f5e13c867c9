from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from dutyline.checks.reports import AdminReportFields, BusNumber, ReportFields
from dutyline.schema_types import Instant, Text

IncidentType = Literal["passenger", "traffic", "fare", "other"]


class IncidentFields(ReportFields):
    occurred_at: Instant
    type: IncidentType
    description: Text = Field(min_length=10, max_length=2000)
    bus_no: BusNumber = ""
    route: Text = Field(default="", max_length=40)


class IncidentRecord(IncidentFields):
    id: UUID


class AdminIncident(AdminReportFields):
    occurred_at: datetime
    type: IncidentType
    description: str
    route: str
