import asyncio
from uuid import uuid4

from typer.testing import CliRunner

from dutyline.accounts.models import User
from dutyline.cli import app
from dutyline.depots.models import DepotRemoval
from tests.accounts.steps import get_token_status
from tests.factories import begin_privileged_transaction, create_depot, insert_rows


async def run_command(*arguments):
    """Run in a thread, because a command starts its own event loop."""
    return await asyncio.to_thread(CliRunner().invoke, app, [str(item) for item in arguments])


async def get_membership(user):
    async with begin_privileged_transaction() as session:
        row = await session.get_one(User, user.id)
    return row.role, row.depot_id


async def test_list_depots_prints_id_and_member_count(depot, driver):
    result = await run_command("list-depots", depot.name)

    assert result.output == f"{depot.id}  '{depot.name}'  'Riverside'  NSW  members: 1  admin: no\n"


async def test_grant_admin_sets_role(depot, driver):
    await run_command("grant-admin", driver.email.upper(), depot.id)

    assert await get_membership(driver) == ("admin", depot.id)


async def test_grant_admin_revokes_sessions(client, depot, driver):
    await run_command("grant-admin", driver.email, depot.id)

    assert await get_token_status(client, driver.token) == 401


async def test_grant_admin_moves_admin_to_another_depot(admin):
    other_depot = await create_depot()

    await run_command("grant-admin", admin.email, other_depot.id)

    assert await get_membership(admin) == ("admin", other_depot.id)


async def test_grant_admin_clears_removal(driver):
    other_depot = await create_depot()
    await insert_rows(DepotRemoval(depot_id=other_depot.id, user_id=driver.id, user_name="Driver"))

    await run_command("grant-admin", driver.email, other_depot.id)

    async with begin_privileged_transaction() as session:
        assert await session.get(DepotRemoval, (other_depot.id, driver.id)) is None


async def test_grant_admin_reports_unknown_email(depot):
    result = await run_command("grant-admin", "nobody@example.com", depot.id)

    assert result.exit_code == 1
    assert result.stderr == "No account has the email nobody@example.com.\n"


async def test_grant_admin_reports_unknown_depot(driver):
    result = await run_command("grant-admin", driver.email, uuid4())

    assert (result.exit_code, result.stderr) == (1, "That depot doesn’t exist.\n")


async def test_revoke_admin_keeps_membership(depot, admin):
    await run_command("revoke-admin", admin.email)

    assert await get_membership(admin) == ("driver", depot.id)


async def test_revoke_admin_reports_driver(driver):
    result = await run_command("revoke-admin", driver.email)

    assert (result.exit_code, result.stderr) == (1, f"{driver.email} is not an admin.\n")
