"""Reads roster PDFs. This package imports nothing from the rest of the server.

The stages, in order, each with the modules that it uses:

1. `pages` turns characters into lines of text: `words`, `drawings`, `lines`.
2. `tables` turns lines into cells: `headers`, `captions`, `columns`, `untitled_columns`, `rows`,
   `cells`. `roles` and `inference` decide what each column holds.
3. `entries` turns cells into each day's values: `values`, `free_text`, `times`, `dates`, `codes`.
4. `roster` checks and arranges the days: `duties`, `shifts`, `roster_lines`, `rotations`, `dated`.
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
