from pathlib import Path

SAMPLE_DIRECTORY = Path(__file__).parents[1] / "fixtures" / "rosters"


def read_sample(name):
    return (SAMPLE_DIRECTORY / f"{name}.pdf").read_bytes()
