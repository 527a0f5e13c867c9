"""Flattens tables of any layout into entries: one day's values, with what identifies the day."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import groupby

from dutyline.rosters.parser.cells import EMPTY_CELL, Cell
from dutyline.rosters.parser.codes import ROUTE_LABEL, is_placeholder
from dutyline.rosters.parser.dates import (
    DayName,
    PrintedDate,
    find_weekdays,
    parse_day_cell,
    parse_day_name,
)
from dutyline.rosters.parser.locations import expand_yes_or_no
from dutyline.rosters.parser.reshaping import reshape_tables
from dutyline.rosters.parser.roles import KEY_ROLES, VALUE_ROLES, Column, Role
from dutyline.rosters.parser.shifts import DayValues
from dutyline.rosters.parser.tables import Row, Table
from dutyline.rosters.parser.unexplained_times import flag_unexplained_times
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


def expand_location(column: Column, cell: Cell) -> Cell:
    if column.role is not Role.BREAK_LOCATION:
        return cell
    return cell._replace(text=expand_yes_or_no(column.title, cell.text))


def read_values(pairs: list[tuple[Column, Cell]], has_unlabelled_routes: bool) -> DayValues:
    cells = [(column.role, expand_location(column, cell)) for column, cell in pairs]
    values = read_day(cells, has_unlabelled_routes)
    flag_unexplained_times(values, pairs)
    return values


def read_grid_days(table: Table, row: Row, has_unlabelled_routes: bool) -> list[DayEntry]:
    days = []
    row_pairs = zip(table.columns, row.cells, strict=True)
    for _, group in groupby(row_pairs, lambda pair: pair[0].day_number):
        pairs = list(group)
        if day_name := pairs[0][0].day_name:
            days.append(DayEntry(*day_name, read_values(pairs, has_unlabelled_routes)))
    return days


def read_row_days(table: Table, row: Row, has_unlabelled_routes: bool) -> list[DayEntry]:
    pairs = list(zip(table.columns, row.cells, strict=True))
    day_cells = [get_cell(table, row, role) for role in (Role.DAY, Role.DATE)]
    day_text, date_text = map(get_printed_text, day_cells)
    names = [parse_day_cell(text) or DayName(None, None) for text in (day_text, date_text)]
    date = names[1].date or names[0].date
    named_weekdays = [name.weekday for name in names if name.weekday is not None]
    weekdays: Sequence[int | None] = named_weekdays[:1] or find_weekdays(day_text)
    days = [
        DayEntry(weekday, date, read_values(pairs, has_unlabelled_routes))
        for weekday in weekdays or [None]
    ]
    for day in days:
        if struck_text := " ".join(cell.struck_text for cell in day_cells).strip():
            day.values.flag("day", "struck_through", struck_text)
        if (date_text and not date) or (day_text and day.weekday is None and not date):
            day.values.flag("day", "unreadable", date_text or day_text)
    return days


def read_entry(table: Table, row: Row, has_unlabelled_routes: bool) -> RowEntry:
    label_cell = get_cell(table, row, Role.LINE)
    label = LABEL_PREFIX.sub("", get_printed_text(label_cell))
    entry = RowEntry(table, row, "" if is_placeholder(label) else label)
    entry.rotation_name = get_printed_text(get_cell(table, row, Role.ROTATION))
    if entry.is_grid:
        entry.days = read_grid_days(table, row, has_unlabelled_routes)
        week_name = parse_day_name(get_cell(table, row, Role.DATE).text or entry.label)
        entry.week_date = week_name.date if week_name else None
    else:
        entry.days = read_row_days(table, row, has_unlabelled_routes)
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


def has_key_column(table: Table) -> bool:
    """Tell a roster or duty table from another table of times, such as the office's hours."""
    return table.is_grid or any(column.role in KEY_ROLES for column in table.columns)


def read_entries(tables: list[Table]) -> list[RowEntry]:
    entries: list[RowEntry] = []
    for table in filter(has_key_column, reshape_tables(tables)):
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
