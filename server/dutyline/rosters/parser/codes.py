"""The codes and labels that rosters print in their cells."""

import re

SPARE = "SPARE"

# Matched against the text in lower case, without spaces or punctuation.
CODE_PATTERNS = {
    "RDO": r"rdo\d?|rostered(?:day)?off",
    "ADO": r"ado|(?:accrued|additional|allocated)dayoff",
    "OFF": r"off|dayoff|off(?:duty|day|roster)|do|o|x+|r|rd|rest|restday|free|nil|none|nw"
    r"|notworking|nowork|noduty|nwd|ro|wo|noshift|notrostered|bookoff|blank|[bceps]do"
    r"|dil|toil|dayinlieu|ph|publicholiday",
    "LEAVE": r"al|lsl|lwop|hols?|holidays?|(?:on|annual|longservice|personal)?leave",
    SPARE: r"(?:am|pm|early|late|day)?(?:spare|standby|relief|cover|reserve)"
    r"(?:am|pm|early|late|duty|shift|driver|\d)?|extra|cov|sp|spr|sb|sby|stby|stdby|rel|res"
    r"|asreq(?:uired|d)?|ar|asdirected|oncall|avail(?:able)?",
}
CODE_PATTERN = re.compile(
    "|".join(f"(?P<{code}>{source})" for code, source in CODE_PATTERNS.items())
)
ROUTE_LABEL = re.compile(
    r"\b(?:(?:routes?|rtes?|rts?|svcs?|via)(?:\(s\))?(?![a-z])"
    r"|(?:services?|lines|r/)(?=[.:\s]*[a-z]?\d))[.:]*",
    re.IGNORECASE,
)
PUNCTUATION = re.compile(r"[\s./()*:-]")
PLACEHOLDER = re.compile(r"[\s.:/*_•·-]*|n/?a|nil|none", re.IGNORECASE)
LEGEND_ENTRY = re.compile(r"([A-Z/]{1,5}) ?= ?([A-Za-z ]+?)(?=[,;.]|  |$| \S+ ?=)")
# Text that makes the values beside it uncertain.
DOUBT_PATTERN = re.compile(
    r"\?|\b(?:tb[acd]|to\sbe\s\w+|cancel\w*|cxl|void|deleted|withdrawn|amended|revised|approx\w*"
    r"|sick|swapped)\b",
    re.IGNORECASE,
)


def parse_day_code(text: str) -> str | None:
    match = CODE_PATTERN.fullmatch(PUNCTUATION.sub("", text.lower()))
    return match.lastgroup if match else None


def is_placeholder(text: str) -> bool:
    """Return whether `text` is empty or a mark, such as a dash, that stands for an empty cell."""
    return PLACEHOLDER.fullmatch(text) is not None


def find_legend_codes(captions: list[str]) -> dict[str, str]:
    """Return the day code of each abbreviation that a legend defines, as in "Z = day off"."""
    entries = (entry for caption in captions for entry in LEGEND_ENTRY.findall(caption))
    return {name: code for name, meaning in entries if (code := parse_day_code(meaning))}
