"""Assigns words to cells, and spreads a merged cell over the cells that it covers."""

from bisect import bisect_left
from collections.abc import Sequence
from typing import NamedTuple

from dutyline.rosters.parser.geometry import Rule
from dutyline.rosters.parser.lines import TextLine
from dutyline.rosters.parser.roles import Column, Role
from dutyline.rosters.parser.rows import BodyLine
from dutyline.rosters.parser.words import Word

RULE_TOLERANCE = 2.0


class Cell(NamedTuple):
    """`text` has a newline between printed lines, and leaves out the struck-through words."""

    text: str = ""
    struck_text: str = ""

    def append(self, other: "Cell") -> "Cell":
        return Cell(*(f"{a}\n{b}".strip() for a, b in zip(self, other, strict=True)))


EMPTY_CELL = Cell()


def apply_value_label(columns: list[Column], words_by_column: list[list[Word]]) -> None:
    """Repeat a line's "On", "Off" or "Duty" before each of the numbers that it describes."""
    label_words: list[Word] = []
    for column, words in zip(columns, words_by_column, strict=True):
        if column.role is Role.VALUE_LABEL:
            label_words = words
        elif label_words and column.role is Role.SHIFT and any(map(has_digit, words)):
            words[:0] = label_words


def has_digit(word: Word) -> bool:
    return any(map(str.isdigit, word.text))


def split_line(line: TextLine, columns: list[Column], boundaries: list[float]) -> BodyLine:
    words_by_column: list[list[Word]] = [[] for _ in columns]
    for phrase in line.phrases:
        first, last = bisect_left(boundaries, phrase.left), bisect_left(boundaries, phrase.right)
        # In a fixed-width report, one space may be all that separates two cells.
        if last > first and sum(map(phrase.overlaps_horizontally, columns[first : last + 1])) > 1:
            for word in phrase.words:
                words_by_column[bisect_left(boundaries, word.center_x)].append(word)
        else:
            words_by_column[bisect_left(boundaries, phrase.center_x)] += phrase.words
    apply_value_label(columns, words_by_column)
    return BodyLine(line, words_by_column)


def create_cell(lines: Sequence[BodyLine], column_indexes: Sequence[int]) -> Cell:
    texts, struck_texts = [], []
    for line in lines:
        if words := [word for index in column_indexes for word in line.words_by_column[index]]:
            texts.append(" ".join([word.text for word in words if not word.is_struck]))
            struck_texts += [word.text for word in words if word.is_struck]
    return Cell("\n".join(texts).strip(), " ".join(struck_texts)) if texts else EMPTY_CELL


def is_ruled(rules: list[Rule], position: float, coordinate: float) -> bool:
    first = bisect_left(rules, (position - RULE_TOLERANCE,))
    last = bisect_left(rules, (position + RULE_TOLERANCE,))
    return any(rule.covers(coordinate) for rule in rules[first:last])


def group_indexes(joins_previous: list[bool]) -> list[list[int]]:
    """Group indexes from 0, where `joins_previous[index]` says that `index + 1` joins `index`."""
    groups = [[0]]
    for index, is_joined in enumerate(joins_previous, start=1):
        if not is_joined:
            groups.append([])
        groups[-1].append(index)
    return groups


def create_row_cells(
    lines: list[BodyLine], columns: list[Column], boundaries: list[float], rules: list[Rule]
) -> list[Cell]:
    """Return a row's cells. Grid days merge where a rule that divides the header is absent."""
    y = (lines[0].line.top + lines[-1].line.bottom) / 2
    joins_previous = [
        left.role is right.role is Role.SHIFT
        and left.day_number != right.day_number
        and not is_ruled(rules, x, y)
        and is_ruled(rules, x, left.center_y)
        for left, right, x in zip(columns, columns[1:], boundaries, strict=False)
    ]
    cells = []
    for group in group_indexes(joins_previous):
        filled = [index for index in group if any(line.words_by_column[index] for line in lines)]
        if len(filled) > 2 or len(filled) == len(group):
            cells += [create_cell(lines, [index]) for index in group]
        else:
            cells += [create_cell(lines, group)] * len(group)
    return cells


def merge_vertically(
    rows: list[list[Cell]], row_rules: list[Rule | None], columns: list[Column], rules: list[Rule]
) -> None:
    """Merge a column's cells where the rule between two rows, in `row_rules`, skips the column."""
    for column_index, column in enumerate(columns):
        joins_previous = [
            rule is not None and not is_ruled(rules, rule.position, column.center_x)
            for rule in row_rules
        ]
        is_column_ruled = any(rule.covers(column.center_x) for rule in rules)
        for group in group_indexes(joins_previous) if is_column_ruled else []:
            filled = [
                rows[index][column_index] for index in group if any(rows[index][column_index])
            ]
            for index in group if len(filled) == 1 else []:
                rows[index][column_index] = filled[0]
