"""Infers the role of a column from its values, where its title is outside the vocabulary."""

import re
from collections.abc import Callable

from dutyline.rosters.parser.codes import is_placeholder, parse_day_code
from dutyline.rosters.parser.dates import parse_day_name
from dutyline.rosters.parser.roles import TIME_ROLES, Column, Role
from dutyline.rosters.parser.rows import BodyLine
from dutyline.rosters.parser.times import (
    CLOCK_TIME_PATTERN,
    TIME_PATTERN,
    TIME_RANGE_PATTERN,
    parse_time,
)

MIN_MATCH_SHARE = 0.7
INFERABLE_ROLES = {Role.OTHER, Role.NOTES, Role.LOCATION}

LINE_NUMBER = re.compile(r"[A-Z]?\d{1,3}")
DUTY_NUMBER = re.compile(r"[A-Z]{0,3}\d{2,5}[A-Z]?")
ROUTE_LIST = re.compile(r"\w{1,5}(?:\s?[,/]\s?\w{1,5})*[,/]?")

ColumnTexts = tuple[Column, list[str]]


def is_mostly(texts: list[str], predicate: Callable[[str], object]) -> bool:
    values = [text for text in texts if not is_placeholder(text) and not parse_day_code(text)]
    return sum(bool(predicate(text)) for text in values) > MIN_MATCH_SHARE * len(values)


def are_times_of_day(texts: list[str]) -> bool:
    """Tell times from duty numbers, which may be invalid times, and from a shift's paid hours."""
    minutes = [time for text in texts if (time := parse_time(text)) is not None]
    are_clock_times = is_mostly(texts, CLOCK_TIME_PATTERN.fullmatch)
    are_valid = all(parse_time(text) is not None for text in texts if TIME_PATTERN.fullmatch(text))
    return (
        is_mostly(texts, TIME_PATTERN.fullmatch)
        and (are_clock_times or (are_valid and any(text.startswith("0") for text in texts)))
        and max(minutes, default=0) > 12 * 60
    )


def are_routes(texts: list[str]) -> bool:
    has_list = any(re.search(r"\d\w?\s?[,/]\s?\w?\d", text) for text in texts)
    return has_list and is_mostly(texts, ROUTE_LIST.fullmatch)


def infer_time_roles(columns: list[ColumnTexts]) -> None:
    """Find the columns of ranges, and the start and finish columns, that have unknown titles."""
    roles = {column.role for column, _ in columns}
    missing_roles = [role for role in (Role.START, Role.FINISH) if role not in roles]
    has_times = bool(roles & TIME_ROLES)
    max_text_count = max(len(texts) for _, texts in columns)
    for column, texts in columns:
        has_ranges = is_mostly(texts, TIME_RANGE_PATTERN.match)
        if column.role is Role.SHIFT and not missing_roles and not has_ranges:
            column.role = Role.DURATION
        elif column.role in (Role.OTHER, Role.DURATION) and has_ranges:
            is_regular = len(texts) * 3 > max_text_count
            column.role = Role.SHIFT if is_regular else column.role
        elif column.role is Role.NOTES and has_ranges and not has_times:
            column.role = Role.SHIFT
    time_columns = [
        column
        for column, texts in columns
        if column.role in INFERABLE_ROLES and are_times_of_day(texts)
    ]
    if Role.SHIFT not in roles and len(time_columns) == len(missing_roles):
        for column, role in zip(time_columns, missing_roles, strict=True):
            column.role = role


def infer_roles(columns: list[Column], lines: list[BodyLine]) -> None:
    column_texts = [
        (column, [line.get_text(index) for line in lines if line.words_by_column[index]])
        for index, column in enumerate(columns)
        if column.day_number is None
    ]

    def assign_first(
        role: Role, predicate: Callable[[list[str]], bool], limit: int | None = None
    ) -> None:
        if all(column.role is not role for column in columns):
            for column, texts in column_texts[:limit]:
                if column.role in INFERABLE_ROLES and predicate(texts):
                    column.role = role
                    return

    if len(column_texts) < len(columns):
        if columns[0].day_number is None:
            columns[0].role = Role.OTHER if columns[0].role is Role.DUTY else columns[0].role
            assign_first(Role.LINE, lambda texts: is_mostly(texts, LINE_NUMBER.fullmatch), limit=1)
        return
    infer_time_roles(column_texts)
    assign_first(Role.DAY, lambda texts: is_mostly(texts, parse_day_name))
    if any(column.role is Role.DAY for column in columns):
        assign_first(Role.LINE, lambda texts: is_mostly(texts, LINE_NUMBER.fullmatch), limit=1)
    assign_first(Role.ROUTES, are_routes)
    # Only a duty column mixes numbers with day-off codes.
    assign_first(
        Role.DUTY,
        lambda texts: is_mostly(texts, DUTY_NUMBER.fullmatch) and any(map(parse_day_code, texts)),
    )
