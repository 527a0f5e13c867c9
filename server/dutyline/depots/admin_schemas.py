from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from dutyline.schema_types import Schema

# `<id>.<sort name>` of a page's last member, opaque to the phone.
MemberCursor = Annotated[
    str, StringConstraints(pattern=r"^[0-9a-f]{32}\.[^\x00]*$", max_length=300)
]


class DepotLocation(Schema):
    """A position in the bounding box of mainland Australia and Tasmania, and a radius."""

    lat: float = Field(ge=-44, le=-9)
    lng: float = Field(ge=112, le=154)
    radius_m: int = Field(ge=50, le=5000)


class DepotMember(Schema):
    id: UUID
    name: str | None
    employee_id: str
    phone: str | None
    emergency_contact: str | None
    role: Literal["driver", "admin"]
    is_driver: bool


class DepotMemberPage(Schema):
    items: list[DepotMember]
    next_cursor: MemberCursor | None


class RemovedMember(Schema):
    id: UUID = Field(description="The user's id.")
    name: str
    removed_at: datetime
