import sys
from pathlib import Path

from alembic import command
from alembic.config import Config


def test_alembic_check_finds_no_difference_between_models_and_migrations(capsys):
    config = Config(Path(__file__).parents[1] / "alembic.ini")
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
