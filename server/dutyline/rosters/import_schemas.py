from typing import Literal
from uuid import UUID

from dutyline.rosters.parser.errors import ParseErrorCode
from dutyline.rosters.parser.result import ParseResult
from dutyline.schema_types import Schema

# `timeout` means that the job was killed at its time limit or that its process crashed.
ImportErrorCode = Literal[ParseErrorCode, "timeout"]


class RosterImportResponse(Schema):
    """`page_count` is null until a worker has opened the files."""

    id: UUID
    status: Literal["queued", "parsing", "succeeded", "failed"]
    parsed_page_count: int
    page_count: int | None
    result: ParseResult | None
    error_code: ImportErrorCode | None
