from uuid import uuid4

from tests.factories import build_mutation, push_mutations

DEPOT_POSITION = {"lat": -33.815, "lng": 151.003}
ITEMS = ["tyres", "lights", "mirrors", "doors", "wheelchair_ramp", "fluids", "interior"]


def build_check(failed_items=(), **overrides):
    return {
        "kind": "pre",
        "bus_no": "2847",
        "items": {item: "fail" if item in failed_items else "pass" for item in ITEMS},
        "created_at": "2027-01-24T17:05:00Z",
    } | overrides


def build_incident(**overrides):
    return {
        "occurred_at": "2027-01-24T21:30:00Z",
        "type": "traffic",
        "description": "A car clipped the left mirror.",
        "bus_no": "2847",
        "created_at": "2027-01-24T22:00:00Z",
    } | overrides


async def push_report(client, user, record_type, fields):
    """Return the result of the mutation that creates the record."""
    mutation = build_mutation(record_type, uuid4(), "create", fields)
    return (await push_mutations(client, user, mutation))["results"][0]


async def create_report(client, user, record_type, fields):
    """Return the server's record."""
    body = await push_mutations(
        client, user, build_mutation(record_type, uuid4(), "create", fields)
    )
    assert body["results"][0]["status"] == "applied", body
    return body["changes"][0]["record"]


async def create_check(client, user, **overrides):
    return await create_report(client, user, "bus_check", build_check(**overrides))


async def create_incident(client, user, **overrides):
    return await create_report(client, user, "incident", build_incident(**overrides))


async def list_items(client, user, path, **params):
    response = await client.get(path, params=params, headers=user.headers)
    assert response.status_code == 200, response.text
    return response.json()["items"]
