"""Divides a roster's lines into rotations, by their numbering and their headings."""

import re
from dataclasses import dataclass, field
from itertools import pairwise

from dutyline.rosters.parser.captions import FURNITURE_PATTERN, LINE_HEADING_PATTERN
from dutyline.rosters.parser.roster_lines import RosterLine

# A larger jump in the numbering, in units of its usual step, starts another rotation.
MAX_LABEL_JUMP = 4
MAX_NAME_WORD_COUNT = 8

NUMBERED_LABEL = re.compile(r"(\D*)(\d{1,5})\D*")
ROTATION_WORD = re.compile(
    r"\b(?:rotation|rota|link|group|cycle|pattern|roster\s\w\b)", re.IGNORECASE
)
ROSTER_WORD = re.compile(
    r"\b(?:roster|lines|shifts|earl(?:y|ies)|lates?|broken|time|relief)\b", re.IGNORECASE
)
NOT_A_NAME = re.compile(
    r"[.=]$|=|\bcont(?:inued|'?d)?\b|\b(?:driver|name|employee|for)\s?:|\bfor\b", re.IGNORECASE
)
STATED_RANGE = re.compile(r"\b(\d{1,4})\s?(?:to|-)\s?(\d{1,4})\W*rotat", re.IGNORECASE)


@dataclass
class Rotation:
    name: str | None
    lines: list[RosterLine] = field(default_factory=list)


def split_label(label: str) -> tuple[str, int] | None:
    match = NUMBERED_LABEL.fullmatch(label)
    return (match[1], int(match[2])) if match else None


def find_stated_ranges(captions: list[str]) -> dict[int, int]:
    """Return the line count by first line number, from notes such as "1 to 22 : ROTATE"."""
    matches = [match for caption in captions for match in STATED_RANGE.finditer(caption)]
    return {int(match[1]): int(match[2]) - int(match[1]) + 1 for match in matches}


def find_heading(captions: list[str], seen_captions: set[str]) -> str | None:
    """Return the nearest caption that reads as a rotation's name and is not a running title."""
    for caption in reversed(captions):
        heading = caption.partition("  ")[0]
        if (
            caption not in seen_captions
            and len(heading.split()) <= MAX_NAME_WORD_COUNT
            and (ROTATION_WORD.search(heading) or ROSTER_WORD.search(heading))
            and not LINE_HEADING_PATTERN.match(heading)
            and not NOT_A_NAME.search(heading)
            and not FURNITURE_PATTERN.search(heading)
            and not STATED_RANGE.search(heading)
        ):
            return heading
    return None


def get_usual_step(lines: list[RosterLine]) -> int:
    numbers = [parts[1] for line in lines if (parts := split_label(line.label))]
    return min((b - a for a, b in pairwise(numbers) if b > a), default=1)


def breaks_numbering(rotation: Rotation, label: str, step: int, first_numbers: set[int]) -> bool:
    if any(line.label == label for line in rotation.lines):
        return True
    previous, current = split_label(rotation.lines[-1].label), split_label(label)
    if previous is None or current is None:
        return False
    is_next = 0 <= current[1] - previous[1] <= MAX_LABEL_JUMP * step
    return previous[0] != current[0] or not is_next or current[1] in first_numbers


def split_rotations(lines: list[RosterLine], stated_ranges: dict[int, int]) -> list[Rotation]:
    step = get_usual_step(lines)
    rotations: list[Rotation] = []
    seen_captions: set[str] = set()
    for line in lines:
        row = line.first_entry.row
        heading = find_heading(row.captions, seen_captions)
        seen_captions.update(row.captions)
        name = line.first_entry.rotation_name or heading
        # At the top of a page, only an explicit name is told from a running title.
        is_renamed = (
            name is not None
            and (name != heading or not row.is_first_on_page or ROTATION_WORD.search(name))
            and all(name != rotation.name for rotation in rotations[-1:])
        )
        if (
            not rotations
            or is_renamed
            or breaks_numbering(rotations[-1], line.label, step, set(stated_ranges))
        ):
            rotations.append(Rotation(name))
        rotations[-1].lines.append(line)
    return rotations


def count_lines(rotation: Rotation, stated_ranges: dict[int, int]) -> int:
    parts = split_label(rotation.lines[0].label)
    return max(len(rotation.lines), stated_ranges.get(parts[1], 0) if parts else 0)
