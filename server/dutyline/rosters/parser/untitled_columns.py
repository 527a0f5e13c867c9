"""Adds the leading columns that have no title: line labels, days, names and value labels."""

from operator import attrgetter

from dutyline.rosters.parser.captions import LINE_HEADING_PATTERN
from dutyline.rosters.parser.codes import parse_day_code
from dutyline.rosters.parser.columns import get_text_intervals
from dutyline.rosters.parser.dates import parse_day_name
from dutyline.rosters.parser.geometry import merge_intervals
from dutyline.rosters.parser.inference import is_mostly
from dutyline.rosters.parser.lines import TextLine
from dutyline.rosters.parser.roles import Column, Role, has_line_columns
from dutyline.rosters.parser.times import CLOCK_TIME_PATTERN, TIME_RANGE_PATTERN
from dutyline.rosters.parser.vocabulary import is_header_phrase


def find_untitled_role(
    column: Column, lines: list[TextLine], has_lines_across: bool
) -> Role | None:
    texts = [
        phrase.text
        for line in lines
        for phrase in line.phrases
        if phrase.overlaps_horizontally(column)
    ]
    if has_lines_across:
        return Role.DAY if is_mostly(texts, parse_day_name) else None
    # The first day's own values may be aligned differently from its title.
    has_times = any(
        TIME_RANGE_PATTERN.search(text) or CLOCK_TIME_PATTERN.search(text) for text in texts
    )
    if has_times or is_mostly(texts, parse_day_name) or all(map(parse_day_code, texts)):
        return None
    if is_mostly(texts, is_header_phrase) and not is_mostly(texts, LINE_HEADING_PATTERN.match):
        return Role.VALUE_LABEL
    is_text = is_mostly(texts, lambda text: len(text) > 2 and not any(map(str.isdigit, text)))
    return Role.NAME if is_text else Role.LINE


def add_untitled_columns(columns: list[Column], lines: list[TextLine]) -> list[Column]:
    """Add a column for each stack of text that lies before the first day and under no title."""
    first_day = next(
        (column for column in columns if not column.is_shared or column.role is Role.DAY), None
    )
    if first_day is None:
        return columns
    stacks = [
        Column(left, right, first_day.top, first_day.bottom, "")
        for left, right in merge_intervals(get_text_intervals(lines))
    ]
    leading_stacks = [stack for stack in stacks if stack.right < first_day.left]
    if len(leading_stacks) <= columns.index(first_day):
        return columns
    added: list[Column] = []
    for stack in leading_stacks:
        role = find_untitled_role(stack, lines, has_line_columns(columns))
        if role is None or any(map(stack.overlaps_horizontally, columns)):
            continue
        is_new_role = all(column.role is not role for column in columns + added)
        if is_new_role and (role is not Role.LINE or stack.right < columns[0].left):
            stack.role = role
            added.append(stack)
    return sorted(columns + added, key=attrgetter("left"))
