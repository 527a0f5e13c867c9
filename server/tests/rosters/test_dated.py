from datetime import date

import pytest

from tests.rosters.tables import create_section, get_reasons, get_times, parse_sections, parse_table

WEEKDAYS = "Mon|Tue|Wed|Thu|Fri|Sat|Sun"


def parse_dates(*texts, heading=None):
    rows = [f"{text}|05:30|13:30" for text in texts]
    return parse_sections(create_section("Date|Start|Finish", *rows, heading=heading)).rows


@pytest.mark.parametrize(
    "text",
    [
        *["03/02/2027", "3/2/27", "2027-02-03", "03.02.2027", "03-Feb-27", "3 February 2027"],
        *["Wed 3rd Feb", "Wednesday, 3 February 2027", "Feb 3, 2027", "3/2 Wed", "03Feb27"],
        *["03-02", "Wed 3.2"],
    ],
)
def test_date_spelling(text):
    row = parse_dates(text)[0]

    assert (row.date, row.needs_review) == (date(2027, 2, 3), False)


def test_dates_without_a_year_cross_new_year():
    rows = parse_dates("31 Dec", "1 Jan")

    assert [row.date for row in rows] == [date(2026, 12, 31), date(2027, 1, 1)]


def test_weekday_that_contradicts_its_date_is_flagged():
    assert get_reasons(parse_dates("Mon 03/02/2027")[0]) == [("day", "conflicting", "3/2/2027")]


def test_impossible_date_is_flagged():
    row = parse_dates("27/02/2027", "31/02/2027")[1]

    assert get_reasons(row) == [("day", "impossible", "31/2/2027")]


def test_month_first_dates_are_all_flagged():
    rows = parse_dates("02/01/2027", "02/02/2027", "02/03/2027")

    assert [row.needs_review for row in rows] == [True, True, True]


def test_line_column_does_not_make_a_personal_roster_rotate():
    result = parse_table("Line|Date|On|Off", "4|07/02/2027|0530|1330", "5|08/02/2027|0600|1400")

    assert result.kind == "dated"


@pytest.mark.parametrize("week", ["Week starting|01/02/2027", "Week ending|07/02/2027"])
def test_calendar_with_a_row_for_each_week(week):
    title, week_date = week.split("|")

    result = parse_table(f"{title}|Mon|Tue|Wed|Thu|Fri|Sat|Sun", week_date + "|0530-1330" * 7)

    assert [row.date.day for row in result.rows] == [1, 2, 3, 4, 5, 6, 7]


def test_calendar_with_dates_as_titles():
    sections = [
        create_section(
            "|".join(f"{first + day} Feb" for day in range(7)), "0530-1330|RDO" + "|X" * 5
        )
        for first in (1, 8)
    ]

    result = parse_sections(*sections)

    assert [row.date.day for row in result.rows if row.sign_on] == [1, 8]


def test_skipped_date_is_flagged_when_days_off_are_listed():
    rows = parse_table(
        "Date|Start|Finish", "1/3/27|05:30|13:30", "2/3/27|RDO", "4/3/27|05:30|13:30"
    ).rows

    assert (rows[2].date, get_reasons(rows[2])) == (date(2027, 3, 3), [("day", "missing", None)])


def test_ditto_mark_repeats_the_date():
    rows = parse_table("Date|Start|Finish", "1/3/27|05:30|09:30", '"|14:30|18:30').rows

    assert [(row.sign_on, row.sign_off) for row in rows] == [("05:30", "18:30")]


def test_total_under_the_dates_is_not_part_of_a_date():
    rows = parse_table(
        "Roster date as printed|Start|Finish|Paid",
        "1/3/27|05:30|13:30|8:00",
        "Hours this week|||8:00",
        "2/3/27|05:30|13:30|8:00",
    ).rows

    assert [row.needs_review for row in rows] == [False, False]


def test_calendar_whose_dates_are_not_level():
    shift = "05:30-13:30\nMeal 10:00-10:30\nRt 370"
    cells = [f"{day} Mar\n{shift if day % 2 else 'RDO'}" for day in range(1, 15)]

    rows = parse_table(
        WEEKDAYS, "|".join(cells[:7]), "|".join(cells[7:]), vertical_alignment="middle"
    ).rows

    assert [(row.date.day, row.sign_on, row.needs_review) for row in rows] == [
        (day, "05:30" if day % 2 else None, False) for day in range(1, 15)
    ]


def test_calendar_that_starts_late_in_the_week():
    cells = [""] * 5 + [f"{day} May\n05:30-13:30" for day in range(1, 10)]

    rows = parse_table(WEEKDAYS, "|".join(cells[:7]), "|".join(cells[7:])).rows

    assert [row.date for row in rows] == [date(2027, 5, day) for day in range(1, 10)]


def test_date_missing_from_a_calendar_is_flagged():
    sections = [
        create_section("|".join(f"{day} Feb" for day in days), "|".join(["0530-1330"] * 4))
        for days in ([1, 2, 3, 4], [8, 9, 11, 12])
    ]

    rows = parse_sections(*sections).rows

    assert date(2027, 2, 10) in [row.date for row in rows if row.needs_review]


@pytest.mark.parametrize("header", ["Start|Finish|Hours", "Start date/time|End date/time|Duty"])
@pytest.mark.parametrize("spelling", ["0{}/03/2027", "2027-03-0{}", "{} Mar 2027", "{} Mar"])
def test_date_inside_each_time(header, spelling):
    first, second, third = (spelling.format(day) for day in (1, 2, 3))

    rows = parse_table(
        header, f"{first} 05:30|{first} 13:30|8", f"{second} 17:00|{third} 01:00|8"
    ).rows

    assert [(row.date, get_times(row), row.needs_review) for row in rows] == [
        (date(2027, 3, 1), "05:30 13:30", False),
        (date(2027, 3, 2), "17:00 01:00", False),
    ]


def test_sign_off_with_a_contradictory_date_is_flagged():
    row = parse_table("Start|Finish", "01/03/2027 05:30|02/03/2027 13:30").rows[0]

    assert get_reasons(row) == [("sign_off", "unreadable", "02/03/2027 13:30")]
