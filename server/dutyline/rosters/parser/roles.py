"""The header vocabulary: what a column holds, given its title."""

import re
from dataclasses import dataclass
from enum import Enum, auto
from itertools import pairwise

from dutyline.rosters.parser.dates import DayName
from dutyline.rosters.parser.geometry import Box


class Role(Enum):
    ROTATION = auto()
    LINE = auto()
    WEEK = auto()
    DAY = auto()
    DATE = auto()
    DUTY = auto()
    START = auto()
    FINISH = auto()
    BREAK_START = auto()
    BREAK_FINISH = auto()
    BREAK = auto()
    BREAK_LENGTH = auto()
    BREAK_LOCATION = auto()
    LOCATION = auto()
    ROUTES = auto()
    # Free text that holds a day's times, as in a grid.
    SHIFT = auto()
    # In a grid with a row for each value, the column that says "On", "Off" or "Duty".
    VALUE_LABEL = auto()
    DURATION = auto()
    NOTES = auto()
    NAME = auto()
    OTHER = auto()


@dataclass(slots=True)
class Column(Box):
    """A header cell. In a grid, the columns of one day share its `day_number`."""

    title: str
    role: Role = Role.OTHER
    day_number: int | None = None
    day_name: DayName | None = None


TIME_ROLES = {Role.START, Role.FINISH, Role.SHIFT}
VALUE_ROLES = TIME_ROLES | {
    Role.DUTY,
    Role.BREAK_START,
    Role.BREAK_FINISH,
    Role.BREAK,
    Role.BREAK_LENGTH,
    Role.BREAK_LOCATION,
    Role.ROUTES,
}

START = r"on|(?:sign|book|clock|log|s)on|starts?|starting|begins?|commence\w*|report\w*|from|in"
FINISH = (
    r"off|(?:sign|book|clock|log|knock|s)off|finish\w*|fin|ends?|ending|cease|stop|to|until|out"
    r"|clear|release|conclude"
)
BREAK = r"meals?|breaks?|mealbreak|crib|lunch|brk|mb|m b|rest|split|unpaid"
LOCATION = r"locations?|locn?|place|where|venue|point|at|site|depot"
DURATION = r"hours?|hrs?|paid|pay|totals?|spread|duration|dur|length|mins?|minutes|worked|ot|kms?"
LINE = r"lines?|ln|row|position|pos|slot|link line"
WEEK = r"weeks?|wk"
DUTY = r"duty|duties|shifts?|runs?|jobs?|turn|diagram|block|board|work|working|dty|roster code|code"
NAME = r"drivers?|names?|surname|operator|employee|emp|staff|payroll|allocated|holder"


def has_day_columns(columns: list[Column]) -> bool:
    return any(column.day_number is not None for column in columns)


def compile_terms(*terms: str) -> re.Pattern[str]:
    """Match a title that contains each of `terms` as whole words."""
    return re.compile("".join(rf"(?=.*\b(?:{term})\b)" for term in terms))


# The first match wins, so the more specific titles come first.
ROLE_PATTERNS = [
    (Role.DATE, compile_terms(r"dates?|w [ce]|(?:week|wk) (?:start|commenc|beginn|end|of)\w*")),
    (Role.ROUTES, compile_terms(r"bus routes?")),
    (Role.OTHER, compile_terms(r"bus|vehicle|fleet|type|allowance|phone|signature")),
    (Role.OTHER, compile_terms(r"trip|pull|depart\w*|arriv\w*")),
    (Role.BREAK_LOCATION, compile_terms(BREAK, LOCATION)),
    (Role.BREAK, compile_terms(BREAK, START, FINISH)),
    (Role.BREAK_START, compile_terms(BREAK, START)),
    (Role.BREAK_FINISH, compile_terms(BREAK, FINISH)),
    (Role.BREAK_LENGTH, compile_terms(BREAK, r"duration|dur|length|mins?|minutes|hours|hrs|total")),
    (Role.BREAK, compile_terms(BREAK)),
    (Role.OTHER, re.compile(rf".*\b(?:{START}|{FINISH}) (?!at$)(?:{LOCATION})\b")),
    (Role.ROUTES, compile_terms(r"routes?|rtes?|rts?")),
    (Role.DURATION, compile_terms(DURATION + r"|(?:work|driving|drive|platform) time")),
    (Role.OTHER, compile_terms(r"days? off")),
    (Role.SHIFT, compile_terms(START, FINISH)),
    (Role.START, compile_terms(START)),
    (Role.FINISH, compile_terms(FINISH)),
    (Role.ROUTES, compile_terms(r"services?|svc")),
    (Role.SHIFT, compile_terms(r"times?|pieces?|part|portion|half|spell|leg|am|pm")),
    (Role.NAME, re.compile(rf"(?!.*\b(?:line|duty|shift|day)\b).*\b(?:{NAME})\b")),
    (Role.LINE, compile_terms(LINE)),
    (Role.DAY, compile_terms(r"days?|weekday|dow")),
    (Role.WEEK, compile_terms(WEEK)),
    (Role.DUTY, compile_terms(DUTY)),
    (Role.ROTATION, compile_terms(r"rotation|roster|rota|link|group|cycle|pattern")),
    (Role.OTHER, compile_terms(r"depot")),
    (Role.LOCATION, compile_terms(LOCATION)),
    (Role.NOTES, compile_terms(r"notes?|remarks?|comments?|status|details")),
    (Role.LINE, re.compile(r"(?:no|num|number|)$")),
]
# Words that qualify a title, and so may fill a line of a wrapped header.
QUALIFIER_PATTERN = re.compile(
    r"sign|book|clock|log|knock|no|nos|nr|num|number|id|of|first|second|1st|2nd|st|nd|s|weekly|daily"
    r"|rostered|taken|operated|driving|[123]"
)
MAX_TITLE_WORD_COUNT = 5
LONG_NUMBER = re.compile(r"\d\d")
TITLE_WORD = re.compile(r"[a-z]+|\d+")


def get_title_words(title: str) -> list[str]:
    return TITLE_WORD.findall(title.lower())


def find_role(title: str) -> Role | None:
    text = " ".join(get_title_words(title))
    if not text and title != "#":
        return None
    return next((role for role, pattern in ROLE_PATTERNS if pattern.match(text)), None)


def is_header_phrase(text: str) -> bool:
    """Return whether `text` consists of header vocabulary only."""
    words = get_title_words(text)
    return (
        len(words) <= MAX_TITLE_WORD_COUNT
        and not LONG_NUMBER.search(text)
        and (text == "#" or not all(word.isdigit() for word in words))
        and all(QUALIFIER_PATTERN.fullmatch(word) or find_role(word) for word in words)
    )


def link_break_columns(columns: list[Column]) -> None:
    """Extend a "Meal" title that spans "From" and "To" to the column that it did not overlap."""
    for index, column in enumerate(columns[:-1]):
        following = columns[index + 1]
        has_other_start = any(other.role is Role.START for other in columns[:index])
        has_other_finish = sum(other.role is Role.FINISH for other in columns) > 1
        if (column.role, following.role) == (Role.BREAK_START, Role.FINISH) and has_other_finish:
            following.role = Role.BREAK_FINISH
        elif (column.role, following.role) == (Role.START, Role.BREAK_FINISH) and has_other_start:
            column.role = Role.BREAK_START


def demote_repeated_roles(columns: list[Column]) -> None:
    """Leave to inference a "Lines" or "Runs" column that follows the times: it may hold routes."""
    duty_title = next((column.title for column in columns if column.role is Role.DUTY), None)
    follows_times = False
    for column in columns:
        is_plural_line = column.role is Role.LINE and column.title.lower().endswith("s")
        is_second_duty = column.role is Role.DUTY and column.title != duty_title
        if follows_times and (is_plural_line or is_second_duty):
            column.role = Role.OTHER
        follows_times = follows_times or column.role in TIME_ROLES


def assign_roles(columns: list[Column]) -> None:
    """Set the roles of the columns of a table or of one grid day."""
    for column in columns:
        column.role = find_role(column.title) or Role.OTHER
    link_break_columns(columns)
    demote_repeated_roles(columns)
    location_count = sum(column.role is Role.LOCATION for column in columns)
    for previous, column in pairwise(columns):
        follows_break = previous.role in (Role.BREAK, Role.BREAK_FINISH, Role.BREAK_LENGTH)
        is_only_location = location_count == 1 and previous.role is not Role.START
        if column.role is Role.LOCATION and (follows_break or is_only_location):
            column.role = Role.BREAK_LOCATION
    # "Week" or "Roster" labels the lines unless another column does.
    for role in (Role.WEEK, Role.ROTATION):
        for column in columns:
            if column.role is role and all(other.role is not Role.LINE for other in columns):
                column.role = Role.LINE
