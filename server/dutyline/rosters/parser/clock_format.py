"""Flags the times that could be am or pm, in a roster that uses the 12-hour clock."""

from dutyline.rosters.parser.shifts import DayValues, Span
from dutyline.rosters.parser.times import has_meridiem, parse_time

FIRST_24_HOUR_MINUTE = 13 * 60


def is_ambiguous_time(text: str) -> bool:
    """Return whether `text` has no am or pm, no leading zero and an hour from 1 to 12."""
    minutes = parse_time(text)
    if minutes is None or text.startswith("0") or has_meridiem(text):
        return False
    return minutes < FIRST_24_HOUR_MINUTE


def is_ambiguous_span(span: Span) -> bool:
    return is_ambiguous_time(span.start) and is_ambiguous_time(span.end)


def uses_12_hour_clock(spans: list[Span]) -> bool:
    """Return whether most spans have am or pm, or none do and one wraps, as "5.30-1.30" does."""
    if all(map(is_ambiguous_span, spans)):
        return any((parse_time(span.end) or 0) < (parse_time(span.start) or 0) for span in spans)
    return sum(has_meridiem(span.end) for span in spans) * 2 >= len(spans)


def flag_ambiguous_times(days: list[DayValues]) -> None:
    spans = [span for values in days for span in values.spans if span.start and span.end]
    if not uses_12_hour_clock(spans):
        return
    for values in days:
        if values.spans and all(map(is_ambiguous_span, values.spans)):
            values.flag("sign_on", "unreadable", values.spans[0].text)
