"""The spellings of weekdays and of day-first and ISO dates."""

import re
from typing import NamedTuple

from dutyline.rosters.parser.times import ANY_TIME

WEEKDAY_PREFIXES = ["mo", "tu", "we", "th", "fr", "sa", "su"]
WEEKDAY_INITIALS = "MTWTFSS"
MONTH_PREFIXES = [
    "jan",
    "feb",
    "mar",
    "apr",
    "may",
    "jun",
    "jul",
    "aug",
    "sep",
    "oct",
    "nov",
    "dec",
]

WEEKDAY = (
    r"(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?|mon?|tu(?:es?)?|we(?:ds?)?"
    r"|th(?:u|ur|urs|r)?|fri?|sat?|sun?)(?![a-z])"
)
MONTH = rf"(?:{'|'.join(MONTH_PREFIXES)})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?(?![a-z])"
DAY = r"(\d{1,2})(?:\s?(?:st|nd|rd|th))?"
YEAR = r"(\d{4}|\d\d)"
# Each spelling, with the order of its day, month and year groups.
DATE_SPELLINGS = [
    (r"(\d{4})[-/.]\s?(\d{1,2})[-/.]\s?(\d{1,2})", (3, 2, 1)),
    (rf"(\d{{1,2}})[-/.]\s?(\d{{1,2}})[-/.]\s?{YEAR}", (1, 2, 3)),
    (rf"{DAY}[-/\s.]*(?:of\s)?({MONTH})\.?(?:[-/\s,']*{YEAR})?", (1, 2, 3)),
    (rf"({MONTH})\.?\s{DAY}(?:[\s,]+(\d{{4}}))?", (2, 1, 3)),
    (r"(\d{1,2})/(\d{1,2})()", (1, 2, 3)),
    (r"([0-3]\d)-(0[1-9]|1[0-2])()", (1, 2, 3)),
]
DATE = "(?:{})".format("|".join(source for source, _ in DATE_SPELLINGS))

DATE_PATTERNS = [(re.compile(source, re.IGNORECASE), order) for source, order in DATE_SPELLINGS]
ANY_DATE_PATTERN = re.compile(DATE, re.IGNORECASE)
WEEKDAY_PATTERN = re.compile(rf"\b{WEEKDAY}", re.IGNORECASE)
WEEKDAY_WITH_DATE = re.compile(rf"\b{WEEKDAY}[\s,.]*(?:the\s)?{DATE}", re.IGNORECASE)
DATED_TIME_PATTERN = re.compile(
    rf"(?P<date>(?:{WEEKDAY}[\s,.]*)?{DATE})(?:,?\s+(?:at\s)?|T)(?P<time>{ANY_TIME})",
    re.IGNORECASE,
)
WEEKDAY_RANGE = re.compile(
    rf"\b({WEEKDAY}|m)\.?\s*(?:-|to|thru|through)\s*({WEEKDAY}|f\b)", re.IGNORECASE
)
WEEKDAY_GROUPS = [
    (re.compile(r"\b(?:week\s?days?|wkdy|mf|mtwth?f|school days?)\b", re.IGNORECASE), range(5)),
    (re.compile(r"\bweekends?\b", re.IGNORECASE), range(5, 7)),
    (re.compile(r"\bdaily\b", re.IGNORECASE), range(7)),
]
DOTTED_DATE = re.compile(r"\b(\d\d?)\.(0?[1-9]|1[0-2])\b")
DAY_NUMBER = re.compile(r"\d{1,2}(?:st|nd|rd|th)?|(?:week|wk|w)\s?[12ab]", re.IGNORECASE)


class PrintedDate(NamedTuple):
    """The numbers as printed, which may not form a real date."""

    day: int
    month: int
    year: int | None


class DayName(NamedTuple):
    weekday: int | None
    date: PrintedDate | None


def get_weekday(name: str) -> int:
    """Return the index, from 0 for Monday, of the first weekday that `name` can abbreviate."""
    prefix = name[:2].lower()
    return next(index for index, known in enumerate(WEEKDAY_PREFIXES) if known.startswith(prefix))


def parse_date(text: str) -> PrintedDate | None:
    if not ANY_DATE_PATTERN.fullmatch(text):
        return None
    for pattern, order in DATE_PATTERNS:
        if match := pattern.fullmatch(text):
            day, month, year = match.group(*order)
            return PrintedDate(
                int(day),
                int(month) if month.isdigit() else MONTH_PREFIXES.index(month[:3].lower()) + 1,
                int(year) + (2000 if len(year) == 2 else 0) if year else None,
            )
    return None


def find_dates(text: str) -> list[PrintedDate]:
    return [date for match in ANY_DATE_PATTERN.finditer(text) if (date := parse_date(match[0]))]


def parse_day_name(text: str) -> DayName | None:
    """Parse text that holds only a weekday, a date or both."""
    match = WEEKDAY_PATTERN.search(text)
    remainder = text[: match.start()] + text[match.end() :] if match else text
    remainder = " ".join(remainder.split()).strip(" ,.-()*:")
    date = parse_date(remainder) if remainder else None
    if match and (date or not remainder or DAY_NUMBER.fullmatch(remainder)):
        return DayName(get_weekday(match[0]), date)
    return DayName(None, date) if date else None


def parse_day_cell(text: str) -> DayName | None:
    """Parse a day or date column's text, where "Mon 1.2" is a date and not a time."""
    return parse_day_name(text) or parse_day_name(DOTTED_DATE.sub(r"\1/\2", text))


def find_weekdays(text: str) -> list[int]:
    """Return the weekdays that text such as "Mon-Fri" covers, ignoring those that begin a date."""
    text = WEEKDAY_WITH_DATE.sub("", text)
    weekdays = []
    for match in WEEKDAY_RANGE.finditer(text):
        first, last = get_weekday(match[1]), get_weekday(match[2])
        weekdays += [(first + offset) % 7 for offset in range((last - first) % 7 + 1)]
    weekdays += [get_weekday(name) for name in WEEKDAY_PATTERN.findall(text)]
    if not weekdays:
        weekdays = [day for pattern, days in WEEKDAY_GROUPS if pattern.search(text) for day in days]
    return list(dict.fromkeys(weekdays))
