"""Reads roster PDFs. This package imports nothing from the rest of the server."""

from collections.abc import Callable

from dutyline.rosters.parser.errors import RosterParseError
from dutyline.rosters.parser.result import ParseResult

__all__ = ["ParseResult", "RosterParseError", "parse_roster"]


def parse_roster(
    documents: list[bytes], report_progress: Callable[[int, int], None] | None = None
) -> ParseResult:
    raise RosterParseError("no_roster")
