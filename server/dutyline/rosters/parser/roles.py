"""What a table's columns can hold."""

from dataclasses import dataclass
from enum import Enum, auto
from typing import NamedTuple

from dutyline.rosters.parser.dates import DayName
from dutyline.rosters.parser.geometry import Box


class Role(Enum):
    ROTATION = auto()
    LINE = auto()
    WEEK = auto()
    DAY = auto()
    DATE = auto()
    DUTY = auto()
    START = auto()
    FINISH = auto()
    BREAK_START = auto()
    BREAK_FINISH = auto()
    BREAK = auto()
    BREAK_LENGTH = auto()
    BREAK_LOCATION = auto()
    LOCATION = auto()
    ROUTES = auto()
    # Free text that holds a day's times, as in a grid.
    SHIFT = auto()
    # In a grid with a row for each value, the column that says "On", "Off" or "Duty".
    VALUE_LABEL = auto()
    DURATION = auto()
    NOTES = auto()
    NAME = auto()
    # A known title whose values are not imported, such as "Bus".
    OTHER = auto()
    # A title outside the vocabulary.
    UNKNOWN = auto()


class ColumnGroup(NamedTuple):
    """A title over its own columns: a line (`Role.LINE`) or a day type (`Role.DAY`)."""

    role: Role
    title: str


@dataclass(slots=True)
class Column(Box):
    """A header cell. In a grid, the columns of one day share its `day_number`."""

    title: str
    role: Role = Role.UNKNOWN
    day_number: int | None = None
    day_name: DayName | None = None
    group: ColumnGroup | None = None
    # The column holds times, and its title does not say what they are.
    has_unexplained_times: bool = False

    @property
    def is_shared(self) -> bool:
        """Return whether the column applies to its whole row, and not to one day or group."""
        return self.day_number is None and self.group is None


KEY_ROLES = {Role.DAY, Role.DATE, Role.DUTY, Role.LINE}
TIME_ROLES = {Role.START, Role.FINISH, Role.SHIFT}
VALUE_ROLES = TIME_ROLES | {
    Role.DUTY,
    Role.BREAK_START,
    Role.BREAK_FINISH,
    Role.BREAK,
    Role.BREAK_LENGTH,
    Role.BREAK_LOCATION,
    Role.ROUTES,
}


def has_day_columns(columns: list[Column]) -> bool:
    return any(column.day_number is not None for column in columns)


def has_line_columns(columns: list[Column]) -> bool:
    return any(column.group and column.group.role is Role.LINE for column in columns)
