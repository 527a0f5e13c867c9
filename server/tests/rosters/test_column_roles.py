import pytest

from tests.rosters.tables import create_section, get_reasons, get_times, parse_sections, parse_table


def parse_monday(titles, cells):
    return parse_table(f"Line|Day|{titles}", f"1|Mon|{cells}").rows[0]


@pytest.mark.parametrize(
    ("titles", "cells"),
    [
        ("Alpha|Omega", "14:30|22:30"),
        ("Alpha|Omega|Hours", "14:30|22:30|6:00"),
        ("Alpha|Start|Finish", "14:15|14:30|22:30"),
        ("Start|Alpha|Finish", "14:30|18:00-18:30|22:30"),
        ("Start|From|To|Finish", "14:30|18:00|18:30|22:30"),
        ("Sign On|Out|In|Sign Off", "14:30|14:40|22:20|22:30"),
    ],
)
def test_times_that_no_title_explains_are_flagged(titles, cells):
    assert parse_monday(titles, cells).needs_review


@pytest.mark.parametrize(
    ("titles", "cells"),
    [
        ("Alpha|Omega|Hours", "14:30|22:30|8:00"),
        ("Start|Alpha|Finish|Hours", "14:30|18:00-18:30|22:30|7.50"),
    ],
)
def test_paid_hours_confirm_an_unknown_title(titles, cells):
    assert not parse_monday(titles, cells).needs_review


def test_review_reason_names_the_unknown_title():
    row = parse_monday("Alpha|Start|Finish", "14:15|14:30|22:30")

    assert get_reasons(row) == [("day", "unreadable", "Alpha 14:15")]


@pytest.mark.parametrize(
    ("titles", "cells"),
    [
        ("Sign On|Depot Out|Depot In|Sign Off", "05:30|05:40|13:20|13:30"),
        ("Start|From|Finish|To", "05:30|Depot|13:30|City"),
        ("Start (hrs)|Finish (hrs)", "0530|1330"),
        ("Assigned To|On|Off", "Sample|05:30|13:30"),
        ("On|Off|Paid Break", "05:30|13:30|10:00-10:10"),
    ],
)
def test_other_columns_leave_the_shift_alone(titles, cells):
    row = parse_monday(titles, cells)

    assert (get_times(row), row.needs_review) == ("05:30 13:30", False)


@pytest.mark.parametrize("titles", ["Meal Off|Meal On", "Break|Resume", "Brk St|Brk End"])
def test_meal_in_two_columns(titles):
    row = parse_monday(f"On|{titles}|Off", "05:30|10:00|10:30|13:30")

    assert get_times(row) == "05:30 10:00 10:30 13:30"


@pytest.mark.parametrize("alignment", ["left", "center", "right"])
def test_meal_title_spans_three_columns(alignment):
    section = create_section(
        "Line|Day|Start|Meal|||Finish",
        "|||From|To|Where|",
        "1|Mon|05:30|10:00|10:30|City Interchange|13:30",
        header_count=2,
        merges=[((3, 0), (5, 0))],
    )

    row = parse_sections(section, header_alignment=alignment).rows[0]

    assert get_times(row) == "05:30 10:00 10:30 13:30"


def test_break_column_of_lengths_may_hold_a_broken_shift():
    result = parse_table(
        "Line|Day|On|Off|Break", "1|Mon|06:00|18:00|3:20", "1|Tue|06:00|14:00|0:45"
    )

    assert not result.rows[0].needs_review


def test_vehicle_numbers_are_not_routes():
    assert parse_monday("On|Off|Bus", "05:30|13:30|2101/2102").routes == []


def test_note_with_another_start_time_is_flagged():
    row = parse_monday("On|Off|Notes", "05:30|13:30|Starts 05:15 on school days")

    assert get_reasons(row) == [("day", "unreadable", "Starts 05:15")]


@pytest.mark.parametrize(
    ("titles", "cells", "expected"),
    [
        ("Meal|Meal Away", "09:00-09:30|Y", [True]),
        ("Meal|Meal At Depot", "09:00-09:30|Yes", [False]),
        ("Meal 1|Place|Meal 2|Place", "09:00-09:30|City|13:00-13:30|Depot", [True, False]),
        ("Meal|Place", "09:00-09:30|Hillside", [False]),  # The page's title names Hillside Depot.
    ],
)
def test_meal_outside_the_depot(titles, cells, expected):
    row = parse_monday(f"On|Off|{titles}", f"05:30|16:30|{cells}")

    assert [meal.outside_depot for meal in row.breaks] == expected


def test_location_before_the_times_is_not_the_meals():
    row = parse_monday("Location|On|Off|Meal", "City|05:30|13:30|09:00-09:30")

    assert not row.breaks[0].outside_depot


def test_second_piece_in_compact_times():
    row = parse_monday("Spell 1|Spell 2", "1452/1845|1945/2305")

    assert get_times(row) == "14:52 18:45 19:45 23:05"


def test_short_second_piece_in_compact_times_is_flagged():
    assert parse_monday("Duty|Spell 1|Spell 2", "412|1452/1845|1945/2045").needs_review


def test_number_between_the_day_and_its_times_is_the_duty():
    assert parse_monday("Alpha|On|Off", "2488|05:30|13:30").duty_number == "2488"


def test_places_after_a_meal_are_its_location():
    result = parse_table(
        "Line|Day|On|Off|Meal|Meal Taken",
        "1|Mon|05:30|13:30|10:00-10:30|City",
        "1|Tue|05:30|13:30|10:00-10:30|Depot",
    )

    assert result.rows[0].breaks[0].outside_depot


def test_header_of_partly_known_titles():
    result = parse_table("Which day|Your shift|Your break|Usual routes", "Mon|05:30-13:30||370")

    assert get_times(result.rows[0]) == "05:30 13:30"
