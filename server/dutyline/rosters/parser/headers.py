"""Finds table headers, which may wrap or have two tiers."""

import re
from dataclasses import dataclass
from itertools import pairwise

from dutyline.rosters.parser.captions import is_table_heading
from dutyline.rosters.parser.codes import parse_day_code
from dutyline.rosters.parser.dates import DATED_TIME_PATTERN, parse_day_name
from dutyline.rosters.parser.header_columns import build_columns
from dutyline.rosters.parser.lines import Phrase, TextLine
from dutyline.rosters.parser.roles import TIME_ROLES, Column, Role
from dutyline.rosters.parser.titles import (
    MIN_DAY_COLUMN_COUNT,
    find_day_phrases,
    find_group_phrases,
    find_numbered_days,
    get_titles,
)
from dutyline.rosters.parser.vocabulary import find_role, is_header_phrase

# The space between a header's tiers and within a wrapped title, as fractions of the line height.
MAX_TIER_GAP = 3.0
MAX_WRAP_GAP = 0.7
MIN_DISTINCT_ROLE_COUNT = 4
MAX_SPANNING_TITLE_COUNT = 4
GROUP_ROLES = {Role.BREAK, Role.SHIFT}

VALUE_PATTERN = re.compile(
    r"\d:\d\d|(?<![\d.])\d\d?\.\d\d(?![\d.])"
    r"|^(?i:(?:duty|shift|run|routes?|rte?):? )?#?\d{3,4}(?:$|,| ?-)"
)
WRAPPED_SIGN_OFF = re.compile(r"(?:sign|book|time|clock|knock|on)\W* off", re.IGNORECASE)
WRAPPED_CODE = re.compile(r"day off|rest day", re.IGNORECASE)
YEAR_PATTERN = re.compile(r"20\d\d")


@dataclass
class Header:
    columns: list[Column]
    # The range of the page's lines that the header occupies.
    start_index: int
    end_index: int


def is_day_number_line(phrases: list[Phrase]) -> bool:
    """Recognise the days of the month, or the years, under a grid's weekdays."""
    numbers = [int(phrase.text) for phrase in phrases if phrase.text.isdecimal()]
    if len(numbers) < 7:
        return False
    are_years = all(YEAR_PATTERN.fullmatch(str(number)) for number in numbers)
    are_days = len(numbers) % 7 == 0 and all(b in (a + 1, 1) for a, b in pairwise(numbers))
    return are_days or (are_years and max(numbers) - min(numbers) <= 1)


def has_distinct_roles(phrases: list[Phrase]) -> bool:
    """Recognise a header whose titles are only partly known, as "Your shift" is."""
    if any(len(phrase.words) > 3 or re.search(r"[\d=:]", phrase.text) for phrase in phrases):
        return False
    roles = {find_role(phrase.text) for phrase in phrases if not parse_day_code(phrase.text)}
    return len(roles - {None, Role.OTHER, Role.NAME}) >= MIN_DISTINCT_ROLE_COUNT


def count_titles(line: TextLine) -> int:
    """Return the number of recognised titles in a line that could belong to a header, else 0."""
    if group_phrases := find_group_phrases(line.phrases):
        return len(group_phrases)
    if any(VALUE_PATTERN.search(phrase.text) for phrase in line.phrases):
        return 0
    phrases = get_titles(line)
    if day_phrases := find_day_phrases(phrases) or find_numbered_days(phrases):
        return len(day_phrases)
    if phrases[0].text.isdecimal() or any(parse_day_name(phrase.text) for phrase in phrases):
        return 0
    if has_distinct_roles(phrases):
        return len(phrases)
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


def is_sub_title_line(line: TextLine) -> bool:
    """Recognise the start and finish titles that repeat under a grid's days."""
    if len(line.phrases) < 2 * MIN_DAY_COLUMN_COUNT or VALUE_PATTERN.search(line.text):
        return False
    roles = [find_role(title.text) for title in get_titles(line)]
    return min(roles.count(Role.START), roles.count(Role.FINISH)) >= MIN_DAY_COLUMN_COUNT


def is_between_tiers(line: TextLine, lower: TextLine) -> bool:
    """Recognise the titles, such as "Line", that are centred between a grid's two tiers."""
    is_short = len(line.phrases) <= MAX_SPANNING_TITLE_COUNT and not re.search(r"\d", line.text)
    return is_short and is_sub_title_line(lower) and are_adjacent(line, lower, MAX_WRAP_GAP)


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
    if is_sub_title_line(line) or any(
        is_between_tiers(line, below) for below in lines[index + 1 : index + 2]
    ):
        return True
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
    if is_between_tiers(line, lower):
        return True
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
    day_titles = find_day_phrases(titles) or find_numbered_days(titles)
    is_tier = has_groups or day_titles or find_group_phrases(line.phrases)
    return bool(is_tier) and are_adjacent(line, lower, MAX_TIER_GAP)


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
        has_dated_times = any(DATED_TIME_PATTERN.search(line.text) for line in lines[end : end + 3])
        if not is_inside_row and (columns := build_columns(lines[start:end], has_dated_times)):
            headers.append(Header(columns, start, end))
    return headers
