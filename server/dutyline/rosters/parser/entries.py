"""Flattens tables of any layout into entries: one day's values, with what identifies the day."""

import re
from dataclasses import dataclass, field, replace
from itertools import chain, groupby

from dutyline.rosters.parser.cells import EMPTY_CELL, Cell
from dutyline.rosters.parser.dates import (
    DayName,
    PrintedDate,
    find_weekdays,
    parse_day_name,
)
from dutyline.rosters.parser.roles import TIME_ROLES, VALUE_ROLES, Column, Role
from dutyline.rosters.parser.shifts import DayValues
from dutyline.rosters.parser.tables import Row, Table
from dutyline.rosters.parser.times import TIME_RANGE_PATTERN
from dutyline.rosters.parser.values import read_day

LABEL_PREFIX = re.compile(r"^(?:line|week|wk|row|no)\b[\s.:]*(?=\w)|^#|[.*]$", re.IGNORECASE)
UNLABELLED_ROUTES = re.compile(r"\n[A-Z]?\d{1,3}[A-Z]?(?:(?:,| /) ?[A-Z]?\d{1,3}[A-Z]?)+$")
ROUTE_LABEL = re.compile(r"\b(?:routes?|rtes?|rts?)\b", re.IGNORECASE)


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
    is_grid: bool
    label: str = ""
    rotation_name: str = ""
    # The date that a grid's row gives for its whole week.
    week_date: PrintedDate | None = None
    days: list[DayEntry] = field(default_factory=list)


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


def infer_time_column(table: Table) -> None:
    """If no title names the times, take them from the column that ranges fill."""
    if any(column.role in TIME_ROLES for column in table.columns):
        return
    for index, column in enumerate(table.columns):
        range_count = sum(
            bool(TIME_RANGE_PATTERN.search(row.cells[index].text)) for row in table.rows
        )
        if column.role in (Role.OTHER, Role.DURATION, Role.NOTES) and range_count * 3 > len(
            table.rows
        ):
            column.role = Role.SHIFT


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


def join_divided_rows(tables: list[Table]) -> None:
    """Join values with no key to the row that they continue, on the same or the previous page."""
    previous: Row | None = None
    for table in tables:
        rows = []
        for row in table.rows:
            can_join = previous is not None and len(previous.cells) == len(row.cells)
            if (
                previous
                and can_join
                and row.is_first_on_page
                and not (row.has_key and previous.has_key)
            ):
                previous.cells = list(map(Cell.append, previous.cells, row.cells))
                previous.has_key = True
            else:
                rows.append(row)
                previous = row
        table.rows = rows


def read_entry(table: Table, row: Row, has_unlabelled_routes: bool) -> RowEntry:
    is_grid = any(column.day_number is not None for column in table.columns)
    label_cell = get_cell(table, row, Role.LINE)
    entry = RowEntry(table, row, is_grid, LABEL_PREFIX.sub("", get_printed_text(label_cell)))
    entry.rotation_name = get_printed_text(get_cell(table, row, Role.ROTATION))
    if is_grid:
        entry.days = read_grid_days(table, row, has_unlabelled_routes)
        week_name = parse_day_name(get_cell(table, row, Role.DATE).text or entry.label)
        entry.week_date = week_name.date if week_name else None
    else:
        entry.days = read_row_days(table, row)
    for day in entry.days if label_cell.struck_text else []:
        day.values.flag("day", "struck_through", label_cell.struck_text)
    return entry


def is_roster_row(entry: RowEntry) -> bool:
    """Tell a row from a legend or a summary that happens to align with the columns."""
    has_times = any(span.start and span.end for day in entry.days for span in day.values.spans)
    if not entry.is_grid:
        return (
            has_times
            or entry.days[0].weekday is not None
            or entry.days[0].date is not None
            or (entry.row.has_key and any(map(str.isdigit, entry.days[0].values.duty_number or "")))
        )
    if not entry.row.has_key:
        return has_times
    code_count = sum(day.values.day_code is not None for day in entry.days)
    is_numbered = any(map(str.isdigit, entry.label)) or len(entry.label) == 1
    has_values = any(day.values.day_code or day.values.duty_number for day in entry.days)
    is_blank = all(day.values.is_blank for day in entry.days)
    return (
        has_times
        or code_count > 1
        or (is_numbered and (has_values or (is_blank and not entry.row.captions)))
    )


def read_entries(tables: list[Table]) -> list[RowEntry]:
    join_divided_rows(tables)
    entries = []
    for table in chain.from_iterable(map(split_panels, tables)):
        infer_time_column(table)
        texts = [
            cell.text
            for row in table.rows
            for column, cell in zip(table.columns, row.cells, strict=True)
            if column.role in VALUE_ROLES
        ]
        has_unlabelled_routes = any(
            UNLABELLED_ROUTES.search(text) and not ROUTE_LABEL.search(text) for text in texts
        )
        entries += [read_entry(table, row, has_unlabelled_routes) for row in table.rows]
    return [entry for entry in entries if is_roster_row(entry)]
