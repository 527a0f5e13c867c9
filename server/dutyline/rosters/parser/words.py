"""Groups a page's characters into words, by position."""

import math
import re
import unicodedata
from collections import Counter
from dataclasses import dataclass
from typing import Any

import pypdfium2.raw as pdfium
from pypdfium2 import PdfTextPage

from dutyline.rosters.parser.geometry import Box, rotate_edges

ANGLE_TOLERANCE_TURNS = 0.1
# These are fractions of the character height.
MAX_CHARACTER_GAP = 0.3
MAX_BASELINE_SHIFT = 0.4
MAX_TOUCHING_GAP = 0.1
MAX_MEAN_CHARACTER_WIDTH = 0.6

NON_SPACE_RUN = re.compile(r"[^\s\x00\u200b|]+")
# PDFium reports a hyphen that ends a line as U+0002 or U+FFFE.
DASHES = dict.fromkeys([0x02, 0xAD, *range(0x2010, 0x2016), 0x2192, 0x2212, 0xFFFE], "-")


@dataclass(slots=True)
class Word(Box):
    text: str
    # The PDF itself, not PDFium's layout analysis, has a space before this word.
    follows_space: bool
    is_struck: bool = False


def get_quarter_turns(text_page: Any, index: int) -> int | None:
    """Return a character's clockwise rotation, or None for a diagonal such as a watermark."""
    matrix = pdfium.FS_MATRIX()
    pdfium.FPDFText_GetMatrix(text_page, index, matrix)
    turns = math.atan2(-matrix.b, matrix.a) / (math.pi / 2)
    return round(turns) % 4 if abs(turns - round(turns)) < ANGLE_TOLERANCE_TURNS else None


def read_text(text_page: PdfTextPage) -> str:
    """Return the page's text, with one character for each of PDFium's character indexes."""
    text: str = text_page.get_text_range()
    if len(text) == text_page.count_chars():
        return text
    codes = (
        pdfium.FPDFText_GetUnicode(text_page, index) for index in range(text_page.count_chars())
    )
    return "".join(chr(code) if code < 0xD800 or 0xDFFF < code <= 0xFFFF else "?" for code in codes)


def read_box(text_page: Any, index: int, quarter_turns: int) -> Box:
    rect = pdfium.FS_RECTF()
    pdfium.FPDFText_GetLooseCharBox(text_page, index, rect)
    return Box(*rotate_edges(quarter_turns, rect.left, rect.bottom, rect.right, rect.top))


def extend_box(box: Box, following: Box, max_gap: float) -> bool:
    """Extend `box` over `following` if that continues its line, and return whether it did."""
    height = box.height
    is_continued = (
        box.left <= following.left <= box.right + max_gap * height
        and abs(following.bottom - box.bottom) <= MAX_BASELINE_SHIFT * height
    )
    if is_continued:
        box.right = following.right
    return is_continued


def split_run(text_page: Any, start: int, end: int, quarter_turns: int) -> list[tuple[int, Box]]:
    """Split characters with no space between them at gaps. Return each part's end and box."""
    box = read_box(text_page, start, quarter_turns)
    # Most runs are one word, which the first and last characters show without reading the rest.
    max_inner_width = MAX_MEAN_CHARACTER_WIDTH * max(end - start - 2, 0) + MAX_TOUCHING_GAP
    if extend_box(box, read_box(text_page, end - 1, quarter_turns), max_inner_width):
        return [(end, box)]
    parts = []
    for index in range(start + 1, end):
        character_box = read_box(text_page, index, quarter_turns)
        if not extend_box(box, character_box, MAX_CHARACTER_GAP):
            parts.append((index, box))
            box = character_box
    return [*parts, (end, box)]


def is_touching(previous: Word, word: Word) -> bool:
    """Detect a false space, which PDFium inserts when a producer positions each glyph itself."""
    tolerance = MAX_TOUCHING_GAP * word.height
    return abs(word.left - previous.right) < tolerance and abs(word.top - previous.top) < tolerance


def read_words(pdf_text_page: PdfTextPage) -> tuple[list[Word], int]:
    """Return the words that run in the page's main direction, and that direction."""
    text, text_page = read_text(pdf_text_page), pdf_text_page.raw
    runs = [
        (*match.span(), get_quarter_turns(text_page, match.start()))
        for match in NON_SPACE_RUN.finditer(text)
    ]
    turn_counts = Counter(turns for _, _, turns in runs if turns is not None)
    main_turns = max(turn_counts, key=turn_counts.__getitem__, default=0)

    words: list[Word] = []
    for start, end, turns in runs:
        if turns != main_turns:
            continue
        follows_space = start > 0 and not pdfium.FPDFText_IsGenerated(text_page, start - 1)
        for part_end, box in split_run(text_page, start, end, main_turns):
            word_text = unicodedata.normalize("NFKC", text[start:part_end]).translate(DASHES)
            word = Word(box.left, box.right, box.top, box.bottom, word_text, follows_space)
            if words and not follows_space and is_touching(words[-1], word):
                words[-1].text += word.text
                words[-1].right = word.right
            else:
                words.append(word)
            start, follows_space = part_end, False
    return words, main_turns
