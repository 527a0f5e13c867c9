"""Reads roster PDFs. This package imports nothing from the rest of the server.

The stages, in order: `pages` (with `words`, `drawings` and `lines`), `tables` (with `headers`,
`roles`, `columns`, `rows` and `cells`), `entries` (with `values`, `free_text` and `shifts`) and
`roster` (with `duties`, `rotations` and `dated`).
"""

from dutyline.rosters.parser.errors import RosterParseError
from dutyline.rosters.parser.pages import ProgressCallback, read_pages
from dutyline.rosters.parser.result import ParseResult
from dutyline.rosters.parser.roster import build_roster
from dutyline.rosters.parser.tables import TableReader

__all__ = ["ParseResult", "RosterParseError", "parse_roster"]


def parse_roster(
    documents: list[bytes], report_progress: ProgressCallback | None = None
) -> ParseResult:
    """Read `documents` as one roster, or raise `RosterParseError`.

    `report_progress` receives the parsed and total page counts.
    """
    reader = TableReader()
    has_only_scans = True
    for page in read_pages(documents, report_progress):
        reader.read_page(page)
        has_only_scans = has_only_scans and page.is_scan
    if has_only_scans and not reader.tables:
        raise RosterParseError("no_text")
    return build_roster(reader.tables, reader.captions)
