import pytest

from tests.rosters.tables import get_reasons, get_times, parse_grid_cell, parse_table


def parse_times(sign_on, sign_off, meal=""):
    return parse_table("Line|Day|Sign On|Sign Off|Meal", f"1|Mon|{sign_on}|{sign_off}|{meal}").rows[
        0
    ]


@pytest.mark.parametrize(
    "text",
    [
        *["05:30", "5:30", "0530", "530", "5.30", "05:30:00", "05h30", "0530hrs", "05:30*"],
        *["5:30am", "5:30a", "5.30 a.m.", "5:30:00 AM", "530am", "05:30 Depot"],
    ],
)
def test_sign_on_spelling(text):
    row = parse_times(text, "13:30")

    assert (row.sign_on, row.needs_review) == ("05:30", False)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        *[(text, "01:10") for text in ["25:10", "2510", "01:10L", "1:10 (+1)", "01:10+", "1:10am"]],
        *[(text, "00:00") for text in ["24:00", "12:00am", "midnight"]],
        ("11pm", "23:00"),
    ],
)
def test_late_sign_off_spelling(text, expected):
    row = parse_times("17:00", text)

    assert (row.sign_off, row.needs_review) == (expected, False)


@pytest.mark.parametrize("text", ["24:20", "00:20L"])
def test_sign_on_past_midnight_stays_on_its_roster_day(text):
    assert get_times(parse_times(text, "07:30", "03:00-03:30")) == "24:20 03:00 03:30 07:30"


@pytest.mark.parametrize(
    ("times", "expected_reason"),
    [
        (("16:00", "0O48"), ("sign_off", "unreadable", "0O48")),
        (("TBA", "13:30"), ("sign_on", "unreadable", "TBA")),
        (("05:30", ""), ("sign_off", "missing", None)),
        (("05:30", "14:75"), ("sign_off", "impossible", "14:75")),
        (("05:30", "1:30"), ("sign_off", "impossible", "1:30")),
        (("05:30", "05:30"), ("sign_off", "impossible", "05:30")),
        (("13:30am", "20:00"), ("sign_on", "impossible", "13:30am")),
        (("05:30?", "13:30"), ("sign_on", "unreadable", "05:30?")),
        (("05:30", "13:30", "15:00-15:30"), ("breaks", "impossible", "15:00-15:30")),
        (("05:30", "13:30", "10:30-10:00"), ("breaks", "impossible", "10:30-10:00")),
        (("05:30", "13:30", "10:30"), ("breaks", "missing", None)),
        (("05:30", "13:30", "TBA"), ("breaks", "unreadable", "TBA")),
        (("<strike>05:30</strike> 06:00", "13:30"), ("sign_on", "struck_through", "05:30")),
    ],
)
def test_doubtful_value_is_named(times, expected_reason):
    assert get_reasons(parse_times(*times)) == [expected_reason]


def test_flagged_row_keeps_its_readable_values():
    assert get_times(parse_times("05:30", "TBA", "10:00-10:30")) == "05:30 10:00 10:30"


def test_underlined_time_is_not_struck_through():
    assert not parse_times("<u>05:30</u>", "13:30").needs_review


@pytest.mark.parametrize("text", ["0:45", "30", "45 min", "Nil", "-", "No break"])
def test_meal_cell_without_times_adds_no_break(text):
    row = parse_times("05:30", "13:30", text)

    assert (row.breaks, row.needs_review) == ([], False)


@pytest.mark.parametrize(
    "text",
    [
        "05:30 13:30",
        "05:30\n13:30",
        "05:30/13:30",
        "0530\n1330",
        "0530/1330",
        "1234\n0530\n1330",
        "0530 1330 1834",
        "On 05:30\nOff 13:30",
        "S/On 0530\nS/Off 1330",
        "05:30\n13:30\n7:30",
        "1234 - 05:30-13:30",
        "1234: 0530-1330",
        "05:30-13:30 (1234)",
        "05:30-13:30\n7:30",
        "05:30-13:30\n7.50",
        "05:30-13:30\n7h30",
        "05:30-13:30\n7h 30m",
        "05:30 - 13:30\n08:00W 3151",
        "05:30hrs to 13:30hrs",
        "5.30am-1.30pm",
        "5:30-1:30pm",
        "Early\n05:30-13:30",
        "05:30-13:30\nMeal 30 min",
        "05:30-13:30\nNo meal",
    ],
)
def test_grid_cell_with_one_piece(text):
    row = parse_grid_cell(text)

    assert (get_times(row), row.needs_review) == ("05:30 13:30", False)


@pytest.mark.parametrize(
    "text",
    [
        "05:30-10:00\n10:30-13:30",
        "05:30-10:00 / 10:30-13:30",
        "0530-1000, 1030-1330",
        "0530-1000/1030-1330",
        "0530 1000\n1030 1330",
        "05:30-10:00 &\n10:30-13:30",
        "05:30 10:00\n10:30 13:30",
        "05:30-13:30\n(10:00-10:30)",
        "05:30-13:30\nM 10:00-10:30",
        "05:30-13:30\nBrk: 1000-1030",
        "05:30-13:30\nMeal 10:00 10:30",
        "Meal 10:00-10:30\n05:30-13:30",
        "05:30\nMeal 10:00-10:30\n13:30",
    ],
)
def test_grid_cell_with_a_break(text):
    row = parse_grid_cell(text)

    assert (get_times(row), row.needs_review) == ("05:30 10:00 10:30 13:30", False)


@pytest.mark.parametrize(
    "text",
    [
        "05:30",
        "05:30-",
        "-13:30",
        "05:30-TBA",
        "1055\n-1650",
        "1055\n-16:50",
        "O5:30-13:30",
        "05:30-13:3",
        "0530-13300",
        "05:30-09:30\n14:00",
        "05:30-\n12:00-16:00",
        "0530-0930\n-1800",
        "0530-0930\n1400-",
        "05:30-13:30\n06:00-14:00",
        "05:30-13:30\nRDO",
        "05:30-13:30\nCancelled",
        "05:30-13:30\nMeal 10:00",
        "7:00-11:00pm",
        "7:36",
        "1200 1930 2234",
        "1234",
        "Training",
        "<strike>RDO</strike>",
        "<strike>05:30-13:30</strike>",
    ],
)
def test_uncertain_grid_cell_is_flagged(text):
    assert parse_grid_cell(text).needs_review


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("RDO", "RDO"),
        ("R.D.O.", "RDO"),
        ("Rostered day off", "RDO"),
        ("ADO", "ADO"),
        ("ADO\n7:36", "ADO"),
        ("X", "OFF"),
        ("Rest day", "OFF"),
        ("—", "OFF"),
        ("A/L", "LEAVE"),
        ("Spare", "SPARE"),
        ("Stand-by", "SPARE"),
    ],
)
def test_day_code(text, expected_code):
    row = parse_grid_cell(text)

    assert (row.day_code, row.sign_on, row.needs_review) == (expected_code, None, False)


@pytest.mark.parametrize("text", ["SPARE\n05:30-13:30", "SP 0530-1330", "05:30-13:30 S/B"])
def test_spare_keeps_its_times(text):
    row = parse_grid_cell(text)

    assert (row.day_code, get_times(row), row.needs_review) == ("SPARE", "05:30 13:30", False)


@pytest.mark.parametrize(
    ("location", "expected"),
    [("@ Depot", False), ("(Central Stn)", True), ("at City", True), ("away", True), ("", False)],
)
def test_meal_location(location, expected):
    row = parse_grid_cell(f"05:30-13:30\nMeal 10:00-10:30 {location}")

    assert row.breaks[0].outside_depot is expected


@pytest.mark.parametrize(
    "text",
    [
        "Rt 370, M30",
        "Routes: 370 M30",
        "Rte 370/M30",
        "370, M30",
        "Services 370 M30",
        "R/ 370 M30",
        "Lines 370 M30",
        "Route(s): 370 M30",
    ],
)
def test_grid_cell_routes(text):
    assert parse_grid_cell(f"05:30-13:30\n{text}").routes == ["370", "M30"]


def test_name_in_a_grid_cell_is_discarded():
    assert parse_grid_cell("05:30-13:30\nJ Nguyen").source_text == "05:30-13:30"


def test_surname_alone_in_a_grid_cell_is_discarded():
    assert "Nguyen" not in parse_grid_cell("Nguyen").model_dump_json()


@pytest.mark.parametrize(
    ("text", "expected_duty_number"),
    [("Bus 2104", None), ("7h 30m", None), ("370/601", None), ("NGT-412", "NGT-412")],
)
def test_duty_number_is_told_from_other_numbers(text, expected_duty_number):
    row = parse_grid_cell(f"{text}\n05:30-13:30")

    assert (row.duty_number, row.needs_review) == (expected_duty_number, False)


def test_meal_between_stacked_sign_on_and_sign_off():
    assert get_times(parse_grid_cell("05:30\n10:00-10:30\n13:30")) == "05:30 10:00 10:30 13:30"


@pytest.mark.parametrize("text", ["05:30\n13:30\n7:30\n8:00", "05:30-13:30\nSICK", "SP 0530"])
def test_ambiguous_grid_cell_is_flagged(text):
    assert parse_grid_cell(text).needs_review


def test_x_marks_the_morning_after_midnight():
    assert get_times(parse_times("430p", "1230x")) == "16:30 00:30"


@pytest.mark.parametrize(
    "text",
    [
        "263 PM\n13:30-21:30\nRt 370",
        "263: 13:30-21:30\nvia 370",
        "Dty 263\n1330-2130\nM 1700-1730\nR 370",
    ],
)
def test_duty_and_route_spelling(text):
    row = parse_grid_cell(text)

    assert (row.duty_number, row.routes, row.needs_review) == ("263", ["370"], False)


def test_meal_with_a_label_for_each_time():
    row = parse_grid_cell("On 5.30\nCrib from 10.00\nCrib to 10.30\nOff 13.30")

    assert get_times(row) == "05:30 10:00 10:30 13:30"


def test_compact_times_between_a_duty_number_and_paid_hours():
    row = parse_grid_cell("1224\n1505 2140\n6:03")

    assert (row.duty_number, get_times(row), row.needs_review) == ("1224", "15:05 21:40", False)


def test_number_in_a_meal_location_is_not_the_duty():
    assert parse_grid_cell("05:30-13:30\nMeal 10:00-10:30 at Stand 4").duty_number is None


def test_compact_range_wrapped_around_its_dash():
    assert get_times(parse_grid_cell("#165\n0630\n-\n1631")) == "06:30 16:31"
