"""Joins the duty numbers in a roster to the times in its duty tables."""

import re
from collections import defaultdict
from typing import NamedTuple

from dutyline.rosters.parser.dates import find_weekdays
from dutyline.rosters.parser.entries import RowEntry
from dutyline.rosters.parser.lengths import is_duration_of
from dutyline.rosters.parser.roles import Role
from dutyline.rosters.parser.shifts import DayValues, resolve_shift
from dutyline.rosters.parser.values import merge_days

ALL_WEEKDAYS = frozenset(range(7))
MAX_HEADING_WORD_COUNT = 12

# A weekday after one of these words dates the table and does not restrict it.
VALIDITY_PATTERN = re.compile(
    r"\b(?:effective|from|commenc\w+|starting|printed|issued|until|except|excl\w*|not)\b.*",
    re.IGNORECASE,
)


class Duty(NamedTuple):
    weekdays: frozenset[int]
    values: DayValues


DutyIndex = dict[str, list[Duty]]


def get_duty_key(duty_number: str) -> str:
    return duty_number.upper().replace(" ", "").rstrip("*").lstrip("0")


def is_duty_entry(entry: RowEntry, has_lines: bool) -> bool:
    """Return whether the row defines a duty. A day column then gives the days that it runs."""
    roles = {column.role for column in entry.table.columns}
    if entry.is_grid or roles & {Role.LINE, Role.DATE} or entry.days[0].date:
        return False
    return Role.DUTY in roles and (Role.DAY not in roles or has_lines)


def find_heading_weekdays(captions: list[str]) -> frozenset[int]:
    """Return the weekdays that the nearest heading, such as "Saturday duties", names."""
    for caption in reversed(captions):
        heading = VALIDITY_PATTERN.sub("", caption)
        is_sentence = len(heading.split()) > MAX_HEADING_WORD_COUNT or heading.endswith(".")
        if not is_sentence and (weekdays := find_weekdays(heading)):
            return frozenset(weekdays)
    return frozenset()


def index_duties(entries: list[RowEntry]) -> DutyIndex:
    duties: DutyIndex = defaultdict(list)
    heading_weekdays = ALL_WEEKDAYS
    previous_duty, previous_key, document_index = None, "", -1
    for entry in entries:
        if entry.table.document_index != document_index:
            heading_weekdays, document_index = ALL_WEEKDAYS, entry.table.document_index
        heading_weekdays = find_heading_weekdays(entry.row.captions) or heading_weekdays
        row_weekdays = frozenset(day.weekday for day in entry.days if day.weekday is not None)
        duty = Duty(row_weekdays or heading_weekdays, entry.days[0].values)
        key = get_duty_key(duty.values.duty_number or "") or previous_key
        if previous_duty and (key, duty.weekdays) == (previous_key, previous_duty.weekdays):
            merge_days(previous_duty.values, duty.values)
        else:
            duties[key].append(duty)
            previous_duty, previous_key = duty, key
    return duties


def find_duties(duties: DutyIndex, duty_number: str, weekday: int) -> list[DayValues]:
    """Return the duty's definitions for `weekday`. A Friday table overrides a weekday table."""
    matches = [
        duty for duty in duties.get(get_duty_key(duty_number), []) if weekday in duty.weekdays
    ]
    min_size = min((len(duty.weekdays) for duty in matches), default=0)
    return [duty.values for duty in matches if len(duty.weekdays) == min_size]


def has_only_paid_hours(values: DayValues, duty: DayValues) -> bool:
    """Return whether the one time printed beside a duty number is that duty's paid hours."""
    pieces = [span for span in duty.spans if not span.is_break]
    if len(values.spans) != 1 or values.spans[0].end or not pieces:
        return False
    return is_duration_of(values.spans[0].start, pieces[0].start, pieces[-1].end)


def apply_duty(values: DayValues, weekday: int, duties: DutyIndex) -> None:
    """Complete a day that names a duty."""
    if values.cell_text and not values.day_code and get_duty_key(values.cell_text) in duties:
        values.duty_number = values.source_text = values.cell_text
        values.spans, values.routes = [], []
        values.reasons = [reason for reason in values.reasons if reason.problem != "unreadable"]
    if values.duty_number is None:
        return
    definitions = find_duties(duties, values.duty_number, weekday)
    if not definitions:
        if not values.spans and not values.day_code and not values.reasons:
            values.flag("duty_number", "unknown_duty", values.duty_number)
        return
    duty = definitions[0]
    if any(other.spans != duty.spans for other in definitions):
        values.flag("duty_number", "conflicting", values.duty_number)
        return
    if has_only_paid_hours(values, duty):
        values.spans = []
    if values.spans and resolve_shift(values)[:2] != resolve_shift(duty)[:2]:
        values.flag("duty_number", "conflicting", values.duty_number)
        return
    if not duty.spans:
        values.flag("sign_on", "missing")
    values.spans = max(duty.spans, values.spans, key=len)
    values.routes = values.routes or duty.routes
    values.break_location = values.break_location or duty.break_location
    values.reasons += duty.reasons
    values.source_text = duty.source_text
