"""The header vocabulary: what a column holds, given its title alone."""

import re

from dutyline.rosters.parser.roles import Role

START = (
    r"on|(?:sign|book|clock|log|s)on|starts?|strt|starting|begins?|commenc\w*|report\w*|rpt"
    r"|beg|from|in|attend|show up|s n"
)
FINISH = (
    r"off|(?:sign|book|clock|log|knock|s)off|finish\w*|fin|ends?|ending|ceases?|stops?|to|until|out"
    r"|fnsh|clear\w*|release\w*|conclu\w*|complet\w*|dismiss\w*|s f"
)
BREAK = r"meals?|breaks?|mealbreak|crib|lunch|tea|recess|interval|brk|mb|m b|rest|split|unpaid"
LOCATION = r"locations?|locn?|place|where|venue|point|at|site|depot"
DURATION = (
    r"hours?|hrs?|paid|pay|totals?|spread|sprd|span|duration|dur|length|mins?|minutes|worked"
    r"|ord|ordinary|overtime|platform|ot|kms?"
)
LINE = r"lines?|ln|row|position|pos|slot|seq|sequence|link line"
WEEK = r"weeks?|wk"
DUTY = (
    r"duty|duties|shifts?|runs?|jobs?|turn|diagram|block|board|work|working|dty|roster code|code"
    r"|assignment|task|tour|card|journal|allocation|schedule|sched|paddle"
)
# The suffix of "Start (24 hr)", which does not make the column a duration.
CLOCK_UNIT = r"(?: time)?(?: 24)? (?:hrs?|hours?)$"
NAME = r"drivers?|names?|surname|operator|employee|emp|staff|payroll|allocated|holder"


def compile_terms(*terms: str) -> re.Pattern[str]:
    """Match a title that contains each of `terms` as whole words."""
    return re.compile("".join(rf"(?=.*\b(?:{term})\b)" for term in terms))


# The first match wins, so the more specific titles come first.
ROLE_PATTERNS = [
    (Role.START, compile_terms(START, r"date(?: and)? ?time")),
    (Role.FINISH, compile_terms(FINISH, r"date(?: and)? ?time")),
    (
        Role.DATE,
        compile_terms(r"dates?|when|w [ce]|(?:week|wk) (?:(?:start|commenc|beginn|end)\w*|of$)"),
    ),
    (Role.ROUTES, compile_terms(r"bus routes?")),
    (Role.DAY, compile_terms(r"day type|(?:runs|operates) on|operates")),
    (Role.DUTY, re.compile(rf"bus (?:{DUTY})(?: no| number)?$")),
    (Role.DUTY, re.compile(r"(?:work )?piece (?:of work|no|number|id)$")),
    (Role.START, re.compile(r"st?$")),
    (Role.FINISH, re.compile(r"f[tn]?$")),
    (Role.NAME, compile_terms(r"(?:assigned|allocated) to|(?:worked|held|covered) by")),
    (Role.OTHER, compile_terms(r"bus|vehicle|fleet|type|allowance|phone|signature")),
    (Role.OTHER, compile_terms(r"trip|pull|depart\w*|arriv\w*|(?:depot|run) (?:out|in)")),
    # An imported break is unpaid, so a paid one would reduce the estimate.
    (Role.OTHER, compile_terms(rf"paid (?:{BREAK})")),
    (Role.BREAK_FINISH, compile_terms(r"resume|recommence")),
    (Role.BREAK_FINISH, compile_terms(BREAK, r"back|return")),
    (Role.BREAK_LOCATION, compile_terms(r"away|outside")),
    (Role.BREAK_LOCATION, compile_terms(BREAK, LOCATION)),
    (Role.BREAK, compile_terms(BREAK, START, FINISH)),
    (Role.BREAK_START, compile_terms(BREAK, START)),
    (Role.BREAK_FINISH, compile_terms(BREAK, FINISH)),
    (Role.BREAK_LENGTH, compile_terms(BREAK, r"duration|dur|length|mins?|minutes|hours|hrs|total")),
    (Role.BREAK, compile_terms(BREAK)),
    (Role.OTHER, re.compile(rf".*\b(?:{START}|{FINISH}) (?!at(?: \d)?$)(?:{LOCATION})\b")),
    (Role.ROUTES, compile_terms(r"routes?|rtes?|rts?")),
    (Role.START, re.compile(rf"(?:sign |book )?(?:{START}){CLOCK_UNIT}|hours from$")),
    (Role.FINISH, re.compile(rf"(?:sign |book )?(?:{FINISH}){CLOCK_UNIT}|hours to$")),
    (Role.DURATION, compile_terms(DURATION + r"|(?:work|driving|drive|platform) time")),
    (Role.OTHER, compile_terms(r"days? off|days on|off days")),
    (Role.SHIFT, compile_terms(START, FINISH)),
    (Role.START, compile_terms(START)),
    (Role.FINISH, compile_terms(FINISH)),
    (Role.ROUTES, compile_terms(r"services?|svc")),
    (Role.SHIFT, compile_terms(r"times?|pieces?|part|portion|half|spell|leg|am|pm")),
    (Role.NAME, re.compile(rf"(?!.*\b(?:line|duty|shift|day)\b).*\b(?:{NAME})\b")),
    (Role.LINE, compile_terms(LINE)),
    (Role.DAY, compile_terms(r"days?|weekday|dow|dy")),
    (Role.WEEK, compile_terms(WEEK)),
    (Role.DUTY, compile_terms(DUTY)),
    (Role.ROTATION, compile_terms(r"rotation|roster|rota|link|group|cycle|pattern")),
    (Role.OTHER, compile_terms(r"depot")),
    (Role.LOCATION, compile_terms(LOCATION)),
    (Role.NOTES, compile_terms(r"notes?|remarks?|comments?|status|details")),
    (Role.LINE, re.compile(r"(?:no|num|number|ref|)$")),
]
# Words that qualify a title, and so may fill a line of a wrapped header.
QUALIFIER_PATTERN = re.compile(
    r"sign|book|clock|log|knock|no|nos|nr|num|number|id|of|first|second|1st|2nd|st|nd|s|weekly|daily"
    r"|rostered|taken|operated|driving|[123]"
)
MAX_TITLE_WORD_COUNT = 5
LONG_NUMBER = re.compile(r"\d\d")
TITLE_WORD = re.compile(r"[a-z]+|\d+")


def get_title_words(title: str) -> list[str]:
    return TITLE_WORD.findall(title.lower())


def find_role(title: str) -> Role | None:
    text = " ".join(get_title_words(title))
    if not text and title != "#":
        return None
    return next((role for role, pattern in ROLE_PATTERNS if pattern.match(text)), None)


def is_header_phrase(text: str) -> bool:
    """Return whether `text` consists of header vocabulary only."""
    words = get_title_words(text)
    return (
        len(words) <= MAX_TITLE_WORD_COUNT
        and not LONG_NUMBER.search(text)
        and (text == "#" or not all(word.isdigit() for word in words))
        and all(QUALIFIER_PATTERN.fullmatch(word) or find_role(word) for word in words)
    )
