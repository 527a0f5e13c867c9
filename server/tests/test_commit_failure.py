"""A phone drops its outbox row on a 2xx, so a failed commit must never produce one."""

import pytest
from sqlalchemy import text

from tests.accounts.steps import execute_statement
from tests.factories import build_mutation, pull_records


@pytest.fixture
async def failing_commit(driver):
    """Add a deferred trigger, which raises at COMMIT after the driver's row was updated."""
    await execute_statement(
        text(f"""
            CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql
            AS $$ BEGIN RAISE 'simulated commit failure'; END $$;

            CREATE CONSTRAINT TRIGGER fail_commit AFTER UPDATE ON users INITIALLY DEFERRED
            FOR EACH ROW WHEN (NEW.id = '{driver.id}') EXECUTE FUNCTION fail_commit()
        """)
    )
    yield
    await execute_statement(text("DROP FUNCTION fail_commit CASCADE"))


@pytest.mark.usefixtures("failing_commit")
async def test_failed_commit_is_answered_with_server_error(client, driver):
    mutation = build_mutation("profile", driver.id, "update", {"name": "Changed"})

    response = await client.post(
        "/sync/push", json={"mutations": [mutation]}, headers=driver.headers
    )

    assert response.status_code == 500
    assert (await pull_records(client, driver, "profile"))[str(driver.id)]["name"] == "Test Driver"
