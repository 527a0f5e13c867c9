"""The synced profile."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from dutyline.accounts.authentication import RequestContext
from dutyline.accounts.models import User
from dutyline.errors import ApiError
from dutyline.records.service import RecordService
from dutyline.schema_types import Schema, Text


class ProfileFields(Schema):
    name: Annotated[Text, Field(min_length=1, max_length=80)] | None
    phone: Annotated[Text, Field(max_length=30)] | None
    emergency_contact: Annotated[Text, Field(max_length=160)] | None
    is_driver: bool


class ProfileRecord(ProfileFields):
    id: UUID
    email: str
    employee_id: str
    role: Literal["driver", "admin"]
    depot_id: UUID | None


class ProfileService(RecordService[User]):
    model = User
    fields_schema = ProfileFields
    record_schema = ProfileRecord
    owner_column_name = "id"

    async def create_row(
        self, context: RequestContext, record_id: UUID, fields: dict[str, Any]
    ) -> User:
        raise ApiError(403, "forbidden", "You can only change your own profile.")

    async def delete_row(self, context: RequestContext, row: User) -> None:
        raise ApiError(403, "forbidden", "Use Delete account in Settings.")


RECORD_SERVICES: dict[str, RecordService[Any]] = {"profile": ProfileService()}
