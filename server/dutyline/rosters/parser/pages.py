"""Opens the documents and yields their pages as lines of text and rules."""

from collections.abc import Callable, Iterator
from contextlib import ExitStack, closing
from dataclasses import dataclass
from statistics import median

import pypdfium2
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY

from dutyline.rosters.parser.drawings import read_drawings
from dutyline.rosters.parser.errors import RosterParseError
from dutyline.rosters.parser.geometry import Rule
from dutyline.rosters.parser.lines import TextLine, group_lines
from dutyline.rosters.parser.rulers import split_at_rulers
from dutyline.rosters.parser.words import Word, read_words

MAX_PAGE_COUNT = 200
# A scanner app may stamp a few words on the image.
MAX_SCAN_WORD_COUNT = 12
MIN_WATERMARK_HEIGHT_RATIO = 3.5

ProgressCallback = Callable[[int, int], None]


@dataclass
class Page:
    lines: list[TextLine]
    horizontal_rules: list[Rule]
    vertical_rules: list[Rule]
    is_first: bool
    is_scan: bool


def remove_watermarks(words: list[Word]) -> list[Word]:
    if not words:
        return []
    max_height = MIN_WATERMARK_HEIGHT_RATIO * median(word.height for word in words)
    return [word for word in words if word.height <= max_height]


def read_page(document: pypdfium2.PdfDocument, index: int) -> Page:
    with closing(document[index]) as page, closing(page.get_textpage()) as text_page:
        words, quarter_turns = read_words(text_page)
        words = remove_watermarks(words)
        drawings = read_drawings(page.raw, words, quarter_turns)
    lines = group_lines(words, drawings.vertical_rules)
    split_at_rulers(lines)
    return Page(
        lines,
        drawings.horizontal_rules,
        drawings.vertical_rules,
        is_first=index == 0,
        is_scan=len(words) <= (MAX_SCAN_WORD_COUNT if drawings.has_image else 0),
    )


def read_pages(documents: list[bytes], report_progress: ProgressCallback | None) -> Iterator[Page]:
    try:
        with ExitStack() as stack:
            pdfs = [stack.enter_context(closing(pypdfium2.PdfDocument(data))) for data in documents]
            page_count = sum(len(pdf) for pdf in pdfs)
            if page_count > MAX_PAGE_COUNT:
                raise RosterParseError("too_large")
            pages = (read_page(pdf, index) for pdf in pdfs for index in range(len(pdf)))
            for parsed_page_count, page in enumerate(pages, start=1):
                yield page
                if report_progress:
                    report_progress(parsed_page_count, page_count)
    except pypdfium2.PdfiumError as error:
        is_encrypted = error.err_code in (FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY)
        raise RosterParseError("password_protected" if is_encrypted else "corrupt") from error
