import pytest

from tests.rosters.tables import (
    WEEK_HEADER,
    create_section,
    get_reasons,
    get_times,
    parse_sections,
    parse_table,
)

WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"]
EARLY_WEEK = "|05:30-13:30" * 5 + "|RDO|RDO"
LATE_WEEK = "|14:00-22:00" * 5 + "|RDO|RDO"
with_and_without_rules = pytest.mark.parametrize("rules", ["grid", "none"])
with_each_alignment = pytest.mark.parametrize("alignment", ["left", "center", "right"])


def get_mondays(result):
    return [
        (row.rotation_index, row.line_label, get_times(row))
        for row in result.rows
        if row.day_index % 7 == 0
    ]


@with_each_alignment
@pytest.mark.parametrize("sub_titles", ["From|To", "Start|Finish"])
def test_meal_title_spans_two_columns(alignment, sub_titles):
    section = create_section(
        "Line|Day|Start|Meal||Finish",
        f"|||{sub_titles}|",
        "1|Mon|05:30|10:00|10:30|13:30",
        header_count=2,
        merges=[((3, 0), (4, 0))],
    )

    result = parse_sections(section, header_alignment=alignment, spare_width=15)

    assert get_times(result.rows[0]) == "05:30 10:00 10:30 13:30"


@with_each_alignment
@pytest.mark.parametrize("groups", ["Piece 1||Piece 2|", "AM||PM|", "1st Half||2nd Half|"])
def test_piece_titles_span_two_columns(alignment, groups):
    section = create_section(
        f"||{groups}",
        "Line|Day|On|Off|On|Off",
        "1|Mon|05:30|09:30|14:00|18:00",
        header_count=2,
        merges=[((2, 0), (3, 0)), ((4, 0), (5, 0))],
    )

    result = parse_sections(section, header_alignment=alignment, spare_width=15)

    assert get_times(result.rows[0]) == "05:30 09:30 14:00 18:00"


@pytest.mark.parametrize("times", ["05:30|13:30||", "05:30|||13:30", "||05:30|13:30"])
def test_straight_shift_in_a_table_of_two_pieces(times):
    row = parse_table("Line|Day|On 1|Off 1|On 2|Off 2", f"1|Mon|{times}").rows[0]

    assert (get_times(row), row.needs_review) == ("05:30 13:30", False)


@with_and_without_rules
@pytest.mark.parametrize("key", ["1|Mon", "|"])
def test_second_piece_on_its_own_row(rules, key):
    result = parse_table(
        "Line|Day|On|Off", "1|Mon|05:30|09:30", f"{key}|14:00|18:00", "1|Tue|RDO", rules=rules
    )

    assert get_times(result.rows[0]) == "05:30 09:30 14:00 18:00"


def test_day_printed_twice_with_different_times_is_flagged():
    result = parse_table("Line|Day|On|Off", "1|Mon|05:30|13:30", "1|Mon|06:00|14:00")

    assert get_reasons(result.rows[0]) == [("day", "conflicting", "06:00-14:00")]


@pytest.mark.parametrize("inner_titles", ["Depart|Arrive", "Start|Finish", "Pull Out|Pull In"])
def test_driving_times_inside_the_shift_are_ignored(inner_titles):
    result = parse_table(f"Line|Day|Sign On|{inner_titles}|Sign Off", "1|Mon|5:30|5:45|13:20|13:30")

    assert get_times(result.rows[0]) == "05:30 13:30"


def test_two_meal_columns():
    result = parse_table("Line|Day|On|Meal 1|Meal 2|Off", "1|Mon|0530|0900-0930|1300-1330|1600")

    assert get_times(result.rows[0]) == "05:30 09:00 09:30 13:00 13:30 16:00"


def test_meal_printed_as_start_and_length():
    result = parse_table("Line|Day|On|Meal Start|Meal Mins|Off", "1|Mon|05:30|10:00|45|13:30")

    assert get_times(result.rows[0]) == "05:30 10:00 10:45 13:30"


def test_unknown_titles_take_their_roles_from_their_values():
    row = parse_table(
        "Line|Jour|Card|Arrive|Leave|Covers|Paid",
        "1|Mon|412|14:30|22:30|370, 601|7:30",
        "1|Tue|RDO",
    ).rows[0]

    assert (get_times(row), row.duty_number, row.routes) == ("14:30 22:30", "412", ["370", "601"])


def test_day_off_merged_across_the_row():
    section = create_section(
        "Line|Day|Duty|On|Off|Routes|Hours",
        "1|Mon|Rostered day off",
        "1|Tue|412|05:30|13:30|370|8:00",
        merges=[((2, 1), (6, 1))],
    )

    row = parse_sections(section, body_alignment="center").rows[0]

    assert (row.day_code, row.needs_review) == ("RDO", False)


@pytest.mark.parametrize("cells", ["RDO|00:00|00:00", "RDO|-|-", "RDO|RDO|OFF", "|OFF|OFF"])
def test_day_off_with_filler_in_its_time_columns(cells):
    row = parse_table("Line|Day|Duty|On|Off", f"1|Mon|{cells}", "1|Tue|412|0530|1330").rows[0]

    assert (get_times(row), row.needs_review) == ("", False)


def test_range_of_days_in_one_row():
    result = parse_table("Line|Days|On|Off", "1|Mon-Fri|05:30|13:30", "1|Sat, Sun|RDO")

    assert [row.sign_on for row in result.rows] == ["05:30"] * 5 + [None] * 2


def test_unlisted_days_are_off_when_no_day_off_is_listed():
    result = parse_table("Line|Day|On|Off", "1|Tue|0530|1330", "2|Mon|0600|1400", "2|Sun|0700|1500")

    assert (result.first_weekday, any(row.needs_review for row in result.rows)) == (0, False)


def test_unlisted_day_is_flagged_when_days_off_are_listed():
    rows = [f"{line}|{day}|0530|1330" for line in (1, 2) for day in WEEKDAYS[:6]]

    result = parse_table("Line|Day|On|Off", *rows[:6], "1|Sun|RDO", *rows[6:])

    assert get_reasons(result.rows[13]) == [("day", "missing", None)]


@with_and_without_rules
def test_line_label_in_a_heading(rules):
    sections = [
        create_section("Day|On|Off", *[f"{day}|{times}" for day in WEEKDAYS], heading=heading)
        for heading, times in [("Line 21", "0530|1330"), ("Line 22 - J Nguyen", "1400|2200")]
    ]

    result = parse_sections(*sections, rules=rules)

    assert get_mondays(result) == [(0, "21", "05:30 13:30"), (0, "22", "14:00 22:00")]


def test_tables_side_by_side():
    rows = [f"1|{day}|0530|1330|2|{day}|1400|2200" for day in WEEKDAYS]

    result = parse_table("Line|Day|On|Off|Line|Day|On|Off", *rows)

    assert get_mondays(result) == [(0, "1", "05:30 13:30"), (0, "2", "14:00 22:00")]


@with_and_without_rules
@pytest.mark.parametrize(
    "header", ["|Mon|Tue|Wed|Thu|Fri|Sat|Sun", "No.|M|T|W|T|F|S|S", "Turn|Mo|Tu|We|Th|Fr|Sa|Su"]
)
def test_grid_header_spelling(rules, header):
    result = parse_table(header, f"7{EARLY_WEEK}", f"8{LATE_WEEK}", rules=rules)

    assert get_mondays(result) == [(0, "7", "05:30 13:30"), (0, "8", "14:00 22:00")]


@pytest.mark.parametrize(
    ("printed", "expected"),
    [
        (["Line 1", "Line 2"], ["1", "2"]),
        (["A", "B"], ["A", "B"]),
        (["R01", "R02"], ["R01", "R02"]),
    ],
)
def test_line_label_spelling(printed, expected):
    result = parse_table(WEEK_HEADER, *[label + EARLY_WEEK for label in printed])

    assert [label for _, label, _ in get_mondays(result)] == expected


def test_weekday_only_grid_has_its_weekends_off():
    result = parse_table("Line|Mon|Tue|Wed|Thu|Fri", "1" + "|07:00-16:00" * 5)

    assert [(row.sign_on, row.needs_review) for row in result.rows[5:]] == [(None, False)] * 2


@with_and_without_rules
def test_grid_with_a_row_for_each_value(rules):
    result = parse_table(
        "Line||Mon|Tue|Wed|Thu|Fri|Sat|Sun",
        *["1|Duty" + "|1412" * 7, "|On" + "|0530" * 7, "|Off" + "|1330" * 7],
        *["2|Duty" + "|1015" * 7, "|On" + "|1400" * 7, "|Off" + "|2200" * 7],
        rules=rules,
    )

    assert get_mondays(result) == [(0, "1", "05:30 13:30"), (0, "2", "14:00 22:00")]


@with_each_alignment
def test_shift_merged_across_days(alignment):
    section = create_section(WEEK_HEADER, "1|05:30-13:30|||||RDO|RDO", merges=[((1, 1), (5, 1))])

    result = parse_sections(section, body_alignment=alignment)

    assert [row.sign_on for row in result.rows] == ["05:30"] * 5 + [None] * 2


def test_shift_merged_down_rows():
    section = create_section(
        "Line|Day|Times", "1|Mon|05:30-13:30", "1|Tue", "1|Wed|RDO", merges=[((2, 1), (2, 2))]
    )

    assert [row.sign_on for row in parse_sections(section).rows[:3]] == ["05:30", "05:30", None]


def test_rare_blank_day_is_flagged():
    rows = [f"{line}{EARLY_WEEK}" for line in range(2, 7)]

    result = parse_table(WEEK_HEADER, "1|" + "|05:30-13:30" * 4 + "|RDO|RDO", *rows)

    assert get_reasons(result.rows[0]) == [("day", "missing", None)]


@with_and_without_rules
@pytest.mark.parametrize(
    "summary", ["Drivers" + "|12" * 7, "Hours" + "|16:00" * 7, "|16.00" * 7, "RDO|Day off"]
)
def test_summary_row_is_not_a_line(rules, summary):
    result = parse_table(WEEK_HEADER, f"1{EARLY_WEEK}", f"2{LATE_WEEK}", summary, rules=rules)

    assert get_mondays(result) == [(0, "1", "05:30 13:30"), (0, "2", "14:00 22:00")]
    assert not any(row.needs_review for row in result.rows)


def test_fortnight_with_a_row_for_each_week():
    result = parse_table(
        "Line|Week|Mon|Tue|Wed|Thu|Fri|Sat|Sun", f"5|1{EARLY_WEEK}", f"|2{LATE_WEEK}"
    )

    assert get_mondays(result) == [(0, "5", "05:30 13:30"), (0, "5", "14:00 22:00")]


def test_fortnight_with_a_table_for_each_week():
    result = parse_sections(
        create_section(WEEK_HEADER, f"1{EARLY_WEEK}", f"2{LATE_WEEK}", heading="Week 1"),
        create_section(WEEK_HEADER, f"1{LATE_WEEK}", f"2{EARLY_WEEK}", heading="Week 2"),
    )

    assert (result.days_per_line, len(result.rotations)) == (14, 1)


@with_each_alignment
def test_fortnight_under_week_titles(alignment):
    section = create_section(
        "|Week 1" + "|" * 7 + "Week 2",
        "Line|" + "|".join(WEEKDAYS * 2),
        f"1{EARLY_WEEK}{LATE_WEEK}",
        header_count=2,
        merges=[((1, 0), (7, 0)), ((8, 0), (14, 0))],
    )

    result = parse_sections(section, header_alignment=alignment)

    assert get_mondays(result) == [(0, "1", "05:30 13:30"), (0, "1", "14:00 22:00")]


def test_week_divided_between_two_tables():
    result = parse_sections(
        create_section("Line|Mon|Tue|Wed|Thu", "1" + "|0530-1330" * 4, "2" + "|RDO" * 4),
        create_section("Line|Fri|Sat|Sun", "1" + "|1400-2200" * 3, "2" + "|RDO" * 3),
    )

    assert [row.sign_on for row in result.rows] == ["05:30"] * 4 + ["14:00"] * 3 + [None] * 7


@pytest.mark.parametrize("names", [("Roster A", "Roster B"), ("Earlies", "Late roster")])
def test_headings_name_rotations_whose_numbering_continues(names):
    result = parse_sections(
        create_section(WEEK_HEADER, f"1{EARLY_WEEK}", f"2{EARLY_WEEK}", heading=names[0]),
        create_section(WEEK_HEADER, f"3{LATE_WEEK}", heading=names[1]),
    )

    assert [(rotation.name, rotation.line_count) for rotation in result.rotations] == [
        (names[0], 2),
        (names[1], 1),
    ]


def test_rotation_column():
    result = parse_table(f"Rotation|{WEEK_HEADER}", f"Early|1{EARLY_WEEK}", f"Late|1{LATE_WEEK}")

    assert [rotation.name for rotation in result.rotations] == ["Early", "Late"]


def test_stated_line_count_exceeds_the_lines_printed():
    result = parse_sections(
        create_section(WEEK_HEADER, f"1{EARLY_WEEK}", heading="1 to 22 : ROTATE")
    )

    assert result.rotations[0].line_count == 22


def test_every_row_is_flagged_when_most_are_unreadable():
    result = parse_table(WEEK_HEADER, f"1{EARLY_WEEK}", "2" + "|5:3-" * 7, "3" + "|5:3-" * 7)

    assert all(row.needs_review for row in result.rows)


@pytest.mark.parametrize(
    "header",
    [
        "Roster|Day|Work No|Report Time|Meal Relief|Relief Point|Clear Time|Services|Paid Hrs",
        "Roster Week|DOW|Block|Duty Start|Rest Break|Taken At|Duty End|Lines|Shift Length",
        "Ln|Day|Shift ID|Clock In|Lunch|Meal Venue|Clock Out|Rte|Work Time",
        "Week No|Day|Shift Code|On Duty|Crib Break|Crib At|Off Duty|Runs|Hours Worked",
        "Line|Day|Diagram|Depot Sign On|Meal|Where|Depot Sign Off|Routes Worked|Time",
        "Cycle Week|Day Name|Shift|Start (24h)|Meal from-to|Meal at|Finish (24h)|Bus route|Ord",
    ],
)
def test_header_synonyms(header):
    row = parse_table(header, "3|Mon|412|05:30|10:00-10:30|City|13:30|370, 601|7:30").rows[0]

    assert (row.line_label, row.duty_number, row.routes) == ("3", "412", ["370", "601"])
    assert (get_times(row), row.breaks[0].outside_depot) == ("05:30 10:00 10:30 13:30", True)


@pytest.mark.parametrize("separator", [" ", "\n"])
def test_weekday_repeated_in_each_sub_column_title(separator):
    titles = [f"{day}{separator}{title}" for day in WEEKDAYS for title in ("On", "Off")]

    result = parse_table("|".join(["Line", *titles]), "1" + "|0530|1330" * 7)

    assert [get_times(row) for row in result.rows] == ["05:30 13:30"] * 7


def test_rows_ordered_by_day():
    rows = [f"{day}|{line}|0{line}30|1330" for day in WEEKDAYS for line in (5, 6)]

    result = parse_table("Day|Line|Start|End", *rows)

    assert get_mondays(result) == [(0, "5", "05:30 13:30"), (0, "6", "06:30 13:30")]


def test_times_in_a_note_are_not_a_break():
    row = parse_table("Line|Day|On|Off|Notes", "1|Mon|0530|1330|0810-0850 school run").rows[0]

    assert get_times(row) == "05:30 13:30"


def test_line_headings_do_not_start_rotations():
    sections = [
        create_section("Day|On|Off", "Mon|05:30|13:30", heading=f"Roster line {number}")
        for number in (1, 2)
    ]

    assert [rotation.line_count for rotation in parse_sections(*sections).rotations] == [2]


def test_line_that_reads_as_a_note_is_kept_and_flagged():
    result = parse_table(WEEK_HEADER, f"1{EARLY_WEEK}", "2||||Total relief", f"3{LATE_WEEK}")

    assert (result.rows[7].line_label, result.rows[7].needs_review) == ("2", True)


def test_weekday_that_no_line_lists_is_flagged():
    result = parse_table("Line|Day|On|Off", "1|Mon|RDO", "1|Wed|05:30|13:30")

    assert get_reasons(result.rows[1]) == [("day", "missing", None)]


def test_day_column_of_initials():
    rows = [f"1|{day}|{'05:30|13:30' if day == 'W' else 'RDO'}" for day in "SMTWTFS"]

    result = parse_table("Line|Day|On|Off", *rows)

    assert (result.first_weekday, result.rows[3].sign_on) == (6, "05:30")


def test_legend_defines_a_day_code():
    section = create_section(WEEK_HEADER, "1" + "|05:30-13:30" * 6 + "|ZZ", heading="ZZ = day off")

    row = parse_sections(section).rows[6]

    assert (row.day_code, row.needs_review) == ("OFF", False)
