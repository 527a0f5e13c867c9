"""Builds and parses small roster PDFs, written as lines with `|` between their cells."""

from dutyline.rosters.parser import parse_roster
from tests.rosters.generator.rendering import Section, Style, render_document

WEEK_HEADER = "Line|Mon|Tue|Wed|Thu|Fri|Sat|Sun"


def create_section(*lines, heading=None, header_count=1, merges=()):
    rows = [line.split("|") for line in lines]
    width = max(map(len, rows))
    rows = [row + [""] * (width - len(row)) for row in rows]
    return Section(heading, rows[:header_count], rows[header_count:], list(merges))


def parse_sections(*sections, **style):
    return parse_roster([render_document(sections, Style(**style))])


def parse_table(*lines, **options):
    return parse_sections(create_section(*lines), **options)


def parse_grid_cell(text):
    """Return the Monday of a one-line grid."""
    return parse_table(WEEK_HEADER, f"1|{text}|06:00-14:00|RDO|RDO|RDO|RDO|RDO").rows[0]


def get_times(row):
    """Return a row's times in order, such as "05:30 10:00 10:30 13:30"."""
    break_times = [time for meal in row.breaks for time in (meal.start, meal.end)]
    return " ".join(filter(None, [row.sign_on, *break_times, row.sign_off]))


def get_reasons(row):
    return [(reason.field, reason.problem, reason.printed_text) for reason in row.review_reasons]
