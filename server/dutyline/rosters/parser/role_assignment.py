"""Assigns roles to a header's columns, from their titles and their neighbours."""

from itertools import pairwise

from dutyline.rosters.parser.roles import TIME_ROLES, Column, Role
from dutyline.rosters.parser.vocabulary import find_role

OFF_THEN_ON_ROLES = {(Role.BREAK_FINISH, Role.BREAK_START), (Role.BREAK_FINISH, Role.BREAK_FINISH)}


def link_break_columns(columns: list[Column]) -> None:
    """Pair a break's two columns, of which a spanning "Meal" title may overlap only one."""
    for index, column in enumerate(columns[:-1]):
        following = columns[index + 1]
        has_other_start = any(other.role is Role.START for other in columns[:index])
        has_other_finish = sum(other.role is Role.FINISH for other in columns) > 1
        has_break_start = any(other.role is Role.BREAK_START for other in columns[:index])
        roles = (column.role, following.role)
        if roles == (Role.BREAK_START, Role.FINISH) and has_other_finish:
            following.role = Role.BREAK_FINISH
        elif (roles == (Role.START, Role.BREAK_FINISH) and has_other_start) or roles == (
            Role.BREAK,
            Role.BREAK_FINISH,
        ):
            column.role = Role.BREAK_START
        elif roles in OFF_THEN_ON_ROLES and not has_break_start:
            # "Meal off" and "Meal on" or "Meal back" say when the driver goes off and on duty.
            column.role, following.role = Role.BREAK_START, Role.BREAK_FINISH


def link_nested_columns(columns: list[Column]) -> None:
    """Read "From" and "To" as a break when they lie inside the shift, before the break's venue."""
    for index, (start, finish, following) in enumerate(
        zip(columns, columns[1:], columns[2:], strict=False)
    ):
        earlier_roles = [column.role for column in columns[:index]]
        is_inside_shift = earlier_roles.count(Role.START) > earlier_roles.count(Role.FINISH)
        is_pair = (start.role, finish.role) == (Role.START, Role.FINISH)
        if (
            is_inside_shift
            and is_pair
            and following.role in (Role.BREAK_LOCATION, Role.BREAK_LENGTH)
        ):
            start.role, finish.role = Role.BREAK_START, Role.BREAK_FINISH


def link_break_locations(columns: list[Column]) -> None:
    """Read "Location" as the meal's when it follows the meal, or is alone and follows the times."""
    location_count = sum(column.role is Role.LOCATION for column in columns)
    follows_times = False
    for previous, column in pairwise(columns):
        follows_break = previous.role in (Role.BREAK, Role.BREAK_FINISH, Role.BREAK_LENGTH)
        follows_times = follows_times or previous.role in TIME_ROLES
        is_only_location = location_count == 1 and follows_times and previous.role is not Role.START
        if column.role is Role.LOCATION and (follows_break or is_only_location):
            column.role = Role.BREAK_LOCATION


def demote_repeated_roles(columns: list[Column]) -> None:
    """Leave to inference a "Lines" or "Runs" column that follows the times: it may hold routes."""
    duty_title = next((column.title for column in columns if column.role is Role.DUTY), None)
    follows_times = False
    for column in columns:
        is_plural_line = column.role is Role.LINE and column.title.lower().endswith("s")
        is_second_duty = column.role is Role.DUTY and column.title != duty_title
        if follows_times and (is_plural_line or is_second_duty):
            column.role = Role.UNKNOWN
        follows_times = follows_times or column.role in TIME_ROLES


def assign_roles(columns: list[Column]) -> None:
    """Set the roles of the columns of a table or of one grid day."""
    for column in columns:
        column.role = find_role(column.title) or Role.UNKNOWN
    link_break_columns(columns)
    link_nested_columns(columns)
    demote_repeated_roles(columns)
    link_break_locations(columns)
    # "Week" or "Roster" labels the lines unless another column does.
    for role in (Role.WEEK, Role.ROTATION):
        for column in columns:
            if column.role is role and all(other.role is not Role.LINE for other in columns):
                column.role = Role.LINE
