"""Write the public holiday list that the app and the server bundle.

Run it from `server/` with `poetry run python scripts/generate_holidays.py`.
"""

import json
import re
from datetime import date
from pathlib import Path
from typing import get_args

import holidays

from dutyline.schema_types import AustralianState

YEARS = range(2024, 2030)

PROJECT_DIRECTORY = Path(__file__).resolve().parents[2]
OUTPUT_PATHS = [
    PROJECT_DIRECTORY / "constants/public-holidays.json",
    PROJECT_DIRECTORY / "server/dutyline/holidays/public-holidays.json",
]

# A name adds or renames a holiday, and None removes one. Use the package's "(from 7pm)" suffix for
# an evening holiday.
CORRECTIONS: dict[tuple[str, date], str | None] = {
    # Victoria fixes this date only after the AFL publishes the season's fixture.
    ("VIC", date(2027, 9, 24)): "Friday before the AFL Grand Final (expected date)",
    ("VIC", date(2028, 9, 29)): "Friday before the AFL Grand Final (expected date)",
    ("VIC", date(2029, 9, 28)): "Friday before the AFL Grand Final (expected date)",
}

EVENING_SUFFIX = re.compile(r" \(from (?P<hour>\d{1,2})pm\)$")


def list_package_holidays() -> dict[tuple[str, date], str]:
    """Return statewide holidays only: Brisbane's show day belongs to a separate subdivision."""
    return {
        (state, day): name
        for state in get_args(AustralianState)
        for day, name in holidays.country_holidays(
            "AU", subdiv=state, years=YEARS, categories=("public", "half_day"), language="en_AU"
        ).items()
    }


def build_holiday(state: str, day: date, name: str) -> dict[str, str]:
    evening_match = EVENING_SUFFIX.search(name)
    start_hour = int(evening_match["hour"]) + 12 if evening_match else 0
    return {
        "state": state,
        "date": day.isoformat(),
        "start_time": f"{start_hour:02}:00",
        "name": EVENING_SUFFIX.sub("", name).replace("ANZAC", "Anzac").replace("'", "\u2019"),
    }


def render_holiday_list() -> str:
    """Return the JSON document, with one holiday a line so that a diff is readable."""
    names = list_package_holidays() | CORRECTIONS
    lines = [
        json.dumps(build_holiday(state, day, name), ensure_ascii=False)
        for (state, day), name in sorted(names.items())
        if name is not None
    ]
    return "[\n" + ",\n".join(lines) + "\n]\n"


if __name__ == "__main__":
    document = render_holiday_list()
    for output_path in OUTPUT_PATHS:
        output_path.write_text(document, encoding="utf-8")
