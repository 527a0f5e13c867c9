"""The tokens of a cell that mixes times, meals, routes and a duty number."""

import re

from dutyline.rosters.parser.codes import ROUTE_LABEL
from dutyline.rosters.parser.times import ANY_TIME, CLOCK_TIME, COMPACT_TIME, RANGE_SEPARATOR

IDENTIFIER = r"[a-z]{0,4}\d{1,5}[a-z]{0,2}(?!\w|:\S|\.\d|\s?-\s?\d{3})"
ROUTE = r"[a-z]?\d{1,3}[a-z]?\b"
ROUTE_SEPARATOR = r"\s*[,/;&+]\s*"
NOT_A_RANGE_START = rf"(?![\w:.]|{RANGE_SEPARATOR}\d)"
# The first alternative that matches at a position wins.
TOKEN_SOURCES = {
    "range": rf"(?P<start>{CLOCK_TIME})"
    rf"(?:{RANGE_SEPARATOR}|\s?/\s?(?={CLOCK_TIME}{NOT_A_RANGE_START}))(?P<end>{CLOCK_TIME})",
    "compact_range": rf"(?!\d{{3}}\W+\d{{3}}\b)(?P<compact_start>{COMPACT_TIME})(?!\n(?!-\n))"
    rf"{RANGE_SEPARATOR}(?P<compact_end>{COMPACT_TIME})(?!-\d{{3}})",
    "routes": rf"(?:{ROUTE_LABEL.pattern}|r:|r(?= {ROUTE}(?![:.])))\s*"
    rf"(?P<route_list>\w+(?:{ROUTE_SEPARATOR}\w+(?![\w:]|\.\d)| {IDENTIFIER})*)",
    "duty": r"(?:(?:duty|shift|run|job|turn|dty|board|block)(?:\sno)?[.:\s#]*|#)"
    rf"(?P<duty_number>{IDENTIFIER}(?:[/-]\d\d?\b(?![:.]))?)",
    "vehicle": rf"(?:bus|veh|vehicle|fleet)(?:\sno)?[.: #]*{IDENTIFIER}",
    "duration": r"(?:hrs|hours|paid|total|spread|work(?:ed)?)[.:\s]*\d+(?:[:.h]\d+)?(?![\d:.]|\s?-)"
    r"|\d\d?h\s?\d\d?m\b|\d\d?(?:[:.]\d\d?)?\s?(?:w|h|hrs?|hours)\b|\d+\s?m(?:ins?|inutes)\b"
    r"|(?<=\()\d\d?[:.]\d\d?(?=\))|\d\d?\.\d(?!\w)",
    "break_label": r"(?:meal\sbreak|meals?|break|brk|crib|lunch|tea|m/?b|b/k|unpaid)(?![a-z])"
    r"(?: (?:from|to|start|finish|end)\b)?"
    rf"|(?:[mb]|rest|split|interval)(?=:?\s?{ANY_TIME}{RANGE_SEPARATOR}\d)",
    "labelled_time": r"(?:(?:sign|book|s)[\s/-]?)?(?:on|off|start|finish|fin|end)[.:\s]*"
    rf"(?P<label_value>{ANY_TIME})(?!{RANGE_SEPARATOR}\d)",
    "prefixed_identifier": rf"(?<!\w)(?!tb[acd]|to-)[a-z]{{1,4}}-(?!0){ROUTE}(?![:.])",
    "damaged_range": rf"(?P<valid_start>{ANY_TIME})\s?(?:-|to\b)"
    rf"(?!\s?{ANY_TIME}{RANGE_SEPARATOR}\d) ?(?P<damaged_end>[\w:.?]{{3,}}|$|(?=\n))"
    r"|(?P<damaged_start>[\w:.?]{3,} ?|)(?:-|to\b) ?"
    rf"(?P<valid_end>{ANY_TIME})(?!{RANGE_SEPARATOR}\d)",
    "time": CLOCK_TIME,
    "list": rf"{IDENTIFIER}(?:\s*,\s*{IDENTIFIER})+|{IDENTIFIER}(?:\s/\s{IDENTIFIER})+"
    # "412/1" is a duty number.
    rf"|{ROUTE}(?!/\d\d?\b(?!/))(?:/{ROUTE})+",
    "identifier": rf"{IDENTIFIER}(?:[/-]\w{{1,2}}\b)?",
    "word": r"(?!/)[^\s,;()\[\]@&+-]+",
}
TOKEN_PATTERN = re.compile(
    "|".join(f"(?P<{name}>{source})" for name, source in TOKEN_SOURCES.items()), re.IGNORECASE
)


def split_routes(text: str) -> list[str]:
    """Split a list of routes. Spaces separate numbered routes, but not the words of a name."""
    routes: list[str] = []
    for item in re.split(rf"{ROUTE_SEPARATOR}|\s(?:and|-)\s", ROUTE_LABEL.sub("", text)):
        names = item.split()
        are_numbered = all(any(map(str.isdigit, name)) for name in names)
        routes += names if are_numbered else [" ".join(names)]
    return routes
