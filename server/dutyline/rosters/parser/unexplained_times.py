"""Flags the times under an unknown title, unless the row's own hours confirm their reading."""

import re

from dutyline.rosters.parser.cells import Cell
from dutyline.rosters.parser.lengths import get_length
from dutyline.rosters.parser.roles import Column, Role
from dutyline.rosters.parser.shifts import DayValues, resolve_shift
from dutyline.rosters.parser.times import TIME_PATTERN, parse_time

DECIMAL_HOURS = re.compile(r"\d\d?\.\d\d?")


def parse_durations(text: str) -> set[int]:
    """Return the minutes that `text` can mean. "7.30" is either 7:30 or 7.3 hours."""
    durations = {round(float(text) * 60)} if DECIMAL_HOURS.fullmatch(text) else set()
    minutes = parse_time(text)
    return durations if minutes is None else durations | {minutes}


def is_confirmed(values: DayValues, column: Column, durations: set[int]) -> bool:
    """Return whether one of `durations` is the paid time of the shift as it was read."""
    shift = resolve_shift(values)
    spread = get_length(shift.sign_on or "", shift.sign_off or "")
    if spread is None:
        return False
    paid = spread - sum(get_length(meal.start, meal.end) or 0 for meal in shift.breaks)
    # The spread confirms a sign-on or a sign-off, but says nothing about a break.
    return paid in durations or (spread in durations and column.role in (Role.START, Role.FINISH))


def flag_unexplained_times(values: DayValues, pairs: list[tuple[Column, Cell]]) -> None:
    for column, cell in pairs:
        if not column.has_unexplained_times or not (times := TIME_PATTERN.findall(cell.text)):
            continue
        durations = {
            minutes
            for other, other_cell in pairs
            if other.role in (Role.DURATION, Role.UNKNOWN) and not other.has_unexplained_times
            for minutes in parse_durations(other_cell.text)
        }
        if not is_confirmed(values, column, durations):
            values.flag("day", "unreadable", f"{column.title} {'-'.join(times)}")
