import json
from pathlib import Path
from typing import Annotated

import typer

app = typer.Typer()


@app.command("parse-roster")
def print_parse_result(
    files: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Print the roster in the PDF files as JSON."""
    from dutyline.rosters.parser import RosterParseError, parse_roster

    try:
        result = parse_roster([file.read_bytes() for file in files])
    except RosterParseError as error:
        typer.echo(json.dumps({"error": error.code}))
        raise typer.Exit(1) from error
    typer.echo(result.model_dump_json(indent=2))
