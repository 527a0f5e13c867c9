"""Properties of the parser over generated combinations of layout, wording and style."""

import pytest

from dutyline.rosters.parser import parse_roster
from tests.rosters.generator import generate_roster
from tests.rosters.generator.layouts import LAYOUTS
from tests.rosters.generator.wording import DRIVER_NAMES
from tests.rosters.scoring import score_result

pytestmark = pytest.mark.parametrize("layout_name", LAYOUTS)


def score_roster(roster):
    return score_result(roster.expected, parse_roster(roster.documents).model_dump(mode="json"))


@pytest.mark.parametrize("seed", range(10))
def test_roster_is_read_exactly(layout_name, seed):
    score = score_roster(generate_roster(layout_name, seed))

    assert (score.mismatches, score.false_flags) == ([], [])


@pytest.mark.parametrize("seed", range(5))
def test_damaged_times_are_never_misread_silently(layout_name, seed):
    score = score_roster(generate_roster(layout_name, seed, damage_rate=0.1))

    assert score.silent_misreads == []


@pytest.mark.parametrize("seed", range(3))
def test_no_driver_name_reaches_the_result(layout_name, seed):
    result = parse_roster(generate_roster(layout_name, seed).documents).model_dump_json()

    assert [name for name in DRIVER_NAMES if max(name.split(), key=len) in result] == []
