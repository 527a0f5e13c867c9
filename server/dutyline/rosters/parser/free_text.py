"""Reads a cell that mixes times, meals, routes, a duty number and codes, as a grid's cells do."""

import re
from dataclasses import dataclass, field
from itertools import pairwise

from dutyline.rosters.parser.codes import DOUBT_PATTERN, SPARE, is_placeholder, parse_day_code
from dutyline.rosters.parser.lengths import encloses, get_length, is_duration_of, is_plausible_shift
from dutyline.rosters.parser.locations import may_be_name
from dutyline.rosters.parser.shifts import DayValues, Span
from dutyline.rosters.parser.times import parse_time
from dutyline.rosters.parser.tokens import TOKEN_PATTERN, split_routes

MAX_MEAL_MINUTES = 119

DAMAGED_TIME = re.compile(r"\d\S*[:.]\w|\w[:.]\S*\d|^(?=.*\d.*\d)[\dOoIl]{4}$")
PAID_DAY_OFF_HOURS = re.compile(r"0?(?:7[:.](?:36|60)|[08][:.]00)")
# Any other unknown word could be a driver's surname.
NOT_A_NAME = re.compile(
    r"s/l|train(?:ing)?|trn?g?|course|medical|charter|rail|school|yard|office|vacant|swap"
    r"|[\W\d].*",
    re.IGNORECASE,
)
COMPACT_NUMBER = re.compile(r"\d{4}")
REPORT_TIME = re.compile(r"0\d{3}")
LOCATION_PREFIX = re.compile(r"(?:at|in)\b\s*", re.IGNORECASE)


def find_compact_times(identifiers: list[str], text: str) -> list[str]:
    """Return the four-digit `identifiers` that make a shift, if only one choice of them does."""
    numbers = [identifier for identifier in identifiers if COMPACT_NUMBER.match(identifier)]
    if len(numbers) == 4 and is_plausible_shift(numbers[0], numbers[-1]):
        return numbers
    pairs = [pair for pair in pairwise(numbers) if is_plausible_shift(*pair)]
    if same_line_pairs := [pair for pair in pairs if " ".join(pair) in text.split("\n")]:
        pairs = same_line_pairs
    elif len(numbers) == 3 and numbers[0].startswith("0"):
        pairs = [pair for pair in pairs if pair[0] == numbers[0]]
    return list(pairs[0]) if len(pairs) == 1 and len(numbers) <= 3 else []


@dataclass
class FreeTextReader:
    values: DayValues
    # True in a meal column, where every range is a break.
    has_only_breaks: bool = False
    # True when the table prints routes with no "Rt" before them.
    has_unlabelled_routes: bool = False
    expects_break: bool = False
    # The break whose location the next words would give.
    open_break: Span | None = None
    location_words: list[str] = field(default_factory=list)
    times: list[str] = field(default_factory=list)
    identifiers: list[str] = field(default_factory=list)
    unknown_words: list[str] = field(default_factory=list)
    known_texts: list[str] = field(default_factory=list)

    def read(self, text: str) -> str:
        """Add what `text` holds to `values`. Return it without words that could be a name."""
        if code := parse_day_code(text):
            self.values.day_code = code
            return text
        if doubt := DOUBT_PATTERN.search(text):
            self.known_texts.append(doubt[0])
        span_count = len(self.values.spans)
        for token in TOKEN_PATTERN.finditer(text):
            self.read_token(token)
        self.close_break()
        self.read_loose_times(text, has_own_range=len(self.values.spans) > span_count)
        self.read_loose_identifiers(text)
        spans = self.values.spans[span_count:]
        if doubt and not any(doubt[0] in span.text for span in spans):
            self.values.flag("breaks" if self.has_only_breaks else "day", "unreadable", doubt[0])
        elif self.values.is_blank and not self.has_only_breaks and not is_placeholder(text):
            self.known_texts += filter(NOT_A_NAME.fullmatch, self.unknown_words)
            self.values.flag("day", "unreadable", " ".join(self.known_texts))
        return " ".join(dict.fromkeys(self.known_texts))

    def read_token(self, token: re.Match[str]) -> None:
        kind, text = token.lastgroup, token[0]
        # The number in a meal's location, such as "Stand 4".
        if kind == "identifier" and self.open_break and self.location_words and len(text) <= 2:
            return
        if kind == "word" and not DAMAGED_TIME.search(text):
            self.read_word(text)
            return
        self.known_texts.append(text)
        if kind in ("range", "compact_range", "damaged_range"):
            start = (
                token["start"]
                or token["compact_start"]
                or token["valid_start"]
                or token["damaged_start"]
            )
            end = token["end"] or token["compact_end"] or token["valid_end"] or token["damaged_end"]
            self.add_span(start.strip(), end)
            if self.open_break and not self.has_only_breaks:
                self.open_break.may_be_name = may_be_name(token.string[token.end() :])
            # Valid times in two formats, or on two lines, may be a duty number and half of a range.
            if kind == "damaged_range" and get_length(start.strip(), end) is not None:
                self.values.flag("day", "unreadable", text)
            return
        is_break_value = self.expects_break or self.has_only_breaks
        self.close_break()
        self.expects_break = kind == "break_label" or (self.expects_break and kind == "time")
        if kind in ("routes", "list"):
            self.values.routes += split_routes(token["route_list"] or text)
        elif kind == "duty":
            self.values.duty_number = token["duty_number"]
        elif kind == "word":
            self.values.flag("breaks" if is_break_value else "day", "unreadable", text)
        elif kind in ("time", "identifier") and is_break_value:
            self.read_break_time(text)
        elif kind in ("time", "labelled_time"):
            self.times.append(token["label_value"] or text)
        elif kind in ("identifier", "prefixed_identifier"):
            self.identifiers.append(text)

    def read_word(self, text: str) -> None:
        code = parse_day_code(text)
        # Beside other text, one or two letters are more likely an initial than a day off.
        if code and (len(text) > 2 or code == SPARE):
            self.values.day_code = code
            self.known_texts.append(text)
        elif self.open_break or self.expects_break or self.has_only_breaks:
            self.location_words += [text] if sum(map(str.isalpha, text)) > 1 else []
        else:
            self.unknown_words.append(text)

    def add_span(self, start: str, end: str) -> None:
        if self.open_break:
            self.close_break()
        span = Span(start, end, is_break=self.expects_break or self.has_only_breaks)
        self.values.spans.append(span)
        self.open_break = span if span.is_break else None
        self.expects_break = False

    def close_break(self) -> None:
        if self.open_break:
            self.open_break.location = LOCATION_PREFIX.sub("", " ".join(self.location_words))
        self.open_break, self.location_words = None, []

    def read_break_time(self, text: str) -> None:
        """Read a meal time that is not part of a range. A meal's length alone is not a break."""
        last = self.values.spans[-1] if self.values.spans else None
        if last and last.is_break and not last.end:
            last.end, self.expects_break = text, False
        elif (parse_time(text) or 0) > MAX_MEAL_MINUTES:
            self.values.spans.append(Span(text, "", is_break=True))
            self.expects_break = True
        else:
            self.expects_break = False

    def read_loose_times(self, text: str, has_own_range: bool) -> None:
        """Decide whether the numbers outside any range are a shift or its paid hours."""
        # An earlier cell may hold the day's first piece.
        pieces = [span for span in self.values.spans if not span.is_break]
        has_own_piece = has_own_range and bool(pieces)
        if not has_own_piece and len(self.times) < 2:
            self.take_compact_times(text)
        times = self.times
        if len(pieces) == 1 and len(times) == 2 and encloses(Span(times[0], times[1]), pieces[0]):
            self.values.spans.insert(0, Span(times[0], times[1]))
        elif has_own_piece or (pieces and len(times) == 1):
            for time in times:
                if not is_duration_of(time, pieces[0].start, pieces[-1].end):
                    self.values.flag("day", "unreadable", time)
        elif not (self.values.day_code and PAID_DAY_OFF_HOURS.fullmatch(" ".join(times))):
            self.pair_times()

    def read_loose_identifiers(self, text: str) -> None:
        """Decide which of the remaining numbers are the duty and a route."""
        last_line = text.rpartition("\n")[2]
        if (
            self.has_unlabelled_routes
            and self.values.spans
            and self.identifiers[-1:] == [last_line]
        ):
            self.values.routes.append(self.identifiers.pop())
        # Two four-digit numbers in a cell with no times of its own may be a very short piece.
        numbers = [text for text in self.identifiers if COMPACT_NUMBER.fullmatch(text)]
        if len(numbers) > 1 and numbers == self.known_texts:
            self.values.flag("day", "unreadable", " ".join(numbers))
        elif self.identifiers and not self.values.duty_number:
            self.read_duty_number()

    def take_compact_times(self, text: str) -> None:
        """Read four-digit numbers as the times, unless a clock time is not their paid hours."""
        times = find_compact_times(self.identifiers, text)
        if not times and self.values.day_code == SPARE:
            times = [number for number in self.identifiers if REPORT_TIME.fullmatch(number)]
        if times and all(is_duration_of(time, times[0], times[-1]) for time in self.times):
            self.times = times
            for time in times:
                self.identifiers.remove(time)

    def pair_times(self) -> None:
        times = self.times
        if len(times) % 2 and len(times) > 1 and is_duration_of(times[-1], times[0], times[-2]):
            times = times[:-1]
        # The last two may be a meal, or the paid hours and the spread.
        if len(times) == 4 and all(is_duration_of(time, *times[:2]) for time in times[2:]):
            if encloses(Span(times[0], times[1]), Span(times[2], times[3])):
                self.values.flag("breaks", "unreadable", " ".join(times[2:]))
            elif not is_plausible_shift(times[0], times[3]):
                times = times[:2]
        for index in range(0, len(times), 2):
            self.values.spans.append(Span(times[index], "".join(times[index + 1 : index + 2])))

    def read_duty_number(self) -> None:
        numbers = [text for text in self.identifiers if text.isdigit()]
        if len(self.identifiers) > 1 and not self.values.spans:
            self.values.flag("day", "unreadable", " ".join(self.identifiers))
        elif numbers or self.values.day_code != SPARE:
            self.values.duty_number = (numbers or self.identifiers)[0]
