from tests.factories import build_mutation, pull_records, push_mutations


async def test_pull_returns_pushed_profile_change(client, driver):
    await push_mutations(
        client, driver, build_mutation("profile", driver.id, "update", {"name": "A"})
    )

    profiles = await pull_records(client, driver, "profile")

    assert profiles[str(driver.id)]["name"] == "A"


async def test_push_ignores_role_field(client, driver):
    mutation = build_mutation("profile", driver.id, "update", {"role": "admin"})

    response = await push_mutations(client, driver, mutation)

    assert response["changes"][0]["record"]["role"] == "driver"


async def test_admin_cannot_update_member_profile(client, driver, admin):
    mutation = build_mutation("profile", driver.id, "update", {"name": "Changed"})

    response = await push_mutations(client, admin, mutation)

    assert response["results"][0]["status"] == "refused"
