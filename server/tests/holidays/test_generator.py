import json

import pytest

from scripts.generate_holidays import OUTPUT_PATHS, render_holiday_list


@pytest.fixture(scope="module")
def holidays_by_key():
    return {(item["state"], item["date"]): item for item in json.loads(render_holiday_list())}


@pytest.mark.parametrize("output_path", OUTPUT_PATHS, ids=["app", "server"])
def test_bundled_list_matches_generator_output(output_path):
    assert output_path.read_text(encoding="utf-8") == render_holiday_list()


@pytest.mark.parametrize(
    ("state", "day", "expected_start_time"),
    [("QLD", "2026-12-24", "18:00"), ("SA", "2026-12-31", "19:00"), ("NT", "2026-12-24", "19:00")],
)
def test_evening_holiday_has_start_time(holidays_by_key, state, day, expected_start_time):
    assert holidays_by_key[state, day]["start_time"] == expected_start_time


def test_brisbane_show_day_is_not_statewide(holidays_by_key):
    assert ("QLD", "2026-08-12") not in holidays_by_key


def test_correction_replaces_package_name(holidays_by_key):
    assert holidays_by_key["VIC", "2028-09-29"]["name"].endswith("(expected date)")
