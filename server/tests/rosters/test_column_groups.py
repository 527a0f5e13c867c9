import pytest

from tests.rosters.tables import create_section, get_times, parse_sections, parse_table

WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"]


def list_days(cells):
    return [f"{day}|{cells}" for day in WEEKDAYS]


def get_sundays(result):
    return [(row.line_label, get_times(row)) for row in result.rows if row.day_index == 6]


@pytest.mark.parametrize("rules", ["grid", "none"])
@pytest.mark.parametrize(
    "header", ["Day|Line 1|Line 2|Line 3", "Line|1|2|3", "|Week 1|Week 2|Week 3"]
)
def test_days_down_the_side_and_lines_across(header, rules):
    result = parse_table(header, *list_days("05:30-13:30|RDO|14:00-22:00"), rules=rules)

    assert get_sundays(result) == [("1", "05:30 13:30"), ("2", ""), ("3", "14:00 22:00")]


def test_lines_across_with_sub_columns():
    section = create_section(
        "|Line 1||Line 2|",
        "Day|On|Off|On|Off",
        *list_days("05:30|13:30|14:00|22:00"),
        header_count=2,
        merges=[((1, 0), (2, 0)), ((3, 0), (4, 0))],
    )

    assert get_sundays(parse_sections(section)) == [("1", "05:30 13:30"), ("2", "14:00 22:00")]


def test_lines_across_in_two_rotations_that_repeat_their_labels():
    sections = [
        create_section("Day|Line 1|Line 2", *list_days("05:30-13:30|RDO"), heading=heading)
        for heading in ("Rotation A", "Rotation B")
    ]

    result = parse_sections(*sections)

    assert (result.days_per_line, len(result.rotations)) == (7, 2)


def test_one_column_for_monday_to_friday():
    result = parse_table("Line|Mon-Fri|Sat|Sun", "1|05:30-13:30|RDO|06:00-12:00")

    assert [row.sign_on for row in result.rows] == ["05:30"] * 5 + [None, "06:00"]
