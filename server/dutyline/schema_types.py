"""Pydantic field types shared between features."""

from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    NaiveDatetime,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

MIN_YEAR = 2000
MAX_YEAR = 2100


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"The year must be from {MIN_YEAR} to {MAX_YEAR}.")
    return value


def format_wall_clock(value: datetime) -> str:
    return value.isoformat(timespec="minutes")


# PostgreSQL cannot store the NUL character.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year)]
WallClock = Annotated[
    NaiveDatetime,
    AfterValidator(validate_year),
    PlainSerializer(format_wall_clock, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}$"}),
]
Hundredths = Annotated[
    Decimal,
    Field(decimal_places=2),
    PlainSerializer(float, return_type=float, when_used="json"),
]
Multiplier = Annotated[Hundredths, Field(ge=1, le=10)]
Percentage = Annotated[Hundredths, Field(ge=0, le=200)]
Cents = Annotated[int, Field(ge=0, le=10_000_000)]
AustralianState = Literal["NSW", "VIC", "QLD", "SA", "WA", "TAS", "ACT", "NT"]


class Schema(BaseModel):
    model_config = ConfigDict(from_attributes=True)
