"""Compares printed times by their lengths, to tell shifts, breaks and paid hours apart."""

import re

from dutyline.rosters.parser.shifts import MAX_SHIFT_MINUTES, Span
from dutyline.rosters.parser.times import advance_past, parse_time

MIN_UNLABELLED_SHIFT_MINUTES = 150
# Paid time differs from the spread by at most the unpaid breaks or a minimum engagement.
MAX_UNPAID_MINUTES = 6 * 60
MAX_MAKE_UP_MINUTES = 60


def get_length(start_text: str, end_text: str) -> int | None:
    start, end = parse_time(start_text), parse_time(end_text)
    return None if start is None or end is None else advance_past(end, start) - start


def is_plausible_shift(start_text: str, end_text: str) -> bool:
    length = get_length(start_text, end_text) or 0
    return MIN_UNLABELLED_SHIFT_MINUTES <= length <= MAX_SHIFT_MINUTES


def encloses(outer: Span, inner: Span) -> bool:
    """Return whether `outer` is a plausible shift, and `inner` lies within it."""
    if not is_plausible_shift(outer.start, outer.end):
        return False
    offsets = [get_length(outer.start, time) or 0 for time in (inner.start, inner.end, outer.end)]
    return 0 < offsets[0] < offsets[1] < offsets[2]


def is_duration_of(text: str, start_text: str, end_text: str) -> bool:
    """Return whether `text`, as hours and minutes or as decimal hours, could be the paid time."""
    spread = get_length(start_text, end_text)
    is_decimal = re.fullmatch(r"\d+\.\d\d", text)
    minutes = float(text) * 60 if is_decimal else parse_time(text)
    if spread is None or minutes is None:
        return False
    return spread - MAX_UNPAID_MINUTES <= minutes <= spread + MAX_MAKE_UP_MINUTES
