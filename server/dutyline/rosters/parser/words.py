"""Groups a page's characters into words, by position."""

import math
import re
import unicodedata
from collections import Counter
from dataclasses import dataclass
from typing import Any

import pypdfium2.raw as pdfium

from dutyline.rosters.parser.geometry import Box, rotate_edges

ANGLE_TOLERANCE_TURNS = 0.1
# These are fractions of the character height.
MAX_CHARACTER_GAP = 0.3
MAX_BASELINE_SHIFT = 0.4
MAX_TOUCHING_GAP = 0.1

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


def split_run(text_page: Any, start: int, end: int, quarter_turns: int) -> list[tuple[int, Box]]:
    """Split characters with no space between them at gaps. Return each part's end and box."""
    rect = pdfium.FS_RECTF()
    parts = []
    box = None
    for index in range(start, end):
        pdfium.FPDFText_GetLooseCharBox(text_page, index, rect)
        left, right, top, bottom = rotate_edges(
            quarter_turns, rect.left, rect.bottom, rect.right, rect.top
        )
        if box is not None:
            height = box.bottom - box.top
            if (
                box.left <= left <= box.right + MAX_CHARACTER_GAP * height
                and abs(bottom - box.bottom) <= MAX_BASELINE_SHIFT * height
            ):
                box.right = right
                continue
            parts.append((index, box))
        box = Box(left, right, top, bottom)
    return parts if box is None else [*parts, (end, box)]


def is_touching(previous: Word, word: Word) -> bool:
    """Detect a false space, which PDFium inserts when a producer positions each glyph itself."""
    tolerance = MAX_TOUCHING_GAP * word.height
    return abs(word.left - previous.right) < tolerance and abs(word.top - previous.top) < tolerance


def read_words(text_page: Any) -> tuple[list[Word], int]:
    """Return the words that run in the page's main direction, and that direction."""
    character_count = pdfium.FPDFText_CountChars(text_page)
    codes = (pdfium.FPDFText_GetUnicode(text_page, index) for index in range(character_count))
    text = "".join(
        [chr(code) if code < 0xD800 or 0xDFFF < code < 0x110000 else "?" for code in codes]
    )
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
