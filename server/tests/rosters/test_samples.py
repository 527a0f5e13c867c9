import json
import subprocess
import sys

import pytest
from typer.testing import CliRunner

from dutyline.cli import app
from tests.rosters.samples import SAMPLE_DIRECTORY
from tests.rosters.scoring import score_result

SAMPLE_NAMES = sorted(file.stem for file in SAMPLE_DIRECTORY.glob("*.pdf"))


def run_command(name):
    return CliRunner().invoke(app, ["parse-roster", str(SAMPLE_DIRECTORY / f"{name}.pdf")])


def read_expected(name):
    return json.loads((SAMPLE_DIRECTORY / f"{name}.json").read_text())


@pytest.mark.parametrize("name", [name for name in SAMPLE_NAMES if "unreadable" not in name])
def test_sample_is_read_exactly(name):
    result = run_command(name)

    score = score_result(read_expected(name), json.loads(result.stdout))
    assert (score.mismatches, score.false_flags) == ([], [])


@pytest.mark.parametrize("name", [name for name in SAMPLE_NAMES if "unreadable" in name])
def test_unreadable_sample_prints_its_cause(name):
    result = run_command(name)

    assert (result.exit_code, json.loads(result.stdout)) == (1, read_expected(name))


def test_command_needs_no_settings_and_no_database_library():
    script = (
        "import sys; from dutyline.cli import app;"
        "app(['parse-roster', sys.argv[1]], standalone_mode=False);"
        "sys.exit('sqlalchemy' in sys.modules)"
    )
    arguments = [sys.executable, "-c", script, SAMPLE_DIRECTORY / "rows-ruled.pdf"]

    process = subprocess.run(arguments, env={}, capture_output=True, check=True)

    assert len(json.loads(process.stdout)["rows"]) == 28
