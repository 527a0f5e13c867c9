"""Values that a JSON parser accepts but PostgreSQL or Python may not, and that are rarely drawn."""

import json
from uuid import uuid4

import pytest

from tests.chat.actions import build_message
from tests.checks.builders import build_check
from tests.factories import build_mutation
from tests.swaps.support import build_shift_fields

LONE_SURROGATE = "\ud800"
LEAVE_FIELDS = {"date": "2027-01-04", "kind": "annual", "paid_minutes": 456, "loading_pct": 0}


async def post_content(client, user, path, content):
    headers = user.headers | {"Content-Type": "application/json"}
    return await client.post(path, content=content, headers=headers)


@pytest.mark.parametrize(
    ("record_type", "fields"),
    [
        ("bus_check", build_check(note=LONE_SURROGATE)),
        ("bus_check", build_check(note="a\x00")),
        ("bus_check", build_check(lat=float("nan"), lng=0)),
        ("bus_check", build_check(accuracy_m=float("inf"))),
        ("bus_check", build_check(accuracy_m=10**400)),
        ("bus_check", build_check(created_at="0001-01-01T00:00:00+23:59")),
        ("shift", build_shift_fields(routes=[LONE_SURROGATE])),
        ("leave_entry", LEAVE_FIELDS | {"loading_pct": "NaN"}),
        ("leave_entry", LEAVE_FIELDS | {"loading_pct": "1e999999999"}),
        ("leave_entry", LEAVE_FIELDS | {"loading_pct": "1e-999999999"}),
        ("a\x00", {}),
    ],
)
async def test_push_refuses_record_with_unstorable_value(client, driver, record_type, fields):
    body = {"mutations": [build_mutation(record_type, uuid4(), "create", fields)]}

    response = await post_content(client, driver, "/sync/push", json.dumps(body))

    assert response.status_code == 200
    assert response.json()["results"][0]["status"] == "refused"


async def test_message_with_lone_surrogate_is_refused(client, driver):
    content = json.dumps(build_message(driver, LONE_SURROGATE))

    response = await post_content(client, driver, "/chat/messages", content)

    assert response.status_code == 422


@pytest.mark.parametrize(
    "content",
    [b"[" * 100_000, b"\xff\xfe\xfd", b"9" * 5000, b'{"mutations": [{"fields": {"\\ud800": 1}}]}'],
    ids=["deep nesting", "invalid UTF-8", "5,000 digits", "lone surrogate in a key"],
)
async def test_unparsable_body_is_refused_in_json(client, driver, content):
    response = await post_content(client, driver, "/sync/push", content)

    assert response.is_client_error
    assert response.json().keys() == {"code", "message"}
