"""The parse result, as the CLI prints it and the API returns it."""

import datetime
from typing import Literal

from pydantic import BaseModel, ConfigDict

ReviewField = Literal["sign_on", "sign_off", "breaks", "duty_number", "day"]
ReviewProblem = Literal[
    "missing", "unreadable", "impossible", "struck_through", "conflicting", "unknown_duty"
]


class ResultModel(BaseModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class ReviewReason(ResultModel):
    """The value to check and why. The field `day` stands for the row as a whole."""

    field: ReviewField
    problem: ReviewProblem
    printed_text: str | None = None


class ParsedBreak(ResultModel):
    start: str
    end: str
    outside_depot: bool


class ParsedRow(ResultModel):
    """One day: of a line in a rotating roster, or with a `date` in a dated roster.

    Times are `HH:mm` on the clock, except that a sign-on past midnight keeps its `24:20`.
    """

    rotation_index: int | None = None
    line_label: str | None = None
    day_index: int | None = None
    date: datetime.date | None = None
    sign_on: str | None
    sign_off: str | None
    breaks: list[ParsedBreak]
    routes: list[str]
    duty_number: str | None
    day_code: str | None
    needs_review: bool
    review_reasons: list[ReviewReason]
    source_text: str


class ParsedRotation(ResultModel):
    """A sequence of lines. `line_count` exceeds the lines read when the PDF states a total."""

    name: str | None
    line_count: int


class ParseResult(ResultModel):
    """`first_weekday` is 0 for Monday. A row's `rotation_index` is an index into `rotations`."""

    kind: Literal["rotating", "dated"]
    first_weekday: int | None = None
    days_per_line: int | None = None
    rotations: list[ParsedRotation] = []
    rows: list[ParsedRow]
