import pytest

from tests.rosters.tables import WEEK_HEADER, create_section, get_reasons, parse_sections

GRID = create_section(WEEK_HEADER, "1" + "|412" * 7)


def create_duty_table(heading, *rows):
    return create_section("Duty|Sign On|Sign Off", *rows, heading=heading)


def get_sign_ons(*duty_tables):
    return [row.sign_on for row in parse_sections(GRID, *duty_tables).rows]


def test_friday_table_overrides_weekday_table():
    sign_ons = get_sign_ons(
        create_duty_table("Weekdays", "412|05:00|13:00"),
        create_duty_table("Friday only", "412|06:00|14:00"),
        create_duty_table("Weekend", "412|07:00|15:00"),
    )

    assert sign_ons == ["05:00"] * 4 + ["06:00", "07:00", "07:00"]


def test_day_column_gives_the_days_that_a_duty_runs():
    table = create_section("Duty|Days|On|Off", "412|M-F|05:00|13:00", "412|Sat/Sun|07:00|15:00")

    assert get_sign_ons(table) == ["05:00"] * 5 + ["07:00"] * 2


def test_headings_inside_one_duty_table():
    table = create_duty_table(None, "Weekday", "412|05:00|13:00", "Saturday", "412|07:00|15:00")

    assert get_sign_ons(table) == ["05:00"] * 5 + ["07:00", None]


def test_duty_table_with_columns_for_each_day_type():
    table = create_section(
        "|Mon-Fri||Saturday||Sunday|",
        "Duty|On|Off|On|Off|On|Off",
        "412|05:00|13:00|07:00|15:00|08:00|16:00",
        header_count=2,
    )

    assert get_sign_ons(table) == ["05:00"] * 5 + ["07:00", "08:00"]


def test_duty_tables_side_by_side_under_their_day_types():
    table = create_section(
        "Weekday duties|||Weekend duties||",
        "Duty|On|Off|Duty|On|Off",
        "412|05:00|13:00|411|06:00|14:00",
        "413|05:30|13:30|412|07:00|15:00",
        header_count=2,
        merges=[((0, 0), (2, 0)), ((3, 0), (5, 0))],
    )

    assert get_sign_ons(table) == ["05:00"] * 5 + ["07:00"] * 2


def test_duty_with_several_overlapping_times_is_flagged():
    table = create_section("Duty|On|Off|On|Off", "412|05:00|13:00|07:00|15:00")

    assert all(row.needs_review for row in parse_sections(GRID, table).rows)


def test_day_type_column_gives_the_days_that_a_duty_runs():
    table = create_section("Day Type|Duty|On|Off", "M-F|412|05:00|13:00", "Sat|412|07:00|15:00")

    assert get_sign_ons(table) == ["05:00"] * 5 + ["07:00", None]


def test_effective_date_does_not_restrict_a_duty_table():
    table = create_duty_table("Duties from Sunday 7 March", "412|05:00|13:00")

    assert get_sign_ons(table) == ["05:00"] * 7


def test_leading_zeros_do_not_prevent_a_match():
    assert get_sign_ons(create_duty_table(None, "0412|05:00|13:00")) == ["05:00"] * 7


@pytest.mark.parametrize("duty", ["E1", "12-04", "AM3", "1/205", "EARLY", "W 412"])
def test_duty_number_spelling(duty):
    grid = create_section(WEEK_HEADER, "1" + f"|{duty}" * 5 + "|RDO|RDO")

    row = parse_sections(grid, create_duty_table(None, f"{duty}|05:00|13:00")).rows[0]

    assert (row.duty_number, row.sign_on, row.needs_review) == (duty, "05:00", False)


def test_weekday_duty_is_not_used_on_a_saturday():
    row = parse_sections(GRID, create_duty_table("Monday to Friday", "412|05:00|13:00")).rows[5]

    assert get_reasons(row) == [("duty_number", "unknown_duty", "412")]


def test_duty_defined_twice_is_flagged():
    table = create_duty_table(None, "412|05:00|13:00", "413|05:00|13:00", "412|06:00|14:00")

    assert get_reasons(parse_sections(GRID, table).rows[0]) == [
        ("duty_number", "conflicting", "412")
    ]


def test_row_per_day_roster_joins_a_duty_table():
    roster = create_section("Line|Day|Duty", "1|Mon|412", "1|Tue|RDO")

    result = parse_sections(roster, create_duty_table(None, "412|05:00|13:00"))

    assert result.rows[0].sign_on == "05:00"


def test_paid_hours_beside_a_duty_number_are_not_a_time():
    grid = create_section(WEEK_HEADER, "1" + "|412\n7:36" * 7)

    row = parse_sections(grid, create_duty_table(None, "412|05:00|13:00")).rows[0]

    assert (row.sign_on, row.needs_review) == ("05:00", False)
