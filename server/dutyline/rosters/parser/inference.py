"""Infers the role of a column from its values, where its title is outside the vocabulary."""

import re
from collections.abc import Callable
from itertools import groupby

from dutyline.rosters.parser.codes import is_placeholder, parse_day_code
from dutyline.rosters.parser.dates import find_weekdays, parse_day_name
from dutyline.rosters.parser.locations import DEPOT_PATTERN
from dutyline.rosters.parser.roles import KEY_ROLES, TIME_ROLES, Column, Role, has_day_columns
from dutyline.rosters.parser.rows import BodyLine
from dutyline.rosters.parser.times import (
    CLOCK_TIME_PATTERN,
    TIME_PATTERN,
    TIME_RANGE_PATTERN,
    parse_time,
)
from dutyline.rosters.parser.vocabulary import find_role

MIN_MATCH_SHARE = 0.7
MAX_BREAK_MINUTES = 7 * 60
INFERABLE_ROLES = {Role.UNKNOWN, Role.NOTES, Role.LOCATION}

LINE_NUMBER = re.compile(r"[A-Z]?\d{1,3}")
DUTY_NUMBER = re.compile(r"[A-Z]{0,3}\d{2,5}[A-Z]?")
MINUTE_COUNT = re.compile(r"[1-9]\d{0,2}")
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


def are_duties(texts: list[str]) -> bool:
    """Only a duty column mixes numbers with day-off codes."""
    return is_mostly(texts, DUTY_NUMBER.fullmatch) and any(map(parse_day_code, texts))


def are_break_lengths(texts: list[str]) -> bool:
    """Recognise "45" and "0:45", and beside them a broken shift's "200" or "3:20"."""
    minutes = [int(text) if MINUTE_COUNT.fullmatch(text) else parse_time(text) for text in texts]
    lengths = [length for length in minutes if length is not None]
    are_numbers = len(lengths) > len(texts) / 2
    return are_numbers and min(lengths) <= 60 and max(lengths) <= MAX_BREAK_MINUTES


def are_locations(texts: list[str]) -> bool:
    has_depot = any(DEPOT_PATTERN.search(text) for text in texts)
    return has_depot and not any(map(TIME_PATTERN.search, texts))


def is_day_type(text: str) -> bool:
    return bool(parse_day_name(text) or find_weekdays(text))


def infer_range_roles(columns: list[ColumnTexts]) -> None:
    """Correct the role of each column whose values are, or are not, ranges of times."""
    roles = {column.role for column, _ in columns}
    max_text_count = max(len(texts) for _, texts in columns)
    for column, texts in columns:
        has_ranges = is_mostly(texts, TIME_RANGE_PATTERN.match)
        if column.role is Role.SHIFT and {Role.START, Role.FINISH} <= roles and not has_ranges:
            column.role = Role.UNKNOWN if is_mostly(texts, DUTY_NUMBER.fullmatch) else Role.DURATION
        elif column.role is Role.BREAK and are_break_lengths(texts):
            column.role = Role.BREAK_LENGTH
        elif column.role in (Role.DURATION, Role.NOTES) and has_ranges and not roles & TIME_ROLES:
            column.role = Role.SHIFT
        elif column.role in (Role.UNKNOWN, Role.DURATION) and has_ranges:
            column.has_unexplained_times = True
            is_regular = len(texts) * 3 > max_text_count
            column.role = Role.SHIFT if is_regular else column.role


def demote_place_columns(columns: list[ColumnTexts]) -> None:
    """Ignore a "From" or "To" column of places, where another column has the times."""
    for column, texts in columns:
        is_repeated = sum(other.role is column.role for other, _ in columns) > 1
        is_text = is_mostly(texts, lambda text: not any(map(str.isdigit, text)))
        if column.role in (Role.START, Role.FINISH) and is_repeated and is_text:
            column.role = Role.OTHER


def infer_start_and_finish(columns: list[ColumnTexts]) -> None:
    """Fill a missing start and finish from the columns of times, if exactly that many remain."""
    roles = {column.role for column, _ in columns}
    missing_roles = [role for role in (Role.START, Role.FINISH) if role not in roles]
    time_columns = [
        column
        for column, texts in columns
        if column.role in INFERABLE_ROLES | {Role.OTHER} and are_times_of_day(texts)
    ]
    if Role.SHIFT not in roles and len(time_columns) == len(missing_roles):
        for column, role in zip(time_columns, missing_roles, strict=True):
            column.role, column.has_unexplained_times = role, True
    for column in time_columns:
        column.has_unexplained_times |= column.role is Role.UNKNOWN


def assign_first_match(
    columns: list[ColumnTexts], role: Role, predicate: Callable[[list[str]], bool]
) -> None:
    """Give `role`, unless a column has it, to the first column whose values match."""
    if all(column.role is not role for column, _ in columns):
        for column, texts in columns:
            if column.role in INFERABLE_ROLES and predicate(texts):
                column.role = role
                return


def infer_line_role(columns: list[ColumnTexts]) -> None:
    first, texts = columns[0]
    has_line = any(column.role is Role.LINE for column, _ in columns)
    if not has_line and first.role in INFERABLE_ROLES and is_mostly(texts, LINE_NUMBER.fullmatch):
        first.role = Role.LINE


def demote_misnamed_day_column(columns: list[ColumnTexts]) -> None:
    """Leave to inference a column of weekdays whose title, such as "Day worked", misleads."""
    for column, texts in columns:
        if column.role in (Role.DURATION, Role.OTHER) and is_mostly(texts, parse_day_name):
            column.role = Role.UNKNOWN


def demote_rotation_columns(columns: list[ColumnTexts]) -> None:
    """Leave to inference a "Roster no" column that holds duties, not a rotation or a line."""
    has_days = any(column.role in (Role.DAY, Role.DATE) for column, _ in columns)
    for column, texts in columns:
        if find_role(column.title) is Role.ROTATION and column.role is not Role.DAY:
            # A rotation or a line repeats on each of its days, or is printed once.
            is_varied = len(set(texts)) * 2 > max(len(others) for _, others in columns)
            if are_duties(texts) or (is_varied and (column.role is Role.ROTATION or not has_days)):
                column.role = Role.UNKNOWN


def infer_leading_duty(columns: list[ColumnTexts]) -> None:
    """Read an unknown first column of numbers as the duty, in a duty table or a grid's day."""
    first, texts = columns[0]
    has_key = any(column.role in KEY_ROLES for column, _ in columns)
    is_unknown = first.role is Role.UNKNOWN and not first.has_unexplained_times
    if is_unknown and not has_key and is_mostly(texts, DUTY_NUMBER.fullmatch):
        first.role = Role.DUTY


def infer_from_neighbours(columns: list[ColumnTexts]) -> None:
    """Find a duty number between the day and its times, and a location after a meal."""
    for index, (column, texts) in enumerate(columns[1:], start=1):
        roles = [other.role for other, _ in columns]
        is_unknown = column.role is Role.UNKNOWN and not column.has_unexplained_times
        follows_day = roles[index - 1] in (Role.DAY, Role.DATE)
        precedes_times = bool(TIME_ROLES.intersection(roles[index + 1 : index + 2]))
        if is_unknown and follows_day and precedes_times and Role.DUTY not in roles:
            column.role = Role.DUTY if is_mostly(texts, DUTY_NUMBER.fullmatch) else column.role
        follows_break = roles[index - 1] in (Role.BREAK, Role.BREAK_FINISH, Role.BREAK_LENGTH)
        is_candidate = is_unknown or column.role in (Role.BREAK, Role.BREAK_FINISH)
        if is_candidate and follows_break and are_locations(texts):
            column.role = Role.BREAK_LOCATION


def infer_plain_roles(columns: list[ColumnTexts]) -> None:
    demote_place_columns(columns)
    demote_misnamed_day_column(columns)
    infer_range_roles(columns)
    infer_start_and_finish(columns)
    assign_first_match(columns, Role.DAY, lambda texts: is_mostly(texts, is_day_type))
    demote_rotation_columns(columns)
    if any(column.role is Role.DAY for column, _ in columns):
        infer_line_role(columns)
    assign_first_match(columns, Role.ROUTES, are_routes)
    assign_first_match(columns, Role.DUTY, are_duties)
    infer_leading_duty(columns)
    infer_from_neighbours(columns)


def infer_sub_column_roles(columns: list[ColumnTexts]) -> None:
    """Infer the roles once from every day's or group's values, so that they all agree."""
    groups = [
        list(group)
        for _, group in groupby(columns, lambda pair: (pair[0].day_number, pair[0].group))
    ]
    if len({len(group) for group in groups}) > 1 or len(groups[0]) == 1:
        return
    alike_columns = list(zip(*groups, strict=True))
    pooled = [
        (alike[0][0], [text for _, texts in alike for text in texts]) for alike in alike_columns
    ]
    infer_range_roles(pooled)
    infer_start_and_finish(pooled)
    assign_first_match(pooled, Role.DUTY, are_duties)
    infer_leading_duty(pooled)
    for (first, _), *others in alike_columns:
        for column, _ in others:
            column.role, column.has_unexplained_times = first.role, first.has_unexplained_times


def infer_roles(columns: list[Column], lines: list[BodyLine]) -> None:
    column_texts = [
        (column, [line.get_text(index) for line in lines if line.words_by_column[index]])
        for index, column in enumerate(columns)
    ]
    sub_columns = [(column, texts) for column, texts in column_texts if not column.is_shared]
    if not sub_columns:
        infer_plain_roles(column_texts)
        return
    infer_sub_column_roles(sub_columns)
    if columns[0].is_shared and has_day_columns(columns):
        # A grid's first column labels its lines, even under a title such as "Shift".
        if columns[0].role in (Role.DUTY, Role.OTHER):
            columns[0].role = Role.UNKNOWN
        infer_line_role(column_texts)
