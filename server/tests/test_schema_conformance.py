"""Sends Schemathesis's valid and invalid requests to every operation in `openapi.json`."""

import asyncio
from pathlib import Path
from uuid import uuid4

import pytest
import requests
import schemathesis
from fastapi import FastAPI
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dutyline.sync.registry import RECORD_SERVICES
from tests.chat.actions import send_messages
from tests.checks.builders import DEPOT_POSITION, create_check, create_incident
from tests.factories import build_mutation, create_depot, create_signed_in_user, pull_records
from tests.photos.builders import upload_photo
from tests.swaps.support import SwapClient

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
CONFIG = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "generation": {"max-examples": 5, "no-shrink": True, "with-security-parameters": False},
        "phases": {"coverage": {"unexpected-methods": []}},
    }
)
# These can end a session or a role, so each of their requests comes from a new user.
SESSION_ENDING_OPERATIONS = ["sign_out", "delete_account", "set_pin", "set_own_depot"]

allow_slow_generation = settings(suppress_health_check=list(HealthCheck))


def describe_record_fields():
    """Describe each record type as a route, since `/sync/push` declares `fields` as any object."""
    app = FastAPI()
    for record_type, service in RECORD_SERVICES.items():
        if hasattr(service, "fields_schema"):

            def accept_fields(fields: service.fields_schema): ...

            app.post(f"/{record_type}")(accept_fields)
    return app.openapi()


api_schema = schemathesis.openapi.from_path(
    Path(__file__).parents[1] / "openapi.json", config=CONFIG
)
record_schema = schemathesis.openapi.from_dict(describe_record_fields(), config=CONFIG)


@pytest.fixture(scope="module")
async def shared_depot():
    return await create_depot(**DEPOT_POSITION)


@pytest.fixture(scope="module", params=["driver", "admin"])
def role(request):
    return request.param


@pytest.fixture(scope="module")
async def user(shared_depot, role):
    return await create_signed_in_user(shared_depot, role)


@pytest.fixture(scope="module")
async def stored_ids(client, user, shared_depot):
    """Map parameter and field names to rows that exist, which a generated UUID never names."""
    await create_signed_in_user(shared_depot, role="admin")
    check = await create_check(client, user, failed_items=["tyres"], **DEPOT_POSITION)
    colleague = SwapClient(client, await create_signed_in_user(shared_depot))
    await send_messages(client, user, user, "Hello")
    return {
        "depot_id": str(shared_depot.id),
        "driver_id": str(user.id),
        "thread_driver_id": str(user.id),
        "check_id": check["id"],
        "fault_id": next(iter(await pull_records(client, user, "fault"))),
        "incident_id": (await create_incident(client, user))["id"],
        "photo_id": await upload_photo(client, user),
        "shift_id": await SwapClient(client, user).create_shift("16:00-20:00"),
        "swap_id": (await colleague.offer_shift("07:00-15:00"))["id"],
    }


@pytest.fixture(scope="module")
def send_case(api_url):
    with requests.Session() as session:
        session.trust_env = False

        def call_and_validate(case, user):
            response = case.call_and_validate(api_url, session, user.headers, CHECKS)
            assert response.status_code not in (401, 410), "The session under test has ended"

        yield call_and_validate


def insert_stored_ids(values, stored_ids):
    if not isinstance(values, dict):
        return values
    return {name: stored_ids.get(name, value) for name, value in values.items()}


@api_schema.exclude(operation_id=SESSION_ENDING_OPERATIONS).parametrize()
@allow_slow_generation
def test_operation_conforms(case, send_case, user, stored_ids):
    stored_case = case.derive()
    stored_case.path_parameters = insert_stored_ids(case.path_parameters, stored_ids)
    stored_case.body = insert_stored_ids(case.body, stored_ids)

    send_case(case, user)
    if stored_case != case:
        send_case(stored_case, user)


@api_schema.include(operation_id=SESSION_ENDING_OPERATIONS).parametrize()
@allow_slow_generation
def test_session_ending_operation_conforms(case, send_case, shared_depot, role):
    # With a loop factory, the runner leaves the other tests' event loop in place.
    with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
        new_user = runner.run(create_signed_in_user(shared_depot, role))

    send_case(case, new_user)


@pytest.mark.parametrize("role", ["driver"], indirect=True)
@record_schema.parametrize()
@allow_slow_generation
def test_push_of_generated_record_conforms(case, send_case, user, stored_ids):
    record_type = case.path.removeprefix("/")
    record_id = user.id if record_type == "profile" else uuid4()
    fields = insert_stored_ids(case.body, stored_ids) if isinstance(case.body, dict) else {}
    mutations = [
        build_mutation(record_type, record_id, operation, fields)
        for operation in ("create", "update")
    ]

    send_case(api_schema["/sync/push"]["POST"].Case(body={"mutations": mutations}), user)
