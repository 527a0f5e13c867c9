"""The `dutyline` command. Commands import lazily, so `parse-roster` loads only the parser."""

import asyncio
import json

import typer

from dutyline.depots.commands import app as depot_commands
from dutyline.rosters.commands import app as roster_commands

app = typer.Typer(no_args_is_help=True, pretty_exceptions_enable=False)
app.add_typer(depot_commands)
app.add_typer(roster_commands)


@app.command()
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    from dutyline.main import build_api

    typer.echo(json.dumps(build_api().openapi(), indent=2))


@app.command()
def start_sync_epoch() -> None:
    """Make phones upload what a restored backup lacks. Run it before the API starts again."""
    from dutyline.sync.epoch import start_new_epoch

    asyncio.run(start_new_epoch())
