from uuid import uuid4

import pytest

from tests.checks.builders import build_incident, create_incident, list_items, push_report
from tests.factories import build_mutation, push_mutations


async def list_bus_numbers(client, admin, **params):
    return [
        item["bus_no"] for item in await list_items(client, admin, "/admin/incidents", **params)
    ]


@pytest.mark.parametrize(
    ("length", "expected_status"),
    [(9, "refused"), (10, "applied"), (2000, "applied"), (2001, "refused")],
)
async def test_description_has_10_to_2000_characters(client, driver, length, expected_status):
    result = await push_report(client, driver, "incident", build_incident(description="a" * length))

    assert result["status"] == expected_status


async def test_list_is_ordered_by_when_incidents_occurred(client, driver, admin):
    await create_incident(client, driver, bus_no="2", occurred_at="2027-01-20T00:00:00Z")
    await create_incident(client, driver, bus_no="3", occurred_at="2027-01-21T00:00:00Z")
    await create_incident(client, driver, bus_no="1", occurred_at="2027-01-19T00:00:00Z")

    assert await list_bus_numbers(client, admin) == ["3", "2", "1"]


@pytest.mark.parametrize("params", [{"type": "fare"}, {"search": "310"}])
async def test_list_filters_by_type_and_search(client, driver, admin, params):
    await create_incident(client, driver)
    await create_incident(client, driver, bus_no="3102", type="fare")

    assert await list_bus_numbers(client, admin, **params) == ["3102"]


async def test_resent_mutation_makes_one_incident_and_one_notification(client, driver, admin):
    mutation = build_mutation("incident", uuid4(), "create", build_incident())

    for _ in range(2):
        await push_mutations(client, driver, mutation)

    notifications = await list_items(client, admin, "/notifications")
    assert await list_bus_numbers(client, admin) == ["2847"]
    assert [item["title"] for item in notifications] == ["Traffic incident on bus 2847"]


async def test_detail_names_the_driver(client, driver, admin):
    incident = await create_incident(client, driver)

    response = await client.get(f"/admin/incidents/{incident['id']}", headers=admin.headers)

    assert response.json()["driver_name"] == "Test Driver"


async def test_detail_returns_404_for_an_unknown_incident(client, admin):
    response = await client.get(f"/admin/incidents/{uuid4()}", headers=admin.headers)

    assert response.status_code == 404
