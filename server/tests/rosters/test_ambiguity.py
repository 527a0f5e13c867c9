"""Text that has two readings, which only the rest of the roster can decide between."""

import pytest

from tests.rosters.tables import (
    WEEK_HEADER,
    create_section,
    get_reasons,
    get_times,
    parse_grid_cell,
    parse_sections,
    parse_table,
)

NUMBERED_HEADER = "Line|" + "|".join(f"Day {number}" for number in range(1, 8))
WORKING_LINE = "1" + "|05:30-13:30" * 7


@pytest.mark.parametrize("other_shift", ["5.30am-1.30pm", "5.30-1.30"])
def test_time_without_am_or_pm_is_flagged_on_the_12_hour_clock(other_shift):
    row = parse_table(WEEK_HEADER, f"1|2.00-10.00|{other_shift}|{other_shift}" + "|RDO" * 4).rows[0]

    assert get_reasons(row) == [("sign_on", "unreadable", "2.00-10.00")]


def test_time_without_am_or_pm_is_accepted_on_the_24_hour_clock():
    row = parse_grid_cell("2.00-10.00")

    assert (row.sign_on, row.needs_review) == ("02:00", False)


@pytest.mark.parametrize("name", ["\nSAMPLE", " Sample T", " T. Sample"])
def test_name_after_a_meal_is_not_its_location(name):
    row = parse_grid_cell(f"05:30-13:30\nMeal 10:00-10:30{name}")

    assert not row.breaks[0].outside_depot


def test_word_under_a_meal_is_its_location_when_other_meals_have_one():
    shift = "05:30-13:30\nMeal 10:00-10:30"

    row = parse_table(WEEK_HEADER, f"1|{shift}\nBondi|{shift}\nDepot" + "|RDO" * 5).rows[0]

    assert row.breaks[0].outside_depot


@pytest.mark.parametrize("heading", ["Day 1 is Sunday", "Day 1 = Sun", "Week starts on Sunday"])
def test_numbered_days_start_on_the_stated_weekday(heading):
    result = parse_sections(create_section(NUMBERED_HEADER, WORKING_LINE, heading=heading))

    assert result.first_weekday == 6
    assert [(row.sign_on, row.needs_review) for row in result.rows] == [("05:30", False)] * 7


def test_numbered_days_without_a_stated_weekday_are_flagged():
    rows = parse_table(NUMBERED_HEADER, WORKING_LINE).rows

    assert [(row.sign_on, row.needs_review) for row in rows] == [("05:30", True)] * 7


def test_duty_numbers_that_look_like_dates_are_not_a_header():
    grid = create_section(WEEK_HEADER, "1" + "|7/11" * 7, "2|7/10|7/11|7/12" + "|RDO" * 4)
    duties = create_section("Duty|On|Off", *[f"7/{number}|05:30|13:30" for number in (10, 11, 12)])

    rows = parse_sections(grid, duties).rows

    assert [row.duty_number for row in rows[7:10]] == ["7/10", "7/11", "7/12"]


def test_rest_before_a_range_is_a_break_and_not_a_day_off():
    row = parse_grid_cell("05:30-13:30\nRest 10:00-10:30")

    assert (get_times(row), row.needs_review) == ("05:30 10:00 10:30 13:30", False)


def test_piece_column_of_numbers_is_the_duty():
    row = parse_table("Line|Day|Piece|Start|Finish", "1|Mon|1487|05:30|13:30").rows[0]

    assert row.duty_number == "1487"


def test_meal_stop_column_of_places_is_the_location():
    rows = parse_table(
        "Line|Day|On|Meal from|Meal to|Meal stop|Off",
        "1|Mon|05:30|10:00|10:30|Depot|13:30",
        "1|Tue|05:30|10:00|10:30|Bondi|13:30",
    ).rows

    assert [row.breaks[0].outside_depot for row in rows[:2]] == [False, True]


def test_unknown_first_column_of_numbers_makes_a_duty_table():
    grid = create_section(WEEK_HEADER, "1" + "|101" * 7)
    duties = create_section("Docket|Start|Finish", "101|05:30|13:30")

    assert [row.sign_on for row in parse_sections(grid, duties).rows] == ["05:30"] * 7


def test_table_of_times_without_days_or_duties_is_ignored():
    grid = create_section(WEEK_HEADER, WORKING_LINE)
    office_hours = create_section("Counter|From|To", "Cashier|06:00|18:00")

    assert len(parse_sections(grid, office_hours).rows) == 7


def test_day_off_under_an_unknown_day_title_is_not_a_heading():
    rows = parse_table("Line|Wkday|Duty|Start|Finish", "1|Mon|101|05:30|13:30", "|Tue|Spare").rows

    assert (rows[1].day_code, rows[1].needs_review) == ("SPARE", False)


def test_dash_under_a_line_label_continues_the_line():
    rows = parse_table("Line|Day|On|Off", "4|Mon|05:30|13:30", "-|Tue|05:30|13:30").rows

    assert {row.line_label for row in rows} == {"4"}


def test_line_total_is_not_part_of_a_label():
    rows = parse_table(
        "Roster line number|Day|On|Off|Paid",
        "4|Mon|05:30|13:30|8:00",
        "4|Tue|05:30|13:30|8:00",
        "Line 4 hours||||16:00",
        rules="none",
        vertical_padding=1,
    ).rows

    assert {row.line_label for row in rows} == {"4"}


def test_roster_number_beside_a_line_is_the_duty():
    rows = parse_table("Line|Day|Roster no|On|Off", "1|Mon|412|05:30|13:30", "1|Tue|RDO").rows

    assert rows[0].duty_number == "412"


@pytest.mark.parametrize(
    "titles",
    [
        "Starts at 1|Ends at 1|Starts at 2|Ends at 2",
        "Attend|Break out|Break back|S/F",
        "Commencing|Meal from|Meal to|Finishing",
    ],
)
def test_time_titles_with_a_second_meaning(titles):
    row = parse_table(f"Line|Day|{titles}", "1|Mon|05:30|10:00|10:30|13:30").rows[0]

    assert (get_times(row), row.needs_review) == ("05:30 10:00 10:30 13:30", False)


@pytest.mark.parametrize(("text", "expected"), [("Off Roster", "OFF"), ("Spare 1", "SPARE")])
def test_day_code_in_the_duty_column_is_not_a_duty(text, expected):
    rows = parse_table("Line|Day|Duty|On|Off", "1|Mon|412|05:30|13:30", f"1|Tue|{text}").rows

    assert (rows[1].day_code, rows[1].duty_number) == (expected, None)


def test_unknown_titles_between_header_tiers():
    grid = create_section(
        "Crew|Mon||Tue||Wed||Elapsed",
        "|Sign on|Sign off" * 3,
        "1" + "|05:30|13:30" * 3 + "|24:00",
        header_count=2,
        merges=[((0, 0), (0, 1)), ((7, 0), (7, 1))],
    )

    row = parse_sections(grid, vertical_alignment="middle").rows[0]

    assert (row.line_label, get_times(row), row.needs_review) == ("1", "05:30 13:30", False)


def test_long_shift_that_ends_the_next_morning_is_flagged():
    assert get_reasons(parse_grid_cell("15:56-31:10")) == [("sign_off", "impossible", "31:10")]


def test_weekdays_under_a_duration_title_are_the_days():
    result = parse_table("Line|Day worked|On|Off", "1|Thu|05:30|13:30", "1|Fri|05:30|13:30")

    assert result.first_weekday == 3


def test_unlisted_days_are_flagged_when_the_line_has_no_weekdays():
    rows = parse_table("Line|Duty|On|Off", "1|412|05:30|13:30", "1|413|05:30|13:30").rows

    assert [row.needs_review for row in rows] == [True] * 7
