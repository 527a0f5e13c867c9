"""Decides whether a meal's printed location is the depot."""

import re

MAX_TITLE_COUNT = 3

DEPOT_PATTERN = re.compile(
    r"\b(?:depot|dep|dpt|yard|garage|base|home|meal\s?room)\b", re.IGNORECASE
)
AWAY_PATTERN = re.compile(r"\b(?:away|outside|out of|off|non)\b", re.IGNORECASE)
DEPOT_NAME_PATTERN = re.compile(r"((?:[a-z]+ ){1,3}?)(?:bus )?depot\b|depot: ?([a-z]+(?: [a-z]+)?)")
PLACE_PATTERN = re.compile(
    r"\b(?:at|in|away|station|stn|interchange|terminus|terminal|st|street|rd|road|stand|bay|wharf"
    r"|city|cbd|central|centre|mall|plaza|square|park|hall|junction|hospital|airport|uni\w*)\b",
    re.IGNORECASE,
)
# Text on a line of its own, or a word with an initial.
NAME_POSITION = re.compile(r"\n|\s(?:[A-Za-z'-]{2,},? [A-Z]|[A-Z]\.? [A-Za-z'-]{2,})\.?(?:\n|$)")
YES_PATTERN = re.compile(r"y|yes|true|[✓✔]", re.IGNORECASE)
NO_PATTERN = re.compile(r"n|no|false", re.IGNORECASE)


def is_outside_depot(location: str) -> bool:
    is_depot = DEPOT_PATTERN.search(location) and not AWAY_PATTERN.search(location)
    return bool(location) and not is_depot


def may_be_name(text: str) -> bool:
    """Return whether `text`, the rest of a grid cell after a meal, could be a driver's name."""
    is_place = DEPOT_PATTERN.search(text) or PLACE_PATTERN.search(text) or "@" in text
    return bool(NAME_POSITION.match(text)) and not is_place


def expand_yes_or_no(title: str, text: str) -> str:
    """Return the location that an answer under "Meal away" or "Meal at depot" stands for."""
    is_yes = YES_PATTERN.fullmatch(text) is not None
    if not is_yes and not NO_PATTERN.fullmatch(text):
        return text
    return "Away" if is_yes == is_outside_depot(title) else "Depot"


def find_depot_names(captions: list[str]) -> set[str]:
    """Return the lower-case name in a title such as "Riverside Depot" or "Depot: Riverside"."""
    matches = (DEPOT_NAME_PATTERN.match(caption.lower()) for caption in captions[:MAX_TITLE_COUNT])
    return {(match[1] or match[2]).strip() for match in matches if match}
