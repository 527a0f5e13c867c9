"""Groups words into lines of text, and each line's words into phrases."""

from bisect import bisect_left
from dataclasses import dataclass
from operator import attrgetter

from dutyline.rosters.parser.geometry import Box, Rule
from dutyline.rosters.parser.words import Word

# These are fractions of the word height.
MAX_LINE_OFFSET = 0.3
MAX_SPACE_WIDTH = 0.8
MAX_UNSPACED_GAP = 0.36

FIXED_WIDTH_TOLERANCE = 0.02


@dataclass(slots=True)
class Phrase(Box):
    """Words that are one space apart, and so belong to one cell."""

    words: list[Word]
    text: str


@dataclass(slots=True)
class TextLine(Box):
    phrases: list[Phrase]

    @property
    def text(self) -> str:
        return "  ".join(phrase.text for phrase in self.phrases)


def create_phrase(words: list[Word]) -> Phrase:
    first = words[0]
    text = " ".join([word.text for word in words])
    return Phrase(first.left, words[-1].right, first.top, first.bottom, words, text)


def is_fixed_width_space(previous: Word, word: Word, gap: float) -> bool:
    """Return whether `gap` is one character wide, as a space is in a monospaced font."""
    return all(
        abs((each.right - each.left) / len(each.text) - gap) < FIXED_WIDTH_TOLERANCE * gap
        for each in (previous, word)
    )


def is_same_phrase(previous: Word, word: Word, vertical_rules: list[Rule]) -> bool:
    max_gap = MAX_SPACE_WIDTH if word.follows_space else MAX_UNSPACED_GAP
    gap = word.left - previous.right
    if gap > max_gap * word.height and not is_fixed_width_space(previous, word, gap):
        return False
    first_index = bisect_left(vertical_rules, (previous.right - 1,))
    last_index = bisect_left(vertical_rules, (word.left + 1,))
    return not any(rule.covers(word.center_y) for rule in vertical_rules[first_index:last_index])


def create_line(words: list[Word], vertical_rules: list[Rule]) -> TextLine:
    median = words[len(words) // 2]
    groups: list[list[Word]] = []
    for word in sorted(words, key=attrgetter("left")):
        if groups and is_same_phrase(groups[-1][-1], word, vertical_rules):
            groups[-1].append(word)
        else:
            groups.append([word])
    phrases = [create_phrase(group) for group in groups]
    return TextLine(phrases[0].left, phrases[-1].right, median.top, median.bottom, phrases)


def group_lines(words: list[Word], vertical_rules: list[Rule]) -> list[TextLine]:
    groups: list[list[Word]] = []
    max_center_y = float("-inf")
    for word in sorted(words, key=attrgetter("center_y")):
        if word.center_y > max_center_y:
            groups.append([])
            max_center_y = word.center_y + MAX_LINE_OFFSET * word.height
        groups[-1].append(word)
    return [create_line(group, vertical_rules) for group in groups]
