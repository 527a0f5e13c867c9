"""Reads the titles in one line of a header, including those that name days or lines."""

import re
from itertools import pairwise

from dutyline.rosters.parser.captions import LINE_HEADING_PATTERN
from dutyline.rosters.parser.dates import (
    WEEKDAY,
    WEEKDAY_INITIALS,
    DayName,
    find_weekdays,
    parse_day_name,
)
from dutyline.rosters.parser.lines import Phrase, TextLine, create_phrase
from dutyline.rosters.parser.roles import ColumnGroup, Role
from dutyline.rosters.parser.vocabulary import find_role

MIN_DAY_COLUMN_COUNT = 3
MIN_NUMBERED_LINE_COUNT = 3
MAX_DAY_TYPE_WORD_COUNT = 5
CORNER_ROLES = {Role.LINE, Role.WEEK, Role.ROTATION, Role.DAY}

# Neighbours that are separate titles although only one space divides them.
SEPARATE_TITLES = re.compile(
    rf"{WEEKDAY} (?:{WEEKDAY}|on|off|start|finish|end|sign|duty|shift)"
    r"|(?:line|week) day|day (?:duty|shift)|on off|off on|start finish"
    r"|(?:finish|off) (?:start|routes?|spread|paid|total)",
    re.IGNORECASE,
)
DAY_TITLE = re.compile(r"day ?(\d\d?)", re.IGNORECASE)

DayPhrase = tuple[Phrase, DayName]
GroupPhrase = tuple[Phrase, ColumnGroup]


def split_titles(phrase: Phrase) -> list[Phrase]:
    groups = [[phrase.words[0]]]
    for previous, word in pairwise(phrase.words):
        if SEPARATE_TITLES.fullmatch(f"{previous.text} {word.text}"):
            groups.append([])
        groups[-1].append(word)
    return [create_phrase(group) for group in groups] if len(groups) > 1 else [phrase]


def get_titles(line: TextLine) -> list[Phrase]:
    return [title for phrase in line.phrases for title in split_titles(phrase)]


def find_day_phrases(phrases: list[Phrase]) -> list[DayPhrase]:
    """Return the day titles of a grid's header line, or nothing for any other line."""
    initials = [phrase for phrase in phrases if re.fullmatch(r"[MTWFS][a-z]?", phrase.text)]
    sequence = "".join(phrase.text[0] for phrase in initials)
    if len(initials) >= 7 and (first_weekday := (WEEKDAY_INITIALS * 5).find(sequence)) >= 0:
        weekdays = enumerate(initials, start=first_weekday)
        return [(phrase, DayName(weekday % 7, None)) for weekday, phrase in weekdays]
    days = [(phrase, name) for phrase in phrases if (name := parse_day_name(phrase.text))]
    names = list(dict.fromkeys(name for _, name in days))
    return days if len(names) >= MIN_DAY_COLUMN_COUNT and are_day_titles(names) else []


def are_day_titles(names: list[DayName]) -> bool:
    """Tell dates, which are mostly consecutive, from duty numbers such as "7/12"."""
    days = [name.date.day for name in names if name.date and name.weekday is None]
    return sum(b == a + 1 for a, b in pairwise(days)) * 2 >= len(days) - 1


def find_numbered_days(phrases: list[Phrase]) -> list[DayPhrase]:
    """Return the titles "Day 1", "Day 2" and so on, if they cover whole weeks."""
    matches = [(phrase, match) for phrase in phrases if (match := DAY_TITLE.fullmatch(phrase.text))]
    numbers = [int(match[1]) for _, match in matches]
    if len(numbers) % 7 or any(b != a + 1 for a, b in pairwise(numbers)):
        return []
    return [(phrase, DayName(None, None)) for phrase, _ in matches]


def find_line_phrases(phrases: list[Phrase]) -> list[GroupPhrase]:
    """Return the titles "Line 1", "Line 2", or the consecutive numbers that follow "Line"."""
    labels = [
        (phrase, match[1])
        for phrase in phrases
        if (match := LINE_HEADING_PATTERN.fullmatch(phrase.text))
    ]
    if len(labels) < 2 and phrases[0].text[0].isalpha():
        labels = [(phrase, phrase.text) for phrase in phrases if phrase.text.isdecimal()]
        is_numbering = (
            len(labels) >= MIN_NUMBERED_LINE_COUNT
            and all(int(b) == int(a) + 1 for (_, a), (_, b) in pairwise(labels))
            and not any(map(str.isdigit, phrases[0].text))
            and find_role(phrases[0].text) in CORNER_ROLES
        )
        labels = labels if is_numbering else []
    if len({label for _, label in labels}) < max(len(labels), 2):
        return []
    return [(phrase, ColumnGroup(Role.LINE, label)) for phrase, label in labels]


def find_day_type_phrases(phrases: list[Phrase]) -> list[GroupPhrase]:
    """Return titles such as "Mon-Fri", "Saturday" and "Sunday", which are not all single days."""
    if any(character.isdigit() for phrase in phrases for character in phrase.text):
        return []
    titles = [
        phrase
        for phrase in phrases
        if len(phrase.words) <= MAX_DAY_TYPE_WORD_COUNT and find_weekdays(phrase.text)
    ]
    weekdays = [weekday for title in titles for weekday in find_weekdays(title.text)]
    are_distinct = len(weekdays) == len(set(weekdays))
    is_grid = len(weekdays) == len(titles) and any(parse_day_name(title.text) for title in titles)
    if len(titles) < 2 or not are_distinct or is_grid:
        return []
    return [(title, ColumnGroup(Role.DAY, title.text)) for title in titles]


def find_group_phrases(phrases: list[Phrase]) -> list[GroupPhrase]:
    return find_line_phrases(phrases) or find_day_type_phrases(phrases)
