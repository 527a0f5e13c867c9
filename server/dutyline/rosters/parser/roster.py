"""Assembles the parse result from the tables."""

from calendar import SATURDAY
from math import ceil
from typing import Any

from dutyline.rosters.parser.clock_format import flag_ambiguous_times
from dutyline.rosters.parser.codes import find_legend_codes
from dutyline.rosters.parser.dated import collect_dated_days, fill_weekdays_from_dates, is_dated
from dutyline.rosters.parser.duties import DutyIndex, apply_duty, index_duties, is_duty_entry
from dutyline.rosters.parser.entries import RowEntry, read_entries
from dutyline.rosters.parser.errors import RosterParseError
from dutyline.rosters.parser.locations import find_depot_names
from dutyline.rosters.parser.result import ParsedRotation, ParsedRow, ParseResult, ReviewReason
from dutyline.rosters.parser.roster_lines import RosterLine, fill_numbered_days, group_lines
from dutyline.rosters.parser.rotations import count_lines, find_stated_ranges, split_rotations
from dutyline.rosters.parser.shifts import DayValues, resolve_shift
from dutyline.rosters.parser.tables import Table

MAX_LINE_COUNT = 500
MAX_DAYS_PER_LINE = 14
MAX_UNREADABLE_SHARE = 0.35
MAX_POSSIBLE_NAME_SHARE = 0.8
# Blank days that are rarer than this, relative to coded days off, are omissions.
MIN_BLANK_DAY_OFF_RATIO = 0.12
MISSING_DAY = ReviewReason(field="day", problem="missing")


def create_row(values: DayValues, weekday: int, duties: DutyIndex, **key: Any) -> ParsedRow:
    apply_duty(values, weekday, duties)
    shift = resolve_shift(values)
    return ParsedRow(
        **key,
        sign_on=shift.sign_on,
        sign_off=shift.sign_off,
        breaks=shift.breaks,
        routes=values.routes,
        duty_number=values.duty_number,
        day_code=values.day_code,
        needs_review=bool(values.reasons),
        review_reasons=values.reasons,
        source_text=values.source_text,
    )


def resolve_depot_names(entries: list[RowEntry], depot_names: set[str]) -> None:
    """Treat a meal at "Riverside", in the Riverside Depot's roster, as one at the depot."""
    for values in (day.values for entry in entries for day in entry.days):
        if values.break_location.lower() in depot_names:
            values.break_location = "Depot"
        for span in values.spans:
            if span.location.lower() in depot_names:
                span.location, span.may_be_name = "Depot", False


def discard_names(days: list[DayValues]) -> None:
    """Drop the possible names after meals, unless other meals show that locations are printed."""
    meals = [span for values in days for span in values.spans if span.location]
    if sum(meal.may_be_name for meal in meals) > MAX_POSSIBLE_NAME_SHARE * len(meals):
        for meal in meals:
            if meal.may_be_name:
                meal.location = ""


def apply_legend(days: list[DayValues], legend_codes: dict[str, str]) -> None:
    for values in days:
        name = values.duty_number or values.cell_text
        if name in legend_codes and not values.spans:
            values.day_code, values.duty_number, values.source_text = legend_codes[name], None, name
            values.reasons = [reason for reason in values.reasons if reason.printed_text]


def flag_rare_blank_days(days: list[DayValues]) -> None:
    blank_days = [values for values in days if values.is_blank]
    if len(blank_days) < MIN_BLANK_DAY_OFF_RATIO * sum(bool(values.day_code) for values in days):
        for values in blank_days:
            values.flag("day", "missing")


def flag_misunderstood_layout(rows: list[ParsedRow]) -> None:
    """Flag every row when so many are unreadable that the rest may be misplaced too."""
    unreadable_count = sum(
        any(
            reason.problem not in ("unknown_duty", "struck_through")
            for reason in row.review_reasons
        )
        for row in rows
    )
    if unreadable_count > max(MAX_UNREADABLE_SHARE * len(rows), 7):
        for row in rows:
            row.review_reasons = row.review_reasons or [
                ReviewReason(
                    field="day", problem="unreadable", printed_text=row.source_text or None
                )
            ]
            row.needs_review = True


def fill_unlisted_days(lines: list[RosterLine], days_per_line: int, first_weekday: int) -> None:
    """Add the days that lines omit: days off if the roster never lists those, else doubts."""
    # A roster may leave out the weekend altogether, but not another day.
    expected_indexes = {index for line in lines for index in line.days} | {
        index for index in range(days_per_line) if (first_weekday + index) % 7 < SATURDAY
    }
    lists_days_off = any(
        values.is_blank or (values.day_code and not values.spans)
        for line in lines
        for values in line.days.values()
    )
    for line in lines:
        is_overlong = max(line.days) >= days_per_line
        has_guessed_day = any(MISSING_DAY in values.reasons for values in line.days.values())
        for index in range(days_per_line):
            is_expected = has_guessed_day or (index in expected_indexes and lists_days_off)
            is_omitted = index not in line.days and is_expected
            values = line.days.setdefault(index, DayValues())
            if is_omitted or is_overlong:
                values.flag("day", "conflicting" if is_overlong else "missing")


def build_rotating_roster(
    entries: list[RowEntry], duties: DutyIndex, captions: list[str]
) -> ParseResult:
    fill_weekdays_from_dates(entries, captions)
    fill_numbered_days(entries, captions)
    lines, first_weekday = group_lines(entries)
    if len(lines) > MAX_LINE_COUNT:
        raise RosterParseError("too_large")
    week_counts = sorted(ceil((max(line.days) + 1) / 7) for line in lines)
    days_per_line = min(7 * week_counts[len(week_counts) // 2], MAX_DAYS_PER_LINE)
    fill_unlisted_days(lines, days_per_line, first_weekday)
    stated_ranges = find_stated_ranges(captions)
    rotations = split_rotations(lines, stated_ranges)
    return ParseResult(
        kind="rotating",
        first_weekday=first_weekday,
        days_per_line=days_per_line,
        rotations=[
            ParsedRotation(name=rotation.name, line_count=count_lines(rotation, stated_ranges))
            for rotation in rotations
        ],
        rows=[
            create_row(
                line.days[day_index],
                (first_weekday + day_index) % 7,
                duties,
                rotation_index=rotation_index,
                line_label=line.label,
                day_index=day_index,
            )
            for rotation_index, rotation in enumerate(rotations)
            for line in rotation.lines
            for day_index in range(days_per_line)
        ],
    )


def build_dated_roster(
    entries: list[RowEntry], duties: DutyIndex, captions: list[str]
) -> ParseResult:
    days = sorted(collect_dated_days(entries, captions).items())
    rows = [create_row(values, day.weekday(), duties, date=day) for day, values in days]
    return ParseResult(kind="dated", rows=rows)


def build_roster(tables: list[Table], captions: list[str]) -> ParseResult:
    all_entries = read_entries(tables)
    resolve_depot_names(all_entries, find_depot_names(captions))
    all_days = [day.values for entry in all_entries for day in entry.days]
    discard_names(all_days)
    flag_ambiguous_times(all_days)
    has_lines = any(entry.is_grid or entry.label for entry in all_entries)
    duties = index_duties([entry for entry in all_entries if is_duty_entry(entry, has_lines)])
    entries = [entry for entry in all_entries if not is_duty_entry(entry, has_lines)]
    days = [day.values for entry in entries for day in entry.days]
    if not any(
        values.spans or values.duty_number or (duties and values.cell_text) for values in days
    ):
        raise RosterParseError("no_roster")
    apply_legend(days, find_legend_codes(captions))
    flag_rare_blank_days(days)
    build_result = build_dated_roster if is_dated(entries) else build_rotating_roster
    result = build_result(entries, duties, captions)
    flag_misunderstood_layout(result.rows)
    return result
