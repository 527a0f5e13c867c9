"""Reads one day's values from its cells: a table's row, or a grid's columns for that day."""

import re
from itertools import groupby, pairwise, zip_longest

from dutyline.rosters.parser.cells import Cell
from dutyline.rosters.parser.codes import DOUBT_PATTERN, SPARE, is_placeholder, parse_day_code
from dutyline.rosters.parser.free_text import FreeTextReader
from dutyline.rosters.parser.lengths import get_length
from dutyline.rosters.parser.result import ReviewField
from dutyline.rosters.parser.roles import VALUE_ROLES, Role
from dutyline.rosters.parser.shifts import DayValues, Span
from dutyline.rosters.parser.times import (
    ANY_TIME,
    CLOCK_TIME_PATTERN,
    TIME_PATTERN,
    TIME_RANGE_PATTERN,
    format_time,
    parse_time,
)
from dutyline.rosters.parser.tokens import split_routes

# Sign-on precedes the start of driving, and sign-off follows its end, by at most this.
MAX_NEIGHBOUR_MINUTES = 60

REVIEW_FIELDS: dict[Role, ReviewField] = {
    Role.START: "sign_on",
    Role.FINISH: "sign_off",
    Role.BREAK: "breaks",
    Role.BREAK_START: "breaks",
    Role.BREAK_FINISH: "breaks",
    Role.DUTY: "duty_number",
}
# What may stand beside a time in its cell: a separator or the name of a location.
TIME_NEIGHBOUR_PATTERN = re.compile(r"(?:[\s,/&()@-]|[A-Za-z]{2,}\b\.?)*")
DUTY_LABEL_PATTERN = re.compile(r"^(?:duty|shift|run)\s+(?=\w*\d)|^#", re.IGNORECASE)
NOTED_TIME = re.compile(
    rf"\b(?:start|finish|report|(?:sign|book)s?.?o(?:n|ff))\w*(?:\s(?:at|now|is))?\W+{ANY_TIME}",
    re.IGNORECASE,
)
ZERO_TIME_PATTERN = re.compile(r"0?0[:.]?00(?::00)?")
LENGTH_PATTERN = re.compile(r"(?:(\d)[:.])?(\d{1,3})(?:\s?m\w*)?")

RoleCell = tuple[Role, Cell]


def split_times(text: str) -> list[str]:
    """Return the times in a start or finish cell, or its whole text if that is anything else."""
    if not text:
        return []
    times = TIME_PATTERN.findall(text)
    remainder = TIME_PATTERN.sub(" ", text)
    is_clean = TIME_NEIGHBOUR_PATTERN.fullmatch(remainder) and not DOUBT_PATTERN.search(remainder)
    return times if times and is_clean else [text]


def pair_columns(texts: list[tuple[Role, str]], start_role: Role, finish_role: Role) -> list[Span]:
    """Pair each start column with the finish column after it.

    Of neighbouring starts, such as "Sign on" and "Start", the first counts, and of neighbouring
    finishes the last.
    """
    time_texts = [(role, text) for role, text in texts if role in (start_role, finish_role)]
    runs = [
        (role, [text for _, text in run]) for role, run in groupby(time_texts, lambda item: item[0])
    ]
    starts = [run[0] for role, run in runs if role is start_role]
    finishes = [run[-1] for role, run in runs if role is finish_role]
    is_break = start_role is Role.BREAK_START
    return [
        Span(start, end, is_break)
        for start_text, finish_text in zip_longest(starts, finishes, fillvalue="")
        for start, end in zip_longest(
            split_times(start_text), split_times(finish_text), fillvalue=""
        )
    ]


def flag_distant_neighbours(values: DayValues, texts: list[tuple[Role, str]]) -> None:
    """Flag two starts or two finishes in a row that are too far apart to be one event."""
    time_texts = [(role, text) for role, text in texts if role in (Role.START, Role.FINISH)]
    for (role, text), (next_role, next_text) in pairwise(time_texts):
        if role is next_role and (get_length(text, next_text) or 0) > MAX_NEIGHBOUR_MINUTES:
            values.flag(REVIEW_FIELDS[role], "conflicting", f"{text} {next_text}")


def read_time_columns(values: DayValues, texts: list[tuple[Role, str]]) -> None:
    flag_distant_neighbours(values, texts)
    pieces = pair_columns(texts, Role.START, Role.FINISH)
    # A straight shift in a table of two pieces may use the first start and the last finish.
    if len(pieces) == 2 and not pieces[0].end and not pieces[1].start:
        pieces = [Span(pieces[0].start, pieces[1].end)]
    values.spans[:0] = pieces + pair_columns(texts, Role.BREAK_START, Role.BREAK_FINISH)


def apply_break_length(values: DayValues, text: str) -> None:
    """Complete a break that is printed as a start and a length."""
    length = LENGTH_PATTERN.fullmatch(text)
    for span in values.spans:
        start = parse_time(span.start)
        if length and span.is_break and not span.end and start is not None:
            span.end = format_time(start + int(length[1] or 0) * 60 + int(length[2]))


def find_day_code(texts: list[tuple[Role, str]]) -> str | None:
    """Return the code of a day that has nothing else, in whichever columns it was printed."""
    filled = [text for _, text in texts if text and not ZERO_TIME_PATTERN.fullmatch(text)]
    codes = [parse_day_code(text) for text in filled]
    return codes[0] if codes and all(codes) else parse_day_code(" ".join(filled))


def read_duty_cell(values: DayValues, text: str) -> None:
    if code := parse_day_code(text):
        values.day_code = code
    elif DOUBT_PATTERN.search(text):
        values.flag("duty_number", "unreadable", text)
    else:
        lines = dict.fromkeys(text.split("\n"))
        values.duty_number = DUTY_LABEL_PATTERN.sub("", " ".join(lines))


def get_effective_role(role: Role, text: str) -> Role:
    """Treat a cell that holds a range as free text, whatever its column's title says."""
    if role is Role.DUTY and CLOCK_TIME_PATTERN.search(text):
        return Role.SHIFT
    has_range = role in (Role.DUTY, Role.START, Role.FINISH) and TIME_RANGE_PATTERN.search(text)
    return Role.SHIFT if has_range else role


def find_doubt(note: str) -> re.Match[str] | None:
    """Return the part of a note that puts a shift in doubt or gives it other times."""
    return DOUBT_PATTERN.search(note) or NOTED_TIME.search(note)


def apply_break_locations(values: DayValues, texts: list[tuple[Role, str]]) -> None:
    """Give each of several meals the location in its own column."""
    locations = [text for role, text in texts if role is Role.BREAK_LOCATION and text]
    meals = [span for span in values.spans if span.is_break]
    if len(locations) == len(meals):
        for meal, location in zip(meals, locations, strict=True):
            meal.location = meal.location or location


def read_day(cells: list[RoleCell], has_unlabelled_routes: bool = False) -> DayValues:
    """Read the value columns. The others, which may name drivers, never reach the result."""
    values = DayValues()
    value_cells = [(role, cell) for role, cell in cells if role in VALUE_ROLES]
    if [role for role, _ in value_cells] == [Role.SHIFT] and not value_cells[0][1].struck_text:
        values.cell_text = " ".join(value_cells[0][1].text.split())
    texts = [
        (get_effective_role(role, cell.text), "" if is_placeholder(cell.text) else cell.text)
        for role, cell in value_cells
    ]
    if code := find_day_code(texts):
        values.day_code = code
        source_texts = [text for _, text in texts]
    else:
        source_texts = [
            read_cell(values, role, text, has_unlabelled_routes) for role, text in texts
        ]
        if len(texts) > 1:
            read_time_columns(
                values, [(role, text) for role, text in texts if not is_code(values, text)]
            )
        for role, text in texts:
            if role is Role.BREAK_LENGTH:
                apply_break_length(values, text)
        apply_break_locations(values, texts)
    for role, cell in cells:
        if role in VALUE_ROLES and cell.struck_text:
            values.flag(REVIEW_FIELDS.get(role, "day"), "struck_through", cell.struck_text)
            source_texts.append(cell.struck_text)
        elif role is Role.NOTES and (doubt := find_doubt(cell.text)):
            values.flag("day", "unreadable", doubt[0])
    values.source_text = " ".join(" ".join(source_texts).split())
    if values.is_blank and values.source_text:
        values.flag("sign_on", "missing")
    elif values.is_blank and any(cell.text for _, cell in value_cells):
        values.day_code = "OFF"  # The day has only dashes.
    return values


def is_code(values: DayValues, text: str) -> bool:
    """Return whether a time cell only repeats that the day is a spare."""
    return parse_day_code(text) == SPARE == values.day_code


def read_cell(values: DayValues, role: Role, text: str, has_unlabelled_routes: bool) -> str:
    """Add a cell to `values`, and return the text to show for it in a review."""
    if not text:
        return ""
    if role is Role.SHIFT:
        return FreeTextReader(values, has_unlabelled_routes=has_unlabelled_routes).read(text)
    if role is Role.BREAK and not parse_day_code(text):
        FreeTextReader(values, has_only_breaks=True).read(text)
    elif role is Role.DUTY:
        read_duty_cell(values, text)
    elif role is Role.ROUTES and parse_day_code(text) != SPARE:
        values.routes += split_routes(text)
    elif role is Role.BREAK_LOCATION:
        values.break_location = text
    return text


def merge_days(first: DayValues, second: DayValues) -> None:
    """Add a second row for the same day, such as a broken shift's other piece, to `first`."""
    if second.is_blank or first.source_text == second.source_text:
        return
    if not (first.spans and second.spans):
        first.flag("day", "conflicting", second.source_text)
    first.spans += second.spans
    first.routes += [route for route in second.routes if route not in first.routes]
    first.duty_number = first.duty_number or second.duty_number
    first.break_location = first.break_location or second.break_location
    first.reasons += second.reasons
    first.source_text += f" {second.source_text}"
