"""Reads a page's table rules, and marks the words that a line or an annotation strikes out."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterator
from ctypes import c_float, c_int
from dataclasses import dataclass, field
from itertools import pairwise
from typing import Any

import pypdfium2.raw as pdfium
from pypdfium2 import PdfMatrix

from dutyline.rosters.parser.geometry import Box, Point, Rule, merge_intervals, rotate_edges
from dutyline.rosters.parser.words import Word

MAX_RULE_THICKNESS = 3.2
RULE_POSITION_TOLERANCE = 1.0
MAX_DASH_GAP = 3.0
# A strike passes within this fraction of a word's height from its centre.
STRIKE_TOLERANCE = 0.22
MAX_STRIKE_ONLY_LENGTH = 300
AMENDING_ANNOTATION_TYPES = {
    pdfium.FPDF_ANNOT_FREETEXT,
    pdfium.FPDF_ANNOT_INK,
    pdfium.FPDF_ANNOT_LINE,
    pdfium.FPDF_ANNOT_STRIKEOUT,
}

Edges = tuple[float, float, float, float]


@dataclass
class Drawings:
    quarter_turns: int
    horizontal_rules: list[Rule] = field(default_factory=list)
    vertical_rules: list[Rule] = field(default_factory=list)
    diagonals: list[tuple[Point, Point]] = field(default_factory=list)
    has_image: bool = False

    def add_rule(self, edges: Edges) -> bool:
        """Add the rectangle with these PDF edges as a rule, and return whether it was thin."""
        left, right, top, bottom = rotate_edges(self.quarter_turns, *edges)
        width, height = right - left, bottom - top
        if min(width, height) > MAX_RULE_THICKNESS:
            return False
        if width > height:
            self.horizontal_rules.append(Rule((top + bottom) / 2, left, right))
        else:
            self.vertical_rules.append(Rule((left + right) / 2, top, bottom))
        return True

    def add_path(self, path: Any, parent_matrix: PdfMatrix | None) -> None:
        fill_mode, is_stroked = c_int(), c_int()
        pdfium.FPDFPath_GetDrawMode(path, fill_mode, is_stroked)
        # A filled rectangle, which has 5 segments, is a cell's background.
        if not is_stroked.value and pdfium.FPDFPath_CountSegments(path) <= 5:
            return
        for points in read_subpaths(path, get_matrix(path, parent_matrix)):
            if self.add_rule(get_edges(points)):
                continue
            for start, end in pairwise(points):
                if not self.add_rule(get_edges([start, end])) and len(points) == 2:
                    self.diagonals.append((self.rotate_point(start), self.rotate_point(end)))

    def add_objects(self, objects: Iterator[Any], matrix: PdfMatrix | None = None) -> None:
        left, bottom, right, top = c_float(), c_float(), c_float(), c_float()
        for page_object in objects:
            object_type = pdfium.FPDFPageObj_GetType(page_object)
            if object_type == pdfium.FPDF_PAGEOBJ_PATH:
                pdfium.FPDFPageObj_GetBounds(page_object, left, bottom, right, top)
                edges = (left.value, bottom.value, right.value, top.value)
                if not self.add_rule(matrix.on_rect(*edges) if matrix else edges):
                    self.add_path(page_object, matrix)
            elif object_type == pdfium.FPDF_PAGEOBJ_FORM:
                indexes = range(pdfium.FPDFFormObj_CountObjects(page_object))
                children = (pdfium.FPDFFormObj_GetObject(page_object, index) for index in indexes)
                self.add_objects(children, get_matrix(page_object, matrix))
            elif object_type == pdfium.FPDF_PAGEOBJ_IMAGE:
                self.has_image = True

    def rotate_point(self, point: Point) -> Point:
        x, _, y, _ = rotate_edges(self.quarter_turns, *point, *point)
        return x, y


def get_matrix(page_object: Any, parent_matrix: PdfMatrix | None) -> PdfMatrix:
    raw_matrix = pdfium.FS_MATRIX()
    pdfium.FPDFPageObj_GetMatrix(page_object, raw_matrix)
    matrix = PdfMatrix.from_raw(raw_matrix)
    return matrix.multiply(parent_matrix) if parent_matrix else matrix


def get_edges(points: list[Point]) -> Edges:
    xs, ys = zip(*points, strict=True)
    return min(xs), min(ys), max(xs), max(ys)


def read_subpaths(path: Any, matrix: PdfMatrix) -> list[list[Point]]:
    """Return the path's polylines. A curve ends one and is left out."""
    x, y = c_float(), c_float()
    subpaths: list[list[Point]] = []
    for index in range(pdfium.FPDFPath_CountSegments(path)):
        segment = pdfium.FPDFPath_GetPathSegment(path, index)
        pdfium.FPDFPathSegment_GetPoint(segment, x, y)
        if not subpaths or pdfium.FPDFPathSegment_GetType(segment) != pdfium.FPDF_SEGMENT_LINETO:
            subpaths.append([])
        subpaths[-1].append(matrix.on_point(x.value, y.value))
    return [points for points in subpaths if len(points) > 1]


def merge_rules(rules: list[Rule]) -> list[Rule]:
    """Join collinear pieces, because many producers draw each cell's border separately."""
    groups: list[list[Rule]] = []
    for rule in sorted(rules):
        if not groups or rule.position - groups[-1][0].position > RULE_POSITION_TOLERANCE:
            groups.append([])
        groups[-1].append(rule)
    return [
        Rule(group[len(group) // 2].position, start, end)
        for group in groups
        for start, end in merge_intervals([rule[1:] for rule in group], MAX_DASH_GAP)
        if end - start > MAX_RULE_THICKNESS
    ]


def strike_with_rules(words: list[Word], rules: list[Rule]) -> list[Rule]:
    """Mark the words that a horizontal rule strikes out, and return the remaining rules."""
    positions = [rule.position for rule in rules]
    crossed_words: dict[Rule, list[Word]] = {}
    for word in words:
        center_y, tolerance = word.center_y, STRIKE_TOLERANCE * word.height
        first_index = bisect_left(positions, center_y - tolerance)
        for rule in rules[first_index : bisect_right(positions, center_y + tolerance)]:
            if min(rule.end, word.right) - max(rule.start, word.left) > word.height / 3:
                crossed_words.setdefault(rule, []).append(word)
    # A long rule that crosses no number is a border, over text that overflows its cell.
    strikes = {
        rule
        for rule, crossed in crossed_words.items()
        if rule.end - rule.start < MAX_STRIKE_ONLY_LENGTH
        or any(word.text[0].isdigit() for word in crossed)
    }
    for rule in strikes:
        for word in crossed_words[rule]:
            word.is_struck = True
    return [rule for rule in rules if rule not in strikes]


def strike_with_diagonal(words: list[Word], start: Point, end: Point) -> None:
    (left, left_y), (right, right_y) = sorted([start, end])
    slope = (right_y - left_y) / (right - left)
    for word in words:
        if left <= word.center_x <= right:
            ys = [
                left_y + slope * (x - left) for x in (max(word.left, left), min(word.right, right))
            ]
            word.is_struck |= min(ys) < word.bottom and max(ys) > word.top


def strike_with_annotations(words: list[Word], page: Any, quarter_turns: int) -> None:
    """Mark words under an amendment, whose own text is not part of the page's text."""
    rect = pdfium.FS_RECTF()
    for index in range(pdfium.FPDFPage_GetAnnotCount(page)):
        annotation = pdfium.FPDFPage_GetAnnot(page, index)
        is_amendment = pdfium.FPDFAnnot_GetSubtype(annotation) in AMENDING_ANNOTATION_TYPES
        if is_amendment and pdfium.FPDFAnnot_GetRect(annotation, rect):
            box = Box(*rotate_edges(quarter_turns, rect.left, rect.bottom, rect.right, rect.top))
            for word in words:
                reach = STRIKE_TOLERANCE * word.height
                is_level = box.top - reach < word.center_y < box.bottom + reach
                word.is_struck |= is_level and word.overlaps_horizontally(box)
        pdfium.FPDFPage_CloseAnnot(annotation)


def read_drawings(page: Any, words: list[Word], quarter_turns: int) -> Drawings:
    """Return the page's rules, sorted by position, and set `is_struck` on `words`."""
    drawings = Drawings(quarter_turns)
    indexes = range(pdfium.FPDFPage_CountObjects(page))
    drawings.add_objects(pdfium.FPDFPage_GetObject(page, index) for index in indexes)
    drawings.horizontal_rules = strike_with_rules(words, merge_rules(drawings.horizontal_rules))
    drawings.vertical_rules = merge_rules(drawings.vertical_rules)
    for start, end in drawings.diagonals:
        strike_with_diagonal(words, start, end)
    strike_with_annotations(words, page, quarter_turns)
    return drawings
