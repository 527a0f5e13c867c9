"""Rewrites tables so that each row is whole, and holds one day or one line's days."""

from dataclasses import replace
from itertools import pairwise

from dutyline.rosters.parser.cells import Cell
from dutyline.rosters.parser.dated_times import extract_dates
from dutyline.rosters.parser.dates import WEEKDAY_INITIALS, WEEKDAY_PREFIXES
from dutyline.rosters.parser.roles import Column, Role
from dutyline.rosters.parser.tables import Row, Table
from dutyline.rosters.parser.times import TIME_RANGE_PATTERN

DITTO_MARKS = {'"', "''", "\u201c", "\u201d", "\u3003", "ditto"}


def is_continuation(previous: Row, row: Row, is_grid: bool) -> bool:
    if len(previous.cells) != len(row.cells):
        return False
    if not row.has_key:
        return row.is_first_on_page or not (is_grid or row.captions)
    has_range = any(TIME_RANGE_PATTERN.search(cell.text) for cell in previous.cells)
    return row.is_first_on_page and not previous.has_key and has_range


def join_divided_rows(tables: list[Table]) -> None:
    """Join values that have no key to the row that they belong to, which may be on another page."""
    previous: Row | None = None
    for table in tables:
        rows = []
        for row in table.rows:
            if previous and is_continuation(previous, row, table.is_grid):
                previous.cells = list(map(Cell.append, previous.cells, row.cells))
                previous.has_key = previous.has_key or row.has_key
            else:
                rows.append(row)
                previous = row
        table.rows = rows


def expand_ditto_marks(table: Table) -> None:
    for previous, row in pairwise(table.rows):
        row.cells = [
            above if cell.text.lower() in DITTO_MARKS else cell
            for above, cell in zip(previous.cells, row.cells, strict=True)
        ]


def expand_weekday_initials(tables: list[Table]) -> None:
    """Spell out a day column's M, T, W, T, F, S, S, if no day is skipped to make them ambiguous."""
    day_cells = [
        (row.cells, index)
        for table in tables
        for index, column in enumerate(table.columns)
        if column.role is Role.DAY
        for row in table.rows
        if len(row.cells[index].text) <= 2
    ]
    initials = "".join(cells[index].text[:1] or "?" for cells, index in day_cells)
    first_weekday = (WEEKDAY_INITIALS * (len(initials) // 7 + 2)).find(initials)
    if len(initials) >= 7 and first_weekday >= 0:
        for weekday, (cells, index) in enumerate(day_cells, start=first_weekday):
            cells[index] = cells[index]._replace(text=WEEKDAY_PREFIXES[weekday % 7])


def slice_rows(rows: list[Row], start: int, end: int) -> list[Row]:
    """Return the rows' cells from `start` to `end`. Only the first slice keeps the captions."""
    return [
        replace(row, cells=row.cells[start:end], captions=[] if start else row.captions)
        for row in rows
        if any(map(any, row.cells[start:end]))
    ]


def split_panels(table: Table) -> list[Table]:
    """Split tables that are printed side by side under a repeating header."""
    titles = [column.title for column in table.columns]
    width = titles.index(titles[0], 1) if titles[0] in titles[1:] else 0
    is_repeating = width >= 3 and titles == titles[:width] * (len(titles) // width)
    if not is_repeating or not table.columns[0].is_shared:
        return [table]
    columns = table.columns[:width]
    return [
        Table(columns, table.document_index, slice_rows(table.rows, start, start + width))
        for start in range(0, len(titles), width)
    ]


def unpivot_groups(table: Table) -> Table:
    """Turn each group of columns, for a line or a day type, into rows with its title as a cell."""
    groups = list(dict.fromkeys(column.group for column in table.columns if column.group))
    if not groups:
        return table
    columns = [column for column in table.columns if column.group in (None, groups[0])]
    columns.insert(0, Column(0, 0, 0, 0, "", groups[0].role))
    # A blank group is a line's day off, but in a duty table it defines nothing.
    keeps_blanks = any(column.role is Role.LINE for column in columns)
    rows = []
    for row in table.rows:
        pairs = list(zip(table.columns, row.cells, strict=True))
        captions = row.captions
        for group in groups:
            if keeps_blanks or any(any(cell) for column, cell in pairs if column.group == group):
                cells = [cell for column, cell in pairs if column.group in (None, group)]
                rows.append(replace(row, cells=[Cell(group.title), *cells], captions=captions))
                captions = []
    return Table(columns, table.document_index, rows)


def reshape_tables(tables: list[Table]) -> list[Table]:
    join_divided_rows(tables)
    for table in tables:
        expand_ditto_marks(table)
    expand_weekday_initials(tables)
    panels = [panel for table in tables for panel in split_panels(table)]
    return [extract_dates(unpivot_groups(panel)) for panel in panels]
