import asyncio
import logging
from datetime import timedelta
from uuid import uuid4

import pytest
from aiosmtplib import SMTPDataError
from sqlalchemy import select, update

from dutyline.accounts.codes import SEND_CODE_JOB, purge_expired_codes
from dutyline.accounts.models import AccountTombstone, SignInCode
from tests.accounts.steps import (
    build_identity,
    execute_statement,
    get_token_status,
    list_jobs,
    read_code,
    receive_code,
    receive_email,
    sign_in,
    verify_code,
)
from tests.factories import begin_privileged_transaction, insert_rows


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def age_codes(identity, age):
    await execute_statement(
        update(SignInCode)
        .where(SignInCode.email == identity["email"])
        .values(expires_at=SignInCode.expires_at - age)
    )


async def list_stored_codes(identity):
    async with begin_privileged_transaction() as session:
        query = select(SignInCode).where(SignInCode.email == identity["email"])
        return (await session.scalars(query)).all()


async def test_verify_returns_working_token_for_new_email(client, mailbox):
    result = await sign_in(client, mailbox, build_identity())

    assert await get_token_status(client, result["token"]) == 200


async def test_verify_finds_account_in_any_letter_case_with_spaces(client, mailbox, driver):
    identity = {"email": f" {driver.email.upper()} ", "employee_id": " e1234 "}

    result = await sign_in(client, mailbox, identity)

    assert result["user_id"] == str(driver.id)


async def test_request_code_answers_the_same_for_every_address(client, driver):
    identities = [
        build_identity(),
        build_identity(email=driver.email),
        build_identity(email=driver.email, employee_id="OTHER1"),
    ]

    responses = [await client.post("/auth/request-code", json=item) for item in identities]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 3


@pytest.mark.parametrize(
    "fields",
    [
        {"employee_id": "123"},
        {"employee_id": "12345678901"},
        {"employee_id": "AB-123"},
        {"email": "driver"},
        {"email": "driver@example.com\r\nBcc: other@example.com"},
    ],
)
async def test_request_code_rejects_invalid_input(client, fields):
    response = await client.post("/auth/request-code", json=build_identity(**fields))

    assert response.status_code == 422


async def test_mismatched_employee_id_gets_explanation_without_code(client, mailbox, driver):
    identity = build_identity(email=driver.email, employee_id="OTHER1")

    message = await receive_email(client, mailbox, identity)

    assert "use this employee ID: E1234" in message.get_content()
    assert await list_stored_codes(identity) == []


async def test_verify_rejects_code_with_another_employee_id(client, mailbox):
    identity = build_identity()
    code = await receive_code(client, mailbox, identity)

    response = await verify_code(client, identity | {"employee_id": "OTHER1"}, code)

    assert response.json()["code"] == "invalid_code"


async def test_code_is_single_use_under_concurrency(client, mailbox):
    identity = build_identity()
    code = await receive_code(client, mailbox, identity)

    responses = await asyncio.gather(*(verify_code(client, identity, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
async def test_code_expires_after_ten_minutes(client, mailbox, age_minutes, expected_status):
    identity = build_identity()
    code = await receive_code(client, mailbox, identity)
    await age_codes(identity, timedelta(minutes=age_minutes))

    response = await verify_code(client, identity, code)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(client, mailbox, failure_count, expected_status):
    identity = build_identity()
    code = await receive_code(client, mailbox, identity)
    for _ in range(failure_count):
        await verify_code(client, identity, build_wrong_code(code))

    response = await verify_code(client, identity, code)

    assert response.status_code == expected_status


async def test_earlier_code_works_after_resend(client, mailbox):
    identity = build_identity()
    first_code = await receive_code(client, mailbox, identity)
    await receive_code(client, mailbox, identity)

    response = await verify_code(client, identity, first_code)

    assert response.status_code == 200


async def test_delivered_code_works_although_its_job_failed(client, mailbox):
    identity = build_identity()
    mailbox.reply = "451 Try again later"
    with pytest.raises(SMTPDataError):
        await receive_email(client, mailbox, identity)

    response = await verify_code(client, identity, read_code(mailbox.messages[0]))

    assert response.status_code == 200


async def test_job_arguments_hold_no_code(client):
    identity = build_identity()

    await client.post("/auth/request-code", json=identity)

    [job] = await list_jobs(SEND_CODE_JOB, email=identity["email"])
    assert job.arguments == identity


async def test_code_is_neither_stored_nor_logged(client, mailbox, caplog):
    caplog.set_level(logging.DEBUG, logger="dutyline")
    identity = build_identity()

    code = await receive_code(client, mailbox, identity)

    [stored_code] = await list_stored_codes(identity)
    assert code not in stored_code.code_hash + caplog.text


async def test_purge_removes_expired_code(client, mailbox):
    identity = build_identity()
    await receive_code(client, mailbox, identity)
    await age_codes(identity, timedelta(minutes=11))

    async with begin_privileged_transaction() as session:
        await purge_expired_codes(session)

    assert await list_stored_codes(identity) == []


async def test_new_account_takes_unused_previous_user_id(client, mailbox):
    previous_user_id = str(uuid4())

    result = await sign_in(client, mailbox, build_identity(), previous_user_id=previous_user_id)

    assert result["user_id"] == previous_user_id


async def test_new_account_does_not_take_id_of_another_user(client, mailbox, driver):
    result = await sign_in(client, mailbox, build_identity(), previous_user_id=str(driver.id))

    assert result["user_id"] != str(driver.id)


async def test_new_account_does_not_take_id_of_deleted_user(client, mailbox):
    deleted_id = uuid4()
    await insert_rows(AccountTombstone(user_id=deleted_id))

    result = await sign_in(client, mailbox, build_identity(), previous_user_id=str(deleted_id))

    assert result["user_id"] != str(deleted_id)
    assert result["is_previous_user_deleted"] is True
