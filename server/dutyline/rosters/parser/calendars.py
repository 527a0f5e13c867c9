"""Reads a calendar whose dates are not in complete, level rows, one weekday column at a time."""

from dataclasses import dataclass, field

from dutyline.rosters.parser.captions import is_caption
from dutyline.rosters.parser.cells import EMPTY_CELL, Cell, create_cell, split_line
from dutyline.rosters.parser.columns import find_boundaries
from dutyline.rosters.parser.dates import WEEKDAY_PREFIXES, PrintedDate, parse_date
from dutyline.rosters.parser.header_columns import build_columns
from dutyline.rosters.parser.lines import TextLine
from dutyline.rosters.parser.pages import Page
from dutyline.rosters.parser.roles import Column, Role
from dutyline.rosters.parser.rows import BodyLine
from dutyline.rosters.parser.titles import find_day_phrases

DAYS_PER_WEEK = 7
# The roles of the cells that `CalendarDay.get_cells` returns.
CALENDAR_ROLES = [Role.DATE, Role.DAY, Role.SHIFT]


@dataclass
class CalendarDay:
    date: Cell
    weekday: int
    content: Cell = EMPTY_CELL

    def get_cells(self) -> list[Cell]:
        return [self.date, Cell(WEEKDAY_PREFIXES[self.weekday]), self.content]


def get_dates(line: TextLine) -> list[PrintedDate]:
    return [date for phrase in line.phrases if (date := parse_date(phrase.text))]


def is_weekday_line(line: TextLine) -> bool:
    if len(line.phrases) < DAYS_PER_WEEK:
        return False
    names = [name for _, name in find_day_phrases(line.phrases)]
    return len(names) == DAYS_PER_WEEK and not any(name.date for name in names)


def has_uneven_dates(lines: list[TextLine]) -> bool:
    """Return whether distinct dates fill a week or more, with some line short of a whole week."""
    dates_by_line = list(filter(None, map(get_dates, lines)))
    dates = [date for line_dates in dates_by_line for date in line_dates]
    return (
        DAYS_PER_WEEK <= len(dates) == len(set(dates))
        and all(date.month <= 12 for date in dates)
        and any(len(line_dates) < DAYS_PER_WEEK for line_dates in dates_by_line)
    )


def remove_footer(lines: list[TextLine]) -> list[TextLine]:
    """End the calendar at the first blank line below the content of its last date."""
    last_date_index = max(index for index, line in enumerate(lines) if get_dates(line))
    for index in range(last_date_index + 1, len(lines)):
        line = lines[index]
        is_detached = line.top - lines[index - 1].bottom > line.height
        if is_detached and len(line.phrases) <= 2:
            return lines[:index]
    return lines


def split_days(lines: list[BodyLine], columns: list[Column]) -> list[CalendarDay]:
    """Start a day at each date. Return nothing if a column has text above its first date."""
    days = []
    last_day_by_column: dict[int, CalendarDay] = {}
    for line in lines:
        for index, column in enumerate(columns):
            if not column.day_name or not line.words_by_column[index]:
                continue
            cell = create_cell([line], [index])
            if parse_date(line.get_text(index)):
                last_day_by_column[index] = CalendarDay(cell, column.day_name.weekday or 0)
                days.append(last_day_by_column[index])
            elif day := last_day_by_column.get(index):
                day.content = day.content.append(cell)
            else:
                return []
    return days


@dataclass
class CalendarReader:
    # The previous page's columns, for a page that does not repeat the weekdays.
    columns: list[Column] = field(default_factory=list)

    def read_page(self, page: Page) -> tuple[list[CalendarDay], list[str]]:
        """Return the page's days and its captions, or no days if it is not such a calendar."""
        columns, self.columns = self.columns, []
        header_indexes = [index for index, line in enumerate(page.lines) if is_weekday_line(line)]
        lines = page.lines
        if len(header_indexes) == 1:
            lines = page.lines[header_indexes[0] + 1 :]
            if not has_uneven_dates(lines):
                return [], []
            columns = build_columns([page.lines[header_indexes[0]]]) or []
        elif header_indexes or not columns:
            return [], []
        body = [line for line in lines if not is_caption(line, columns)]
        if not any(map(get_dates, body)):
            return [], []
        body = remove_footer(body)
        boundaries = find_boundaries(columns, body, page.vertical_rules)
        days = split_days([split_line(line, columns, boundaries) for line in body], columns)
        self.columns = columns if days else []
        return days, [line.text for line in page.lines if line not in body]
