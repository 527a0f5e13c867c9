"""Moves the date in a cell such as "01/03/2027 05:30" to a column of its own."""

from dataclasses import replace

from dutyline.rosters.parser.cells import Cell
from dutyline.rosters.parser.dates import DATED_TIME_PATTERN, parse_day_name
from dutyline.rosters.parser.roles import Column, Role
from dutyline.rosters.parser.tables import Row, Table
from dutyline.rosters.parser.times import parse_time

DATED_ROLES = {Role.START, Role.FINISH, Role.BREAK_START, Role.BREAK_FINISH}


def is_date_only(text: str) -> bool:
    name = parse_day_name(text)
    return bool(name and name.date and 2000 <= (name.date.year or 2000) < 2100)


def split_dated_time(text: str) -> tuple[str, str]:
    """Return the date and the time in `text`. The date is empty if it has none."""
    # In "1 Mar 2027", the year is not a time.
    match = None if is_date_only(text) else DATED_TIME_PATTERN.fullmatch(text)
    return (match["date"], match["time"]) if match else ("", text)


def is_same_shift(sign_on_text: str, text: str) -> bool:
    """Return whether the date in `text` is the one that its time implies after the sign-on."""
    sign_on_date, sign_on_time = split_dated_time(sign_on_text)
    date, time = split_dated_time(text)
    first, second = parse_day_name(sign_on_date), parse_day_name(date)
    if not (first and first.date and second and second.date):
        return False
    if (parse_time(time) or 0) >= (parse_time(sign_on_time) or 0):
        return first.date == second.date
    return second.date.day in (first.date.day + 1, 1)


def extract_row_date(row: Row, columns: list[Column], start_index: int) -> Row:
    """Put the sign-on's date first. A time with a contradictory date stays, to be flagged."""
    sign_on = row.cells[start_index]
    cells = [
        cell._replace(text=split_dated_time(cell.text)[1])
        if column.role in DATED_ROLES and is_same_shift(sign_on.text, cell.text)
        else cell
        for column, cell in zip(columns, row.cells, strict=True)
    ]
    date_text = split_dated_time(sign_on.text)[0]
    # A day off has its date with no time.
    if is_date_only(sign_on.text):
        date_text, cells[start_index] = sign_on.text, sign_on._replace(text="")
    return replace(row, cells=[Cell(date_text), *cells])


def extract_dates(table: Table) -> Table:
    roles = [column.role for column in table.columns]
    if table.is_grid or Role.START not in roles:
        return table
    start_index = roles.index(Role.START)
    if not any(split_dated_time(row.cells[start_index].text)[0] for row in table.rows):
        return table
    rows = [extract_row_date(row, table.columns, start_index) for row in table.rows]
    # The table's own date column takes precedence, as it also dates the days off.
    date_column = Column(0, 0, 0, 0, "", Role.OTHER if Role.DATE in roles else Role.DATE)
    return Table([date_column, *table.columns], table.document_index, rows)
