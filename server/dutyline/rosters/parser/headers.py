"""Finds table headers, which may wrap or have two tiers, and turns them into columns."""

import re
from collections import Counter
from dataclasses import dataclass
from itertools import groupby, pairwise
from operator import attrgetter, itemgetter

from dutyline.rosters.parser.captions import is_table_heading
from dutyline.rosters.parser.codes import parse_day_code
from dutyline.rosters.parser.dates import WEEKDAY, DayName, parse_day_name
from dutyline.rosters.parser.lines import Phrase, TextLine, create_phrase
from dutyline.rosters.parser.roles import (
    TIME_ROLES,
    Column,
    Role,
    assign_roles,
    find_role,
    is_header_phrase,
)

MIN_DAY_COLUMN_COUNT = 3
# The space between a header's tiers and within a wrapped title, as fractions of the line height.
MAX_TIER_GAP = 3.0
MAX_WRAP_GAP = 0.7
GROUP_ROLES = {Role.BREAK, Role.SHIFT}
WEEKDAY_INITIALS = "MTWTFSS"

VALUE_PATTERN = re.compile(
    r"\d:\d\d|(?<![\d.])\d\d?\.\d\d(?![\d.])|^(?i:duty |shift )?\d{3,4}(?:$| ?-)"
)
WEEK_GROUP_PATTERN = re.compile(r"(?:week|wk)\s?(?:\d|[ab]|one|two)\b.*", re.IGNORECASE)
WRAPPED_SIGN_OFF = re.compile(r"(?:sign|book|time|clock|knock|on)\W* off", re.IGNORECASE)
WRAPPED_CODE = re.compile(r"day off|rest day", re.IGNORECASE)
YEAR_PATTERN = re.compile(r"20\d\d")
# Neighbours that are separate titles although only one space divides them.
SEPARATE_TITLES = re.compile(
    rf"{WEEKDAY} (?:{WEEKDAY}|on|off|start|finish|end|sign|duty|shift)"
    r"|(?:line|week) day|day (?:duty|shift)|on off|off on|start finish",
    re.IGNORECASE,
)

DayPhrase = tuple[Phrase, DayName]


@dataclass
class Header:
    columns: list[Column]
    # The range of the page's lines that the header occupies.
    start_index: int
    end_index: int


def split_titles(phrase: Phrase) -> list[Phrase]:
    groups = [[phrase.words[0]]]
    for previous, word in pairwise(phrase.words):
        if SEPARATE_TITLES.fullmatch(f"{previous.text} {word.text}"):
            groups.append([])
        groups[-1].append(word)
    return [create_phrase(group) for group in groups] if len(groups) > 1 else [phrase]


def get_titles(line: TextLine) -> list[Phrase]:
    return [title for phrase in line.phrases for title in split_titles(phrase)]


def find_day_phrases(phrases: list[Phrase]) -> list[DayPhrase]:
    """Return the day titles of a grid's header line, or nothing for any other line."""
    initials = [phrase for phrase in phrases if re.fullmatch(r"[MTWFS][a-z]?", phrase.text)]
    sequence = "".join(phrase.text[0] for phrase in initials)
    if len(initials) >= 7 and (first_weekday := (WEEKDAY_INITIALS * 5).find(sequence)) >= 0:
        weekdays = enumerate(initials, start=first_weekday)
        return [(phrase, DayName(weekday % 7, None)) for weekday, phrase in weekdays]
    days = [(phrase, name) for phrase in phrases if (name := parse_day_name(phrase.text))]
    return days if len({name for _, name in days}) >= MIN_DAY_COLUMN_COUNT else []


def is_day_number_line(phrases: list[Phrase]) -> bool:
    """Recognise the days of the month, or the years, under a grid's weekdays."""
    numbers = [int(phrase.text) for phrase in phrases if phrase.text.isdecimal()]
    if len(numbers) < 7:
        return False
    are_years = all(YEAR_PATTERN.fullmatch(str(number)) for number in numbers)
    are_days = len(numbers) % 7 == 0 and all(b in (a + 1, 1) for a, b in pairwise(numbers))
    return are_days or (are_years and max(numbers) - min(numbers) <= 1)


def count_titles(line: TextLine) -> int:
    """Return the number of recognised titles in a line that could belong to a header, else 0."""
    if any(VALUE_PATTERN.search(phrase.text) for phrase in line.phrases):
        return 0
    phrases = get_titles(line)
    if day_phrases := find_day_phrases(phrases):
        return len(day_phrases)
    if phrases[0].text.isdecimal() or any(parse_day_name(phrase.text) for phrase in phrases):
        return 0
    titles = [phrase.text for phrase in phrases if is_header_phrase(phrase.text)]
    if all(parse_day_code(title) for title in titles):
        return 0
    return len(titles) if len(titles) * 4 >= len(phrases) else 0


def join_vertically(upper: TextLine, lower: TextLine) -> list[str]:
    """Return each phrase of `lower` with the phrase above it in `upper`, if any, before it."""
    return [
        " ".join(
            [above.text for above in upper.phrases if above.overlaps_horizontally(phrase)]
            + [phrase.text]
        )
        for phrase in lower.phrases
    ]


def completes_title(phrase: Phrase, joined_text: str) -> bool:
    """Recognise a wrapped "Off" or piece number, which would otherwise look like a value."""
    if phrase.text in ("1", "2", "3"):
        return find_role(joined_text) in TIME_ROLES
    if parse_day_code(phrase.text):
        return WRAPPED_SIGN_OFF.fullmatch(joined_text) is not None
    return is_header_phrase(phrase.text)


def continues_header(
    lines: list[TextLine], title_counts: list[int], start: int, index: int
) -> bool:
    line = lines[index]
    if not are_adjacent(lines[index - 1], line, MAX_TIER_GAP):
        return False
    # A wrapped "Day off" in the first row would otherwise look like a title.
    for below in lines[index + 1 : index + 3]:
        joined_texts = set(join_vertically(line, below)) - {phrase.text for phrase in below.phrases}
        if any(map(WRAPPED_CODE.fullmatch, joined_texts)):
            return False
    if len(line.phrases) == 1:
        is_enclosed = sum(title_counts[index + 1 : index + 2]) > 1
        is_touching = are_adjacent(lines[index - 1], line, MAX_WRAP_GAP)
        if not is_enclosed and (not is_touching or is_table_heading(line.text)):
            return False
    return (
        title_counts[index] > 0
        or is_day_number_line(line.phrases)
        or any(
            all(map(completes_title, line.phrases, join_vertically(above, line)))
            for above in lines[start:index]
        )
    )


def are_adjacent(upper: TextLine, lower: TextLine, max_gap: float) -> bool:
    height = min(upper.height, lower.height)
    is_same_size = max(upper.height, lower.height) < 1.5 * height
    return is_same_size and lower.top - upper.bottom < max_gap * height


def is_upper_tier(line: TextLine, lower: TextLine) -> bool:
    """Tell group titles and the tops of wrapped titles from a heading above the table."""
    is_heading = len(line.phrases) == 1 and " " in line.text and is_table_heading(line.text)
    if is_heading or ":" in line.text or not count_titles(line):
        return False
    if are_adjacent(line, lower, MAX_WRAP_GAP):
        return True
    titles = get_titles(line)
    has_groups = any(
        is_header_phrase(title.text) and find_role(title.text) in GROUP_ROLES for title in titles
    )
    has_groups = has_groups and (len(titles) > 1 or line.left > lower.left + 3 * line.height)
    return are_adjacent(line, lower, MAX_TIER_GAP) and bool(has_groups or find_day_phrases(titles))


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

    # A title centred over a start and a finish column may overlap neither.
    for first, parent, second in list(zip(columns, columns[1:], columns[2:], strict=False)):
        child_roles = (find_role(first.title), find_role(second.title))
        if child_roles == (Role.START, Role.FINISH) and parent.center_y < min(
            first.top, second.top
        ):
            first.title = f"{parent.title} {first.title}"
            second.title = f"{parent.title} {second.title}"
            columns.remove(parent)
    return columns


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


def build_grid_columns(days: list[DayPhrase], columns: list[Column]) -> list[Column]:
    title_counts = Counter(column.title.lower() for column in columns)
    sub_columns = [column for column in columns if title_counts[column.title.lower()] >= len(days)]
    if sub_columns:
        sub_columns = trim_sub_columns(sub_columns, len(days))
        group_size = len(sub_columns) // len(days)
        groups = [sub_columns[index * group_size :][:group_size] for index in range(len(days))]
        for group in groups:
            assign_roles(group)
    else:
        groups = [
            [Column(phrase.left, phrase.right, phrase.top, phrase.bottom, phrase.text, Role.SHIFT)]
            for phrase, _ in days
        ]
    for day_number, (group, (_, day_name)) in enumerate(zip(groups, days, strict=True)):
        for column in group:
            column.day_number, column.day_name = day_number, day_name
    day_columns = [column for group in groups for column in group]
    other_columns = [
        column for column in columns if not any(map(column.overlaps_horizontally, day_columns))
    ]
    assign_roles(other_columns)
    return sorted(other_columns + day_columns, key=attrgetter("left"))


def trim_sub_columns(sub_columns: list[Column], day_count: int) -> list[Column]:
    """Drop a line's own column, such as "Hours" at the end, whose title the days also use."""
    extra_count = len(sub_columns) % day_count
    return sub_columns[: len(sub_columns) - extra_count]


def build_columns(lines: list[TextLine]) -> list[Column] | None:
    """Return the columns that the header lines describe, or None if they head no roster table."""
    day_lines = []
    titles = []
    for line in lines:
        phrases = get_titles(line)
        if day_phrases := find_day_phrases(phrases):
            day_lines.append(day_phrases)
        day_titles = [phrase for phrase, _ in day_phrases]
        titles += [phrase for phrase in phrases if phrase not in day_titles]
    if day_lines:
        titles = [
            title
            for title in titles
            if not title.text.isdecimal() and not WEEK_GROUP_PATTERN.fullmatch(title.text)
        ]
        return build_grid_columns(combine_day_lines(day_lines), stack_titles(titles))
    columns = stack_titles(titles)
    assign_roles(columns)
    roles = {column.role for column in columns}
    has_key = bool(roles & {Role.DAY, Role.DATE, Role.DUTY, Role.LINE})
    has_values = bool(roles & TIME_ROLES) or (
        len(roles - {Role.OTHER, Role.NAME, Role.NOTES}) >= 2
        and (len(columns) > 2 or Role.DUTY in roles)
    )
    return columns if has_key and has_values else None


def find_headers(lines: list[TextLine]) -> list[Header]:
    title_counts = [count_titles(line) for line in lines]
    headers: list[Header] = []
    for index, title_count in enumerate(title_counts):
        min_index = headers[-1].end_index if headers else 0
        if title_count < 2 or index < min_index:
            continue
        end = index + 1
        while end < len(lines) and continues_header(lines, title_counts, index, end):
            end += 1
        start = max(range(index, end), key=title_counts.__getitem__)
        while start > min_index and is_upper_tier(lines[start - 1], lines[start]):
            start -= 1
        # Words such as "Route" and "Day" in wrapped cells interleave with the row's other lines.
        is_inside_row = (
            start > 0 and lines[start].top < lines[start - 1].bottom - lines[start].height / 4
        )
        if not is_inside_row and (columns := build_columns(lines[start:end])):
            headers.append(Header(columns, start, end))
    return headers
