"""Groups a table's lines of text into rows, each around one key: a day, a line or a duty."""

import re
from bisect import bisect_left
from dataclasses import dataclass
from itertools import pairwise
from math import inf
from typing import Literal, NamedTuple

from dutyline.rosters.parser.dates import (
    WEEKDAY_INITIALS,
    find_weekdays,
    parse_day_cell,
    parse_day_name,
)
from dutyline.rosters.parser.geometry import Rule
from dutyline.rosters.parser.lines import TextLine
from dutyline.rosters.parser.roles import VALUE_ROLES, Column, Role, has_day_columns
from dutyline.rosters.parser.times import TIME_PATTERN
from dutyline.rosters.parser.vocabulary import find_role
from dutyline.rosters.parser.words import Word

MAX_KEY_LINE_COUNT = 3
GAP_TOLERANCE = 0.6
# The space between two lines of one unruled row, as fractions of the line height.
MAX_ROW_LINE_GAP = 0.9
MAX_LEADING = 0.3

LABEL_PATTERN = re.compile(
    r"(?:[a-z]+[ .-]*)?#?\d{1,5}(?:[a-z]|[/-]\w{1,3})?[.*]?|[a-z]", re.IGNORECASE
)

Alignment = Literal["top", "middle", "bottom"]


@dataclass(slots=True)
class BodyLine:
    line: TextLine
    words_by_column: list[list[Word]]

    def get_text(self, column_index: int) -> str:
        return " ".join([word.text for word in self.words_by_column[column_index]])


class LineRange(NamedTuple):
    start: int
    end: int


class Spacing(NamedTuple):
    """The gaps inside and between a table's rows. The defaults stand for unknown."""

    max_inner_gap: float = -inf
    min_row_gap: float = inf
    has_inner_rules: bool = False


def find_key_column(columns: list[Column]) -> int | None:
    """Return the index of the column that has exactly one value in each row."""
    is_grid = has_day_columns(columns)
    key_roles = (
        [Role.WEEK, Role.LINE, Role.DATE, Role.NAME]
        if is_grid
        else [Role.DATE, Role.DAY, Role.DUTY]
    )
    roles = [column.role if column.day_number is None else None for column in columns]
    if not is_grid and Role.DAY in roles and Role.LINE in roles:
        return roles.index(Role.DAY)
    if not is_grid and Role.LINE not in roles:
        key_roles.append(Role.START)  # It may hold the date, as in "01/03/2027 05:30".
    return next((roles.index(role) for role in key_roles if role in roles), None)


def has_times(line: BodyLine, columns: list[Column]) -> bool:
    return any(
        TIME_PATTERN.search(line.get_text(index))
        for index, column in enumerate(columns)
        if column.role in VALUE_ROLES
    )


def is_key(line: BodyLine, columns: list[Column], key_index: int) -> bool:
    """Return whether the line starts a row. A misprinted key does, if values are beside it."""
    text = line.get_text(key_index)
    role = columns[key_index].role
    if role in (Role.DAY, Role.DATE):
        is_day_type = len(text.split()) <= 3 and find_weekdays(text)
        is_known = bool(parse_day_cell(text) or is_day_type or text in set(WEEKDAY_INITIALS))
    else:
        is_known = LABEL_PATTERN.fullmatch(text) is not None
    is_label_prefix = text.isalpha() and role is not Role.DUTY and find_role(text) is role
    filled_count = sum(bool(words) for words in line.words_by_column)
    has_values = has_times(line, columns) or filled_count > len(columns) / 2
    return is_known or (has_values and not is_label_prefix)


def find_keys(lines: list[BodyLine], columns: list[Column], key_index: int) -> list[LineRange]:
    """Return the lines that each row's key occupies. A date may wrap."""
    indexes = [index for index, line in enumerate(lines) if line.words_by_column[key_index]]
    can_wrap = columns[key_index].role in (Role.DAY, Role.DATE)
    keys = []
    while indexes:
        texts = [lines[index].get_text(key_index) for index in indexes[:MAX_KEY_LINE_COUNT]]
        counts = range(len(texts), 1, -1) if can_wrap else []
        line_count = next((count for count in counts if parse_day_name(" ".join(texts[:count]))), 1)
        if line_count > 1 or is_key(lines[indexes[0]], columns, key_index):
            keys.append(LineRange(indexes[0], indexes[line_count - 1] + 1))
        del indexes[:line_count]
    return keys


@dataclass
class RowSplitter:
    """Splits consecutive body lines. Gap `index` lies between lines `index - 1` and `index`."""

    lines: list[TextLine]
    # The horizontal rules that cross the key column.
    rules: list[Rule]
    spacing: Spacing

    def get_gap(self, index: int) -> float:
        return self.lines[index].top - self.lines[index - 1].bottom

    def find_rule(self, index: int) -> Rule | None:
        # Measured near the top of each line, because a clipped line sinks past its cell's border.
        upper, lower = (line.top + line.height / 4 for line in self.lines[index - 1 : index + 1])
        rule_index = bisect_left(self.rules, (upper,))
        rules = self.rules[rule_index : rule_index + 1]
        return rules[0] if rules and rules[0].position < lower else None

    def is_row_edge(self, index: int) -> bool:
        line, gap, rule = self.lines[index], self.get_gap(index), self.find_rule(index)
        if gap <= self.spacing.max_inner_gap + GAP_TOLERANCE:
            return rule is not None and not self.spacing.has_inner_rules
        is_boxed = (
            len(self.rules) > 2 and self.rules[0].position < line.top < self.rules[-1].position
        )
        max_gap = MAX_ROW_LINE_GAP * line.height * (3 if is_boxed else 1)
        return rule is not None or gap > min(max_gap, self.spacing.min_row_gap)

    def choose_gap(
        self, row_start: int, key: LineRange, next_key: LineRange, alignment: Alignment
    ) -> int:
        """Prefer a rule, then the widest gap, then the gap that the keys' alignment implies."""
        indexes = list(range(key.end, next_key.start + 1))
        min_gap = max(map(self.get_gap, indexes)) - GAP_TOLERANCE
        candidates = [index for index in indexes if self.find_rule(index)] or [
            index for index in indexes if self.get_gap(index) >= min_gap
        ]
        if alignment != "middle":
            return candidates[-1 if alignment == "top" else 0]
        height_above = self.lines[key.start].top - self.lines[row_start].top
        expected_bottom = self.lines[key.end - 1].bottom + height_above
        return min(
            candidates, key=lambda index: abs(self.lines[index - 1].bottom - expected_bottom)
        )

    def find_extent(self, keys: list[LineRange]) -> LineRange:
        """Return the lines from the start of the first row to the end of the last."""
        return LineRange(
            next(filter(self.is_row_edge, range(keys[0].start, 0, -1)), 0),
            next(filter(self.is_row_edge, range(keys[-1].end, len(self.lines))), len(self.lines)),
        )

    def measure_spacing(self, keys: list[LineRange], edges: list[int]) -> Spacing:
        inner_indexes = set(range(keys[0].end, keys[-1].start + 1)) - set(edges)
        max_inner_gap = max(map(self.get_gap, inner_indexes), default=-inf)
        min_row_gap = min(map(self.get_gap, edges))
        # Lines that overlap belong to different cells, and say nothing about the leading.
        height = self.lines[0].height
        leading = max_inner_gap if max_inner_gap > -height / 4 else MAX_LEADING * height
        return Spacing(
            max_inner_gap,
            min_row_gap - GAP_TOLERANCE if min_row_gap > leading + 2 * GAP_TOLERANCE else inf,
            has_inner_rules=any(map(self.find_rule, inner_indexes)),
        )

    def split_between(self, keys: list[LineRange], extent: LineRange) -> list[int]:
        alignment: Alignment = "top"
        if extent.start < keys[0].start:
            alignment = "middle" if extent.end > keys[-1].end else "bottom"
        edges = [extent.start]
        for key, next_key in pairwise(keys):
            edges.append(self.choose_gap(edges[-1], key, next_key, alignment))
        return edges[1:]

    def split_rows(self, keys: list[LineRange]) -> list[LineRange]:
        """Split between the keys once to measure the table's spacing, and again with it."""
        if len(keys) > 1:
            self.spacing = self.measure_spacing(
                keys, self.split_between(keys, self.find_extent(keys))
            )
        extent = self.find_extent(keys)
        edges = [extent.start, *self.split_between(keys, extent), extent.end]
        return [LineRange(*pair) for pair in pairwise(edges)]
