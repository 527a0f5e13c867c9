from typing import Annotated
from uuid import UUID

from pydantic import Field

from dutyline.schema_types import AustralianState, Schema, Text


class DepotRequest(Schema):
    name: Annotated[Text, Field(min_length=2, max_length=80)]
    suburb: Annotated[Text, Field(min_length=2, max_length=60)]
    state: AustralianState


class DepotSummary(Schema):
    id: UUID
    name: str
    suburb: str
    state: AustralianState
    member_count: int
    has_admin: bool


class DepotDetails(DepotSummary):
    lat: float | None
    lng: float | None
    radius_m: int


class JoinDepotRequest(Schema):
    depot_id: UUID
