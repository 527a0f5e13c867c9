"""Page coordinates, in points. In upright coordinates, text runs along x and y grows downwards."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple

Point = tuple[float, float]


@dataclass(slots=True)
class Box:
    left: float
    right: float
    top: float
    bottom: float

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    @property
    def height(self) -> float:
        return self.bottom - self.top

    def overlaps_horizontally(self, other: "Box") -> bool:
        return self.left < other.right and other.left < self.right


class Rule(NamedTuple):
    """A horizontal line at y = `position`, or a vertical one at x = `position`."""

    position: float
    start: float
    end: float

    def covers(self, coordinate: float) -> bool:
        return self.start <= coordinate <= self.end


def rotate_edges(
    quarter_turns: int, left: float, bottom: float, right: float, top: float
) -> tuple[float, float, float, float]:
    """Convert PDF edges to upright (left, right, top, bottom), for text turned clockwise."""
    if quarter_turns == 0:
        return left, right, -top, -bottom
    if quarter_turns == 1:
        return -top, -bottom, -right, -left
    if quarter_turns == 2:
        return -right, -left, bottom, top
    return bottom, top, left, right


def merge_intervals(
    intervals: Iterable[tuple[float, float]], max_gap: float = 0
) -> list[tuple[float, float]]:
    merged: list[tuple[float, float]] = []
    for start, end in sorted(intervals):
        if not merged or start > merged[-1][1] + max_gap:
            merged.append((start, end))
        elif end > merged[-1][1]:
            merged[-1] = (merged[-1][0], end)
    return merged
