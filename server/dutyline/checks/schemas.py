from datetime import date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from dutyline.checks.reports import AdminReportFields, BusNumber, ReportFields
from dutyline.schema_types import Schema, Text

CheckKind = Literal["pre", "post"]
CheckItem = Literal["tyres", "lights", "mirrors", "doors", "wheelchair_ramp", "fluids", "interior"]
ItemResult = Literal["pass", "fail"]
LocationFailure = Literal["denied", "disabled", "timeout", "unavailable"]
LocationStatus = Literal["at_depot", "away", "no_location", "depot_not_set"]
CheckFilter = Literal["all", "failed", "flagged", "failed_or_flagged"]
FaultStatus = Literal["open", "in_progress", "resolved"]


class CheckItems(Schema):
    tyres: ItemResult
    lights: ItemResult
    mirrors: ItemResult
    doors: ItemResult
    wheelchair_ramp: ItemResult
    fluids: ItemResult
    interior: ItemResult


class BusCheckFields(ReportFields):
    kind: CheckKind
    bus_no: BusNumber = Field(min_length=1)
    items: CheckItems
    note: Text = Field(default="", max_length=1000)
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180)] | None = None
    accuracy_m: Annotated[float, Field(ge=0, allow_inf_nan=False)] | None = None
    location_failure: LocationFailure | None = None

    @model_validator(mode="after")
    def validate_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("A location needs both a latitude and a longitude.")
        return self


class BusCheckRecord(BusCheckFields):
    id: UUID
    distance_m: int | None


class FaultRecord(Schema):
    id: UUID
    check_id: UUID
    bus_no: str
    item: CheckItem
    status: FaultStatus
    admin_note: str
    reported_at: datetime
    updated_at: datetime | None


class AdminCheck(AdminReportFields):
    kind: CheckKind
    items: CheckItems
    note: str
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    location_failure: LocationFailure | None
    distance_m: int | None = Field(description="From the depot's current position.")
    location_status: LocationStatus


class AdminCheckDetail(AdminCheck):
    faults: list[FaultRecord]


class CheckDaySummary(Schema):
    date: date
    check_count: int
    failed_count: int = Field(description="Checks with at least one failed item.")
    flagged_count: int = Field(description="Checks away from the depot or with no location.")


class FaultGroup(Schema):
    """The reports of one item on one bus that are unresolved, or that were resolved together."""

    id: UUID = Field(description="The id of the fault that was received last.")
    check_id: UUID = Field(description="The check of that fault.")
    bus_no: str
    item: CheckItem
    status: FaultStatus = Field(description="`open` while any report is open.")
    admin_note: str
    report_count: int
    first_reported_at: datetime
    last_reported_at: datetime
    resolved_at: datetime | None


class FaultUpdate(Schema):
    status: FaultStatus
    admin_note: Text = Field(default="", max_length=500)
