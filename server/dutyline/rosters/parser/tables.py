"""Reads each page's tables as rows of cells, and keeps the text around them as captions."""

import re
from dataclasses import dataclass, field
from functools import cached_property
from itertools import pairwise

from dutyline.rosters.parser.calendars import CALENDAR_ROLES, CalendarDay, CalendarReader
from dutyline.rosters.parser.captions import LINE_HEADING_PATTERN, is_caption, is_table_heading
from dutyline.rosters.parser.cells import Cell, create_row_cells, merge_vertically, split_line
from dutyline.rosters.parser.codes import ROUTE_LABEL, parse_day_code
from dutyline.rosters.parser.columns import (
    find_boundaries,
    fit_continued_columns,
)
from dutyline.rosters.parser.headers import find_headers
from dutyline.rosters.parser.inference import infer_roles
from dutyline.rosters.parser.lines import TextLine
from dutyline.rosters.parser.pages import Page
from dutyline.rosters.parser.roles import Column, Role, has_day_columns
from dutyline.rosters.parser.rows import (
    BodyLine,
    LineRange,
    RowSplitter,
    Spacing,
    find_key_column,
    find_keys,
    has_times,
)
from dutyline.rosters.parser.tokens import ROUTE
from dutyline.rosters.parser.untitled_columns import add_untitled_columns

SAMPLE_LINE_COUNT = 60
WRAPPED_ROUTES = re.compile(rf"{ROUTE},(?: ?{ROUTE},?)*", re.IGNORECASE)


@dataclass
class Row:
    cells: list[Cell]
    # The text between the previous row and this one.
    captions: list[str]
    is_first_on_page: bool
    # False for values with no key beside them, as when a page break divides a row.
    has_key: bool = True


@dataclass
class Table:
    """The rows under one header, including those on later pages that do not repeat it."""

    columns: list[Column]
    document_index: int
    rows: list[Row] = field(default_factory=list)

    @cached_property
    def is_grid(self) -> bool:
        return has_day_columns(self.columns)


@dataclass
class TableReader:
    tables: list[Table] = field(default_factory=list)
    captions: list[str] = field(default_factory=list)
    document_index: int = -1
    # The positions of the last table's columns on the page that was read last.
    columns: list[Column] = field(default_factory=list)
    boundaries: list[float] = field(default_factory=list)
    header_edges: list[tuple[str, int]] = field(default_factory=list)
    spacing: Spacing = field(default_factory=Spacing)
    pending_captions: list[str] = field(default_factory=list)
    page_has_rows: bool = False
    calendar_reader: CalendarReader = field(default_factory=CalendarReader)

    def read_page(self, page: Page) -> None:
        # A page break may separate a heading from its table.
        self.pending_captions = list(filter(is_table_heading, self.pending_captions))
        self.page_has_rows = False
        if page.is_first:
            self.document_index += 1
            self.columns, self.header_edges, self.pending_captions = [], [], []
        calendar_days, calendar_captions = self.calendar_reader.read_page(page)
        if calendar_days:
            self.add_calendar(calendar_days, calendar_captions)
            return
        headers = find_headers(page.lines)
        starts = [header.start_index for header in headers] + [len(page.lines)]
        self.continue_table(page, page.lines[: starts[0]])
        for header, end_index in zip(headers, starts[1:], strict=True):
            self.start_table(page, header.columns, page.lines[header.end_index : end_index])

    def add_calendar(self, days: list[CalendarDay], captions: list[str]) -> None:
        columns = [Column(0, 0, 0, 0, "", role) for role in CALENDAR_ROLES]
        rows = [Row(day.get_cells(), [], is_first_on_page=False) for day in days]
        self.tables.append(Table(columns, self.document_index, rows))
        self.captions += captions
        self.columns, self.header_edges = [], []

    def start_table(self, page: Page, columns: list[Column], lines: list[TextLine]) -> None:
        if self.header_edges == get_edges(columns):
            self.tables.append(Table(self.columns, self.document_index))
            self.continue_table(page, lines)
            return
        self.header_edges, self.spacing = get_edges(columns), Spacing()
        body = [line for line in lines if not is_caption(line, columns)]
        dense_lines = get_dense_lines(body)
        self.columns = add_untitled_columns(columns, dense_lines)
        self.boundaries = find_boundaries(self.columns, dense_lines, page.vertical_rules)
        sample = dense_lines[:SAMPLE_LINE_COUNT]
        infer_roles(
            self.columns, [split_line(line, self.columns, self.boundaries) for line in sample]
        )
        self.tables.append(Table(self.columns, self.document_index))
        # With an inferred day column, a line such as "Tuesday Spare" is no longer a heading.
        body = [line for line in lines if not is_caption(line, self.columns)]
        self.read_body(page, lines, body)
        # A header with no rows yet, at the foot of a page, gives unreliable boundaries.
        if not self.tables[-1].rows:
            self.header_edges = []

    def continue_table(self, page: Page, lines: list[TextLine]) -> None:
        body = [line for line in lines if self.columns and not is_caption(line, self.columns)]
        if body:
            self.columns, self.boundaries = fit_continued_columns(
                self.columns, self.boundaries, get_dense_lines(body), page.vertical_rules
            )
        self.read_body(page, lines, body)

    def read_body(self, page: Page, lines: list[TextLine], body: list[TextLine]) -> None:
        """Add the rows that `body` forms, and keep the rest of `lines` as captions."""
        if body and len(body[-1].phrases) == 1 and LINE_HEADING_PATTERN.fullmatch(body[-1].text):
            body = body[:-1]  # The next table's heading, such as "Week 2".
        body_lines = [split_line(line, self.columns, self.boundaries) for line in body]
        rows = self.read_rows(page, [line for line in body_lines if not self.is_heading(line)])
        rows_by_top = {row_lines[0].line.top: row for row_lines, row in rows}
        row_line_tops = {line.line.top for row_lines, _ in rows for line in row_lines}
        for line in lines:
            if row := rows_by_top.get(line.top):
                row.captions, row.is_first_on_page = self.pending_captions, not self.page_has_rows
                self.pending_captions, self.page_has_rows = [], True
                self.tables[-1].rows.append(row)
            elif line.top not in row_line_tops:
                self.pending_captions.append(line.text)
                self.captions.append(line.text)

    def is_heading(self, line: BodyLine) -> bool:
        """Recognise a short heading inside the body, which starts left of the value columns."""
        first = line.line.phrases[0]
        roles = [column.role for column in self.columns]
        if Role.LINE not in roles and LINE_HEADING_PATTERN.match(first.text):
            return True
        if len(line.line.phrases) > 1 or (
            not line.words_by_column[0] and first.left > self.columns[0].right
        ):
            return False
        is_text_column = roles[0] in (Role.NAME, Role.DATE, Role.DAY, Role.OTHER, Role.UNKNOWN)
        is_label = LINE_HEADING_PATTERN.fullmatch(first.text) or first.text.lower() in (
            "line",
            "week",
        )
        is_words = sum(map(str.isalpha, first.text)) > 3
        return is_words and not is_label and not is_text_column

    def read_rows(self, page: Page, lines: list[BodyLine]) -> list[tuple[list[BodyLine], Row]]:
        if not lines:
            return []
        key_index = find_key_column(self.columns)
        key_x = self.columns[key_index or 0].center_x
        splitter = RowSplitter(
            [line.line for line in lines],
            [rule for rule in page.horizontal_rules if rule.covers(key_x)],
            self.spacing,
        )
        if key_index is None:
            edges = [index for index in range(1, len(lines)) if splitter.is_row_edge(index)]
            keys = ranges = [LineRange(*pair) for pair in pairwise([0, *edges, len(lines)])]
        else:
            keys = find_keys(lines, self.columns, key_index)
            ranges = splitter.split_rows(keys) if keys else []
            self.spacing = splitter.spacing

        def create_row(row_lines: list[BodyLine], has_key: bool) -> tuple[list[BodyLine], Row]:
            cells = create_row_cells(row_lines, self.columns, self.boundaries, page.vertical_rules)
            return row_lines, Row(cells, [], False, has_key)

        rows = [create_row(lines[start:end], True) for start, end in ranges]
        row_rules = [splitter.find_rule(start) for start, _ in ranges[1:]]
        if rows:
            cells = [row.cells for _, row in rows]
            merge_vertically(cells, row_rules, self.columns, page.horizontal_rules)
        leftovers = [lines[: ranges[0].start], lines[ranges[-1].end :]] if ranges else [lines]
        for leftover in leftovers:
            if value_lines := [line for line in leftover if self.has_only_values(line)]:
                rows.append(create_row(value_lines, False))
        return rows

    def has_only_values(self, line: BodyLine) -> bool:
        filled = [index for index, words in enumerate(line.words_by_column) if words]
        if any(self.columns[index].role in (Role.LINE, Role.DAY, Role.DATE) for index in filled):
            return False
        return has_times(line, self.columns) or any(
            ROUTE_LABEL.match(text) or WRAPPED_ROUTES.fullmatch(text) or parse_day_code(text)
            for text in map(line.get_text, filled)
        )


def get_edges(columns: list[Column]) -> list[tuple[str, int]]:
    return [(column.title, round(column.left)) for column in columns]


def get_dense_lines(lines: list[TextLine]) -> list[TextLine]:
    """Leave out the sparse lines above and below the table, such as a short footer."""
    indexes = [index for index, line in enumerate(lines) if len(line.phrases) > 2]
    return lines[indexes[0] : indexes[-1] + 1] if indexes else lines
