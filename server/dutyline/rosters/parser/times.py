"""The spellings of a time of day."""

import re

MINUTES_PER_DAY = 24 * 60
# Service-day times continue past midnight, as in 25:10.
MAX_HOUR = 35

# Scheduling systems print "x" for the morning after midnight. "X" ends a route's number.
MERIDIEM = r"(?:\s?[ap]\.?m\b\.?|[ap]\b|(?-i:x)\b)"
NEXT_DAY_MARK = r"(?:L\b|\s?\(\+1\)|\s?\+1\b|\+)"
SUFFIX = rf"{MERIDIEM}?(?:\s?hrs\b|h\b)?{NEXT_DAY_MARK}?[*#^†]?(?![\w:]|\.\d)"
# Pattern sources for other modules to compose. A compact time looks like a duty number.
CLOCK_TIME = (
    rf"(?:(?:\d{{1,2}}[:.h]\d\d(?::\d\d)?|\d{{1,4}}(?=(?<!\d{{3}})\s?[ap]\.?m|[ap]\.?m)){SUFFIX}"
    r"|(?:12\s?)?(?:noon|midday|midnight)\b)"
)
COMPACT_TIME = rf"(?:\d{{3,4}}{SUFFIX})"
ANY_TIME = rf"(?:{CLOCK_TIME}|{COMPACT_TIME})"
RANGE_SEPARATOR = r"\s*(?:-+>?|>|~|to|till|until)\s*"

TIME_PARTS = re.compile(
    rf"(?P<hour>\d{{1,2}}?)(?:[:.h]?(?P<minute>\d\d)(?::\d\d)?)?(?P<meridiem>{MERIDIEM})?"
    rf"(?:\s?hrs|h)?(?P<next_day>{NEXT_DAY_MARK})?[*#^†]?",
    re.IGNORECASE,
)
TIME_PATTERN = re.compile(rf"(?<![\w:.]){ANY_TIME}", re.IGNORECASE)
CLOCK_TIME_PATTERN = re.compile(rf"(?<![\w:.]){CLOCK_TIME}", re.IGNORECASE)
TIME_RANGE_PATTERN = re.compile(rf"(?<![\w:.]){ANY_TIME}{RANGE_SEPARATOR}{ANY_TIME}", re.IGNORECASE)
NAMED_TIMES = {"noon": 12 * 60, "midday": 12 * 60, "midnight": MINUTES_PER_DAY}


def parse_time(text: str) -> int | None:
    """Return the minutes from the start of the roster day, or None if `text` is not a time."""
    match = TIME_PARTS.fullmatch(text)
    if match is None:
        return NAMED_TIMES.get(text.lower().removeprefix("12").strip())
    hour, minute = int(match["hour"]), int(match["minute"] or 0)
    if minute > 59 or hour > MAX_HOUR or not (match["minute"] or match["meridiem"]):
        return None
    if match["meridiem"]:
        is_pm = "p" in match["meridiem"].lower()
        if hour > (23 if is_pm else 12):
            return None
        hour = hour % 12 + 12 * is_pm
    if (match["next_day"] or match["meridiem"] == "x") and hour < 24:
        hour += 24
    return hour * 60 + minute


def has_meridiem(text: str) -> bool:
    match = TIME_PARTS.fullmatch(text)
    return bool(match and match["meridiem"])


def advance_past(minutes: int, reference: int) -> int:
    """Move a clock time that is earlier than `reference` to the next day."""
    return minutes + MINUTES_PER_DAY if minutes < min(reference, MINUTES_PER_DAY) else minutes


def format_time(minutes: int) -> str:
    return f"{minutes // 60:02}:{minutes % 60:02}"


def format_clock_time(minutes: int) -> str:
    return format_time(minutes % MINUTES_PER_DAY)
