"""Groups a page's characters into words, by position."""

import math
import re
import unicodedata
from collections import defaultdict
from dataclasses import dataclass

import pypdfium2.raw as pdfium
from pypdfium2 import PdfTextPage

from dutyline.rosters.parser.geometry import Box, rotate_edges

ANGLE_TOLERANCE_TURNS = 0.1
# These are fractions of the font size. Fonts' own ascents and descents vary too much to use.
ASCENT = 0.88
DESCENT = 0.25
MAX_CHARACTER_GAP = 0.33
MAX_TOUCHING_GAP = 0.11
MAX_MEAN_CHARACTER_WIDTH = 0.65
MAX_BASELINE_SHIFT = 0.5

NON_SPACE_RUN = re.compile(r"[^\s\x00\u200b|]+")
# PDFium reports a hyphen that ends a line as U+0002 or U+FFFE.
DASHES = dict.fromkeys([0x02, 0xAD, *range(0x2010, 0x2016), 0x2192, 0x2212, 0xFFFE], "-")


@dataclass(slots=True)
class Word(Box):
    text: str
    # The PDF itself, not PDFium's layout analysis, has a space before this word.
    follows_space: bool
    is_struck: bool = False


def read_text(text_page: PdfTextPage) -> str:
    """Return the page's text, with one character for each of PDFium's character indexes."""
    text: str = text_page.get_text_range()
    character_count = text_page.count_chars()
    if len(text) == character_count:
        return text
    codes = (pdfium.FPDFText_GetUnicode(text_page, index) for index in range(character_count))
    return "".join(chr(code) if code < 0xD800 or 0xDFFF < code <= 0xFFFF else "?" for code in codes)


class WordReader:
    def __init__(self, text_page: PdfTextPage) -> None:
        self.text_page = text_page.raw
        self.text = read_text(text_page)
        self.matrix = pdfium.FS_MATRIX()
        self.rect = pdfium.FS_RECTF()
        # Keyed by the text's clockwise quarter turns.
        self.words: dict[int, list[Word]] = defaultdict(list)

    def read_edges(self, index: int, quarter_turns: int) -> tuple[float, float, float, float]:
        rect = self.rect
        pdfium.FPDFText_GetLooseCharBox(self.text_page, index, rect)
        return rotate_edges(quarter_turns, rect.left, rect.bottom, rect.right, rect.top)

    def find_word_end(
        self, start: int, end: int, quarter_turns: int, font_size: float
    ) -> tuple[int, float, float]:
        """Return the end index, left and right of the word at `start`, which a gap may end."""
        left, right, _, bottom = self.read_edges(start, quarter_turns)

        def find_right(index: int, max_gap: float) -> float | None:
            next_left, next_right, _, next_bottom = self.read_edges(index, quarter_turns)
            is_level = abs(next_bottom - bottom) <= MAX_BASELINE_SHIFT * font_size
            return (
                next_right
                if is_level and left <= next_left <= right + max_gap * font_size
                else None
            )

        # Most runs are one word, which the last character shows without reading those between.
        inner_width = MAX_MEAN_CHARACTER_WIDTH * max(end - start - 2, 0) + MAX_TOUCHING_GAP
        if (last_right := find_right(end - 1, inner_width)) is not None:
            return end, left, last_right
        for index in range(start + 1, end):
            if (next_right := find_right(index, MAX_CHARACTER_GAP)) is None:
                return index, left, right
            right = next_right
        return end, left, right

    def read_word(self, start: int, end: int) -> int:
        """Add the word at `start`, which ends by `end`, and return the index after it."""
        matrix = self.matrix
        pdfium.FPDFText_GetMatrix(self.text_page, start, matrix)
        turns = math.atan2(-matrix.b, matrix.a) / (math.pi / 2)
        if abs(turns - round(turns)) > ANGLE_TOLERANCE_TURNS:
            return end  # Diagonal text is a watermark.
        quarter_turns = round(turns) % 4
        font_size = abs(pdfium.FPDFText_GetFontSize(self.text_page, start)) * math.hypot(
            matrix.c, matrix.d
        )
        x, y = matrix.e, matrix.f
        baseline = rotate_edges(quarter_turns, x, y, x, y)[2]
        end, left, right = self.find_word_end(start, end, quarter_turns, font_size)
        text = self.text[start:end]
        if not (text.isascii() and text.isprintable()):
            text = unicodedata.normalize("NFKC", text).translate(DASHES)
        follows_space = self.text[start - 1 : start].isspace() and not pdfium.FPDFText_IsGenerated(
            self.text_page, start - 1
        )
        top, bottom = baseline - ASCENT * font_size, baseline + DESCENT * font_size
        add_word(
            self.words[quarter_turns],
            Word(left, right, top, bottom, text, follows_space),
            font_size,
        )
        return end


def add_word(words: list[Word], word: Word, font_size: float) -> None:
    """Undo the false space that PDFium inserts when a producer positions each glyph itself."""
    tolerance = MAX_TOUCHING_GAP * font_size
    if (
        words
        and not word.follows_space
        and abs(word.left - words[-1].right) < tolerance
        and abs(word.top - words[-1].top) < tolerance
    ):
        words[-1].text += word.text
        words[-1].right = word.right
    else:
        words.append(word)


def read_words(text_page: PdfTextPage) -> tuple[list[Word], int]:
    """Return the words that run in the page's main direction, and its quarter turns."""
    reader = WordReader(text_page)
    for run in NON_SPACE_RUN.finditer(reader.text):
        start, end = run.span()
        while start < end:
            start = reader.read_word(start, end)
    quarter_turns = max(range(4), key=lambda turns: len(reader.words[turns]))
    return reader.words[quarter_turns], quarter_turns
