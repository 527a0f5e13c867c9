from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from dutyline.schema_types import Schema, Text

Email = Annotated[EmailStr, AfterValidator(str.lower)]
EmployeeId = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z0-9]{4,10}$")
]
Pin = Annotated[str, StringConstraints(pattern=r"^[0-9]{4,6}$")]


class CodeRequest(Schema):
    email: Email
    employee_id: EmployeeId


class VerifyRequest(CodeRequest):
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
    previous_user_id: UUID | None = Field(
        default=None,
        description="The id that this phone holds for the email. If a restored backup lacks the "
        "account, it is created again with this id.",
    )


class TokenResponse(Schema):
    token: str


class VerifyResponse(TokenResponse):
    user_id: UUID
    is_previous_user_deleted: bool


class PinRequest(Schema):
    pin: Pin
    current_pin: Pin | None = Field(
        default=None, description="Required unless the session's code was verified just now."
    )


class DeletionRequest(Schema):
    pin: Pin


class Installation(Schema):
    platform: Literal["ios", "android", "web"]
    device_name: Annotated[Text, Field(max_length=100)] | None


class SessionResponse(Schema):
    id: UUID
    platform: str | None
    device_name: str | None
    created_at: datetime
    renewed_at: datetime
    is_current: bool
