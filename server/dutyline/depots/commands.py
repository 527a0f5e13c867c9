import asyncio
from collections.abc import Awaitable, Callable
from typing import TYPE_CHECKING, Annotated, TypeVar
from uuid import UUID

import typer

if TYPE_CHECKING:
    from sqlalchemy.ext.asyncio import AsyncSession

ResultT = TypeVar("ResultT")

app = typer.Typer()


def run_in_transaction(operation: Callable[["AsyncSession"], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` with a privileged session. A refusal prints its message and exits with 1."""
    import dutyline.models  # noqa: F401  Registers every table, so that foreign keys resolve.
    from dutyline.database import begin_transaction, get_unpooled_engine
    from dutyline.errors import ApiError

    async def run_operation() -> ResultT:
        async with begin_transaction(get_unpooled_engine()) as session:
            return await operation(session)

    try:
        return asyncio.run(run_operation())
    except ApiError as error:
        typer.echo(error.message, err=True)
        raise typer.Exit(1) from error


@app.command()
def list_depots(search: Annotated[str, typer.Argument()] = "") -> None:
    """List the id, name and member count of every depot, or of those that match SEARCH."""
    from dutyline.depots.service import search_depots

    for depot in run_in_transaction(lambda session: search_depots(session, search, limit=None)):
        # Users choose these names, so `!r` escapes terminal control characters.
        typer.echo(
            f"{depot.id}  {depot.name!r}  {depot.suburb!r}  {depot.state}  "
            f"members: {depot.member_count}  admin: {'yes' if depot.has_admin else 'no'}"
        )


@app.command()
def grant_admin(email: str, depot_id: UUID) -> None:
    """Make an existing account an admin of a depot. Its devices must sign in again."""
    from dutyline.depots.membership import grant_admin_role

    run_in_transaction(lambda session: grant_admin_role(session, email, depot_id))
    typer.echo(f"{email} is an admin of depot {depot_id}.")


@app.command()
def revoke_admin(email: str) -> None:
    """End an account's admin role. Its devices must sign in again."""
    from dutyline.depots.membership import revoke_admin_role

    run_in_transaction(lambda session: revoke_admin_role(session, email))
    typer.echo(f"{email} is no longer an admin.")
