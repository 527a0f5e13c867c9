"""Each limit is refused in JSON that names it. The parser's limits are in `tests/rosters`."""

import json
from contextlib import closing
from http.client import HTTPConnection
from urllib.parse import urlsplit
from uuid import uuid4

import pytest

from tests.chat.actions import build_message
from tests.factories import build_mutation, push_mutations

MEGABYTE = 1024 * 1024
RESPONSE_TIMEOUT_SECONDS = 20
JSON_TYPE = "application/json"
MULTIPART_TYPE = "multipart/form-data; boundary=x"
FILE_PART_HEADER = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'

for_each_body_limit = pytest.mark.parametrize(
    ("path", "content_type", "max_megabytes", "expected_message"),
    [
        ("/sync/push", JSON_TYPE, 5, "A request can be up to 5 MB."),
        ("/auth/request-code", JSON_TYPE, 5, "A request can be up to 5 MB."),
        ("/photos", MULTIPART_TYPE, 10, "A photo can be up to 10 MB."),
        ("/roster/parse", MULTIPART_TYPE, 20, "Roster PDFs can be up to 20 MB in all."),
    ],
    ids=["push", "sign-in", "photo", "roster"],
)


@pytest.fixture
def connection(api_url):
    """Return a client that, unlike httpx, can read a response before it has sent the whole body."""
    host = urlsplit(api_url).netloc
    with closing(HTTPConnection(host, timeout=RESPONSE_TIMEOUT_SECONDS)) as http_connection:
        yield http_connection


def send_headers(connection, path, headers):
    connection.putrequest("POST", path)
    for name, value in headers.items():
        connection.putheader(name, value)
    connection.endheaders()


def send_chunk(connection, chunk):
    connection.send(b"%x\r\n%b\r\n" % (len(chunk), chunk))


def read_refusal(connection):
    response = connection.getresponse()
    return response.status, json.load(response)["message"]


@for_each_body_limit
def test_declared_size_is_refused_before_any_of_the_body_is_sent(
    connection, driver, path, content_type, max_megabytes, expected_message
):
    headers = {"Content-Type": content_type, "Content-Length": (max_megabytes + 1) * MEGABYTE}

    send_headers(connection, path, driver.headers | headers)

    assert read_refusal(connection) == (413, expected_message)


@for_each_body_limit
def test_chunked_body_is_refused_before_its_last_chunk_is_sent(
    connection, driver, path, content_type, max_megabytes, expected_message
):
    headers = {"Content-Type": content_type, "Transfer-Encoding": "chunked"}
    send_headers(connection, path, driver.headers | headers)

    send_chunk(connection, FILE_PART_HEADER + bytes(max_megabytes * MEGABYTE + 32 * 1024))

    assert read_refusal(connection) == (413, expected_message)


async def test_body_of_5_megabytes_is_accepted(client, driver):
    body = b'{"mutations": []}'.ljust(5 * MEGABYTE)

    response = await client.post(
        "/sync/push", content=body, headers=driver.headers | {"Content-Type": JSON_TYPE}
    )

    assert response.status_code == 200


async def test_message_of_4001_characters_is_refused_with_the_limit(client, driver):
    message = build_message(driver, body="a" * 4001)

    response = await client.post("/chat/messages", json=message, headers=driver.headers)

    assert response.status_code == 422
    assert "at most 4000 characters" in response.json()["message"]


async def test_roster_of_501_lines_is_refused_with_the_limit(client, driver):
    fields = {
        "roster_id": str(uuid4()),
        "name": "Term roster",
        "imported_at": "2027-01-01T00:00:00Z",
        "saved_at": "2027-01-01T00:00:00Z",
        "effective_from": "2027-01-04",
        "line_count": 501,
        "days_per_line": 7,
        "anchor_line": 1,
        "anchor_date": "2027-01-04",
        "lines": [],
    }

    response = await push_mutations(
        client, driver, build_mutation("roster_pattern", uuid4(), "create", fields)
    )

    message = response["results"][0]["error"]["message"]
    assert message == "Line count: Input should be less than or equal to 500"
