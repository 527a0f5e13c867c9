"""Resolves printed dates, which may lack a year, and collects a dated roster's days."""

import re
from calendar import SATURDAY
from datetime import date, timedelta
from itertools import pairwise

from dutyline.rosters.parser.dates import PrintedDate, find_dates
from dutyline.rosters.parser.entries import DayEntry, RowEntry
from dutyline.rosters.parser.result import ReviewProblem
from dutyline.rosters.parser.roles import Role
from dutyline.rosters.parser.shifts import DayValues
from dutyline.rosters.parser.values import merge_days

MIN_YEAR = 2000
MAX_YEAR = 2100
# A larger step between neighbouring rows suggests a misprinted month or year.
MAX_DATE_STEP = timedelta(days=27)

YEAR_PATTERN = re.compile(r"(?<![\d:-])20[2-9]\d(?!\d|-\d{4})")
WEEK_ENDING_PATTERN = re.compile(r"end|w\W?e\b", re.IGNORECASE)


def create_date(printed: PrintedDate, year: int) -> date | None:
    try:
        return date(year, printed.month, printed.day) if MIN_YEAR <= year <= MAX_YEAR else None
    except ValueError:
        return None


def resolve_date(printed: PrintedDate, weekday: int | None, reference: date) -> date | None:
    """Return the date. A missing year is the one near `reference` that fits `weekday`."""
    years = [printed.year] if printed.year else range(reference.year - 1, reference.year + 2)
    candidates = [candidate for year in years if (candidate := create_date(printed, year))]
    return min(
        candidates,
        key=lambda day: (weekday not in (None, day.weekday()), abs(day - reference)),
        default=None,
    )


def find_reference_date(first_date: PrintedDate, captions: list[str]) -> date:
    """Return a date near the roster's: from its captions' first date or year, or else today."""
    text = "\n".join(captions)
    candidates = [create_date(printed, printed.year or 0) for printed in find_dates(text)]
    candidates += [create_date(first_date, int(year)) for year in YEAR_PATTERN.findall(text)]
    return next(filter(None, candidates), date.today())


def date_week(entry: RowEntry, week_date: date) -> None:
    """Date a grid row's days from its week's first or last date."""
    is_ending = any(
        column.role is Role.DATE and WEEK_ENDING_PATTERN.search(column.title)
        for column in entry.table.columns
    )
    if is_ending:
        last_day = week_date - timedelta((week_date.weekday() - (entry.days[-1].weekday or 0)) % 7)
        first_day = last_day - timedelta(len(entry.days) - 1)
    else:
        first_day = week_date + timedelta(((entry.days[0].weekday or 0) - week_date.weekday()) % 7)
    for offset, day in enumerate(entry.days):
        resolved = first_day + timedelta(offset)
        day.date = PrintedDate(resolved.day, resolved.month, resolved.year)


def resolve_days(entries: list[RowEntry], captions: list[str]) -> list[tuple[date, DayEntry]]:
    """Pair each day with its date. Return nothing if no date is printed."""
    printed_dates = (entry.week_date or day.date for entry in entries for day in entry.days)
    first_date = next(filter(None, printed_dates), None)
    if first_date is None:
        return []
    previous = find_reference_date(first_date, captions)
    resolved_days = []
    for entry in entries:
        if entry.week_date and (week_date := resolve_date(entry.week_date, None, previous)):
            date_week(entry, week_date)
        for day in entry.days:
            resolved = resolve_date(day.date, day.weekday, previous) if day.date else None
            if resolved is None:
                flag_date(day, "impossible" if day.date else "missing")
            elif day.weekday not in (None, resolved.weekday()):
                flag_date(day, "conflicting")
            previous = resolved or previous + timedelta(1)
            resolved_days.append((previous, day))
    return resolved_days


def flag_date(day: DayEntry, problem: ReviewProblem) -> None:
    day.values.flag("day", problem, "/".join(str(part) for part in day.date or () if part))


def flag_isolated_dates(resolved_days: list[tuple[date, DayEntry]]) -> None:
    dates = [resolved for resolved, _ in resolved_days]
    for index, (resolved, day) in enumerate(resolved_days):
        neighbours = dates[max(index - 1, 0) : index] + dates[index + 1 : index + 2]
        if neighbours and all(abs(resolved - other) > MAX_DATE_STEP for other in neighbours):
            flag_date(day, "conflicting")


def is_dated(entries: list[RowEntry]) -> bool:
    """Return whether the dates are one driver's. A rotating roster's repeat on every line."""
    labels_by_date: dict[PrintedDate, set[object]] = {}
    dated_count = 0
    for entry in entries:
        dated_count += bool(entry.week_date or entry.days[0].date)
        for day in entry.days:
            if day.date:
                owner = id(entry) if entry.is_grid else entry.label
                labels_by_date.setdefault(day.date, set()).add(owner)
    shared_count = sum(len(labels - {""}) > 1 for labels in labels_by_date.values())
    return dated_count * 2 > len(entries) and shared_count * 2 <= len(labels_by_date)


def add_skipped_dates(days: dict[date, DayValues], is_calendar: bool) -> None:
    """Add, flagged, the dates in a short gap of a roster that otherwise lists its days off."""
    lists_days_off = any(values.day_code in ("RDO", "OFF") for values in days.values())
    if not lists_days_off and not is_calendar:
        return
    listed_weekdays = {day.weekday() for day in days}
    for day, next_day in pairwise(sorted(days)):
        gap = [day + timedelta(offset) for offset in range(1, (next_day - day).days)]
        for skipped in gap if len(gap) < 7 else []:
            if skipped.weekday() in listed_weekdays or skipped.weekday() < SATURDAY:
                days[skipped] = DayValues()
                days[skipped].flag("day", "missing")


def collect_dated_days(entries: list[RowEntry], captions: list[str]) -> dict[date, DayValues]:
    days: dict[date, DayValues] = {}
    resolved_days = resolve_days(entries, captions)
    flag_isolated_dates(resolved_days)
    for resolved, day in resolved_days:
        if resolved in days:
            merge_days(days[resolved], day.values)
        else:
            days[resolved] = day.values
    add_skipped_dates(days, is_calendar=any(entry.is_grid for entry in entries))
    return days


def fill_weekdays_from_dates(entries: list[RowEntry], captions: list[str]) -> None:
    undated = [
        entry for entry in entries if any(day.weekday is None and day.date for day in entry.days)
    ]
    for resolved, day in resolve_days(undated, captions):
        day.weekday = resolved.weekday()
