"""Finds the x positions that separate a table's columns, with or without rules."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise
from math import inf

from dutyline.rosters.parser.geometry import Box, Rule, merge_intervals
from dutyline.rosters.parser.lines import TextLine
from dutyline.rosters.parser.roles import Column

EMPTY_COLUMN_COST = 0.5
# Small enough that a gutter's width only breaks ties.
GUTTER_WIDTH_BONUS = 1e-4

Gutter = tuple[float, float]


def get_text_intervals(lines: list[TextLine]) -> list[tuple[float, float]]:
    return [(phrase.left, phrase.right) for line in lines for phrase in line.phrases]


def find_gutters(
    left: float, right: float, lefts: list[float], rights: list[float]
) -> list[Gutter]:
    """Return the intervals from `left` to `right` that the fewest phrases cross.

    `lefts` and `rights` are the sorted edges of the body's phrases.
    """
    edges = {left, right}
    for values in (lefts, rights):
        edges.update(values[bisect_right(values, left) : bisect_left(values, right)])
    gutters = list(pairwise(sorted(edges))) or [(left, right)]
    counts = [bisect_right(lefts, start) - bisect_right(rights, start) for start, _ in gutters]
    min_count = min(counts)
    return [gutter for gutter, count in zip(gutters, counts, strict=True) if count == min_count]


def get_column_cost(left: float, right: float, centers_by_line: list[list[float]]) -> float:
    """Count the phrases that would share a cell's line, which suggests two columns in one."""
    counts = [bisect_left(xs, right) - bisect_left(xs, left) for xs in centers_by_line]
    return sum(count - 1 for count in counts if count) if any(counts) else EMPTY_COLUMN_COST


def choose_boundaries(candidates: list[list[Gutter]], lines: list[TextLine]) -> list[float]:
    """Choose one gutter between each pair of titles, minimising the total cost of the columns.

    There is a choice when values lie under neither title, as right-aligned times do under
    left-aligned titles.
    """
    if all(len(gutters) == 1 for gutters in candidates):
        return [sum(gutters[0]) / 2 for gutters in candidates]
    centers = [[phrase.center_x for phrase in line.phrases] for line in lines]
    paths: list[tuple[float, list[float]]] = [(0, [-inf])]
    for gutters in candidates:
        next_paths = []
        for start, end in gutters:
            x = (start + end) / 2
            cost, path = min(
                (cost + get_column_cost(path[-1], x, centers), path) for cost, path in paths
            )
            next_paths.append((cost - GUTTER_WIDTH_BONUS * (end - start), [*path, x]))
        paths = next_paths
    _, path = min((cost + get_column_cost(path[-1], inf, centers), path) for cost, path in paths)
    return path[1:]


def get_rule_positions(rules: list[Rule], boxes: Sequence[Box]) -> list[float]:
    """Return the positions of the vertical rules that run beside any of `boxes`."""
    ys = sorted(box.center_y for box in boxes)
    return sorted(
        {rule.position for rule in rules if bisect_left(ys, rule.start) < bisect_left(ys, rule.end)}
    )


def find_boundaries(columns: list[Column], lines: list[TextLine], rules: list[Rule]) -> list[float]:
    """Return the x position between each pair of neighbouring columns."""
    intervals = get_text_intervals(lines)
    lefts = sorted(left for left, _ in intervals)
    rights = sorted(right for _, right in intervals)
    positions = get_rule_positions(rules, [columns[0], *lines])
    candidates = []
    for column, following in pairwise(columns):
        ruled = [(x, x) for x in positions if column.right - 1 <= x <= following.left + 1]
        candidates.append(ruled or find_gutters(column.right, following.left, lefts, rights))
    return choose_boundaries(candidates, lines)


def crosses_boundary(line: TextLine, boundaries: list[float]) -> bool:
    return any(
        bisect_left(boundaries, phrase.left) != bisect_left(boundaries, phrase.right)
        for phrase in line.phrases
    )


def fit_continued_columns(
    columns: list[Column], boundaries: list[float], lines: list[TextLine], rules: list[Rule]
) -> tuple[list[Column], list[float]]:
    """Fit the previous page's columns to a page that has no header and may be offset."""
    clusters = merge_intervals(get_text_intervals(lines))
    ruled_intervals = list(pairwise(get_rule_positions(rules, lines)))
    if len(ruled_intervals) == len(columns):
        intervals = ruled_intervals
    elif sum(crosses_boundary(line, boundaries) for line in lines) <= len(lines) / 4:
        return columns, boundaries
    elif len(clusters) == len(columns):
        intervals = clusters
    else:
        intervals = [(column.left, column.right) for column in columns]
    columns = [
        replace(column, left=left, right=right)
        for column, (left, right) in zip(columns, intervals, strict=True)
    ]
    return columns, find_boundaries(columns, lines, rules)
