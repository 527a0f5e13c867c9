"""Flattens tables of any layout into entries: one day's values, with what identifies the day."""

import re
from dataclasses import dataclass, field, replace
from itertools import chain, groupby

from dutyline.rosters.parser.cells import EMPTY_CELL, Cell
from dutyline.rosters.parser.codes import ROUTE_LABEL
from dutyline.rosters.parser.dates import (
    DayName,
    PrintedDate,
    find_weekdays,
    parse_day_name,
)
from dutyline.rosters.parser.roles import VALUE_ROLES, Column, Role
from dutyline.rosters.parser.shifts import DayValues
from dutyline.rosters.parser.tables import Row, Table
from dutyline.rosters.parser.times import TIME_RANGE_PATTERN
from dutyline.rosters.parser.values import read_day

LABEL_PREFIX = re.compile(r"^(?:line|week|wk|row|no)\b[\s.:]*(?=\w)|^#|[.*]$", re.IGNORECASE)
UNLABELLED_ROUTES = re.compile(r"\n[A-Z]?\d{1,3}[A-Z]?(?:(?:,| /) ?[A-Z]?\d{1,3}[A-Z]?)+$")


@dataclass
class DayEntry:
    weekday: int | None
    date: PrintedDate | None
    values: DayValues


@dataclass
class RowEntry:
    """A table row, which has one day or, in a grid, several."""

    table: Table
    row: Row
    label: str = ""
    rotation_name: str = ""
    # The date that a grid's row gives for its whole week.
    week_date: PrintedDate | None = None
    days: list[DayEntry] = field(default_factory=list)

    @property
    def is_grid(self) -> bool:
        return self.table.is_grid


def get_cell(table: Table, row: Row, role: Role) -> Cell:
    cells = zip(table.columns, row.cells, strict=True)
    return next(
        (cell for column, cell in cells if column.role is role and column.day_number is None),
        EMPTY_CELL,
    )


def get_printed_text(cell: Cell) -> str:
    return " ".join((cell.text or cell.struck_text).split())


def split_panels(table: Table) -> list[Table]:
    """Split tables that are printed side by side under a repeating header."""
    titles = [column.title for column in table.columns]
    width = titles.index(titles[0], 1) if titles[0] in titles[1:] else 0
    if (
        width < 3
        or table.columns[0].day_number is not None
        or titles != titles[:width] * (len(titles) // width)
    ):
        return [table]
    return [
        Table(
            table.columns[:width],
            table.document_index,
            [
                replace(
                    row,
                    cells=row.cells[start : start + width],
                    captions=[] if start else row.captions,
                )
                for row in table.rows
                if any(map(any, row.cells[start : start + width]))
            ],
        )
        for start in range(0, len(titles), width)
    ]


def read_grid_days(table: Table, row: Row, has_unlabelled_routes: bool) -> list[DayEntry]:
    days = []
    for _, group in groupby(
        zip(table.columns, row.cells, strict=True), lambda pair: pair[0].day_number
    ):
        pairs: list[tuple[Column, Cell]] = list(group)
        if day_name := pairs[0][0].day_name:
            values = read_day(
                [(column.role, cell) for column, cell in pairs], has_unlabelled_routes
            )
            days.append(DayEntry(*day_name, values))
    return days


def read_row_days(table: Table, row: Row) -> list[DayEntry]:
    cells = [(column.role, cell) for column, cell in zip(table.columns, row.cells, strict=True)]
    day_cells = [get_cell(table, row, role) for role in (Role.DAY, Role.DATE)]
    day_text, date_text = map(get_printed_text, day_cells)
    names = [parse_day_name(text) or DayName(None, None) for text in (day_text, date_text)]
    date = names[1].date or names[0].date
    weekdays = [name.weekday for name in names if name.weekday is not None][:1]
    weekdays = weekdays or find_weekdays(day_text)
    days = [DayEntry(weekday, date, read_day(cells)) for weekday in weekdays]
    days = days or [DayEntry(None, date, read_day(cells))]
    for day in days:
        if struck_text := " ".join(cell.struck_text for cell in day_cells).strip():
            day.values.flag("day", "struck_through", struck_text)
        if (date_text and not date) or (day_text and day.weekday is None and not date):
            day.values.flag("day", "unreadable", date_text or day_text)
    return days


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


def read_entry(table: Table, row: Row, has_unlabelled_routes: bool) -> RowEntry:
    label_cell = get_cell(table, row, Role.LINE)
    entry = RowEntry(table, row, LABEL_PREFIX.sub("", get_printed_text(label_cell)))
    entry.rotation_name = get_printed_text(get_cell(table, row, Role.ROTATION))
    if entry.is_grid:
        entry.days = read_grid_days(table, row, has_unlabelled_routes)
        week_name = parse_day_name(get_cell(table, row, Role.DATE).text or entry.label)
        entry.week_date = week_name.date if week_name else None
    else:
        entry.days = read_row_days(table, row)
    for day in entry.days if label_cell.struck_text else []:
        day.values.flag("day", "struck_through", label_cell.struck_text)
    return entry


def is_roster_row(entry: RowEntry, previous_label: str) -> bool:
    """Tell a row from a legend, a summary or a page number that aligns with the columns."""
    days = [day.values for day in entry.days]
    if any(span.start and span.end for values in days for span in values.spans):
        return True
    if not entry.row.has_key:
        return False
    if not entry.is_grid:
        first = entry.days[0]
        has_duty = any(map(str.isdigit, first.values.duty_number or ""))
        return first.weekday is not None or first.date is not None or has_duty
    if all(values.is_blank for values in days):
        return entry.label == get_next_label(previous_label)
    is_numbered = any(map(str.isdigit, entry.label)) or len(entry.label) == 1
    return (
        is_numbered
        or entry.week_date is not None
        or sum(bool(values.day_code) for values in days) > 1
    )


def get_next_label(label: str) -> str:
    return str(int(label) + 1) if label.isdecimal() else f"{label}+"


def read_entries(tables: list[Table]) -> list[RowEntry]:
    join_divided_rows(tables)
    entries: list[RowEntry] = []
    for table in chain.from_iterable(map(split_panels, tables)):
        texts = [
            cell.text
            for row in table.rows
            for column, cell in zip(table.columns, row.cells, strict=True)
            if column.role in VALUE_ROLES
        ]
        has_unlabelled_routes = any(
            UNLABELLED_ROUTES.search(text) and not ROUTE_LABEL.search(text) for text in texts
        )
        for row in table.rows:
            entry = read_entry(table, row, has_unlabelled_routes)
            if is_roster_row(entry, entries[-1].label if entries else "0"):
                entries.append(entry)
    return entries
