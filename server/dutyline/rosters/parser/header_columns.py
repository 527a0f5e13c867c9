"""Turns a header's lines into columns with roles."""

import re
from collections import Counter
from itertools import groupby
from operator import attrgetter, itemgetter

from dutyline.rosters.parser.dates import DayName
from dutyline.rosters.parser.lines import Phrase, TextLine
from dutyline.rosters.parser.role_assignment import assign_roles
from dutyline.rosters.parser.roles import KEY_ROLES, TIME_ROLES, Column, Role, has_line_columns
from dutyline.rosters.parser.titles import (
    CORNER_ROLES,
    DayPhrase,
    GroupPhrase,
    find_day_phrases,
    find_group_phrases,
    find_numbered_days,
    get_titles,
)
from dutyline.rosters.parser.vocabulary import find_role

UNREAD_ROLES = {Role.OTHER, Role.UNKNOWN, Role.NAME, Role.NOTES}

WEEK_GROUP_PATTERN = re.compile(r"(?:week|wk)\s?(?:\d|[ab]|one|two)\b.*", re.IGNORECASE)


def stack_titles(phrases: list[Phrase]) -> list[Column]:
    """Join the phrases above one another, from the bottom up, into column titles."""
    columns: list[Column] = []
    for phrase in sorted(phrases, key=attrgetter("top"), reverse=True):
        below = [column for column in columns if column.overlaps_horizontally(phrase)]
        for column in below:
            column.title = f"{phrase.text} {column.title}"
            column.top = phrase.top
        if not below:
            columns.append(
                Column(phrase.left, phrase.right, phrase.top, phrase.bottom, phrase.text)
            )
    columns.sort(key=attrgetter("left"))
    attach_centred_titles(columns)
    return columns


def attach_centred_titles(columns: list[Column]) -> None:
    """Give a start and a finish column the title that is centred above but overlaps neither."""
    for index, parent in list(enumerate(columns))[-2:0:-1]:
        before, after = columns[index - 1], columns[index + 1]
        if any(
            parent.center_y >= each.top or parent.bottom >= each.center_y
            for each in (before, after)
        ):
            continue
        children = [before, after]
        # "Meal" over From, To and Where may lie between the last two.
        if index > 1 and find_role(parent.title) is Role.BREAK and is_meal_pair(columns, index - 2):
            children = [columns[index - 2], before]
        if [find_role(child.title) for child in children] == [Role.START, Role.FINISH]:
            for child in children:
                child.title = f"{parent.title} {child.title}"
            del columns[index]


def is_meal_pair(columns: list[Column], index: int) -> bool:
    """Return whether the columns at `index` are a start and a finish inside the shift's own."""
    roles = [find_role(column.title) for column in columns]
    is_inside_shift = roles[:index].count(Role.START) > roles[:index].count(Role.FINISH)
    return is_inside_shift and roles[index : index + 2] == [Role.START, Role.FINISH]


def combine_day_lines(day_lines: list[list[DayPhrase]]) -> list[DayPhrase]:
    """Pair a line of weekdays with a line of dates."""
    # A weekday may be repeated over each of its sub-columns.
    day_lines = [[next(run) for _, run in groupby(days, itemgetter(1))] for days in day_lines]
    days = max(day_lines, key=len)
    for other_days in day_lines:
        if len(other_days) == len(days):
            days = [
                (
                    phrase,
                    DayName(
                        other.weekday if name.weekday is None else name.weekday,
                        name.date or other.date,
                    ),
                )
                for (phrase, name), (_, other) in zip(days, other_days, strict=True)
            ]
    return days


def divide_columns(titles: list[Phrase], columns: list[Column]) -> list[list[Column]]:
    """Return the columns under each of `titles`: those that repeat, or else one of free text."""
    title_counts = Counter(column.title.lower() for column in columns)
    repeated = [column for column in columns if title_counts[column.title.lower()] >= len(titles)]
    if not repeated:
        return [
            [Column(title.left, title.right, title.top, title.bottom, title.text, Role.SHIFT)]
            for title in titles
        ]
    # The remainder is a line's own column, such as "Hours" at the end, whose title the days use.
    size = len(repeated) // len(titles)
    groups = [repeated[index * size : (index + 1) * size] for index in range(len(titles))]
    for group in groups:
        assign_roles(group)
    return groups


def add_shared_columns(groups: list[list[Column]], columns: list[Column]) -> list[Column]:
    grouped = [column for group in groups for column in group]
    shared = [column for column in columns if not any(map(column.overlaps_horizontally, grouped))]
    assign_roles(shared)
    return sorted(shared + grouped, key=attrgetter("left"))


def build_grid_columns(days: list[DayPhrase], columns: list[Column]) -> list[Column]:
    groups = divide_columns([phrase for phrase, _ in days], columns)
    for day_number, (group, (_, day_name)) in enumerate(zip(groups, days, strict=True)):
        for column in group:
            column.day_number, column.day_name = day_number, day_name
    return add_shared_columns(groups, columns)


def build_group_columns(titles: list[GroupPhrase], columns: list[Column]) -> list[Column]:
    groups = divide_columns([phrase for phrase, _ in titles], columns)
    for group, (_, column_group) in zip(groups, titles, strict=True):
        for column in group:
            column.group = column_group
    columns = add_shared_columns(groups, columns)
    # With lines across the top, the corner's "Line" titles that row, and the days are below it.
    if has_line_columns(columns):
        for column in columns:
            if column.is_shared and column.role in CORNER_ROLES:
                column.role = Role.DAY
    return columns


def build_plain_columns(columns: list[Column], has_dated_times: bool) -> list[Column] | None:
    assign_roles(columns)
    roles = {column.role for column in columns}
    # Labels in a grid's wrapped cells, such as "Shift" and "Hrs", repeat across the days.
    has_distinct_titles = len({column.title for column in columns}) > len(columns) / 2
    has_values = bool(roles & TIME_ROLES) or (
        has_distinct_titles
        and len(roles - UNREAD_ROLES) >= 2
        and (len(columns) > 2 or Role.DUTY in roles)
    )
    # The values under an unknown first title may prove to be days or duty numbers.
    may_have_key = has_dated_times or any(
        column.role in (Role.UNKNOWN, Role.SHIFT) for column in columns[:1]
    )
    has_time_pair = has_distinct_titles and {Role.START, Role.FINISH} <= roles
    has_key = bool(roles & KEY_ROLES) or (may_have_key and has_time_pair)
    return columns if has_key and has_values else None


def build_columns(lines: list[TextLine], has_dated_times: bool = False) -> list[Column] | None:
    """Return the columns that the header lines describe, or None if they head no roster table.

    `has_dated_times` says that the times below include their dates, so no day column is needed.
    """
    day_lines = []
    group_phrases: list[GroupPhrase] = []
    titles = []
    for line in lines:
        phrases = get_titles(line)
        if line_groups := find_group_phrases(line.phrases):
            group_phrases = line_groups
            group_titles = [phrase for phrase, _ in line_groups]
            phrases = [phrase for phrase in line.phrases if phrase not in group_titles]
        elif day_phrases := find_day_phrases(phrases):
            day_lines.append(day_phrases)
            day_titles = [phrase for phrase, _ in day_phrases]
            phrases = [phrase for phrase in phrases if phrase not in day_titles]
        titles += phrases
    days = combine_day_lines(day_lines) if day_lines else find_numbered_days(titles)
    if days:
        day_titles = [phrase for phrase, _ in days + find_numbered_days(titles)]
        titles = [
            title
            for title in titles
            if title not in day_titles
            and not title.text.isdecimal()
            and not WEEK_GROUP_PATTERN.fullmatch(title.text)
        ]
        return build_grid_columns(days, stack_titles(titles))
    if group_phrases:
        return build_group_columns(group_phrases, stack_titles(titles))
    return build_plain_columns(stack_titles(titles), has_dated_times)
