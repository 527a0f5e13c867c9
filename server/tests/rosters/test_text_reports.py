from io import BytesIO

from reportlab.pdfgen.canvas import Canvas

from dutyline.rosters.parser import parse_roster
from tests.rosters.tables import get_times


def parse_report(*lines):
    output = BytesIO()
    canvas = Canvas(output)
    text = canvas.beginText(40, 800)
    text.setFont("Courier", 9)
    text.textLines(list(lines))
    canvas.drawText(text)
    canvas.save()
    return parse_roster([output.getvalue()])


def test_dashes_divide_titles_that_are_one_space_apart():
    row = parse_report(
        "LINE DAY DUTY START FINISH ROUTES",
        "---- --- ---- ----- ------ -------",
        "1    MON N474 05:30 13:30  370 601",
    ).rows[0]

    assert (row.duty_number, get_times(row), row.routes) == ("N474", "05:30 13:30", ["370", "601"])


def test_dashes_under_a_short_title_are_not_a_row():
    row = parse_report(
        "Wk  Day  Start  Finish",
        "--  ---  -----  ------",
        "1   Mon  05:30  13:30",
    ).rows[0]

    assert (row.line_label, row.source_text) == ("1", "05:30 13:30")


def test_labels_in_wrapped_cells_are_not_a_header():
    result = parse_report(
        "Line  Mon          Tue          Wed",
        "1     05:30-13:30  05:30-13:30  05:30-13:30",
        "      Shift: 235   Hrs:         Shift: 333",
        "2     14:00-22:00  14:00-22:00  14:00-22:00",
    )

    assert result.rows[7].sign_on == "14:00"
