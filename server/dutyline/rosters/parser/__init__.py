"""Reads roster PDFs. This package imports nothing from the rest of the server.

The stages, in order, each with the modules that it uses:

1. `pages` turns characters into lines of text: `words`, `drawings`, `lines`, `rulers`.
2. `headers` finds each table's columns: `titles`, `header_columns`, `untitled_columns`.
   `vocabulary`, `role_assignment` and `inference` decide which of the `roles` each one has.
3. `tables` turns the lines under a header into cells: `captions`, `columns`, `rows`, `cells`,
   `calendars`.
4. `entries` turns cells into each day's values: `reshaping`, `dated_times`, `values`, `free_text`,
   `tokens`, `lengths`, `unexplained_times`, `times`, `dates`, `codes`, `locations`.
5. `roster` checks and arranges the days: `duties`, `clock_format`, `shifts`, `roster_lines`,
   `rotations`, `dated`.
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
