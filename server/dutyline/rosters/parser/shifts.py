"""Turns a day's printed times into a shift, and records every doubt as a review reason."""

from dataclasses import dataclass, field
from typing import NamedTuple

from dutyline.rosters.parser.codes import SPARE
from dutyline.rosters.parser.locations import is_outside_depot
from dutyline.rosters.parser.result import ParsedBreak, ReviewField, ReviewProblem, ReviewReason
from dutyline.rosters.parser.times import (
    MINUTES_PER_DAY,
    TIME_PATTERN,
    advance_past,
    format_clock_time,
    format_time,
    has_meridiem,
    parse_time,
)

MIN_SHIFT_MINUTES = 45
MIN_WORKED_MINUTES = 90
MAX_SHIFT_MINUTES = 16 * 60
MAX_OVERNIGHT_SHIFT_MINUTES = 13 * 60
MAX_SIGN_ON_MINUTES = 30 * 60


@dataclass(slots=True)
class Span:
    """A piece of work or a break, with its times as printed. A missing time is empty."""

    start: str
    end: str
    is_break: bool = False
    location: str = ""
    # The words in `location` could instead be a driver's name.
    may_be_name: bool = False

    @property
    def text(self) -> str:
        return f"{self.start}-{self.end}"


@dataclass(slots=True)
class DayValues:
    """What a roster prints for one day."""

    spans: list[Span] = field(default_factory=list)
    routes: list[str] = field(default_factory=list)
    duty_number: str | None = None
    day_code: str | None = None
    # The location of the breaks that do not name their own.
    break_location: str = ""
    reasons: list[ReviewReason] = field(default_factory=list)
    source_text: str = ""
    # The whole text of a grid cell, which a duty table may define whatever its form.
    cell_text: str = ""

    def flag(self, field: ReviewField, problem: ReviewProblem, printed_text: str = "") -> None:
        printed_text = " ".join(printed_text.split())
        reason = ReviewReason(field=field, problem=problem, printed_text=printed_text or None)
        if reason not in self.reasons:
            self.reasons.append(reason)

    @property
    def is_blank(self) -> bool:
        return not (self.spans or self.duty_number or self.day_code or self.reasons)


class Interval(NamedTuple):
    start: int
    end: int
    span: Span


class Shift(NamedTuple):
    sign_on: str | None
    sign_off: str | None
    breaks: list[ParsedBreak]


def read_time(values: DayValues, text: str, review_field: ReviewField) -> int | None:
    minutes = parse_time(text)
    if not text:
        values.flag(review_field, "missing")
    elif minutes is None:
        values.flag(
            review_field, "impossible" if TIME_PATTERN.fullmatch(text) else "unreadable", text
        )
    return minutes


def read_interval(values: DayValues, span: Span, sign_on: int) -> Interval | None:
    """Read a span that follows sign-on, moving times past midnight to the next day."""
    start, end = parse_time(span.start), parse_time(span.end)
    if start is None or end is None:
        return None
    start = advance_past(start, sign_on)
    end = advance_past(end, start)
    # In "7:00-11:00pm", the start may be either 07:00 or 19:00.
    if end - start > MINUTES_PER_DAY / 2 and has_meridiem(span.start) != has_meridiem(span.end):
        values.flag("sign_on", "unreadable", span.text)
    return Interval(start, end, span)


def arrange_intervals(values: DayValues, intervals: list[Interval]) -> tuple[int, list[Interval]]:
    """Return the sign-off and the breaks: gaps between pieces, and spans inside a piece."""
    first, *others = [interval for interval in intervals if not interval.span.is_break]
    breaks = [interval for interval in intervals if interval.span.is_break]
    sign_off = first.end
    gaps = []
    for piece in others:
        if piece.start >= sign_off:
            if piece.start > sign_off:
                gaps.append(
                    Interval(sign_off, piece.start, Span(format_time(sign_off), piece.span.start))
                )
            sign_off = piece.end
        elif first.start < piece.start and piece.end < sign_off and is_short(piece, first):
            breaks.append(piece)
        else:
            values.flag("day", "conflicting", piece.span.text)
    # A meal printed inside the gap of a broken shift only gives that gap its location.
    for gap in gaps:
        for meal in [meal for meal in breaks if gap.start <= meal.start < meal.end <= gap.end]:
            gap.span.location = meal.span.location
            breaks.remove(meal)
    return sign_off, sorted(breaks + gaps, key=lambda interval: interval.start)


def is_short(inner: Interval, outer: Interval) -> bool:
    """Return whether an unlabelled span is short enough to be a break, not an amended shift."""
    return inner.end - inner.start < (outer.end - outer.start) / 2


def flag_overlong_breaks(values: DayValues, breaks: list[Interval], spread: int) -> None:
    """Flag a break that leaves almost no work, as when it is really the time on the road."""
    for start, end, span in breaks:
        if 0 <= spread - (end - start) < MIN_WORKED_MINUTES:
            values.flag("breaks", "impossible", span.text)


def create_breaks(
    values: DayValues, intervals: list[Interval], sign_on: int, sign_off: int
) -> list[ParsedBreak]:
    breaks = []
    earliest_start = sign_on
    for start, end, span in intervals:
        if not earliest_start <= start < end <= sign_off:
            values.flag("breaks", "impossible", span.text)
            continue
        earliest_start = end
        breaks.append(
            ParsedBreak(
                start=format_clock_time(start),
                end=format_clock_time(end),
                outside_depot=is_outside_depot(span.location or values.break_location),
            )
        )
    return breaks


def resolve_shift(values: DayValues) -> Shift:
    """Return the times that are certain, and add a reason to `values` for each that is not."""
    if not values.spans:
        if values.routes and not values.reasons and values.day_code != SPARE:
            values.flag("sign_on", "missing")
        return Shift(None, None, [])
    if values.day_code not in (None, SPARE):
        values.flag("day", "conflicting", values.source_text)
    pieces = [span for span in values.spans if not span.is_break] or [Span("", "")]
    sign_on = read_time(values, pieces[0].start, "sign_on")
    sign_off = read_time(values, pieces[-1].end, "sign_off")
    if sign_on is not None and sign_on >= MAX_SIGN_ON_MINUTES:
        values.flag("sign_on", "impossible", pieces[0].start)
        sign_on = None

    intervals = []
    for span in values.spans:
        if interval := read_interval(values, span, sign_on or 0):
            intervals.append(interval)
            continue
        if span is not pieces[0]:
            read_time(values, span.start, "breaks")
        if span is not pieces[-1]:
            read_time(values, span.end, "breaks")

    breaks = [interval for interval in intervals if interval.span.is_break]
    if len(intervals) - len(breaks) == len(pieces) and sign_on is not None:
        sign_off, breaks = arrange_intervals(values, intervals)
        is_overnight = sign_off >= MAX_SIGN_ON_MINUTES
        max_minutes = MAX_OVERNIGHT_SHIFT_MINUTES if is_overnight else MAX_SHIFT_MINUTES
        if not MIN_SHIFT_MINUTES <= sign_off - sign_on <= max_minutes:
            values.flag("sign_off", "impossible", pieces[-1].end)
        flag_overlong_breaks(values, breaks, sign_off - sign_on)
    latest_end = (
        2 * MINUTES_PER_DAY
        if sign_on is None or sign_off is None
        else advance_past(sign_off, sign_on)
    )
    return Shift(
        None if sign_on is None else format_time(sign_on),
        None if sign_off is None else format_clock_time(sign_off),
        create_breaks(values, breaks, sign_on or 0, latest_end),
    )
