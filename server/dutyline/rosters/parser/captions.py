"""Tells titles, headings, totals, notes and footers from the lines of a table's body."""

import re

from dutyline.rosters.parser.codes import parse_day_code
from dutyline.rosters.parser.dates import find_weekdays, parse_day_name
from dutyline.rosters.parser.lines import Phrase, TextLine
from dutyline.rosters.parser.roles import Column, Role, has_day_columns, has_line_columns
from dutyline.rosters.parser.times import TIME_RANGE_PATTERN

MIN_PROSE_WORD_COUNT = 3
MIN_NOTE_WORD_COUNT = 6
MAX_HEADING_WORD_COUNT = 5

FURNITURE_PATTERN = re.compile(
    r"\b(?:(?:sub)?totals?|average|printed|generated|issued|effective|version|page\s\d+|notes?:"
    r"|legend|key:|continued|weekly\shours|hours\sfor)(?!\w)"
    r"|://|^\d+/\d+/\d+,\s\d+:\d\d",
    re.IGNORECASE,
)
TOTAL_PATTERN = re.compile(
    r"(?:(?:line|week|wk)\s\w+\s)?(?:hours|hrs|sum|weekly|fortnight\w*|paid)\b", re.IGNORECASE
)
HEADING_PATTERN = re.compile(r"\b(?:rotation|rota|roster|duties|shifts)\b", re.IGNORECASE)
LINE_HEADING_PATTERN = re.compile(
    r"(?:roster\s)?(?:line|week|wk|position|pos)\s?(?:no\.?|number|#)?:?\s?"
    r"([a-z]{0,2}\d{1,4}[a-z]?|\b[a-z])\b",
    re.IGNORECASE,
)
DIVIDER_PATTERN = re.compile(r"(?=.*[-=_+*]{3})[-=_+*\s]+")
PROSE_WORD = re.compile(r"\b[A-Za-z]{2,}\b")


def is_table_heading(text: str) -> bool:
    is_named = (
        HEADING_PATTERN.search(text) or LINE_HEADING_PATTERN.match(text) or find_weekdays(text)
    )
    return (
        bool(is_named)
        and len(text.split()) <= MAX_HEADING_WORD_COUNT
        and not FURNITURE_PATTERN.search(text)
    )


def is_prose(phrase: Phrase, columns: list[Column], min_word_count: int) -> bool:
    """Return whether `phrase` is a sentence that runs across columns."""
    if len(phrase.words) < min_word_count or len(PROSE_WORD.findall(phrase.text)) < min_word_count:
        return False
    is_value = parse_day_name(phrase.text) or parse_day_code(phrase.text)
    return not is_value and sum(map(phrase.overlaps_horizontally, columns)) > 1


def is_caption(line: TextLine, columns: list[Column]) -> bool:
    first, *others = line.phrases
    if sum(bool(TIME_RANGE_PATTERN.match(phrase.text)) for phrase in others) > 2:
        return False
    if DIVIDER_PATTERN.fullmatch(line.text) or is_prose(first, columns, MIN_PROSE_WORD_COUNT):
        return True
    if len(others) == 1 and is_prose(others[0], columns, MIN_NOTE_WORD_COUNT):
        return True
    if not others and HEADING_PATTERN.search(first.text):
        return True
    has_days = (
        has_day_columns(columns)
        or has_line_columns(columns)
        or any(column.role in (Role.DAY, Role.DATE) for column in columns)
    )
    if not has_days and not any(map(str.isdigit, line.text)) and find_weekdays(line.text):
        return True  # A duty table's heading, such as "Sunday and public holidays".
    is_in_grid_day = any(
        column.day_number is not None and column.overlaps_horizontally(first) for column in columns
    )
    is_total = not is_in_grid_day and len(others) <= 2 and TOTAL_PATTERN.match(first.text)
    if is_total or FURNITURE_PATTERN.search(first.text):
        # A grid's cells may each end with their own total.
        return not is_in_grid_day or len(others) < 2
    return (
        0 < len(others) <= 2
        and FURNITURE_PATTERN.search(others[0].text) is not None
        and not parse_day_name(first.text)
        and not TIME_RANGE_PATTERN.search(line.text)
    )
