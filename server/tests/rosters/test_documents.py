from io import BytesIO

import pytest
from pypdfium2 import PdfDocument
from reportlab.lib.pdfencrypt import StandardEncryption
from reportlab.pdfgen.canvas import Canvas

from dutyline.rosters.parser import RosterParseError, parse_roster
from tests.rosters.samples import read_sample
from tests.rosters.tables import WEEK_HEADER, get_times, parse_table

REPORT_LINES = [
    "LINE DAY DUTY  ON    OFF",
    "---- --- ----  ----- -----",
    "1    MON 1412  05:30 13:30",
    "1    TUE 1413  06:30 14:30",
]


def draw_report(decorate=lambda canvas: None, lines=REPORT_LINES):
    """Print a fixed-width report, whose Monday has its baseline at y = 672."""
    output = BytesIO()
    canvas = Canvas(output)
    canvas.setFont("Courier", 10)
    for index, line in enumerate(lines):
        canvas.drawString(50, 700 - 14 * index, line)
    decorate(canvas)
    canvas.save()
    return output.getvalue()


def get_error_code(*documents):
    with pytest.raises(RosterParseError) as error:
        parse_roster(list(documents))
    return error.value.code


def create_blank_document(page_count):
    pdf, output = PdfDocument.new(), BytesIO()
    for _ in range(page_count):
        pdf.new_page(595, 842)
    pdf.save(output)
    return output.getvalue()


def test_fixed_width_report():
    row = parse_roster([draw_report()]).rows[0]

    assert (row.duty_number, get_times(row), row.needs_review) == ("1412", "05:30 13:30", False)


def test_watermark_is_ignored():
    def draw_watermark(canvas):
        canvas.translate(120, 660)
        canvas.rotate(30)
        canvas.drawString(0, 0, "DRAFT 09:00")

    row = parse_roster([draw_report(draw_watermark)]).rows[0]

    assert (get_times(row), row.needs_review) == ("05:30 13:30", False)


@pytest.mark.parametrize(
    "decorate",
    [
        lambda canvas: canvas.line(20, 675, 570, 675),
        lambda canvas: canvas.line(140, 670, 170, 680),
        lambda canvas: canvas.freeTextAnnotation("06:00", "/Helv 9 Tf", Rect=(140, 670, 170, 680)),
    ],
    ids=["line through the row", "diagonal", "annotation"],
)
def test_amended_row_is_flagged(decorate):
    rows = parse_roster([draw_report(decorate)]).rows

    assert [row.needs_review for row in rows[:2]] == [True, False]


def test_owner_password_does_not_prevent_reading():
    encryption = StandardEncryption("", ownerPassword="depot", canCopy=0)

    result = parse_table(WEEK_HEADER, "1" + "|05:30-13:30" * 7, encryption=encryption)

    assert result.rows[0].sign_on == "05:30"


def test_progress_counts_the_pages_of_all_documents():
    progress = []

    parse_roster(
        [read_sample("rows-ruled"), draw_report()], lambda *counts: progress.append(counts)
    )

    assert progress == [(1, 3), (2, 3), (3, 3)]


def test_201_pages_are_too_large():
    assert get_error_code(create_blank_document(101), create_blank_document(100)) == "too_large"


def test_501_lines_are_too_large():
    with pytest.raises(RosterParseError, match="too_large"):
        parse_table("Line|Day|Times", *[f"{line}|Mon|0530-1330" for line in range(1, 502)])


@pytest.mark.parametrize("document", [b"", b"not a PDF"])
def test_other_file_is_corrupt(document):
    assert get_error_code(document) == "corrupt"


def test_one_locked_document_fails_the_import():
    documents = [read_sample("rows-ruled"), read_sample("unreadable-password")]

    assert get_error_code(*documents) == "password_protected"


@pytest.mark.parametrize(
    "lines",
    [
        ["Duty   On     Off", "1412   05:30  13:30"],
        ["Route  Stop       Depart  Arrive", "370    Market St  05:30   06:10"],
        ["Day      Open   Close", "Monday   06:00  14:00", "Tuesday  06:00  14:00"],
    ],
    ids=["duty table alone", "timetable", "opening hours"],
)
def test_other_table_is_not_a_roster(lines):
    assert get_error_code(draw_report(lines=lines)) == "no_roster"
