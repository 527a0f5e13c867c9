"""Groups a rotating roster's entries into lines of days."""

import re
from dataclasses import dataclass, field
from itertools import groupby, pairwise

from dutyline.rosters.parser.captions import HEADING_PATTERN, LINE_HEADING_PATTERN
from dutyline.rosters.parser.dates import WEEKDAY, get_weekday
from dutyline.rosters.parser.entries import RowEntry, get_next_label
from dutyline.rosters.parser.roles import Role
from dutyline.rosters.parser.shifts import DayValues
from dutyline.rosters.parser.values import merge_days

LATER_WEEK_PATTERN = re.compile(
    r"\b(?:(?:week|wk)\s?(?:2|b|two)|(?:second|2nd)\sweek)\b", re.IGNORECASE
)
FIRST_DAY_PATTERN = re.compile(
    rf"\b(?:day (?:1|one)|weeks? (?:start|begin|commenc)\w*)(?: is| on)?(?: a)?[ :=(-]+({WEEKDAY})",
    re.IGNORECASE,
)


@dataclass
class RosterLine:
    label: str
    first_entry: RowEntry
    days: dict[int, DayValues] = field(default_factory=dict)

    def add_entry(self, entry: RowEntry, first_weekday: int) -> None:
        """Add each day at the next index that has its weekday."""
        for day in entry.days:
            last_index = next(reversed(self.days), -1)
            offset = (day.weekday or 0) - first_weekday
            if self.days and not entry.is_grid and (offset - last_index) % 7 == 0:
                merge_days(self.days[last_index], day.values)
            else:
                self.days[last_index + 1 + (offset - last_index - 1) % 7] = day.values


def has_role(entry: RowEntry, role: Role) -> bool:
    return any(column.role is role for column in entry.table.columns)


def fill_numbered_days(entries: list[RowEntry], captions: list[str]) -> None:
    """Give "Day 1" the weekday that a caption states, as in "Day 1 is Sunday"."""
    match = FIRST_DAY_PATTERN.search("\n".join(captions))
    if match is None:
        return
    for entry in entries:
        if entry.is_grid and all(day.weekday is None for day in entry.days):
            for weekday, day in enumerate(entry.days, start=get_weekday(match[1])):
                day.weekday = weekday % 7


def fill_weekdays(entries: list[RowEntry]) -> None:
    """Give a day whose name is missing or unreadable the next weekday, and flag it."""
    weekday = -1
    for entry in entries:
        for day in entry.days:
            if day.weekday is None:
                day.weekday = (weekday + 1) % 7
                day.values.flag("day", "missing")
            weekday = day.weekday


def split_weeks(entries: list[RowEntry], first_weekday: int) -> list[list[RowEntry]]:
    weeks: list[list[RowEntry]] = []
    previous_offset = 7
    for entry in entries:
        offset = ((entry.days[0].weekday or 0) - first_weekday) % 7
        if entry.is_grid or offset < previous_offset:
            weeks.append([])
        weeks[-1].append(entry)
        previous_offset = offset
    return weeks


def fill_labels(entries: list[RowEntry]) -> None:
    """Label every entry, where a label is printed once, in a heading, or not at all."""
    for entry in entries:
        headings = [LINE_HEADING_PATTERN.match(caption) for caption in entry.row.captions]
        if not has_role(entry, Role.LINE) and any(headings):
            entry.label = next(heading[1] for heading in reversed(headings) if heading)
    labels = [label for label, _ in groupby(entry.label for entry in entries if entry.label)]
    if not entries[0].label:
        # Labels centred beside their lines do not mark where those lines start.
        weeks = split_weeks(entries, entries[0].days[0].weekday or 0)
        labels = labels or [str(number + 1) for number in range(len(weeks))]
        weeks_per_line = max(round(len(weeks) / len(labels)), 1)
        for index, week in enumerate(weeks):
            for entry in week:
                entry.label = labels[min(index // weeks_per_line, len(labels) - 1)]
                for day in entry.days if len(weeks) != weeks_per_line * len(labels) else []:
                    day.values.flag("day", "conflicting", entry.label)
    for previous, entry in pairwise(entries):
        if not entry.label and entry.is_grid and not has_role(entry, Role.WEEK):
            entry.label = get_next_label(previous.label)
            for day in entry.days:
                day.values.flag("day", "missing")
        entry.label = entry.label or previous.label


def split_at_rotation_headings(entries: list[RowEntry]) -> list[list[RowEntry]]:
    """Split where the first weekday returns under a new heading, as the labels may repeat."""
    blocks = [[entries[0]]]
    for previous, entry in pairwise(entries):
        restarts_week = (
            previous.days[0].weekday != entry.days[0].weekday == entries[0].days[0].weekday
        )
        has_heading = any(
            HEADING_PATTERN.search(caption) and caption not in entries[0].row.captions
            for caption in entry.row.captions
        )
        if restarts_week and has_heading:
            blocks.append([])
        blocks[-1].append(entry)
    return blocks


def order_by_line(entries: list[RowEntry]) -> list[RowEntry]:
    """Reorder a table that lists every line's Monday, then every line's Tuesday, and so on."""
    same_day_count = sum(
        a.label != b.label and a.days[0].weekday == b.days[0].weekday for a, b in pairwise(entries)
    )
    if entries[0].is_grid or same_day_count * 2 < len(entries):
        return entries
    ordered = []
    for block in split_at_rotation_headings(entries):
        labels = dict.fromkeys(entry.label for entry in block)
        indexes = {label: index for index, label in enumerate(labels)}
        ordered += sorted(block, key=lambda entry: indexes[entry.label])
    return ordered


def find_first_weekday(entries: list[RowEntry]) -> int:
    """Return the weekday that lines start on. The first line may omit it as a day off."""
    listed_weekday = entries[0].days[0].weekday or 0
    if entries[0].is_grid:
        return listed_weekday
    lines = [list(group) for _, group in groupby(entries, lambda entry: entry.label)]
    return min(
        ((listed_weekday - offset) % 7 for offset in range(7)),
        key=lambda weekday: sum(len(split_weeks(line, weekday)) for line in lines),
    )


def find_continued_line(
    lines: list[RosterLine], entry: RowEntry, first_weekday: int, is_later_week: bool
) -> RosterLine | None:
    """Return the line that `entry` adds days to, or None if it starts a line."""
    if lines and lines[-1].label == entry.label and not is_later_week:
        is_same_rotation = entry.rotation_name in ("", lines[-1].first_entry.rotation_name)
        return lines[-1] if is_same_rotation else None
    # A wide grid continues in a second table that repeats the labels.
    if entry.is_grid and (is_later_week or entry.days[0].weekday != first_weekday):
        for line in reversed(lines):
            next_weekday = (first_weekday + len(line.days)) % 7
            if line.label == entry.label and next_weekday == entry.days[0].weekday:
                return line
    return None


def create_skipped_line(previous: RosterLine, entry: RowEntry) -> RosterLine | None:
    """Return, flagged, the line before `entry` if its text was taken for a note."""
    label = get_next_label(previous.label)
    is_printed = any(caption.split()[0] == label for caption in entry.row.captions)
    if not is_printed or entry.label != get_next_label(label):
        return None
    line = RosterLine(label, previous.first_entry, {index: DayValues() for index in previous.days})
    for values in line.days.values():
        values.flag("day", "unreadable")
    return line


def group_lines(entries: list[RowEntry]) -> tuple[list[RosterLine], int]:
    """Return the lines in printed order, and their first weekday."""
    fill_weekdays(entries)
    fill_labels(entries)
    entries = order_by_line(entries)
    first_weekday = find_first_weekday(entries)
    lines: list[RosterLine] = []
    is_later_week = False
    for entry in entries:
        if week_captions := [
            text for text in entry.row.captions if re.search(r"(?i)\b(week|wk)\b", text)
        ]:
            is_later_week = entry.is_grid and bool(LATER_WEEK_PATTERN.search(week_captions[-1]))
        line = find_continued_line(lines, entry, first_weekday, is_later_week)
        if line is None:
            if lines and (skipped_line := create_skipped_line(lines[-1], entry)):
                lines.append(skipped_line)
            line = RosterLine(entry.label, entry)
            lines.append(line)
        line.add_entry(entry, first_weekday)
    return lines, first_weekday
