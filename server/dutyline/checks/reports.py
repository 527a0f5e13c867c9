"""What bus checks and incidents share: each is a driver's final report to their depot."""

from datetime import datetime
from typing import Annotated, Any, ClassVar, Literal, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field
from sqlalchemy import ARRAY, ColumnElement, ForeignKey, Uuid, func, or_, select
from sqlalchemy.orm import Mapped, mapped_column

from dutyline.accounts.authentication import RequestContext
from dutyline.accounts.models import User
from dutyline.errors import ApiError
from dutyline.photos.schemas import PhotoIds
from dutyline.photos.service import claim_photos
from dutyline.records.models import UserRecord
from dutyline.records.service import RecordService
from dutyline.schema_types import Instant, Schema, Text

MAX_BUS_NUMBER_LENGTH = 12

SearchText = Annotated[Text, Field(max_length=80)]


def normalize_bus_number(bus_no: str) -> str:
    """Give each bus one spelling, so that its faults form one group."""
    return "".join(bus_no.split()).upper()


BusNumber = Annotated[
    Text, AfterValidator(normalize_bus_number), Field(max_length=MAX_BUS_NUMBER_LENGTH)
]


class Report(UserRecord):
    __abstract__ = True

    # Null if the driver left the depot before the report was uploaded. No admin sees it then.
    depot_id: Mapped[UUID | None] = mapped_column(ForeignKey("depots.id"))
    # Copied, because an admin cannot read the user row of a driver who has left.
    driver_name: Mapped[str]
    driver_employee_id: Mapped[str]
    # Not a foreign key, so that a refused shift cannot hold up a report.
    shift_id: Mapped[UUID | None]
    bus_no: Mapped[str]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_at: Mapped[datetime]
    received_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @classmethod
    def match_search(cls, search: str) -> ColumnElement[bool]:
        """Match part of the fleet number, or of the driver's name or employee ID."""
        return or_(
            cls.bus_no.contains(normalize_bus_number(search), autoescape=True),
            cls.driver_name.icontains(search, autoescape=True),
            cls.driver_employee_id.icontains(search, autoescape=True),
        )


class ReportFields(Schema):
    depot_id: UUID | None = Field(
        default=None, description="Where it was made. If omitted, the driver's depot."
    )
    shift_id: UUID | None = None
    photo_ids: PhotoIds = []
    created_at: Instant


class AdminReportFields(Schema):
    id: UUID
    user_id: UUID
    driver_name: str
    driver_employee_id: str
    bus_no: str
    photo_ids: list[UUID]
    created_at: datetime
    received_at: datetime


ReportT = TypeVar("ReportT", bound=Report)


class ReportService(RecordService[ReportT]):
    photo_owner_kind: ClassVar[Literal["check", "incident"]]

    async def build_row(
        self, context: RequestContext, record_id: UUID, fields: dict[str, Any]
    ) -> ReportT:
        """Validate `fields`, claim the photos and return a row that is not yet in the session."""
        values = self.validate_fields(fields)
        is_current_depot = "depot_id" not in fields or values["depot_id"] == context.depot_id
        values["depot_id"] = context.depot_id if is_current_depot else None
        await claim_photos(
            context,
            values["photo_ids"],
            owner_kind=self.photo_owner_kind,
            owner_id=record_id,
            driver_id=context.user_id,
            depot_id=values["depot_id"],
        )
        result = await context.session.execute(
            select(User.name, User.employee_id).filter_by(id=context.user_id)
        )
        name, employee_id = result.one()
        return self.model(
            id=record_id,
            user_id=context.user_id,
            driver_name=name or employee_id,
            driver_employee_id=employee_id,
            **values,
        )

    async def update_row(
        self, context: RequestContext, row: ReportT, changes: dict[str, Any]
    ) -> None:
        raise ApiError(403, "forbidden", "A submitted report can’t be changed.")

    async def delete_row(self, context: RequestContext, row: ReportT) -> None:
        raise ApiError(403, "forbidden", "A submitted report can’t be deleted.")
