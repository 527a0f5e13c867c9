"""Splits a fixed-width report's phrases at the gaps in the dashes under its header.

In such a report, one space may be all that separates two titles or two cells.
"""

import re
from bisect import bisect_left
from itertools import groupby, pairwise

from dutyline.rosters.parser.lines import TextLine, create_phrase

MIN_RULER_GAP_COUNT = 2
MAX_HEADER_LINE_COUNT = 2
DASHES = re.compile(r"[-=_]{2,}")


def find_ruler_gaps(line: TextLine) -> list[float]:
    """Return the x positions of the single spaces in a line such as "---- --- -----"."""
    if not all(DASHES.fullmatch(word.text) for phrase in line.phrases for word in phrase.words):
        return []
    gaps = [
        (word.right + following.left) / 2
        for phrase in line.phrases
        for word, following in pairwise(phrase.words)
    ]
    return gaps if len(gaps) >= MIN_RULER_GAP_COUNT else []


def split_phrases(line: TextLine, gaps: list[float]) -> None:
    """Split `line` at `gaps`, unless a word crosses one, as in a title or a note."""
    words = [word for phrase in line.phrases for word in phrase.words]
    if all(bisect_left(gaps, word.left) == bisect_left(gaps, word.right) for word in words):
        line.phrases = [
            create_phrase(list(group))
            for phrase in line.phrases
            for _, group in groupby(phrase.words, lambda word: bisect_left(gaps, word.left))
        ]


def split_at_rulers(lines: list[TextLine]) -> None:
    gaps: list[float] = []
    for index, line in enumerate(lines):
        if ruler_gaps := find_ruler_gaps(line):
            gaps = ruler_gaps
            for header_line in lines[max(index - MAX_HEADER_LINE_COUNT, 0) : index]:
                split_phrases(header_line, gaps)
        elif gaps:
            split_phrases(line, gaps)
